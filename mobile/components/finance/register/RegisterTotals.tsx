import {
  type RegisterFilter,
  type RegisterPage,
  registerTypes,
} from '@expense-approval/core/contracts/finance';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/kit/buttons/Button';
import { ButtonRow } from '@/components/kit/buttons/ButtonRow';
import { Card } from '@/components/kit/cards/Card';
import { Row } from '@/components/kit/cards/Row';
import { Text } from '@/components/kit/text/Text';
import { TruncatedList } from '@/components/requests/TruncatedList';
import { space } from '@/constants/theme';
import { useIsDesk } from '@/hooks/device/useIsDesk';
import { useBaseMoney } from '@/hooks/wording/useBaseMoney';
import { useI18n } from '@/hooks/wording/useI18n';
import { DownloadButton } from '../DownloadButton';
import { TotalLine } from '../TotalCard';

function SubtotalCard({
  title,
  rows,
}: {
  title: string;
  rows: { name: string; total: number }[];
}): ReactNode {
  const money = useBaseMoney();
  const isDesk = useIsDesk();
  if (rows.length === 0) return null;
  return (
    <Card style={[styles.subtotals, isDesk && styles.share]}>
      <Text role="heading" aria-level={2} variant="section">
        {title}
      </Text>
      <TruncatedList items={rows} first={5}>
        {({ name, total }, index) => <Row key={index} label={name} value={money(total)} />}
      </TruncatedList>
    </Card>
  );
}

/** A trip's estimate and its claims are the same money, so the two are never added together. */
export function RegisterTotals({ page, filter }: { page: RegisterPage; filter: RegisterFilter }): ReactNode {
  const { t } = useI18n();
  const isDesk = useIsDesk();
  const [isOpen, setOpen] = useState(false);
  const { subtotals } = page;
  if (!subtotals) return null;
  const types = registerTypes.filter((type) => subtotals.types[type].count > 0);
  const [subject = 'expense'] = types;
  const departments = subtotals.departments
    .flatMap(({ name, types: own }) => (own[subject].count > 0 ? { name, total: own[subject].total } : []))
    .sort((a, b) => b.total - a.total);
  const categories = subtotals.categories.map(({ category, total }) => ({
    name: t(`vocabulary.category.${category}`),
    total,
  }));

  return (
    <View style={[styles.cards, isDesk && styles.across]}>
      <Card style={isDesk && styles.share}>
        {types.map((type) => (
          <TotalLine
            key={type}
            title={t(`finance.count.${type}`, { count: subtotals.types[type].count })}
            note={t(`finance.register.totalOf.${type}`)}
            total={subtotals.types[type].total}
          />
        ))}
        <ButtonRow>
          {!isDesk && (
            <Button
              variant="text"
              icon={isOpen ? 'menu-up' : 'menu-down'}
              label={t('finance.register.subtotals')}
              onPress={() => setOpen(!isOpen)}
            />
          )}
          <DownloadButton
            variant="text"
            label={t('finance.register.download')}
            path="/register/file"
            query={filter}
            name="register.xlsx"
          />
        </ButtonRow>
      </Card>
      {(isDesk || isOpen) && (
        <>
          <SubtotalCard title={t(`finance.register.byDepartment.${subject}`)} rows={departments} />
          <SubtotalCard title={t('finance.register.byCategory')} rows={categories} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
  across: { flexDirection: 'row' },
  share: { flex: 1 },
  subtotals: { gap: 2 },
});
