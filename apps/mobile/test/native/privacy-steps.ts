import { jest } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { router } from 'expo-router';
import { currentStore } from '@/data/workspace';
import { contentsOf, exportBytes, PASSPHRASE } from '../backup-files';
import { generateWorkspace } from '../generate-workspace';
import { addPatient, openTestStore } from '../test-store';
import { act, find, launchApp, press, screen, setUpDevice, type } from './app';
import { setAppState } from './fakes/app-state';
import { files } from './fakes/file-system';

export const LABEL = 'Secret-42';
export const DATABASE = 'file:///documents/workspace/workspace.db';

export const storedContents = () => contentsOf(files.get(DATABASE).connection);
export const go = (path) => act(async () => router.navigate(path));
export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
export const moveTo = (state) => act(async () => setAppState(state));

/** Whether the text is anywhere in the tree, hidden or not. */
export const isRendered = (text) =>
  screen.UNSAFE_root.findAll(
    ({ type: host, props }) =>
      typeof host === 'string' &&
      Object.values(props).some((value) => String(value?.$$typeof ? '' : value).includes(text)),
  ).length > 0;

export async function beAway(ms) {
  await moveTo('background');
  await pass(ms);
  await moveTo('active');
}

/** Leaves a device with one patient and the app closed. Returns the patient's id. */
export async function setUpWithPatient(settings = {}) {
  await setUpDevice();
  launchApp();
  await find('tab-patients');
  const id = await addPatient(currentStore(), { label: LABEL });
  screen.unmount();
  await setUpDevice({ settings });
  return id;
}

/** A backup from another phone, and what it holds. */
export async function otherBackup(patients = 2) {
  const { store, connection } = await openTestStore();
  await generateWorkspace(store, { patients });
  return { bytes: await exportBytes(store), contents: await contentsOf(connection) };
}

export async function pickFile(bytes) {
  const uri = 'file:///cache/DocumentPicker/copy';
  getDocumentAsync.mockImplementationOnce(async () => {
    files.set(uri, bytes);
    return { canceled: false, assets: [{ uri, name: 'picked.gibackup' }] };
  });
  await press('import-choose');
}

export async function enterPassphrase(passphrase = PASSPHRASE) {
  await type('import-passphrase', passphrase);
  await press('import-check');
}

export async function confirmReplace() {
  await press('import-replace');
  await press('confirm-yes');
}
