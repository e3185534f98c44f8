import { byId, byText, fill, fillPatient, openApp, restartWithAccess, tap } from './support/app';
import { addEncounter, addPanel, addPatient, daysAgo, openPatientList, rowTexts } from './support/patients';
import { addPlan } from './support/recall';
import { expect, test } from './support/test';

const labels = async (page) => (await rowTexts(page, 'patient-row')).map((text) => text.split(' Born')[0]);

test('acceptance 2: with one patient on the free tier, Add opens the paywall and creates nobody', async ({
  page,
}) => {
  await openApp(page);
  await expect(byText(page, 'No patients yet')).toBeVisible();
  await addPatient(page);
  await openPatientList(page);
  await tap(page, 'add-patient');
  await expect(byId(page, 'buy-annual')).toBeVisible();
  await tap(page, 'paywall-close');
  await expect(byId(page, 'patient-row')).toHaveCount(1);

  await page.goto('/patients/new');
  await expect(byId(page, 'buy-annual')).toBeVisible();
  await expect(byId(page, 'patient-label')).toHaveCount(0);
  await tap(page, 'buy-annual');
  await fillPatient(page, { label: 'B-2' });
  await tap(page, 'patient-save');
  await expect(byId(page, 'patient-strip')).toContainText('B-2');
});

test('after a lapse even a first patient needs the subscription', async ({ page }) => {
  await openApp(page, { access: 'lapsed' });
  await tap(page, 'add-patient');
  await expect(byId(page, 'buy-annual')).toBeVisible();
});

test('the list searches from the first letter, and sorts by activity, label or recall', async ({ page }) => {
  await openApp(page, { access: 'active' });
  await addPatient(page, { label: 'Müller', birthYear: 1948, sex: 'M' });
  await addEncounter(page, { date: '2021-03-04' });
  await addPlan(page, { date: '2021-03-04' });
  await addPatient(page, { label: '50% off_' });
  await addPatient(page, { label: 'Иван' });
  await openPatientList(page);
  await expect.poll(() => labels(page)).toEqual(['Иван', '50% off_', 'Müller']);
  await tap(page, 'patient-order-label');
  await expect.poll(() => labels(page)).toEqual(['50% off_', 'Müller', 'Иван']);
  await tap(page, 'patient-order-recall');
  await expect
    .poll(async () => (await rowTexts(page, 'patient-row'))[0])
    .toBe('Müller Born 1948 · Male Last seen 4 Mar 2021 Recall due 4 Mar 2024');

  for (const [search, found] of Object.entries({
    muller: ['Müller'],
    и: ['Иван'],
    '%': ['50% off_'],
    zz: [],
  })) {
    await fill(page, 'patient-search', search);
    await expect.poll(() => labels(page)).toEqual(found);
  }
  await expect(byText(page, 'No label contains this text.')).toBeVisible();
});

test('a label in use asks first', async ({ page }) => {
  await openApp(page, { access: 'active' });
  await addPatient(page, { label: 'Müller' });
  await openPatientList(page);
  await tap(page, 'add-patient');
  await fillPatient(page, { label: 'muller' });
  await tap(page, 'patient-save');
  await tap(page, 'confirm-no');
  await expect(byId(page, 'patient-label')).toHaveValue('muller');
  await tap(page, 'patient-save');
  await tap(page, 'confirm-yes');
  await expect(byId(page, 'patient-strip')).toContainText('muller');
});

test('leaving a changed form asks first, and an unchanged one does not', async ({ page }) => {
  await openApp(page);
  await addPatient(page);
  const forms = [
    ['encounters', 'edit-patient', 'patient-notes'],
    ['encounters', 'add-encounter', 'encounter-note'],
    ['labs', 'add-panel', 'input-inr'],
  ];
  for (const [tab, opener, field] of forms) {
    await tap(page, `record-tab-${tab}`);
    await tap(page, opener);
    await expect(byId(page, field)).toBeVisible();
    await expect(byId(page, 'patient-strip')).toContainText('A-1');
    await tap(page, 'back');

    await tap(page, opener);
    await fill(page, field, '2');
    await tap(page, 'back');
    await tap(page, 'confirm-no');
    await tap(page, 'tab-patients');
    await tap(page, 'confirm-no');
    await expect(byId(page, field)).toHaveValue('2');
    await tap(page, 'back');
    await tap(page, 'confirm-yes');
  }
  await expect(byText(page, 'No lab panels yet')).toBeVisible();
});

test('a double tap on Save makes one record', async ({ page }) => {
  const tapTwice = (testId) =>
    byId(page, testId).evaluate((button) => {
      button.click();
      button.click();
    });
  await openApp(page, { access: 'active' });
  await tap(page, 'add-patient');
  await fillPatient(page);
  await tapTwice('patient-save');
  await tap(page, 'add-encounter');
  await tapTwice('encounter-save');
  await expect(byId(page, 'encounter-row')).toHaveCount(1);
  await tap(page, 'record-tab-labs');
  await tap(page, 'add-panel');
  await fill(page, 'input-inr', 1.2);
  await tapTwice('panel-save');
  await expect(byId(page, 'panel-row')).toHaveCount(1);
  await tap(page, 'back');
  await expect(byId(page, 'patient-row')).toHaveCount(1);
});

test('a date that cannot be right, an empty panel and a bad value each get an inline error', async ({
  page,
}) => {
  const refused = async (save, message) => {
    await tap(page, save);
    await expect(page.getByRole('alert').filter({ hasText: message })).toBeInViewport();
  };
  await openApp(page);
  await addPatient(page, { birthYear: 1960 });
  await tap(page, 'record-tab-labs');
  await tap(page, 'add-panel');
  await refused('panel-save', 'Enter at least one value.');
  await fill(page, 'input-paco2', 'abc');
  await fill(page, 'input-bilirubin', 2);
  await refused('panel-save', 'Type one number');
  await fill(page, 'panel-date', daysAgo(-1));
  await fill(page, 'input-paco2', '');
  await refused('panel-save', 'cannot be in the future');
  await fill(page, 'panel-date', '1959-12-31');
  await refused('panel-save', 'before the year of birth');
  await fill(page, 'panel-date', '1990-06-01');
  await fill(page, 'panel-time', '2575');
  await refused('panel-save', 'Type a time');
  await fill(page, 'panel-time', '830');
  await tap(page, 'panel-save');
  await expect(byId(page, 'panel-row')).toContainText('1 Jun 1990 08:30');

  await tap(page, 'edit-patient');
  await fill(page, 'patient-birth-year', 1991);
  await refused('patient-save', 'has a record dated before the year entered');
});

test('records are edited and deleted, and deleting a patient says what goes with them', async ({ page }) => {
  await openApp(page, { access: 'active' });
  const id = await addPatient(page);
  await addEncounter(page, { note: 'Entered by mistake' });
  await addEncounter(page, { note: 'First' });
  await byText(page, 'First').click();
  await fill(page, 'encounter-note', 'Corrected');
  await tap(page, 'encounter-save');
  await byText(page, 'Entered by mistake').click();
  await tap(page, 'encounter-delete');
  await tap(page, 'confirm-yes');
  await expect(byId(page, 'encounter-row')).toHaveText([/Corrected/]);

  await addPanel(page, { values: { inr: 9 } });
  await tap(page, 'panel-row');
  await tap(page, 'panel-delete');
  await tap(page, 'confirm-yes');
  await expect(byText(page, 'No lab panels yet')).toBeVisible();
  await addPanel(page, { values: { inr: 1 } });
  await addPanel(page, { values: { inr: 2 } });

  await restartWithAccess(page, 'lapsed');
  await tap(page, 'edit-patient');
  await tap(page, 'patient-delete');
  await expect(page.getByRole('dialog')).toContainText(/Encounters: 1\s+Lab panels: 2/);
  await tap(page, 'confirm-yes');
  await expect(byText(page, 'No patients yet')).toBeVisible();
  await page.goto(`/patients/${id}`);
  await expect(byText(page, 'It may have been deleted.')).toBeVisible();
});
