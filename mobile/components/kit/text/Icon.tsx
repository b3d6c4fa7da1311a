import { memo, type ReactNode } from 'react';
import { colors } from '@/constants/theme';
import IconSet, { type IconName } from './icon-set';

export type { IconName };

interface Props {
  name: IconName;
  size?: number;
  /** A value from the theme. */
  color?: string;
}

/** Decoration only: whatever holds it carries the label. */
export const Icon = memo(function Icon({ name, size = 20, color = colors.muted }: Props): ReactNode {
  return (
    <IconSet
      aria-hidden
      name={name}
      size={size}
      color={color}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
});
