import { openSqlJs } from '../../sql-js';
import { files } from './file-system';

/** `failure` is given each statement, and returns the message of an error to throw for it. */
export const sqlite = { hasCipher: true, statements: [], failure: undefined };

export function resetSqlite() {
  Object.assign(sqlite, { hasCipher: true, statements: [], failure: undefined });
}

/** Real SQLite behind expo-sqlite's interface. It answers to keys as SQLCipher does, but encrypts nothing. */
export async function openDatabaseAsync(name, _options, directory) {
  const uri = `${directory}/${name}`;
  if (!files.has(uri)) files.set(uri, { key: undefined, connection: await openSqlJs() });
  const file = files.get(uri);
  await file.connection.query('PRAGMA foreign_keys = OFF');
  let key;
  let closed = false;

  async function run(source, parameters) {
    sqlite.statements.push(source);
    const failure = closed ? 'Access to closed resource' : sqlite.failure?.(source);
    if (failure) throw new Error(failure);
    if (source === 'PRAGMA cipher_version') return sqlite.hasCipher ? [['4.7.0']] : [];
    if (source.startsWith('PRAGMA key')) {
      key = source;
      return [['ok']];
    }
    if (sqlite.hasCipher && (file.key ??= key) !== key) throw new Error('file is not a database');
    return file.connection.query(source, parameters);
  }

  return {
    prepareAsync: async (source) => ({
      async executeForRawResultAsync(parameters) {
        const rows = await run(source, parameters);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => undefined,
    }),
    async closeAsync() {
      closed = true;
      await file.connection.query('ROLLBACK').catch(() => undefined);
    },
  };
}
