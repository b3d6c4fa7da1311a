/** Leave balances and indicators: records that are not part of the directory. */
import type { OrganisationRow } from '../../../storage/directory';
import type { EntitlementRow, IndicatorValueRow } from '../../../storage/imports';
import type { IndicatorAccessRow } from '../../../storage/indicators/values';
import type { Finder } from './finder';
import { merge } from './merge';
import type { Row } from '../read/rows';
import type { Remarks } from '../report';

export interface Context {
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

export function planIndicatorAccess(
  rows: readonly Row<'indicator-access'>[],
  { organisation, remarks }: Context,
): IndicatorAccessRow[] {
  return merge<'indicator-access', IndicatorAccessRow>(
    {
      sheet: 'indicator-access',
      rows,
      stored: [],
      key: ['indicator'],
      fresh: () => ({ orgId: organisation.id }),
    },
    remarks,
  ).merged.map(({ record }) => record);
}
