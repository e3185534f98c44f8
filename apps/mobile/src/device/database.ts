import { getRandomBytesAsync } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { bytesToHex } from '@noble/hashes/utils.js';
import { OpenError } from '@/domain/sql-connection';
import { connectionTo, type OpenedDatabase } from './sqlite-connection';

const KEY_NAME = 'workspace-key';
const KEY_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export async function openDatabase(): Promise<OpenedDatabase> {
  let key = await SecureStore.getItemAsync(KEY_NAME, KEY_OPTIONS);
  if (key === null) {
    key = bytesToHex(await getRandomBytesAsync(32));
    await SecureStore.setItemAsync(KEY_NAME, key, KEY_OPTIONS);
  }
  const connection = connectionTo(await openDatabaseAsync('workspace.db'));
  await connection.query(`PRAGMA key = "x'${key}'"`);
  const encrypted = (await connection.query('PRAGMA cipher_version')).length > 0;
  if (!encrypted && !__DEV__) throw new OpenError('unprotected');
  return { connection, preview: encrypted ? undefined : 'development' };
}
