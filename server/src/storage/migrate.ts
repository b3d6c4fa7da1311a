import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrationsFolder } from '../assets';
import type { Connection } from './database';
import { StoreError } from './store-error';

/** Each migration's statements, oldest first. A store's level is how many of them it has had. */
export type Migrations = string[][];

export const migrationsTable = 'migrations';
const table = sql.identifier(migrationsTable);

export function readMigrations(): Migrations {
  return readMigrationFiles({ migrationsFolder }).map((migration) => migration.sql);
}

/** Zero for a database that this program has never set up. */
export async function migrationLevel({ orm }: Connection): Promise<number> {
  const found = await orm.execute(sql`select 1 where to_regclass(${migrationsTable}) is not null`);
  if (found.rows.length === 0) return 0;
  const { rows } = await orm.execute<{ level: number }>(sql`select max(version) as level from ${table}`);
  return rows[0]?.level ?? 0;
}

/** Held until the transaction ends, so processes that start together migrate one after the other. */
export async function lockSchema({ orm }: Connection): Promise<void> {
  await orm.execute(sql`select pg_advisory_xact_lock(0, 0)`);
}

export function refuseNewer(level: number, migrations: Migrations): void {
  if (level > migrations.length) {
    throw new StoreError(
      `The store was written by a newer release (schema ${level}; this one knows ${migrations.length}). Upgrade the program.`,
    );
  }
}

/** Applies those of the migrations that the store has not had. Call it in a transaction. */
export async function migrate(connection: Connection, migrations: Migrations): Promise<void> {
  const { orm } = connection;
  await lockSchema(connection);
  const level = await migrationLevel(connection);
  refuseNewer(level, migrations);
  if (level === 0) await orm.execute(sql`create table ${table} (version integer primary key)`);
  for (const [offset, statements] of migrations.slice(level).entries()) {
    for (const statement of statements) await orm.execute(sql.raw(statement));
    await orm.execute(sql`insert into ${table} values (${level + offset + 1})`);
  }
}
