import { z } from 'zod/mini';
import { BackupError, type ByteSource, type OnProgress } from '@/domain/backup';
import { foldText } from '@/domain/search-text';
import { SCHEMA_VERSION } from '../migrate';
import type { Store } from '../store';
import { readFrames, type Sealing } from './frames';
import { deriveKey, readHeader } from './header';
import { pace } from './pace';
import { insertRows, noRows, TABLE_NAMES, TABLES, type Counts, type Row, type TableName } from './tables';
import { upgrade } from './upgrades';

const versionSchema = z.object({ schemaVersion: z.int().check(z.gte(1)) });
const manifestSchema = z.extend(versionSchema, {
  createdAt: z.iso.datetime(),
  counts: z.record(z.string(), z.int()),
});
const frameSchema = z.object({
  table: z.string(),
  columns: z.array(z.string()),
  rows: z.array(z.custom<unknown[]>(Array.isArray)),
});
const tableNameSchema = z.enum(TABLE_NAMES);

/** zod's own error is dropped, since it could quote a record. */
function valid<Value>(schema: z.ZodMiniType<Value>, content: unknown): Value {
  const parsed = schema.safeParse(content);
  if (!parsed.success) throw new BackupError('damaged');
  return parsed.data;
}

function readManifest(content: unknown) {
  if (valid(versionSchema, content).schemaVersion > SCHEMA_VERSION) throw new BackupError('newer-version');
  return valid(manifestSchema, content);
}

function rowOf(columns: string[], values: unknown[]) {
  if (values.length !== columns.length) throw new BackupError('damaged');
  return Object.fromEntries(columns.map((column, index) => [column, values[index]]));
}

/** One pass over the file. Every row that it passes on is valid, and in today's schema. */
async function readRows(
  source: ByteSource,
  sealing: Sealing,
  onRows: (table: TableName, rows: Row[], fractionRead: number) => Promise<void>,
) {
  let manifest: z.infer<typeof manifestSchema> | undefined;
  const counts = noRows();
  let unread = new Map<string, number>();

  await readFrames(source, sealing, async (content, fractionRead) => {
    if (!manifest) {
      manifest = readManifest(content);
      unread = new Map(Object.entries(manifest.counts));
      return;
    }
    const frame = valid(frameSchema, content);
    unread.set(frame.table, (unread.get(frame.table) ?? 0) - frame.rows.length);
    const stored = { table: frame.table, rows: frame.rows.map((values) => rowOf(frame.columns, values)) };
    const batch = upgrade(stored, manifest.schemaVersion);
    const table = valid(tableNameSchema, batch.table);
    counts[table] += batch.rows.length;
    await onRows(
      table,
      batch.rows.map((row) => valid<Row>(TABLES[table], row)),
      fractionRead,
    );
  });

  if (!manifest || [...unread.values()].some((count) => count !== 0)) throw new BackupError('damaged');
  return { createdAt: manifest.createdAt, counts };
}

export interface CheckedBackup {
  createdAt: string;
  counts: Counts;
  /** Reads the file again with the same key, in one transaction. */
  replace(store: Store, onProgress: OnProgress): Promise<void>;
}

const withLabelKey = (patient: Row) => ({ ...patient, label_key: foldText(String(patient.label)) });

/** Authenticates, validates and counts the whole file. It touches no workspace. */
export async function checkBackup(
  source: ByteSource,
  passphrase: string,
  onProgress: OnProgress,
): Promise<CheckedBackup> {
  const header = await readHeader(source);
  const sealing = { header, key: await deriveKey(passphrase, header, onProgress) };
  const checked = pace('check', onProgress);
  const summary = await readRows(source, sealing, (_table, _rows, fraction) => checked(fraction));

  const replace: CheckedBackup['replace'] = (store, onReplaceProgress) =>
    store.write(async (_db, connection) => {
      const replaced = pace('replace', onReplaceProgress);
      // Random ids touch every page of each index, and the usual 2 MiB cache would read and decrypt them over and over.
      await connection.query('PRAGMA cache_size = -32768');
      // Children go first, which is faster than cascading. Audit events can go only with their sessions.
      const emptied = TABLE_NAMES.filter((table) => table !== 'audit_events').reverse();
      for (const table of emptied) await connection.query(`DELETE FROM ${table}`);
      await readRows(source, sealing, async (table, rows, fraction) => {
        // The plans' triggers fill in `next_recall_date`.
        await insertRows(connection, table, table === 'patients' ? rows.map(withLabelKey) : rows).catch(
          (error: unknown) => {
            // A repeated id, or a record without its parent.
            throw /constraint failed|append-only/.test(String(error)) ? new BackupError('damaged') : error;
          },
        );
        await replaced(fraction);
      });
    });

  return { ...summary, replace };
}
