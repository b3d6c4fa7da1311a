/** Joins what is wrong with the typing, what the rules say on the device, and what the server said. */
import type { Finding } from '@expense-approval/core/contracts/assessment';
import type { Fields } from '@expense-approval/core/contracts/fields';
import type { FieldError } from '@expense-approval/core/contracts/problem';
import { type Review, isReason } from '@expense-approval/core/rules/review';
import type { Reading } from './reading';

/** Why the server refused a submit. */
export interface Objection {
  substance: string;
  errors: FieldError[];
  findings: Finding[] | undefined;
}

/** Everything but the reasons, whose typing must not set aside the findings that ask for them. */
export function substanceOf(fields: Fields): string {
  return JSON.stringify(fields, (name, value: unknown) =>
    name === 'reasons' || name === 'overReason' ? undefined : value,
  );
}

/** One error a field. The server's findings win for as long as the request is the one that it judged. */
export function verdictOn(
  { fields, faults }: Reading<Fields>,
  own: Review,
  objection: Objection | null,
  textAt: (path: string) => string,
): Review {
  const standing = objection && objection.substance === substanceOf(fields) ? objection : null;
  const unmet = (standing?.errors ?? []).filter(
    ({ code, path }) => code !== 'reasonRequired' || !isReason(textAt(path)),
  );
  const errors = new Map<string, FieldError>();
  for (const error of [...faults, ...own.errors, ...unmet])
    if (!errors.has(error.path)) errors.set(error.path, error);
  return {
    assessment: { ...own.assessment, findings: standing?.findings ?? own.assessment.findings },
    errors: [...errors.values()],
  };
}
