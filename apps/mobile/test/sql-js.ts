import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

/** A `SqlConnection` on real SQLite in memory, new or from a database file's bytes. */
export async function openSqlJs(bytes = undefined) {
  const { Database } = await initSqlJs();
  const database = new Database(bytes);
  return {
    query: async (statement, parameters = []) => database.exec(statement, parameters)[0]?.values ?? [],
    close: async () => database.close(),
    /** Reopens the database, which resets its pragmas. */
    exportBytes: () => database.export(),
  };
}
