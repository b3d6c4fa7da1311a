/** Leave balances, payslips and indicator values: records that are not part of the directory. */
import type { OrganisationRow } from '../../storage/directory';
import type { EntitlementRow, IndicatorValueRow, PayslipRow } from '../../storage/imports';
import { momentOf } from './date-cells';
import type { Finder } from './finder';
import { keyOf, merge, whereIs } from './merge';
import type { Row } from './read-rows';
import type { Remarks } from './report';

interface Context {
  organisation: OrganisationRow;
  findEmployee: Finder;
  findLeaveType: Finder;
  remarks: Remarks;
}

export function planEntitlements(
  rows: readonly Row<'leave-balances'>[],
  stored: readonly EntitlementRow[],
  { organisation, findEmployee, findLeaveType, remarks }: Context,
): EntitlementRow[] {
  return merge(
    {
      sheet: 'leave-balances',
      rows,
      stored,
      key: ['employeeId', 'leaveTypeId', 'year'],
      fresh: () => ({ orgId: organisation.id }),
      fields: (row) => ({
        ...row.values,
        employeeId: findEmployee(row, 'employee', row.values.employee),
        leaveTypeId: findLeaveType(row, 'leaveType', row.values.leaveType),
      }),
    },
    remarks,
  ).merged.map(({ record }) => record);
}

export function planPayslips(
  rows: readonly Row<'payslips'>[],
  { organisation, findEmployee, remarks }: Context,
): PayslipRow[] {
  const payslips = new Map<string | null, { first: Row<'payslips'>; payslip: PayslipRow }>();
  const moments = new Map<object, Date>();
  const repeats: string[] = [];
  for (const row of rows) {
    const { employee, period, publishedAt: written, label, kind, amount } = row.values;
    const employeeId = findEmployee(row, 'employee', employee);
    if (!employeeId || !period || !written || !label || !kind || amount === undefined) continue;
    const publishedAt = moments.get(written) ?? momentOf(written, organisation.timeZone);
    moments.set(written, publishedAt);
    const key = keyOf(employeeId, period);
    const { first, payslip } = payslips.get(key) ?? {
      first: row,
      payslip: { orgId: organisation.id, employeeId, period, publishedAt, lines: [] },
    };
    payslips.set(key, { first, payslip });
    // Each table has its own headers. Two copies of a payslip must not add up to double pay.
    if (first.headers !== row.headers)
      remarks.problem(row, 'period', `This payslip is also in ${first.file}, row ${first.row}`);
    else if (+payslip.publishedAt !== +publishedAt)
      remarks.problem(row, 'publishedAt', `Differs from ${whereIs(first, row)} of the same payslip`);
    if (payslip.lines.some((line) => line.label === label && line.kind === kind))
      repeats.push(`${row.file} row ${row.row}`);
    payslip.lines.push({ label, kind, amount });
  }
  remarks.warnOf('Payslip lines that repeat a label of the same payslip, and count as well', repeats);
  return [...payslips.values()].map(({ payslip }) => payslip);
}

export function planIndicatorValues(
  rows: readonly Row<'indicator-values'>[],
  updatedAt: Date,
  { organisation, remarks }: Context,
): IndicatorValueRow[] {
  return merge<'indicator-values', IndicatorValueRow>(
    {
      sheet: 'indicator-values',
      rows,
      stored: [],
      key: ['indicator', 'period'],
      fresh: () => ({ orgId: organisation.id, updatedAt }),
    },
    remarks,
  ).merged.map(({ record }) => record);
}
