import type { Status } from '@expense-approval/core/contracts/vocabulary';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import { Icon, type IconName } from '@/components/kit/text/Icon';
import { Text } from '@/components/kit/text/Text';

export function Pill({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactNode {
  const { fill, text } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="chip" style={[styles.label, { color: text }]}>
        {label}
      </Text>
    </View>
  );
}

const statusTones: Record<Status, Tone> = {
  draft: 'neutral',
  withdrawn: 'neutral',
  pending: 'info',
  returned: 'warning',
  approved: 'success',
  rejected: 'error',
};

export function StatusPill({ status }: { status: Status }): ReactNode {
  const { t } = useI18n();
  return <Pill label={t(`vocabulary.status.${status}`)} tone={statusTones[status]} />;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    borderRadius: radius.card,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
  label: { flexShrink: 1 },
});
