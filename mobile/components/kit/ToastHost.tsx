import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, column, radius, shadows, sizes, space, textGrowth } from '@/constants/theme';
import { subscribeToToasts, type Toast } from '@/services/toast';
import { Tappable } from './Tappable';
import { Text } from './Text';

const shownMs = 4_000;
const shownWithActionMs = 8_000;

/** A browser adds one for refreshing. */
const mostHeaderButtons = Platform.OS === 'web' ? 2 : 1;

/**
 * Lies over the screen's title, clear of the back button, the content, the actions and the keyboard.
 * Touches pass through, so that a message never holds up the next action. One with a button of its own leaves the
 * header's buttons clear too.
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
        <View style={[styles.toast, toast.action && styles.besideButtons]}>
          <View style={styles.message}>
            <Text
              variant={toast.action ? 'meta' : 'small'}
              color="onBrand"
              maxFontSizeMultiplier={textGrowth.limited}
            >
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

function roomForButtons(count: number): number {
  return space.gutter + count * (sizes.target + space.xs);
}

const styles = StyleSheet.create({
  host: { ...column, position: 'absolute', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: sizes.control,
    marginRight: roomForButtons(1),
    minHeight: sizes.control,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
    pointerEvents: 'box-none',
  },
  besideButtons: { marginRight: roomForButtons(mostHeaderButtons) },
  message: { flex: 1, paddingHorizontal: space.md, paddingVertical: space.xs, pointerEvents: 'none' },
  action: {
    // Stays within the header when a long message reaches below it.
    alignSelf: 'stretch',
    maxHeight: 60,
    justifyContent: 'center',
    paddingRight: space.md,
    minWidth: sizes.target,
    pointerEvents: 'auto',
  },
});
