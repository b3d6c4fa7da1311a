import type { ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { opacity } from '@/constants/theme';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** Anything that can be pressed: a button unless `role` says otherwise, dimmed while pressed or disabled. */
export function Tappable({ style, ...rest }: TappableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacity.pressed },
        rest.disabled && { opacity: opacity.disabled },
      ]}
      {...rest}
    />
  );
}
