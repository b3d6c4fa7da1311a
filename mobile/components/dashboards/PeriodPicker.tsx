import type { PeriodChoice, Readings } from '@expense-approval/core/contracts/dashboards';
import { granularities, shiftPeriod } from '@expense-approval/core/indicators/periods';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OptionPills } from '@/components/kit/inputs/Chips';
import { IconButton } from '@/components/kit/buttons/IconButton';
import { Text } from '@/components/kit/text/Text';
import { colors, radius, space } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import { useReadingWords } from '@/hooks/dashboards/useReadingWords';

interface Props {
  choice: PeriodChoice;
  /** Missing while the choice loads. */
  readings: Readings | undefined;
  onChange(choice: PeriodChoice): void;
}

export function PeriodPicker({
  choice: { granularity, period: chosen },
  readings,
  onChange,
}: Props): ReactNode {
  const { t } = useI18n();
  const { periodName } = useReadingWords();
  // Outlasts a period that is loading or out of reach, so that the arrows keep the focus and lead back from it.
  const [range, setRange] = useState(readings);
  if (readings && readings !== range) setRange(readings);
  const period = chosen ?? readings?.period ?? '';
  const step = (steps: number): void => onChange({ granularity, period: shiftPeriod(period, steps) });
  return (
    <View style={styles.picker}>
      <View style={styles.pills}>
        <OptionPills
          label={t('dashboards.period.label')}
          options={granularities.map((value) => ({ value, label: t(`dashboards.period.${value}`) }))}
          value={granularity ?? null}
          onChange={(value) => onChange({ granularity: value })}
        />
      </View>
      <View style={styles.stepper}>
        <IconButton
          repeatable
          icon="chevron-left"
          label={t('dashboards.period.earlier')}
          disabled={!period || !range || period <= range.firstPeriod}
          onPress={() => step(-1)}
        />
        <Text variant="label" aria-live="polite" style={styles.period}>
          {period && periodName(period)}
        </Text>
        <IconButton
          repeatable
          icon="chevron-right"
          label={t('dashboards.period.later')}
          disabled={!period || !range || period >= range.lastPeriod}
          onPress={() => step(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xl,
    rowGap: space.sm,
  },
  pills: { maxWidth: '100%' },
  stepper: {
    flexGrow: 1,
    flexBasis: 220,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  period: { flex: 1, textAlign: 'center' },
});
