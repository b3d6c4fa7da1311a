import { randomUUID } from 'node:crypto';
import { groupBy, unique } from '@expense-approval/core/collections';
import type { DirectoryRows } from '../../../storage/directory';
import { planCityStandards } from './city-standards';
import { type Finder, finder } from './finder';
import { keyOf, merge } from './merge';
import type { Rows } from '../read/rows';
import type { Remarks } from '../report';

type PolicyRows = Pick<
  DirectoryRows,
  'cities' | 'standards' | 'cityStandards' | 'chainSteps' | 'leaveTypes' | 'holidays'
>;

export interface PolicyPlan extends PolicyRows {
  findLeaveType: Finder;
}

function recordsOf<Stored>({ merged }: { merged: { record: Stored }[] }): Stored[] {
  return merged.map(({ record }) => record);
}

type StandardRow = PolicyRows['standards'][number];

function unitsOf(category: StandardRow['category']): StandardRow['unit'][] {
  if (category === 'hotel') return ['perNight'];
  return category === 'entertainment' ? ['perPerson'] : ['perDay', 'perTrip'];
}

function planStandards(
  rows: Rows,
  stored: DirectoryRows,
  remarks: Remarks,
): { merged: { record: StandardRow }[]; all: StandardRow[] } {
  const standards = merge(
    {
      sheet: 'standards',
      rows: rows.standards,
      stored: stored.standards,
      key: ['grade', 'cityTier', 'category'],
      fresh: () => ({ orgId: stored.organisation.id }),
    },
    remarks,
  );
  const suits = ({ category, unit }: StandardRow): boolean => unitsOf(category).includes(unit);
  const alike = groupBy(
    standards.all.filter((standard) => standard.unit && suits(standard)),
    ({ grade, category }) => keyOf(grade, category),
  );
  for (const { row, record } of standards.merged) {
    const { grade, category, unit, transportClass } = record;
    if (transportClass && category !== 'transport')
      remarks.problem(row, 'transportClass', 'Only a transport standard has a class');
    if (!unit) continue;
    const other = alike.get(keyOf(grade, category))?.find((standard) => standard.unit !== unit);
    if (!suits(record))
      remarks.problem(row, 'unit', `Must be ${unitsOf(category).join(' or ')} for ${category}`);
    else if (other)
      remarks.problem(
        row,
        'unit',
        `Tier ${other.cityTier} has ${other.unit}, and ${grade} ${category} must have one unit in every tier`,
      );
  }
  return standards;
}

/** A grade is spelled as it first was, so that `g3` in one file is the `G3` of another. */
export function alignGrades(rows: Rows, stored: DirectoryRows): void {
  const known = unique([...stored.standards, ...stored.employees].map(({ grade }) => grade));
  const spelled = new Map(known.map((grade) => [keyOf(grade), grade]));
  for (const { values } of [...rows.standards, ...rows.employees, ...rows['city-standards']]) {
    if (values.grade === undefined) continue;
    values.grade = spelled.get(keyOf(values.grade)) ?? values.grade;
    spelled.set(keyOf(values.grade), values.grade);
  }
}

export function planPolicy(rows: Rows, stored: DirectoryRows, remarks: Remarks): PolicyPlan {
  const owned = (): { orgId: string } => ({ orgId: stored.organisation.id });
  const identified = (): { id: string; orgId: string } => ({ id: randomUUID(), ...owned() });
  const cities = merge(
    { sheet: 'cities', rows: rows.cities, stored: stored.cities, key: ['name'], fresh: identified },
    remarks,
  );
  const leaveTypes = merge(
    {
      sheet: 'leave-types',
      rows: rows['leave-types'],
      stored: stored.leaveTypes,
      key: ['name'],
      fresh: identified,
    },
    remarks,
  );
  const holidays = merge(
    { sheet: 'holidays', rows: rows.holidays, stored: stored.holidays, key: ['date'], fresh: owned },
    remarks,
  );
  // A chain is replaced whole, so its stored steps lend it nothing.
  const chainSteps = merge<'chains', PolicyRows['chainSteps'][number]>(
    { sheet: 'chains', rows: rows.chains, stored: [], key: ['requestType', 'order'], fresh: owned },
    remarks,
  );
  const standards = planStandards(rows, stored, remarks);
  const afterwards = { ...stored, cities: cities.all, standards: standards.all };
  return {
    cities: recordsOf(cities),
    standards: recordsOf(standards),
    cityStandards: planCityStandards(rows['city-standards'], afterwards, remarks),
    chainSteps: recordsOf(chainSteps),
    leaveTypes: recordsOf(leaveTypes),
    holidays: recordsOf(holidays),
    findLeaveType: finder('leave type', leaveTypes.all, ['name', 'nameZh'], remarks),
  };
}
