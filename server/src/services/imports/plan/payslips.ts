import { unique } from '@expense-approval/core/collections';
import type { PayslipRow } from '../../../storage/imports';
import { momentOf } from '../cells/dates';
import type { Row } from '../read/rows';
import { quoted } from '../report';
import type { Context } from './figures';
import { keyOf, whereIs } from './merge';
import { type GivenLine, totalsRemover } from './payslip-totals';

interface GivenPayslip extends Omit<PayslipRow, 'lines'> {
  first: Row<'payslips'>;
  given: GivenLine[];
}

function groupIntoPayslips(
  rows: readonly Row<'payslips'>[],
  { organisation, findEmployee, remarks }: Context,
): GivenPayslip[] {
  const payslips = new Map<string | null, GivenPayslip>();
  const moments = new Map<object, Date>();
  for (const row of rows) {
    const { employee, period, publishedAt: written, label, kind, amount } = row.values;
    const employeeId = findEmployee(row, 'employee', employee);
    if (!employeeId || !period || !written || !label || kind === undefined || amount === undefined) continue;
    const publishedAt = moments.get(written) ?? momentOf(written, organisation.timeZone);
    moments.set(written, publishedAt);
    const key = keyOf(employeeId, period);
    const payslip = payslips.get(key) ?? {
      orgId: organisation.id,
      employeeId,
      period,
      publishedAt,
      first: row,
      given: [],
    };
    payslips.set(key, payslip);
    const { first } = payslip;
    // Each table has its own headers. Two copies of a payslip must not add up to double pay.
    if (first.headers !== row.headers)
      remarks.problem(row, 'period', `This payslip is also in ${first.file}, row ${first.row}`);
    else if (+payslip.publishedAt !== +publishedAt)
      remarks.problem(row, 'publishedAt', `Differs from ${whereIs(first, row)} of the same payslip`);
    payslip.given.push({ row, label, kind, amount });
  }
  return [...payslips.values()];
}

export function planPayslips(rows: readonly Row<'payslips'>[], context: Context): PayslipRow[] {
  const { remarks } = context;
  const withoutTotals = totalsRemover(remarks);
  const repeats: string[] = [];
  const totals: string[] = [];
  const payslips = groupIntoPayslips(rows, context).map(({ first, given, ...payslip }) => {
    const counted = withoutTotals(given);
    for (const { row, label } of given) if (!counted.some((line) => line.row === row)) totals.push(label);
    const lines: PayslipRow['lines'] = [];
    for (const { row, label, kind, amount } of counted) {
      if (lines.some((line) => line.label === label && line.kind === kind))
        repeats.push(`${row.file} row ${row.row}`);
      lines.push({ label, kind, amount });
    }
    return { ...payslip, lines };
  });
  remarks.warnOf('Payslip rows that are totals, and were not counted as lines', unique(totals).map(quoted));
  remarks.warnOf('Payslip lines that repeat a label of the same payslip, and count as well', repeats);
  return payslips;
}
