import type { FieldError } from '@expense-approval/core/contracts/problem';
import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { isEditable } from '@expense-approval/core/rules/status';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useI18n } from '@/hooks/useI18n';
import { useDiscardDraft } from '@/hooks/useRequests';
import { useRouter } from '@/hooks/useRouter';
import { isOnline } from '@/services/connectivity';
import { flushDraft, refreshDrafts, submitDraft } from '@/services/drafts';
import { type Draft, hasUnsentEdits } from '@/services/drafts/draft';
import type { DraftEditor } from '@/services/drafts/editor';
import { readValues } from '@/services/drafts/reading';
import { ApiProblem, Unreachable } from '@/services/http';
import { type Link, listLink, requestLink } from '@/services/links';
import { showToast } from '@/services/toast';

type Doing = 'save' | 'submit' | 'discard';

export interface FormActions {
  doing: Doing | null;
  /** Why the last action failed, until the next edit. */
  failure: unknown;
  save(): Promise<void>;
  submit(): Promise<void>;
  discard(): Promise<void>;
}

/** Saving, submitting and deleting, and where each leads. `saved` is the server's copy, if it has one. */
export function useFormActions<Type extends RequestType>(
  editor: DraftEditor<Type>,
  saved: AnyRequest | undefined,
  reveal: (errors: readonly FieldError[]) => void,
  heed: (refused: Draft<Type>, errors: FieldError[]) => Promise<void>,
): FormActions {
  const { t } = useI18n();
  const router = useRouter();
  const isFocused = useIsFocused();
  const [doing, setDoing] = useState<Doing | null>(null);
  const [failure, setFailure] = useState<{ error: unknown; revision: number }>();
  const [exit, setExit] = useState<Link>();
  const triedToSubmit = useRef(false);
  const { draft, isStored } = editor.state();
  const discarding = useDiscardDraft(draft);

  function leave(link: Link, message: string): void {
    showToast(message);
    setExit(link);
  }

  // The one way out after a submit, whether its reply came, was lost, or it happened on another device.
  const settled =
    saved && !isStored && saved.version > draft.version && !isEditable(saved.status) ? saved : undefined;
  useEffect(() => {
    if (!settled) return;
    editor.close();
    const number = settled.number ?? '';
    showToast(triedToSubmit.current ? t('forms.submitted', { number }) : t('problems.alreadyProcessed'));
  }, [settled, editor, t]);

  // By way of an effect, so that an answer that comes after the user has left moves nobody.
  const destination = useMemo(() => (settled ? requestLink(settled) : exit), [settled, exit]);
  useEffect(() => {
    if (destination && isFocused) router.popTo(destination);
  }, [destination, isFocused, router]);

  async function run(action: Doing, task: () => Promise<void>): Promise<void> {
    setDoing(action);
    setFailure(undefined);
    try {
      await task();
    } catch (error) {
      setFailure({ error, revision: editor.state().draft.revision });
    }
    setDoing(null);
  }

  async function save(): Promise<void> {
    await editor.keep();
    try {
      if (isOnline()) await flushDraft(editor.state().draft.id);
    } catch (error) {
      if (!(error instanceof Unreachable)) throw error;
    }
    const { draft: kept, storageFailed } = editor.state();
    const { faults } = readValues(kept.type, kept.values);
    if (faults.length > 0) reveal(faults);
    else if (kept.conflict && kept.id !== draft.id) return;
    else if (!hasUnsentEdits(kept)) leave(requestLink(kept), t('forms.saved'));
    else if (!storageFailed) leave(listLink(draft.type), t('forms.savedOffline'));
  }

  async function submit(): Promise<void> {
    await editor.keep();
    triedToSubmit.current = true;
    try {
      await submitDraft(editor.state().draft.id);
    } catch (error) {
      if (!(error instanceof ApiProblem)) throw error;
      triedToSubmit.current = false;
      const { status, errors } = error.problem;
      if (status === 422) await heed(editor.state().draft, errors).then(() => reveal(errors));
      else await refreshDrafts();
      throw error;
    }
  }

  async function discard(): Promise<void> {
    await discarding.mutateAsync();
    editor.close();
    leave(listLink(draft.type), t('requests.actions.deleted'));
  }

  return {
    doing,
    failure: failure?.revision === draft.revision ? failure.error : undefined,
    save: () => run('save', save),
    submit: () => run('submit', submit),
    discard: () => run('discard', discard),
  };
}
