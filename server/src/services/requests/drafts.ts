import { type Fields, type TaggedFields, tagFields } from '@expense-approval/core/contracts/fields';
import type { FaultCode } from '@expense-approval/core/contracts/problem';
import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { isEditable } from '@expense-approval/core/rules/approval/status';
import {
  type Content,
  type StoredRequest,
  deleteDraft,
  insertDraft,
  storedDraft,
  updateContent,
} from '../../storage/requests/records';
import { tableOfTakenKey } from '../../storage/statement';
import type { Actor, Backend } from '../backend';
import { Refusal, invalid, notFound } from '../refusal';
import { type ChangeCommand, alreadyProcessed, changeRequest } from './change';
import type { Context, RequestAddress } from './context';
import { kinds } from './kinds';
import { reviewRequest } from './review/review';
import { viewWorkingCopy } from './view';

/** Faults that are not mere incompleteness, which even a draft may not have. */
const refusedInDrafts: readonly FaultCode[] = ['tripNotApproved', 'tooLarge'];

export interface SaveCommand extends ChangeCommand {
  /** The version that the edit builds on; 0 for a new draft. */
  version: number;
  fields: Fields;
}

function completed<Type extends RequestType>(
  { actor, directory }: Context,
  { type, fields }: TaggedFields<Type>,
): TaggedFields<Type> {
  return tagFields(type, kinds[type].complete?.(fields, directory.referenceFor(actor.id)) ?? fields);
}

function newDraft(
  { scope, actor, now }: Context,
  { id, type }: RequestAddress,
  content: Content,
): StoredRequest {
  return storedDraft({
    id,
    orgId: scope.orgId,
    employeeId: actor.id,
    type,
    serial: null,
    status: 'draft',
    version: 1,
    round: 0,
    currentStep: 0,
    chainRoles: null,
    createdAt: now,
    submittedAt: null,
    waitingSince: null,
    batch: null,
    voidedAt: null,
    dismissedAt: null,
    replacedById: null,
    cancelledAt: null,
    question: null,
    reductions: null,
    approvedTotal: null,
    ...content,
  });
}

function edited(stored: StoredRequest, content: Content): StoredRequest {
  const request = { ...stored.request, ...content, version: stored.request.version + 1, dismissedAt: null };
  return { ...stored, request };
}

/** Saves a new draft, or an edit of a draft or a returned request. */
export function saveRequest(backend: Backend, actor: Actor, command: SaveCommand): Promise<AnyRequest> {
  return changeRequest<AnyRequest>(backend, actor, command, {
    expectsDraft: true,
    async work(context, stored, callWith) {
      const request = stored?.request;
      if (request ? request.employeeId !== actor.id : command.version > 0) throw notFound();
      if (request && !isEditable(request.status)) throw alreadyProcessed();
      if (request && request.version !== command.version) {
        throw new Refusal('draftChanged', 'This draft was changed on another device');
      }
      const review = await reviewRequest(
        context,
        command.id,
        completed(context, tagFields(command.type, command.fields)),
      );
      const refused = review.errors.filter(({ code }) => refusedInDrafts.includes(code));
      if (refused.length > 0) throw invalid(refused);
      const { content } = review;
      const saved = stored ? edited(stored, content) : newDraft(context, command, content);
      const answer = await viewWorkingCopy(context, saved, review);
      const write = stored ? updateContent : insertDraft;
      await write(context.scope, { request: saved.request, call: callWith(answer) }).catch((error: Error) => {
        // The id can be taken only by a request that the caller may not read.
        throw tableOfTakenKey(error) === 'requests' ? notFound() : error;
      });
      return answer;
    },
  });
}

export function discardDraft(backend: Backend, actor: Actor, address: RequestAddress): Promise<void> {
  return changeRequest(backend, actor, address, {
    expectsDraft: true,
    async work({ scope }, stored) {
      if (stored?.request.employeeId !== actor.id) throw notFound();
      if (stored.request.status !== 'draft') throw alreadyProcessed();
      await deleteDraft(scope, address);
    },
  });
}
