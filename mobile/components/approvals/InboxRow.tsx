import type { InboxItem } from '@expense-approval/core/contracts/requests';
import { memo, type ReactNode } from 'react';
import { IconNote } from '@/components/requests/IconNote';
import { RequestCard } from '@/components/requests/RequestCard';
import { WaitedNote } from '@/components/requests/WaitedNote';
import { useHeadlineWords } from '@/hooks/wording/useHeadlineWords';
import { useI18n } from '@/hooks/wording/useI18n';

const decisionIcons = { approve: 'check', reject: 'close', return: 'undo-variant' } as const;

export const InboxRow = memo(function InboxRow({
  item,
  isDone,
  checked,
  onPress,
}: {
  item: InboxItem;
  isDone: boolean;
  /** Set on a clean request while selecting. */
  checked?: boolean;
  onPress(): void;
}): ReactNode {
  const { t, formatMomentDay } = useI18n();
  const words = useHeadlineWords();
  const { type, decision, decidedAt, waitingOn } = item;
  const about = [
    t(`vocabulary.requestType.${type}`),
    words.subject(item),
    type === 'leave' ? words.dates(item) : item.title,
  ];
  const waited = !isDone && waitingOn && <WaitedNote step={waitingOn} />;
  const decided = decision && decidedAt && (
    <IconNote icon={decisionIcons[decision]}>
      {t(`approvals.youDid.${decision}`, { when: formatMomentDay(decidedAt) })}
    </IconNote>
  );
  return (
    <RequestCard
      title={item.applicant.name}
      quantity={words.quantity(type, item.approvedTotal ?? item.total)}
      subtitle={about.filter(Boolean).join(' · ')}
      number={item.number}
      date={t('requests.list.submitted', { day: formatMomentDay(item.submittedAt ?? item.createdAt) })}
      status={isDone ? item.status : undefined}
      overStandard={item.overStandard}
      receiptNotices={item.receiptNotices}
      facts={item}
      question={isDone ? undefined : item.question}
      checked={checked}
      footer={
        (decided || waited) && (
          <>
            {waited}
            {decided}
          </>
        )
      }
      onPress={onPress}
    />
  );
});
