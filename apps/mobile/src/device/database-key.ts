import { bytesToHex } from '@noble/hashes/utils.js';
import * as SecureStore from 'expo-secure-store';
import { OpenError } from '@/domain/sql-connection';
import { randomBytes } from './random';

const KEY_NAME = 'workspace-key';
// Not `requireAuthentication`, with which a new fingerprint would destroy the key.
const KEY_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** 64 hexadecimal digits, so it is safe in a statement. Null if there is no key. */
export async function readKey(): Promise<string | null> {
  const key = await SecureStore.getItemAsync(KEY_NAME, KEY_OPTIONS).catch(() => undefined);
  if (key === null || (key && /^[0-9a-f]{64}$/.test(key))) return key;
  throw new OpenError('key-unreadable');
}

export async function newKey(): Promise<string> {
  return bytesToHex(await randomBytes(32));
}

/** Reads the key back, since a write can resolve without having been stored. */
export async function storeKey(key: string): Promise<string> {
  await SecureStore.setItemAsync(KEY_NAME, key, KEY_OPTIONS);
  if ((await readKey()) !== key) throw new Error('The key was not stored');
  return key;
}
