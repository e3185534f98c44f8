import { byId, byText, fill, openApp, restartWithAccess, tap } from './support/app';
import { addEncounter, addPanel, addPatient, openPatientList } from './support/patients';
import { addPlan, addSession, fillFindings, fillPolyp } from './support/recall';
import { expect, test } from './support/test';

async function startWithPatient(page) {
  await openApp(page, { access: 'active' });
  return addPatient(page);
}

async function startAssessment(page) {
  await startWithPatient(page);
  await tap(page, 'record-tab-plans');
  await tap(page, 'assessment-add');
}

test('acceptance 5: two 5 mm tubular adenomas show both guidelines and no average', async ({ page }) => {
  await startWithPatient(page);
  await tap(page, 'tab-surveillance');
  await tap(page, 'assessment-add');
  await tap(page, 'picker-patient');
  await fillFindings(page, { date: '2024-02-29' });
  await tap(page, 'polyp-duplicate');

  await expect(byText(page, 'Tubular adenoma, 5 mm')).toHaveCount(2);
  await expect(byId(page, /^interval-/)).toHaveText(['7–10 years', 'Return to screening']);
  await expect(byId(page, 'guidelines-differ')).toContainText('Guidelines differ');
  await expect(byId(page, 'column-USMSTF')).toContainText('One or two tubular adenomas');
  await expect(byId(page, 'choose-ESGE')).toHaveCount(0);
  await expect(byId(page, 'section-review')).toBeVisible();
  const [left, right] = await Promise.all(
    ['USMSTF', 'ESGE'].map((id) => byId(page, `column-${id}`).boundingBox()),
  );
  expect(right.y).toBe(left.y);

  await tap(page, 'choose-USMSTF');
  await expect(byId(page, 'plan-months')).toHaveValue('84');
  await fill(page, 'plan-months', 121);
  await expect(byId(page, 'plan-save')).toBeDisabled();
  await fill(page, 'plan-months', 96);
  await byId(page, 'plan-save').dblclick();
  await expect(byId(page, 'plan-due-date')).toHaveText('29 Feb 2032');
  await expect(byId(page, 'reminder-problem')).toContainText('browser preview has no reminders');
  await tap(page, 'tab-surveillance');
  await expect(byId(page, 'plan-row')).toHaveCount(1);
  await openPatientList(page);
  await expect(byId(page, 'patient-row')).toContainText('29 Feb 2032');
});

test('no interval shows until every finding is given and valid', async ({ page }) => {
  await startAssessment(page);
  await tap(page, 'assessment-save');
  await expect(byText(page, 'Choose an answer.')).toHaveCount(3);
  await tap(page, 'input-prepAdequate-true');
  await tap(page, 'input-complete-true');
  await expect(byId(page, 'no-intervals')).toBeVisible();
  await tap(page, 'input-polypsFound-false');
  await expect(byId(page, 'interval-USMSTF')).toHaveText('10 years');

  await tap(page, 'input-polypsFound-true');
  await fillPolyp(page, { size: '5,5' });
  await expect(byText(page, 'whole number of millimetres')).toBeVisible();
  await expect(byId(page, 'no-intervals')).toBeVisible();
  await fill(page, 'polyp-size', ' ５ ');
  await expect(byId(page, 'interval-USMSTF')).toHaveText('7–10 years');

  // A grade must neither linger unseen on a type that has none, nor be assumed on the way back.
  await tap(page, 'polyp-histology-hyperplastic');
  await expect(byId(page, 'interval-USMSTF')).toHaveText('10 years');
  await tap(page, 'polyp-histology-sessile-serrated');
  await expect(byId(page, 'no-intervals')).toBeVisible();
  await tap(page, 'polyp-dysplasia-none');
  await tap(page, 'input-prepAdequate-false');
  await expect(byId(page, /^interval-/)).toHaveText(['Repeat colonoscopy', 'Repeat colonoscopy']);
  await expect(byId(page, /^choose-|guidelines-differ/)).toHaveCount(0);

  await fill(page, 'procedure-date', '2999-01-01');
  await expect(byText(page, 'cannot be in the future')).toBeVisible();
  await fill(page, 'procedure-date', '2024-01-01');
  await tap(page, 'polyp-remove');
  await expect(byId(page, 'no-intervals')).toBeVisible();
  await tap(page, 'back');
  await expect(byText(page, 'Discard your changes?')).toBeVisible();
});

test('a duplicate is its own polyp, and removing one keeps the others as they were', async ({ page }) => {
  await startAssessment(page);
  await fillFindings(page);
  await tap(page, 'polyp-duplicate');
  await byId(page, 'polyp-toggle').last().click();
  await fill(page, 'polyp-size', 12);
  await tap(page, 'polyp-add');
  await fillPolyp(page, { size: 3, histology: 'hyperplastic', dysplasia: null });
  await tap(page, 'polyp-remove');
  await tap(page, 'assessment-save');
  await expect(byId(page, 'findings')).toContainText(/Polyps: 2.*Tubular adenoma, 12 mm.*Hyperplastic, 3 mm/);

  await tap(page, 'choose-ESGE');
  await tap(page, 'plan-save');
  await expect(byId(page, 'plan-row')).toContainText('ESGE 2020');
});

test('editing an assessment asks for the choice again, and never leaves a stale due date', async ({
  page,
}) => {
  await startWithPatient(page);
  await addPlan(page, { date: '2024-02-29' });
  await expect(byId(page, 'plan-due-date')).toHaveText('28 Feb 2027');
  await tap(page, 'plan-assessment');
  await tap(page, 'assessment-edit');
  await expect(byId(page, 'choose-again')).toContainText('28 Feb 2027');
  await fill(page, 'procedure-date', '2020-05-01');
  await tap(page, 'choose-ESGE');
  await tap(page, 'plan-save');
  await expect(byId(page, 'plan-row')).toContainText('Due 1 May 2023 · ESGE 2020');
  await expect(byId(page, 'plan-status')).toHaveText('Due');

  await tap(page, 'assessment-edit');
  await tap(page, 'input-complete-false');
  await tap(page, 'assessment-save');
  await expect(byText(page, 'Remove the plan?')).toBeVisible();
  await tap(page, 'confirm-yes');
  await expect(byId(page, 'findings')).toBeVisible();
  await expect(byId(page, 'plan-row')).toHaveCount(0);
});

test('the month chosen in a range is offered again, unless the range has changed', async ({ page }) => {
  await startWithPatient(page);
  await tap(page, 'record-tab-plans');
  await tap(page, 'assessment-add');
  await fillFindings(page, { size: 5 });
  await tap(page, 'choose-USMSTF');
  await fill(page, 'plan-months', 120);
  await tap(page, 'plan-save');
  await tap(page, 'plan-assessment');
  await tap(page, 'assessment-edit');
  await tap(page, 'choose-USMSTF');
  await expect(byId(page, 'plan-months')).toHaveValue('120');

  await tap(page, 'sheet-close');
  await tap(page, 'polyp-add');
  await fillPolyp(page, { size: 5, histology: 'sessile-serrated', dysplasia: 'none' });
  await tap(page, 'choose-USMSTF');
  await expect(byId(page, 'plan-months')).toHaveValue('60');
});

test('acceptance 7: after a lapse every record reads, and a new assessment opens the paywall', async ({
  page,
}) => {
  await startWithPatient(page);
  await addEncounter(page, { note: 'Seen in clinic' });
  await addPanel(page, { values: { sodium: 131 } });
  await addSession(page);
  await tap(page, 'back');
  await addPlan(page, { date: '2024-02-29' });
  await openPatientList(page);
  await restartWithAccess(page, 'lapsed');

  await tap(page, 'patient-row');
  await tap(page, 'record-tab-encounters');
  await expect(byText(page, 'Seen in clinic')).toBeVisible();
  await tap(page, 'record-tab-labs');
  await expect(byText(page, '131').first()).toBeVisible();
  await tap(page, 'record-tab-plans');
  await expect(byId(page, 'plan-row')).toContainText('28 Feb 2027');
  await expect(byId(page, 'session-row')).toContainText('Variceal bleed bundle');
  await tap(page, 'assessment-row');
  await expect(byId(page, /^interval-/)).toHaveText(['3 years', '3 years']);
  await tap(page, 'back');
  await tap(page, 'assessment-add');
  await expect(byId(page, 'buy-annual')).toBeVisible();
});

for (const access of ['none', 'lapsed']) {
  test(`with access "${access}", new surveillance work is gated and a plan can still be closed`, async ({
    page,
  }) => {
    const patientId = await startWithPatient(page);
    await addPlan(page);
    await restartWithAccess(page, access);

    await tap(page, 'plan-lead-7');
    await expect(byId(page, 'plan-lead-7')).toBeChecked();
    for (const [button, status] of [
      ['done', 'Done'],
      ['reopen', 'Scheduled'],
      ['cancel', 'Cancelled'],
    ]) {
      await tap(page, `plan-${button}`);
      await expect(byId(page, 'plan-status')).toHaveText(status);
    }
    await tap(page, 'plan-assessment');
    await byId(page, 'findings').waitFor();
    const assessment = new URL(page.url()).pathname;
    for (const button of ['assessment-edit', 'choose-ESGE']) {
      await tap(page, button);
      await tap(page, 'paywall-close');
    }
    for (const link of [
      '/assessments/new',
      `/assessments/new?patientId=${patientId}`,
      `${assessment}/edit`,
    ]) {
      await page.goto(link);
      await expect(byId(page, 'buy-annual')).toBeVisible();
      await expect(byId(page, 'procedure-date')).toHaveCount(0);
    }

    await page.goto(assessment);
    await tap(page, 'assessment-delete');
    await tap(page, 'confirm-yes');
    await tap(page, 'tab-surveillance');
    await tap(page, 'plans-cancelled');
    await expect(byText(page, 'No plan is cancelled')).toBeVisible();
  });
}
