import { sql } from 'drizzle-orm';
import type { Connection } from './database';

export async function ping({ orm }: Connection): Promise<void> {
  await orm.execute(sql`select 1`);
}
