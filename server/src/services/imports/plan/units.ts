import { indicatorsByCode } from '@expense-approval/core/indicators/library';
import type { StatedUnit } from '../read/row-reader';
import type { Rows } from '../read/rows';
import { type Remarks, quoted } from '../report';

function suitsIndicator({ of, scale }: StatedUnit, code: string): boolean {
  const unit = indicatorsByCode.get(code)?.unit ?? '';
  // Thousands over a whole column cannot be meant for its ratios and durations.
  if (scale !== 1 && !['currency', 'count', 'people'].includes(unit)) return false;
  return !of || of === (['people', 'times', 'points'].includes(unit) ? 'count' : unit);
}

/** Refuses numbers that the file says are in another currency, or in a unit that their indicator lacks. */
export function checkUnits(rows: Rows, baseCurrency: string | undefined, remarks: Remarks): void {
  for (const row of Object.values(rows).flat()) {
    const code = 'indicator' in row.values ? row.values.indicator : undefined;
    for (const unit of row.units ?? []) {
      const { column, text, currencies } = unit;
      if (code && !suitsIndicator(unit, code))
        remarks.problem(
          row,
          column,
          `${quoted(text)} is not the unit of ${quoted(code)}. Give the value in the indicator's own unit, in a file or with a unit of its own`,
        );
      else if (baseCurrency && currencies && !currencies.includes(baseCurrency))
        remarks.problem(
          row,
          column,
          `${quoted(text)} is not in the base currency. Convert it to ${baseCurrency}`,
        );
    }
  }
}
