import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { toCalendarDate, type CalendarDate } from '@/domain/calendar';
import type { Access } from '@/domain/entitlement';
import { GatedError, isAllowed, type GatedAction } from '@/domain/gating';
import { createQueue } from '@/domain/queue';
import { applyPragmas, type SqlConnection, type SqlValue } from '@/domain/sql-connection';
import { migrate } from './migrate';
import { inTransaction } from './transaction';

export type Database = SqliteRemoteDatabase;

/** `connection` is for bulk work, where building each statement with Drizzle would cost more than running it. */
type Work<Result> = (db: Database, connection: SqlConnection) => PromiseLike<Result>;

/** Every read and write waits its turn on one connection. Calling `read` or `write` from inside either deadlocks. */
export interface Store {
  read<Result>(work: Work<Result>): Promise<Result>;
  /** One transaction: all of it is stored, or none. */
  write<Result>(work: Work<Result>): Promise<Result>;
  /** Throws `GatedError` unless the subscription allows the action. */
  require(action: GatedAction): void;
  /** UTC, in ISO form. */
  now(): string;
  today(): CalendarDate;
  newId(): string;
  close(): Promise<void>;
}

export interface StoreEnvironment {
  access(): Access;
  clock(): Date;
  newId(): string;
}

export async function openStore(connection: SqlConnection, environment: StoreEnvironment): Promise<Store> {
  await applyPragmas(connection);
  await migrate(connection);

  const db = drizzle(async (statement, parameters: SqlValue[], method) => {
    const rows = await connection.query(statement, parameters);
    // For a single row Drizzle wants the row itself, or undefined, which its types leave out.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });

  const inTurn = createQueue();
  function enqueue<Result>(work: () => PromiseLike<Result>): Promise<Result> {
    return inTurn(work).catch((error: unknown) => {
      // Drizzle's own error quotes the parameters, which are patient data.
      throw error instanceof DrizzleQueryError ? error.cause : error;
    });
  }

  return {
    read: (work) => enqueue(() => work(db, connection)),
    write: (work) => enqueue(() => inTransaction(connection, async () => work(db, connection))),
    require(action) {
      if (!isAllowed(environment.access(), action)) throw new GatedError(action.kind);
    },
    now: () => environment.clock().toISOString(),
    today: () => toCalendarDate(environment.clock()),
    newId: environment.newId,
    close: () => enqueue(() => connection.close()),
  };
}
