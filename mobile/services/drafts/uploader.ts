import { isOnline, subscribeToConnectivity } from '../connectivity';
import { hasUnsentEdits, isWaiting } from './draft';
import { refreshDraft, sendDraft } from './exchange';
import { inOneTab } from './other-tabs';
import { type SerialQueue, serialQueue } from './serial-queue';
import type { DraftStore } from './store';

const typingPauseMs = 1500;
const firstRetryMs = 2000;
const longestRetryMs = 60_000;

/** Decides when drafts go to the server. Everything that talks to it about a draft takes its turn here. */
export class Uploader {
  private readonly queue = serialQueue();
  readonly inTurn: SerialQueue = (task) => this.queue(() => inOneTab(task));
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failedRounds = 0;

  constructor(private readonly store: DraftStore) {
    const unsubscribe = subscribeToConnectivity((online) => {
      if (!online) return;
      this.sendNow();
      void this.refresh();
    });
    store.signal.addEventListener('abort', () => {
      unsubscribe();
      clearTimeout(this.timer);
    });
  }

  sendNow(): void {
    this.sendIn(0);
  }

  sendAfterPause(): void {
    this.sendIn(typingPauseMs);
  }

  /** Brings drafts with nothing to send up to date, so that one submitted elsewhere does not linger here. */
  async refresh(): Promise<void> {
    await this.forEachDraft(async (id) => {
      const draft = this.store.get(id);
      if (draft && !hasUnsentEdits(draft)) await refreshDraft(this.store, draft);
    });
  }

  private sendIn(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.store.signal.aborted) this.timer = setTimeout(() => void this.sendAll(), delayMs);
  }

  private async sendAll(): Promise<void> {
    const wentWell = await this.forEachDraft((id) => sendDraft(this.store, id));
    this.failedRounds = wentWell ? 0 : this.failedRounds + 1;
    if (!isOnline() || !this.store.all().some(isWaiting)) return;
    if (wentWell) this.sendAfterPause();
    else this.sendIn(Math.min(firstRetryMs * 2 ** (this.failedRounds - 1), longestRetryMs));
  }

  /** One draft's failure does not keep the others back. Answers whether there was none. */
  private async forEachDraft(task: (id: string) => Promise<void>): Promise<boolean> {
    let wentWell = true;
    for (const { id } of this.store.all()) {
      if (!isOnline() || this.store.signal.aborted) break;
      await this.inTurn(() => task(id)).catch(() => (wentWell = false));
    }
    return wentWell;
  }
}
