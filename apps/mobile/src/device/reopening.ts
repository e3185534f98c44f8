import type { SqlConnection, SqlValue } from '@/domain/sql-connection';

const FILE_OUT_OF_REACH = /disk I\/O error|unable to open database file/;

/**
 * iOS takes a protected file away soon after the phone locks, and its connection stays broken. This drops that
 * connection and repeats the statement on a new one. Inside a transaction the error stands, as its start is lost.
 */
export function reopening(first: SqlConnection, reconnect: () => Promise<SqlConnection>): SqlConnection {
  let current: SqlConnection | undefined = first;
  let inTransaction = false;

  async function attempt(statement: string, parameters?: SqlValue[]) {
    const connection = (current ??= await reconnect());
    try {
      return await connection.query(statement, parameters);
    } catch (error) {
      if (FILE_OUT_OF_REACH.test(String(error))) {
        current = undefined;
        await connection.close().catch(() => undefined);
      }
      throw error;
    }
  }

  return {
    async query(statement, parameters) {
      if (statement === 'ROLLBACK') inTransaction = false;
      const rows = await attempt(statement, parameters).catch((error: unknown) => {
        if (current || inTransaction) throw error;
        return attempt(statement, parameters);
      });
      if (statement === 'BEGIN' || statement === 'COMMIT') inTransaction = statement === 'BEGIN';
      return rows;
    },
    close: async () => current?.close(),
  };
}
