import type { Notice } from '@expense-approval/core/contracts/assessment';
import type { Category } from '@expense-approval/core/contracts/vocabulary';
import type { ReactNode } from 'react';
import { Banner } from '@/components/kit/feedback/Banner';
import { useFindingWords } from '@/hooks/wording/useFindingWords';
import { TruncatedList } from './TruncatedList';

interface Props {
  notices: readonly Notice[];
  noStandard: readonly Category[];
  /** The claim's lines, by which a notice names those that it is about. */
  lines?: readonly { id: string }[];
}

/** What is worth knowing, and blocks nothing. */
export function NoticeList({ notices, noStandard, lines }: Props): ReactNode {
  const words = useFindingWords();
  return (
    <>
      <TruncatedList items={notices} first={4}>
        {(notice, index) => <Banner key={index} tone="info" message={words.notice(notice, lines)} />}
      </TruncatedList>
      {noStandard.length > 0 && <Banner tone="neutral" message={words.noStandard(noStandard)} />}
    </>
  );
}
