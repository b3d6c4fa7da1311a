import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/kit/cards/Card';
import { SectionTitle } from '@/components/kit/text/SectionTitle';
import { colors, space } from '@/constants/theme';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <SectionTitle>{title}</SectionTitle>
      <Card>{children}</Card>
    </View>
  );
}

/** A part of a section's card, under a rule unless it comes first. */
export function Part({ isFirst, children }: { isFirst?: boolean; children: ReactNode }): ReactNode {
  return <View style={[styles.part, !isFirst && styles.ruled]}>{children}</View>;
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  part: { gap: 6 },
  ruled: { marginTop: space.xs, paddingTop: space.md, borderTopWidth: 1, borderColor: colors.border },
});
