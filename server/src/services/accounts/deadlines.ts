/** Stored moments, read so that a clock which was set back stretches no lockout, code or permission. */
import { millisecondsInMinute } from 'date-fns/constants';

/** Servers' clocks may differ by this much. */
const skewMilliseconds = millisecondsInMinute;

/** Whether a deadline that was set `minutes` ahead has yet to come. */
export function isStillAhead(
  deadline: Date | null | undefined,
  now: Date,
  minutes: number,
): deadline is Date {
  const left = (deadline?.getTime() ?? 0) - now.getTime();
  return left > 0 && left <= minutes * millisecondsInMinute + skewMilliseconds;
}

export function pastMoments(moments: number[], now: Date): number[] {
  return moments.filter((moment) => moment <= now.getTime() + skewMilliseconds);
}

export function secondsUntil(moment: number, now: Date): number {
  return Math.ceil((moment - now.getTime()) / 1000);
}
