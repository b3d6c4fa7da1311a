import type { Row } from '../read/rows';
import type { Place, Remarks } from '../report';
import { type Column, type SheetName, sheets } from '../sheets';
import { folded } from '../spelling';

/** A record as it will be stored, and the row that says so. Only a row with problems leaves it incomplete. */
export interface Merged<Name extends SheetName, Stored> {
  row: Row<Name>;
  record: Stored;
}

export function whereIs({ file, row }: Place, seenFrom: Place): string {
  return file === seenFrom.file ? `row ${row}` : `${file}, row ${row}`;
}

/** Null when a part of the key could not be read. */
export function keyOf(...parts: (string | number | undefined)[]): string | null {
  return parts.includes(undefined) ? null : folded(parts.join('\t|'));
}

interface Merging<Name extends SheetName, Stored> {
  sheet: Name;
  rows: readonly Row<Name>[];
  stored: readonly Stored[];
  key: (keyof Stored & string)[];
  /** What a new record has besides the file's columns. */
  fresh: () => Partial<Stored>;
  /** The fields that a row sets, where they are not simply its values. */
  fields?: (row: Row<Name>) => Partial<Stored>;
}

/** Lays each row over the stored record with its key, so that a column left out keeps what is stored. */
export function merge<Name extends SheetName, Stored extends object>(
  { sheet, rows, stored, key, fresh, fields = (row) => row.values as Partial<Stored> }: Merging<Name, Stored>,
  remarks: Remarks,
): { merged: Merged<Name, Stored>[]; all: Stored[] } {
  const columns = Object.entries<Column<unknown>>(sheets[sheet]);
  const defaults = Object.fromEntries(
    columns.flatMap(([name, { need, empty }]) => (need === 'optional' ? [[name, empty]] : [])),
  );
  const keyIn = (record: Partial<Stored>): string | null =>
    keyOf(...key.map((name) => record[name] as string | undefined));
  const all = new Map(stored.map((record) => [keyIn(record), record]));
  const merged = new Map<string, Merged<Name, Stored>>();

  for (const row of rows) {
    const given = fields(row);
    const rowKey = keyIn(given);
    if (rowKey === null) continue;
    const earlier = merged.get(rowKey);
    if (earlier) {
      const keyColumns = columns.filter(([, { need }]) => need === 'essential').slice(0, key.length);
      const names = keyColumns.map(([name]) => name);
      remarks.problem(
        row,
        names[0] ?? null,
        `Has the same ${names.join(', ')} as ${whereIs(earlier.row, row)}`,
      );
      continue;
    }
    const before = all.get(rowKey);
    for (const [name, { need }] of before ? [] : columns) {
      if (need === 'required' && !row.headers[name])
        remarks.problem(row, name, 'This row is new, so it needs this column, which the file lacks');
    }
    const record = { ...(before ?? { ...defaults, ...fresh() }), ...given } as Stored;
    merged.set(rowKey, { row, record });
    all.set(rowKey, record);
  }
  return { merged: [...merged.values()], all: [...all.values()] };
}
