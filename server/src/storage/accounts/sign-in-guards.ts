import { and, eq, lt } from 'drizzle-orm';
import type { Connection } from '../database';
import { deleteInBatches } from '../delete-in-batches';
import { signInGuards } from '../schema/accounts';
import { employees } from '../schema/organisation';

export type Guard = typeof signInGuards.$inferSelect;

export async function selectGuard({ orm }: Connection, emailHash: string): Promise<Guard | undefined> {
  const [guard] = await orm.select().from(signInGuards).where(eq(signInGuards.emailHash, emailHash));
  return guard;
}

/** Holds the address's row, new if need be, until the transaction ends. */
export async function lockGuard({ orm }: Connection, emailHash: string, now: Date): Promise<Guard> {
  const [guard] = await orm
    .insert(signInGuards)
    .values({ emailHash, failures: [], codeRequests: [], codeTries: 0, touchedAt: now })
    .onConflictDoUpdate({ target: signInGuards.emailHash, set: { touchedAt: now } })
    .returning();
  if (!guard) throw new Error('An upsert returned no row');
  return guard;
}

export async function updateGuard(
  { orm }: Connection,
  { emailHash }: Guard,
  change: Partial<Guard>,
): Promise<void> {
  await orm.update(signInGuards).set(change).where(eq(signInGuards.emailHash, emailHash));
}

export function deleteGuardsUntouchedSince(connection: Connection, moment: Date): Promise<void> {
  return deleteInBatches(connection, signInGuards, lt(signInGuards.touchedAt, moment));
}

/** Where an employee's code goes, unless they have left. */
export async function selectRecipient(
  { orm }: Connection,
  employeeId: string,
): Promise<{ name: string; address: string } | undefined> {
  const [recipient] = await orm
    .select({ name: employees.name, address: employees.email })
    .from(employees)
    .where(and(eq(employees.id, employeeId), employees.active));
  return recipient;
}
