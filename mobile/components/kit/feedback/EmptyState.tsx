import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, textGrowth } from '@/constants/theme';
import { Icon, type IconName } from '@/components/kit/text/Icon';
import { Text } from '@/components/kit/text/Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** The button that leads on from here. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactNode {
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} color={colors.brand} />
      </View>
      <Text variant="barTitle" maxFontSizeMultiplier={textGrowth.body} style={styles.centred}>
        {title}
      </Text>
      {message ? (
        <Text variant="small" color="muted" style={styles.centred}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.action}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xl },
  disc: {
    width: 72,
    height: 72,
    marginBottom: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  centred: { textAlign: 'center', maxWidth: 320 },
  action: { marginTop: space.md, minWidth: 200, gap: space.sm },
});
