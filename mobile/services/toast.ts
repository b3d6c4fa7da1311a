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
