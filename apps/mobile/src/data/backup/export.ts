import type { ByteSink, OnProgress } from '@/domain/backup';
import type { SqlConnection } from '@/domain/sql-connection';
import { SCHEMA_VERSION } from '../migrate';
import type { Store } from '../store';
import { frameWriter } from './frames';
import { createHeader, deriveKey, KEY_COST, RANDOM_BYTES, type KeyCost } from './header';
import { pace } from './pace';
import { columnList, countRows, TABLE_NAMES, TABLES, type Counts, type TableName } from './tables';

const PAGE_ROWS = 250;
const FRAME_CHARACTERS = 128 * 1024;

/** Passes on a table as the JSON of frames, holding one page and one frame at a time. */
async function encodeTable(
  connection: SqlConnection,
  table: TableName,
  onFrame: (json: string, rowCount: number) => Promise<void>,
) {
  const columns = Object.keys(TABLES[table].shape);
  // SQLite writes the JSON: it does so in native code, and hands over one value a row.
  const nextPage = `SELECT json_array(${columnList(columns)}), rowid FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ${PAGE_ROWS}`;
  let rows: string[] = [];
  let characters = 0;

  async function flush() {
    await onFrame(
      `{"table":"${table}","columns":[${columnList(columns)}],"rows":[${rows.join()}]}`,
      rows.length,
    );
    rows = [];
    characters = 0;
  }

  for (let after = 0, more = true; more;) {
    const page = await connection.query(nextPage, [after]);
    more = page.length === PAGE_ROWS;
    for (const [json, rowid] of page) {
      after = Number(rowid);
      const row = String(json);
      rows.push(row);
      characters += row.length;
      if (characters >= FRAME_CHARACTERS) await flush();
    }
  }
  if (rows.length > 0) await flush();
}

interface ExportOptions {
  passphrase: string;
  sink: ByteSink;
  randomBytes(count: number): Promise<Uint8Array>;
  onProgress: OnProgress;
  cost?: KeyCost;
}

/** Holds the store's queue while it writes, so the file is one moment's workspace. Only cipher text reaches `sink`. */
export async function exportBackup(store: Store, options: ExportOptions): Promise<Counts> {
  const { passphrase, sink, randomBytes, onProgress, cost = KEY_COST } = options;
  const header = createHeader(cost, await randomBytes(RANDOM_BYTES));
  const frames = frameWriter(sink, { header, key: await deriveKey(passphrase, header, onProgress) });

  return store.read(async (_db, connection) => {
    const counts = await countRows(connection);
    frames.write(JSON.stringify({ schemaVersion: SCHEMA_VERSION, createdAt: store.now(), counts }));

    const total = Object.values(counts).reduce((sum, count) => sum + count);
    const reached = pace('export', onProgress);
    let written = 0;
    for (const table of TABLE_NAMES) {
      await encodeTable(connection, table, (json, rowCount) => {
        frames.write(json);
        written += rowCount;
        return reached(written / total);
      });
    }
    frames.finish();
    return counts;
  });
}
