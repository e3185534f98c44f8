import { answer, byId, fill, openApp, tap } from './support/app';
import { addPanel, addPatient } from './support/patients';
import { daysAgo, MELD_AT_ITS_FLOORS, result, startForPatient, switchPatient } from './support/scores';
import { expect, test } from './support/test';

const LABS = { bilirubin: 1, sodium: 137, inr: 1, creatinine: 1, albumin: 3.5 };

async function openPatientTab(page, tab) {
  await tap(page, 'tab-patients');
  await tap(page, `record-tab-${tab}`);
}

/** On the Calculators tab, where a form stays open after Save. */
async function openMeldFor(page, label) {
  await tap(page, 'tab-calculators');
  await tap(page, 'catalogue-meld-3');
  await switchPatient(page, label);
}

async function save(page, button = undefined) {
  await tap(page, 'save-score');
  if (button) await tap(page, button);
  await expect(byId(page, 'save-score')).toHaveText('Saved');
}

for (const [choice, button, records] of [
  ['replaces the score and its panel', 'confirm-yes', 1],
  ['keeps both', 'confirm-no', 2],
]) {
  test(`a second save from one form asks, and ${choice}`, async ({ page }) => {
    await openApp(page);
    await addPatient(page);
    await openMeldFor(page, 'A-1');
    await answer(page, { ...LABS, bilirubin: 25 });
    await save(page);
    await answer(page, { bilirubin: 2.5 });
    await fill(page, 'score-date', daysAgo(1));
    await tap(page, 'save-score');
    await tap(page, 'sheet-close');
    await save(page, button);
    await expect(result(page)).toHaveText('12');

    await openPatientTab(page, 'scores');
    await expect(byId(page, 'score-row')).toHaveCount(records);
    await expect(byId(page, 'labs-changed-flag')).toHaveCount(0);
    await tap(page, 'record-tab-labs');
    await expect(byId(page, 'panel-row')).toHaveCount(records);
    await expect(byId(page, 'panel-row').filter({ hasText: /bilirubin2\.5/ })).toHaveCount(1);
  });
}

test('a lab retyped in a saved score can be corrected in its panel, and Clear keeps the score’s date', async ({
  page,
}) => {
  await openApp(page);
  await addPatient(page);
  await addPanel(page, { date: daysAgo(30), values: { ...LABS, bilirubin: 25 } });
  await startForPatient(page, 'meld-3');
  await tap(page, 'prefill');
  await tap(page, 'save-score');
  await tap(page, 'record-tab-scores');
  await tap(page, 'score-row');
  await tap(page, 'edit-score');
  await tap(page, 'clear-form');
  await answer(page, { ...LABS, bilirubin: 2.5 });
  await expect(byId(page, 'score-date')).toHaveValue(daysAgo(30));
  await tap(page, 'save-score');
  await expect(page.getByRole('dialog')).toContainText('Total bilirubin: 25 mg/dL → 2.5 mg/dL');
  await tap(page, 'confirm-yes');
  await byId(page, 'edit-score').waitFor();
  await expect(result(page)).toHaveText('12');
  await expect(byId(page, 'labs-changed')).toHaveCount(0);

  await tap(page, 'back');
  await startForPatient(page, 'child-pugh');
  await tap(page, 'prefill');
  await expect(byId(page, 'input-bilirubin')).toHaveValue('2.5');
});

test('an open form follows a correction of the panel that it was filled from', async ({ page }) => {
  await openApp(page);
  await addPatient(page);
  await addPanel(page, { values: { ...LABS, bilirubin: 25 } });
  await openMeldFor(page, 'A-1');
  await tap(page, 'prefill');
  await expect(result(page)).toHaveText('22');

  await openPatientTab(page, 'labs');
  await tap(page, 'panel-row');
  await fill(page, 'input-bilirubin', 2.5);
  await tap(page, 'panel-save');
  await tap(page, 'tab-calculators');
  await expect(result(page)).toHaveText('12');
});

test('entries that contradict a mis-tapped patient are kept for the right one', async ({ page }) => {
  await openApp(page, { access: 'active' });
  await addPatient(page, { label: 'Wrong', sex: 'M' });
  await addPatient(page, { label: 'Right' });
  await page.goto('/calculators/meld-3');
  await answer(page, MELD_AT_ITS_FLOORS);
  await switchPatient(page, 'Wrong');
  await byId(page, 'save-problem').waitFor();
  await switchPatient(page, 'Right');
  await expect(byId(page, 'patient-strip')).toContainText('Right');
  await expect(result(page)).toHaveText('7');
});

test('a saved score says so when the patient’s sex has since been corrected', async ({ page }) => {
  await openApp(page);
  await addPatient(page);
  await startForPatient(page, 'meld-3');
  await answer(page, LABS);
  await tap(page, 'save-score');
  await tap(page, 'edit-patient');
  await tap(page, 'patient-sex-M');
  await tap(page, 'patient-save');
  await tap(page, 'record-tab-scores');
  await tap(page, 'score-row');
  await expect(byId(page, 'patient-changed')).toBeVisible();
  await expect(result(page)).toHaveText('7');
});
