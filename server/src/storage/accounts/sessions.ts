import { type Placeholder, type SQL, and, eq, inArray, lte, sql } from 'drizzle-orm';
import type { Connection, Scope } from '../database';
import { sessions } from '../schema/accounts';
import { employees, organisations } from '../schema/organisation';
import { type Placeholders, unscopedStatement } from '../statement';

type SessionRow = typeof sessions.$inferSelect;

/** Brings all that a call needs to know of its caller. */
export const selectSession = unscopedStatement((orm, value: Placeholders<{ tokenHash: string }>) =>
  orm
    .select({
      id: employees.id,
      orgId: employees.orgId,
      revision: organisations.revision,
      expiresAt: sessions.expiresAt,
      reverifiedUntil: sessions.reverifiedUntil,
    })
    .from(sessions)
    .innerJoin(employees, eq(employees.id, sessions.employeeId))
    .innerJoin(organisations, eq(organisations.id, employees.orgId))
    .where(and(eq(sessions.tokenHash, value('tokenHash')), employees.active)),
);

/** For a query on `organisations`. Null once the session has ended, unless there is none to confirm. */
export function revisionIfSignedIn(tokenHash: Placeholder): SQL<number | null> {
  return sql`case when ${tokenHash}::text is null or (select true from ${sessions} where token_hash = ${tokenHash})
    then organisations.revision end`;
}

export async function selectDeviceSecretHash({ orm }: Connection, tokenHash: string): Promise<string | null> {
  const [session] = await orm.select().from(sessions).where(eq(sessions.tokenHash, tokenHash));
  return session?.deviceSecretHash ?? null;
}

export async function insertSession(
  { orm }: Connection,
  session: typeof sessions.$inferInsert,
): Promise<void> {
  await orm.insert(sessions).values(session);
}

export async function updateSession(
  { orm }: Connection,
  tokenHash: string,
  change: Partial<Pick<SessionRow, 'reverifiedUntil' | 'deviceSecretHash'>>,
): Promise<void> {
  await orm.update(sessions).set(change).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteSession({ orm }: Connection, tokenHash: string): Promise<void> {
  await orm.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteSessionsOf({ orm }: Connection, employeeId: string): Promise<void> {
  await orm.delete(sessions).where(eq(sessions.employeeId, employeeId));
}

export async function deleteSessionsOfInactive({ orm, orgId }: Scope): Promise<void> {
  const inactive = orm
    .select({ id: employees.id })
    .from(employees)
    .where(and(eq(employees.orgId, orgId), eq(employees.active, false)));
  await orm.delete(sessions).where(inArray(sessions.employeeId, inactive));
}

export async function deleteExpiredSessions({ orm }: Connection, now: Date): Promise<void> {
  await orm.delete(sessions).where(lte(sessions.expiresAt, now));
}
