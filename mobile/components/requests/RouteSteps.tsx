import type { RouteStep, SkippedStep } from '@expense-approval/core/contracts/route';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import type { ReactNode } from 'react';
import { useStepItems } from './step-items';
import { StepList } from './StepList';

interface Props {
  /** Says whether a threshold is money or days. */
  type: RequestType;
  steps: readonly RouteStep[];
  skipped?: readonly SkippedStep[];
}

/** Who would approve a request that has not been submitted yet. */
export function RouteSteps({ type, steps, skipped = [] }: Props): ReactNode {
  const { skippedBefore, open } = useStepItems(type);
  const items = steps.flatMap((step, index) => [open(step, index + 1), ...skippedBefore(index + 2, skipped)]);
  return <StepList items={[...skippedBefore(1, skipped), ...items]} />;
}
