import type { SQLiteDatabase } from 'expo-sqlite';
import { OpenError, type SqlConnection, type SqlValue } from '@/domain/sql-connection';

export interface OpenedDatabase {
  connection: SqlConnection;
  /** Set where records are not encrypted, which the app then says on every screen. */
  preview?: 'browser' | 'development';
}

export function connectionTo(database: SQLiteDatabase): SqlConnection {
  return {
    async query(source, parameters = []) {
      const statement = await database.prepareAsync(source);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        // Finalising repeats the statement's own error, and would hide it.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    close: () => database.closeAsync(),
  };
}

export async function closingOnFailure<Result>(connection: SqlConnection, work: () => Promise<Result>) {
  try {
    return await work();
  } catch (error) {
    await connection.close().catch(() => undefined);
    throw error;
  }
}

/** Only a read proves the key. It goes by SQLite's words, since Android's binding garbles the error code. */
export async function proveReadable(connection: SqlConnection): Promise<void> {
  await connection.query('SELECT count(*) FROM sqlite_master').catch((error: unknown) => {
    throw /file is not a database|malformed/.test(String(error)) ? new OpenError('unreadable') : error;
  });
}
