import { useI18n } from './useI18n';
import { useReference } from './useReference';

/** Words an amount in the organisation's currency, which is that of every limit, estimate and total. */
export function useBaseMoney(): (amount: number) => string {
  const { formatMoney } = useI18n();
  const currency = useReference().data?.baseCurrency ?? '';
  return (amount) => formatMoney(amount, currency).trim();
}
