import pg from 'pg';
import { type Database, type Session, type WithSession, databaseOn, sessionOn } from '../database';
import { serverLockClass } from '../servers';
import { StoreError } from '../store-error';
import { queueWrites } from './write-queue';

/** For a server alone. A command's statements may take minutes, and someone is there to interrupt it. */
const serverTimeouts = {
  statement_timeout: 15_000,
  // For when the database says nothing at all. The connection is then dropped.
  query_timeout: 20_000,
  // Frees the locks of a server that has vanished.
  idle_in_transaction_session_timeout: 60_000,
};

/**
 * Rows are nearly always looked up by key, in memory. By default the planner reads a small table whole instead, keeps
 * that plan as the table grows, and spends longer compiling a large query than it saves. Where PostgreSQL has lz4, that
 * compresses large documents more quickly than its default.
 */
const sessionSettings = `
  set random_page_cost = 1.1; set jit = off;
  select set_config(name, 'lz4', false) from pg_settings where name = 'default_toast_compression' and 'lz4' = any(enumvals)`;

/** With `serverId`, statements have a time limit, writes queue, and each connection shows that this server runs. */
export async function openPostgres(
  url: string,
  onError: (error: Error) => void,
  serverId?: number,
): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    application_name: 'expense-approval',
    // Without it, pg deprecates sending a query while another is running.
    pipeline: true,
    max: 10,
    connectionTimeoutMillis: 10_000,
    // A new connection must plan every statement again, so idle ones are kept a while.
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    ...(serverId !== undefined && serverTimeouts),
  });
  pool.on('error', onError);
  pool.on('connect', (client) => {
    // The pool listens only to idle clients, and an error event that nobody hears ends the process.
    // A borrower learns of the error from its statement, and the pool drops the client when it comes back.
    client.on('error', () => undefined);
    client.query(sessionSettings).catch(onError);
    if (serverId !== undefined)
      client.query('select pg_advisory_lock_shared($1, $2)', [serverLockClass, serverId]).catch(onError);
  });

  try {
    (await pool.connect()).release();
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StoreError(`Cannot connect to PostgreSQL at DATABASE_URL: ${message || code}.`);
  }

  const sessions = new WeakMap<pg.PoolClient, Session>();
  const withSession: WithSession = async (use) => {
    const client = await pool.connect();
    const session = sessions.get(client) ?? sessionOn(client);
    sessions.set(client, session);
    try {
      return await use(session);
    } finally {
      client.release();
    }
  };
  const database = databaseOn('postgres', withSession, () => pool.end());
  return serverId === undefined ? database : queueWrites(database);
}
