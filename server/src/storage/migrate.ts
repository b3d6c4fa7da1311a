import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { integer, pgTable } from 'drizzle-orm/pg-core';
import type { Database } from './database';

const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));
const applied = pgTable('migrations', { version: integer().primaryKey() });

export async function migrate(database: Database): Promise<void> {
  const migrations = readMigrationFiles({ migrationsFolder });
  await database.transaction(async ({ orm }) => {
    await orm.execute(sql`select pg_advisory_xact_lock(0, 0)`);
    await orm.execute(sql`create table if not exists migrations (version integer primary key)`);
    const done = (await orm.select().from(applied)).length;
    for (const [offset, migration] of migrations.slice(done).entries()) {
      for (const command of migration.sql) await orm.execute(sql.raw(command));
      await orm.insert(applied).values({ version: done + offset + 1 });
    }
  });
}
