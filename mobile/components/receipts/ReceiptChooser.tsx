import { use, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space } from '@/constants/theme';
import { isSameReceipt, ShownBesideContext } from './shown-beside';
import type { ShownFile } from './shown-file';

interface Props {
  receipts: readonly ShownFile[];
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A line, tinted while its receipt is in the pane. A click anywhere on it does what its thumbnail does. */
export function ReceiptChooser({ receipts, style, children }: Props): ReactNode {
  const pane = use(ShownBesideContext);
  const [first] = receipts;
  const isChosen = receipts.some((file) => isSameReceipt(file, pane?.shown));
  return (
    <View
      style={[style, pane && styles.line, isChosen && styles.chosen]}
      onPointerDown={pane && first && !isChosen ? () => pane.show(first) : undefined}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { margin: -space.sm, padding: space.sm, borderRadius: radius.field },
  chosen: { backgroundColor: colors.faintTint },
});
