import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

export type Orm = PgDatabase<PgQueryResultHKT>;

/** One database session, lent for one piece of work. Repositories get this and never the `Database`. */
export interface Connection {
  orm: Orm;
}

/** A connection bound to one organisation. Repositories take it first, so a forgotten scope does not compile. */
export interface Scope extends Connection {
  orgId: string;
}

export type Work<Result> = (connection: Connection) => Promise<Result>;

export interface Database {
  engine: 'embedded' | 'postgres';
  /** Commits when the work resolves and rolls back when it throws. */
  transaction: <Result>(work: Work<Result>) => Promise<Result>;
  /** A read-only transaction that sees one moment throughout. */
  snapshot: <Result>(work: Work<Result>) => Promise<Result>;
  /** No transaction: each statement stands alone. */
  connect: <Result>(work: Work<Result>) => Promise<Result>;
  close: () => Promise<void>;
}

export type Send = (command: string) => Promise<unknown>;

/** Builds a `Database` on an engine's way of lending out a session. */
export function databaseOn(
  engine: Database['engine'],
  lend: <Result>(use: (connection: Connection, send: Send) => Promise<Result>) => Promise<Result>,
  close: () => Promise<void>,
): Database {
  const within =
    (begin: string) =>
    <Result>(work: Work<Result>): Promise<Result> =>
      lend(async (connection, send) => {
        // Not awaited first: the work's first statement travels with it and queues behind it.
        const [began, done] = await Promise.allSettled([send(begin), (async () => work(connection))()]);
        if (began.status === 'fulfilled' && done.status === 'fulfilled') {
          await send('commit');
          return done.value;
        }
        await send('rollback');
        throw done.status === 'rejected' ? done.reason : (began as PromiseRejectedResult).reason;
      });
  return {
    engine,
    transaction: within('begin'),
    snapshot: within('begin isolation level repeatable read read only'),
    connect: (work) => lend((connection) => work(connection)),
    close,
  };
}
