/**
 * The job queue's statements. States are spelled as the partial indexes spell them, so that plans can use those.
 * None is prepared: a plan made while the queue was empty would scan the whole of a backlog.
 */
import { type SQL, and, eq, inArray, lte, sql } from 'drizzle-orm';
import type { Connection } from './database';
import { jobs } from './schema/jobs';
import { organisations } from './schema/organisation';

type JobRow = typeof jobs.$inferSelect;
export type ClaimedJob = Pick<JobRow, 'id' | 'kind' | 'payload' | 'attempts'>;
export type JobChange = Pick<JobRow, 'state'> & Partial<Pick<JobRow, 'attempts' | 'dueAt' | 'deferredAt'>>;

const lease = sql`interval '30 seconds'`;
/** Servers' clocks may differ by this much before one takes the other's for having been set back. */
const clockSkew = sql`interval '1 minute'`;

export async function insertJob({ orm }: Connection, job: typeof jobs.$inferInsert): Promise<void> {
  await orm.insert(jobs).values(job).onConflictDoNothing();
}

/** A scheduled job is one row that never ends. An empty store gets none, so that a backup can still go into it. */
export async function insertScheduledJobs({ orm }: Connection, kinds: string[]): Promise<void> {
  await orm.execute(sql`
    insert into ${jobs} (kind, key, payload)
    select scheduled, 'schedule', '{}' from unnest(${sql.param(kinds)}::text[]) as scheduled
    where exists (select from ${organisations})
      and not exists (select from ${jobs} where kind = scheduled and key = 'schedule')
    on conflict do nothing`);
}

/** Readies what is due and what a dead process left. A clock that was set back holds up neither. */
export async function readyDueJobs({ orm }: Connection, now: Date, heldIds: number[]): Promise<void> {
  const moment = sql`${now.toISOString()}::timestamptz`;
  await orm.execute(sql`
    update ${jobs} set state = 'ready', due_at = null, deferred_at = null, leased_until = null
    where id = any(array(
      select id from ${jobs}
      where state = 'waiting' and due_at <= ${moment}
        or state = 'waiting' and deferred_at > ${moment} + ${clockSkew}
        or state = 'running' and id <> all(${sql.param(heldIds)}::bigint[])
          and leased_until not between now() and now() + ${lease} + ${clockSkew}
      for update skip locked))`);
}

export async function renewLeases({ orm }: Connection, ids: number[]): Promise<void> {
  await orm
    .update(jobs)
    .set({ leasedUntil: sql`now() + ${lease}` })
    .where(and(inArray(jobs.id, ids), eq(jobs.state, 'running')));
}

type KindState = { kind: string; running: number; hasReady: boolean };

/** For each kind, how many run on any server and whether another is ready. */
export async function selectQueueState({ orm }: Connection, kinds: string[]): Promise<KindState[]> {
  // Ordered, to keep to the index. For `exists` the planner scans the table, expecting an early match.
  const { rows } = await orm.execute<KindState>(sql`
    select wanted as kind, (select count(*)::int from ${jobs} where state = 'running' and kind = wanted) as running,
      (select true from ${jobs} where state = 'ready' and kind = wanted order by priority desc, id limit 1) is true as "hasReady"
    from unnest(${sql.param(kinds)}::text[]) as wanted`);
  return rows;
}

/** Held until the transaction ends, so that each claim counts the jobs that the one before it started. */
export async function lockJobClaims({ orm }: Connection): Promise<void> {
  await orm.execute(sql`select pg_advisory_xact_lock(hashtext('jobs'), 0)`);
}

/** The update that starts up to `room` ready jobs of these kinds, the most urgent first. `room` is at most `count`. */
function startNext(kinds: SQL, count: number, room: SQL, exceptIds: number[] = []): SQL {
  return sql`
    update ${jobs} set state = 'running', attempts = attempts + 1, leased_until = now() + ${lease}
    where id = any(array(
      select id from unnest(${kinds}) as wanted, lateral (
        select id, priority from ${jobs} where state = 'ready' and kind = wanted and id <> all(${sql.param(exceptIds)}::bigint[])
        order by priority desc, id limit ${count} for update skip locked) as first
      order by priority desc, id limit ${room}))
    returning id::float8, kind, payload, attempts`;
}

/** Starts up to `count` of these kinds, while fewer than `inAll` run anywhere. */
export async function claimJobs(
  { orm }: Connection,
  { kinds, count, inAll }: { kinds: string[]; count: number; inAll?: number },
): Promise<ClaimedJob[]> {
  const kindList = sql`${sql.param(kinds)}::text[]`;
  const running = sql`(select count(*) from ${jobs} where state = 'running' and kind = any(${kindList}))`;
  const room = inAll === undefined ? sql`${count}` : sql`greatest(0, least(${count}, ${inAll} - ${running}))`;
  return (await orm.execute<ClaimedJob>(startNext(kindList, count, room))).rows;
}

/** Removes finished jobs and starts as many of these kinds in their places. No more run than before, so it needs no lock. */
export async function replaceJobs(
  { orm }: Connection,
  ids: number[],
  kinds: string[],
): Promise<ClaimedJob[]> {
  const freed = sql`(select count(*) from finished where state = 'running')`;
  const { rows } = await orm.execute<ClaimedJob>(sql`
    with finished as (delete from ${jobs} where id = any(${sql.param(ids)}::bigint[]) returning state)
    ${startNext(sql`${sql.param(kinds)}::text[]`, ids.length, freed, ids)}`);
  return rows;
}

/** Changes nothing if another process has taken the job over. */
export async function updateJob({ orm }: Connection, job: ClaimedJob, change: JobChange): Promise<void> {
  await orm
    .update(jobs)
    .set({ ...change, leasedUntil: null })
    .where(and(eq(jobs.id, job.id), eq(jobs.attempts, job.attempts)));
}

export async function deleteJobsOfKind({ orm }: Connection, kind: string): Promise<void> {
  await orm.delete(jobs).where(eq(jobs.kind, kind));
}

export async function deleteDoneJobs({ orm }: Connection, now: Date): Promise<void> {
  await orm.delete(jobs).where(and(eq(jobs.state, 'done'), lte(jobs.dueAt, now)));
}
