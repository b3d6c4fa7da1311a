/** Lines that are entered again after a restore lost their claim, although it was paid. */
import { groupBy } from '@expense-approval/core/collections';
import type { Notice } from '@expense-approval/core/contracts/assessment';
import type { Line } from '@expense-approval/core/contracts/fields';
import type { Scope } from '../../storage/database';
import {
  type PaidLine,
  type PayableClaim,
  selectPaidLines,
  selectPayableClaims,
} from '../../storage/exports/restores';

/** One for each paid claim that has a line of the same date, amount and currency. `paid` are the applicant's own. */
export function alreadyPaidNotices(lines: readonly Line[], paid: readonly PaidLine[]): Notice[] {
  return [...groupBy(paid, ({ claimNumber }) => claimNumber)].flatMap(([number, rows]): Notice[] => {
    const same = lines.filter(({ date, amount, currency }) =>
      rows.some((row) => row.date === date && row.amount === amount && row.currency === currency),
    );
    return same.length > 0 ? [{ kind: 'alreadyPaid', lines: same.map(({ id }) => id), number }] : [];
  });
}

/** The waiting claims with such a line or, given a number, those in that batch or a later one. */
export async function claimsPaidBefore(
  scope: Scope,
  fromBatch?: number,
): Promise<(PayableClaim & { paidIn: string })[]> {
  const byEmployee = await selectPaidLines(scope);
  if (byEmployee.size === 0) return [];
  return (await selectPayableClaims(scope, [...byEmployee.keys()], fromBatch)).flatMap((claim) => {
    const paid = byEmployee.get(claim.employeeId) ?? [];
    const paidIn = alreadyPaidNotices(claim.fields.lines, paid)[0]?.number;
    return paidIn ? { ...claim, paidIn } : [];
  });
}
