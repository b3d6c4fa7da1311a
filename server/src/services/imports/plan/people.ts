import { randomUUID } from 'node:crypto';
import { groupBy } from '@expense-approval/core/collections';
import type { DepartmentRow, DirectoryRows, EmployeeRow } from '../../../storage/directory';
import { type Finder, finder } from './finder';
import { type Merged, merge } from './merge';
import type { Rows } from '../read/rows';
import { type Place, type Remarks, quoted, someOf } from '../report';

export interface PeoplePlan {
  departments: DepartmentRow[];
  employees: Merged<'employees', EmployeeRow>[];
  /** Every employee, as they will be after the import. */
  everyone: EmployeeRow[];
  findEmployee: Finder;
}

/** Reports each loop once, at a row of the import that is part of it. */
function refuseLoops<Item extends { id: string; code: string }>(
  all: readonly Item[],
  merged: readonly { row: Place; record: Item }[],
  column: string,
  above: (item: Item) => string | null,
  remarks: Remarks,
): void {
  const byId = new Map(all.map((item) => [item.id, item]));
  const rowOf = new Map(merged.map(({ row, record }) => [record, row]));
  const visited = new Set<Item>();
  for (const { record } of merged) {
    const path: Item[] = [];
    let item: Item | undefined = record;
    for (; item && !visited.has(item); item = byId.get(above(item) ?? '')) {
      visited.add(item);
      path.push(item);
    }
    if (!item || !path.includes(item)) continue;
    const loop = path.slice(path.indexOf(item));
    const place = loop.map((member) => rowOf.get(member)).find(Boolean) ?? {};
    const codes = someOf([...loop, item].map(({ code }) => code)).replaceAll(', ', ' → ');
    remarks.problem(place, column, `This makes a loop: ${codes}`);
  }
}

function refuseSharedEmails({ employees, everyone }: PeoplePlan, remarks: Remarks): void {
  const holders = groupBy(everyone, ({ email }) => email);
  for (const { row, record } of employees) {
    const other = row.values.email && holders.get(record.email)?.find((holder) => holder !== record);
    if (other)
      remarks.problem(row, 'email', `${quoted(record.email)} also belongs to employee ${other.code}`);
  }
}

export function planPeople(rows: Rows, stored: DirectoryRows, remarks: Remarks): PeoplePlan {
  const orgId = stored.organisation.id;
  const departments = merge(
    {
      sheet: 'departments',
      rows: rows.departments,
      stored: stored.departments,
      key: ['code'],
      fresh: () => ({ id: randomUUID(), orgId, parentId: null, headId: null }),
    },
    remarks,
  );
  const employees = merge(
    {
      sheet: 'employees',
      rows: rows.employees,
      stored: stored.employees,
      key: ['code'],
      fresh: () => ({ id: randomUUID(), orgId, managerId: null }),
    },
    remarks,
  );

  // References are followed only now, so that a row may name one further down or in another file.
  const findDepartment = finder('department', departments.all, ['code', 'name'], remarks);
  const findEmployee = finder('employee', employees.all, ['code', 'email', 'name'], remarks);
  for (const { row, record } of departments.merged) {
    const { parent, head } = row.values;
    if (parent !== undefined) record.parentId = parent && (findDepartment(row, 'parent', parent) ?? null);
    if (head !== undefined) record.headId = head && (findEmployee(row, 'head', head) ?? null);
  }
  for (const { row, record } of employees.merged) {
    const { department, manager } = row.values;
    record.departmentId = findDepartment(row, 'department', department) ?? record.departmentId;
    if (manager !== undefined) record.managerId = manager && (findEmployee(row, 'manager', manager) ?? null);
  }

  refuseLoops(departments.all, departments.merged, 'parent', ({ parentId }) => parentId, remarks);
  refuseLoops(employees.all, employees.merged, 'manager', ({ managerId }) => managerId, remarks);
  const plan = {
    departments: departments.merged.map(({ record }) => record),
    employees: employees.merged,
    everyone: employees.all,
    findEmployee,
  };
  refuseSharedEmails(plan, remarks);
  return plan;
}
