/** By `KeyboardEvent.key`, with letters in lower case. A handler that answers false leaves the key its usual effect. */
export type KeyHandlers = Record<string, (() => unknown) | undefined>;

/** Keyboard shortcuts of the screen in view, at a desk. Only a browser has them. */
export function useKeys(_handlers: KeyHandlers): void {}

/** Whether this device takes shortcuts, and the way to change that. Null where there can be none. */
export function useKeysSetting(): { isOn: boolean; toggle(): void } | null {
  return null;
}
