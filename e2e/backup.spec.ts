import { byId, byText, fill, openApp, restartWithAccess, tap } from './support/app';
import { addEncounter, addPanel, addPatient, openPatientList, saveScore } from './support/patients';
import { chooseFile, confirmReplace, damageStore, enterPassphrase, exportFile } from './support/privacy';
import { addPlan, addSession } from './support/recall';
import { expect, test } from './support/test';

const ONE_OF_EACH = Array(8).fill('1');

async function addOneOfEach(page) {
  await addPatient(page, { label: 'Zoë-7' });
  await addEncounter(page, { note: 'Seen in clinic' });
  await addPanel(page, { time: '08:30', values: { bilirubin: 2, albumin: 3.5 } });
  await tap(page, 'offer-albi');
  await saveScore(page);
  await addSession(page);
  await tap(page, 'back');
  await addPlan(page, { date: '2024-02-29' });
}

async function exportFromSettings(page) {
  await tap(page, 'tab-settings');
  await tap(page, 'open-export');
  return exportFile(page);
}

test('acceptance 9: a wrong passphrase changes nothing, and the right one gives the exported counts', async ({
  page,
}) => {
  await openApp(page, { access: 'active' });
  await addOneOfEach(page);
  const file = await exportFromSettings(page);
  await expect(byId(page, /^count-backup-/)).toHaveText(ONE_OF_EACH);
  expect(file.buffer.includes('Seen in clinic')).toBe(false);
  await tap(page, 'export-done');
  await expect(byId(page, 'open-export')).toContainText('Last file created');
  await addPatient(page, { label: 'Later' });

  await tap(page, 'tab-settings');
  await tap(page, 'open-import');
  await chooseFile(page, file);
  await enterPassphrase(page, 'not the passphrase');
  await expect(byId(page, 'backup-problem')).toHaveText('Passphrase incorrect or file damaged');
  await openPatientList(page);
  await expect(byId(page, 'patient-row')).toHaveCount(2);

  await tap(page, 'tab-settings');
  await enterPassphrase(page);
  await expect(byId(page, /^count-backup-/)).toHaveText(ONE_OF_EACH);
  await expect(byId(page, /^count-device-/)).toHaveText(['2', ...ONE_OF_EACH.slice(1)]);
  await confirmReplace(page);
  await expect(byId(page, 'patient-row')).toHaveText([/Zoë-7.*28 Feb 2027/]);
  await page.reload();
  await expect(byId(page, 'patient-row')).toHaveText([/Zoë-7/]);
});

test('acceptance 7: export works after a lapse', async ({ page }) => {
  await openApp(page, { access: 'active' });
  await addOneOfEach(page);
  await restartWithAccess(page, 'lapsed');
  const file = await exportFromSettings(page);
  expect(file.name).toMatch(/^gi-clinical-[\d-]+\.gibackup$/);
  await tap(page, 'export-done');
  await tap(page, 'open-import');
  await chooseFile(page, file);
  await enterPassphrase(page);
  await expect(byId(page, /^count-backup-/)).toHaveText(ONE_OF_EACH);
});

test('an import closes the form of a record that is gone', async ({ page }) => {
  await openApp(page);
  const empty = await exportFromSettings(page);
  await tap(page, 'export-done');
  await addPatient(page);
  await tap(page, 'record-tab-labs');
  await tap(page, 'add-panel');
  await fill(page, 'input-sodium', 131);

  await tap(page, 'tab-settings');
  await tap(page, 'open-import');
  await chooseFile(page, empty);
  await enterPassphrase(page);
  await confirmReplace(page);
  await expect(byText(page, 'No patients yet')).toBeVisible();
  await expect(page.getByTestId('input-sodium')).toHaveCount(0);
  await tap(page, 'tab-settings');
  await expect(byId(page, 'open-import')).toBeVisible();
});

test('another kind of file is refused at once', async ({ page }) => {
  await openApp(page, { path: '/settings/import' });
  await chooseFile(page, { name: 'letter.pdf', buffer: Buffer.from('%PDF-1.7') });
  await expect(byId(page, 'backup-problem')).toHaveText('This file is not a backup from this app.');
});

test('a store that cannot be read is recovered from a backup', async ({ page }) => {
  await openApp(page);
  await addPatient(page, { label: 'Zoë-7' });
  const file = await exportFromSettings(page);
  await damageStore(page);
  await tap(page, 'recovery-retry');
  await tap(page, 'recovery-import');
  await chooseFile(page, file);
  await enterPassphrase(page);
  await confirmReplace(page);
  await expect(byId(page, 'patient-row')).toHaveText([/Zoë-7/]);
});
