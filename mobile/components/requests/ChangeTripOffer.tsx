import type { Assessment, TripSpending } from '@expense-approval/core/contracts/assessment';
import type { ClaimFields } from '@expense-approval/core/contracts/fields';
import { pendingChangeOf, tripsToExtend } from '@expense-approval/core/rules/replacement';
import type { ReactNode } from 'react';
import { Button } from '@/components/kit/buttons/Button';
import { Banner } from '@/components/kit/feedback/Banner';
import { useRouter } from '@/hooks/navigation/useRouter';
import { useSpending } from '@/hooks/reference/useSpending';
import { useI18n } from '@/hooks/wording/useI18n';
import { formLink } from '@/services/links';

function Offer({ trip: { tripId, number } }: { trip: TripSpending }): ReactNode {
  const { t } = useI18n();
  const router = useRouter();
  const pending = pendingChangeOf(tripId, useSpending().data?.trips ?? []);
  if (pending) return <Banner tone="info" message={t('replacement.pending', { number: pending.number })} />;
  return (
    <Banner tone="info" message={t('replacement.beyondTrip', { number })}>
      <Button
        variant="secondary"
        label={t('replacement.change.trip')}
        onPress={() => router.push(formLink('trip', { changeOf: tripId }))}
      />
    </Banner>
  );
}

interface Props {
  claim: Pick<ClaimFields, 'tripId' | 'lines'>;
  assessment: Assessment;
}

/** For the applicant of a claim that is flagged for a night or a day beyond its trip. */
export function ChangeTripOffer({ claim, assessment }: Props): ReactNode {
  return tripsToExtend(claim, assessment).map((trip) => <Offer key={trip.tripId} trip={trip} />);
}
