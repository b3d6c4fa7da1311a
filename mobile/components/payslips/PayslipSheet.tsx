import type { PayslipLine } from '@expense-approval/core/contracts/payslips';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { QueryPlaceholder } from '@/components/frames/QueryPlaceholder';
import { Card } from '@/components/kit/cards/Card';
import { Figure } from '@/components/kit/text/Figure';
import { Row } from '@/components/kit/cards/Row';
import { SectionTitle } from '@/components/kit/text/SectionTitle';
import { tabStop } from '@/components/kit/scrolling/tab-stop';
import { Text } from '@/components/kit/text/Text';
import { space } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import { useOpenPayslip } from '@/hooks/payslips/usePayslips';

export function PayslipSheet({ period, onLock }: { period: string; onLock(): void }): ReactNode {
  const { t, formatMoney, formatMonth, formatMomentDay } = useI18n();
  const query = useOpenPayslip(period, onLock);
  if (!query.data) return <QueryPlaceholder query={query} />;
  const { currency, gross, deductions, net, lines, publishedAt } = query.data;

  const section = (kind: PayslipLine['kind'], totalLabel: string, total: number): ReactNode => (
    <>
      <SectionTitle>{t(`payslips.${kind}`)}</SectionTitle>
      <Card>
        {lines.map(
          (line, index) =>
            line.kind === kind && (
              <Row key={index} label={line.label} value={formatMoney(line.amount, currency)} />
            ),
        )}
        {lines.some((line) => line.kind === kind) && <Divider />}
        <Row strong label={totalLabel} value={formatMoney(total, currency)} />
      </Card>
    </>
  );

  return (
    <View role="group" aria-label={formatMonth(period)} {...tabStop} style={styles.sheet}>
      <Card>
        <Text variant="small" color="secondary">
          {t('payslips.net')}
        </Text>
        <Figure variant="listTitle" color="brandText">
          {formatMoney(net, currency)}
        </Figure>
        <Text variant="meta" color="secondary">
          {t('payslips.published', { date: formatMomentDay(publishedAt) })}
        </Text>
      </Card>
      {section('earning', t('payslips.gross'), gross)}
      {section('deduction', t('payslips.totalDeductions'), deductions)}
    </View>
  );
}

const styles = StyleSheet.create({ sheet: { gap: space.md } });
