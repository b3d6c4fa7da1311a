import type { Backend } from '../../services/backend';
import {
  type ClaimedJob,
  claimJobs,
  deleteJobs,
  insertScheduledJobs,
  lockJobClaims,
  readyDueJobs,
  renewLeases,
  selectReadyKinds,
  updateJob,
} from '../../storage/jobs';
import { type Outcome, attemptJob } from './attempt';
import { type AnyJob, type Jobs, type Lane, isScheduled } from './job';

interface HeldJob extends ClaimedJob {
  lane: Lane;
  /** Set once the attempt has ended. */
  outcome?: Outcome;
}

/** One process's share of the queue. It holds no connection while a job runs. */
export class JobWorker {
  private readonly lanes = new Map<Lane, Map<string, AnyJob>>();
  private readonly scheduledKinds: string[];
  /** From the claim until the outcome is stored, however long the database is away. */
  private readonly held = new Map<number, HeldJob>();

  constructor(
    private readonly backend: Backend,
    jobs: Jobs,
    private readonly signal: AbortSignal,
    private readonly onAttemptEnd: () => void,
  ) {
    for (const [kind, job] of Object.entries(jobs)) {
      const lane = isScheduled(job) ? { perProcess: 1 } : job.lane;
      this.lanes.set(lane, (this.lanes.get(lane) ?? new Map()).set(kind, job));
    }
    this.scheduledKinds = Object.entries(jobs).flatMap(([kind, job]) => (isScheduled(job) ? kind : []));
  }

  get isIdle(): boolean {
    return this.held.size === 0;
  }

  get isRunning(): boolean {
    return [...this.held.values()].some(({ outcome }) => outcome === undefined);
  }

  /** Tells other processes that this one's jobs are alive, and keeps the schedule filled. */
  heartbeat(): Promise<void> {
    return this.backend.database.connect(async (connection) => {
      if (!this.isIdle) await renewLeases(connection, [...this.held.keys()]);
      if (this.scheduledKinds.length > 0) await insertScheduledJobs(connection, this.scheduledKinds);
    });
  }

  readyDue(): Promise<void> {
    return this.backend.database.connect((connection) =>
      readyDueJobs(connection, this.backend.now(), [...this.held.keys()]),
    );
  }

  async storeOutcomes(): Promise<void> {
    const ended = [...this.held.values()].filter(({ outcome }) => outcome !== undefined);
    if (ended.length === 0) return;
    await this.backend.database.connect(async (connection) => {
      const removed = ended.filter(({ outcome }) => outcome === null).map(({ id }) => id);
      if (removed.length > 0) await deleteJobs(connection, removed);
      for (const job of ended) if (job.outcome) await updateJob(connection, job, job.outcome);
    });
    for (const { id } of ended) this.held.delete(id);
  }

  /** Fills the free places of every lane. Answers whether any of them had a job ready. */
  async startReady(): Promise<boolean> {
    const open = [...this.lanes].filter(([lane]) => this.freePlaces(lane) > 0);
    const openKinds = open.flatMap(([, jobs]) => [...jobs.keys()]);
    const ready = await this.backend.database.connect((connection) =>
      selectReadyKinds(connection, openKinds),
    );
    for (const [lane, jobs] of open) {
      if (ready.some((kind) => jobs.has(kind))) await this.fill(lane, jobs);
    }
    return ready.length > 0;
  }

  private freePlaces(lane: Lane): number {
    return lane.perProcess - [...this.held.values()].filter((job) => job.lane === lane).length;
  }

  private async fill(lane: Lane, jobs: Map<string, AnyJob>): Promise<void> {
    const claim = { kinds: [...jobs.keys()], count: this.freePlaces(lane), inAll: lane.inAll };
    const claimed = await this.backend.database.transaction(async (transaction) => {
      await lockJobClaims(transaction);
      return claimJobs(transaction, claim);
    });
    for (const row of claimed) {
      const job = jobs.get(row.kind);
      const stillHeld = this.held.get(row.id);
      // After the database was away for longer than a lease, a claim can bring back a job that never stopped.
      if (stillHeld) stillHeld.attempts = row.attempts;
      else if (job) void this.attempt(job, { ...row, lane });
    }
  }

  private async attempt(job: AnyJob, held: HeldJob): Promise<void> {
    this.held.set(held.id, held);
    held.outcome = await attemptJob(this.backend, job, held, this.signal);
    this.onAttemptEnd();
  }
}
