import { difference } from '@expense-approval/core/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/kit/text/Text';
import { chartColors, colors, radius, space } from '@/constants/theme';
import { useBaseMoney } from '@/hooks/wording/useBaseMoney';
import { useI18n } from '@/hooks/wording/useI18n';
import { IconNote } from './IconNote';

/** From this share of a limit on, a bar warns that it is about to be crossed. */
const nearShare = 0.8;

const caution = { fill: chartColors.caution, color: 'warning', icon: 'alert-outline' } as const;
const looks = {
  left: { fill: chartColors.primary, color: 'muted', icon: null },
  nearlyUsed: caution,
  usedUp: caution,
  over: { fill: colors.danger, color: 'danger', icon: 'alert-circle-outline' },
} as const;

function stateOf(spent: number, limit: number): keyof typeof looks {
  if (spent > limit) return 'over';
  if (spent === 0 || spent < limit * nearShare) return 'left';
  return spent === limit ? 'usedUp' : 'nearlyUsed';
}

interface Props {
  label: string;
  spent: number;
  /** Null where no standard is set. */
  limit: number | null;
}

export function SpendingBar({ label, spent, limit }: Props): ReactNode {
  const { t } = useI18n();
  const money = useBaseMoney();
  const heading = (
    <Text variant="label" style={styles.label}>
      {label}
    </Text>
  );

  if (limit === null) {
    return (
      <View style={styles.bar}>
        <View style={styles.top}>
          {heading}
          <Text variant="meta" color="muted">
            {t('findings.noStandard')}
          </Text>
        </View>
        <Text variant="meta" color="muted">
          {money(spent)}
        </Text>
      </View>
    );
  }

  const state = stateOf(spent, limit);
  const { fill, color, icon } = looks[state];
  const rest = t(`findings.bar.${state}`, { amount: money(Math.abs(difference(limit, spent))) });
  const percent = spent === 0 ? 0 : Math.min(100, (spent / limit) * 100);
  return (
    <View style={styles.bar}>
      <View style={styles.top}>
        {heading}
        {icon ? (
          <IconNote icon={icon} color={color}>
            {rest}
          </IconNote>
        ) : (
          <Text variant="meta" color={color}>
            {rest}
          </Text>
        )}
      </View>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(percent)}
        aria-valuetext={rest}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: fill }]} />
      </View>
      <Text variant="meta" color="muted">
        {t('findings.bar.spentOf', { spent: money(spent), limit: money(limit) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.xs },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  label: { flexShrink: 1 },
  track: { height: 8, borderRadius: radius.round, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.round },
});
