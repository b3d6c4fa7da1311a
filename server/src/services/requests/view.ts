/** Turns a stored request into what one reader may see of it. */
import type { Assessment } from '@expense-approval/core/contracts/assessment';
import type { Fields } from '@expense-approval/core/contracts/fields';
import type { AnyRequest, FileRef, TimelineEntry } from '@expense-approval/core/contracts/requests';
import type { RouteStep } from '@expense-approval/core/contracts/route';
import { type Relation, allowedFor, isEditable } from '@expense-approval/core/rules/status';
import type { ActionRow, Dossier } from '../../storage/requests/records';
import type { Directory } from '../directory';
import { compareRounds } from './comparison';
import { type Call, type Examination, examine } from './examine';
import { kinds } from './kinds';
import { standingOf, withCurrentNames } from './standing';

interface Shown {
  fields: Fields;
  assessment: Assessment;
  files: FileRef[];
  steps: RouteStep[];
}

export function relationOf({ request, inInbox }: Dossier, readerId: string): Relation {
  if (request.employeeId === readerId) return 'applicant';
  return inInbox ? 'currentApprover' : 'reader';
}

function timelineEntry(
  { requestId, version, detail, at, ...action }: ActionRow,
  directory: Directory,
): TimelineEntry {
  const actorName = action.actorId === null ? null : directory.employee(action.actorId).name;
  return { id: `${requestId}:${version}`, ...action, actorName, at: at.toISOString(), ...detail };
}

/** The applicant learns nothing of colleagues' claims, and approvers get no list of the applicant's other ones. */
function disclosed(assessment: Assessment, relation: Relation): Assessment {
  return relation === 'applicant'
    ? { ...assessment, notices: assessment.notices.filter((notice) => !notice.approversOnly) }
    : { ...assessment, spending: assessment.spending.map((trip) => ({ ...trip, claims: [] })) };
}

async function compose(
  { scope, actor, directory }: Call,
  dossier: Dossier,
  shown: Shown,
): Promise<AnyRequest> {
  const { request, submitted, actions } = dossier;
  const { id, type, round } = request;
  const timeline = actions.map((action) => timelineEntry(action, directory));
  const comparison = await compareRounds(scope, actor.id, { id, type, round, timeline }, submitted);
  const relation = relationOf(dossier, actor.id);
  return kinds[type].present(
    shown.fields,
    Object.assign(standingOf(request, directory), disclosed(shown.assessment, relation), comparison, {
      round,
      route: shown.steps.map((step) => withCurrentNames(step, directory)),
      timeline,
      files: shown.files,
      allowed: allowedFor(relation, request),
    }),
  );
}

export function viewWorkingCopy(
  call: Call,
  dossier: Dossier,
  { content, assessment, files, route }: Examination,
): Promise<AnyRequest> {
  return compose(call, dossier, { fields: content.fields, assessment, files, steps: route.steps });
}

/** The owner of an editable request sees their working copy; everyone else sees what was last submitted. */
export async function view(call: Call, dossier: Dossier): Promise<AnyRequest> {
  const { request, submitted } = dossier;
  const { id: requestId, employeeId, type, status } = request;
  if (!submitted || (isEditable(status) && employeeId === call.actor.id)) {
    return viewWorkingCopy(call, dossier, await examine(call, type, requestId, request.fields));
  }
  const assessment = await kinds[type].follow(submitted.assessment, {
    scope: call.scope,
    requestId,
    employeeId,
    reference: call.directory.referenceFor(employeeId),
    status,
    round: request.round,
    timeline: dossier.actions.map((action) => timelineEntry(action, call.directory)),
  });
  return compose(call, dossier, { ...submitted, assessment, steps: request.route?.steps ?? [] });
}
