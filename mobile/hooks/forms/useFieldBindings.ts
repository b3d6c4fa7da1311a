import type { FaultCode, FieldError } from '@expense-approval/core/contracts/problem';
import { useEffect, useState } from 'react';
import { type FieldValues, type Path, type PathValue, type UseFormReturn, get } from 'react-hook-form';
import { useI18n } from '@/hooks/useI18n';

/** A form starts out with these, so they are no mistake until the user tries to submit. */
const omissions: readonly FaultCode[] = [
  'required',
  'linesRequired',
  'receiptRequired',
  'attachmentRequired',
  'reasonRequired',
];

/** "1," is on its way to "1,280", so a field's error waits for a pause. */
const pauseMs = 800;

interface Bound<Value> {
  name: string;
  value: Value;
  error: string | undefined;
}

export interface FieldBindings<Values extends FieldValues> {
  /** The errors that the user should see now. */
  shownErrors: FieldError[];
  errorAt(path: string): string | undefined;
  text(name: Path<Values>): Bound<string> & { onChangeText(text: string): void };
  choice<Name extends Path<Values>>(
    name: Name,
  ): Bound<PathValue<Values, Name>> & { onChange(value: PathValue<Values, Name>): void };
}

export function useFieldBindings<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  values: Values,
  errors: readonly FieldError[],
  showsOmissions: boolean,
): FieldBindings<Values> {
  const { describeFault } = useI18n();
  const [typingIn, setTypingIn] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setTypingIn(null), pauseMs);
    return () => clearTimeout(timer);
  }, [typingIn, values]);

  const shownErrors = errors.filter(({ path, code }) =>
    omissions.includes(code) ? showsOmissions : path !== typingIn,
  );

  function errorAt(path: string): string | undefined {
    const error = shownErrors.find((shown) => shown.path === path || shown.path.startsWith(`${path}.`));
    return error && describeFault(error);
  }

  return {
    shownErrors,
    errorAt,
    text: (name) => ({
      name,
      value: get(values, name) as string,
      error: errorAt(name),
      onChangeText(text) {
        // An error that is already showing stays until it is mended, rather than blinking at each key.
        setTypingIn(errorAt(name) ? null : name);
        form.setValue(name, text as PathValue<Values, Path<Values>>);
      },
    }),
    choice: (name) => ({
      name,
      value: get(values, name) as PathValue<Values, typeof name>,
      error: errorAt(name),
      onChange: (value) => form.setValue(name, value),
    }),
  };
}
