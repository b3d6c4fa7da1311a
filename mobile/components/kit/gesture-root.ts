import type { ComponentType, PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

export const GestureRoot: ComponentType<PropsWithChildren> = GestureHandlerRootView;
