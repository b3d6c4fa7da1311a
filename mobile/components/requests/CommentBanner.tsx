import type { RequestDetail } from '@expense-approval/core/contracts/requests';
import type { ReactNode } from 'react';
import { Banner } from '@/components/kit/feedback/Banner';
import { useI18n } from '@/hooks/wording/useI18n';

const outcomes = {
  returned: { action: 'return', title: 'requests.detail.returnedBy', tone: 'warning', icon: 'undo-variant' },
  rejected: {
    action: 'reject',
    title: 'requests.detail.rejectedBy',
    tone: 'error',
    icon: 'close-circle-outline',
  },
  approved: { action: 'void', title: 'payment.did.void', tone: 'error', icon: 'close-circle-outline' },
} as const;

/** Why a request was returned or rejected, or an approved claim is not to be paid, in the words of whoever decided. */
export function CommentBanner({
  request,
}: {
  request: Pick<RequestDetail, 'status' | 'timeline'>;
}): ReactNode {
  const { t } = useI18n();
  const { status, timeline } = request;
  if (status !== 'returned' && status !== 'rejected' && status !== 'approved') return null;
  const { action, title, ...look } = outcomes[status];
  const entry = timeline.filter((candidate) => candidate.action === action).at(-1);
  if (!entry) return null;
  return <Banner {...look} title={t(title, { name: entry.actorName ?? '' })} message={entry.comment ?? ''} />;
}
