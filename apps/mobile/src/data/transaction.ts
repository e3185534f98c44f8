import type { SqlConnection } from '@/domain/sql-connection';

export async function inTransaction<Result>(connection: SqlConnection, work: () => Promise<Result>) {
  await connection.query('BEGIN');
  try {
    const result = await work();
    await connection.query('COMMIT');
    return result;
  } catch (error) {
    // After some errors SQLite has already rolled back, and the first error is the one that matters.
    await connection.query('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
