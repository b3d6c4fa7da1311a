/** The writes of an action. Each is one statement, since sending a statement costs as much as running it. */
import type { NotificationEvent } from '@expense-approval/core/contracts/account';
import type { Decision } from '@expense-approval/core/contracts/vocabulary';
import { type SQL, type WithSubquery, and, eq, sql } from 'drizzle-orm';
import type { Orm } from '../database';
import { files } from '../schema/files';
import { actions, assignments, attachments, notifications, requests, rounds } from '../schema/requests';
import { type Placeholders, columnValues, isAmong, statement } from '../statement';
import { arrivalsOf } from './assignments';
import type { ActionRow, RequestRow, RoundRow } from './records';

/** The request as it is to be stored, and the timeline entry that says why. */
type Transition = RequestRow & ActionRow;

function alongside(orm: Orm, writes: SQL[]): WithSubquery[] {
  return writes.map((write, index) => orm.$with(`write_${index}`, {}).as(write));
}

function timelineEntry(orm: Orm, value: Placeholders<ActionRow>): SQL {
  const names = [
    'requestId',
    'version',
    'action',
    'round',
    'step',
    'role',
    'actorId',
    'comment',
    'detail',
    'at',
  ] as const;
  return orm
    .insert(actions)
    .values(columnValues(actions, value, names))
    .getSQL();
}

const progressColumns = ['status', 'version', 'currentStep', 'route', 'waitingSince', 'dismissedAt'] as const;

/** Starts a round, and numbers the request if it is the first. */
export const saveSubmit = statement(
  (orm, orgId, value: Placeholders<Transition & RoundRow & { fileIds: string[] }>) => {
    const [requestId, round] = [value('requestId'), value('round')];
    const snapshot = columnValues(rounds, value, [
      'requestId',
      'round',
      'fields',
      'headline',
      'searchText',
      'assessment',
      'files',
    ]);
    const writes = [
      timelineEntry(orm, value),
      orm.insert(rounds).values(snapshot).getSQL(),
      sql`insert into ${attachments} (file_id, request_id, round, org_id, owner_id, sha256)
      select id, ${requestId}, ${round}, org_id, owner_id, sha256 from ${files}
      where org_id = ${orgId} and ${isAmong(files.id, value('fileIds'))}`,
    ];
    const serial = sql`coalesce(${requests.serial}, nextval('request_serials'))`;
    return orm
      .with(...alongside(orm, writes))
      .update(requests)
      .set({
        ...columnValues(requests, value, [...progressColumns, 'round', 'headline', 'submittedAt']),
        serial,
      })
      .where(and(eq(requests.orgId, orgId), eq(requests.id, requestId)))
      .returning({ serial: requests.serial });
  },
);

interface StepEnd extends Transition {
  /** Null for a withdrawal. */
  decision: Decision | null;
  /** What the applicant is told, if anything. */
  outcome: NotificationEvent | null;
}

/** Takes the request out of every inbox, noting the decision on the row of whoever made one. */
export const saveStepEnd = statement((orm, orgId, value: Placeholders<StepEnd>) => {
  const [requestId, actorId, outcome, at] = [
    value('requestId'),
    value('actorId'),
    value('outcome'),
    value('at'),
  ];
  const writes = [
    timelineEntry(orm, value),
    sql`update ${assignments} set open = false,
        decision = case when approver_id = ${actorId} then ${value('decision')} else decision end,
        decided_at = case when approver_id = ${actorId} then ${at} else decided_at end
      where request_id = ${requestId} and open`,
    sql`insert into ${notifications} (employee_id, request_id, event, actor_id, round, comment, at)
      select ${value('employeeId')}, ${requestId}, ${outcome}, ${actorId}, ${value('round')}, ${value('comment')}, ${at}
      where ${outcome}::text is not null`,
  ];
  return orm
    .with(...alongside(orm, writes))
    .update(requests)
    .set(columnValues(requests, value, progressColumns))
    .where(and(eq(requests.orgId, orgId), eq(requests.id, requestId)));
});

export const handOver = statement(
  (orm, _, value: Placeholders<RequestRow & { approverIds: string[]; at: Date }>) => {
    const holders = sql`(select ${value('id')}::uuid as id, ${value('type')}::request_type as type, ${value('round')}::int as round,
      ${value('employeeId')}::uuid as applicant, unnest(${value('approverIds')}::uuid[]) as approver) as given`;
    return orm
      .with(...alongside(orm, arrivalsOf(holders, value('at'))))
      .select({ done: sql`true` })
      .from(sql`(select) as nothing`);
  },
);
