import { type SQL, lt, sql } from 'drizzle-orm';
import type { Connection } from '../database';
import { deleteInBatches } from '../delete-in-batches';
import { idempotencyKeys } from '../schema/requests';
import { type Placeholders, columnValues, unscopedStatement } from '../statement';

/** A call with its answer. Nothing is stored of one without a key. */
export type KeyedCall = Omit<typeof idempotencyKeys.$inferSelect, 'key'> & { key: string | null };

const keyColumns = ['employeeId', 'key', 'fingerprint', 'answer', 'at'] as const;

export function insertKeyIfAny(call: Placeholders<KeyedCall>): SQL {
  const { employeeId, key, fingerprint, answer, at } = columnValues(idempotencyKeys, call, keyColumns);
  return sql`insert into ${idempotencyKeys} (employee_id, key, fingerprint, answer, at)
    select ${employeeId}, ${key}, ${fingerprint}, ${answer}, ${at} where ${key}::text is not null`;
}

export const insertIdempotencyKey = unscopedStatement((orm, call: Placeholders<KeyedCall>) =>
  orm.insert(idempotencyKeys).values(columnValues(idempotencyKeys, call, keyColumns)),
);

export function deleteIdempotencyKeysBefore(connection: Connection, moment: Date): Promise<void> {
  return deleteInBatches(connection, idempotencyKeys, lt(idempotencyKeys.at, moment));
}
