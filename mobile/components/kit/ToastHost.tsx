import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadows, sizes, space } from '@/constants/theme';
import { subscribeToToasts, type Toast } from '@/services/toast';
import { Tappable } from './Tappable';
import { Text } from './Text';

const shownMs = 4_000;
const shownWithActionMs = 8_000;
/** Clears the tab bar and an action bar, the approver's with its comment field included. */
const bottomClearance = 140;

/** Touches pass through to the screen, so that a message never holds up the next action. */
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
    <View aria-live="polite" style={[styles.host, { bottom: insets.bottom + bottomClearance }]}>
      {toast && (
        <View style={styles.toast}>
          <View style={styles.message}>
            <Text variant="small" color="onBrand">
              {toast.message}
            </Text>
          </View>
          {toast.action && (
            <Tappable onPress={act} style={styles.action}>
              <Text variant="label" color="tint">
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
    left: space.gutter,
    right: space.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
    pointerEvents: 'box-none',
  },
  message: { flexShrink: 1, paddingHorizontal: space.lg, paddingVertical: space.md, pointerEvents: 'none' },
  action: {
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    pointerEvents: 'auto',
  },
});
