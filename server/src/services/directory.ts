import { groupBy, unique } from '@expense-approval/core/collections';
import type { Person } from '@expense-approval/core/contracts/primitives';
import type {
  CityStandard,
  ExchangeRates,
  Reference,
  Standard,
} from '@expense-approval/core/contracts/reference';
import type { ApproverPool, Chain } from '@expense-approval/core/contracts/route';
import type { Office, RequestType } from '@expense-approval/core/contracts/vocabulary';
import { limits } from '@expense-approval/core/limits';
import type { Workforce } from '@expense-approval/core/rules/approval/cover';
import { normalizeForSearch } from '@expense-approval/core/search';
import { type AwayList, selectAwayList } from '../storage/approving/away';
import type { Scope } from '../storage/database';
import {
  type DepartmentRow,
  type DirectoryRows,
  type EmployeeRow,
  type OrganisationRow,
  selectDirectory,
} from '../storage/directory';
import { type ExchangeRateRow, selectExchangeRates } from '../storage/exchange-rates';
import { type PaidLine, selectPaidLines } from '../storage/exports/restores';

function activePeople(employees: readonly (EmployeeRow | undefined)[]): Person[] {
  return employees.flatMap((employee) => (employee?.active ? { id: employee.id, name: employee.name } : []));
}

/** A row and those above it, nearest first. Imports refuse loops; the set guards a read made during one. */
function upwards<Row>(
  rows: Map<string, Row>,
  firstId: string | null,
  above: (row: Row) => string | null,
): Row[] {
  const line = new Set<Row>();
  for (let row = rows.get(firstId ?? ''); row && !line.has(row); row = rows.get(above(row) ?? ''))
    line.add(row);
  return [...line];
}

function known<Row>(rows: Map<string, Row>, id: string): Row {
  const row = rows.get(id);
  if (!row) throw new Error(`${id} is not in the directory`);
  return row;
}

function ratesByCurrency(rows: readonly ExchangeRateRow[], most?: number): ExchangeRates {
  return Object.fromEntries(
    [...groupBy(rows, ({ currency }) => currency)].map(([currency, rates]) => [
      currency,
      rates.slice(0, most).map(({ from, rate }) => ({ from, rate })),
    ]),
  );
}

/** One organisation's people and policy at one revision, and who is away. */
export class Directory implements Workforce {
  readonly organisation: OrganisationRow;
  readonly exchangeRates: ExchangeRates;
  /** Those that devices keep. */
  readonly recentRates: ExchangeRates;
  private readonly employees: Map<string, EmployeeRow>;
  private readonly searchableNames: Person[];
  private readonly departments: Map<string, DepartmentRow>;
  private readonly standardsByGrade: Map<string, Standard[]>;
  private readonly cityStandardsByGrade: Map<string, CityStandard[]>;
  private readonly offices: Record<Office | 'admins', Person[]>;
  /** Of everyone who is away. */
  private readonly namedCoverIds: Map<string, string | null>;
  private readonly references = new Map<string, Reference>();
  private readonly shared: Omit<Reference, 'standards' | 'approvers'>;

  constructor(
    rows: DirectoryRows,
    private readonly paidLines = new Map<string, PaidLine[]>(),
    rates: readonly ExchangeRateRow[] = [],
    readonly awayList?: AwayList,
  ) {
    const holdersOf = (office: Office): Person[] =>
      activePeople(rows.employees.filter(({ approvesAs }) => approvesAs.includes(office)));
    const chainOf = (type: RequestType): Chain =>
      rows.chainSteps
        .filter((step) => step.requestType === type)
        .map(({ approverRole, amountOver }) => ({ approverRole, amountOver }));
    const withoutOrg = <Row extends { orgId: string }>({ orgId, ...rest }: Row): Omit<Row, 'orgId'> => rest;

    this.organisation = rows.organisation;
    this.employees = new Map(rows.employees.map((employee) => [employee.id, employee]));
    this.searchableNames = rows.employees.map(({ id, name }) => ({ id, name: normalizeForSearch(name) }));
    this.departments = new Map(rows.departments.map((department) => [department.id, department]));
    this.standardsByGrade = groupBy(rows.standards.map(withoutOrg), (standard) => standard.grade);
    this.cityStandardsByGrade = groupBy(rows.cityStandards.map(withoutOrg), (standard) => standard.grade);
    this.exchangeRates = ratesByCurrency(rates);
    this.recentRates = ratesByCurrency(rates, limits.recentRates);
    this.offices = {
      finance: holdersOf('finance'),
      hr: holdersOf('hr'),
      executive: holdersOf('executive'),
      admins: activePeople(rows.employees.filter(({ roles }) => roles.includes('admin'))),
    };
    this.namedCoverIds = new Map(awayList?.absences.map(({ employeeId, coverId }) => [employeeId, coverId]));
    this.shared = {
      baseCurrency: rows.organisation.baseCurrency,
      timeZone: rows.organisation.timeZone,
      cities: rows.cities.map(withoutOrg),
      exchangeRates: this.exchangeRates,
      costCentres: unique(rows.departments.map(({ costCentre }) => costCentre)).sort(),
      leaveTypes: rows.leaveTypes.map(withoutOrg),
      holidays: rows.holidays.map(withoutOrg),
      chains: { trip: chainOf('trip'), expense: chainOf('expense'), leave: chainOf('leave') },
    };
  }

  static async load(scope: Scope): Promise<Directory> {
    return new Directory(
      await selectDirectory(scope),
      await selectPaidLines(scope),
      await selectExchangeRates(scope),
      await selectAwayList(scope),
    );
  }

  employee(id: string): EmployeeRow {
    return known(this.employees, id);
  }

  get holidays(): Reference['holidays'] {
    return this.shared.holidays;
  }

  person(id: string): Person {
    return { id, name: this.employee(id).name };
  }

  isActive(id: string): boolean {
    return this.employees.get(id)?.active === true;
  }

  isApprover(id: string): boolean {
    return this.employee(id).roles.includes('approver');
  }

  isAway(id: string): boolean {
    return this.namedCoverIds.has(id);
  }

  namedCoverOf(id: string): Person | undefined {
    return activePeople([this.employees.get(this.namedCoverIds.get(id) ?? '')])[0];
  }

  /** Leavers too. */
  private reportingLine(id: string): EmployeeRow[] {
    return upwards(this.employees, this.employee(id).managerId, (manager) => manager.managerId);
  }

  managersAbove(id: string): Person[] {
    return activePeople(this.reportingLine(id));
  }

  isBelow(id: string, managerId: string): boolean {
    return this.reportingLine(id).some((manager) => manager.id === managerId);
  }

  department(id: string): DepartmentRow {
    return known(this.departments, id);
  }

  get allEmployees(): EmployeeRow[] {
    return [...this.employees.values()];
  }

  get allDepartments(): DepartmentRow[] {
    return [...this.departments.values()];
  }

  /** Finance reads every submitted trip and claim, and pays. */
  isFinance(employeeId: string): boolean {
    return this.offices.finance.some(({ id }) => id === employeeId);
  }

  /** What was paid to them in the time that a restore lost. Nearly always nothing, so it is worth no query. */
  paidLinesOf(employeeId: string): readonly PaidLine[] {
    return this.paidLines.get(employeeId) ?? [];
  }

  departmentOf(employeeId: string): DepartmentRow {
    return this.department(this.employee(employeeId).departmentId);
  }

  /** Takes one of core's `searchWords`. */
  idsOfPeopleNamed(word: string): string[] {
    return this.searchableNames.filter(({ name }) => name.includes(word)).map(({ id }) => id);
  }

  approverPool(applicantId: string): ApproverPool {
    const { managerId, departmentId } = this.employee(applicantId);
    const managers = this.reportingLine(applicantId);
    const heads = upwards(this.departments, departmentId, (department) => department.parentId).map(
      ({ headId }) => this.employees.get(headId ?? ''),
    );
    const { admins, ...offices } = this.offices;
    return {
      applicantId,
      hasManager: managerId !== null,
      byRole: {
        manager: activePeople(managers.slice(0, 1)),
        deptHead: activePeople(heads).slice(0, 1),
        ...offices,
      },
      managersAbove: activePeople(managers),
      admins,
    };
  }

  /** Shared between calls, so never change it. */
  referenceFor(employeeId: string): Reference {
    const reference = this.references.get(employeeId) ?? this.newReference(employeeId);
    this.references.set(employeeId, reference);
    return reference;
  }

  private newReference(employeeId: string): Reference {
    const { grade } = this.employee(employeeId);
    const standards = this.standardsByGrade.get(grade) ?? [];
    const cityStandards = this.cityStandardsByGrade.get(grade) ?? [];
    return { standards, cityStandards, approvers: this.approverPool(employeeId), ...this.shared };
  }
}

/** Keeps each organisation's directory in memory, and reloads it when a caller has seen a later revision. */
export class DirectoryCache {
  private readonly latest = new Map<string, { revision: number; directory: Promise<Directory> }>();

  cached(orgId: string, revision: number): Promise<Directory> | undefined {
    const latest = this.latest.get(orgId);
    return latest && latest.revision >= revision ? latest.directory : undefined;
  }

  at(scope: Scope, revision: number): Promise<Directory> {
    const cached = this.cached(scope.orgId, revision);
    if (cached) return cached;
    const directory = Directory.load(scope);
    this.latest.set(scope.orgId, { revision, directory });
    directory.catch(() => this.latest.delete(scope.orgId));
    return directory;
  }
}
