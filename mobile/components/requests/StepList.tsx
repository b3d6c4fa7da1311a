import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/kit/text/Icon';
import { Text } from '@/components/kit/text/Text';
import { colors, radius, space, tones, type Tone } from '@/constants/theme';
import { Quote } from './Quote';

export interface StepItem {
  icon: IconName;
  /** None for a step that has not been reached, or was passed by. */
  tone?: Tone;
  title: string;
  notes: string[];
  comment?: string | null;
  reductions?: string[];
}

const markSize = 28;

/** Steps joined by a line, from the top down. */
export function StepList({ items }: { items: readonly StepItem[] }): ReactNode {
  return (
    <View role="list">
      {items.map(({ icon, tone, title, notes, comment, reductions = [] }, index) => {
        const said = [...reductions, ...(comment ? [comment] : [])].join('\n');
        const isLast = index === items.length - 1;
        return (
          <View key={index} role="listitem" style={styles.item}>
            <View style={styles.rail}>
              <View style={[styles.mark, tone ? { backgroundColor: tones[tone].fill } : styles.hollow]}>
                <Icon name={icon} size={16} color={tone ? tones[tone].text : colors.secondary} />
              </View>
              {!isLast && <View style={styles.line} />}
            </View>
            <View style={[styles.words, !isLast && styles.spaced]}>
              <Text variant={tone ? 'label' : 'small'}>{title}</Text>
              {notes.map((note) => (
                <Text key={note} variant="meta" color="muted">
                  {note}
                </Text>
              ))}
              {said ? (
                <View style={styles.comment}>
                  <Quote>{said}</Quote>
                </View>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  mark: {
    width: markSize,
    height: markSize,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  hollow: { borderWidth: 1, borderColor: colors.fieldBorder },
  line: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.border },
  words: { flex: 1, paddingTop: space.xs },
  spaced: { paddingBottom: space.md },
  comment: { marginTop: 6 },
});
