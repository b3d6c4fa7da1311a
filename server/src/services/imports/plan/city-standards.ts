import type { DirectoryRows } from '../../../storage/directory';
import type { Rows } from '../read/rows';
import type { Remarks } from '../report';
import { finder } from './finder';
import { keyOf, merge } from './merge';

type CityStandardRow = DirectoryRows['cityStandards'][number];

/** Takes the cities and standards as they will be after this import. */
export function planCityStandards(
  rows: Rows['city-standards'],
  { organisation, cities, standards, cityStandards }: DirectoryRows,
  remarks: Remarks,
): CityStandardRow[] {
  const findCity = finder('city', cities, ['name', 'nameZh'], remarks);
  const withUnit = new Set(standards.map(({ grade, category }) => keyOf(grade, category)));
  const { merged } = merge(
    {
      sheet: 'city-standards',
      rows,
      stored: cityStandards,
      key: ['cityId', 'grade', 'category'],
      fresh: () => ({ orgId: organisation.id }),
      fields(row) {
        const { city, ...values } = row.values;
        return { ...values, cityId: findCity(row, 'city', city) };
      },
    },
    remarks,
  );
  for (const { row, record } of merged) {
    if (!withUnit.has(keyOf(record.grade, record.category)))
      remarks.problem(
        row,
        'grade',
        `${record.grade} has no ${record.category} standard in any tier, so this limit has no unit. Add one to standards`,
      );
  }
  return merged.map(({ record }) => record);
}
