import type { Fields } from '@expense-approval/core/contracts/fields';
import type { FaultCode } from '@expense-approval/core/contracts/problem';
import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import { isEditable } from '@expense-approval/core/rules/status';
import type { Scope } from '../../storage/database';
import { lockApplicant } from '../../storage/locks';
import {
  type Content,
  type Dossier,
  type RequestRow,
  deleteDraft,
  insertDraft,
  updateContent,
} from '../../storage/requests/records';
import type { Actor, Backend } from '../backend';
import { Refusal, invalid, notFound } from '../refusal';
import { type ChangeOrder, alreadyProcessed, change, refusingTakenKey } from './change';
import { type Call, examine } from './examine';
import { kinds } from './kinds';
import type { RequestAddress } from './read';
import { viewWorkingCopy } from './view';

/** Faults that are not mere incompleteness, which even a draft may not have. */
const refusedInDrafts: readonly FaultCode[] = ['tripNotApproved', 'tooLarge'];

export interface SaveOrder extends ChangeOrder {
  /** The version that the edit builds on; 0 for a new draft. */
  version: number;
  fields: Fields;
}

function ownLock(actor: Actor): (scope: Scope) => Promise<unknown[]> {
  return (scope) => lockApplicant(scope, { employeeId: actor.id });
}

async function createDraft(
  { scope, actor, now }: Call,
  { id, type }: RequestAddress,
  content: Content,
): Promise<Dossier> {
  const request: RequestRow = {
    id,
    orgId: scope.orgId,
    employeeId: actor.id,
    type,
    serial: null,
    status: 'draft',
    version: 1,
    round: 0,
    currentStep: 0,
    route: null,
    createdAt: now,
    submittedAt: null,
    waitingSince: null,
    exportBatch: null,
    exportedAt: null,
    dismissedAt: null,
    ...content,
  };
  // The id can be taken only by a request that the caller may not read.
  await refusingTakenKey(insertDraft(scope, request), notFound);
  return {
    request,
    submitted: null,
    inInbox: null,
    revision: actor.revision,
    actions: [],
  };
}

async function rewrite({ scope }: Call, dossier: Dossier, content: Content): Promise<Dossier> {
  const request = { ...dossier.request, ...content, version: dossier.request.version + 1, dismissedAt: null };
  await updateContent(scope, request);
  return { ...dossier, request };
}

/** Saves a new draft, or an edit of a draft or a returned request. */
export function saveRequest(backend: Backend, actor: Actor, order: SaveOrder): Promise<AnyRequest> {
  return change(backend, actor, order, ownLock(actor), async (call, dossier) => {
    const stored = dossier?.request;
    if (stored ? stored.employeeId !== actor.id : order.version > 0) throw notFound();
    if (stored && !isEditable(stored.status)) throw alreadyProcessed();
    if (stored && stored.version !== order.version) {
      throw new Refusal('draftChanged', 'This draft was changed on another device');
    }
    const fields =
      kinds[order.type].complete?.(order.fields, call.directory.referenceFor(actor.id)) ?? order.fields;
    const examination = await examine(call, order.type, order.id, fields);
    const refused = examination.errors.filter(({ code }) => refusedInDrafts.includes(code));
    if (refused.length > 0) throw invalid(refused);
    const { content } = examination;
    const saved = await (dossier ? rewrite(call, dossier, content) : createDraft(call, order, content));
    return viewWorkingCopy(call, saved, examination);
  });
}

export function discardDraft(backend: Backend, actor: Actor, address: RequestAddress): Promise<void> {
  return change(backend, actor, address, ownLock(actor), async ({ scope }, dossier) => {
    if (dossier?.request.employeeId !== actor.id) throw notFound();
    if (dossier.request.status !== 'draft') throw alreadyProcessed();
    await deleteDraft(scope, address);
  });
}
