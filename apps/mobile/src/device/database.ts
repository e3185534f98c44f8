import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { applyPragmas, OpenError, type SqlConnection } from '@/domain/sql-connection';
import { whenActive } from './app-state';
import { newKey, readKey, storeKey } from './database-key';
import { reopening } from './reopening';
import { closingOnFailure, connectionTo, proveReadable, type OpenedDatabase } from './sqlite-connection';
import { protectDirectory } from './store-protection';

const NAME = 'workspace.db';
const DRAFT_NAME = 'rebuilt.db';

async function prepareDirectory(): Promise<Directory> {
  await whenActive();
  const directory = new Directory(Paths.document, 'workspace');
  directory.create({ idempotent: true });
  if (!(await protectDirectory(directory.uri)) && !__DEV__) throw new OpenError('unprotected');
  return directory;
}

async function connect(directory: Directory, name: string, key: string): Promise<OpenedDatabase> {
  // A cached connection would keep the key, or the fault, of an earlier attempt.
  const connection = connectionTo(await openDatabaseAsync(name, { useNewConnection: true }, directory.uri));
  return closingOnFailure(connection, async () => {
    await connection.query(`PRAGMA key = "x'${key}'"`);
    // Plain SQLite accepts a key without complaint, and then writes clear text.
    const encrypted = (await connection.query('PRAGMA cipher_version')).length > 0;
    if (!encrypted && !__DEV__) throw new OpenError('unprotected');
    await proveReadable(connection);
    return { connection, preview: encrypted ? undefined : 'development' };
  });
}

/** Never deletes anything, and makes a key only where there is neither a key nor a database. */
export async function openDatabase(): Promise<OpenedDatabase> {
  const directory = await prepareDirectory();
  const stored = await readKey();
  if (stored === null && new File(directory, NAME).exists) throw new OpenError('unreadable');
  const key = stored ?? (await storeKey(await newKey()));
  const { connection, preview } = await connect(directory, NAME, key);

  async function reconnect() {
    await whenActive();
    const again = (await connect(directory, NAME, key)).connection;
    await closingOnFailure(again, () => applyPragmas(again));
    return again;
  }
  return { connection: reopening(connection, reconnect), preview };
}

function deleteDatabase(directory: Directory, name: string) {
  for (const file of [new File(directory, name), new File(directory, `${name}-journal`)]) {
    if (file.exists) file.delete();
  }
}

/** For recovery, once confirmed. The old database and key stay as they are until `fill` has succeeded. */
export async function rebuildDatabase(fill: (connection: SqlConnection) => Promise<unknown>): Promise<void> {
  const directory = await prepareDirectory();
  const key = await newKey();
  deleteDatabase(directory, DRAFT_NAME);
  try {
    const { connection } = await connect(directory, DRAFT_NAME, key);
    await fill(connection).finally(() => connection.close());
    await storeKey(key);
    deleteDatabase(directory, NAME);
    new File(directory, DRAFT_NAME).rename(NAME);
  } finally {
    deleteDatabase(directory, DRAFT_NAME);
  }
}
