import type { CountedTrip } from '@expense-approval/core/contracts/reference';
import type { Headline } from '@expense-approval/core/contracts/requests';
import { limits } from '@expense-approval/core/limits';
import { useCallback } from 'react';
import { useHeadlineWords } from '@/hooks/wording/useHeadlineWords';

type Trip = Pick<CountedTrip, 'destinationCityId' | 'destinationName' | 'startDate' | 'endDate'> &
  Pick<Headline, 'stops'>;

/** A trip by its place and dates, short enough to be a claim's title. */
export function useTripName(): (trip: Trip) => string {
  const { subject, dates } = useHeadlineWords();
  return useCallback(
    (trip) => [...`${subject(trip) ?? ''} · ${dates(trip)}`].slice(0, limits.title).join(''),
    [subject, dates],
  );
}
