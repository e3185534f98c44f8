import { answer, byId, byText, changeUnits, fill, openApp, tap } from './support/app';
import { createInPicker, MELD_AT_ITS_FLOORS, result } from './support/scores';
import { expect, test } from './support/test';

test('acceptance 3: MELD 3.0 gives 7, with its formula, source, limitations and review date', async ({
  page,
}) => {
  await openApp(page, { path: '/calculators/meld-3' });
  await expect(byId(page, 'result-pending')).toContainText('Still needed: Sex at birth, Total bilirubin');
  await answer(page, MELD_AT_ITS_FLOORS);
  await expect(result(page)).toHaveText('7');

  for (const text of ['Formula', 'Source', 'Limitations', 'Review date', '6 Jan 2027']) {
    await expect(byText(page, text, { exact: true })).toBeVisible();
  }
  for (const text of ['4.56 × ln(Bili)', 'Gastroenterology 2021', 'Not an official listing score']) {
    await expect(byText(page, text)).toBeVisible();
  }
  await tap(page, 'section-source');
  await expect(byText(page, 'Gastroenterology 2021')).toHaveCount(0);
});

test('acceptance 4: bilirubin 34.2 µmol/L gives the result of 2.0 mg/dL', async ({ page }) => {
  await openApp(page, { path: '/calculators/meld-3', units: 'SI' });
  await answer(page, { ...MELD_AT_ITS_FLOORS, bilirubin: 34.2, creatinine: 88.4, albumin: 35 });
  await expect(result(page)).toHaveText('10');
  await expect(byId(page, 'working')).toContainText('34.2 µmol/L = 2 mg/dL');

  await changeUnits(page, 'conventional');
  await tap(page, 'tab-calculators');
  await expect(byId(page, 'input-bilirubin')).toHaveValue('2');
  await expect(result(page)).toHaveText('10');
  await fill(page, 'input-bilirubin', '2.0');
  await expect(result(page)).toHaveText('10');
});

test('numbers are read as people type them, and a bad one removes the result and says why', async ({
  page,
}) => {
  await openApp(page, { path: '/calculators/meld-3' });
  await answer(page, MELD_AT_ITS_FLOORS);
  for (const typed of ['2,5', ' 2.5 ', '２．５']) {
    await fill(page, 'input-bilirubin', '');
    await expect(result(page)).toHaveCount(0);
    await fill(page, 'input-bilirubin', typed);
    await expect(result(page)).toHaveText('12');
  }
  for (const [typed, message] of [
    ['2,5,1', 'Type one number'],
    ['171', 'Must be 0.1 to 90 mg/dL. This looks like µmol/L'],
  ]) {
    await fill(page, 'input-bilirubin', typed);
    await expect(result(page)).toHaveCount(0);
    await expect(byId(page, 'error-bilirubin')).toContainText(message);
    await expect(byId(page, 'result-pending')).toHaveText('Check: Total bilirubin');
  }
});

test('Glasgow-Blatchford steps at each BUN cut-off, and an empty BUN gives no score', async ({ page }) => {
  await openApp(page, { path: '/calculators/glasgow-blatchford' });
  await answer(page, { sex: 'M', haemoglobin: 14, systolicBp: 120, heartRate: 80 });
  await expect(byId(page, 'input-syncope-true')).toContainText('+2');
  await tap(page, 'no-to-rest');
  for (const [urea, score] of [
    [18.1, '0'],
    [18.2, '2'],
    [22.4, '3'],
    [28, '4'],
    [70, '6'],
  ]) {
    await answer(page, { urea });
    await expect(result(page)).toHaveText(score);
  }
  await fill(page, 'input-urea', '');
  await expect(result(page)).toHaveCount(0);
  await expect(byText(page, /low risk/i)).toHaveCount(0);
});

test('a score of 0 worked out for no patient is saved to a new one without retyping, and listed', async ({
  page,
}) => {
  await openApp(page, { path: '/calculators/glasgow-blatchford' });
  await answer(page, { sex: 'M', urea: 12, haemoglobin: 14, systolicBp: 120, heartRate: 80 });
  await tap(page, 'no-to-rest');
  await tap(page, 'save-score');
  await createInPicker(page, { label: 'Bay 4', sex: 'M' });
  await expect(result(page)).toHaveText('0');
  await byId(page, 'save-score').dblclick();
  await expect(byId(page, 'save-score')).toHaveText('Saved');

  await tap(page, 'tab-patients');
  await tap(page, 'patient-row');
  await tap(page, 'record-tab-scores');
  await expect(byId(page, 'score-row')).toHaveCount(1);
  await expect(byId(page, 'score-row')).toContainText('Low risk');
  await tap(page, 'score-row');
  await expect(result(page)).toHaveText('0');
});

test('a sex that contradicts the chosen patient blocks Save and says why', async ({ page }) => {
  await openApp(page, { path: '/calculators/meld-3' });
  await answer(page, MELD_AT_ITS_FLOORS);
  await tap(page, 'choose-patient');
  await createInPicker(page, { sex: 'M' });
  await expect(byId(page, 'save-problem')).toContainText('the sex here differs');
  await expect(byId(page, 'save-score')).toBeDisabled();
  await answer(page, { sex: 'M' });
  await expect(byId(page, 'save-score')).toBeEnabled();

  await tap(page, 'back');
  await tap(page, 'confirm-no');
  await expect(result(page)).toHaveText('6');
});

test('Copy gives one line, without the patient’s label', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, { path: '/calculators/meld-3' });
  await tap(page, 'choose-patient');
  await createInPicker(page, { label: 'Secret-77' });
  await answer(page, MELD_AT_ITS_FLOORS);
  await tap(page, 'copy-result');
  await expect(byId(page, 'toast')).toContainText('Copied');
  const line = await page.evaluate(() => navigator.clipboard.readText());
  expect(line).toMatch(/^MELD 3\.0: 7 \(Low\); .*Total bilirubin: 1 mg\/dL; .*\d{4}$/);
  expect(line).not.toContain('Secret');
});

test('the Enter key moves from field to field, and the result stays in view on a short screen', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 480 });
  await openApp(page, { path: '/calculators/fib-4' });
  await tap(page, 'input-age');
  for (const typed of ['16', '40', '25', '200']) {
    await page.keyboard.type(typed);
    await page.keyboard.press('Enter');
  }
  await expect(result(page)).toHaveText('0.64');
  await expect(result(page)).toBeInViewport({ ratio: 1 });
  await expect(byId(page, 'result-bar')).toContainText('See warning');
  await expect(byId(page, 'warning-under-18')).toBeVisible();
});

test('a review older than 24 months shows the overdue badge', async ({ page }) => {
  await page.clock.setFixedTime('2029-01-06T12:00');
  await openApp(page, { path: '/calculators/fib-4' });
  await expect(byId(page, 'section-review')).toHaveText('Review date');
  await page.clock.setFixedTime('2029-01-07T12:00');
  await page.reload();
  await expect(byId(page, 'review-overdue')).toHaveText('Source review overdue');
});

test('a laboratory’s upper limit is remembered after a restart, and stays editable', async ({ page }) => {
  await openApp(page, { path: '/calculators/apri', access: 'active' });
  await answer(page, { astUln: 35, ast: 70, platelets: 100 });
  await expect(result(page)).toHaveText('2.00');
  await page.reload();
  await expect(byId(page, 'input-astUln')).toHaveValue('35');
  await expect(byId(page, 'input-ast')).toHaveValue('');
  await answer(page, { astUln: 40, ast: 70, platelets: 100 });
  await expect(result(page)).toHaveText('1.75');

  await fill(page, 'input-astUln', '');
  await byId(page, 'input-astUln').pressSequentially('105');
  await expect(byId(page, 'error-astUln')).toBeVisible();
  await page.reload();
  await expect(byId(page, 'input-astUln')).toHaveValue('');
});

test('no ACLF leads to CLIF-C AD with the shared values carried over', async ({ page }) => {
  await openApp(page, { path: '/calculators/clif-c-aclf', access: 'active' });
  await answer(page, {
    age: 50,
    bilirubin: 4,
    creatinine: 1,
    inr: 1,
    wbc: 10,
    encephalopathy: 'none',
    meanArterialPressure: 80,
  });
  await answer(page, { ventilation: 'none', oxygenMeasure: 'spo2', spo2: 97, fio2: 21 });
  await tap(page, 'no-to-rest');
  await expect(byId(page, 'figure-aclfGrade')).toHaveText('ACLF grade0');
  await tap(page, 'open-clif-c-ad');
  await expect(byId(page, 'result-pending')).toHaveText('Still needed: Sodium');
  await answer(page, { sodium: 130 });
  await expect(result(page)).toHaveText('50');
});

test('a long form shows its progress, and an answered section folds', async ({ page }) => {
  await openApp(page, { path: '/calculators/ses-cd', access: 'active' });
  await answer(page, { ileumExamined: true, ileumUlcerSize: 'large', ileumUlceratedSurface: 'under-10' });
  await answer(page, { ileumAffectedSurface: 'under-50', ileumNarrowing: 'none' });
  await expect(byId(page, 'form-progress')).toHaveText('5 of 9');
  await tap(page, 'form-section-ileum');
  await expect(byId(page, 'input-ileumUlcerSize-large')).toHaveCount(0);
  await answer(page, {
    rightColonExamined: false,
    transverseColonExamined: false,
    leftColonExamined: false,
    rectumExamined: false,
  });
  await expect(result(page)).toHaveText('4');
});

test('a negative number can be made without a minus key', async ({ page }) => {
  await openApp(page, { path: '/calculators/ranson', access: 'active' });
  await answer(page, { baseDeficit: 3 });
  await tap(page, 'sign-baseDeficit');
  await expect(byId(page, 'input-baseDeficit')).toHaveValue('-3');
});

test('the catalogue searches from the first letter, filters by group and remembers what was used', async ({
  page,
}) => {
  await openApp(page, { path: '/calculators' });
  const rows = page.locator('[role=button][data-testid^="catalogue-"]');
  await expect(rows).toHaveCount(34);
  await expect(byId(page, 'lock-badge')).toHaveCount(26);
  await tap(page, 'group-ibd');
  await expect(rows).toHaveCount(6);
  await tap(page, 'group-all');
  await fill(page, 'catalogue-search', 'gbs');
  await expect(rows).toHaveCount(1);
  await rows.click();
  await tap(page, 'back');
  await fill(page, 'catalogue-search', '');
  await expect(byId(page, 'recent-glasgow-blatchford')).toBeVisible();
});
