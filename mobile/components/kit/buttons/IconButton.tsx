import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes } from '@/constants/theme';
import { Icon, type IconName } from '@/components/kit/text/Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: string;
  size?: number;
  /** The round indigo button of a list's header. */
  filled?: boolean;
  disabled?: boolean;
  repeatable?: TappableProps['repeatable'];
}

export function IconButton({
  icon,
  label,
  color = colors.brand,
  size = 24,
  filled,
  ...rest
}: Props): ReactNode {
  return (
    <Tappable aria-label={label} style={[styles.target, filled && styles.filled]} {...rest}>
      <Icon name={icon} size={size} color={filled ? colors.onBrand : color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.brand },
});
