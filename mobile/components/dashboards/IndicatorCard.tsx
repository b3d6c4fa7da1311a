import type { Indicator, Reading } from '@expense-approval/core/contracts/dashboards';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gauge } from '@/components/charts/Gauge';
import { SeriesChart } from '@/components/charts/SeriesChart';
import { Loading } from '@/components/frames/QueryPlaceholder';
import { Card } from '@/components/kit/cards/Card';
import { Figure } from '@/components/kit/text/Figure';
import { Pill } from '@/components/kit/cards/Pill';
import { Text } from '@/components/kit/text/Text';
import { sizes, space } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import { useOnline } from '@/hooks/device/useOnline';
import { useReadingWords } from '@/hooks/dashboards/useReadingWords';
import { Change } from './Change';

interface Figures {
  indicator: Indicator;
  reading: Reading;
  currency: string;
}

function ReadingChart({ indicator: { chartType, unit }, reading, currency }: Figures): ReactNode {
  const { t } = useI18n();
  const { periodName, valueName } = useReadingWords();
  const [width, setWidth] = useState(0);
  const drawn = (chartType === 'gauge' ? [reading.current] : reading.series).flatMap(({ period, value }) =>
    value === null ? [] : `${periodName(period)} ${valueName(value, unit, currency)}`,
  );
  if (drawn.length === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t('dashboards.reading.chart', { points: drawn.join('; ') })}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 &&
        (chartType === 'gauge' ? (
          <Gauge percent={reading.current.value ?? 0} width={width} />
        ) : (
          <SeriesChart kind={chartType} series={reading.series} unit={unit} width={width} />
        ))}
    </View>
  );
}

function ReadingBody(figures: Figures): ReactNode {
  const { t } = useI18n();
  const { valueName } = useReadingWords();
  const { indicator, reading, currency } = figures;
  const { value, averaged } = reading.current;
  if (reading.restricted) return <Text color="secondary">{t('dashboards.reading.restricted')}</Text>;
  return (
    <>
      {value === null ? (
        <Figure color="secondary">{t('dashboards.reading.noData')}</Figure>
      ) : (
        <>
          <Figure>{valueName(value, indicator.unit, currency)}</Figure>
          <Change reading={reading} higherIsBetter={indicator.higherIsBetter} />
          {averaged && (
            <Text variant="meta" color="secondary">
              {t('dashboards.reading.averaged')}
            </Text>
          )}
        </>
      )}
      <ReadingChart {...figures} />
    </>
  );
}

function AwaitedReading(): ReactNode {
  const { t } = useI18n();
  return useOnline() ? <Loading /> : <Text color="secondary">{t('common.notSynced')}</Text>;
}

/** The reading is missing for a card that was added after the figures were last fetched. */
export function IndicatorCard({
  title,
  indicator,
  reading,
  currency,
  style,
}: Partial<Figures> & { title: string; currency: string; style?: ViewStyle }): ReactNode {
  const { t } = useI18n();
  return (
    <Card role="group" aria-label={title} style={style}>
      <View style={styles.top}>
        <Text role="heading" aria-level={2} variant="label" color="muted" style={styles.title}>
          {title}
        </Text>
        {reading?.current.partial && <Pill tone="warning" label={t('dashboards.reading.partial')} />}
        {reading?.restricted && <Pill icon="lock-outline" label={t('dashboards.analystsOnly')} />}
      </View>
      {indicator && reading ? <ReadingBody {...{ indicator, reading, currency }} /> : <AwaitedReading />}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: space.xl },
  title: { flex: 1 },
  chart: { height: sizes.chart, marginTop: 'auto' },
});
