import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/kit/text/Icon';
import { Text } from '@/components/kit/text/Text';
import { colors, type ColorName } from '@/constants/theme';

interface Props {
  icon: IconName;
  color?: ColorName;
  children: string;
}

/** A small line of text after an icon. */
export function IconNote({ icon, color = 'muted', children }: Props): ReactNode {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={18} color={colors[color]} />
      <Text variant="meta" color={color} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 6, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
