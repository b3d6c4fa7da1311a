import type { Day } from '@expense-approval/core/calendar';
import type { LeaveFields } from '@expense-approval/core/contracts/fields';
import type { Half } from '@expense-approval/core/contracts/vocabulary';
import { useState } from 'react';
import type { RequestForm } from './useRequestForm';

type Span = Pick<LeaveFields, 'start' | 'end' | 'startHalf'>;

function isOneDay({ start, end }: Span): boolean {
  return start !== null && start === end;
}

/** "Morning" on a one-day request means that half, and not from the morning to the end of the day. */
function impliedEndHalf(span: Span): Half {
  return isOneDay(span) ? span.startHalf : 'full';
}

interface LeaveSpan {
  setStart(start: Day | null): void;
  setEnd(end: Day | null): void;
  setStartHalf(half: Half): void;
  setEndHalf(half: Half): void;
  makeWholeDays(): void;
}

/** A leave request's two ends. What the applicant has not chosen follows from what they have. */
export function useLeaveSpan({ fields, set }: RequestForm<'leave'>): LeaveSpan {
  const [isEndHalfChosen, setEndHalfChosen] = useState(fields.endHalf !== impliedEndHalf(fields));
  // Remembered while a date is half typed, when the fields cannot tell.
  const [wasOneDay, setWasOneDay] = useState(isOneDay(fields));
  if (fields.start && fields.end && wasOneDay !== isOneDay(fields)) setWasOneDay(isOneDay(fields));

  function setDays(days: Partial<Span>): void {
    set({ ...days, endHalf: isEndHalfChosen ? fields.endHalf : impliedEndHalf({ ...fields, ...days }) });
  }

  return {
    setStart(start) {
      const movesEnd = start !== null && (fields.end === null || fields.end < start || wasOneDay);
      setDays(movesEnd ? { start, end: start } : { start });
    },
    setEnd: (end) => setDays({ end }),
    setStartHalf(startHalf) {
      set(isOneDay(fields) ? { startHalf, endHalf: startHalf } : { startHalf });
      if (isOneDay(fields)) setEndHalfChosen(false);
    },
    setEndHalf(endHalf) {
      set({ endHalf });
      setEndHalfChosen(true);
    },
    makeWholeDays() {
      set({ startHalf: 'full', endHalf: 'full' });
      setEndHalfChosen(false);
    },
  };
}
