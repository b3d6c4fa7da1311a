import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, inBrowser, radius } from '@/constants/theme';

/** Rings the row whose request is open, and keeps it in view as the keys move on. */
export function QueueRow({ isOpen, children }: { isOpen: boolean; children: ReactNode }): ReactNode {
  const row = useRef<View & HTMLElement>(null);
  useEffect(() => {
    if (isOpen && Platform.OS === 'web') row.current?.scrollIntoView({ block: 'nearest' });
  }, [isOpen]);
  return (
    <View ref={row} aria-current={isOpen || undefined} style={isOpen && styles.open}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  open: {
    borderRadius: radius.card,
    boxShadow: `0 0 0 2px ${colors.brand}`,
    ...inBrowser({ scrollMargin: '48px' }),
  },
});
