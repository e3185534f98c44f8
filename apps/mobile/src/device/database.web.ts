import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { OpenError, type SqlConnection } from '@/domain/sql-connection';
import { closingOnFailure, connectionTo, proveReadable, type OpenedDatabase } from './sqlite-connection';

const NAME = 'workspace.db';

export async function openDatabase(): Promise<OpenedDatabase> {
  const database = await openDatabaseAsync(NAME).catch((error: unknown) => {
    throw String(error).includes('NoModificationAllowedError') ? new OpenError('other-tab') : error;
  });
  const connection = connectionTo(database);
  await closingOnFailure(connection, () => proveReadable(connection));
  return { connection, preview: 'browser' };
}

/** A browser has no key to lose, so only a damaged file is rebuilt, and it is deleted first. */
export async function rebuildDatabase(fill: (connection: SqlConnection) => Promise<unknown>): Promise<void> {
  await deleteDatabaseAsync(NAME);
  const { connection } = await openDatabase();
  await fill(connection).finally(() => connection.close());
}
