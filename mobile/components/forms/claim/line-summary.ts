import type { Category } from '@expense-approval/core/contracts/vocabulary';
import { flaggedLineIds } from '@expense-approval/core/rules/claim';
import type { RatePolicy } from '@expense-approval/core/rules/exchange-rates';
import { isReason } from '@expense-approval/core/rules/review';
import type { RequestForm } from '@/hooks/forms/useRequestForm';
import { lineIndexOf } from '@/services/drafts/values/claim-edits';
import {
  fieldsToCheck,
  isUnreadable,
  missingFields,
  unreadFilesOf,
} from '@/services/drafts/filling/line-state';
import type { FillableField, LineValues } from '@/services/drafts/values/values';

/** Plain values only, so that typing in one line draws none of the others again. */
export interface LineSummary {
  id: string;
  position: number;
  category: Category | null;
  date: string | null;
  nights: number | null;
  description: string;
  amount: number | null;
  currency: string;
  fileIds: readonly string[];
  /** Set only while the line has no amount to show. */
  reading: 'pending' | 'unreadable' | null;
  toCheck: readonly FillableField[];
  /** What its receipts did not say. */
  missing: readonly FillableField[];
  flag: 'explained' | 'unexplained' | null;
  isFaulty: boolean;
}

export function summariseLines(
  { fields, assessment, shownErrors, draft, upload }: RequestForm<'expense'>,
  policy: RatePolicy,
): (line: LineValues, index: number) => LineSummary {
  const flagged = flaggedLineIds(assessment.findings);
  const faulty = new Set(
    shownErrors.filter(({ code }) => code !== 'reasonRequired').map(({ path }) => lineIndexOf(path)),
  );
  const heldUpBy = draft.refusal?.fileId ?? (upload?.isStuck ? upload.fileId : '');
  return (line, index) => {
    const { date = null, nights = null, amount = null } = fields.lines[index] ?? {};
    const unread = unreadFilesOf(line, draft.readings);
    const isPending = unread.some((id) => id !== draft.refusal?.fileId);
    const reading =
      amount !== null
        ? null
        : isPending
          ? 'pending'
          : isUnreadable(line, draft.readings)
            ? 'unreadable'
            : null;
    return {
      id: line.id,
      position: index + 1,
      category: line.category,
      date,
      nights: line.category === 'hotel' ? nights : null,
      description: line.description,
      amount,
      currency: line.currency ?? policy.baseCurrency,
      fileIds: line.receiptFileIds,
      reading,
      toCheck: fieldsToCheck(line),
      missing: line.followsReceipts && unread.length === 0 && !reading ? missingFields(line, policy) : [],
      flag: !flagged.has(line.id) ? null : isReason(line.overReason) ? 'explained' : 'unexplained',
      isFaulty: faulty.has(index) || line.receiptFileIds.includes(heldUpBy),
    };
  };
}
