import type { SQLiteDatabase } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '@/domain/sql-connection';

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
