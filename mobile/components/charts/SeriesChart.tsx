import type { Indicator, Point } from '@expense-approval/core/contracts/dashboards';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { chartColors, colors, sizes } from '@/constants/theme';
import { useReadingWords } from '@/hooks/dashboards/useReadingWords';
import { axisFontSize, AxisLabel } from './AxisLabel';
import { axisTicks, brokenLine } from './scale';

const inset = { top: 10, right: 8, bottom: 24 };
const periodLabelWidth = 46;

interface Props {
  kind: 'line' | 'bar';
  /** At least one has a value. */
  series: readonly Point[];
  unit: Indicator['unit'];
  width: number;
}

/** Bars grow up or down from zero. A partial period is drawn hollow, and one with no value is left empty. */
export function SeriesChart({ kind, series, unit, width }: Props): ReactNode {
  const { periodTick, valueTick } = useReadingWords();
  const values = series.flatMap(({ value }) => value ?? []);
  const ticks = axisTicks(kind === 'bar' ? [0, ...values] : values);
  const [low, high] = [Math.min(...ticks), Math.max(...ticks)];
  const left = 14 + 0.65 * axisFontSize * Math.max(...ticks.map((tick) => valueTick(tick, unit).length));
  const slot = (width - left - inset.right) / series.length;
  const xOf = (index: number): number => left + slot * (index + 0.5);
  const yOf = (value: number): number =>
    inset.top + ((high - value) / (high - low)) * (sizes.chart - inset.top - inset.bottom);
  const marks = series.map(({ value, partial }, index) =>
    value === null
      ? null
      : {
          x: xOf(index),
          y: yOf(value),
          partial,
          color: value < 0 && kind === 'bar' ? chartColors.caution : chartColors.primary,
        },
  );
  const last = series.length - 1;
  const labelEvery = Math.ceil(periodLabelWidth / slot);
  const barWidth = Math.min(28, slot * 0.6);

  return (
    <Svg width={width} height={sizes.chart}>
      {ticks.map((tick) => (
        <G key={tick}>
          <Line
            x1={left}
            x2={width}
            y1={yOf(tick)}
            y2={yOf(tick)}
            stroke={tick === 0 ? colors.secondary : colors.border}
          />
          <AxisLabel x={left - 6} y={yOf(tick) + 4} textAnchor="end">
            {valueTick(tick, unit)}
          </AxisLabel>
        </G>
      ))}
      {series.map(
        ({ period }, index) =>
          (last - index) % labelEvery === 0 && (
            <AxisLabel key={period} x={xOf(index)} y={sizes.chart - 6}>
              {periodTick(period)}
            </AxisLabel>
          ),
      )}
      {kind === 'line' && (
        <Path
          d={brokenLine(marks)}
          fill="none"
          stroke={chartColors.primary}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      )}
      {marks.map((mark, index) => {
        if (!mark) return null;
        const paint = { stroke: mark.color, fill: mark.partial ? colors.card : mark.color };
        return kind === 'line' ? (
          <Circle key={index} cx={mark.x} cy={mark.y} r={index === last ? 4 : 2.5} {...paint} />
        ) : (
          <Rect
            key={index}
            x={mark.x - barWidth / 2}
            y={Math.min(mark.y, yOf(0))}
            width={barWidth}
            height={Math.max(1, Math.abs(mark.y - yOf(0)))}
            rx={2}
            {...paint}
          />
        );
      })}
    </Svg>
  );
}
