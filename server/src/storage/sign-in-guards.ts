import { eq, lt } from 'drizzle-orm';
import type { Connection } from './database';
import { signInGuards } from './schema/accounts';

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

export async function deleteGuardsUntouchedSince({ orm }: Connection, moment: Date): Promise<void> {
  await orm.delete(signInGuards).where(lt(signInGuards.touchedAt, moment));
}
