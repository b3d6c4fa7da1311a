import { randomInt } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import type { Language } from '@expense-approval/core/contracts/vocabulary';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { codeMail } from '../../mail/code-mail';
import { type Account, selectActiveAccount } from '../../storage/accounts/accounts';
import type { Connection } from '../../storage/database';
import { type Guard, selectRecipient, updateGuard } from '../../storage/accounts/sign-in-guards';
import type { Backend } from '../backend';
import { type JobPayloads, addJob } from '../job-queue';
import { sendMail } from '../notifications/send';
import { Refusal } from '../refusal';
import { isStillAhead, pastMoments, secondsUntil } from './deadlines';
import { peekAtGuard, underGuard } from './guard';
import { decoyHash, matchesSlowHash, sha256, slowHash } from './secrets';

const codes = { minutes: 10, tries: 5, perDay: 10, mailWithinMinutes: 30 };

/** No answer comes sooner and none waits for the mail server, so timing does not tell who has an account. */
const answerDelayMilliseconds = 100;

/** Ahead of the mail about requests. */
const mailPriority = 1;

function nextRequestAt(earlier: number[]): number {
  return Math.max(
    (earlier.at(-1) ?? 0) + millisecondsInMinute,
    (earlier.at(-codes.perDay) ?? 0) + millisecondsInDay,
  );
}

/**
 * Queues the mail. The code is drawn only when that is sent, so the queue never holds it. Until then, and for an
 * unknown address for good, a hash that nothing matches stands in, so that every later answer is the same.
 */
export async function requestCode(
  backend: Backend,
  { email, language }: { email: string; language?: Language },
): Promise<void> {
  const delay = pause(answerDelayMilliseconds);
  const emailHash = sha256(email);
  await underGuard<void>(backend, emailHash, async (transaction, guard, now) => {
    const earlier = pastMoments(guard.codeRequests, now);
    const retryAfterSeconds = secondsUntil(nextRequestAt(earlier), now);
    if (retryAfterSeconds > 0) {
      return new Refusal('tooManyRequests', 'Wait before asking for another code', { retryAfterSeconds });
    }
    const requestedAt = now.getTime();
    await updateGuard(transaction, guard, {
      codeHash: decoyHash,
      codeTries: 0,
      codeExpiresAt: addMinutes(now, codes.minutes),
      codeRequests: [...earlier, requestedAt].slice(-codes.perDay),
    });
    const account = await selectActiveAccount(transaction, email);
    if (!account) return;
    const payload = {
      employeeId: account.id,
      emailHash,
      requestedAt,
      language: language ?? account.language,
    };
    await addJob(backend, transaction, { kind: 'codeMail', payload, priority: mailPriority });
  });
  await delay;
}

/** Each attempt mails a new code in place of the last, and gives no new tries. */
export async function sendCode(
  backend: Backend,
  { employeeId, emailHash, requestedAt, language }: JobPayloads['codeMail'],
): Promise<void> {
  const to = await backend.database.connect((connection) => selectRecipient(connection, employeeId));
  if (!to || sha256(to.address) !== emailHash) return;

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const codeHash = await slowHash(code);
  const isWanted = await underGuard(backend, emailHash, async (transaction, guard, now) => {
    const minutesLate = (now.getTime() - requestedAt) / millisecondsInMinute;
    const isOpen = guard.codeRequests.at(-1) === requestedAt && guard.codeHash !== null;
    if (!isOpen || guard.codeTries >= codes.tries || minutesLate > codes.mailWithinMinutes) return false;
    // A code that is on time keeps the expiry that an unknown address gets.
    const codeExpiresAt = Math.abs(minutesLate) < 1 ? guard.codeExpiresAt : addMinutes(now, codes.minutes);
    await updateGuard(transaction, guard, { codeHash, codeExpiresAt });
    return true;
  });
  if (isWanted) await sendMail(backend, employeeId, { to, ...codeMail(language, code, codes.minutes) });
}

function hasLiveCode({ codeHash, codeExpiresAt, codeTries }: Guard, now: Date): boolean {
  return codeHash !== null && isStillAhead(codeExpiresAt, now, codes.minutes) && codeTries < codes.tries;
}

/** Does `grant` if the code is right, and uses the code up. As with passwords, only the result is under the guard. */
export async function withCode<Result>(
  backend: Backend,
  { email, code }: { email: string; code: string },
  grant: (connection: Connection, account: Account, now: Date, guard: Guard) => Promise<Result>,
): Promise<Result> {
  const compared = await backend.database.connect((connection) => peekAtGuard(connection, email));
  const matches = await matchesSlowHash(code, compared?.codeHash);

  return underGuard<Result>(backend, sha256(email), async (connection, guard, now) => {
    if (!hasLiveCode(guard, now))
      return new Refusal('expiredCode', 'The code has expired; ask for a new one');
    const account = await selectActiveAccount(connection, email);
    if (matches && account && guard.codeHash === compared?.codeHash) {
      await updateGuard(connection, guard, { codeHash: null, codeExpiresAt: null });
      return grant(connection, account, now, guard);
    }
    await updateGuard(connection, guard, { codeTries: guard.codeTries + 1 });
    return new Refusal('wrongCode', 'The code is wrong');
  });
}
