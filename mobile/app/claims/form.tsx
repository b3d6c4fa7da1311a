import type { Reference, Spending } from '@expense-approval/core/contracts/reference';
import { approvedTrips } from '@expense-approval/core/rules/expenses';
import type { ReactNode } from 'react';
import { ClaimForm } from '@/components/forms/claim/ClaimForm';
import { FormLoader } from '@/components/forms/FormLoader';
import { useTripName } from '@/hooks/forms/useTripName';
import { useParams } from '@/hooks/navigation/useRouter';
import { useSpending } from '@/hooks/reference/useSpending';
import { blankLine, deviceToday, firstLineFor } from '@/services/drafts/values/starting-values';
import type { ClaimValues } from '@/services/drafts/values/values';

export default function ClaimFormScreen(): ReactNode {
  const { tripId = null, from } = useParams<'ClaimForm'>();
  const nameOfTrip = useTripName();
  const query = useSpending();

  function blank(reference: Reference, spending: Spending): ClaimValues | undefined {
    const trip = approvedTrips(spending.trips).find(({ id }) => id === tripId);
    const today = deviceToday();
    const { baseCurrency } = reference;
    const isByHand = from !== 'receipts';
    if (trip)
      return {
        title: nameOfTrip(trip),
        tripId,
        cityId: null,
        lines: isByHand ? [firstLineFor(trip, spending, baseCurrency, today)] : [],
      };
    // A trip that was approved a moment ago is not in the synced copy yet.
    if (tripId && query.isFetching) return undefined;
    const lines = isByHand ? [blankLine(today, baseCurrency)] : [];
    return { title: '', tripId, cityId: null, lines, untouched: tripId ? ['title'] : ['title', 'tripId'] };
  }

  return <FormLoader type="expense" history={query} blank={blank} form={ClaimForm} />;
}
