import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { Draft } from '@/services/drafts/draft';
import { DraftEditor, type EditorState } from '@/services/drafts/editor';
import type { ValuesOf } from '@/services/drafts/values';

/** Ties a form to its draft both ways: every change is stored, and a newer copy from elsewhere is shown. */
export function useAutosave<Type extends RequestType>(
  opened: Draft<Type>,
  form: UseFormReturn<ValuesOf[Type]>,
): EditorState<Type> & { editor: DraftEditor<Type> } {
  const [editor] = useState(() => new DraftEditor(opened, (values) => form.reset(values)));
  const state = useSyncExternalStore(editor.subscribe, editor.state);
  const navigation = useNavigation<{ setParams(params: object): void }>();

  useEffect(() => {
    // Never unsubscribed: a photo that is still being shrunk when the user leaves must reach the draft.
    form.subscribe({ formState: { values: true }, callback: ({ values }) => void editor.record(values) });
  }, [editor, form]);

  // So that reloading the page reopens this draft rather than starting another.
  const storedId = state.isStored ? state.draft.id : undefined;
  useEffect(() => {
    if (storedId) navigation.setParams({ id: storedId, tripId: undefined, copyOf: undefined });
  }, [navigation, storedId]);

  return { ...state, editor };
}
