import { byId, byText, fill, openApp, tap } from './support/app';
import { addPatient } from './support/patients';
import { addAuthenticator, beAway, turnLockOn } from './support/privacy';
import { expect, test } from './support/test';

const LABEL = 'Secret-42';

async function startWithLock(page) {
  const setOwnerPresent = await addAuthenticator(page);
  await openApp(page);
  const id = await addPatient(page, { label: LABEL });
  await turnLockOn(page);
  await tap(page, 'tab-patients');
  await setOwnerPresent(false);
  return { id, setOwnerPresent };
}

async function expectLocked(page) {
  await expect(byId(page, 'unlock')).toHaveText('Retry');
  expect(await page.content()).not.toContain(LABEL);
  await expect(page.locator('input, textarea')).toHaveCount(0);
  await expect(page.getByRole('tab')).toHaveCount(0);
}

test('acceptance 11: after 2 minutes in the background nothing shows before authentication', async ({
  page,
}) => {
  const { setOwnerPresent } = await startWithLock(page);
  await beAway(page, 50_000);
  await expect(byText(page, LABEL).first()).toBeVisible();

  await beAway(page, 120_000);
  await expectLocked(page);
  await tap(page, 'unlock');
  await beAway(page, 100);
  await expectLocked(page);

  await setOwnerPresent(true);
  await tap(page, 'unlock');
  await expect(byText(page, LABEL).first()).toBeVisible();
});

test('a link opens locked, and unsaved entries outlast the lock', async ({ page }) => {
  const { id, setOwnerPresent } = await startWithLock(page);
  await page.goto(`/patients/${id}/edit`);
  await expectLocked(page);
  await setOwnerPresent(true);
  await tap(page, 'unlock');
  await fill(page, 'patient-label', `${LABEL} renamed`);

  await setOwnerPresent(false);
  await beAway(page, -3_600_000);
  await expectLocked(page);
  await setOwnerPresent(true);
  await tap(page, 'unlock');
  await expect(byId(page, 'patient-label')).toHaveValue(`${LABEL} renamed`);
});

test('turning the lock off takes a successful prompt', async ({ page }) => {
  const { setOwnerPresent } = await startWithLock(page);
  await tap(page, 'tab-settings');
  await tap(page, 'lock-false');
  await expect(byId(page, 'toast')).toContainText('was not changed');
  await expect(byId(page, 'lock-true')).toBeChecked();
  await setOwnerPresent(true);
  await tap(page, 'lock-false');
  await expect(byId(page, 'lock-false')).toBeChecked();
});
