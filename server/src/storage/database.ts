import { type NodePgDatabase, drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';

export type Orm = NodePgDatabase;

/** One database session, held for one piece of work. Queries get this and never the `Database`. */
export interface Connection {
  orm: Orm;
}

/** A connection bound to one organisation. Queries take it first, so a forgotten scope does not compile. */
export interface Scope extends Connection {
  orgId: string;
}

export type Work<Result> = (connection: Connection) => Promise<Result>;

export interface TransactionOptions {
  /** The work does nothing but query, so it may be rolled back and run again in place of waiting for a lock. */
  retry?: boolean;
  /** Fails a statement that has waited this long for a lock. */
  lockMilliseconds?: number;
  /** A statement with no parameters, such as one that takes a lock. It goes with `begin`, which saves a round trip. */
  opening?: string;
}

export interface Database {
  engine: 'embedded' | 'postgres';
  /** Commits when the work resolves and rolls back when it throws. */
  transaction: <Result>(work: Work<Result>, options?: TransactionOptions) => Promise<Result>;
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

/** Runs `use` on a session that nothing else uses meanwhile. */
export type WithSession = <Result>(use: (session: Session) => Promise<Result>) => Promise<Result>;

export function sessionOn(client: Session['client']): Session {
  return { client, connection: { orm: drizzle(client, { casing: 'snake_case' }) } };
}

const commitCallbacks = new WeakMap<Orm, (() => void)[]>();

/** Calls back once the work that holds this connection has committed, and not at all if it fails. */
export function afterCommit({ orm }: Connection, callback: () => void): void {
  commitCallbacks.get(orm)?.push(callback);
}

function withCommitCallbacks(withSession: WithSession): WithSession {
  return (use) =>
    withSession(async (session) => {
      const callbacks: (() => void)[] = [];
      commitCallbacks.set(session.connection.orm, callbacks);
      const result = await use(session);
      for (const callback of callbacks) callback();
      return result;
    });
}

async function rollBack(client: Session['client'], error: unknown): Promise<never> {
  // A rollback fails only on a lost connection, which rolls back too. The first error says more.
  await client.query('rollback').catch(() => undefined);
  throw error;
}

/** Not Drizzle's `transaction`, whose new object for each one could not keep the session's prepared statements. */
async function transact<Result>(
  { client, connection }: Session,
  begin: string,
  work: Work<Result>,
): Promise<Result> {
  // Pipelined. If the opening fails, the transaction is aborted and so refuses all of the work's statements.
  const [begun, worked] = await Promise.allSettled([
    client.query(begin),
    Promise.resolve(connection).then(work),
  ]);
  if (begun.status === 'rejected') return rollBack(client, begun.reason);
  if (worked.status === 'rejected') return rollBack(client, worked.reason);
  const { command } = await client.query('commit');
  // After a failed statement, PostgreSQL answers a commit with a rollback and no error.
  if (command !== 'COMMIT') throw new Error('The transaction was rolled back: one of its statements failed.');
  return worked.value;
}

export function databaseOn(
  engine: Database['engine'],
  withEngineSession: WithSession,
  close: () => Promise<void>,
): Database {
  const withSession = withCommitCallbacks(withEngineSession);
  return {
    engine,
    transaction(work, { lockMilliseconds, opening } = {}) {
      const timeout = lockMilliseconds && `set local lock_timeout = ${lockMilliseconds}`;
      const begin = ['begin', timeout, opening].filter(Boolean).join('; ');
      return withSession((session) => transact(session, begin, work));
    },
    snapshot: (work) =>
      withSession((session) => transact(session, 'begin isolation level repeatable read read only', work)),
    connect: (work) => withSession(({ connection }) => work(connection)),
    close,
  };
}
