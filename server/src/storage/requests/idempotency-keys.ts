import { lt } from 'drizzle-orm';
import type { Connection } from '../database';
import { deleteInBatches } from '../delete-in-batches';
import { idempotencyKeys } from '../schema/requests';
import { type Placeholders, columnValues, unscopedStatement } from '../statement';

type KeyRow = typeof idempotencyKeys.$inferSelect;

export const insertIdempotencyKey = unscopedStatement((orm, value: Placeholders<KeyRow>) =>
  orm
    .insert(idempotencyKeys)
    .values(columnValues(idempotencyKeys, value, ['employeeId', 'key', 'fingerprint', 'answer', 'at'])),
);

export function deleteIdempotencyKeysBefore(connection: Connection, moment: Date): Promise<void> {
  return deleteInBatches(connection, idempotencyKeys, lt(idempotencyKeys.at, moment));
}
