/** One attempt at a job, and what becomes of the job afterwards. */
import { addDays } from 'date-fns/addDays';
import { addSeconds } from 'date-fns/addSeconds';
import { min } from 'date-fns/min';
import { millisecondsInMinute } from 'date-fns/constants';
import type { Backend } from '../../services/backend';
import { loggable } from '../../services/faults';
import type { ClaimedJob, JobChange } from '../../storage/jobs';
import { type AnyJob, type Job, type ScheduledJob, isScheduled } from './job';

/** Null removes the job. */
export type Outcome = JobChange | null;

const firstRetrySeconds = 5;

function backOffSeconds(attempts: number, longestSeconds: number): number {
  return Math.min(firstRetrySeconds * 2 ** (attempts - 1), longestSeconds);
}

function nextRunAt({ everyMinutes }: ScheduledJob, now: Date): Date {
  const period = everyMinutes * millisecondsInMinute;
  return new Date((Math.floor(now.getTime() / period) + 1) * period);
}

function finished(job: AnyJob, now: Date): Outcome {
  if (isScheduled(job)) return { state: 'waiting', attempts: 0, dueAt: nextRunAt(job, now), deferredAt: now };
  return job.keepKeyDays ? { state: 'done', dueAt: addDays(now, job.keepKeyDays) } : null;
}

async function giveUp(backend: Backend, job: Job<never>, { id, kind, payload }: ClaimedJob): Promise<void> {
  await job.onGiveUp?.(backend, payload as never);
  backend.log.error({ job: kind, jobId: id }, 'A job was given up');
}

async function run(backend: Backend, job: AnyJob, claimed: ClaimedJob, signal: AbortSignal): Promise<void> {
  const attempt = { number: claimed.attempts, signal };
  if (isScheduled(job)) return job.run(backend, attempt);
  // Giving up is an attempt of its own, so that it also follows one whose process died, and is itself retried.
  if (claimed.attempts > job.retry.attempts) return giveUp(backend, job, claimed);
  return job.run(backend, claimed.payload as never, attempt);
}

function retryAt(job: AnyJob, attempts: number, now: Date): Date {
  if (isScheduled(job))
    return min([addSeconds(now, backOffSeconds(attempts, job.everyMinutes * 60)), nextRunAt(job, now)]);
  const wasLast = attempts === job.retry.attempts;
  return wasLast ? now : addSeconds(now, backOffSeconds(attempts, job.retry.longestSeconds));
}

/** Never rejects. */
export async function attemptJob(
  backend: Backend,
  job: AnyJob,
  claimed: ClaimedJob,
  signal: AbortSignal,
): Promise<Outcome> {
  const { id, kind, attempts } = claimed;
  try {
    await run(backend, job, claimed, signal);
    return finished(job, backend.now());
  } catch (error) {
    if (signal.aborted) return { state: 'ready', attempts: attempts - 1 };
    const now = backend.now();
    const dueAt = retryAt(job, attempts, now);
    const retrySeconds = Math.round((dueAt.getTime() - now.getTime()) / 1000);
    backend.log.warn(
      { job: kind, jobId: id, attempts, retrySeconds, causes: loggable(error) },
      'A job failed',
    );
    return { state: 'waiting', dueAt, deferredAt: now };
  }
}
