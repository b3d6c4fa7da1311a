import { unique } from '@expense-approval/core/collections';
import { daySchema } from '@expense-approval/core/contracts/primitives';
import type { ExchangeRate, Reference } from '@expense-approval/core/contracts/reference';
import { limits } from '@expense-approval/core/limits';
import { useQueries } from '@tanstack/react-query';
import { useDraftState } from '@/hooks/forms/useDraftState';
import type { DraftHandle } from '@/services/drafts/handle';
import type { LineValues } from '@/services/drafts/values/values';
import { callApi } from '@/services/http';
import { queryKeys } from '@/services/queries';

/** The queries for those lines that are older than the rates in the reference, as one text that can be compared. */
function lackingRates(lines: readonly LineValues[], { exchangeRates }: Reference): string {
  const queries = lines.flatMap(({ currency, date }) => {
    const earliest = exchangeRates?.[currency ?? '']?.[limits.recentRates - 1];
    const isEarlier = earliest && date && date < earliest.from && daySchema.safeParse(date).success;
    return isEarlier ? `${currency},${date}` : [];
  });
  return unique(queries).sort().join(' ');
}

/** The reference holds each currency's latest rates. This adds those that a claim's older lines need. */
export function useEarlierRates(reference: Reference, handle: DraftHandle<'expense'>): Reference {
  const lacking = useDraftState(handle, ({ draft }) => lackingRates(draft.values.lines, reference));
  const earlier = useQueries({
    queries: (lacking ? lacking.split(' ') : []).map((sought) => ({
      queryKey: [...queryKeys.reference, 'rate', sought],
      async queryFn({ signal }: { signal: AbortSignal }) {
        const [currency = '', date] = sought.split(',');
        const path = `/exchange-rates?currency=${currency}&date=${date}`;
        const { items } = await callApi<{ items: ExchangeRate[] }>('GET', path, { signal });
        return items.map((rate) => ({ currency, ...rate }));
      },
    })),
    combine: (results) =>
      results.flatMap(({ data }) => data ?? []).sort((a, b) => (a.from < b.from ? 1 : -1)),
  });
  if (earlier.length === 0) return reference;
  const exchangeRates = Object.fromEntries(
    Object.entries(reference.exchangeRates ?? {}).map(([code, recent]) => [
      code,
      [...recent, ...earlier.filter(({ currency }) => currency === code)],
    ]),
  );
  return { ...reference, exchangeRates };
}
