import { groupBy } from '@expense-approval/core/collections';
import type { OrganisationRow } from '../../../storage/directory';
import type { ExchangeRateRow } from '../../../storage/exchange-rates';
import type { Rows } from '../read/rows';
import type { Remarks } from '../report';
import { merge } from './merge';

/** A currency seldom moves this far between two rates, but an inverted rate or one for 100 units does. */
const suspectFactor = 1.5;

function jumps(all: readonly ExchangeRateRow[], given: ReadonlySet<ExchangeRateRow>): string[] {
  return [...groupBy(all, ({ currency }) => currency)].flatMap(([currency, rates]) =>
    rates
      .sort((a, b) => (a.from < b.from ? -1 : 1))
      .flatMap((next, index) => {
        const last = rates[index - 1];
        if (!last || !(given.has(last) || given.has(next))) return [];
        const factor = Math.max(next.rate / last.rate, last.rate / next.rate);
        return factor > suspectFactor ? `${currency} from ${last.rate} to ${next.rate} on ${next.from}` : [];
      }),
  );
}

export function planExchangeRates(
  rows: Rows['exchange-rates'],
  stored: readonly ExchangeRateRow[],
  { id: orgId, baseCurrency }: OrganisationRow,
  remarks: Remarks,
): ExchangeRateRow[] {
  for (const row of rows) {
    const { currency, rate = 1 } = row.values;
    if (currency === baseCurrency && rate !== 1)
      remarks.problem(row, 'currency', `${baseCurrency} is the base currency. Name the foreign one`);
  }
  const { merged, all } = merge(
    {
      sheet: 'exchange-rates',
      rows: rows.filter(({ values }) => values.currency !== baseCurrency),
      stored,
      key: ['currency', 'from'],
      fresh: () => ({ orgId }),
    },
    remarks,
  );
  const records = merged.map(({ record }) => record);
  remarks.warnOf(`Rates that jump; each must be ${baseCurrency} for one unit`, jumps(all, new Set(records)));
  return records;
}
