/** Screens beneath the top one stay in the page, hidden, and can hold the same test ids. */
export const byId = (page, testId) => page.getByTestId(testId).filter({ visible: true });
export const byText = (page, text, options = {}) => page.getByText(text, options).filter({ visible: true });
export const tap = (page, testId) => byId(page, testId).first().click();
export const fill = (page, testId, text) => byId(page, testId).fill(String(text));

const DAY_MS = 24 * 60 * 60 * 1000;

/** `access` is `none`, `active` or `lapsed`. */
export function entitlementFor(access) {
  const inDays = (days) => new Date(Date.now() + days * DAY_MS).toISOString();
  if (access === 'none') return { status: 'none', productId: null, expiresAt: null, lastVerifiedAt: null };
  return {
    status: 'active',
    productId: 'annual',
    expiresAt: inDays(access === 'active' ? 365 : -1),
    lastVerifiedAt: inDays(-2),
  };
}

/** Opens the app as it stands after the first launch. */
export async function openApp(
  page,
  { path = '/', units = 'conventional', access = 'none', language = 'en' } = {},
) {
  const settings = { unitSystem: units, language, disclaimerAcceptedAt: new Date().toISOString() };
  await page.addInitScript(
    (stored) => {
      for (const [key, value] of Object.entries(stored)) localStorage[key] ??= JSON.stringify(value);
    },
    { settings, entitlement: entitlementFor(access) },
  );
  await page.goto(path);
  await page.getByRole('heading').first().waitFor({ state: 'attached' });
}

/** Restarts the app with another subscription state. */
export async function restartWithAccess(page, access) {
  await page.evaluate(
    (entitlement) => localStorage.setItem('entitlement', JSON.stringify(entitlement)),
    entitlementFor(access),
  );
  await page.reload();
}

export async function changeUnits(page, units) {
  await tap(page, 'tab-settings');
  await tap(page, `units-${units}`);
  await tap(page, 'confirm-yes');
}

/** Fills a patient's fields, in the editor or in the picker. */
export async function fillPatient(page, { label = 'A-1', birthYear = 1960, sex = 'F' } = {}) {
  await fill(page, 'patient-label', label);
  await fill(page, 'patient-birth-year', birthYear);
  await tap(page, `patient-sex-${sex}`);
}

/** Types numbers and taps choices, by input code. */
export async function answer(page, answers) {
  for (const [code, value] of Object.entries(answers)) {
    if (typeof value === 'number') await fill(page, `input-${code}`, value);
    else await tap(page, `input-${code}-${value}`);
  }
}
