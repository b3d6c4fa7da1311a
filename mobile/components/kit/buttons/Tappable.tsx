import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { opacity } from '@/constants/theme';
import { singleTap } from '@/services/double-tap';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  /** For a step that people take several times in a row, where each tap of a double tap counts. */
  repeatable?: boolean;
  ref?: Ref<View>;
}

/** In a browser the Space bar should press these, but presses buttons only. */
const pressedBySpace: TappableProps['role'][] = ['tab', 'radio', 'checkbox', 'option', 'combobox'];

/** Anything that can be pressed: a button unless `role` says otherwise, dimmed while pressed or disabled. */
export function Tappable({ style, onPress, repeatable, ...rest }: TappableProps): ReactNode {
  const keys = pressedBySpace.includes(rest.role) && {
    onKeyDown(event: GestureResponderEvent & { key: string }): void {
      if (event.key !== ' ' || rest.disabled) return;
      event.preventDefault();
      onPress?.(event);
    },
  };
  return (
    <Pressable
      role="button"
      {...keys}
      onPress={onPress && !repeatable ? singleTap(onPress) : onPress}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacity.pressed },
        rest.disabled && { opacity: opacity.disabled },
      ]}
      {...rest}
    />
  );
}
