/** The writes of an action. Each is one statement, since sending a statement costs as much as running it. */
import type { NotificationEvent } from '@expense-approval/core/contracts/account';
import type { Decision } from '@expense-approval/core/contracts/vocabulary';
import { type SQL, type WithSubquery, and, eq, sql } from 'drizzle-orm';
import type { Orm } from '../database';
import { files } from '../schema/files';
import { actions, assignments, attachments, notifications, requests, rounds } from '../schema/requests';
import { isAmong, statement } from '../statement';
import { arrivalsOf } from './assignments';
import type { ActionRow, RequestRow, RoundRow } from './records';

/** The request as it is to be stored, and the timeline entry that says why. */
type Transition = RequestRow & ActionRow;

function alongside(orm: Orm, writes: SQL[]): WithSubquery[] {
  return writes.map((write, index) => orm.$with(`write_${index}`, {}).as(write));
}

function timelineEntry(orm: Orm, entry: ActionRow): SQL {
  const { requestId, version, action, round, step, role, actorId, comment, detail, at } = entry;
  return orm
    .insert(actions)
    .values({ requestId, version, action, round, step, role, actorId, comment, detail, at })
    .getSQL();
}

function progressOf({ status, version, currentStep, route, waitingSince }: RequestRow): Partial<RequestRow> {
  return { status, version, currentStep, route, waitingSince };
}

/** Starts a round, and numbers the request if it is the first. */
export const saveSubmit = statement((orm, orgId, submit: Transition & RoundRow & { fileIds: string[] }) => {
  const { requestId, round, fields, headline, searchText, assessment, submittedAt } = submit;
  const snapshot = { requestId, round, fields, headline, searchText, assessment, files: submit.files };
  const writes = [
    timelineEntry(orm, submit),
    orm.insert(rounds).values(snapshot).getSQL(),
    sql`insert into ${attachments} (file_id, request_id, round, org_id, owner_id, sha256)
      select id, ${requestId}, ${round}, org_id, owner_id, sha256 from ${files}
      where org_id = ${orgId} and ${isAmong(files.id, submit.fileIds)}`,
  ];
  const serial = sql`coalesce(${requests.serial}, nextval('request_serials'))`;
  return orm
    .with(...alongside(orm, writes))
    .update(requests)
    .set({ ...progressOf(submit), round, headline, submittedAt, serial })
    .where(and(eq(requests.orgId, orgId), eq(requests.id, requestId)))
    .returning({ serial: requests.serial });
});

interface StepEnd extends Transition {
  /** Null for a withdrawal. */
  decision: Decision | null;
  /** What the applicant is told, if anything. */
  outcome: NotificationEvent | null;
}

/** Takes the request out of every inbox, noting the decision on the row of whoever made one. */
export const saveStepEnd = statement((orm, orgId, end: StepEnd) => {
  const { requestId, employeeId, actorId, decision, outcome, round, comment, at } = end;
  const writes = [
    timelineEntry(orm, end),
    sql`update ${assignments} set open = false,
        decision = case when approver_id = ${actorId} then ${decision} else decision end,
        decided_at = case when approver_id = ${actorId} then ${at} else decided_at end
      where request_id = ${requestId} and open`,
    sql`insert into ${notifications} (employee_id, request_id, event, actor_id, round, comment, at, mail_due_at)
      select ${employeeId}, ${requestId}, ${outcome}, ${actorId}, ${round}, ${comment}, ${at}, ${at}
      where ${outcome}::text is not null`,
  ];
  return orm
    .with(...alongside(orm, writes))
    .update(requests)
    .set(progressOf(end))
    .where(and(eq(requests.orgId, orgId), eq(requests.id, requestId)));
});

export const handOver = statement(
  (
    orm,
    _,
    { id, type, round, employeeId, approverIds, at }: RequestRow & { approverIds: string[]; at: Date },
  ) => {
    const holders = sql`(select ${id}::uuid as id, ${type}::request_type as type, ${round}::int as round,
      ${employeeId}::uuid as applicant, unnest(${approverIds}::uuid[]) as approver) as given`;
    return orm
      .with(...alongside(orm, arrivalsOf(holders, at)))
      .select({ done: sql`true` })
      .from(sql`(select) as nothing`);
  },
);
