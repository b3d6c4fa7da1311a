/** A browser's tabs share one storage. A phone's app has one window, and so nothing to share. */

/** Tells of each key that another tab writes, or removes (null), until the signal aborts. */
export function watchOtherTabs(
  _onWrite: (key: string, text: string | null) => void,
  _until: AbortSignal,
): void {}

/** Waits until no other tab is working on the draft or file with that id. */
export function inOneTab<Result>(_id: string, task: () => Promise<Result>): Promise<Result> {
  return task();
}
