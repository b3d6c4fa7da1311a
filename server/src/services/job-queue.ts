/** How services hand work to the background. `jobs/` runs it. */
import type { Language } from '@expense-approval/core/contracts/vocabulary';
import { type Connection, afterCommit } from '../storage/database';
import { deleteDoneJobs, insertJob } from '../storage/jobs';
import type { Backend } from './backend';

/** What each kind of job is given. Payloads are stored and backed up, so they hold ids and never a secret. */
export interface JobPayloads {
  codeMail: { employeeId: string; emailHash: string; requestedAt: number; language: Language | null };
  readReceipt: { fileId: string };
  reminderMail: { orgId: string; employeeId: string; day: string };
  removeFile: { storageId: string };
  requestMail: { notificationId: number };
}

interface JobOptions {
  /** Within a lane, higher goes first, and then the oldest. */
  priority?: number;
  /** The job is not added while the queue has one of this kind and key. */
  key?: string;
  /** It starts sooner only if the clock is set back meanwhile. */
  notBefore?: Date;
}

/** The job exists if and only if the transaction commits, and starts as soon as it has. */
export async function addJob<Kind extends keyof JobPayloads>(
  backend: Backend,
  transaction: Connection,
  { notBefore, ...job }: { kind: Kind; payload: JobPayloads[Kind] } & JobOptions,
): Promise<void> {
  await insertJob(
    transaction,
    notBefore ? { ...job, state: 'waiting', dueAt: notBefore, deferredAt: backend.now() } : job,
  );
  afterCommit(transaction, () => backend.events.emit('jobAdded'));
}

export function pruneJobs(backend: Backend): Promise<void> {
  return backend.database.connect((connection) => deleteDoneJobs(connection, backend.now()));
}
