import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import { wasRemindedOn } from '@expense-approval/core/rules/approval/reminders';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/kit/buttons/Button';
import { useNow } from '@/hooks/device/useNow';
import { useOnline } from '@/hooks/device/useOnline';
import { useDayOf } from '@/hooks/reference/useDayOf';
import { useI18n } from '@/hooks/wording/useI18n';
import { callApi } from '@/services/http';
import { requestPath } from '@/services/links';
import { reloadRequest, rememberRequest } from '@/services/request-cache';
import { showToast } from '@/services/toast';

/** The applicant's one reminder a day to whoever has the request. */
export function RemindButton({ request }: { request: AnyRequest }): ReactNode {
  const { t, describeError } = useI18n();
  const client = useQueryClient();
  const online = useOnline();
  const dayOf = useDayOf();
  const isSent = wasRemindedOn(useNow(), request.timeline, dayOf);
  const { mutate, isPending } = useMutation({
    mutationFn: () => callApi<AnyRequest>('POST', `${requestPath(request)}/remind`),
    onSuccess(reminded) {
      showToast(t('away.reminded'));
      return rememberRequest(client, reminded);
    },
    onError(error) {
      showToast(describeError(error));
      reloadRequest(client, request.id);
    },
  });
  return (
    <Button
      variant="secondary"
      label={t(isSent ? 'away.remindedToday' : 'away.remind')}
      busy={isPending}
      disabled={isSent || !online}
      onPress={() => mutate()}
    />
  );
}
