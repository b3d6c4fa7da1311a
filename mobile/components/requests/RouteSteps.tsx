import type { RouteStep, SkippedStep } from '@expense-approval/core/contracts/route';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { plannedSteps } from '@expense-approval/core/wording/timeline';
import type { ReactNode } from 'react';
import { useOrganisationWords } from '@/hooks/wording/useOrganisationWords';
import { stepItem } from './step-items';
import { StepList } from './StepList';

interface Props {
  /** Says whether a threshold is money or days. */
  type: RequestType;
  steps: readonly RouteStep[];
  skipped?: readonly SkippedStep[];
}

/** Who would approve a request that has not been submitted yet. */
export function RouteSteps({ type, steps, skipped = [] }: Props): ReactNode {
  return <StepList items={plannedSteps(useOrganisationWords(), type, steps, skipped).map(stepItem)} />;
}
