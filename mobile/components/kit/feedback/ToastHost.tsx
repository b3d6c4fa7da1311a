import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, column, radius, shadows, sizes, space, textGrowth } from '@/constants/theme';
import { useIsDesk } from '@/hooks/device/useIsDesk';
import { contentEnd, subscribeToContentEnd, subscribeToToasts, type Toast } from '@/services/toast';
import { Tappable } from '@/components/kit/buttons/Tappable';
import { Text } from '@/components/kit/text/Text';

const shownMs = 4_000;
const shownWithActionMs = 8_000;

/**
 * Lies at the foot of the screen's content, clear of the title, the actions, the tabs and the keyboard.
 * Touches pass through, so that a message never holds up the next action.
 */
export function ToastHost(): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const insets = useSafeAreaInsets();
  const isDesk = useIsDesk();
  const height = useSyncExternalStore(subscribeToContentEnd, contentEnd);

  useEffect(() => subscribeToToasts(setToast), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.action ? shownWithActionMs : shownMs);
    return () => clearTimeout(timer);
  }, [toast]);

  function act(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <View
      aria-live="polite"
      style={[styles.host, isDesk && styles.atDesk, height > 0 ? { height } : { bottom: insets.bottom }]}
    >
      {toast && (
        <View style={styles.toast}>
          <View style={styles.message}>
            <Text variant="small" color="onBrand" maxFontSizeMultiplier={textGrowth.limited}>
              {toast.message}
            </Text>
          </View>
          {toast.action && (
            <Tappable onPress={act} style={styles.action}>
              <Text variant="label" color="tint" maxFontSizeMultiplier={textGrowth.limited}>
                {toast.action.label}
              </Text>
            </Tappable>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    ...column,
    position: 'absolute',
    top: 0,
    justifyContent: 'flex-end',
    paddingHorizontal: space.gutter,
    paddingBottom: space.md,
    pointerEvents: 'box-none',
  },
  // Clear of the queue, and within one pane.
  atDesk: { alignSelf: 'flex-end', maxWidth: sizes.dialog },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingHorizontal: space.lg, paddingVertical: space.sm, pointerEvents: 'none' },
  action: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    minWidth: sizes.target,
    pointerEvents: 'auto',
  },
});
