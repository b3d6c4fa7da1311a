import pg from 'pg';
import { type Database, type Session, databaseOn, sessionOn } from '../database';
import { StoreError } from '../store-error';

export async function openPostgres(url: string, onError: (error: Error) => void): Promise<Database> {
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
  });
  pool.on('error', onError);
  // The pool listens only to idle clients, and an error event that nobody hears ends the process.
  // A borrower learns of the error from its statement, and the pool drops the client when it comes back.
  pool.on('connect', (client) => client.on('error', () => undefined));

  try {
    (await pool.connect()).release();
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StoreError(`Cannot connect to PostgreSQL at DATABASE_URL: ${message || code}.`);
  }

  const sessions = new WeakMap<pg.PoolClient, Session>();
  return databaseOn(
    'postgres',
    async (use) => {
      const client = await pool.connect();
      const session = sessions.get(client) ?? sessionOn(client);
      sessions.set(client, session);
      try {
        return await use(session);
      } finally {
        client.release();
      }
    },
    () => pool.end(),
  );
}
