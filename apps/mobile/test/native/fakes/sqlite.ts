import { openSqlJs } from '../../sql-js';

/** Real SQLite behind expo-sqlite's interface. It answers as SQLCipher does, but encrypts nothing. */
export const databases = new Map();

export async function openDatabaseAsync(name) {
  if (!databases.has(name)) databases.set(name, await openSqlJs());
  const connection = databases.get(name);
  const run = async (source, parameters) =>
    source === 'PRAGMA cipher_version' ? [['4.7.0']] : connection.query(source, parameters);
  return {
    prepareAsync: async (source) => ({
      async executeForRawResultAsync(parameters) {
        const rows = await run(source, parameters);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => undefined,
    }),
    closeAsync: async () => undefined,
  };
}
