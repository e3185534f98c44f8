import { byId, byText, tap } from './support/app';
import { expect, test } from './support/test';

test('acceptance 1: a fresh install asks for units, with nothing preselected', async ({ page }) => {
  await page.goto('/');
  await expect(byText(page, 'not a diagnostic tool')).toBeVisible();
  await expect(byId(page, 'units-conventional')).not.toBeChecked();
  await expect(byId(page, 'units-SI')).not.toBeChecked();
  await expect(byId(page, 'continue')).toBeDisabled();

  await tap(page, 'units-SI');
  await tap(page, 'continue');
  await expect(page).toHaveURL('/patients');

  await page.reload();
  await tap(page, 'tab-settings');
  await expect(byId(page, 'units-SI')).toBeChecked();
});

test('a change of units waits for confirmation', async ({ page }) => {
  await page.goto('/settings');
  await tap(page, 'units-SI');
  await tap(page, 'continue');

  await tap(page, 'tab-settings');
  await tap(page, 'units-conventional');
  await tap(page, 'confirm-no');
  await expect(byId(page, 'units-SI')).toBeChecked();

  await tap(page, 'units-conventional');
  await tap(page, 'confirm-yes');
  await expect(byId(page, 'units-conventional')).toBeChecked();
});

test('a second tab says that the app is already open', async ({ page, context }) => {
  await page.goto('/');
  await expect(byId(page, 'continue')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(byText(second, 'already open in another tab')).toBeVisible();
});
