/** The five actions, for every type of request. */
import type { ApprovalOptions } from '@expense-approval/core/contracts/approving';
import { tagFields } from '@expense-approval/core/contracts/fields';
import type { FieldError } from '@expense-approval/core/contracts/problem';
import type { ActionBody, AnyRequest } from '@expense-approval/core/contracts/requests';
import type { Action } from '@expense-approval/core/contracts/vocabulary';
import { fileIdsOf } from '@expense-approval/core/rules/receipts/attachments';
import { questionAfterAction } from '@expense-approval/core/rules/approval/comments';
import { missingRole } from '@expense-approval/core/rules/approval/route';
import { advance, commentErrors } from '@expense-approval/core/rules/approval/status';
import { lockReceipts } from '../../storage/locks';
import { holdersOf, updateInboxSearch } from '../../storage/requests/assignments';
import { saveReceiptNotices } from '../../storage/requests/receipt-notices';
import type { StoredRequest, RequestRow } from '../../storage/requests/records';
import type { StoredStep } from '../../storage/requests/steps';
import { type ActionRow, positionAfter, saveEntries } from '../../storage/requests/timeline';
import { saveClosedStep, saveOpenedStep, saveSubmission } from '../../storage/requests/transitions';
import { refuseUnlessClean } from '../approving/clean';
import { withReductions } from '../approving/reductions';
import { noteLeaveChange } from '../approving/cover';
import { routeDecision } from '../approving/next-step';
import type { Actor, Backend } from '../backend';
import { Refusal, invalid, notFound } from '../refusal';
import { type ChangeCommand, alreadyProcessed, changeRequest } from './change';
import type { Context } from './context';
import { noticeRows } from './review/receipt-notices';
import { replaceIfApproved } from './replacement';
import { reviewRequest } from './review/review';
import { coveredStepOf, storedStepOf } from './steps';
import { relationOf, view } from './view';

export interface ActionCommand extends ChangeCommand, ActionBody, ApprovalOptions {
  action: Action;
}

/** The request with its new status, step and version, and the timeline entry that says why. */
interface Transition {
  request: RequestRow;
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

async function startRound(
  context: Context,
  stored: StoredRequest,
  transition: Transition,
): Promise<StoredRequest> {
  const { scope, actor, directory, now } = context;
  const { id: requestId, type } = transition.request;
  const workingCopy = tagFields(type, transition.request.fields);
  if (type === 'expense') await lockReceipts(scope, fileIdsOf(workingCopy));
  const { errors, assessment, content, files, readings, receiptNotices, route, lines } = await reviewRequest(
    context,
    requestId,
    workingCopy,
  );
  refuseIfAny(errors);
  const role = missingRole(route);
  if (role) throw new Refusal('noApprover', `Nobody can approve the ${role} step`, { missingRole: role });

  const { fields, headline, searchText } = content;
  const round = transition.request.round + 1;
  const request = {
    ...transition.request,
    round,
    fields,
    headline,
    searchText,
    chainRoles: route.chainRoles,
    submittedAt: now,
    waitingSince: now,
    dismissedAt: null,
  };
  const entry = { ...transition.entry, round, detail: { skipped: route.skipped } };
  const progress = { type, approvedBy: [], ...route };
  const steps = route.steps.map((step, index) => ({
    requestId,
    round,
    position: index + 1,
    ...(index === 0 ? coveredStepOf(step, progress, actor.id, directory) : storedStepOf(step)),
  }));
  const [numbered] = await saveSubmission(scope, {
    request,
    entry,
    round: { assessment, files },
    steps,
    lines: lines?.(round) ?? [],
    fileIds: files.map(({ id }) => id),
    holders: steps.slice(0, 1).flatMap(holdersOf),
  });
  if (round > 1) await updateInboxSearch(scope, requestId);
  await saveReceiptNotices(scope, noticeRows(request, receiptNotices, now));
  return {
    ...stored,
    request: { ...request, ...numbered },
    readings,
    receiptNotices: receiptNotices.map(({ notice }) => notice),
    submitted: { fields, assessment, files },
    steps,
    timeline: [...stored.timeline, entry],
  };
}

async function closeStep(
  context: Context,
  stored: StoredRequest,
  transition: Transition,
  action: Exclude<Action, 'submit'>,
): Promise<StoredRequest> {
  const { scope, now } = context;
  const { request: advanced, entry, furtherEntries, nextStep } = routeDecision(context, stored, transition);
  const { status } = advanced;
  const request = { ...advanced, waitingSince: status === 'pending' ? now : null };
  const decision = action === 'withdraw' ? null : action;
  const outcome = status === 'approved' || status === 'rejected' || status === 'returned' ? status : null;
  await saveClosedStep(scope, { request, entry, decision, outcome });
  await saveEntries(scope, furtherEntries);
  await replaceIfApproved(context, request);
  await noteLeaveChange(context, request);
  const timeline = [...stored.timeline, entry, ...furtherEntries];
  const closed = { ...stored, request, timeline, inInbox: false };
  return nextStep ? openNextStep(context, closed, nextStep) : closed;
}

/** Puts a request that is still pending in the inboxes of its next step. */
async function openNextStep(
  { scope, actor }: Context,
  stored: StoredRequest,
  step: StoredStep,
): Promise<StoredRequest> {
  const { request, steps } = stored;
  const holders = holdersOf(step);
  await saveOpenedStep(scope, { request, step, holders });
  return {
    ...stored,
    steps: steps.with(request.currentStep - 1, step),
    inInbox: holders.some(({ approver }) => approver === actor.id),
  };
}

/** Checks that this caller may take this action on this version, and works out where it leads. */
function planTransition(
  { actor, now }: Context,
  stored: StoredRequest,
  { action, version, comment }: ActionCommand,
): Transition {
  const { request, steps, timeline } = stored;
  const progress = advance(request, action, steps.length);
  if (version !== request.version || !progress) throw alreadyProcessed();
  const byApplicant = action === 'submit' || action === 'withdraw';
  if (relationOf(stored, actor.id) !== (byApplicant ? 'applicant' : 'currentApprover')) {
    throw new Refusal('notYourStep', 'This request is not waiting for you');
  }
  const step = byApplicant ? 0 : request.currentStep;
  const question = questionAfterAction(request.question, action, progress.status);
  return {
    request: { ...request, ...progress, question, version: version + 1 },
    entry: {
      requestId: request.id,
      position: positionAfter(timeline),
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

export function actOnRequest(backend: Backend, actor: Actor, command: ActionCommand): Promise<AnyRequest> {
  return changeRequest(backend, actor, command, {
    expectsDraft: command.action === 'submit',
    async work(context, stored) {
      if (!stored) throw notFound();
      const transition = withReductions(planTransition(context, stored, command), command.reductions);
      const { action, comment } = command;
      if (command.onlyIfClean) await refuseUnlessClean(context.scope, command.id);
      refuseIfAny(commentErrors(action, comment, stored.receiptNotices));
      if (action === 'submit') return view(context, await startRound(context, stored, transition));
      return view(context, await closeStep(context, stored, transition, action));
    },
  });
}
