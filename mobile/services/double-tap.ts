/**
 * A double tap does one thing. Its second half would press the same control again, or whatever the first half
 * put under the finger, so `GestureRoot` keeps it from every control.
 */

const doubleTapMs = 400;
const doubleTapPoints = 32;

interface Tap {
  x: number;
  y: number;
  /** By the event's own clock, which a busy app does not delay. */
  time: number;
  /** The system's word on whether a click is part of a double click. A touch has none. */
  isRepeat?: boolean;
}

let latest: Tap | undefined;
/** The latest tap, if it did something. */
let acted: Tap | undefined;

function follows(tap: Tap, first: Tap): boolean {
  const isNear = Math.hypot(tap.x - first.x, tap.y - first.y) <= doubleTapPoints;
  return isNear && (tap.isRepeat ?? tap.time - first.time <= doubleTapMs);
}

/** Takes note of a tap as it begins, and answers whether it is to be ignored. */
export function isSecondTap(tap: Tap): boolean {
  if (acted && follows(tap, acted)) return true;
  latest = tap;
  acted = undefined;
  return false;
}

/** Wraps a control's handler, so that the second half of a double tap on it is ignored. */
export function singleTap<Args extends unknown[]>(handler: (...args: Args) => void): (...args: Args) => void {
  return (...args) => {
    acted = latest;
    handler(...args);
  };
}
