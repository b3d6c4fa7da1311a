import type { FaultCode, FieldError } from '@expense-approval/core/contracts/problem';
import { useEffect, useState } from 'react';

/** A form starts out with these, so they are no mistake until the user tries to submit. */
const omissions: readonly FaultCode[] = [
  'required',
  'linesRequired',
  'receiptRequired',
  'attachmentRequired',
  'reasonRequired',
];

/** "1," is on its way to "1,280", so a fault in what was typed waits for a pause. */
const pauseMs = 800;

/** The errors that the user should see now. One that is showing stays until it is mended. */
export function useShownErrors(
  errors: readonly FieldError[],
  faults: readonly FieldError[],
  showsOmissions: boolean,
): FieldError[] {
  const [pausedOn, setPausedOn] = useState(faults);
  const isSettled = faults.length === 0 && pausedOn.length === 0;
  useEffect(() => {
    if (isSettled) return;
    const timer = setTimeout(() => setPausedOn(faults), pauseMs);
    return () => clearTimeout(timer);
  }, [faults, isSettled]);

  return errors.filter((error) =>
    omissions.includes(error.code)
      ? showsOmissions
      : !faults.includes(error) || pausedOn.some(({ path }) => path === error.path),
  );
}
