import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, column, space } from '@/constants/theme';
import { keepToastsAbove } from '@/services/toast';
import { useActionsWidth, useColumn } from './FullWidth';
import { OfflineBanner } from './OfflineBanner';

interface Props {
  header: ReactNode;
  /** Stays in reach at the bottom, above the keyboard. */
  actions?: ReactNode;
  children: ReactNode;
}

/** True around a frame that stands beside the screen in view, and leaves it the banner and the toasts. */
export const IsSidePane = createContext(false);

/** What every frame stands on: safe areas, the keyboard, the offline banner and the action bar. */
export function Screen({ header, actions, children }: Props): ReactNode {
  const { top, left, right, bottom } = useSafeAreaInsets();
  const isSidePane = use(IsSidePane);
  const width = useColumn();
  const actionsWidth = useActionsWidth();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = aboveTabBar ? 0 : bottom;
  const contentInset = actions ? 0 : paddingBottom;
  const [contentEnd, setContentEnd] = useState(0);
  useFocusEffect(
    useCallback(
      () => (isSidePane ? undefined : keepToastsAbove(contentEnd - contentInset)),
      [isSidePane, contentEnd, contentInset],
    ),
  );

  return (
    // The keyboard covers the home bar's inset, so that inset is not kept above it.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-paddingBottom} style={styles.screen}>
      <View
        role={isSidePane ? undefined : 'main'}
        style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        {header}
        {!isSidePane && <OfflineBanner />}
        <View
          style={[styles.fill, { paddingBottom: contentInset }]}
          onLayout={({ nativeEvent: { layout } }) =>
            layout.height > 0 && setContentEnd(layout.y + layout.height)
          }
        >
          {children}
        </View>
        {actions ? (
          <View style={[styles.actionBar, { paddingBottom }]}>
            <View style={width}>
              <View style={[styles.actions, actionsWidth]}>{actions}</View>
            </View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

/** For the scrolling content of a screen: the gutter, and cards 12 apart. */
export const contentStyle = {
  ...column,
  flexGrow: 1,
  gap: space.md,
  paddingHorizontal: space.gutter,
  paddingTop: space.xs,
  paddingBottom: space.xl,
} as const;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  fill: { flex: 1 },
  actionBar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  actions: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.md },
});
