/** The writes of an action, gathered in one statement, since sending a statement costs as much as running it. */
import type { NotificationEvent } from '@expense-approval/core/contracts/account';
import type { Decision } from '@expense-approval/core/contracts/vocabulary';
import { type Placeholder, type SQL, and, eq, sql } from 'drizzle-orm';
import { files } from '../schema/files';
import {
  approvalSteps,
  assignments,
  attachments,
  claimLines,
  notifications,
  requests,
  rounds,
} from '../schema/requests';
import {
  type Placeholders,
  asCtes,
  asJson,
  columnValues,
  isAmong,
  jsonRows,
  nested,
  statement,
} from '../statement';
import { type Holder, insertAssignments } from './assignments';
import type { ClaimLineRow, RequestRow, RoundRow } from './records';
import type { StepRow, StoredStep } from './steps';
import { type ActionRow, insertAction } from './timeline';

const progressColumns = [
  'status',
  'version',
  'currentStep',
  'waitingSince',
  'dismissedAt',
  'question',
  'reductions',
  'approvedTotal',
] as const;

/** `request` is a query of the one row of `requests`, as it is once its step is open. */
function assignApprovers(request: SQL, holders: Placeholder, at: Placeholder): SQL[] {
  const rows = sql`${request} as requests, json_to_recordset(${asJson(holders)}) as holders (approver uuid, cover_for uuid)`;
  return insertAssignments(rows, at);
}

interface Submission {
  request: RequestRow;
  entry: ActionRow;
  round: Pick<RoundRow, 'assessment' | 'files'>;
  steps: StepRow[];
  lines: ClaimLineRow[];
  fileIds: string[];
  /** Those of the first step. */
  holders: Holder[];
}

/** Starts a round, and numbers the request if it is the first. */
export const saveSubmission = statement((orm, orgId, value: Placeholders<Submission>) => {
  const request = nested(value, 'request');
  const { id, type, employeeId, serial, fields, headline, searchText, waitingSince } = requests;
  const reviewed = nested(value, 'round');
  const round = columnValues(rounds, reviewed, ['assessment', 'files']);
  const submitted = orm.$with('submitted').as(
    orm
      .update(requests)
      .set({
        ...columnValues(requests, request, [
          ...progressColumns,
          'round',
          'fields',
          'headline',
          'searchText',
          'chainRoles',
          'submittedAt',
        ]),
        serial: sql`coalesce(${requests.serial}, nextval('request_serials'))`,
      })
      .where(and(eq(requests.orgId, orgId), eq(requests.id, request('id'))))
      .returning({
        id,
        type,
        employeeId,
        serial,
        round: requests.round,
        fields,
        headline,
        searchText,
        waitingSince,
      }),
  );
  const writes = [
    insertAction(orm, nested(value, 'entry')),
    sql`insert into ${rounds} (request_id, round, fields, headline, search_text, assessment, files)
      select id, round, fields, headline, search_text, ${round.assessment}, ${round.files} from submitted`,
    orm
      .insert(approvalSteps)
      .select(jsonRows(approvalSteps, value('steps')))
      .getSQL(),
    orm
      .insert(claimLines)
      .select(jsonRows(claimLines, value('lines')))
      .getSQL(),
    sql`insert into ${attachments} (file_id, request_id, round, org_id, owner_id, sha256)
      select id, ${request('id')}, ${request('round')}, org_id, owner_id, sha256 from ${files}
      where org_id = ${orgId} and ${isAmong(files.id, value('fileIds'))}`,
    ...assignApprovers(sql`submitted`, value('holders'), request('waitingSince')),
  ];
  return orm
    .with(submitted, ...asCtes(orm, writes))
    .select({ serial: submitted.serial })
    .from(submitted);
});

interface ClosedStep {
  request: RequestRow;
  entry: ActionRow;
  /** Null for a withdrawal. */
  decision: Decision | null;
  /** What the applicant is told, if anything. */
  outcome: NotificationEvent | null;
}

/** Takes the request out of every inbox, noting the decision on the row of whoever made one. */
export const saveClosedStep = statement((orm, orgId, value: Placeholders<ClosedStep>) => {
  const [request, entry] = [nested(value, 'request'), nested(value, 'entry')];
  const isActor = sql`approver_id = ${entry('actorId')}`;
  const writes = [
    insertAction(orm, entry),
    sql`update ${assignments} set open = false,
        decision = case when ${isActor} then ${value('decision')} else decision end,
        decided_at = case when ${isActor} then ${entry('at')} else decided_at end,
        cover_for = case when ${isActor} then null else cover_for end
      where request_id = ${request('id')} and open`,
    sql`insert into ${notifications} (employee_id, request_id, event, actor_id, round, comment, at)
      select ${request('employeeId')}, ${request('id')}, ${value('outcome')}, ${entry('actorId')}, ${entry('round')},
        ${entry('comment')}, ${entry('at')}
      where ${value('outcome')}::text is not null`,
  ];
  return orm
    .with(...asCtes(orm, writes))
    .update(requests)
    .set(columnValues(requests, request, progressColumns))
    .where(and(eq(requests.orgId, orgId), eq(requests.id, request('id'))));
});

/** Apart from closing the step before, since one person can be on both and a statement changes a row once. */
export const saveOpenedStep = statement(
  (orm, _, value: Placeholders<{ request: RequestRow; step: StoredStep; holders: Holder[] }>) => {
    const request = nested(value, 'request');
    const stored = sql`(select * from ${requests} where id = ${request('id')})`;
    return orm
      .with(...asCtes(orm, assignApprovers(stored, value('holders'), request('waitingSince'))))
      .update(approvalSteps)
      .set(columnValues(approvalSteps, nested(value, 'step'), ['approverIds', 'standIn', 'covers']))
      .where(
        and(
          eq(approvalSteps.requestId, request('id')),
          eq(approvalSteps.round, request('round')),
          eq(approvalSteps.position, request('currentStep')),
        ),
      );
  },
);
