import { OpenError, type SqlConnection } from '@/domain/sql-connection';
import migrations from './migrations.json';
import { inTransaction } from './transaction';

export const SCHEMA_VERSION = migrations.length;

export async function migrate(connection: SqlConnection): Promise<void> {
  const version = Number((await connection.query('PRAGMA user_version'))[0]?.[0]);
  if (version > SCHEMA_VERSION) throw new OpenError('newer-version');

  for (const [index, statements] of migrations.entries()) {
    if (index < version) continue;
    await inTransaction(connection, async () => {
      for (const statement of statements) await connection.query(statement);
      await connection.query(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
