import { useEffect } from 'react';
import { isSecondTap } from '@/services/double-tap';
import type * as native from './gesture-root';

function ignoreSecondTaps(): () => void {
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  let isMouse = true;
  let ignoring = false;

  function swallow(event: MouseEvent): void {
    // A click with no count comes from the keyboard or a screen reader.
    if (!ignoring || event.detail === 0) return;
    event.preventDefault();
    event.stopPropagation();
  }

  function begin({ clientX: x, clientY: y, timeStamp: time, detail }: MouseEvent): void {
    ignoring = isSecondTap({ x, y, time, isRepeat: isMouse ? detail > 1 : undefined });
  }

  function onPointerDown(event: PointerEvent): void {
    isMouse = event.pointerType === 'mouse';
    if (!isMouse) begin(event);
  }

  // Only a mouse event counts clicks.
  function onMouseDown(event: MouseEvent): void {
    if (isMouse) begin(event);
    swallow(event);
  }

  window.addEventListener('pointerdown', onPointerDown, options);
  window.addEventListener('mousedown', onMouseDown, options);
  window.addEventListener('click', swallow, options);
  return () => listening.abort();
}

/** A browser handles its own gestures, so the library stays out of the first load. */
export const GestureRoot: typeof native.GestureRoot = function GestureRoot({ children }) {
  useEffect(() => ignoreSecondTaps(), []);
  return children;
};
