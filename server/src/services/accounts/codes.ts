import { randomInt } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import type { Language } from '@expense-approval/core/contracts/vocabulary';
import { addMinutes } from 'date-fns';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { codeMail } from '../../mail/code-mail';
import { type Account, selectActiveAccount } from '../../storage/accounts';
import type { Connection } from '../../storage/database';
import { type Guard, updateGuard } from '../../storage/sign-in-guards';
import type { Backend } from '../backend';
import { loggable } from '../faults';
import { Refusal } from '../refusal';
import { peekAtGuard, secondsUntil, underGuard } from './guard';
import { matchesSlowHash, slowHash } from './secrets';

const codes = { minutes: 10, tries: 5, perDay: 10 };

/** Every answer waits this long and none waits for the mail server, so timing does not tell who has an account. */
const answerDelayMilliseconds = 100;

function nextRequestAt(earlier: number[]): number {
  return Math.max(
    (earlier.at(-1) ?? 0) + millisecondsInMinute,
    (earlier.at(-codes.perDay) ?? 0) + millisecondsInDay,
  );
}

/** An unknown address gets a code too, which is sent nowhere, so that every later answer is the same. */
export async function requestCode(
  backend: Backend,
  { email, language }: { email: string; language?: Language },
): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const codeHash = await slowHash(code);
  const account = await underGuard<Account | undefined>(backend, email, async (connection, guard, now) => {
    const retryAfterSeconds = secondsUntil(nextRequestAt(guard.codeRequests), now);
    if (retryAfterSeconds > 0) {
      return new Refusal('tooManyRequests', 'Wait before asking for another code', { retryAfterSeconds });
    }
    await updateGuard(connection, guard, {
      codeHash,
      codeTries: 0,
      codeExpiresAt: addMinutes(now, codes.minutes),
      codeRequests: [...guard.codeRequests, now.getTime()].slice(-codes.perDay),
    });
    return selectActiveAccount(connection, email);
  });

  const delay = pause(answerDelayMilliseconds);
  if (account) {
    const wording = codeMail(language ?? account.language, code, codes.minutes);
    backend.mailer
      .send({ to: { name: account.name, address: email }, ...wording })
      .catch((error: unknown) => {
        backend.log.error(
          { employeeId: account.id, causes: loggable(error) },
          'A sign-in code could not be sent',
        );
      });
  }
  await delay;
}

function hasLiveCode({ codeHash, codeExpiresAt, codeTries }: Guard, now: Date): boolean {
  return codeHash !== null && codeExpiresAt !== null && codeExpiresAt > now && codeTries < codes.tries;
}

/** Does `grant` if the code is right, and uses the code up. As with passwords, only the verdict is under the guard. */
export async function withCode<Result>(
  backend: Backend,
  { email, code }: { email: string; code: string },
  grant: (connection: Connection, account: Account, now: Date, guard: Guard) => Promise<Result>,
): Promise<Result> {
  const compared = await backend.database.connect((connection) => peekAtGuard(connection, email));
  const matches = await matchesSlowHash(code, compared?.codeHash);

  return underGuard<Result>(backend, email, async (connection, guard, now) => {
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
