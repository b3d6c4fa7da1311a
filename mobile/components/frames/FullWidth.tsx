import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { column, sizes } from '@/constants/theme';
import { useIsDesk } from '@/hooks/device/useIsDesk';

const IsFullWidth = createContext(false);

/** At a desk, lets the frame inside it grow past the readable column, for a table or a grid. */
export function FullWidth({ children }: { children: ReactNode }): ReactNode {
  return <IsFullWidth value={useIsDesk()}>{children}</IsFullWidth>;
}

/** The style that keeps a frame's header, content and actions at one width. */
export function useColumn(): ViewStyle {
  return use(IsFullWidth) ? styles.full : styles.readable;
}

/** The style that keeps a wide frame's buttons at a button's width, on the right. */
export function useActionsWidth(): ViewStyle | undefined {
  return use(IsFullWidth) ? styles.actions : undefined;
}

const styles = StyleSheet.create({
  readable: column,
  full: { ...column, maxWidth: sizes.fullWidth },
  actions: { width: 400, alignSelf: 'flex-end' },
});
