import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/kit/buttons/Button';
import { Icon, type IconName } from '@/components/kit/text/Icon';
import { Text } from '@/components/kit/text/Text';
import { colors, space, type ColorName } from '@/constants/theme';

interface Props {
  icon: IconName;
  message: string;
  ink: ColorName;
  action?: { label: string; onPress(): void };
}

/** Takes the place of a file that the viewer cannot draw itself. */
export function ViewerMessage({ icon, message, ink, action }: Props): ReactNode {
  return (
    <View style={styles.centre}>
      <Icon name={icon} size={72} color={colors[ink]} />
      <Text role="alert" color={ink} style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="secondary" style={styles.button} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, padding: space.xl },
  message: { textAlign: 'center' },
  button: { minWidth: 200 },
});
