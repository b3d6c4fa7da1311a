/** The five actions, for every type of request. */
import type { FieldError } from '@expense-approval/core/contracts/problem';
import type { ActionBody, AnyRequest } from '@expense-approval/core/contracts/requests';
import type { Action } from '@expense-approval/core/contracts/vocabulary';
import { type Route, missingRole, withoutEarlierApprovers } from '@expense-approval/core/rules/route';
import { advance, commentErrors } from '@expense-approval/core/rules/status';
import { lockApplicantOf } from '../../storage/locks';
import type { ActionRow, Dossier, RequestRow } from '../../storage/requests/records';
import { handOver, saveStepEnd, saveSubmit } from '../../storage/requests/transitions';
import type { Actor, Backend } from '../backend';
import { announceJobs } from '../job-queue';
import { Refusal, invalid, notFound } from '../refusal';
import { type ChangeOrder, alreadyProcessed, change } from './change';
import { type Call, examine } from './examine';
import { relationOf, view } from './view';

export interface ActionOrder extends ChangeOrder, ActionBody {
  action: Action;
}

/** The request with its new status, step and version, and the timeline entry that says why. */
interface Move {
  moved: RequestRow;
  entry: ActionRow;
}

/** Faults that have a problem code of their own, in the order that they take when several apply. */
const namedFaults = {
  receiptRequired: 'Every line needs a receipt',
  reasonRequired: 'Every over-standard item needs a reason',
  overlap: 'This leave overlaps another request',
  insufficientBalance: 'The leave balance does not cover this request',
  commentRequired: 'A comment is required',
} as const;

function refuseIfAny(errors: FieldError[]): void {
  if (errors.length === 0) return;
  const codes = Object.keys(namedFaults) as (keyof typeof namedFaults)[];
  const named = codes.find((code) => errors.some((error) => error.code === code));
  const allNamed = errors.every(({ code }) => code in namedFaults);
  throw named && allNamed ? new Refusal(named, namedFaults[named], { errors }) : invalid(errors);
}

/** Puts the request in the inboxes of its current step, and answers whose they are. */
async function assignApprovers({ scope, now }: Call, request: RequestRow): Promise<string[]> {
  const step = request.status === 'pending' ? request.route?.steps[request.currentStep - 1] : undefined;
  const approverIds = step?.approvers.map(({ id }) => id) ?? [];
  if (approverIds.length > 0) await handOver(scope, { ...request, approverIds, at: now });
  return approverIds;
}

async function startRound(call: Call, dossier: Dossier, { moved, entry: bare }: Move): Promise<Dossier> {
  const { scope, now } = call;
  const { id: requestId, type, fields } = moved;
  const { errors, assessment, content, files, route } = await examine(call, type, requestId, fields);
  refuseIfAny(errors);
  const role = missingRole(route);
  if (role) throw new Refusal('noApprover', `Nobody can approve the ${role} step`, { missingRole: role });

  const { headline, searchText } = content;
  const round = moved.round + 1;
  const request = {
    ...moved,
    round,
    route,
    headline,
    submittedAt: now,
    waitingSince: now,
    dismissedAt: null,
  };
  const entry = { ...bare, round, detail: { skipped: route.skipped } };
  const fileIds = files.map(({ id }) => id);
  const [numbered] = await saveSubmit(
    scope,
    Object.assign({ assessment, files, fileIds }, request, entry, { searchText }),
  );
  await assignApprovers(call, request);
  return {
    ...dossier,
    request: { ...request, ...numbered },
    submitted: { fields, assessment, files },
    actions: [...dossier.actions, entry],
  };
}

function withStepOpened(route: Route, position: number, actions: readonly ActionRow[], round: number): Route {
  const approvedBy = actions.flatMap((entry) =>
    entry.round === round && entry.action === 'approve' && entry.actorId ? entry.actorId : [],
  );
  const steps = route.steps.map((step, index) =>
    index === position - 1 ? withoutEarlierApprovers(step, approvedBy) : step,
  );
  return { ...route, steps };
}

async function closeStep(
  call: Call,
  dossier: Dossier,
  { moved, entry }: Move,
  action: Exclude<Action, 'submit'>,
): Promise<Dossier> {
  const { scope, actor, now } = call;
  const { status, currentStep, round } = moved;
  const actions = [...dossier.actions, entry];
  const onward =
    status === 'pending' && moved.route ? withStepOpened(moved.route, currentStep, actions, round) : null;
  const request = { ...moved, route: onward ?? moved.route, waitingSince: onward ? now : null };
  const decision = action === 'withdraw' ? null : action;
  const outcome = status === 'approved' || status === 'rejected' || status === 'returned' ? status : null;
  await saveStepEnd(scope, Object.assign({ decision, outcome }, request, entry));
  return { ...dossier, request, actions, inInbox: (await assignApprovers(call, request)).includes(actor.id) };
}

/** Checks that this caller may take this action on this version, and works out where it leads. */
function planMove({ actor, now }: Call, dossier: Dossier, { action, version, comment }: ActionOrder): Move {
  const { request } = dossier;
  const steps = request.route?.steps ?? [];
  const progress = advance(request, action, steps.length);
  if (version !== request.version || !progress) throw alreadyProcessed();
  const byApplicant = action === 'submit' || action === 'withdraw';
  if (relationOf(dossier, actor.id) !== (byApplicant ? 'applicant' : 'currentApprover')) {
    throw new Refusal('notYourStep', 'This request is not waiting for you');
  }
  refuseIfAny(commentErrors(action, comment));
  const step = byApplicant ? 0 : request.currentStep;
  return {
    moved: { ...request, ...progress, version: version + 1 },
    entry: {
      requestId: request.id,
      version: version + 1,
      action,
      round: request.round,
      step,
      role: steps[step - 1]?.role ?? null,
      actorId: actor.id,
      comment: comment || null,
      detail: null,
      at: now,
    },
  };
}

export function actOnRequest(backend: Backend, actor: Actor, order: ActionOrder): Promise<AnyRequest> {
  return change(
    backend,
    actor,
    order,
    (scope) => lockApplicantOf(scope, { requestId: order.id }),
    async (call, dossier) => {
      if (!dossier) throw notFound();
      const move = planMove(call, dossier, order);
      const { action } = order;
      announceJobs(backend, call.scope);
      return view(
        call,
        action === 'submit'
          ? await startRound(call, dossier, move)
          : await closeStep(call, dossier, move, action),
      );
    },
  );
}
