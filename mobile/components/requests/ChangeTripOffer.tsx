import type { Finding } from '@expense-approval/core/contracts/assessment';
import type { ClaimFields } from '@expense-approval/core/contracts/fields';
import type { CountedTrip } from '@expense-approval/core/contracts/reference';
import { pendingChangeOf, tripsToExtend } from '@expense-approval/core/rules/replacement';
import type { ReactNode } from 'react';
import { Button } from '@/components/kit/buttons/Button';
import { Banner } from '@/components/kit/feedback/Banner';
import { useRouter } from '@/hooks/navigation/useRouter';
import { useI18n } from '@/hooks/wording/useI18n';
import { formLink } from '@/services/links';

function Offer({ trip: { id, number }, pending }: { trip: CountedTrip; pending?: CountedTrip }): ReactNode {
  const { t } = useI18n();
  const router = useRouter();
  if (pending) return <Banner tone="info" message={t('replacement.pending', { number: pending.number })} />;
  return (
    <Banner tone="info" message={t('replacement.beyondTrip', { number })}>
      <Button
        variant="secondary"
        label={t('replacement.change.trip')}
        onPress={() => router.push(formLink('trip', { changeOf: id }))}
      />
    </Banner>
  );
}

interface Props {
  claim: Pick<ClaimFields, 'tripId' | 'lines'>;
  findings: readonly Finding[];
  trips: readonly CountedTrip[];
}

/** For the applicant of a claim that is flagged for a night or a day beyond its trip. */
export function ChangeTripOffer({ claim, findings, trips }: Props): ReactNode {
  return tripsToExtend(claim, findings, trips).map((trip) => (
    <Offer key={trip.id} trip={trip} pending={pendingChangeOf(trip.id, trips)} />
  ));
}
