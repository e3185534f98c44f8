import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';
import { getPatient } from '@/data/patients';
import { currentStore } from '@/data/workspace';
import { find, findText, launchApp, press, screen, setUpDevice } from './app';
import { setAppState } from './fakes/app-state';
import { files } from './fakes/file-system';
import { getItemAsync, keychain, setItemAsync } from './fakes/secure-store';
import { sqlite } from './fakes/sqlite';
import { storeProtection } from './fakes/store-protection';
import {
  confirmReplace,
  DATABASE,
  enterPassphrase,
  LABEL,
  moveTo,
  otherBackup,
  pass,
  pickFile,
  setUpWithPatient,
  storedContents,
} from './privacy-steps';

const KEY = 'workspace-key';
const snapshot = async () => ({
  keys: [...keychain],
  files: [...files.keys()],
  rows: await storedContents(),
});

beforeEach(async () => {
  jest.clearAllMocks();
  storeProtection.module = { protect: jest.fn(async () => true) };
  await setUpDevice();
});

describe('the key', () => {
  test('no database and no key: one is made, kept to this device, and used first', async () => {
    launchApp();
    await find('tab-patients');
    expect(setItemAsync.mock.calls).toEqual([
      [
        KEY,
        expect.stringMatching(/^[0-9a-f]{64}$/),
        { keychainAccessible: 'when-unlocked-this-device-only' },
      ],
    ]);
    expect(sqlite.statements.slice(0, 5)).toEqual([
      `PRAGMA key = "x'${keychain.get(KEY)}'"`,
      'PRAGMA cipher_version',
      'SELECT count(*) FROM sqlite_master',
      'PRAGMA foreign_keys = ON',
      'PRAGMA secure_delete = ON',
    ]);
    expect(storeProtection.module.protect.mock.calls).toEqual(
      Platform.OS === 'ios' ? [['file:///documents/workspace']] : [],
    );
  });

  test('a key that does not read back makes no database', async () => {
    setItemAsync.mockResolvedValueOnce(undefined);
    launchApp();
    await find('recovery-retry');
    expect(files.size).toBe(0);
  });

  test('no database and a key: a reinstall reuses it', async () => {
    keychain.set(KEY, 'ab'.repeat(32));
    launchApp();
    await find('tab-patients');
    expect(setItemAsync).not.toHaveBeenCalled();
    expect(files.get(DATABASE).key).toContain('ab'.repeat(32));
  });

  test('no database and a read that throws: nothing is made', async () => {
    getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
    launchApp();
    await findText(/could not be read/);
    expect([files.size, keychain.size]).toEqual([0, 0]);
  });

  test('a database and a read that throws: nothing changes, and Retry opens it', async () => {
    await setUpWithPatient();
    const before = await snapshot();
    getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
    launchApp();
    await press('recovery-retry');
    await findText(LABEL);
    expect(await snapshot()).toEqual(before);
  });

  test.each([
    ['no key', () => keychain.clear()],
    ['another key', () => keychain.set(KEY, 'cd'.repeat(32))],
    ['a garbled key', () => keychain.set(KEY, 'x"; --')],
  ])('a database and %s: recovery, which changes nothing until it is confirmed', async (_, loseKey) => {
    await setUpWithPatient();
    loseKey();
    const before = await snapshot();
    launchApp();
    await press('recovery-retry');
    await press('recovery-erase');
    await press('confirm-no');
    expect(await snapshot()).toEqual(before);

    await press('recovery-erase');
    await press('confirm-yes');
    await findText('No patients yet');
    expect([...files.keys()]).toEqual([DATABASE]);
  });

  test('nothing is read until the app is active', async () => {
    setAppState('background');
    launchApp();
    await pass(5000);
    expect(getItemAsync).not.toHaveBeenCalled();
    await moveTo('active');
    await find('tab-patients');
  });
});

test('recovery imports a backup, and keeps the old database until that has succeeded', async () => {
  await setUpWithPatient();
  keychain.clear();
  const before = await snapshot();
  const { bytes, contents } = await otherBackup();
  launchApp();
  await press('recovery-import');
  await pickFile(bytes);
  await enterPassphrase();

  sqlite.failure = (statement) => statement.startsWith('INSERT INTO scores') && 'database or disk is full';
  await confirmReplace();
  await findText(/could not be imported/);
  expect(await snapshot()).toEqual({ ...before, files: [DATABASE, 'file:///cache/DocumentPicker/copy'] });

  sqlite.failure = undefined;
  await confirmReplace();
  await find('tab-patients');
  expect(await storedContents()).toEqual(contents);
  expect([...files.keys()]).toEqual([DATABASE]);
});

test('without the cipher, development says that it is a preview', async () => {
  sqlite.hasCipher = false;
  launchApp();
  await findText(/Unencrypted preview/);
});

describe('a release build stores nothing', () => {
  beforeEach(() => void (global.__DEV__ = false));
  afterEach(() => void (global.__DEV__ = true));

  const protections = [
    ['its protection module', () => (storeProtection.module = null)],
    ['protection that reads back', () => storeProtection.module.protect.mockResolvedValue(false)],
  ];
  test.each([
    ['the cipher', () => (sqlite.hasCipher = false)],
    ...(Platform.OS === 'ios' ? protections : []),
  ])('without %s', async (_, remove) => {
    remove();
    launchApp();
    await findText(/cannot protect records/);
    expect(sqlite.statements.filter((statement) => !statement.startsWith('PRAGMA'))).toEqual([]);
    expect(screen.queryByTestId('recovery-erase')).toBeNull();
  });
});

describe('after an I/O error', () => {
  async function failOnce(prefix) {
    const id = await setUpWithPatient();
    launchApp();
    await findText(LABEL);
    await moveTo('background');
    sqlite.statements = [];
    sqlite.failure = (statement) => {
      if (!statement.startsWith(prefix)) return undefined;
      sqlite.failure = undefined;
      return 'Error code 10: disk I/O error';
    };
    return id;
  }

  test('a read waits until the app is active, and is repeated on a new connection', async () => {
    const id = await failOnce('select');
    const reading = getPatient(currentStore(), id);
    await pass(1000);
    expect(sqlite.statements).toHaveLength(1);
    await moveTo('active');
    expect((await reading).label).toBe(LABEL);
    expect(await files.get(DATABASE).connection.query('PRAGMA foreign_keys')).toEqual([[1]]);
  });

  test('a write fails whole, and the next one is stored', async () => {
    const id = await failOnce('COMMIT');
    const rename = (label) =>
      currentStore().write((_db, connection) => connection.query('UPDATE patients SET label = ?', [label]));
    const failing = rename('Lost').catch(String);
    await pass(1000);
    await moveTo('active');
    expect(await failing).toContain('I/O error');
    expect((await getPatient(currentStore(), id)).label).toBe(LABEL);
    await rename('Kept');
    expect((await getPatient(currentStore(), id)).label).toBe('Kept');
  });
});
