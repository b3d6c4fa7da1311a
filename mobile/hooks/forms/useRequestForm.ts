import type { Assessment } from '@expense-approval/core/contracts/assessment';
import type { FieldsOf } from '@expense-approval/core/contracts/fields';
import type { FieldError } from '@expense-approval/core/contracts/problem';
import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useI18n } from '@/hooks/wording/useI18n';
import { editDraft, followServer } from '@/services/drafts';
import { isUntouched } from '@/services/drafts/draft';
import type { DraftHandle, DraftState } from '@/services/drafts/handle';
import type { ValuesOf } from '@/services/drafts/values/values';
import type { FormParams } from '@/services/links';
import { isNotFound, requestQuery } from '@/services/request-cache';
import { useDraftState } from './useDraftState';
import { type FormActions, useFormActions } from './useFormActions';
import { type Reviewer, useLiveCheck } from './useLiveCheck';
import { useShownErrors } from './useShownErrors';

export interface RequestForm<Type extends RequestType> extends DraftState<Type>, FormActions {
  handle: DraftHandle<Type>;
  /** As typed. */
  values: ValuesOf[Type];
  /** As parsed. One that cannot be is empty here. */
  fields: FieldsOf[Type];
  assessment: Assessment;
  /** The server's answer to the last save, for what only it knows. Never a source of values. */
  saved: AnyRequest | undefined;
  /** What was typed but fits no field. */
  faults: FieldError[];
  missingReasons: FieldError[];
  shownErrors: FieldError[];
  errorAt(path: string): string | undefined;
  set(changes: Partial<ValuesOf[Type]>): void;
  /** The fields to bring into view. A new array each time that it is asked for. */
  revealed: readonly string[];
  reveal(errors: readonly FieldError[]): void;
}

/** The server's copy of the request. The draft is told of it, so that it follows other devices. */
function useSavedRequest(handle: DraftHandle, { draft, ending }: DraftState): AnyRequest | undefined {
  const { data, error } = useQuery({
    ...requestQuery(draft.type, draft.id),
    enabled: draft.version > 0 && !ending,
  });
  const answer = isNotFound(error) ? null : data;
  useEffect(() => {
    if (answer !== undefined) followServer(handle, answer);
  }, [handle, answer]);
  return data;
}

/** What the three forms share. All of it derives from the draft, which alone holds the values. */
export function useRequestForm<Type extends RequestType>(
  handle: DraftHandle<Type>,
  review: Reviewer<Type>,
): RequestForm<Type> {
  const { describeFault } = useI18n();
  const state = useDraftState(handle, (whole) => whole);
  const { draft } = state;
  const [revealed, setRevealed] = useState<readonly string[]>([]);
  const [showsOmissions, setShowsOmissions] = useState(false);
  const reveal = (shown: readonly FieldError[]): void => setRevealed(shown.map(({ path }) => path));
  const set = (changes: Partial<ValuesOf[Type]>): void =>
    editDraft(handle, (values) => ({ ...values, ...changes }));

  // So that reloading the page reopens this draft rather than starting another.
  const navigation = useNavigation<{ setParams(params: FormParams): void }>();
  const storedId = isUntouched(draft) ? undefined : draft.id;
  useEffect(() => {
    if (storedId)
      navigation.setParams({ id: storedId, tripId: undefined, copyOf: undefined, changeOf: undefined });
  }, [navigation, storedId]);

  const saved = useSavedRequest(handle, state);
  const { fields, faults, assessment, errors, blockersOf, showServerErrors } = useLiveCheck(
    draft,
    saved,
    review,
  );
  const {
    submit: send,
    running,
    failure,
    save,
    discard,
  } = useFormActions(handle, state, reveal, showServerErrors);
  const shownErrors = useShownErrors(errors, faults, showsOmissions);

  function errorAt(path: string): string | undefined {
    const error = shownErrors.find((shown) => shown.path === path || shown.path.startsWith(`${path}.`));
    return error && describeFault(error);
  }

  async function submit(): Promise<void> {
    Keyboard.dismiss();
    setShowsOmissions(true);
    const blockers = blockersOf(handle.draft);
    if (blockers.length > 0) reveal(blockers);
    else await send();
  }

  return {
    ...state,
    running,
    failure,
    save,
    discard,
    handle,
    values: draft.values,
    fields,
    assessment,
    saved,
    faults,
    missingReasons: errors.filter(({ code }) => code === 'reasonRequired'),
    shownErrors,
    errorAt,
    set,
    revealed,
    reveal,
    submit,
  };
}
