import { openDatabaseAsync } from 'expo-sqlite';
import { OpenError } from '@/domain/sql-connection';
import { connectionTo, type OpenedDatabase } from './sqlite-connection';

export async function openDatabase(): Promise<OpenedDatabase> {
  try {
    return { connection: connectionTo(await openDatabaseAsync('workspace.db')), preview: 'browser' };
  } catch (error) {
    throw String(error).includes('NoModificationAllowedError') ? new OpenError('other-tab') : error;
  }
}
