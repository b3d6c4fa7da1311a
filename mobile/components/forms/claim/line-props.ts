import type { Reference, Spending } from '@expense-approval/core/contracts/reference';
import type { Expense } from '@expense-approval/core/rules/expenses';
import { useMemo } from 'react';
import type { RequestForm } from '@/hooks/forms/useRequestForm';
import { fieldsToCheck } from '@/services/drafts/filling/line-state';
import type { DraftHandle } from '@/services/drafts/handle';
import type { LineValues } from '@/services/drafts/values/values';

/** What each part of the open line is given. */
export interface LineProps {
  form: RequestForm<'expense'>;
  line: LineValues;
  index: number;
  reference: Reference;
  spending: Spending;
  /** The lines of the applicant's other claims. */
  counted: readonly Expense[];
}

/** Neither the form nor the line, which are new at each keystroke, so that typing in one field draws no other. */
export interface LineFieldProps<Name extends keyof LineValues> {
  handle: DraftHandle<'expense'>;
  lineId: string;
  path: string;
  value: LineValues[Name];
  error: string | undefined;
  /** A receipt proposed the value, and it deserves a look. */
  isUncertain: boolean;
}

export function useLineField<Name extends keyof LineValues>(
  { form: { handle, errorAt }, line, index }: LineProps,
  name: Name,
): LineFieldProps<Name> {
  const lineId = line.id;
  const value = line[name];
  const path = `lines.${index}.${name}`;
  const error = errorAt(path);
  const isUncertain = fieldsToCheck(line).some((field) => field === name);
  return useMemo(
    () => ({ handle, lineId, path, value, error, isUncertain }),
    [handle, lineId, path, value, error, isUncertain],
  );
}
