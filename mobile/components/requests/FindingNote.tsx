import type { Finding } from '@expense-approval/core/contracts/assessment';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/kit/text/Icon';
import { Text } from '@/components/kit/text/Text';
import { colors, space } from '@/constants/theme';
import { useFindingWords } from '@/hooks/wording/useFindingWords';

/** The item with its limit, value and excess. Its reason, or the field for it, goes below as children. */
export function FindingNote({ finding, children }: { finding: Finding; children?: ReactNode }): ReactNode {
  const { title, detail } = useFindingWords().finding(finding);
  return (
    <View style={styles.note}>
      <View style={styles.statement}>
        <Icon name="alert-outline" color={colors.warning} />
        <View style={styles.words}>
          <Text variant="label" color="warning">
            {title}
          </Text>
          <Text variant="small" color="warning">
            {detail}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: space.sm },
  statement: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1, gap: 2 },
});
