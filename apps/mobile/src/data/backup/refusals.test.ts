import fc from 'fast-check';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { BackupError } from '@/domain/backup';
import {
  contentsOf,
  editFile,
  exportBytes,
  ignoreProgress,
  importBytes,
  PASSPHRASE,
  sourceOf,
  splitFile,
} from '../../../test/backup-files';
import { generateWorkspace } from '../../../test/generate-workspace';
import { openTestStore } from '../../../test/test-store';
import { SCHEMA_VERSION } from '../migrate';
import { frameWriter } from './frames';
import { checkBackup } from './import';
import { TABLE_NAMES, TABLES } from './tables';
import { UPGRADES } from './upgrades';

let file, store, connection, before;

beforeAll(async () => {
  const other = await openTestStore();
  await generateWorkspace(other.store, { patients: 2, seed: 1 });
  file = await exportBytes(other.store);
  ({ store, connection } = await openTestStore());
  await generateWorkspace(store, { patients: 1, seed: 2 });
  before = await contentsOf(connection);
});

async function problemWith(bytes, options = {}) {
  const error = await importBytes(store, bytes, options).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(BackupError);
  expect(await contentsOf(connection)).toEqual(before);
  return error.problem;
}

function withBytes(changes) {
  return Object.assign(Buffer.from(file), changes);
}

const holds = (arbitrary, damage) =>
  fc.assert(
    fc.asyncProperty(arbitrary, async (value) => {
      expect(await problemWith(damage(value))).toBe('damaged');
    }),
  );

test('a wrong passphrase is refused', async () => {
  expect(await problemWith(file, { passphrase: `${PASSPHRASE}!` })).toBe('damaged');
});

describe('damage is refused and changes nothing', () => {
  test('any flipped bit of the header', async () => {
    for (let bit = 0; bit < 35 * 8; bit++) {
      const at = bit >> 3;
      const problem = await problemWith(withBytes({ [at]: file[at] ^ (1 << (bit % 8)) }));
      if (at >= 12) expect(problem).toBe('damaged');
    }
  });

  test('a changed byte of the body', () =>
    holds(
      fc.tuple(fc.integer({ min: 35, max: file.length - 1 }), fc.integer({ min: 1, max: 255 })),
      ([at, mask]) => withBytes({ [at]: file[at] ^ mask }),
    ));

  test('a cut anywhere', () =>
    holds(fc.integer({ min: 8, max: file.length - 1 }), (length) => file.subarray(0, length)));

  test('appended bytes', () =>
    holds(fc.uint8Array({ minLength: 1, maxLength: 64 }), (more) => Buffer.concat([file, more])));

  test('frames reordered, dropped or repeated', async () => {
    const { header, frames } = splitFile(file);
    const whole = frames.map((_, index) => index);
    const orders = fc.oneof(
      fc.shuffledSubarray(whole, { minLength: whole.length }),
      fc.subarray(whole),
      fc.constantFrom(...whole).map((length) => whole.slice(0, length)),
      fc.constantFrom(...whole).map((again) => [...whole, again]),
    );
    await holds(
      orders.filter((order) => String(order) !== String(whole)),
      (order) => Buffer.concat([header, ...order.map((index) => frames[index])]),
    );
  });

  test('damage between the preview and the confirmation', async () => {
    const changing = Buffer.from(file);
    const backup = await checkBackup(sourceOf(changing), PASSPHRASE, ignoreProgress);
    changing[changing.length - 1] ^= 1;
    await expect(backup.replace(store, ignoreProgress)).rejects.toMatchObject({ problem: 'damaged' });
    expect(await contentsOf(connection)).toEqual(before);
  });
});

describe('refused before any key is derived', () => {
  const onProgress = () => expect.unreachable();

  test.each([
    ['not-a-backup', () => Buffer.alloc(0)],
    ['not-a-backup', () => Buffer.from('%PDF-1.7'.repeat(20))],
    ['newer-version', () => withBytes({ 8: 2 })],
    ['too-costly', () => withBytes({ 9: 18 })],
    ['too-costly', () => withBytes({ 11: 11 })],
    ['too-costly', () => withBytes({ 9: 17, 11: 3 })],
    ['damaged', () => withBytes({ 10: 16 })],
  ])('%s', async (problem, bytes) => {
    expect(await problemWith(bytes(), { onProgress })).toBe(problem);
  });

  test('too-large', async () => {
    const checking = checkBackup({ ...sourceOf(file), size: 2 ** 30 + 1 }, PASSPHRASE, onProgress);
    await expect(checking).rejects.toMatchObject({ problem: 'too-large' });
  });
});

describe('a properly sealed file', () => {
  const frameOf = (contents, table) => contents.find((content) => content.table === table);
  const withValue = (table, column, value) =>
    editFile(file, (contents) => {
      const { columns, rows } = frameOf(contents, table);
      rows[0][columns.indexOf(column)] = value;
    });

  test('from a newer schema says so', async () => {
    const newer = editFile(file, (contents) => (contents[0] = { schemaVersion: SCHEMA_VERSION + 1 }));
    expect(await problemWith(newer)).toBe('newer-version');
  });

  test('has every column validated', async () => {
    for (const table of TABLE_NAMES) {
      for (const column of Object.keys(TABLES[table].shape)) {
        expect(await problemWith(withValue(table, column, 'x'.repeat(20_001))), column).toBe('damaged');
      }
    }
  });

  test.each([
    ['encounters', 'date', '2026-02-30'],
    ['encounters', 'patient_id', 'nobody'],
    ['lab_panels', 'analytes', '{"inr":"high"}'],
    ['scores', 'result', null],
    ['assessments', 'polyps', '[{"sizeMm":0}]'],
    ['follow_up_plans', 'lead_days', 5],
    ['audit_events', 'position', 1],
  ])('is refused for %s.%s = %s', async (table, column, value) => {
    expect(await problemWith(withValue(table, column, value))).toBe('damaged');
  });

  test.each([
    ['a missing table', (contents) => contents.pop()],
    [
      'an unknown table',
      (contents) => (
        (contents[0].counts.other = 0),
        contents.push({ table: 'other', columns: [], rows: [] })
      ),
    ],
    ['an unknown column', (contents) => (contents[1].columns[4] = 'remarks')],
    ['a short row', (contents) => contents.at(-1).rows[0].pop()],
    ['a frame over the limit', (contents) => (contents[1].padding = 'x'.repeat(2 ** 20))],
    ['no manifest', (contents) => contents.splice(0)],
  ])('is refused for %s', async (_, edit) => {
    expect(await problemWith(editFile(file, edit))).toBe('damaged');
  });

  test('from an older schema is upgraded before it is validated', async () => {
    const older = editFile(file, (contents) => (contents[1].columns[4] = 'remarks'));
    const rename = ({ remarks, ...rest }) => ({ ...rest, notes: remarks });
    UPGRADES.push(({ table, rows }) => ({ table, rows: table === 'patients' ? rows.map(rename) : rows }));
    const backup = await checkBackup(sourceOf(older), PASSPHRASE, ignoreProgress).finally(() =>
      UPGRADES.pop(),
    );
    expect(backup.counts.patients).toBe(2);
  });
});

test('a failure at any statement of an import changes nothing', async () => {
  const { query } = connection;
  // BEGIN, a delete and an insert for each table, and COMMIT.
  for (let failing = 0; failing < 2 * TABLE_NAMES.length + 2; failing++) {
    let statements = 0;
    const spy = vi.spyOn(connection, 'query').mockImplementation(async (...call) => {
      if (statements++ === failing) throw new Error('database or disk is full');
      return query(...call);
    });
    await expect(importBytes(store, file)).rejects.toThrow('disk is full');
    spy.mockRestore();
    expect(await contentsOf(connection)).toEqual(before);
  }
});

test.each(['key', 'check', 'replace'])('cancelling in the %s phase changes nothing', async (cancelled) => {
  const onProgress = (phase, fraction) => {
    if (phase === cancelled && fraction > 0.5) throw new Error('Cancelled');
  };
  await expect(importBytes(store, file, { onProgress })).rejects.toThrow('Cancelled');
  expect(await contentsOf(connection)).toEqual(before);
});

test('an export refuses to write a frame that an import would refuse', () => {
  const frames = frameWriter({ write: vi.fn() }, { header: splitFile(file).header, key: new Uint8Array(32) });
  expect(() => frames.write('x'.repeat(2 ** 20))).toThrow('too-large');
});
