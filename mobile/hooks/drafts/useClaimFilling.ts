import { useEffect } from 'react';
import { useKnownReference } from '@/contexts/reference';
import { useTripName } from '@/hooks/forms/useTripName';
import { useSpending } from '@/hooks/reference/useSpending';
import { useI18n } from '@/hooks/wording/useI18n';
import { setFillContext } from '@/services/drafts';

/** Gives the drafts what they need to fill claims in from receipts. Mounted once for a signed-in user. */
export function useClaimFilling(): void {
  const { t, formatDayRange } = useI18n();
  const { baseCurrency, exchangeRates } = useKnownReference() ?? {};
  const spending = useSpending().data;
  const nameOfTrip = useTripName();

  useEffect(() => {
    if (!baseCurrency || !spending) return;
    setFillContext({
      baseCurrency,
      exchangeRates,
      spending,
      nameOfTrip,
      nameOfDays: (first, last) => t('receipts.proposedTitle', { days: formatDayRange(first, last) }),
    });
  }, [baseCurrency, exchangeRates, spending, nameOfTrip, t, formatDayRange]);
}
