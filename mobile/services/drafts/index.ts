/** The signed-in user's drafts of every request type: kept on the device first, and sent in order. */
import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { ApiProblem } from '../http';
import { createListeners } from '../listeners';
import type { Vault } from '../receipts/types';
import { type Draft, hasUnsentEdits } from './draft';
import { sendDelete, sendDraft, sendSubmit } from './exchange';
import { readValues } from './reading';
import { type DraftEvent, DraftStore, wipeStore } from './store';
import { Uploader } from './uploader';

interface Desk {
  store: DraftStore;
  uploader: Uploader;
}

let desk: Desk | null = null;
let latestStore: DraftStore | null = null;
const { emit: announce, subscribe } = createListeners<DraftEvent>();

export const subscribeToDrafts = subscribe;

function openDesk(): Desk {
  if (!desk) throw new Error('Drafts are used before openDrafts has finished');
  return desk;
}

async function flush(store: DraftStore, id: string): Promise<void> {
  await store.update(id, { refusal: null });
  await sendDraft(store, id);
  const refusal = store.get(id)?.refusal;
  if (refusal) throw new ApiProblem(refusal.problem);
}

export function draftsAreOpen(): boolean {
  return desk !== null;
}

export async function openDrafts(userId: string): Promise<void> {
  closeDrafts();
  const store: DraftStore = new DraftStore(userId, (event) => {
    if (!store.signal.aborted) announce(event);
  });
  latestStore = store;
  await store.load();
  if (store.signal.aborted) return;
  desk = { store, uploader: new Uploader(store) };
  desk.uploader.sendNow();
  announce({ kind: 'changed' });
}

/** Stops uploading and leaves the drafts on the device, for when that user signs in again. */
export function closeDrafts(): void {
  latestStore?.close();
  desk = null;
  announce({ kind: 'changed' });
}

export function wipeDrafts(userId: string): Promise<void> {
  closeDrafts();
  return wipeStore(userId);
}

export function listDrafts(): Draft[] {
  return desk?.store.all() ?? [];
}

export function findDraft<Type extends RequestType>(type: Type, id: string): Draft<Type> | undefined {
  const draft = desk?.store.get(id);
  return draft?.type === type ? (draft as Draft<Type>) : undefined;
}

export function couldNotStore(id: string): boolean {
  return desk?.store.couldNotWrite(id) ?? false;
}

/** The drafts that hold something the server lacks, which includes input that no field could take. */
export function unsentDraftCount(): number {
  return listDrafts().filter(
    (draft) => hasUnsentEdits(draft) || readValues(draft.type, draft.values).faults.length > 0,
  ).length;
}

export function receiptVault(): Vault {
  return openDesk().store.vault;
}

/**
 * Records what the user typed. `opened` is the draft as the form last saw it: should it have left the
 * device since, its version makes the server report the conflict.
 */
export async function editDraft<Type extends RequestType>(
  opened: Draft<Type>,
  values: Draft<Type>['values'],
): Promise<void> {
  if (!desk) return;
  const draft = desk.store.get(opened.id) ?? opened;
  desk.uploader.sendAfterPause();
  const editedAt = new Date().toISOString();
  await desk.store.put({ ...draft, values, editedAt, revision: draft.revision + 1, refusal: null });
}

/** Puts a request from the server on the device for editing, or takes it off when it is past editing. */
export async function adoptRequest(request: AnyRequest): Promise<void> {
  await desk?.store.adopt(request);
}

export async function acknowledgeConflict(id: string): Promise<void> {
  await desk?.store.update(id, { conflict: null });
}

export function uploadDrafts(): void {
  desk?.uploader.sendNow();
}

/** Sends one draft without waiting for a pause in typing, and gives a refused one another try. */
export function flushDraft(id: string): Promise<void> {
  const { store, uploader } = openDesk();
  return uploader.inTurn(() => flush(store, id));
}

export async function refreshDrafts(): Promise<void> {
  await desk?.uploader.refresh();
}

/** Null when the request had changed elsewhere, so that this device's edits are now a draft of their own. */
export function submitDraft(id: string): Promise<AnyRequest | null> {
  const { store, uploader } = openDesk();
  return uploader.inTurn(async () => {
    await flush(store, id);
    const draft = store.get(id);
    return draft ? sendSubmit(store, draft) : null;
  });
}

/** Deletes a draft here and on the server. Only one that the server never saw can be deleted offline. */
export function discardDraft(type: RequestType, id: string): Promise<void> {
  const { store, uploader } = openDesk();
  return uploader.inTurn(() => sendDelete(store, { type, id }));
}
