import type { RequestDetail } from '@expense-approval/core/contracts/requests';
import { timelineSteps } from '@expense-approval/core/wording/timeline';
import type { ReactNode } from 'react';
import { useOrganisationWords } from '@/hooks/wording/useOrganisationWords';
import { stepItem } from './step-items';
import { StepList } from './StepList';

export function Timeline({ request }: { request: RequestDetail }): ReactNode {
  return <StepList items={timelineSteps(useOrganisationWords(), request).map(stepItem)} />;
}
