import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import { Platform } from 'react-native';
import type { OwnerPrompt } from '@/domain/lock';

/** Whether the device has a passcode or biometrics. `isEnrolledAsync` would miss a passcode. */
export async function canAuthenticate(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

/** The defaults allow the device passcode. Asking for strong biometrics as well would crash Android 9 and 10. */
export async function authenticate({ message, cancel }: OwnerPrompt): Promise<boolean> {
  // Android refuses a prompt while it believes that an earlier one is still open.
  if (Platform.OS === 'android') await cancelAuthenticate();
  return (await authenticateAsync({ promptMessage: message, cancelLabel: cancel })).success;
}
