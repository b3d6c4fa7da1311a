import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Vault } from '../receipts/types';
import { vaultOf } from '../receipts/vault';
import { type Draft, draftFormat, draftOfRequest, filesOf, hasUnsentEdits } from './draft';
import { watchOtherTabs } from './other-tabs';
import { serialQueue } from './serial-queue';

export type DraftEvent =
  | { kind: 'changed' }
  | { kind: 'answered'; request: AnyRequest }
  | { kind: 'forked'; originalId: string; copy: Draft }
  | { kind: 'deleted'; draft: Pick<Draft, 'type' | 'id'> };

/** Shared by every store, so that loading or wiping comes after the writes of a store just closed. */
const inOrder = serialQueue();

function prefixOf(userId: string): string {
  return `draft/${userId}/`;
}

async function storedKeys(userId: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(userId)));
}

/** Null for a damaged record or a later release's, which is left where it is. */
function decode(text: string | null): Draft | null {
  try {
    const draft = JSON.parse(text ?? '') as Draft;
    return draft.format === draftFormat ? draft : null;
  } catch {
    return null;
  }
}

export function wipeStore(userId: string): Promise<void> {
  return inOrder(async () => {
    await AsyncStorage.multiRemove(await storedKeys(userId));
    const vault = vaultOf(userId);
    await vault.remove(await vault.list());
  });
}

/** One user's drafts: held in memory, and written through to one storage key each. */
export class DraftStore {
  readonly vault: Vault;
  private readonly drafts = new Map<string, Draft>();
  private readonly unwritten = new Set<string>();
  private readonly failedWrites = new Set<string>();
  private readonly closing = new AbortController();

  constructor(
    private readonly userId: string,
    readonly announce: (event: DraftEvent) => void,
  ) {
    this.vault = vaultOf(userId);
    watchOtherTabs((key, text) => this.takeOver(key, text), this.signal);
  }

  /** Aborts when the user signs out. */
  get signal(): AbortSignal {
    return this.closing.signal;
  }

  async load(): Promise<void> {
    const entries = await inOrder(async () => AsyncStorage.multiGet(await storedKeys(this.userId)));
    const drafts = entries.flatMap(([, text]) => decode(text) ?? []);
    for (const draft of drafts) this.drafts.set(draft.id, draft);
    // A record that could not be read may name any of the files.
    if (drafts.length === entries.length) await this.dropUnusedFiles();
  }

  close(): void {
    this.closing.abort();
  }

  all(): Draft[] {
    return [...this.drafts.values()];
  }

  get(id: string): Draft | undefined {
    return this.drafts.get(id);
  }

  couldNotWrite(id: string): boolean {
    return this.failedWrites.has(id);
  }

  /** Takes effect at once, and resolves when it is stored or has been marked as not stored. */
  put(draft: Draft): Promise<void> {
    if (this.signal.aborted) return Promise.resolve();
    this.drafts.set(draft.id, draft);
    return this.write(draft.id);
  }

  async update(id: string, changes: Partial<Draft>): Promise<void> {
    const draft = this.get(id);
    if (draft) await this.put({ ...draft, ...changes });
  }

  async remove(id: string): Promise<void> {
    const draft = this.get(id);
    if (!draft || this.signal.aborted) return;
    this.drafts.delete(id);
    await this.write(id);
    await this.dropUnusedFiles(filesOf(draft));
  }

  /** Follows the server's copy of a request, unless this device knows as much or more. */
  async adopt(request: AnyRequest): Promise<void> {
    const known = this.get(request.id);
    if (known && (hasUnsentEdits(known) || known.version >= request.version)) return;
    const draft = draftOfRequest(request);
    await (draft ? this.put(draft) : this.remove(request.id));
  }

  /** Follows another tab's write, so that neither tab writes its older copy over the other's. */
  private takeOver(key: string, text: string | null): void {
    const prefix = prefixOf(this.userId);
    if (!key.startsWith(prefix)) return;
    const id = key.slice(prefix.length);
    const [ours, theirs] = [this.get(id), decode(text)];
    if (ours && theirs && hasUnsentEdits(ours) && theirs.revision < ours.revision) {
      // That tab was uploading while this one typed. At revision 0 it took another device's copy instead.
      const { values, revision, editedAt } = ours;
      return void this.put(theirs.revision === 0 ? ours : { ...theirs, values, revision, editedAt });
    }
    if (theirs) this.drafts.set(id, theirs);
    else this.drafts.delete(id);
    this.announce({ kind: 'changed' });
  }

  private write(id: string): Promise<void> {
    this.unwritten.add(id);
    this.announce({ kind: 'changed' });
    return inOrder(async () => {
      // Of several edits that queued up, the first turn writes the latest.
      if (!this.unwritten.delete(id)) return;
      const key = prefixOf(this.userId) + id;
      const draft = this.get(id);
      try {
        await (draft ? AsyncStorage.setItem(key, JSON.stringify(draft)) : AsyncStorage.removeItem(key));
        if (this.failedWrites.delete(id)) this.announce({ kind: 'changed' });
      } catch {
        this.failedWrites.add(id);
        this.announce({ kind: 'changed' });
      }
    });
  }

  private async dropUnusedFiles(candidates?: readonly string[]): Promise<void> {
    const used = new Set(this.all().flatMap(filesOf));
    try {
      await this.vault.remove((candidates ?? (await this.vault.list())).filter((id) => !used.has(id)));
    } catch {
      // Only space is at stake, and the next start tries again.
    }
  }
}
