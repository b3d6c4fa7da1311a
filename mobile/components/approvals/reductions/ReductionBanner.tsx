import type { Claim } from '@expense-approval/core/contracts/requests';
import { claimTotals, describeReduction } from '@expense-approval/core/wording/reductions';
import type { ReactNode } from 'react';
import { Banner } from '@/components/kit/feedback/Banner';
import { useI18n } from '@/hooks/wording/useI18n';

const mostNamed = 3;

/** Claimed, approved and why, where it is read first. The lines have every reduction. */
export function ReductionBanner({ claim }: { claim: Claim }): ReactNode {
  const words = useI18n();
  const { reductions = [] } = claim;
  if (reductions.length === 0) return null;
  const named = reductions.slice(0, mostNamed).map((reduction) => describeReduction(words, reduction));
  return (
    <Banner
      tone="info"
      icon="content-cut"
      title={claimTotals(words, claim)
        .map(({ label, value }) => `${label} ${value}`)
        .join('\n')}
      message={[...named, ...(reductions.length > mostNamed ? ['…'] : [])].join('\n')}
    />
  );
}
