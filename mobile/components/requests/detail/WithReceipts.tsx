import type { AnyRequest, Claim } from '@expense-approval/core/contracts/requests';
import type { ReactNode } from 'react';
import { ReceiptsBeside } from '@/components/receipts/ReceiptsBeside';
import type { ShownFile } from '@/components/receipts/shown-file';
import { useLineReceipts } from './line-receipts';

/** The first receipt of the first line that is over its standard or has a notice. */
function firstToCheck({ lines, notices }: Claim, receipts: ShownFile[][]): ShownFile | undefined {
  const noticed = new Set(notices.flatMap((notice) => notice.lines ?? []));
  return receipts[lines.findIndex(({ id, overStandard }) => overStandard || noticed.has(id))]?.[0];
}

/** At a desk, puts a claim's receipts, or a leave request's attachment, beside its detail. */
export function WithReceipts({
  request,
  children,
}: {
  request: AnyRequest | undefined;
  children: ReactNode;
}): ReactNode {
  const claim = request?.type === 'expense' ? request : undefined;
  const receipts = useLineReceipts(claim);
  return (
    <ReceiptsBeside
      files={claim ? receipts.flat() : (request?.files ?? [])}
      first={claim && firstToCheck(claim, receipts)}
    >
      {children}
    </ReceiptsBeside>
  );
}
