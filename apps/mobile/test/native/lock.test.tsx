import { beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { authenticateAsync, cancelAuthenticate } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Keyboard, Platform } from 'react-native';
import { act, find, findText, launchApp, press, screen, setUpDevice, type } from './app';
import { holder } from './fakes/local-authentication';
import { keychain } from './fakes/secure-store';
import { beAway, go, isRendered, LABEL, moveTo, pass, setUpWithPatient } from './privacy-steps';

const LOCK_ON = { lockEnabled: true };
const isLocked = () => screen.queryByTestId('lock-screen') !== null;

beforeEach(() => void jest.clearAllMocks());

/** The owner opens the app, and then someone else has the phone. */
async function openThenHandOver() {
  const id = await setUpWithPatient(LOCK_ON);
  const app = launchApp('/patients');
  await findText(LABEL);
  holder.isOwner = false;
  authenticateAsync.mockClear();
  return { id, app };
}

async function unlockAsOwner() {
  holder.isOwner = true;
  await press('unlock');
}

test('acceptance 11: after 2 minutes in the background nothing shows before authentication', async () => {
  await openThenHandOver();
  expect(isRendered(LABEL)).toBe(true);
  await beAway(120_000);
  expect(await find('unlock')).toHaveTextContent('Retry');
  expect(isRendered(LABEL)).toBe(false);
  expect(screen.queryByTestId('tab-patients')).toBeNull();

  await press('unlock');
  expect(isLocked()).toBe(true);
  await unlockAsOwner();
  await findText(LABEL);
  expect(cancelAuthenticate.mock.calls.length > 0).toBe(Platform.OS === 'android');
});

test('it locks after more than 60 s in the background, and never for being inactive', async () => {
  await openThenHandOver();
  await beAway(60_000);
  await moveTo('inactive');
  await pass(120_000);
  await moveTo('active');
  expect(isLocked()).toBe(false);
  await beAway(60_001);
  expect(isLocked()).toBe(true);
});

test('cancelling, leaving and returning at once neither unlocks nor prompts again', async () => {
  await openThenHandOver();
  await beAway(120_000);
  await beAway(100);
  expect(isLocked()).toBe(true);
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
});

test('setting the clock back does not keep it open', async () => {
  await openThenHandOver();
  await moveTo('background');
  await pass(30_000);
  jest.setSystemTime(Date.now() - 3_600_000);
  await moveTo('active');
  expect(isLocked()).toBe(true);
});

test('a cold start is locked, and a link shows nothing until it is unlocked', async () => {
  const id = await setUpWithPatient(LOCK_ON);
  holder.isOwner = false;
  const app = launchApp(`/patients/${id}`);
  await findText('Retry');
  await pass(1000);
  expect(isRendered(LABEL)).toBe(false);
  await go(`/patients/${id}/edit`);
  await pass(1000);
  expect(isRendered(LABEL)).toBe(false);

  await unlockAsOwner();
  expect(await find('patient-label')).toHaveDisplayValue(LABEL);
  expect(app.getPathname()).toBe(`/patients/${id}/edit`);
});

test('an unsaved entry and an open dialog are hidden by the lock, and come back', async () => {
  const { id } = await openThenHandOver();
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await go(`/patients/${id}/edit`);
  await type('patient-label', 'Unsaved-7');
  await press('back');
  await find('confirm-no');

  dismiss.mockClear();
  await beAway(120_000);
  expect(isRendered('Unsaved-7')).toBe(false);
  expect(isRendered('Discard')).toBe(false);
  expect(dismiss).toHaveBeenCalled();

  await unlockAsOwner();
  await press('confirm-no');
  expect(await find('patient-label')).toHaveDisplayValue('Unsaved-7');
});

test('the app switcher gets a cover', async () => {
  await openThenHandOver();
  if (Platform.OS === 'ios') expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
  else expect(preventScreenCaptureAsync).toHaveBeenCalled();
  await moveTo('inactive');
  await find('privacy-cover');
  await moveTo('active');
  expect(screen.queryByTestId('privacy-cover')).toBeNull();
});

test('turning it on or off takes a successful prompt', async () => {
  await setUpDevice();
  launchApp('/settings');
  for (const on of [true, false]) {
    holder.isOwner = false;
    await press(`lock-${on}`);
    expect(await find(`lock-${on}`)).not.toBeChecked();
    holder.isOwner = true;
    await press(`lock-${on}`);
    expect(await find(`lock-${on}`)).toBeChecked();
    expect(JSON.parse(await AsyncStorage.getItem('settings')).lockEnabled).toBe(on);
  }
});

test.each([true, false])(
  'after 2 minutes behind a prompt, it is open only if that passed (%s)',
  async (success) => {
    await openThenHandOver();
    let answer;
    authenticateAsync.mockImplementationOnce(() => new Promise((resolve) => (answer = resolve)));
    if (success) await beAway(120_000);
    else {
      await go('/settings');
      await press('lock-false');
    }

    await moveTo('background');
    await pass(120_000);
    await act(async () => answer({ success }));
    await moveTo('active');
    expect(isLocked()).toBe(!success);
  },
);

test('a prompt that throws leaves it locked', async () => {
  await setUpWithPatient(LOCK_ON);
  authenticateAsync.mockRejectedValueOnce(new Error('No activity'));
  launchApp();
  await findText('Retry');
  expect(isLocked()).toBe(true);
});

test('a device with no passcode opens with a warning, and cannot turn the lock on again', async () => {
  await setUpWithPatient(LOCK_ON);
  holder.hasPasscode = false;
  launchApp('/settings');
  await find('lock-warning');
  await press('lock-false');
  await press('lock-true');
  await findText(/Set a passcode/);
  expect(await find('lock-false')).toBeChecked();
});

test('settings that cannot be read keep the app shut', async () => {
  await setUpWithPatient(LOCK_ON);
  await AsyncStorage.setItem('settings', '{"lockEna');
  launchApp('/patients');
  await findText('Retry');
  expect(isRendered(LABEL)).toBe(false);
});

test('recovery is behind the lock', async () => {
  await setUpWithPatient(LOCK_ON);
  keychain.clear();
  holder.isOwner = false;
  launchApp();
  await findText('Retry');
  await pass(1000);
  expect(isRendered('recovery-')).toBe(false);
  await unlockAsOwner();
  await find('recovery-erase');
});
