import { answer, byId, entitlementFor, fill, openApp, restartWithAccess, tap } from './support/app';
import { addPatient } from './support/patients';
import { MELD_AT_ITS_FLOORS, result, startForPatient } from './support/scores';
import { expect, test } from './support/test';

const failStore = (page, failure) =>
  page.evaluate((value) => localStorage.setItem('local-store.failure', JSON.stringify(value)), failure);

test('a link to a paid calculator meets the paywall, and buying opens the calculator', async ({ page }) => {
  await openApp(page, { path: '/calculators/albi' });
  await expect(byId(page, 'paywall-reason')).toHaveText('This calculator needs a subscription.');
  await expect(byId(page, 'input-albumin')).toHaveCount(0);
  await tap(page, 'buy-annual');
  await answer(page, { bilirubin: 2.5, albumin: 3 });
  await expect(result(page)).toHaveText('-1.47');

  await page.goto('/settings');
  await expect(byId(page, 'subscription-status')).toContainText('Active until');
});

test('each store failure shows its toast and leaves the entitlement unchanged', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await tap(page, 'subscription-status');
  for (const [failure, message] of Object.entries({
    offline: 'You are offline',
    'store-unavailable': 'store is unavailable',
    'user-cancelled': 'cancelled',
  })) {
    await failStore(page, failure);
    await tap(page, 'buy-monthly');
    await expect(byId(page, 'toast')).toContainText(message);
  }
  await failStore(page, null);
  await tap(page, 'restore');
  await expect(byId(page, 'toast')).toContainText('No active subscription');
  await tap(page, 'paywall-close');
  await expect(byId(page, 'subscription-status')).toContainText('Free');
});

test('lapsed, a free calculator computes but Save opens the paywall, and buying returns to the entries', async ({
  page,
}) => {
  await openApp(page, { access: 'active' });
  await addPatient(page);
  await restartWithAccess(page, 'lapsed');
  await startForPatient(page, 'meld-3');
  await answer(page, MELD_AT_ITS_FLOORS);
  await tap(page, 'save-score');
  await expect(byId(page, 'paywall-reason')).toContainText('has lapsed');
  await tap(page, 'buy-monthly');
  await expect(result(page)).toHaveText('7');
  await tap(page, 'save-score');
  await tap(page, 'record-tab-scores');
  await expect(byId(page, 'score-row')).toHaveCount(1);
});

test('creating a second patient from a form opens the paywall, and buying returns to the picker', async ({
  page,
}) => {
  await openApp(page);
  await addPatient(page);
  await page.goto('/calculators/meld-3');
  await answer(page, MELD_AT_ITS_FLOORS);
  await tap(page, 'save-score');
  await byId(page, 'picker-patient').waitFor();
  await tap(page, 'picker-new');
  await expect(byId(page, 'paywall-reason')).toContainText('one patient');
  await tap(page, 'buy-annual');
  await tap(page, 'picker-new');
  await expect(byId(page, 'patient-sex-F')).toBeChecked();
});

test('a subscription lapses while the app is open, and renewing brings the entries back', async ({
  page,
}) => {
  await page.clock.install();
  const entitlement = {
    ...entitlementFor('active'),
    expiresAt: new Date(Date.now() + 600_000).toISOString(),
  };
  await page.addInitScript(
    (value) => localStorage.setItem('entitlement', JSON.stringify(value)),
    entitlement,
  );
  await openApp(page, { path: '/calculators/albi' });
  await fill(page, 'input-bilirubin', 2.5);
  await page.clock.fastForward(601_000);
  await expect(byId(page, 'paywall-reason')).toContainText('has lapsed');
  await tap(page, 'buy-monthly');
  await expect(byId(page, 'input-bilirubin')).toHaveValue('2.5');
});

test('after 30 days, only a failed re-check pauses paid work, and the paywall says why', async ({ page }) => {
  await openApp(page, { path: '/calculators/albi' });
  await tap(page, 'buy-annual');
  await byId(page, 'input-albumin').waitFor();
  await page.clock.setFixedTime(Date.now() + 31 * 86_400_000);
  await failStore(page, 'offline');
  await page.reload();
  await expect(byId(page, 'paywall-reason')).toContainText('could not be checked for over 30 days');

  await failStore(page, null);
  await page.reload();
  await expect(byId(page, 'input-albumin')).toBeVisible();
});
