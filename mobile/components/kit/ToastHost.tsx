import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadows, sizes, space, textGrowth } from '@/constants/theme';
import { subscribeToToasts, type Toast } from '@/services/toast';
import { Tappable } from './Tappable';
import { Text } from './Text';

const shownMs = 4_000;
const shownWithActionMs = 8_000;

/**
 * Lies over the screen's title, clear of the back button, the content, the actions and the keyboard.
 * Touches pass through, so that a message never holds up the next action.
 */
export function ToastHost(): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const insets = useSafeAreaInsets();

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
    <View aria-live="polite" style={[styles.host, { top: insets.top + space.xs }]}>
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
    position: 'absolute',
    left: sizes.control,
    right: sizes.control,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: sizes.column - 2 * sizes.control,
    minHeight: sizes.control,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingHorizontal: space.md, paddingVertical: space.xs, pointerEvents: 'none' },
  action: {
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingRight: space.md,
    minWidth: sizes.target,
    pointerEvents: 'auto',
  },
});
