import { answer, byId, openApp, tap } from './support/app';
import { addPatient } from './support/patients';
import { CIRRHOSIS_LABS, startForPatient } from './support/scores';
import { expect, test } from './support/test';

const CIRRHOSIS_SCORES = {
  'meld-3': '24',
  'meld-na': '22',
  'child-pugh': '8',
  'fib-4': '7.22',
  albi: '-1.47',
};

/** Gives what the form still asks for, in its own order, and returns the codes that it took. */
async function enterWhatIsOpen(page, known) {
  const entered = [];
  for (const field of await page.locator('input[data-testid^="input-"]').filter({ visible: true }).all()) {
    if ((await field.inputValue()) === '')
      entered.push((await field.getAttribute('data-testid')).replace('input-', ''));
  }
  for (const group of await page.getByRole('radiogroup').filter({ visible: true }).all()) {
    if ((await group.getByRole('radio', { checked: true }).count()) > 0) continue;
    entered.push((await group.getByRole('radio').first().getAttribute('data-testid')).split('-')[1]);
  }
  await answer(page, Object.fromEntries(entered.map((code) => [code, known[code]])));
  return entered;
}

test('five cirrhosis scores take 10 entries and one Save, and 2 once the labs are saved', async ({
  page,
}) => {
  const known = { ...CIRRHOSIS_LABS, ascites: 'mild', encephalopathy: 'none' };
  await openApp(page, { access: 'active' });
  await addPatient(page, { birthYear: new Date().getFullYear() - 60 });

  await startForPatient(page, 'cirrhosis');
  await byId(page, 'prefill').waitFor();
  expect(await enterWhatIsOpen(page, known)).toHaveLength(10);
  for (const [id, value] of Object.entries(CIRRHOSIS_SCORES))
    await expect(byId(page, `result-value-${id}`)).toHaveText(value);
  await tap(page, 'save-score');
  await tap(page, 'record-tab-scores');
  await expect(byId(page, 'score-row')).toHaveCount(5);

  await startForPatient(page, 'cirrhosis');
  await tap(page, 'prefill');
  expect(await enterWhatIsOpen(page, known)).toEqual(['ascites', 'encephalopathy']);
  await expect(page.locator('[data-testid^="result-value-"]')).toHaveCount(5);
});

test('each score of a set appears by itself, and opens to its own formula and source', async ({ page }) => {
  await openApp(page, { path: '/sets/cirrhosis', access: 'active' });
  await answer(page, { bilirubin: 2.5, albumin: 3 });
  await expect(page.locator('[data-testid^="result-value-"]')).toHaveText(['-1.47']);
  await expect(byId(page, 'set-result-child-pugh')).toContainText(
    'Still needed: INR, Ascites, Encephalopathy',
  );
  await tap(page, 'set-result-albi');
  await expect(byId(page, 'working')).toContainText('log10(42.75)');
  for (const section of ['source', 'limitations', 'review'])
    await expect(byId(page, `section-${section}`)).toBeVisible();
});

test('without a subscription a set asks only what its free scores need, until one is bought', async ({
  page,
}) => {
  await openApp(page, { path: '/sets/upper-gi-bleed' });
  await answer(page, { sex: 'M', urea: 28, haemoglobin: 14, systolicBp: 120, heartRate: 80 });
  await tap(page, 'no-to-rest');
  await expect(byId(page, 'result-value-glasgow-blatchford')).toHaveText('4');
  await expect(byId(page, 'input-albumin')).toHaveCount(0);
  await expect(byId(page, 'lock-badge')).toHaveCount(3);

  await tap(page, 'set-locked-rockall');
  await tap(page, 'buy-monthly');
  await expect(byId(page, 'input-albumin')).toBeVisible();
  await expect(byId(page, 'result-value-glasgow-blatchford')).toHaveText('4');
});
