import type { Scope } from '../../storage/database';
import { type Counts, deleteOtherChainSteps, raiseRevision, upserts } from '../../storage/imports';
import type { Plan } from './plan/plan';
import type { ImportReport, Progress } from './report';
import type { SheetName } from './sheets';

const recordsAtOnce = 2000;

export async function savePlan(
  scope: Scope,
  {
    organisations,
    people,
    policy,
    exchangeRates,
    entitlements,
    payslips,
    indicatorValues,
    indicatorAccess,
  }: Plan,
  onProgress?: (progress: Progress) => void,
): Promise<ImportReport['counts']> {
  const counts: ImportReport['counts'] = {};
  async function save<Stored>(
    sheet: SheetName,
    records: readonly Stored[],
    upsert: (scope: Scope, records: readonly Stored[]) => Promise<Counts>,
  ): Promise<void> {
    for (let done = 0; done < records.length; done += recordsAtOnce) {
      if (done > 0) onProgress?.({ stage: 'saving', subject: sheet, done, total: records.length });
      const total = (counts[sheet] ??= { added: 0, updated: 0, unchanged: 0, removed: 0 });
      const { added, updated, unchanged } = await upsert(scope, records.slice(done, done + recordsAtOnce));
      total.added += added;
      total.updated += updated;
      total.unchanged += unchanged;
    }
  }

  const employees = people.employees.map(({ record }) => record);
  await save('organisation', organisations, upserts.organisations);
  await save('departments', people.departments, upserts.departments);
  await save('employees', employees, upserts.employees);
  await save('cities', policy.cities, upserts.cities);
  await save('standards', policy.standards, upserts.standards);
  await save('city-standards', policy.cityStandards, upserts.cityStandards);
  await save('exchange-rates', exchangeRates, upserts.exchangeRates);
  await save('chains', policy.chainSteps, upserts.chainSteps);
  if (counts.chains) counts.chains.removed = await deleteOtherChainSteps(scope, policy.chainSteps);
  await save('leave-types', policy.leaveTypes, upserts.leaveTypes);
  await save('holidays', policy.holidays, upserts.holidays);
  // Everything so far is in the directory that servers keep in memory; what follows is not.
  if (Object.values(counts).some(({ added, updated, removed }) => added + updated + removed > 0))
    await raiseRevision(scope);

  await save('leave-balances', entitlements, upserts.entitlements);
  await save('payslips', payslips, upserts.payslips);
  await save('indicator-values', indicatorValues, upserts.indicatorValues);
  await save('indicator-access', indicatorAccess, upserts.indicatorAccess);
  return counts;
}
