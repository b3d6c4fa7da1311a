/** A spreadsheet takes the code 0004 for the number 4, which would then be stored as another code. */
import type { DirectoryRows } from '../../../storage/directory';
import type { Rows } from '../read/rows';
import { type Place, type Remarks, quoted } from '../report';
import { folded } from '../spelling';

export function withoutZeros(code: string): string {
  return code.replace(/^0*(\d+)(?:\.0+)?$/, '$1');
}

/** Finds the known code that an unknown one differs from only by its zeros. */
function twinFinder(known: readonly string[]): (code: string) => string | undefined {
  const exact = new Set(known);
  const twins = new Map(known.filter((code) => /^\d+$/.test(code)).map((code) => [withoutZeros(code), code]));
  return (code) => (exact.has(code) ? undefined : twins.get(withoutZeros(code)));
}

export function refuseDroppedZeros(rows: Rows, stored: DirectoryRows, remarks: Remarks): void {
  function check<Field extends string>(
    given: readonly (Place & { values: Partial<Record<Field, string>> })[],
    field: Field,
    known: readonly string[],
  ): void {
    const twinOf = twinFinder(known);
    for (const row of given) {
      const code = row.values[field];
      const twin = code && twinOf(code);
      // Zeros that come back mend a cost centre or a grade, but in a key they would make a second record.
      if (!twin || (field !== 'code' && code.length > twin.length)) continue;
      remarks.problem(
        row,
        field,
        `${quoted(code)} differs from ${quoted(twin)} only by zeros, which a spreadsheet drops. Format the column as text, and write the code as it is stored`,
      );
    }
  }

  const byShortCode = new Map(stored.employees.map((employee) => [withoutZeros(employee.code), employee]));
  const mayBeKnown = rows.employees.filter(({ values: { code = '', name, email } }) => {
    const twin = byShortCode.get(withoutZeros(code));
    return twin && (email === twin.email || (name ? folded(name) === folded(twin.name) : !email));
  });
  check(
    mayBeKnown,
    'code',
    stored.employees.map(({ code }) => code),
  );
  check(
    rows.departments,
    'code',
    stored.departments.map(({ code }) => code),
  );
  check(
    rows.departments,
    'costCentre',
    stored.departments.map(({ costCentre }) => costCentre),
  );

  const graded = [...rows.standards, ...rows['city-standards'], ...rows.employees];
  const padded = graded.flatMap(({ values: { grade } }) => (grade?.startsWith('0') ? grade : []));
  check(graded, 'grade', [
    ...padded,
    ...[...stored.standards, ...stored.employees].map(({ grade }) => grade),
  ]);
}
