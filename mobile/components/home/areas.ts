import type { Me } from '@expense-approval/core/contracts/account';
import type { IconName } from '@/components/kit/text/Icon';
import { useMe } from '@/hooks/account/useMe';
import { useI18n } from '@/hooks/wording/useI18n';
import type { TextKey } from '@/i18n/translate';
import { inboxLink, listLink, type Link } from '@/services/links';

interface Definition {
  /** Matches the names of its screens. */
  screens: RegExp;
  link: Link;
  text: TextKey;
  icon: IconName;
  badge?: keyof Me['badges'];
  isFor?(me: Me): boolean;
}

const definitions: Definition[] = [
  { screens: /^Trip/, link: listLink('trip'), text: 'home.tiles.travel', icon: 'airplane', badge: 'trip' },
  {
    screens: /^Claim/,
    link: listLink('expense'),
    text: 'home.tiles.expenses',
    icon: 'receipt-text-outline',
    badge: 'expense',
  },
  { screens: /^Leave/, link: listLink('leave'), text: 'home.tiles.leave', icon: 'beach', badge: 'leave' },
  {
    screens: /^Payslip/,
    link: { screen: 'PayslipList' },
    text: 'home.tiles.payslips',
    icon: 'wallet-outline',
  },
  {
    screens: /^Dashboard/,
    link: { screen: 'DashboardList' },
    text: 'home.tiles.dashboards',
    icon: 'chart-line',
  },
  {
    screens: /^Approval/,
    link: inboxLink,
    text: 'home.tiles.approvals',
    icon: 'clipboard-check-outline',
    badge: 'approvals',
    isFor: (me) => me.isApprover,
  },
  {
    screens: /^Finance/,
    link: { screen: 'Finance' },
    text: 'finance.title',
    icon: 'bank-outline',
    isFor: (me) => me.isFinance === true,
  },
];

export interface Area extends Pick<Definition, 'screens' | 'link' | 'icon'> {
  label: string;
  count: number;
  /** The label with what its count means. */
  spoken: string;
}

/** The parts of the app that this user has: Home's tiles, and the side navigation. */
export function useAreas(): Area[] {
  const { t } = useI18n();
  const me = useMe().data;
  return definitions
    .filter(({ isFor }) => !isFor || (me && isFor(me)))
    .map(({ screens, link, icon, text, badge }) => {
      const label = t(text);
      const count = (badge && me?.badges[badge]) ?? 0;
      const counted = t(badge === 'approvals' ? 'home.waiting' : 'home.inProgress', { label, count });
      return { screens, link, icon, label, count, spoken: count > 0 ? counted : label };
    });
}
