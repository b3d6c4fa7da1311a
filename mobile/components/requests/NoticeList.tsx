import { type Notice, isReceiptNotice } from '@expense-approval/core/contracts/assessment';
import type { Category } from '@expense-approval/core/contracts/vocabulary';
import { withoutRepeats } from '@expense-approval/core/rules/receipts/receipt-notices';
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
  const gravestFirst = withoutRepeats(notices).sort(
    (a, b) =>
      Number(b.kind === 'duplicateInvoice') - Number(a.kind === 'duplicateInvoice') ||
      Number(isReceiptNotice(b)) - Number(isReceiptNotice(a)),
  );
  return (
    <>
      <TruncatedList items={gravestFirst} first={4}>
        {(notice, index) => (
          <Banner
            key={index}
            tone={isReceiptNotice(notice) ? 'warning' : 'info'}
            message={words.notice(notice, lines)}
          />
        )}
      </TruncatedList>
      {noStandard.length > 0 && <Banner tone="neutral" message={words.noStandard(noStandard)} />}
    </>
  );
}
