import type { RequestHeader } from '@expense-approval/core/contracts/requests';
import type { ReactNode } from 'react';
import { useI18n } from '@/hooks/wording/useI18n';
import { useRouteWords } from '@/hooks/wording/useRouteWords';
import { IconNote } from './IconNote';

/** Who has a pending request, and since when. */
export function WaitingNote({ step }: { step: NonNullable<RequestHeader['waitingOn']> }): ReactNode {
  const { t, formatMomentDay } = useI18n();
  const people = useRouteWords().anyOf(step.approvers);
  const since = formatMomentDay(step.since);
  return people ? (
    <IconNote icon="clock-outline">{t('requests.waitingOn', { people, since })}</IconNote>
  ) : (
    <IconNote icon="alert-circle-outline" color="danger">
      {t('requests.waitingOnNobody', { since })}
    </IconNote>
  );
}
