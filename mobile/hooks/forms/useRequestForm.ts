import type { Assessment } from '@expense-approval/core/contracts/assessment';
import type { FieldsOf } from '@expense-approval/core/contracts/fields';
import type { FieldError } from '@expense-approval/core/contracts/problem';
import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { type DefaultValues, type UseFormReturn, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { adoptRequest } from '@/services/drafts';
import type { Draft } from '@/services/drafts/draft';
import type { EditorState } from '@/services/drafts/editor';
import type { ValuesOf } from '@/services/drafts/values';
import { requestQuery } from '@/services/request-cache';
import { useAutosave } from './useAutosave';
import { type FieldBindings, useFieldBindings } from './useFieldBindings';
import { type FormActions, useFormActions } from './useFormActions';
import { type Capturing, useReceiptCapture } from './useReceiptCapture';
import { type Reviewer, useVerdict } from './useVerdict';

export interface RequestForm<Type extends RequestType>
  extends
    EditorState<Type>,
    FieldBindings<ValuesOf[Type]>,
    FormActions,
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

/** What the three forms share. */
export function useRequestForm<Type extends RequestType>(
  opened: Draft<Type>,
  review: Reviewer<Type>,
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

  const { fields, assessment, errors, isBlocked, heed } = useVerdict(state.draft, saved, review);
  const actions = useFormActions(editor, saved, reveal, heed);
  const bindings = useFieldBindings(form, values, errors, showsOmissions);
  const receipts = useReceiptCapture(editor.subscribe);

  async function submit(): Promise<void> {
    Keyboard.dismiss();
    setShowsOmissions(true);
    if (isBlocked) reveal(errors);
    else await actions.submit();
  }

  return {
    ...state,
    ...bindings,
    ...actions,
    setValue: form.setValue,
    getValues: form.getValues,
    values,
    fields,
    assessment,
    saved,
    missingReasons: errors.filter(({ code }) => code === 'reasonRequired'),
    receipts,
    revealed,
    reveal,
    submit,
  };
}
