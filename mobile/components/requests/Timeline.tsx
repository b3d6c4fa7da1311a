import type { RequestDetail } from '@expense-approval/core/contracts/requests';
import type { SkippedStep } from '@expense-approval/core/contracts/route';
import type { ReactNode } from 'react';
import { useStepItems } from './step-items';
import { StepList, type StepItem } from './StepList';

/** What has happened in every round, then the steps still to come. A skipped step shows where it was passed. */
export function Timeline({ request }: { request: RequestDetail }): ReactNode {
  const { type, timeline, route, currentStep, waitingOn } = request;
  const { skippedBefore, open, done } = useStepItems(type);
  const items: StepItem[] = [];
  let skipped: SkippedStep[] = [];

  for (const entry of timeline) {
    items.push(done(entry));
    if (entry.action === 'submit') skipped = entry.skipped ?? [];
    if (entry.action === 'submit' || entry.action === 'approve')
      items.push(...skippedBefore(entry.step + 1, skipped));
  }
  if (waitingOn) {
    [waitingOn, ...route.slice(currentStep)].forEach((step, ahead) => {
      const position = currentStep + ahead;
      items.push(open(step, position), ...skippedBefore(position + 1, skipped));
    });
  }
  return <StepList items={items} />;
}
