import type { Unfinished } from '@expense-approval/core/contracts/unfinished';
import { tripsToWatch } from '@expense-approval/core/rules/trips-to-watch';
import type { IconName } from '@/components/kit/text/Icon';
import type { Tone } from '@/constants/theme';
import { useMe } from '@/hooks/account/useMe';
import { useToday } from '@/hooks/device/useToday';
import { useSpending } from '@/hooks/reference/useSpending';
import { useBaseMoney } from '@/hooks/wording/useBaseMoney';
import { useHeadlineWords } from '@/hooks/wording/useHeadlineWords';
import { useI18n } from '@/hooks/wording/useI18n';
import { formLink, listLink, requestLink, type Link } from '@/services/links';

export interface ForYouRow {
  key: string;
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  link: Link;
}

const looks = {
  returned: { icon: 'undo-variant', tone: 'warning' },
  question: { icon: 'comment-text-outline', tone: 'warning' },
} as const;

/** What needs this person now, most pressing first. It reads only what is in the synced copy. */
export function useForYouRows(): ForYouRow[] {
  const { t } = useI18n();
  const money = useBaseMoney();
  const { subject, dates } = useHeadlineWords();
  const today = useToday();
  const me = useMe().data;
  const spending = useSpending().data;
  const { unfinished = [], owed } = me ?? {};
  const { underWay = [], unclaimed = [] } = me && spending ? tripsToWatch(spending, unfinished, today) : {};

  function waitingRow(request: Unfinished): ForYouRow | [] {
    const { id, type, reason, number, title } = request;
    if (reason === 'draft') return [];
    return {
      key: id,
      ...looks[reason],
      title: t(`home.forYou.${reason}`, { number: number ?? '' }),
      detail: title || t(`requests.${type}.one`),
      // A returned request's form opens with the approver's comment.
      link: reason === 'returned' ? formLink(type, { id }) : requestLink(request),
    };
  }

  const rows: ForYouRow[] = [
    ...unfinished.flatMap(waitingRow),
    ...underWay.map<ForYouRow>(({ trip, left }) => ({
      key: `under way ${trip.id}`,
      icon: 'airplane',
      tone: left < 0 ? 'error' : 'info',
      title: t(left < 0 ? 'home.forYou.overspent' : 'home.forYou.left', { amount: money(Math.abs(left)) }),
      detail: `${subject(trip) ?? trip.number} · ${dates(trip)}`,
      link: requestLink({ type: 'trip', id: trip.id }),
    })),
    ...unclaimed.map<ForYouRow>(({ trip, draftId }) => ({
      key: `unclaimed ${trip.id}`,
      icon: 'receipt-text-outline',
      tone: 'info',
      title: t(draftId ? 'home.forYou.finishClaim' : 'home.forYou.claim'),
      detail: `${subject(trip) ?? trip.number} · ${dates(trip)}`,
      link: formLink('expense', draftId ? { id: draftId } : { tripId: trip.id, from: 'receipts' }),
    })),
  ];
  if (!owed?.count) return rows;
  return rows.concat({
    key: 'owed',
    icon: 'wallet-outline',
    tone: 'success',
    title: t('home.forYou.owed', { amount: money(owed.total) }),
    detail: t('home.forYou.owedClaims', { count: owed.count }),
    link: listLink('expense'),
  });
}
