import type { Reduction } from '../contracts/approving';
import type { Claim } from '../contracts/requests';
import type { Words } from './words';

/** Beside its line. A foreign line also gives what that comes to. */
export function reducedTo(
  { t, formatMoney }: Words,
  { amount, currency, baseAmount }: Reduction,
  baseCurrency: string,
): string {
  const converted = currency === baseCurrency ? '' : ` = ${formatMoney(baseAmount, baseCurrency)}`;
  return t('reductions.reducedTo', { amount: formatMoney(amount, currency) + converted });
}

/** Away from its line, as in the timeline. */
export function describeReduction({ t, formatMoney }: Words, reduction: Reduction): string {
  const { line, claimedAmount, amount, currency, reason } = reduction;
  return t('reductions.made', {
    line,
    claimed: formatMoney(claimedAmount, currency),
    amount: formatMoney(amount, currency),
    reason,
  });
}

/** The rows under a claim's lines: its total or, once it is reduced, what was claimed and what is left. */
export function claimTotals(
  { t, formatMoney }: Words,
  {
    status,
    total,
    approvedTotal = total,
    currency,
  }: Pick<Claim, 'status' | 'total' | 'approvedTotal' | 'currency'>,
): { label: string; value: string }[] {
  const value = formatMoney(total, currency);
  if (approvedTotal === total) return [{ label: t('requests.detail.total'), value }];
  return [
    { label: t('reductions.claimed'), value },
    {
      label: t(status === 'approved' ? 'reductions.approved' : 'reductions.afterReductions'),
      value: formatMoney(approvedTotal, currency),
    },
  ];
}
