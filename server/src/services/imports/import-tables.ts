import type { Connection } from '../../storage/database';
import { type DirectoryRows, selectDirectory } from '../../storage/directory';
import { lockImports, tentatively } from '../../storage/imports';
import { lockOrganisation } from '../../storage/locks';
import { endSessionsOfInactive } from '../accounts/sessions';
import type { Backend } from '../backend';
import { Directory } from '../directory';
import { reassignOpenSteps } from '../requests/reassign';
import { recountLeave } from '../requests/recount';
import { warnOfGaps } from './plan/gaps';
import { planImport } from './plan/plan';
import { planOrganisation } from './plan/organisation';
import { type ReadOptions, type Rows, readRows } from './read/rows';
import { type ImportReport, Remarks } from './report';
import { savePlan } from './save';
import type { Table } from './table';

export interface ImportOptions extends ReadOptions {
  /** The organisation's code. Needed when there are several and no organisation table. */
  org?: string;
  /** Does all the work, reports it, and keeps none of it. */
  dryRun?: boolean;
  demo?: boolean;
}

type Outcome = Pick<ImportReport, 'orgId' | 'counts' | 'moved'>;

const refused: Outcome = { orgId: null, counts: {}, moved: 0 };

const emptyDirectory: Omit<DirectoryRows, 'organisation'> = {
  departments: [],
  employees: [],
  cities: [],
  standards: [],
  cityStandards: [],
  chainSteps: [],
  leaveTypes: [],
  holidays: [],
};

async function applyRows(
  connection: Connection,
  rows: Rows,
  options: ImportOptions & { now: () => Date },
  remarks: Remarks,
): Promise<Outcome> {
  await lockImports(connection);
  const chosen = await planOrganisation(connection, rows, options, remarks);
  if (!chosen) return refused;
  const { organisation, before } = chosen;
  const scope = { ...connection, orgId: organisation.id };
  await lockOrganisation(scope);

  const now = options.now();
  const stored = before ? await selectDirectory(scope) : { organisation, ...emptyDirectory };
  const plan = await planImport(scope, rows, { organisation, stored, now }, remarks);
  if (remarks.problems.length > 0) return refused;
  warnOfGaps(plan, stored, remarks);
  const counts = await savePlan(scope, plan, options.onProgress);
  if (counts.holidays) {
    const days = plan.policy.holidays.map(({ date }) => date);
    const overdrawn = await recountLeave(scope, await Directory.load(scope), days, now);
    remarks.warnOf('Leave balances that these holidays overdraw', overdrawn);
  }
  if (!counts.employees && !counts.departments) return { orgId: scope.orgId, counts, moved: 0 };

  // Also when nobody changed, so that a request left with no approver is tried again.
  const { moved, withoutApprover } = await reassignOpenSteps(scope, await Directory.load(scope), now);
  remarks.warnOf('Pending requests that nobody can approve', withoutApprover);
  await endSessionsOfInactive(scope);
  return { orgId: scope.orgId, counts, moved };
}

/** Adds and updates records by key, all or nothing. Bad input is reported, never thrown. */
export async function importTables(
  backend: Backend,
  tables: readonly Table[],
  options: ImportOptions = {},
): Promise<ImportReport> {
  const remarks = new Remarks();
  const { rows, summaries } = await readRows(tables, remarks, options);
  const outcome = await backend.database.transaction((connection) => {
    const apply = (): Promise<Outcome> =>
      applyRows(connection, rows, { ...options, now: backend.now }, remarks);
    return options.dryRun ? tentatively(connection, apply) : apply();
  });
  const files = tables.map(({ file }) => file);
  const problems = remarks.problems.sort(
    (a, b) => files.indexOf(a.file ?? '') - files.indexOf(b.file ?? '') || (a.row ?? 0) - (b.row ?? 0),
  );
  return { ...outcome, problems, warnings: remarks.warnings, tables: summaries };
}
