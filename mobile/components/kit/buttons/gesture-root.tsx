import type { PropsWithChildren, ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { isSecondTap } from '@/services/double-tap';

function takesTouch({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent): boolean {
  return isSecondTap({ x: pageX, y: pageY, time: timestamp });
}

/** Sees every touch first, in modals too, and keeps the second half of a double tap for itself. */
export function GestureRoot({ children }: PropsWithChildren): ReactNode {
  return (
    <GestureHandlerRootView onStartShouldSetResponderCapture={takesTouch}>{children}</GestureHandlerRootView>
  );
}
