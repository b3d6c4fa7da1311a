function powerOfTenIn(value: number): number {
  return 10 ** Math.floor(Math.log10(value));
}

/**
 * Evenly spaced round values that enclose the given ones. There are always at least two, and they differ within
 * the four digits or three decimal places that a label shows.
 */
export function axisTicks(values: readonly number[]): number[] {
  const flat = Math.min(...values) === Math.max(...values);
  const low = Math.min(...values, ...(flat ? [0] : []));
  const high = Math.max(...values, ...(flat ? [0] : []));
  if (low === high) return [0, 1];
  const rough = Math.max((high - low) / 3, powerOfTenIn(Math.max(1, high, -low)) / 1000);
  const power = powerOfTenIn(rough);
  const step = power * ([1, 2, 5].find((factor) => factor * power >= rough) ?? 10);
  const first = Math.floor(low / step);
  return Array.from({ length: Math.ceil(high / step) - first + 1 }, (_, index) =>
    Number(((first + index) * step).toPrecision(12)),
  );
}

/** 0 to 100 per cent, widened in steps of 50 for a value outside them. */
export function gaugeRange(value: number): [low: number, high: number] {
  return [value < 0 ? Math.floor(value / 50) * 50 : 0, Math.max(100, Math.ceil(value / 50) * 50)];
}

/** An SVG path that lifts the pen at each gap. */
export function brokenLine(points: readonly ({ x: number; y: number } | null)[]): string {
  return points
    .map((point, index) => (point ? `${points[index - 1] ? 'L' : 'M'}${point.x} ${point.y}` : ''))
    .join('');
}
