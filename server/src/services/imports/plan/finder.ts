import { groupBy } from '@expense-approval/core/collections';
import { type Place, type Remarks, quoted, someOf } from '../report';
import { folded } from '../spelling';
import { withoutZeros } from './leading-zeros';

/** The id of whatever a cell names, or undefined once the problem has been reported. */
export type Finder = (place: Place, column: string, text: string | undefined) => string | undefined;

/** Looks records up by each of `fields` in turn. The first field is the key, which is unique. */
export function finder<Field extends string>(
  noun: string,
  records: readonly ({ id: string } & Record<Field, string | null>)[],
  fields: readonly [Field, ...Field[]],
  remarks: Remarks,
): Finder {
  const [key] = fields;
  const indexes = fields.map((field) => groupBy(records, (record) => folded(record[field] ?? '')));
  const byShortKey = new Map(records.map((record) => [withoutZeros(record[key] ?? ''), record[key]]));
  return (place, column, text) => {
    if (text === undefined) return undefined;
    const sought = folded(text);
    const found = indexes.find((index) => index.has(sought))?.get(sought) ?? [];
    if (found.length === 1) return found[0]?.id;
    if (found.length > 1) {
      const keys = found.map((record) => record[key] ?? '');
      remarks.problem(place, column, `${quoted(text)} may be ${noun} ${someOf(keys)}; give the ${key}`);
    } else {
      const near = byShortKey.get(withoutZeros(sought));
      const hint = near ? `. There is ${quoted(near)}: a spreadsheet may have dropped leading zeros` : '';
      remarks.problem(place, column, `There is no ${noun} ${quoted(text)}${hint}`);
    }
    return undefined;
  };
}
