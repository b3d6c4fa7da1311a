import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native-svg';
import { colors, fonts } from '@/constants/theme';

export const axisFontSize = 11;

export function AxisLabel(props: TextProps): ReactNode {
  return (
    <Text {...fonts.regular} fontSize={axisFontSize} fill={colors.secondary} textAnchor="middle" {...props} />
  );
}
