/** Picked files on their way into a draft. Each is stored as it is first, so that a restart loses none. */
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import { isDocument } from '../receipts/file-types';
import { shrinkPicture } from '../receipts/shrink';
import { type LocalFile, ReadInterrupted, type ReceiptError } from '../receipts/types';
import { filesOf, withoutFile } from './draft-files';
import type { DraftHandle } from './handle';
import { askBeforeLeaving } from './leaving';
import { inOneTab } from './other-tabs';
import type { DraftStore } from './store';
import type { ValuesOf } from './values/values';

/** Says where new files go: on one line, on a line each, or in a leave request's attachment. */
export type PlaceFiles<Type extends RequestType> = (
  values: ValuesOf[Type],
  fileIds: string[],
) => ValuesOf[Type];

/** A decoded photo takes some 50 MB. */
const onePictureAtATime = pLimit(1);
/** Until a file is stored a restart loses it, but each is in memory meanwhile. */
const severalAtATime = pLimit(12);

function markPending(handle: DraftHandle, fileId: string, stage: 'storing' | 'shrinking' | null): void {
  const { [fileId]: _, ...others } = handle.getState().pendingFiles;
  handle.setState({ pendingFiles: stage ? { ...others, [fileId]: stage } : others });
}

export function reportReceiptErrors(handle: DraftHandle, errors: readonly ReceiptError[]): void {
  handle.setState({ receiptErrors: [...new Set([...handle.getState().receiptErrors, ...errors])] });
}

function giveUp(store: DraftStore, handle: DraftHandle, fileId: string, error: ReceiptError): Promise<void> {
  reportReceiptErrors(handle, [error]);
  return store.edit(handle, withoutFile(handle.draft, fileId));
}

/** Only a fault of the picture itself takes it off the draft. Anything else throws, and leaves the original. */
async function shrinkOriginal(store: DraftStore, handle: DraftHandle, fileId: string): Promise<void> {
  const original = await store.originals.find(fileId);
  // Another tab, or the run before this one, got that far.
  if (original && !(await store.receipts.find(fileId))) {
    const shrunk = await shrinkPicture(original).catch((error: unknown) => {
      if (error instanceof ReadInterrupted) throw error;
    });
    if (store.signal.aborted) return;
    await (shrunk ? store.receipts.keep(fileId, shrunk) : giveUp(store, handle, fileId, 'unreadable'));
  }
  await store.originals.remove([fileId]);
}

/** Turns a picture's original into the receipt that is uploaded. Answers false if that needs another try. */
export async function prepareFile(store: DraftStore, handle: DraftHandle, fileId: string): Promise<boolean> {
  markPending(handle, fileId, 'shrinking');
  const isDone = await onePictureAtATime(() =>
    inOneTab(fileId, () => shrinkOriginal(store, handle, fileId)),
  ).then(
    () => true,
    () => false,
  );
  markPending(handle, fileId, null);
  store.announce({ kind: 'edited', handle });
  return isDone;
}

/** The draft names the files at once. Resolves when each has had its turn at being prepared. */
export async function attachFiles<Type extends RequestType>(
  store: DraftStore,
  handle: DraftHandle<Type>,
  files: readonly LocalFile[],
  place: PlaceFiles<Type>,
): Promise<void> {
  const picked = files.map((file) => ({ file, fileId: randomUUID() }));
  const fileIds = picked.map(({ fileId }) => fileId);
  for (const fileId of fileIds) markPending(handle, fileId, 'storing');
  void store.edit(handle, place(handle.draft.values, fileIds));
  // All are stored before any is shrunk, which takes far longer.
  const stored = severalAtATime.map(picked, ({ file, fileId }) => {
    const vault = isDocument(file.mime) ? store.receipts : store.originals;
    return vault.keep(fileId, file).catch(() => giveUp(store, handle, fileId, 'notStored'));
  });
  await askBeforeLeaving(stored);
  const prepared = await Promise.all(fileIds.map((fileId) => prepareFile(store, handle, fileId)));
  if (prepared.includes(false)) reportReceiptErrors(handle, ['notStored']);
}

/** Takes up the pictures that the last run of the app did not get to. */
export async function resumePreparing(store: DraftStore): Promise<void> {
  const unprepared = new Set(await store.originals.list().catch(() => []));
  for (const handle of store.all())
    for (const fileId of filesOf(handle.draft))
      if (unprepared.has(fileId)) void prepareFile(store, handle, fileId);
}
