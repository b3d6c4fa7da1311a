import { unique } from '@expense-approval/core/collections';
import type { Scope } from '../../../storage/database';
import type { DirectoryRows, OrganisationRow } from '../../../storage/directory';
import { type ExchangeRateRow, selectExchangeRates } from '../../../storage/exchange-rates';
import {
  type EntitlementRow,
  type IndicatorValueRow,
  type PayslipRow,
  hasSubmittedRequests,
  selectEmailsTakenElsewhere,
  selectEntitlements,
} from '../../../storage/imports';
import type { IndicatorAccessRow } from '../../../storage/indicators/values';
import { planExchangeRates } from './exchange-rates';
import { planEntitlements, planIndicatorAccess, planIndicatorValues } from './figures';
import { refuseDroppedZeros } from './leading-zeros';
import { planPayslips } from './payslips';
import { type PeoplePlan, planPeople } from './people';
import { type PolicyPlan, alignGrades, planPolicy } from './policy';
import type { Rows } from '../read/rows';
import { type Remarks, quoted } from '../report';
import { checkUnits } from './units';

/** Every record that the import gives, as it will be stored. It may be saved only if there is no problem. */
export interface Plan {
  organisations: OrganisationRow[];
  people: PeoplePlan;
  policy: PolicyPlan;
  exchangeRates: ExchangeRateRow[];
  entitlements: EntitlementRow[];
  payslips: PayslipRow[];
  indicatorValues: IndicatorValueRow[];
  indicatorAccess: IndicatorAccessRow[];
}

export async function planImport(
  scope: Scope,
  rows: Rows,
  { organisation, stored, now }: { organisation: OrganisationRow; stored: DirectoryRows; now: Date },
  remarks: Remarks,
): Promise<Plan> {
  const { baseCurrency } = stored.organisation;
  if (organisation.baseCurrency !== baseCurrency && (await hasSubmittedRequests(scope))) {
    const message = `Requests have been submitted in ${baseCurrency}, so the base currency can no longer change`;
    remarks.problem(rows.organisation[0] ?? {}, 'baseCurrency', message);
  }

  checkUnits(rows, organisation.baseCurrency, remarks);
  refuseDroppedZeros(rows, stored, remarks);
  alignGrades(rows, stored);
  const people = planPeople(rows, stored, remarks);
  const emails = rows.employees.flatMap(({ values }) => values.email ?? []);
  const taken = new Set(await selectEmailsTakenElsewhere(scope, emails));
  for (const { row, record } of people.employees) {
    if (taken.has(record.email))
      remarks.problem(row, 'email', `${quoted(record.email)} belongs to an employee of another organisation`);
  }

  const policy = planPolicy(rows, stored, remarks);
  const context = {
    organisation,
    findEmployee: people.findEmployee,
    findLeaveType: policy.findLeaveType,
    remarks,
  };
  const years = unique(rows['leave-balances'].flatMap(({ values }) => values.year ?? []));
  const storedRates = rows['exchange-rates'].length > 0 ? await selectExchangeRates(scope) : [];
  return {
    organisations: rows.organisation.length > 0 ? [organisation] : [],
    people,
    policy,
    exchangeRates: planExchangeRates(rows['exchange-rates'], storedRates, organisation, remarks),
    entitlements: planEntitlements(rows['leave-balances'], await selectEntitlements(scope, years), context),
    payslips: planPayslips(rows.payslips, context),
    indicatorValues: planIndicatorValues(rows['indicator-values'], now, context),
    indicatorAccess: planIndicatorAccess(rows['indicator-access'], context),
  };
}
