import { createListeners } from './listeners';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

const toasts = createListeners<Toast>();

export const subscribeToToasts = toasts.subscribe;

/** A short message that outlives the screen that raised it. */
export function showToast(message: string, action?: Toast['action']): void {
  toasts.emit({ message, action });
}

/** Where the content of each screen in view ends, from the top of the window. The last one is the topmost. */
let contentEnds: readonly { y: number }[] = [];
const contentEndChanges = createListeners();

export const subscribeToContentEnd = contentEndChanges.subscribe;

/** Not above zero while no screen has been laid out. */
export function contentEnd(): number {
  return contentEnds.at(-1)?.y ?? 0;
}

/** Keeps toasts above a screen's bars and its keyboard, until the returned function is called. */
export function keepToastsAbove(y: number): () => void {
  const end = { y };
  contentEnds = [...contentEnds, end];
  contentEndChanges.emit();
  return () => {
    contentEnds = contentEnds.filter((other) => other !== end);
    contentEndChanges.emit();
  };
}
