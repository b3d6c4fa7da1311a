import type { Assessment } from '@expense-approval/core/contracts/assessment';
import type { FieldsOf } from '@expense-approval/core/contracts/fields';
import type { FieldError } from '@expense-approval/core/contracts/problem';
import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import type { Review } from '@expense-approval/core/rules/review';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { type DefaultValues, type UseFormReturn, get, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { requestQuery } from '@/services/request-cache';
import { adoptRequest } from '@/services/drafts';
import { type Draft, hasUnsentEdits } from '@/services/drafts/draft';
import type { EditorState } from '@/services/drafts/editor';
import { readValues } from '@/services/drafts/reading';
import type { ValuesOf } from '@/services/drafts/values';
import { verdictOn } from '@/services/drafts/verdict';
import { queryKeys } from '@/services/queries';
import { useAutosave } from './useAutosave';
import { type FieldBindings, useFieldBindings } from './useFieldBindings';
import { type FormActions, useFormActions } from './useFormActions';
import { type Capturing, useReceiptCapture } from './useReceiptCapture';

export interface RequestForm<Type extends RequestType>
  extends
    EditorState<Type>,
    FieldBindings<ValuesOf[Type]>,
    Omit<FormActions, 'objection'>,
    Pick<UseFormReturn<ValuesOf[Type]>, 'setValue' | 'getValues'> {
  values: ValuesOf[Type];
  fields: FieldsOf[Type];
  assessment: Assessment;
  /** The server's copy, as of the last save. */
  saved: AnyRequest | undefined;
  missingReasons: FieldError[];
  receipts: Capturing;
  /** The fields to bring into view. A new array each time that it is asked for. */
  revealed: readonly string[];
  reveal(errors: readonly FieldError[]): void;
}

/** What the three forms share. `review` is core's verdict for the type; keep its identity between renders. */
export function useRequestForm<Type extends RequestType>(
  opened: Draft<Type>,
  review: (fields: FieldsOf[Type], requestId: string) => Review,
): RequestForm<Type> {
  const form = useForm<ValuesOf[Type]>({ defaultValues: opened.values as DefaultValues<ValuesOf[Type]> });
  const { editor, ...state } = useAutosave(opened, form);
  const { id, type, values, version } = state.draft;
  const [revealed, setRevealed] = useState<readonly string[]>([]);
  const [showsOmissions, setShowsOmissions] = useState(false);
  const reveal = (errors: readonly FieldError[]): void => setRevealed(errors.map(({ path }) => path));

  const saved: AnyRequest | undefined = useQuery({ ...requestQuery(type, id), enabled: version > 0 }).data;
  useEffect(() => {
    if (saved) void adoptRequest(saved);
  }, [saved]);

  const { objection, ...actions } = useFormActions(editor, saved, reveal);
  const reading = useMemo(() => readValues(type, values), [type, values]);
  const { assessment, errors } = useMemo(
    () =>
      verdictOn(reading, review(reading.fields, id), objection, (path) => get(values, path, '') as string),
    [reading, review, id, objection, values],
  );
  const bindings = useFieldBindings(form, values, errors, showsOmissions);
  const receipts = useReceiptCapture(editor.subscribe);

  // The server judged these very values otherwise, so the device's standards or spending are out of date.
  const client = useQueryClient();
  const isSynced = saved?.version === version && !hasUnsentEdits(state.draft);
  const isOutdated = isSynced && JSON.stringify(saved.findings) !== JSON.stringify(assessment.findings);
  useEffect(() => {
    if (!isOutdated) return;
    for (const queryKey of [queryKeys.reference, queryKeys.spending])
      void client.invalidateQueries({ queryKey });
  }, [isOutdated, version, client]);

  async function submit(): Promise<void> {
    Keyboard.dismiss();
    setShowsOmissions(true);
    // What only the server objected to may have been put right there, so it gets another try.
    const own = errors.filter((error) => !objection?.errors.includes(error));
    if (own.length > 0) reveal(errors);
    else await actions.submit();
  }

  return {
    ...state,
    ...bindings,
    ...actions,
    setValue: form.setValue,
    getValues: form.getValues,
    values,
    fields: reading.fields,
    assessment,
    saved,
    missingReasons: errors.filter(({ code }) => code === 'reasonRequired'),
    receipts,
    revealed,
    reveal,
    submit,
  };
}
