import type { Problem } from '@expense-approval/core/contracts/problem';
import { Unreachable, callApi } from '../http';
import type { LocalFile } from '../receipts/types';
import { finalAnswer } from './final-answer';
import type { DraftHandle } from './handle';

/** How long an upload may show no progress before the user is offered a way out. */
const stuckAfterMs = 10_000;
/** And before it starts again by itself. A weak connection can take this long to drain its buffers. */
const restartAfterMs = 180_000;

/** Sends one of a draft's files, and keeps the handle's `upload` current. Answers the server's refusal, if any. */
export async function uploadDraftFile(
  handle: DraftHandle,
  fileId: string,
  file: LocalFile,
  signal: AbortSignal,
): Promise<Problem | null> {
  const attempt = new AbortController();
  const abort = (): void => attempt.abort();
  let timers: ReturnType<typeof setTimeout>[] = [];
  let percent = 0;
  const show = (isStuck: boolean): void => handle.setState({ upload: { fileId, percent, isStuck } });

  function restartTimers(): void {
    timers.forEach(clearTimeout);
    timers = [setTimeout(() => show(true), stuckAfterMs), setTimeout(abort, restartAfterMs)];
  }

  function onProgress(fraction: number): void {
    restartTimers();
    percent = Math.floor(fraction * 100);
    show(false);
  }

  const { upload: previous } = handle.getState();
  show(previous?.fileId === fileId && previous.isStuck);
  restartTimers();
  signal.addEventListener('abort', abort);
  if (signal.aborted) abort();
  let refusal: Problem | null = null;
  try {
    await callApi('POST', '/files', { upload: { id: fileId, file, onProgress }, signal: attempt.signal });
  } catch (error) {
    if (!signal.aborted) show(true);
    refusal = finalAnswer(attempt.signal.aborted ? new Unreachable(true) : error);
  } finally {
    timers.forEach(clearTimeout);
    signal.removeEventListener('abort', abort);
  }
  handle.setState({ upload: null });
  return refusal;
}
