import type { Backend } from '../../services/backend';

/** Jobs that share a lane share its places. A full lane never holds up another. */
export interface Lane {
  perProcess: number;
  /** Over all the servers on the database. */
  inAll?: number;
}

export interface Attempt {
  /** From 1. An attempt whose process died counts. */
  number: number;
  /** Aborted when the server stops. A job that then throws is run again later, at no cost in attempts. */
  signal: AbortSignal;
}

/** Work that a service adds with `addJob`. It runs at least once, so running it twice must do no harm. */
export interface Job<Payload> {
  lane: Lane;
  run: (backend: Backend, payload: Payload, attempt: Attempt) => Promise<void>;
  /** When `run` throws, it is tried again after 5 seconds, then twice as long each time. */
  retry: { attempts: number; longestSeconds: number };
  /** Called once the attempts are used up. */
  onGiveUp?: (backend: Backend, payload: Payload) => Promise<void>;
  /** Keeps a finished job's key, so that the same work is not added again for that long. */
  keepKeyDays?: number;
}

/** Work that the clock starts, on one server. A run that was missed while all were down is made up once. */
export interface ScheduledJob {
  /** Counted from midnight UTC: 15 means on every quarter of an hour. */
  everyMinutes: number;
  run: (backend: Backend, attempt: Attempt) => Promise<void>;
}

export type AnyJob = Job<never> | ScheduledJob;

/** By kind, which is the name that the queue stores. */
export type Jobs = Record<string, AnyJob>;

export function isScheduled(job: AnyJob): job is ScheduledJob {
  return 'everyMinutes' in job;
}
