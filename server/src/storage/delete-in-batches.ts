import { type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Connection } from './database';

const rowsAtOnce = 20_000;

/** For housekeeping, whose backlog can be more than one statement may take the time for. */
export async function deleteInBatches({ orm }: Connection, table: PgTable, condition: SQL): Promise<void> {
  const batch = sql`select ctid from ${table} where ${condition} limit ${rowsAtOnce}`;
  for (;;) {
    const { rowCount } = await orm.execute(sql`delete from ${table} where ctid = any(array(${batch}))`);
    if (rowCount !== rowsAtOnce) return;
  }
}
