import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { subscribeToDrafts, uploadDrafts } from '@/services/drafts';
import { queryKeys } from '@/services/queries';
import { rememberRequest, requestKeys } from '@/services/request-cache';
import { showToast } from '@/services/toast';
import { useI18n } from '@/hooks/wording/useI18n';

/** Keeps the rest of the app in step with what the drafts learn from the server. Mounted once for a signed-in user. */
export function useDraftSync(): void {
  const client = useQueryClient();
  const { t } = useI18n();

  useEffect(
    () =>
      subscribeToDrafts((event) => {
        if (event.kind === 'answered') rememberRequest(client, event.request);
        // A reading can bring a notice, and changes no version.
        if (event.kind === 'receiptRead')
          void client.invalidateQueries({ queryKey: requestKeys.detail(event.id) });
        if (event.kind === 'forked') showToast(t('forms.conflict.toast'));
        if (event.kind !== 'forked' && event.kind !== 'deleted') return;
        client.removeQueries({ queryKey: requestKeys.detail(event.id), type: 'inactive' });
        void client.invalidateQueries({ queryKey: queryKeys.requests });
      }),
    [client, t],
  );

  // Timers stop in the background, so both leaving and coming back are the time to send.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', uploadDrafts);
    return () => subscription.remove();
  }, []);
}
