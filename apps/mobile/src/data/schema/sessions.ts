import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { AUDIT_ACTIONS, type SessionStep } from '../../domain/session';
import { ownedByPatient } from './patients';

export const protocolSessions = sqliteTable(
  'protocol_sessions',
  {
    ...ownedByPatient(),
    protocolId: text('protocol_id').notNull(),
    protocolVersion: integer('protocol_version').notNull(),
    /** The steps as they read when the session began. */
    steps: text('steps', { mode: 'json' }).$type<SessionStep[]>().notNull(),
    startedAt: text('started_at').notNull(),
    closedAt: text('closed_at'),
  },
  (table) => [index('protocol_sessions_by_patient').on(table.patientId, table.startedAt)],
);

/** Append-only: triggers refuse an update, and a delete that leaves the session behind. */
export const auditEvents = sqliteTable(
  'audit_events',
  {
    id: text('id').primaryKey(),
    sessionId: text('session_id')
      .notNull()
      .references(() => protocolSessions.id, { onDelete: 'cascade' }),
    /** Gives the order, because a phone's clock can go back. */
    position: integer('position').notNull(),
    at: text('at').notNull(),
    action: text('action', { enum: AUDIT_ACTIONS }).notNull(),
    stepId: text('step_id'),
    note: text('note'),
  },
  (table) => [uniqueIndex('audit_events_by_session').on(table.sessionId, table.position)],
);

export type ProtocolSession = typeof protocolSessions.$inferSelect;
export type AuditEvent = typeof auditEvents.$inferSelect;
