import { and, eq, lt } from 'drizzle-orm';
import type { Connection } from '../database';
import { deviceTokens } from '../schema/accounts';

export async function upsertDeviceToken(
  { orm }: Connection,
  row: typeof deviceTokens.$inferInsert,
): Promise<void> {
  await orm.insert(deviceTokens).values(row).onConflictDoUpdate({ target: deviceTokens.token, set: row });
}

export async function deleteDeviceToken(
  { orm }: Connection,
  employeeId: string,
  token: string,
): Promise<void> {
  await orm
    .delete(deviceTokens)
    .where(and(eq(deviceTokens.token, token), eq(deviceTokens.employeeId, employeeId)));
}

export async function deleteDeviceTokensBefore({ orm }: Connection, moment: Date): Promise<void> {
  await orm.delete(deviceTokens).where(lt(deviceTokens.updatedAt, moment));
}
