import { beforeEach, expect, jest, test } from '@jest/globals';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { nextReminderDays } from '@/data/plans';
import { currentStore } from '@/data/workspace';
import { decryptFile, PASSPHRASE } from '../backup-files';
import { generateWorkspace } from '../generate-workspace';
import { act, find, findText, launchApp, press, screen, type } from './app';
import { files, filesIn } from './fakes/file-system';
import { holder } from './fakes/local-authentication';
import { pending, system } from './fakes/notifications';
import { sqlite } from './fakes/sqlite';
import {
  beAway,
  confirmReplace,
  enterPassphrase,
  go,
  isRendered,
  LABEL,
  otherBackup,
  pass,
  pickFile,
  setUpWithPatient,
  storedContents,
} from './privacy-steps';

// Node's scrypt, which is quick, behind a gate that lets a test act while the key is being made.
let mockKeyGate;
jest.mock('@noble/hashes/scrypt.js', () => ({
  async scryptAsync(passphrase, salt, { onProgress, N, r, p, dkLen }) {
    onProgress(0.5);
    await mockKeyGate;
    onProgress(1);
    return require('node:crypto').scryptSync(passphrase, salt, dkLen, { N, r, p, maxmem: 2 ** 27 });
  },
}));

function holdKey() {
  let release;
  mockKeyGate = new Promise((resolve) => (release = resolve));
  return () => act(async () => release());
}

const temporaryFiles = () => filesIn('file:///cache');
let shared;

beforeEach(() => {
  shared = undefined;
  shareAsync.mockReset().mockImplementation(async (uri) => void (shared = files.get(uri)));
});

async function startExport(passphrase = PASSPHRASE, repeated = passphrase) {
  await type('export-passphrase', passphrase);
  await type('export-repeated', repeated);
  await press('export-create');
}

test('acceptance 9: a wrong passphrase changes nothing, and the right one gives the exported counts', async () => {
  await setUpWithPatient();
  launchApp('/settings');
  await press('open-export');
  const exported = await storedContents();
  await startExport();
  await press('export-done');
  await findText(/Last file created/);

  await generateWorkspace(currentStore(), { patients: 2 });
  const before = await storedContents();
  await press('open-import');
  await pickFile(shared);
  await enterPassphrase('not the passphrase');
  await findText('Passphrase incorrect or file damaged');
  expect(await storedContents()).toEqual(before);

  await enterPassphrase();
  expect(await find('count-backup-patients')).toHaveTextContent('1');
  expect(await find('count-device-patients')).toHaveTextContent('3');
  await press('import-replace');
  await press('confirm-no');
  expect(await storedContents()).toEqual(before);

  await confirmReplace();
  await findText(LABEL);
  expect(await storedContents()).toEqual(exported);
  expect(filesIn('file:///cache/DocumentPicker')).toEqual([]);
});

test('only cipher text is shared, and no file outlasts the next launch', async () => {
  await setUpWithPatient();
  launchApp('/settings/export');
  await startExport();
  await find('export-done');
  expect(shared.includes(LABEL)).toBe(false);
  expect(JSON.stringify(decryptFile(shared))).toContain(LABEL);
  const android = Platform.OS === 'android';
  expect(shareAsync.mock.calls[0][1]).toEqual(android ? { mimeType: 'application/octet-stream' } : undefined);
  expect(temporaryFiles()).toHaveLength(android ? 1 : 0);

  screen.unmount();
  launchApp();
  await findText(LABEL);
  expect(temporaryFiles()).toEqual([]);
});

test('a passphrase needs 10 characters, typed twice', async () => {
  await setUpWithPatient();
  launchApp('/settings/export');
  await startExport('🙂'.repeat(9));
  await findText('Type at least 10 characters.');
  await startExport('0123456789', '0123456789 ');
  await findText('The two passphrases are not the same.');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a cancelled or failed export leaves no file and no date', async () => {
  await setUpWithPatient();
  launchApp('/settings');
  await press('open-export');
  const releaseKey = holdKey();
  await startExport();
  await press('backup-cancel');
  await releaseKey();
  await find('export-create');
  expect(screen.queryByTestId('backup-problem')).toBeNull();
  expect(temporaryFiles()).toEqual([]);

  sqlite.failure = (statement) => statement.includes('FROM scores WHERE') && 'out of memory';
  await press('export-create');
  await findText(/could not be exported/);
  expect(temporaryFiles()).toEqual([]);
  expect(shareAsync).not.toHaveBeenCalled();
  await press('back');
  await findText('No backup file created yet');
});

test('an export that ends behind the lock is shared only after unlocking', async () => {
  await setUpWithPatient({ lockEnabled: true });
  launchApp('/settings/export');
  const releaseKey = holdKey();
  await startExport();
  holder.isOwner = false;
  await beAway(120_000);
  await releaseKey();
  await pass(1000);
  expect(shareAsync).not.toHaveBeenCalled();
  holder.isOwner = true;
  await press('unlock');
  await find('export-done');
});

test('a file that is not a backup is refused before any passphrase, and its copy removed', async () => {
  await setUpWithPatient();
  launchApp('/settings/import');
  await pickFile(Buffer.from('A letter'));
  await findText('This file is not a backup from this app.');
  expect(screen.queryByTestId('import-passphrase')).toBeNull();
  expect(temporaryFiles()).toEqual([]);
});

test('an import survives the lock, and closes the forms of records that are gone', async () => {
  const id = await setUpWithPatient({ lockEnabled: true });
  const { bytes, contents } = await otherBackup();
  const app = launchApp('/patients');
  await findText(LABEL);
  await go(`/patients/${id}/edit`);
  await type('patient-label', 'Unsaved-7');
  await press('tab-settings');
  await press('open-import');
  await pickFile(bytes);
  await beAway(120_000);
  await enterPassphrase();
  await confirmReplace();

  await find('add-patient');
  expect(app.getPathname()).toBe('/patients');
  expect([isRendered('patient-label'), isRendered(LABEL), isRendered('confirm-yes')]).toEqual([
    false,
    false,
    false,
  ]);
  expect(await storedContents()).toEqual(contents);
  await press('tab-settings');
  await find('open-import');
});

test('an import replaces the pending reminders with those of its plans', async () => {
  system.status = 'granted';
  await setUpWithPatient();
  jest.setSystemTime(new Date(2027, 0, 6, 12));
  await generateWorkspace(currentStore(), { patients: 5, seed: 9 });
  launchApp('/settings/import');
  await pickFile((await otherBackup(10)).bytes);
  const before = [...pending.keys()];
  await enterPassphrase();
  await confirmReplace();
  await find('add-patient');
  await pass(1000);

  const after = await nextReminderDays(currentStore());
  expect(before).not.toEqual([]);
  expect(after).not.toEqual([]);
  expect(after).not.toEqual(before);
  expect([...pending.keys()].sort()).toEqual(after);
});
