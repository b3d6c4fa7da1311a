import pLimit, { type LimitFunction } from 'p-limit';
import { isOnline, subscribeToConnectivity } from '../connectivity';
import { refreshDraft, sendDraft } from './calls';
import { hasUnsentEdits, isWaiting } from './draft';
import { filesOf } from './draft-files';
import type { DraftHandle } from './handle';
import { inOneTab } from './other-tabs';
import type { DraftStore } from './store';

const typingPauseMs = 1500;
const firstRetryMs = 2000;
const longestRetryMs = 60_000;

/** One draft's calls, in order. No draft waits for another. */
class DraftQueue {
  private readonly oneAtATime: LimitFunction = pLimit(1);
  private uploads = new AbortController();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isSending = false;
  private failures = 0;

  constructor(
    private readonly store: DraftStore,
    private readonly handle: DraftHandle,
  ) {
    handle.subscribe(() => {
      const { draft, upload } = handle.getState();
      if (upload && !filesOf(draft).includes(upload.fileId)) this.cancelUploads();
    });
  }

  /** The task's signal aborts when the draft's uploads are cancelled. */
  run<Result>(task: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
    const { signal } = this.uploads;
    return this.oneAtATime(() => inOneTab(this.handle.draft.id, () => task(signal)));
  }

  /** Stops the file in flight, and the sending that waits behind it. */
  cancelUploads(): void {
    clearTimeout(this.timer);
    this.uploads.abort();
    this.uploads = new AbortController();
    this.handle.setState({ upload: null });
  }

  sendNow(): void {
    this.sendIn(0);
  }

  sendAfterPause(): void {
    this.sendIn(typingPauseMs);
  }

  private sendIn(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.canSend()) this.timer = setTimeout(() => void this.send(), delayMs);
  }

  private canSend(): boolean {
    const { draft, ending } = this.handle.getState();
    return isWaiting(draft) && !ending && isOnline() && !this.store.signal.aborted;
  }

  private async send(): Promise<void> {
    if (this.isSending || !this.canSend()) return;
    this.isSending = true;
    const { signal } = this.uploads;
    const failed = await this.run(() => sendDraft(this.store, this.handle, signal)).then(
      () => false,
      () => !signal.aborted,
    );
    this.isSending = false;
    this.failures = failed ? this.failures + 1 : 0;
    this.sendIn(failed ? Math.min(firstRetryMs * 2 ** (this.failures - 1), longestRetryMs) : typingPauseMs);
  }
}

/** Decides when drafts go to the server. Everything that talks to it about a draft goes through its queue. */
export class DraftSync {
  private readonly queues = new WeakMap<DraftHandle, DraftQueue>();

  constructor(private readonly store: DraftStore) {
    const unsubscribe = subscribeToConnectivity((online) => {
      if (!online) return;
      this.sendAll();
      void this.refreshAll();
    });
    store.signal.addEventListener('abort', () => {
      unsubscribe();
      for (const handle of store.all()) this.queueOf(handle).cancelUploads();
    });
  }

  queueOf(handle: DraftHandle): DraftQueue {
    const queue = this.queues.get(handle) ?? new DraftQueue(this.store, handle);
    this.queues.set(handle, queue);
    return queue;
  }

  sendAll(): void {
    for (const handle of this.store.all()) this.queueOf(handle).sendNow();
  }

  /** A failure changes nothing: the next look at the draft asks again. */
  async refresh(handle: DraftHandle): Promise<void> {
    if (!isOnline() || hasUnsentEdits(handle.draft)) return;
    await this.queueOf(handle)
      .run(() => refreshDraft(this.store, handle))
      .catch(() => undefined);
  }

  /** So that a draft that was submitted or deleted elsewhere does not linger here. */
  async refreshAll(): Promise<void> {
    await Promise.all(this.store.all().map((handle) => this.refresh(handle)));
  }
}
