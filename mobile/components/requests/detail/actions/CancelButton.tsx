import type { Leave, Trip } from '@expense-approval/core/contracts/requests';
import type { ReactNode } from 'react';
import { useI18n } from '@/hooks/wording/useI18n';
import { ReasonedAction } from './ReasonedAction';

/** Calls off an approved trip or leave. */
export function CancelButton({ request }: { request: Trip | Leave }): ReactNode {
  const { t } = useI18n();
  const label = t(`replacement.cancel.${request.type}`);
  const words = {
    button: label,
    title: t(`replacement.cancelTitle.${request.type}`),
    message: t(`replacement.cancelMessage.${request.type}`),
    reason: t('replacement.why'),
    confirm: label,
    keep: t('replacement.keep'),
    done: t('replacement.cancelled'),
  };
  return <ReasonedAction request={request} action="cancel" words={words} />;
}
