import { sql } from 'drizzle-orm';
import { bigint, index, integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { document, moment } from '../columns';

/** The queue of background work. A trigger on `notifications` adds the job that mails each one. */
export const jobs = pgTable(
  'jobs',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    kind: text().notNull(),
    key: text(),
    payload: document<unknown>().notNull(),
    priority: integer().notNull().default(0),
    state: text().$type<'ready' | 'running' | 'waiting' | 'done'>().notNull().default('ready'),
    attempts: integer().notNull().default(0),
    /** When a waiting job becomes ready, or a done one is forgotten. */
    dueAt: moment(),
    /** When `dueAt` was set. A moment in the future shows that the clock was set back since. */
    deferredAt: moment(),
    /** By the database's clock, so that servers need not agree on the time. */
    leasedUntil: moment(),
  },
  (table) => [
    uniqueIndex('jobs_by_key')
      .on(table.kind, table.key)
      .where(sql`key is not null`),
    index('jobs_ready')
      .on(table.kind, table.priority.desc().nullsFirst(), table.id)
      .where(sql`state = 'ready'`),
    index('jobs_running')
      .on(table.kind)
      .where(sql`state = 'running'`),
    index('jobs_due')
      .on(table.state, table.dueAt)
      .where(sql`due_at is not null`),
    index('jobs_deferred')
      .on(table.deferredAt)
      .where(sql`state = 'waiting'`),
  ],
);
