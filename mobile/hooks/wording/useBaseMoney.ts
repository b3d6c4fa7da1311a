import { useCallback } from 'react';
import { useKnownReference } from '@/contexts/reference';
import { useI18n } from './useI18n';

/** Words an amount in the organisation's currency, which is that of every limit, estimate and total. */
export function useBaseMoney(): (amount: number) => string {
  const { formatMoney } = useI18n();
  const currency = useKnownReference()?.baseCurrency ?? '';
  return useCallback((amount) => formatMoney(amount, currency).trim(), [formatMoney, currency]);
}
