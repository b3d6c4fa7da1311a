import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mark } from '@/constants/mark';
import { colors } from '@/constants/theme';
import { Path, Svg } from './drawing';

export function Mark({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${mark.size} ${mark.size}`}>
        <Path d={mark.receipt} fill={colors.brand} />
        <Path
          d={mark.tick}
          fill="none"
          stroke={colors.onBrand}
          strokeWidth={mark.tickWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
