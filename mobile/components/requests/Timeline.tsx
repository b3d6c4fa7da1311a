import type { RequestDetail } from '@expense-approval/core/contracts/requests';
import type { SkippedStep } from '@expense-approval/core/contracts/route';
import type { ReactNode } from 'react';
import { useStops } from './stops';
import { Trail, type Stop } from './Trail';

/** What has happened in every round, then the steps still to come. A skipped step shows where it was passed. */
export function Timeline({ request }: { request: RequestDetail }): ReactNode {
  const { type, timeline, route, currentStep, waitingOn } = request;
  const { skippedBefore, open, done } = useStops(type);
  const stops: Stop[] = [];
  let skipped: SkippedStep[] = [];

  for (const entry of timeline) {
    stops.push(done(entry));
    if (entry.action === 'submit') skipped = entry.skipped ?? [];
    if (entry.action === 'submit' || entry.action === 'approve')
      stops.push(...skippedBefore(entry.step + 1, skipped));
  }
  if (waitingOn) {
    [waitingOn, ...route.slice(currentStep)].forEach((step, ahead) => {
      const position = currentStep + ahead;
      stops.push(open(step, position), ...skippedBefore(position + 1, skipped));
    });
  }
  return <Trail stops={stops} />;
}
