import { setTimeout as pause } from 'node:timers/promises';
import type { Backend } from '../../services/backend';
import {
  type ClaimedJob,
  claimJobs,
  insertScheduledJobs,
  lockJobClaims,
  readyDueJobs,
  renewLeases,
  replaceJobs,
  selectQueueState,
  updateJob,
} from '../../storage/jobs';
import { type Outcome, attemptJob } from './attempt';
import { type AnyJob, type Jobs, type Lane, isScheduled } from './job';

interface HeldJob extends ClaimedJob {
  lane: Lane;
  /** Set once the attempt has ended. */
  outcome?: Outcome;
}

/** How long a finished job waits for the others of its lane, so that one statement replaces them all. */
const gatherMilliseconds = 10;

/** One process's share of the queue. It holds no connection while a job runs. */
export class JobWorker {
  private readonly lanes = new Map<Lane, Map<string, AnyJob>>();
  private readonly scheduledKinds: string[];
  /** From the claim until the outcome is stored, however long the database is away. */
  private readonly held = new Map<number, HeldJob>();
  /** While this is false, finished jobs fetch their successors and the queue needs no other look. */
  private expectsWork = true;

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

  expectWork(): void {
    this.expectsWork = true;
  }

  readyDue(): Promise<void> {
    this.expectWork();
    return this.backend.database.connect((connection) =>
      readyDueJobs(connection, this.backend.now(), [...this.held.keys()]),
    );
  }

  /** The place of a job that is removed goes straight to the next of its lane. */
  async storeOutcomes(): Promise<void> {
    const { database } = this.backend;
    for (const job of [...this.held.values()]) {
      const { outcome } = job;
      if (!outcome) continue;
      await database.connect((connection) => updateJob(connection, job, outcome));
      this.held.delete(job.id);
      this.expectWork();
    }
    for (const [lane, jobs] of this.lanes) {
      const ids = [...this.held.values()].flatMap((job) =>
        job.lane === lane && job.outcome === null ? job.id : [],
      );
      if (ids.length === 0) continue;
      const kinds = this.signal.aborted ? [] : [...jobs.keys()];
      const claimed = await database.connect((connection) => replaceJobs(connection, ids, kinds));
      for (const id of ids) this.held.delete(id);
      this.start(lane, jobs, claimed);
    }
  }

  /** Fills the free places of every lane. Answers whether any of them had a job ready. */
  async startReady(): Promise<boolean> {
    if (!this.expectsWork) return false;
    this.expectsWork = false;
    const open = [...this.lanes].filter(([lane]) => this.freePlaces(lane) > 0);
    const openKinds = open.flatMap(([, jobs]) => [...jobs.keys()]);
    const queue = await this.backend.database.connect((connection) =>
      selectQueueState(connection, openKinds),
    );
    for (const [lane, jobs] of open) {
      const ofLane = queue.filter(({ kind }) => jobs.has(kind));
      const running = ofLane.reduce((total, kind) => total + kind.running, 0);
      // A claim is a transaction of its own, not worth opening while other servers fill the lane.
      if (running < (lane.inAll ?? Infinity) && ofLane.some(({ hasReady }) => hasReady))
        await this.fill(lane, jobs);
    }
    return queue.some(({ hasReady }) => hasReady);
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
    this.start(lane, jobs, claimed);
  }

  private start(lane: Lane, jobs: Map<string, AnyJob>, claimed: ClaimedJob[]): void {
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
    const othersRun = [...this.held.values()].some(
      ({ lane, outcome }) => lane === held.lane && outcome === undefined,
    );
    if (!othersRun) return this.onAttemptEnd();
    await pause(gatherMilliseconds);
    if (this.held.get(held.id) === held) this.onAttemptEnd();
  }
}
