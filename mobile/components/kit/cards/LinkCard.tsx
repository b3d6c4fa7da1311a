import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/constants/theme';
import { Card } from './Card';
import { Icon, type IconName } from '@/components/kit/text/Icon';
import { Text } from '@/components/kit/text/Text';

interface Props {
  title: string;
  detail: string;
  icon: IconName;
  onPress(): void;
}

/** A list's card for a record that has no amount or status to show. */
export function LinkCard({ title, detail, icon, onPress }: Props): ReactNode {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Icon name={icon} size={24} color={colors.brand} />
      <View style={styles.words}>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="meta" color="secondary">
          {detail}
        </Text>
      </View>
      <Icon name="chevron-right" color={colors.secondary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
});
