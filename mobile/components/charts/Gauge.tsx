import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { chartColors, colors, sizes } from '@/constants/theme';
import { useReadingWords } from '@/hooks/dashboards/useReadingWords';
import { AxisLabel } from './AxisLabel';
import { gaugeRange } from './scale';

const thickness = 18;
const centreY = sizes.chart - 28;

/** A half ring, filled from zero to the percentage. */
export function Gauge({ percent, width }: { percent: number; width: number }): ReactNode {
  const { valueTick } = useReadingWords();
  const [low, high] = gaugeRange(percent);
  const radius = Math.min(centreY, width / 2) - thickness;

  function at(value: number): { x: number; y: number } {
    const angle = (Math.PI * (value - low)) / (high - low);
    return { x: width / 2 - radius * Math.cos(angle), y: centreY - radius * Math.sin(angle) };
  }

  function arc(from: number, to: number, color: string): ReactNode {
    const path = `M${at(from).x} ${at(from).y}A${radius} ${radius} 0 0 1 ${at(to).x} ${at(to).y}`;
    return <Path d={path} fill="none" stroke={color} strokeWidth={thickness} strokeLinecap="round" />;
  }

  return (
    <Svg width={width} height={sizes.chart}>
      {arc(low, high, colors.border)}
      {percent < 0 ? arc(percent, 0, chartColors.caution) : arc(0, percent, chartColors.primary)}
      <Circle cx={at(percent).x} cy={at(percent).y} r={4} fill={colors.card} />
      {[low, high].map((end) => (
        <AxisLabel key={end} x={at(end).x} y={sizes.chart - 4}>
          {valueTick(end, 'percent')}
        </AxisLabel>
      ))}
    </Svg>
  );
}
