import type { FieldError } from '@expense-approval/core/contracts/problem';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { useRef, useState } from 'react';
import { useI18n } from '@/hooks/wording/useI18n';
import { discardDraft, followServer, saveDraft, submitDraft } from '@/services/drafts';
import { type Draft, hasUnsentEdits } from '@/services/drafts/draft';
import type { DraftHandle, DraftState } from '@/services/drafts/handle';
import { parseValues } from '@/services/drafts/values/parse-values';
import { ApiProblem, Unreachable } from '@/services/http';
import { listLink, requestLink } from '@/services/links';
import { useFormExit } from './useFormExit';

type Action = 'save' | 'submit' | 'discard';

export interface FormActions {
  running: Action | null;
  /** Why the last action failed, until the next edit. */
  failure: unknown;
  save(): Promise<void>;
  submit(): Promise<void>;
  discard(): Promise<void>;
}

/** Waits for a save, but not for a stuck upload or a server that is out of reach: the device has the draft. */
function saveWhilePossible(handle: DraftHandle): Promise<void> {
  return new Promise((resolve, reject) => {
    const leaveIfStuck = (): void => void (handle.getState().upload?.isStuck && resolve());
    const unsubscribe = handle.subscribe(leaveIfStuck);
    saveDraft(handle)
      .then(resolve, (error: Error) => (error instanceof Unreachable ? resolve() : reject(error)))
      .finally(unsubscribe);
  });
}

/** Saving, submitting and deleting, and where each leads. */
export function useFormActions<Type extends RequestType>(
  handle: DraftHandle<Type>,
  state: DraftState<Type>,
  reveal: (errors: readonly FieldError[]) => void,
  showServerErrors: (refused: Draft<Type>, errors: FieldError[]) => Promise<void>,
): FormActions {
  const { t } = useI18n();
  const leave = useFormExit(state);
  const [running, setRunning] = useState<Action | null>(null);
  const [failure, setFailure] = useState<{ error: unknown; values: unknown }>();
  // A second tap can come before the buttons are drawn as busy.
  const started = useRef(new Set<Action>());

  async function run(action: Action, task: () => Promise<void>): Promise<void> {
    // Deleting may cut in, since it stops an upload that the others are waiting for.
    if (action === 'discard' ? started.current.has(action) : started.current.size > 0) return;
    started.current.add(action);
    setRunning(action);
    setFailure(undefined);
    await task().catch((error: unknown) => setFailure({ error, values: handle.draft.values }));
    started.current.delete(action);
    setRunning((latest) => (latest === action ? null : latest));
  }

  async function save(): Promise<void> {
    const { id } = handle.draft;
    await saveWhilePossible(handle);
    const { draft, ending, storageFailed, upload } = handle.getState();
    // A banner, or the way out, says what another device did.
    if (ending || (draft.conflict && draft.id !== id)) return;
    const { faults } = parseValues(draft.type, draft.values);
    if (faults.length > 0) reveal(faults);
    else if (!hasUnsentEdits(draft)) leave(requestLink(draft), t('forms.saved'));
    else if (!storageFailed)
      leave(listLink(draft.type), t(upload ? 'forms.savedUploading' : 'forms.savedOffline'));
  }

  async function submit(): Promise<void> {
    await submitDraft(handle).catch(async (error: unknown) => {
      if (error instanceof ApiProblem && error.problem.status === 422) {
        await showServerErrors(handle.draft, error.problem.errors);
        reveal(error.problem.errors);
      }
      throw error;
    });
  }

  async function discard(): Promise<void> {
    await discardDraft(handle.draft.type, handle.draft.id).catch((error: unknown) => {
      if (error instanceof ApiProblem) followServer(handle, null);
      throw error;
    });
  }

  return {
    running,
    failure: failure?.values === state.draft.values ? failure.error : undefined,
    save: () => run('save', save),
    submit: () => run('submit', submit),
    discard: () => run('discard', discard),
  };
}
