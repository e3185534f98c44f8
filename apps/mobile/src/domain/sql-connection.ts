export type SqlValue = string | number | null;

/** One open SQLite connection. Rows come back as arrays, in column order. */
export interface SqlConnection {
  query(statement: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

/** SQLite forgets these with each connection. */
export async function applyPragmas(connection: SqlConnection): Promise<void> {
  await connection.query('PRAGMA foreign_keys = ON');
  await connection.query('PRAGMA secure_delete = ON');
}

export type OpenProblem = 'other-tab' | 'key-unreadable' | 'unreadable' | 'unprotected' | 'newer-version';

/** The store could not be opened, and nothing in it was changed. */
export class OpenError extends Error {
  constructor(readonly problem: OpenProblem) {
    super(`The store was not opened: ${problem}`);
  }
}
