import { type NodePgDatabase, drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';

export type Orm = NodePgDatabase;

/** One database session, lent for one piece of work. Repositories get this and never the `Database`. */
export interface Connection {
  orm: Orm;
}

/** A connection bound to one organisation. Repositories take it first, so a forgotten scope does not compile. */
export interface Scope extends Connection {
  orgId: string;
}

export interface Transaction extends Connection {
  /** Takes writes that were sent and whose answers nobody needs. The commit travels with them, and fails if they do. */
  commitWith: (writes: Promise<unknown>) => void;
}

export type Work<Result, Lent = Connection> = (connection: Lent) => Promise<Result>;

export interface Database {
  engine: 'embedded' | 'postgres';
  /** Commits when the work resolves and rolls back when it throws. */
  transaction: <Result>(work: Work<Result, Transaction>) => Promise<Result>;
  /** A read-only transaction that sees one moment throughout. */
  snapshot: <Result>(work: Work<Result>) => Promise<Result>;
  /** No transaction: each statement stands alone. */
  connect: <Result>(work: Work<Result>) => Promise<Result>;
  close: () => Promise<void>;
}

export interface Session {
  client: pg.Client | pg.PoolClient;
  connection: Connection;
}

/** An engine's way of lending out a session. */
export type Lend = <Result>(use: (session: Session) => Promise<Result>) => Promise<Result>;

/** Statements issued together leave in one write, since a write costs more than most of them. */
function batchWrites(client: Session['client']): void {
  const { stream } = (client as pg.Client).connection;
  const query = client.query.bind(client) as (...args: unknown[]) => unknown;
  Object.assign(client, {
    query(...args: unknown[]) {
      if (stream.writableCorked === 0) {
        stream.cork();
        setImmediate(() => stream.uncork());
      }
      return query(...args);
    },
  });
}

export function sessionOn(client: Session['client']): Session {
  batchWrites(client);
  return { client, connection: { orm: drizzle(client, { casing: 'snake_case' }) } };
}

async function transact<Result>(
  { client, connection }: Session,
  begin: string,
  work: Work<Result, Transaction>,
): Promise<Result> {
  const unanswered: Promise<unknown>[] = [];
  const commitWith = (writes: Promise<unknown>): void => {
    writes.catch(() => undefined);
    unanswered.push(writes);
  };
  // The work's first statement travels with it and queues behind it.
  commitWith(client.query(begin));
  let result: Result;
  try {
    result = await work({ ...connection, commitWith });
    // The database refuses the commit after a write that failed there, but knows nothing of one that never left.
    await Promise.race([Promise.all(unanswered), new Promise((resolve) => process.nextTick(resolve))]);
  } catch (error) {
    // A rollback fails only on a lost connection, which rolls back too. The first error says more.
    await client.query('rollback').catch(() => undefined);
    await Promise.all(unanswered);
    throw error;
  }
  const { command } = await client.query('commit');
  await Promise.all(unanswered);
  // After a failed statement, PostgreSQL answers a commit with a rollback and no error.
  if (command !== 'COMMIT') throw new Error('The transaction was rolled back: one of its statements failed.');
  return result;
}

export function databaseOn(engine: Database['engine'], lend: Lend, close: () => Promise<void>): Database {
  return {
    engine,
    transaction: (work) => lend((session) => transact(session, 'begin', work)),
    snapshot: (work) =>
      lend((session) => transact(session, 'begin isolation level repeatable read read only', work)),
    connect: (work) => lend(({ connection }) => work(connection)),
    close,
  };
}
