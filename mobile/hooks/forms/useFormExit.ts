import { CommonActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useI18n } from '@/hooks/wording/useI18n';
import { useRouter } from '@/hooks/navigation/useRouter';
import type { DraftState } from '@/services/drafts/handle';
import { type FormParams, type Link, listLink, requestLink } from '@/services/links';
import { requestKeys } from '@/services/request-cache';
import { showToast } from '@/services/toast';

/**
 * Leaves the form once its request is submitted, here or elsewhere, or is deleted here. Answers a way to
 * leave for any other reason. An answer that comes after the user has gone elsewhere moves nobody.
 */
export function useFormExit({ draft, ending }: DraftState): (to: Link, message: string) => void {
  const { t } = useI18n();
  const client = useQueryClient();
  const router = useRouter();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [exit, setExit] = useState<{ to: Link; message: string }>();

  const leave = useEffectEvent(() => {
    if (ending?.how === 'submitted') {
      showToast(
        t(ending.elsewhere ? 'forms.elsewhere.submitted' : 'forms.submitted', { number: ending.number }),
      );
      router.popTo(requestLink(draft));
    } else if (ending && !ending.elsewhere) {
      showToast(t('requests.actions.deleted'));
      client.removeQueries({ queryKey: requestKeys.detail(draft.id) });
      // The draft's detail may lie behind the form, where going back would find nothing to show.
      navigation.dispatch((state) => {
        const routes = state.routes.filter(
          ({ params }, index) => index === state.index || (params as FormParams | undefined)?.id !== draft.id,
        );
        return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
      });
      router.popTo(listLink(draft.type));
    } else if (exit) {
      showToast(exit.message);
      router.popTo(exit.to);
    }
  });
  const isOver = exit !== undefined || ending?.how === 'submitted' || ending?.elsewhere === false;
  useEffect(() => {
    if (isOver && isFocused) leave();
  }, [isOver, isFocused]);

  return (to, message) => setExit({ to, message });
}
