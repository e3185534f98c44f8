import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/** Keeps the screen out of the app switcher. Android can do that only by forbidding screenshots too. */
export async function protectScreen(on: boolean): Promise<void> {
  if (Platform.OS === 'android') await (on ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
  else await (on ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync());
}
