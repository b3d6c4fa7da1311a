import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import type { Vault } from '../receipts/types';
import { vaultOf } from '../receipts/vault';
import {
  type ConflictCause,
  type Draft,
  draftFrom,
  draftOfRequest,
  hasEnteredEdits,
  hasFaults,
  hasUnsentEdits,
  isUntouched,
} from './draft';
import { filesOf } from './draft-files';
import { DraftHandle, type Ending } from './handle';
import { watchOtherTabs } from './other-tabs';
import { decodeDraft, encodeDraft } from './stored-format';
import type { ValuesOf } from './values/values';

export type DraftEvent =
  | { kind: 'changed' }
  | { kind: 'edited' | 'removedByOtherTab'; handle: DraftHandle }
  | { kind: 'answered'; request: AnyRequest }
  | { kind: 'forked' | 'deleted' | 'receiptRead'; id: string };

/** Shared by every store, so that loading or wiping comes after the writes of a store just closed. */
const inOrder = pLimit(1);

function prefixOf(userId: string): string {
  return `draft/${userId}/`;
}

async function storedKeys(userId: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(userId)));
}

export function wipeStore(userId: string): Promise<void> {
  return inOrder(async () => {
    await AsyncStorage.multiRemove(await storedKeys(userId));
    for (const vault of [vaultOf(userId, 'receipts'), vaultOf(userId, 'originals')])
      await vault.remove(await vault.list());
  });
}

/** One user's drafts: held in memory, and written through to one storage key each. */
export class DraftStore {
  /** Files that are ready to upload. */
  readonly receipts: Vault;
  /** Pictures as they were picked, until they are shrunk. They may carry a location, and are never sent. */
  readonly originals: Vault;
  private readonly handles = new Map<string, DraftHandle>();
  private readonly unwritten = new Set<string>();
  private readonly closing = new AbortController();

  constructor(
    readonly userId: string,
    readonly announce: (event: DraftEvent) => void,
  ) {
    this.receipts = vaultOf(userId, 'receipts');
    this.originals = vaultOf(userId, 'originals');
    watchOtherTabs((key, text) => this.followOtherTab(key, text), this.signal);
  }

  /** Aborts when the user signs out. */
  get signal(): AbortSignal {
    return this.closing.signal;
  }

  async load(): Promise<void> {
    const entries = await inOrder(async () => AsyncStorage.multiGet(await storedKeys(this.userId)));
    const drafts = entries.flatMap(([, text]) => decodeDraft(text) ?? []);
    for (const draft of drafts) this.handles.set(draft.id, new DraftHandle(draft));
    // A record that could not be read may name any of the files.
    if (drafts.length === entries.length) await this.dropUnusedFiles();
  }

  close(): void {
    this.closing.abort();
  }

  all(): DraftHandle[] {
    return [...this.handles.values()];
  }

  get(id: string): DraftHandle | undefined {
    return this.handles.get(id);
  }

  /** Takes effect at once, and resolves when it is stored or has been marked as not stored. */
  async update(handle: DraftHandle, changes: Partial<Draft> = {}): Promise<void> {
    if (this.signal.aborted) return;
    handle.setState({ draft: { ...handle.draft, ...changes } });
    if (isUntouched(handle.draft) || handle.getState().ending) return;
    this.handles.set(handle.draft.id, handle);
    await this.write(handle.draft.id);
  }

  /** Records an edit. One to a request that another device has submitted or deleted starts a new draft. */
  async edit<Type extends RequestType>(handle: DraftHandle<Type>, values: ValuesOf[Type]): Promise<void> {
    const { draft, ending } = handle.getState();
    if (ending && !ending.elsewhere) return;
    const editedAt = new Date().toISOString();
    const stored = this.update(handle, { values, editedAt, revision: draft.revision + 1, refusal: null });
    this.announce({ kind: 'edited', handle });
    await (ending ? this.fork(handle, ending.how) : stored);
  }

  /** Records what was filled in from receipts. A file that the server has refused is not tried again for that. */
  async fill(handle: DraftHandle<'expense'>, values: ValuesOf['expense']): Promise<void> {
    const { draft } = handle;
    const revision = draft.revision + 1;
    const stored = this.update(handle, {
      values,
      revision,
      filledRevision: hasEnteredEdits(draft) ? undefined : revision,
      refusal: draft.refusal?.fileId ? draft.refusal : null,
    });
    this.announce({ kind: 'edited', handle });
    await stored;
  }

  /** Moves this device's values to a new draft, and leaves the request as another device has it. */
  async fork(handle: DraftHandle, conflict: ConflictCause, id: string = randomUUID()): Promise<void> {
    if (this.signal.aborted) return;
    const { id: originalId, type, values, uploadedFileIds, serverFiles } = handle.draft;
    const copy =
      this.get(id)?.draft ??
      draftFrom({ id, type, values, uploadedFileIds, serverFiles, revision: 1, conflict });
    if (this.get(originalId) === handle) this.handles.delete(originalId);
    handle.setState({ draft: copy, ending: null });
    this.announce({ kind: 'forked', id: originalId });
    await this.update(handle);
    // The original's record goes only once the copy is safe.
    if (!handle.getState().storageFailed) await this.write(originalId);
    this.announce({ kind: 'edited', handle });
  }

  /** Takes a draft off the device. Its form, if one is open, goes on showing it. */
  async end(handle: DraftHandle, ending: Ending): Promise<void> {
    if (this.signal.aborted) return;
    const { draft } = handle;
    this.handles.delete(draft.id);
    handle.setState({ ending, upload: null });
    if (ending.how === 'deleted') this.announce({ kind: 'deleted', id: draft.id });
    await this.write(draft.id);
    // An open form may yet keep what was deleted elsewhere, so those files wait for the next start.
    if (!ending.elsewhere) await this.dropUnusedFiles(filesOf(draft));
  }

  /** Follows the server's copy of a request, unless this device knows as much or more. */
  async follow(handle: DraftHandle, request: AnyRequest): Promise<void> {
    const { draft, ending } = handle.getState();
    if (ending || draft.id !== request.id || hasUnsentEdits(draft) || draft.version > request.version) return;
    if (draft.version === request.version) {
      if (draft.serverFiles.length < request.files.length)
        await this.update(handle, { serverFiles: request.files });
      return;
    }
    const newer = draftOfRequest(request);
    if (hasFaults(draft)) return this.fork(handle, newer ? 'edited' : 'submitted');
    if (newer) return this.update(handle, newer);
    await this.end(handle, { how: 'submitted', number: request.number ?? '', elsewhere: !draft.submitting });
  }

  /** So that neither tab writes its older copy over the other's. */
  private followOtherTab(key: string, text: string | null): void {
    const prefix = prefixOf(this.userId);
    if (!key.startsWith(prefix)) return;
    const id = key.slice(prefix.length);
    const [handle, theirs] = [this.get(id), decodeDraft(text)];
    if (handle && theirs && hasUnsentEdits(handle.draft) && theirs.revision < handle.draft.revision) {
      // That tab was uploading while this one typed. At revision 0 it took another device's copy instead.
      const { values, revision, editedAt } = handle.draft;
      return void this.update(handle, theirs.revision === 0 ? {} : { ...theirs, values, revision, editedAt });
    }
    if (handle && theirs) handle.setState({ draft: theirs });
    else if (theirs) this.handles.set(id, new DraftHandle(theirs));
    else if (handle) {
      this.handles.delete(id);
      // That tab has dealt with the edits, whether it submitted them, deleted them or moved them to a copy.
      handle.setState({ draft: { ...handle.draft, sentRevision: handle.draft.revision, saving: null } });
      this.announce({ kind: 'removedByOtherTab', handle });
    }
    this.announce({ kind: 'changed' });
  }

  private write(id: string): Promise<void> {
    this.unwritten.add(id);
    this.announce({ kind: 'changed' });
    return inOrder(async () => {
      // Of several edits that queued up, the first turn writes the latest.
      if (!this.unwritten.delete(id)) return;
      const key = prefixOf(this.userId) + id;
      const handle = this.get(id);
      let storageFailed = false;
      try {
        await (handle ? AsyncStorage.setItem(key, encodeDraft(handle.draft)) : AsyncStorage.removeItem(key));
      } catch {
        storageFailed = true;
      }
      if (handle && handle.getState().storageFailed !== storageFailed) handle.setState({ storageFailed });
    });
  }

  private async dropUnusedFiles(candidates?: readonly string[]): Promise<void> {
    try {
      for (const vault of [this.receipts, this.originals]) {
        const fileIds = candidates ?? (await vault.list());
        // After the list, since another tab may have picked files meanwhile.
        const used = new Set(this.all().flatMap(({ draft }) => filesOf(draft)));
        await vault.remove(fileIds.filter((id) => !used.has(id)));
      }
    } catch {
      // Only space is at stake, and the next start tries again.
    }
  }
}
