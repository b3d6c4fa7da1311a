import { type Reading, noFacts } from '@expense-approval/core/contracts/readings';
import { AppState } from 'react-native';
import { isOnline, subscribeToConnectivity } from '../../connectivity';
import { fetchReading } from '../../receipts/readings';
import { finalAnswer } from '../final-answer';
import type { DraftHandle } from '../handle';
import type { DraftStore } from '../store';
import { type FillContext, fillClaim } from './fill-claim';
import { unreadFilesOf } from './line-state';

const shortestPauseMs = 500;
const longestPauseMs = 15_000;
/** The server reads in about the order of upload, so there is little point in asking past this many unread files. */
const mostUnreadAtOnce = 12;

const noReading: Reading = { ...noFacts, state: 'unreadable', pages: 1 };

function isClaim(handle: DraftHandle): handle is DraftHandle<'expense'> {
  return handle.draft.type === 'expense';
}

function awaitedFiles({ draft: { values, readings, uploadedFileIds } }: DraftHandle<'expense'>): string[] {
  return values.lines
    .flatMap((line) => unreadFilesOf(line, readings))
    .filter((id) => uploadedFileIds.includes(id));
}

/** Fetches the readings of the drafts' receipts and fills the claims in, whether or not their forms are open. */
export class ClaimFiller {
  private context: FillContext | null = null;
  private readonly held = new Set<{ handle: DraftHandle }>();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private changedAt = 0;
  /** A round is under way, or is about to start. */
  private isBusy = false;

  constructor(private readonly store: DraftStore) {
    const unsubscribe = subscribeToConnectivity(() => this.wake());
    store.signal.addEventListener('abort', () => {
      unsubscribe();
      clearTimeout(this.timer);
    });
  }

  setContext(context: FillContext): void {
    this.context = context;
    this.wake();
  }

  /** Something has changed that may bear on a claim. */
  wake(): void {
    this.changedAt = Date.now();
    if (this.isBusy || this.store.signal.aborted) return;
    this.isBusy = true;
    this.runIn(shortestPauseMs);
  }

  /** Leaves a draft as it is while the task runs, so that what is sent is what the applicant saw. */
  async holding(handle: DraftHandle, task: () => Promise<void>): Promise<void> {
    const hold = { handle };
    this.held.add(hold);
    try {
      await task();
    } finally {
      this.held.delete(hold);
      this.wake();
    }
  }

  private runIn(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.run(), delayMs);
  }

  private async run(): Promise<void> {
    const startedAt = Date.now();
    this.isBusy = true;
    // In a browser, this leaves the work to the tab that is in view.
    const claims = AppState.currentState === 'background' ? [] : this.store.all().filter(isClaim);
    for (const handle of claims) {
      // What fails is asked for again in the next round.
      if (isOnline()) await this.fetchReadings(handle).catch(() => undefined);
      this.fill(handle);
    }
    this.isBusy = false;
    if (this.changedAt >= startedAt) return this.wake();
    if (this.store.signal.aborted || !isOnline() || claims.flatMap(awaitedFiles).length === 0) return;
    this.runIn(Math.min(longestPauseMs, shortestPauseMs + (Date.now() - this.changedAt) / 8));
  }

  private async fetchReadings(handle: DraftHandle<'expense'>): Promise<void> {
    let unread = 0;
    for (const fileId of awaitedFiles(handle)) {
      const reading = await fetchReading(fileId, this.store.signal).catch((error: unknown) => {
        finalAnswer(error);
        return noReading;
      });
      if (reading.state === 'pending') {
        if (++unread >= mostUnreadAtOnce) return;
      } else if (this.store.get(handle.draft.id) === handle) {
        void this.store.update(handle, { readings: { ...handle.draft.readings, [fileId]: reading } });
        this.fill(handle);
        this.store.announce({ kind: 'receiptRead', id: handle.draft.id });
      }
    }
  }

  private fill(handle: DraftHandle<'expense'>): void {
    const { draft } = handle;
    const isHeld = [...this.held].some((hold) => hold.handle === handle);
    if (!this.context || isHeld || draft.submitting || this.store.get(draft.id) !== handle) return;
    const values = fillClaim(draft, this.context);
    if (values !== draft.values) void this.store.fill(handle, values);
  }
}
