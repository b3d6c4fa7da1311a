/** The signed-in user's drafts of every request type: kept on the device first, then sent, each by itself. */
import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { Platform } from 'react-native';
import { isOnline } from '../connectivity';
import { ApiProblem } from '../http';
import { createListeners } from '../listeners';
import { pickReceipts } from '../receipts/capture';
import type { ReceiptSource } from '../receipts/pick';
import type { LocalFile, SizedFile } from '../receipts/types';
import { type PlaceFiles, attachFiles, reportReceiptErrors, resumePreparing } from './attachments';
import { refreshDraft, sendDelete, sendDraft, sendSubmit } from './calls';
import { attachPendingPhoto, withCameraNoted } from './camera-recovery';
import {
  type Draft,
  draftFrom,
  draftOfRequest,
  hasFaults,
  hasUnsentEdits,
  isUntouched,
  withServerFiles,
} from './draft';
import { withoutFile } from './draft-files';
import type { FillContext } from './filling/fill-claim';
import { ClaimFiller } from './filling/filler';
import { DraftHandle } from './handle';
import { copyOfRequest } from './values/starting-values';
import { type DraftEvent, DraftStore, wipeStore } from './store';
import { DraftSync } from './sync';
import type { ValuesOf } from './values/values';

/** A save or a submit found that another device had edited the draft, which now holds that version. */
export class ChangedElsewhere extends Error {}

let current: { store: DraftStore; sync: DraftSync; filler: ClaimFiller } | null = null;
let latestStore: DraftStore | null = null;
const { emit: announce, subscribe } = createListeners<DraftEvent>();

export const subscribeToDrafts = subscribe;

function requireOpen(): NonNullable<typeof current> {
  if (!current) throw new Error('Drafts are used before openDrafts has finished');
  return current;
}

export function draftsAreOpen(): boolean {
  return current !== null;
}

export async function openDrafts(userId: string): Promise<void> {
  closeDrafts();
  const store: DraftStore = new DraftStore(userId, (event) => {
    if (store.signal.aborted) return;
    if (event.kind === 'changed') filler.wake();
    if (event.kind === 'edited') sync.queueOf(event.handle).sendAfterPause();
    else if (event.kind === 'removedByOtherTab') void sync.refresh(event.handle);
    else announce(event);
  });
  const sync = new DraftSync(store);
  const filler = new ClaimFiller(store);
  latestStore = store;
  await store.load();
  await resumePreparing(store);
  if (store.signal.aborted) return;
  current = { store, sync, filler };
  sync.sendAll();
  announce({ kind: 'changed' });
}

/** Stops uploading and leaves the drafts on the device, for when that user signs in again. */
export function closeDrafts(): void {
  latestStore?.close();
  current = null;
  announce({ kind: 'changed' });
}

export function wipeDrafts(userId: string): Promise<void> {
  closeDrafts();
  return wipeStore(userId);
}

export function listDrafts(): Draft[] {
  return current?.store.all().map(({ draft }) => draft) ?? [];
}

export function findDraft<Type extends RequestType>(type: Type, id: string): DraftHandle<Type> | undefined {
  const handle = current?.store.get(id);
  return handle?.draft.type === type ? (handle as DraftHandle<Type>) : undefined;
}

/** The drafts that hold something the server lacks. */
export function unsentDraftCount(): number {
  return listDrafts().filter((draft) => hasUnsentEdits(draft) || hasFaults(draft)).length;
}

export async function findLocalFile(fileId: string): Promise<LocalFile | null> {
  return (await current?.store.receipts.find(fileId)) ?? null;
}

/** A new draft, which is stored at its first edit. */
export function startDraft<Type extends RequestType>(
  type: Type,
  id: string,
  values: ValuesOf[Type],
): DraftHandle<Type> {
  return new DraftHandle(draftFrom({ id, type, values }));
}

/** A change of an approved request, filled in from it. It too is stored at its first edit. */
export function startChange<Type extends RequestType>(
  type: Type,
  id: string,
  request: AnyRequest,
): DraftHandle<Type> {
  const values = { ...copyOfRequest(request), replacesId: request.id } as ValuesOf[Type];
  return new DraftHandle(draftFrom({ id, type, values, ...withServerFiles(request.files) }));
}

/** Puts a request from the server on the device, if it can be edited. */
export function storeRequest(request: AnyRequest): void {
  const draft = draftOfRequest(request);
  if (draft) void requireOpen().store.update(new DraftHandle(draft));
}

/** Makes the draft `id` from another request's fields and files, and sends it at once. */
export function storeCopy(request: AnyRequest, id: string): void {
  const { store, sync } = requireOpen();
  const handle = startDraft(request.type, id, copyOfRequest(request));
  void store.update(handle, { revision: 1, ...withServerFiles(request.files) });
  sync.queueOf(handle).sendNow();
}

/** The one way to change a draft's values, from its form or from anywhere else. `change` gets the latest. */
export function editDraft<Type extends RequestType>(
  handle: DraftHandle<Type>,
  change: (values: ValuesOf[Type]) => ValuesOf[Type],
): void {
  const values = change(handle.draft.values);
  if (values !== handle.draft.values) void current?.store.edit(handle, values);
}

/** Lets the user pick up to `room` files for a draft, and answers how many. They are prepared also when the form has closed. */
export async function addFiles<Type extends RequestType>(
  handle: DraftHandle<Type>,
  source: ReceiptSource | SizedFile[],
  room: number,
  place: PlaceFiles<Type>,
): Promise<number> {
  const { store } = requireOpen();
  const pick = (): ReturnType<typeof pickReceipts> => pickReceipts(source, room);
  const mayBeEnded = Platform.OS === 'android' && source === 'camera';
  const { files, errors } = await (mayBeEnded ? withCameraNoted(store, handle, place, pick) : pick());
  if (errors.length > 0) reportReceiptErrors(handle, errors);
  if (files.length > 0) void attachFiles(store, handle, files, place);
  return files.length;
}

export function setFillContext(context: FillContext): void {
  current?.filler.setContext(context);
}

/** Answers the draft that has been given a photo taken as the app's last run was ended, if there is one. */
export async function recoverPhoto(): Promise<Draft | undefined> {
  return current ? attachPendingPhoto(current.store).catch(() => undefined) : undefined;
}

export function removeFile(handle: DraftHandle, fileId: string): void {
  editDraft(handle, () => withoutFile(handle.draft, fileId));
}

/** Starts a stuck or refused upload again. */
export function retryUpload(handle: DraftHandle): void {
  const { store, sync } = requireOpen();
  const queue = sync.queueOf(handle);
  queue.cancelUploads();
  void store.update(handle, { refusal: null });
  queue.sendNow();
}

export function acknowledgeConflict(handle: DraftHandle): void {
  void current?.store.update(handle, { conflict: null });
}

export function acknowledgeReceiptErrors(handle: DraftHandle): void {
  handle.setState({ receiptErrors: [] });
}

/** Tells a draft what the server last said of its request; null when it was not found. */
export function followServer(handle: DraftHandle, request: AnyRequest | null): void {
  void (request ? current?.store.follow(handle, request) : current?.sync.refresh(handle));
}

export function uploadDrafts(): void {
  current?.sync.sendAll();
  current?.filler.wake();
}

export async function refreshDrafts(): Promise<void> {
  await current?.sync.refreshAll();
}

/** Stores even an untouched form or one that was deleted elsewhere, and tries a failed write again. */
export async function keepDraft(handle: DraftHandle): Promise<void> {
  const { store } = requireOpen();
  const { draft, ending } = handle.getState();
  await (isUntouched(draft) || ending ? store.edit(handle, draft.values) : store.update(handle));
}

/** Sends without waiting for a pause in typing, and gives a refused draft another try. */
async function flush(store: DraftStore, handle: DraftHandle, signal: AbortSignal): Promise<void> {
  await store.update(handle, { refusal: null });
  await sendDraft(store, handle, signal).catch((error: unknown) => {
    if (!signal.aborted) throw error;
  });
  if (handle.draft.refusal) throw new ApiProblem(handle.draft.refusal.problem);
}

async function refreshOrThrow(store: DraftStore, handle: DraftHandle): Promise<void> {
  const { id, version } = handle.draft;
  await refreshDraft(store, handle);
  if (handle.draft.id === id && handle.draft.version !== version) throw new ChangedElsewhere();
}

async function save(handle: DraftHandle): Promise<void> {
  const { store, sync } = requireOpen();
  await keepDraft(handle);
  if (!isOnline()) return;
  const hasEdits = hasUnsentEdits(handle.draft);
  await sync
    .queueOf(handle)
    .run((signal) => (hasEdits ? flush(store, handle, signal) : refreshOrThrow(store, handle)));
}

/** With nothing to send, it asks whether the server still has this draft. The handle tells how it went. */
export function saveDraft(handle: DraftHandle): Promise<void> {
  return requireOpen().filler.holding(handle, () => save(handle));
}

async function submit(handle: DraftHandle): Promise<void> {
  const { store, sync } = requireOpen();
  await keepDraft(handle);
  const { id, values } = handle.draft;
  await sync.queueOf(handle).run(async (signal) => {
    await flush(store, handle, signal);
    const { draft, ending } = handle.getState();
    if (ending || draft.id !== id || hasUnsentEdits(draft)) return;
    if (draft.values !== values) throw new ChangedElsewhere();
    try {
      await sendSubmit(store, handle);
    } catch (error) {
      if (!(error instanceof ApiProblem) || ![404, 409].includes(error.problem.status)) throw error;
      await refreshOrThrow(store, handle);
      if (!handle.getState().ending) throw error;
    }
  });
}

/** Submits only what the user was looking at: not a conflict's copy, nor a draft that has lost a file since. */
export function submitDraft(handle: DraftHandle): Promise<void> {
  return requireOpen().filler.holding(handle, () => submit(handle));
}

/** Deletes a draft here and on the server. Only one that the server never saw can be deleted offline. */
export async function discardDraft(type: RequestType, id: string): Promise<void> {
  const { store, sync } = requireOpen();
  const handle = store.get(id);
  if (!handle) {
    await sendDelete(store, { type, id });
    return announce({ kind: 'deleted', id });
  }
  const queue = sync.queueOf(handle);
  queue.cancelUploads();
  try {
    await queue.run(async () => {
      if (handle.draft.version > 0 || handle.draft.saving) await sendDelete(store, handle.draft);
      await store.end(handle, { how: 'deleted', elsewhere: false });
    });
  } finally {
    queue.sendAfterPause();
  }
}
