import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { type Connection, type Database, databaseOn } from '../database';

export function openPostgres(url: string, onError: (error: Error) => void): Database {
  // Pipelined, so that statements sent together cost one round trip.
  const pool = new pg.Pool({ connectionString: url, pipeline: true });
  pool.on('error', onError);
  const connections = new WeakMap<pg.PoolClient, Connection>();
  return databaseOn(
    'postgres',
    async (use) => {
      const client = await pool.connect();
      const connection = connections.get(client) ?? { orm: drizzle(client, { casing: 'snake_case' }) };
      connections.set(client, connection);
      try {
        return await use(connection, (command) => client.query(command));
      } finally {
        client.release();
      }
    },
    () => pool.end(),
  );
}
