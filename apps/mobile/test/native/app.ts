import { beforeEach } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { useSettings } from '@/data/settings';
import { queryClient } from '@/data/workspace';
import { resetNotifications } from './fakes/notifications';
import { setAppState } from './fakes/app-state';
import { files } from './fakes/file-system';
import { holder } from './fakes/local-authentication';
import { keychain } from './fakes/secure-store';
import { resetSqlite } from './fakes/sqlite';

export { act, screen };

const PATIENCE = { timeout: 20_000 };

beforeEach(async () => {
  await AsyncStorage.clear();
  keychain.clear();
  resetNotifications();
  files.clear();
  resetSqlite();
  setAppState('active');
  Object.assign(holder, { isOwner: true, hasPasscode: true });
});

/** Launches the real routes. What is stored stays from any earlier launch in the test; what is in memory does not. */
export function launchApp(initialUrl = '/') {
  queryClient.clear();
  useSettings.setState(useSettings.getInitialState());
  return renderRouter('./apps/mobile/app', { initialUrl });
}

/** Stores what the first launch and a purchase would have. */
export async function setUpDevice({ units = 'conventional', subscribed = false, settings = {} } = {}) {
  const now = new Date().toISOString();
  await AsyncStorage.setItem(
    'settings',
    JSON.stringify({ unitSystem: units, language: 'en', disclaimerAcceptedAt: now, ...settings }),
  );
  if (!subscribed) return;
  const entitlement = {
    status: 'active',
    productId: 'annual',
    expiresAt: '2099-01-01T00:00:00.000Z',
    lastVerifiedAt: now,
  };
  await AsyncStorage.setItem('entitlement', JSON.stringify(entitlement));
}

export const find = (testID) => screen.findByTestId(testID, {}, PATIENCE);
export const findText = (text) => screen.findByText(text, {}, PATIENCE);

export async function press(testID) {
  const element = await find(testID);
  // Not the handler's promise, which may be waiting for an answer to a dialog.
  await act(async () => void fireEvent.press(element));
}

export async function type(testID, text) {
  fireEvent.changeText(await find(testID), text);
}
