import type { Indicator, Reading } from '@expense-approval/core/contracts/dashboards';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gauge } from '@/components/charts/Gauge';
import { SeriesChart } from '@/components/charts/SeriesChart';
import { Loading } from '@/components/frames/Unloaded';
import { Card } from '@/components/kit/Card';
import { Pill } from '@/components/kit/Pill';
import { Text } from '@/components/kit/Text';
import { sizes, space } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { useReadingWords } from '@/hooks/useReadingWords';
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
          <SeriesChart kind={chartType} series={reading.series} width={width} />
        ))}
    </View>
  );
}

function ReadingBody(figures: Figures): ReactNode {
  const { t } = useI18n();
  const { valueName } = useReadingWords();
  const { indicator, reading, currency } = figures;
  const { value } = reading.current;
  return (
    <>
      {value === null ? (
        <Text variant="heading" color="secondary">
          {t('dashboards.reading.noData')}
        </Text>
      ) : (
        <>
          <Text variant="heading">{valueName(value, indicator.unit, currency)}</Text>
          <Change reading={reading} higherIsBetter={indicator.higherIsBetter} />
        </>
      )}
      <ReadingChart {...figures} />
    </>
  );
}

/** The indicator or its reading is missing for a moment after a card is added. */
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
      </View>
      {indicator && reading ? <ReadingBody {...{ indicator, reading, currency }} /> : <Loading />}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: space.xl },
  title: { flex: 1 },
  chart: { height: sizes.chart, marginTop: 'auto' },
});
