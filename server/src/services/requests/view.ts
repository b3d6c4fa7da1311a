/** Turns a stored request into what one reader may see of it. */
import { dayIn } from '@expense-approval/core/calendar';
import type { Assessment, Notice } from '@expense-approval/core/contracts/assessment';
import { type Fields, type TaggedFields, tagFields } from '@expense-approval/core/contracts/fields';
import type {
  AnyRequest,
  FileRef,
  RequestDetail,
  TimelineEntry,
} from '@expense-approval/core/contracts/requests';
import type { RouteStep } from '@expense-approval/core/contracts/route';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { allowedAfterApproval } from '@expense-approval/core/rules/replacement';
import { type Relation, allowedFor, isEditable } from '@expense-approval/core/rules/approval/status';
import { readingOf } from '../../storage/files/readings';
import type { FileReading } from '../../storage/requests/receipts';
import type { StoredRequest } from '../../storage/requests/records';
import type { ActionRow } from '../../storage/requests/timeline';
import { reductionsInForce } from '../approving/reductions';
import type { Directory } from '../directory';
import { compareRounds } from './comparison';
import type { Context } from './context';
import { headerOf } from './header';
import { kinds } from './kinds';
import { linkVersions } from './replacement';
import { type RequestReview, reviewRequest } from './review/review';
import { routeStepOf } from './steps';

interface Visible {
  fields: Fields;
  assessment: Assessment;
  files: FileRef[];
  readings: FileReading[];
  receiptNotices: Notice[];
  steps: RouteStep[];
}

export function relationOf({ request, inInbox }: StoredRequest, readerId: string): Relation {
  if (request.employeeId === readerId) return 'applicant';
  return inInbox ? 'currentApprover' : 'reader';
}

function timelineEntry(
  { requestId, position, detail, at, ...action }: ActionRow,
  directory: Directory,
): TimelineEntry {
  const actorName = action.actorId === null ? null : directory.employee(action.actorId).name;
  return { id: `${requestId}:${position}`, ...action, actorName, at: at.toISOString(), ...detail };
}

/** The applicant learns nothing of colleagues' claims, and approvers get no list of the applicant's other ones. */
function disclosed({ assessment, receiptNotices }: Visible, relation: Relation): Assessment {
  const notices = [...assessment.notices, ...receiptNotices];
  return relation === 'applicant'
    ? { ...assessment, notices: notices.filter((notice) => !notice.approversOnly) }
    : { ...assessment, notices, spending: assessment.spending.map((trip) => ({ ...trip, claims: [] })) };
}

function filesWithReadings({ files, readings }: Visible): RequestDetail['files'] {
  const byId = new Map(readings.map((stored) => [stored.id, readingOf(stored)]));
  return files.map((file) => ({ reading: byId.get(file.id), ...file }));
}

function present<Type extends RequestType>(
  { type, fields }: TaggedFields<Type>,
  detail: RequestDetail,
): AnyRequest {
  return kinds[type].present(fields, detail);
}

async function compose(context: Context, stored: StoredRequest, visible: Visible): Promise<AnyRequest> {
  const { scope, actor, directory, now } = context;
  const { request, submitted, steps } = stored;
  const { id, type, round } = request;
  const timeline = stored.timeline.map((action) => timelineEntry(action, directory));
  const comparison = await compareRounds(scope, actor.id, { id, type, round, timeline }, submitted);
  const relation = relationOf(stored, actor.id);
  const shown = present(
    tagFields(type, visible.fields),
    Object.assign(
      headerOf(request, steps[request.currentStep - 1], directory),
      disclosed(visible, relation),
      { ...comparison, ...(await linkVersions(context, request, visible)) },
      {
        round,
        route: visible.steps,
        timeline,
        reductions: type === 'expense' ? reductionsInForce(request) : undefined,
        files: filesWithReadings(visible),
        allowed: allowedFor(relation, request),
      },
    ),
  );
  if (relation === 'applicant')
    shown.allowed.push(...allowedAfterApproval(shown, dayIn(directory.organisation.timeZone, now)));
  else if (shown.payment === 'waiting' && directory.isFinance(actor.id)) shown.allowed.push('void');
  return shown;
}

export function viewWorkingCopy(
  context: Context,
  stored: StoredRequest,
  { content, assessment, files, readings, receiptNotices, route }: RequestReview,
): Promise<AnyRequest> {
  return compose(context, stored, {
    fields: content.fields,
    assessment,
    files,
    readings,
    receiptNotices: receiptNotices.map(({ notice }) => notice),
    steps: route.steps,
  });
}

/** The owner of an editable request sees their working copy; everyone else sees what was last submitted. */
export async function view(context: Context, stored: StoredRequest): Promise<AnyRequest> {
  const { request, submitted, readings, receiptNotices } = stored;
  const { id: requestId, employeeId, type, status } = request;
  if (!submitted || (isEditable(status) && employeeId === context.actor.id)) {
    return viewWorkingCopy(
      context,
      stored,
      await reviewRequest(context, requestId, tagFields(type, request.fields)),
    );
  }
  const assessment = await kinds[type].refresh(submitted.assessment, {
    scope: context.scope,
    requestId,
    employeeId,
    reference: context.directory.referenceFor(employeeId),
    status,
    round: request.round,
    timeline: stored.timeline.map((action) => timelineEntry(action, context.directory)),
  });
  const steps = stored.steps.map((step) => routeStepOf(step, context.directory));
  return compose(context, stored, {
    fields: submitted.fields,
    files: submitted.files,
    assessment,
    readings,
    receiptNotices,
    steps,
  });
}
