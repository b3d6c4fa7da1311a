/** Calls over a bad connection, made as the app makes them: again and again under one key, until answered. */
import { isDeepStrictEqual } from 'node:util';
import type { Chance } from '../../../scripts/chance';
import type { Fleet } from './fleet';
import type { Person } from './people';

export interface Call {
  by: Person;
  method: 'GET' | 'PUT' | 'POST' | 'DELETE';
  path: string;
  body?: any;
  key?: string;
  /** Never hung up on: the right to make it comes and goes, so an attempt that came late might succeed unheard. */
  patient?: boolean;
}

export interface Write extends Call {
  /** `save`, `upload` or an action. */
  name: string;
  status: number;
  answer: any;
  /** An attempt was abandoned, so it may have reached the server after the one that was answered. */
  abandoned: boolean;
}

const patienceMilliseconds = 60_000;
const mostAttempts = 30;

export class Network {
  fleet: Fleet;
  journal: Write[] = [];
  /** Writes that came after a backup which was then restored. */
  lostWrites: Write[] = [];
  violations: string[] = [];
  faults = { repliesLost: 0, hungUp: 0, cutByKill: 0 };

  constructor(fleet: Fleet) {
    this.fleet = fleet;
  }

  get writeCount() {
    return this.journal.length + this.lostWrites.length;
  }

  /** Answers nothing when the connection broke. */
  async attempt({ by, method, path, body, key }: Call, chance: Chance, hangUpAfter?: number) {
    const url = await this.fleet.anyUrl(chance);
    const isJson = body !== undefined && !(body instanceof FormData);
    const headers = {
      authorization: `Bearer ${by.token}`,
      ...(key && { 'idempotency-key': key }),
      ...(isJson && { 'content-type': 'application/json' }),
    };
    const signal = AbortSignal.timeout(hangUpAfter ?? patienceMilliseconds);
    try {
      const response = await fetch(url + path, {
        method,
        headers,
        signal,
        body: isJson ? JSON.stringify(body) : body,
      });
      const text = await response.text();
      const answersJson = response.headers.get('content-type')?.includes('json');
      return { status: response.status, answer: answersJson ? JSON.parse(text) : text };
    } catch {
      if (signal.aborted && hangUpAfter === undefined) throw new Error(`${method} ${path} hangs`);
      this.faults[signal.aborted ? 'hungUp' : 'cutByKill']++;
      return undefined;
    }
  }

  async untilAnswered(call: Call, chance: Chance) {
    for (let attempts = 1; attempts <= mostAttempts; attempts++) {
      const reply = await this.attempt(call, chance);
      if (reply) return { ...reply, attempts };
    }
    throw new Error(`${call.method} ${call.path} is never answered`);
  }

  async read(by: Person, path: string, chance: Chance) {
    const { status, answer } = await this.untilAnswered({ by, method: 'GET', path }, chance);
    return status === 200 ? answer : undefined;
  }

  /** One write in ten loses its reply, and one in ten is hung up on within a few milliseconds. */
  async write(name: string, call: Call, chance: Chance): Promise<Write> {
    const fate = chance.below(10);
    const hangsUp = fate === 1 && !call.patient;
    const unheard =
      fate > 1 ? undefined : await this.attempt(call, chance, hangsUp ? chance.below(15) : undefined);
    if (unheard) this.faults.repliesLost++;
    const { status, answer, attempts } = await this.untilAnswered(call, chance);
    // Going away answers the badges of the moment.
    if (name !== 'away' && unheard && unheard.status < 300 && !isDeepStrictEqual(unheard.answer, answer))
      this.violations.push(`A retry got another answer: ${name} ${call.path}`);
    for (const failure of [unheard?.status, status].filter((code) => code >= 500))
      this.violations.push(`The server failed: ${failure} to ${name} ${call.path}`);
    const write = { ...call, name, status, answer, abandoned: attempts > 1 || (fate <= 1 && !unheard) };
    this.journal.push(write);
    return write;
  }
}
