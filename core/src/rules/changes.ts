import { unique } from '../collections';
import type { Fields, Line } from '../contracts/fields';
import type { Change, FieldValue } from '../contracts/requests';

type Flat = Record<string, FieldValue | undefined>;

function flatten(fields: Fields): Flat {
  if ('lines' in fields) return { ...fields, lines: null };
  if (!('reasons' in fields)) return fields;
  const { reasons, ...rest } = fields;
  return { ...rest, 'reasons.hotel': reasons.hotel, 'reasons.transport': reasons.transport };
}

function differences(earlier: Flat, later: Flat): { field: string; before: FieldValue; after: FieldValue }[] {
  return unique([...Object.keys(earlier), ...Object.keys(later)])
    .map((field) => ({ field, before: earlier[field] || null, after: later[field] || null }))
    .filter(({ before, after }) => JSON.stringify(before) !== JSON.stringify(after));
}

function lineChanges(earlier: readonly Line[], later: readonly Line[]): Change[] {
  const removed = earlier.filter((line) => !later.some(({ id }) => id === line.id));
  return [
    ...later.flatMap((line): Change[] => {
      const was = earlier.find(({ id }) => id === line.id);
      if (!was) return [{ kind: 'lineAdded', line }];
      return differences(was, line).map((change) => ({ kind: 'lineField', line, ...change }));
    }),
    ...removed.map((line): Change => ({ kind: 'lineRemoved', line })),
  ];
}

/** What differs between two rounds of one request, field by field and line by line. */
export function changesBetween(earlier: Fields, later: Fields): Change[] {
  return [
    ...differences(flatten(earlier), flatten(later)).map((change): Change => ({ kind: 'field', ...change })),
    ...('lines' in earlier && 'lines' in later ? lineChanges(earlier.lines, later.lines) : []),
  ];
}
