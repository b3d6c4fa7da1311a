/** Joins what is wrong with the typing, what the rules say on the device, and what the server said. */
import type { Finding } from '@expense-approval/core/contracts/assessment';
import type { Fields } from '@expense-approval/core/contracts/fields';
import type { FieldError } from '@expense-approval/core/contracts/problem';
import { type Review, isReason } from '@expense-approval/core/rules/review';
import type { ParsedValues } from './values/parse-values';

/** Why the server refused to submit these fields. */
export interface ServerErrors {
  fields: Fields;
  errors: FieldError[];
  findings: Finding[] | undefined;
}

/** Typing a reason must not set aside the findings that ask for it. */
function withoutReasons(fields: Fields): string {
  return JSON.stringify(fields, (name, value: unknown) =>
    name === 'reasons' || name === 'overReason' ? undefined : value,
  );
}

function hasReasonAt(fields: Fields, path: string): boolean {
  const value = path
    .split('.')
    .reduce<unknown>((part, name) => (part as Record<string, unknown> | undefined)?.[name], fields);
  return typeof value === 'string' && isReason(value);
}

/** One error a field. The server's findings win for as long as the request is the one that it judged. */
export function applyServerErrors(
  { fields, faults }: ParsedValues<Fields>,
  own: Review,
  server: ServerErrors | null,
): Review {
  const current = server && withoutReasons(server.fields) === withoutReasons(fields) ? server : null;
  const unmet = (current?.errors ?? []).filter(
    ({ code, path }) => code !== 'reasonRequired' || !hasReasonAt(fields, path),
  );
  const errors = new Map<string, FieldError>();
  for (const error of [...faults, ...own.errors, ...unmet])
    if (!errors.has(error.path)) errors.set(error.path, error);
  return {
    assessment: { ...own.assessment, findings: current?.findings ?? own.assessment.findings },
    errors: [...errors.values()],
  };
}
