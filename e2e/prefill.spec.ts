import { answer, byId, byText, fillPatient, openApp, tap } from './support/app';
import { addPanel, addPatient } from './support/patients';
import { CIRRHOSIS_LABS, daysAgo, result, startForPatient, switchPatient } from './support/scores';
import { expect, test } from './support/test';

const HEALTHY_MAN = { systolicBp: 120, heartRate: 80 };

test('from a fresh install to a prefilled MELD 3.0 that is still there after a restart', async ({ page }) => {
  await page.goto('/');
  await tap(page, 'units-conventional');
  await tap(page, 'continue');
  await expect(byText(page, 'No patients yet')).toBeVisible();
  await tap(page, 'add-patient');
  await fillPatient(page);
  await tap(page, 'patient-save');
  await addPanel(page, { values: CIRRHOSIS_LABS });

  await startForPatient(page, 'meld-3');
  await tap(page, 'prefill');
  await expect(result(page)).toHaveText('24');
  await expect(byId(page, 'origin-bilirubin')).toContainText('From labs of');
  await expect(byId(page, 'working')).toContainText('4.56 × ln(2.5)4.18');
  await tap(page, 'save-score');
  await byId(page, 'record-tab-scores').waitFor();

  await page.goto('/');
  await tap(page, 'patient-row');
  await tap(page, 'record-tab-scores');
  await tap(page, 'score-row');
  await expect(result(page)).toHaveText('24');
  await expect(byId(page, 'working')).toContainText('4.56 × ln(2.5)4.18');
});

test('Glasgow-Blatchford steps at each BUN cut-off when prefilled from a saved panel', async ({ page }) => {
  await openApp(page);
  await addPatient(page, { sex: 'M' });
  for (const [urea, score] of [
    [18.1, '0'],
    [18.2, '2'],
    [22.4, '3'],
    [28, '4'],
    [70, '6'],
  ]) {
    await addPanel(page, { values: { urea, haemoglobin: 14 } });
    await startForPatient(page, 'glasgow-blatchford');
    await tap(page, 'prefill');
    await answer(page, HEALTHY_MAN);
    await tap(page, 'no-to-rest');
    await expect(result(page)).toHaveText(score);
    await tap(page, 'save-score');
  }
});

test('two-year-old labs do not fill Glasgow-Blatchford without a further tap', async ({ page }) => {
  await openApp(page);
  await addPatient(page, { sex: 'M' });
  await addPanel(page, { date: daysAgo(730), values: { urea: 12, haemoglobin: 14 } });
  await startForPatient(page, 'glasgow-blatchford');
  await tap(page, 'prefill');
  await expect(byId(page, 'prefill-older')).toBeVisible();
  await expect(byId(page, 'input-urea')).toHaveValue('');
  await tap(page, 'prefill-older');
  await expect(byId(page, 'input-urea')).toHaveValue('12');
  await expect(byId(page, 'score-date')).toHaveValue(daysAgo(730));
});

test('after switching to a patient with no labs, no value or result remains', async ({ page }) => {
  await openApp(page, { access: 'active' });
  await addPatient(page, { label: 'Without', sex: 'M' });
  await addPatient(page, { label: 'With labs' });
  await addPanel(page, { values: CIRRHOSIS_LABS });
  await startForPatient(page, 'meld-3');
  await answer(page, { inr: 3, dialysis: true });
  await tap(page, 'prefill');
  await expect(byId(page, 'input-inr')).toHaveValue('3');
  await expect(result(page)).toBeVisible();

  await switchPatient(page, 'Without');
  await tap(page, 'confirm-yes');
  await tap(page, 'prefill');
  await expect(byId(page, 'prefill-nothing')).toBeVisible();
  await expect(result(page)).toHaveCount(0);
  for (const code of ['bilirubin', 'sodium', 'inr', 'creatinine', 'albumin'])
    await expect(byId(page, `input-${code}`)).toHaveValue('');
  await expect(byId(page, 'input-sex-M')).toBeChecked();
  await expect(byId(page, 'input-dialysis-false')).toBeChecked();
});

test('dialysis starts unanswered for a patient whose last saved answer was yes', async ({ page }) => {
  await openApp(page);
  await addPatient(page);
  await addPanel(page, { values: CIRRHOSIS_LABS });
  await startForPatient(page, 'meld-3');
  await tap(page, 'prefill');
  await answer(page, { dialysis: true });
  await tap(page, 'save-score');

  await startForPatient(page, 'meld-3');
  await tap(page, 'prefill');
  await expect(byId(page, 'result-pending')).toHaveText('Still needed: Dialysis');
});

test('Lille takes day 7 from the latest labs and day 0 from an earlier panel', async ({ page }) => {
  await openApp(page, { access: 'active' });
  await addPatient(page);
  await addPanel(page, {
    date: daysAgo(7),
    values: { bilirubin: 18, albumin: 2.6, creatinine: 1, prothrombinTime: 21 },
  });
  await addPanel(page, { values: { bilirubin: 12, albumin: 4 } });
  await startForPatient(page, 'lille');
  await tap(page, 'prefill');
  await expect(byId(page, 'input-bilirubinDay7')).toHaveValue('12');
  await expect(byId(page, 'input-albumin')).toHaveValue('');

  await tap(page, 'prefill-day-0');
  await expect(byId(page, 'panel-choice')).toHaveCount(1);
  await tap(page, 'panel-choice');
  await expect(byId(page, 'input-bilirubinDay0')).toHaveValue('18');
  await expect(byId(page, 'input-albumin')).toHaveValue('2.6');
  await expect(result(page)).toBeVisible();
});
