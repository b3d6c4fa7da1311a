/**
 * One address can be a whole office, or everyone behind a proxy, so none is ever shut out. Its calls take turns,
 * which keeps a flood from crowding out other addresses. When it fails often, it gets no second try at an email or
 * with a password, which stops guessing and leaves everyone who types correctly alone.
 */
import pLimit, { type LimitFunction } from 'p-limit';
import { sha256 } from '../services/accounts/secrets';
import { Refusal } from '../services/refusal';

export const signInLimits = { atOnce: 8, failuresPerMinute: 120 };

const windowMilliseconds = 60_000;

export interface SignInCall {
  ip: string;
  body: { email: string; password?: string };
}

interface Failures {
  count: number;
  /** Hashes of the emails and passwords. */
  tried: Set<string>;
  endsAt: number;
}

export class SignInThrottle {
  private readonly failuresPerMinute = signInLimits.failuresPerMinute;
  private readonly queues = new Map<string, { queue: LimitFunction; calls: number }>();
  private readonly failures = new Map<string, Failures>();

  async inTurn<Result>({ ip }: { ip: string }, call: () => Promise<Result>): Promise<Result> {
    const line = this.queues.get(ip) ?? { queue: pLimit(signInLimits.atOnce), calls: 0 };
    this.queues.set(ip, line);
    line.calls++;
    try {
      return await line.queue(call);
    } finally {
      if (--line.calls === 0) this.queues.delete(ip);
    }
  }

  /** Checked in its turn, so that tries sent at once meet the failures of those before them. */
  attempt<Result>(request: SignInCall, signIn: () => Promise<Result>): Promise<Result> {
    const { ip, body } = request;
    // Apart, so that a stranger's wrong passwords never keep someone from signing in with a code.
    const tried = body.password
      ? [`password for ${body.email}`, `password is ${body.password}`]
      : [`code for ${body.email}`];
    const parts = tried.map(sha256);
    return this.inTurn(request, async () => {
      this.refuseSecondTry(ip, parts);
      return signIn().catch((error: unknown) => {
        if (error instanceof Refusal) this.countFailure(ip, parts);
        throw error;
      });
    });
  }

  private refuseSecondTry(ip: string, parts: string[]): void {
    const failures = this.failures.get(ip);
    if (!failures || failures.count < this.failuresPerMinute) return;
    if (!parts.some((part) => failures.tried.has(part))) return;
    const retryAfterSeconds = Math.max(1, Math.ceil((failures.endsAt - performance.now()) / 1000));
    throw new Refusal('tooManyRequests', 'Too many failed sign-ins', { retryAfterSeconds });
  }

  private countFailure(ip: string, parts: string[]): void {
    let failures = this.failures.get(ip);
    if (!failures) {
      failures = { count: 0, tried: new Set(), endsAt: performance.now() + windowMilliseconds };
      this.failures.set(ip, failures);
      setTimeout(() => this.failures.delete(ip), windowMilliseconds).unref();
    }
    failures.count++;
    for (const part of parts) failures.tried.add(part);
  }
}
