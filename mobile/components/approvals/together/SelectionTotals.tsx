import { groupBy } from '@expense-approval/core/collections';
import type { InboxItem } from '@expense-approval/core/contracts/requests';
import { roundMoney, sum } from '@expense-approval/core/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '@/components/kit/cards/Row';
import { useHeadlineWords } from '@/hooks/wording/useHeadlineWords';
import { useI18n } from '@/hooks/wording/useI18n';

/** A count and a total for each type, since estimates, expenses and days do not add up. */
export function SelectionTotals({ items }: { items: readonly InboxItem[] }): ReactNode {
  const { t } = useI18n();
  const { quantity } = useHeadlineWords();
  return (
    <View aria-live="polite">
      {[...groupBy(items, ({ type }) => type)].map(([type, group]) => (
        <Row
          key={type}
          strong
          label={t('approvals.counted', { label: t(`approvals.groups.${type}`), total: group.length })}
          value={quantity(type, roundMoney(sum(group.map(({ total }) => total))))}
        />
      ))}
    </View>
  );
}
