import { addSeconds } from 'date-fns/addSeconds';
import type { Connection, Scope } from '../../storage/database';
import {
  deleteSession,
  deleteSessionsOfInactive,
  insertSession,
  selectSession,
} from '../../storage/accounts/sessions';
import type { Actor, Backend } from '../backend';
import { Refusal } from '../refusal';
import { isStillAhead } from './deadlines';
import { randomToken, sha256 } from './secrets';

export const sessionSeconds = 30 * 24 * 60 * 60;
export const reverifiedMinutes = 5;

export interface SessionActor extends Actor {
  tokenHash: string;
}

export async function authenticate(backend: Backend, token: string | undefined): Promise<SessionActor> {
  if (token) {
    const tokenHash = sha256(token);
    const [session] = await backend.database.connect((connection) =>
      selectSession(connection, { tokenHash }),
    );
    if (session && session.expiresAt > backend.now()) {
      backend.recentSessions.set(tokenHash, session);
      const { id, orgId, revision, reverifiedUntil: until } = session;
      const reverifiedUntil = isStillAhead(until, backend.now(), reverifiedMinutes) ? until : null;
      return { id, orgId, revision, reverifiedUntil, tokenHash };
    }
    backend.recentSessions.delete(tokenHash);
  }
  throw new Refusal('unauthenticated', 'Sign in first');
}

/** Only for a call that goes on to `confirmActor`. */
export function recallSession(backend: Backend, token: string | undefined): SessionActor | undefined {
  if (!token) return undefined;
  const tokenHash = sha256(token);
  const session = backend.recentSessions.get(tokenHash);
  if (!session || session.expiresAt <= backend.now()) return undefined;
  return {
    id: session.id,
    orgId: session.orgId,
    revision: session.revision,
    tokenHash,
    unconfirmed: tokenHash,
  };
}

export async function issueSession(connection: Connection, employeeId: string, now: Date): Promise<string> {
  const token = randomToken();
  await insertSession(connection, {
    tokenHash: sha256(token),
    employeeId,
    expiresAt: addSeconds(now, sessionSeconds),
  });
  return token;
}

export function endSession(backend: Backend, { tokenHash }: SessionActor): Promise<void> {
  return backend.database.connect((connection) => deleteSession(connection, tokenHash));
}

/** An inactive employee's sessions are refused anyway. This keeps them ended if the employee comes back. */
export function endSessionsOfInactive(scope: Scope): Promise<void> {
  return deleteSessionsOfInactive(scope);
}
