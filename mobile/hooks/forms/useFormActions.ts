import type { FieldError } from '@expense-approval/core/contracts/problem';
import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import { type RequestType, requestPaths } from '@expense-approval/core/contracts/vocabulary';
import { isEditable } from '@expense-approval/core/rules/status';
import { useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from '@react-navigation/native';
import { useRouter } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useI18n } from '@/hooks/useI18n';
import { requestPath, requestQuery } from '@/services/request-cache';
import { isOnline } from '@/services/connectivity';
import { discardDraft, flushDraft, refreshDrafts, submitDraft } from '@/services/drafts';
import { hasUnsentEdits } from '@/services/drafts/draft';
import type { DraftEditor } from '@/services/drafts/editor';
import { readValues } from '@/services/drafts/reading';
import { type Objection, substanceOf } from '@/services/drafts/verdict';
import { ApiProblem, Unreachable } from '@/services/http';
import { queryKeys } from '@/services/queries';
import { showToast } from '@/services/toast';

type Doing = 'save' | 'submit' | 'discard';

export interface FormActions {
  doing: Doing | null;
  /** Why the last action failed, until the next edit. */
  failure: unknown;
  objection: Objection | null;
  save(): Promise<void>;
  submit(): Promise<void>;
  discard(): Promise<void>;
}

/** Saving, submitting and deleting, and where each leads. `saved` is the server's copy, if it has one. */
export function useFormActions<Type extends RequestType>(
  editor: DraftEditor<Type>,
  saved: AnyRequest | undefined,
  reveal: (errors: readonly FieldError[]) => void,
): FormActions {
  const { t } = useI18n();
  const client = useQueryClient();
  const router = useRouter();
  const isFocused = useIsFocused();
  const [doing, setDoing] = useState<Doing | null>(null);
  const [failure, setFailure] = useState<{ error: unknown; revision: number }>();
  const [objection, setObjection] = useState<Objection | null>(null);
  const [exit, setExit] = useState<string>();
  const triedToSubmit = useRef(false);
  const { draft, isStored } = editor.state();
  const listPath = `/${requestPaths[draft.type]}`;

  function leave(path: string, message: string): void {
    showToast(message);
    setExit(path);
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
  const destination = settled ? requestPath(settled) : exit;
  useEffect(() => {
    if (destination && isFocused) router.dismissTo(destination);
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
    else if (!hasUnsentEdits(kept)) leave(requestPath(kept), t('forms.saved'));
    else if (!storageFailed) leave(listPath, t('forms.savedOffline'));
  }

  /** The device judged by stale standards or spending: takes the server's findings, and fetches both anew. */
  async function heed(errors: FieldError[]): Promise<void> {
    const { type, id, values } = editor.state().draft;
    const [judged] = await Promise.all([
      client
        .fetchQuery({ ...requestQuery(type, id), networkMode: 'always', staleTime: 0 })
        .catch(() => undefined),
      ...[queryKeys.reference, queryKeys.spending, queryKeys.leaveLedger].map((queryKey) =>
        client.refetchQueries({ queryKey, type: 'active' }),
      ),
    ]);
    setObjection({
      substance: substanceOf(readValues(type, values).fields),
      errors,
      findings: judged?.findings,
    });
    reveal(errors);
  }

  async function submit(): Promise<void> {
    await editor.keep();
    triedToSubmit.current = true;
    try {
      await submitDraft(editor.state().draft.id);
    } catch (error) {
      if (!(error instanceof ApiProblem)) throw error;
      triedToSubmit.current = false;
      await (error.problem.status === 422 ? heed(error.problem.errors) : refreshDrafts());
      throw error;
    }
  }

  async function discard(): Promise<void> {
    await discardDraft(draft.type, draft.id);
    editor.close();
    leave(listPath, t('requests.actions.deleted'));
  }

  return {
    doing,
    failure: failure?.revision === draft.revision ? failure.error : undefined,
    objection,
    save: () => run('save', save),
    submit: () => run('submit', submit),
    discard: () => run('discard', discard),
  };
}
