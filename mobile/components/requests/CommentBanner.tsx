import type { RequestDetail } from '@expense-approval/core/contracts/requests';
import type { ReactNode } from 'react';
import { Banner } from '@/components/kit/feedback/Banner';
import { useI18n } from '@/hooks/wording/useI18n';

const outcomes = {
  returned: { action: 'return', tone: 'warning', icon: 'undo-variant' },
  rejected: { action: 'reject', tone: 'error', icon: 'close-circle-outline' },
} as const;

/** Why a request was returned or rejected, in the approver's words. */
export function CommentBanner({
  request,
}: {
  request: Pick<RequestDetail, 'status' | 'timeline'>;
}): ReactNode {
  const { t } = useI18n();
  const { status, timeline } = request;
  if (status !== 'returned' && status !== 'rejected') return null;
  const { action, ...look } = outcomes[status];
  const entry = timeline.filter((candidate) => candidate.action === action).at(-1);
  if (!entry) return null;
  return (
    <Banner
      {...look}
      title={t(`requests.detail.${status}By`, { name: entry.actorName ?? '' })}
      message={entry.comment ?? ''}
    />
  );
}
