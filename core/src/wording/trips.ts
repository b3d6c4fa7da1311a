import { shiftDay } from '../calendar';
import { unique } from '../collections';
import type { Allowance } from '../contracts/assessment';
import type { Trip } from '../contracts/requests';
import { itineraryOf } from '../rules/itinerary';
import { headlineWords } from './headlines';
import type { OrganisationWords } from './words';

/** The standard behind an allowance: stop by stop, unless they are all alike. */
export function describeLimits({ t, baseMoney }: OrganisationWords, allowance: Allowance): string {
  const { unit, byStop } = allowance;
  const texts = (unit === 'perTrip' || !byStop ? [allowance] : byStop).map((stop) =>
    stop
      ? t('requests.detail.perUnit', {
          limit: baseMoney(stop.limit),
          unit: t(`vocabulary.unit.${stop.unit}`),
        })
      : t('findings.noStandard'),
  );
  return (unique(texts).length > 1 ? texts : unique(texts)).join(' → ');
}

/** Each stop with its dates, its hotel rate and its standard. A trip to one city has none. */
export function describeStops(
  words: OrganisationWords,
  trip: Trip,
): { place: string; dates: string | null; notes: string }[] {
  const { t, baseMoney } = words;
  const { place, dates } = headlineWords(words);
  if (!trip.stops?.length) return [];
  const limits = trip.allowances.find(({ category }) => category === 'hotel')?.byStop;
  return itineraryOf(trip).map((stop, index) => {
    const { from, nights, hotelRate } = stop;
    const limit = limits?.[index]?.limit;
    const notes = [
      nights ? t('common.nights', { count: nights }) : '',
      hotelRate ? t('stops.rate', { amount: baseMoney(hotelRate) }) : '',
      limit === undefined ? '' : t('findings.standard', { standard: baseMoney(limit) }),
    ];
    return {
      place: place(stop) ?? t('stops.title', { position: index + 1 }),
      dates: dates({ startDate: from, endDate: from && nights ? shiftDay(from, nights) : null }),
      notes: notes.filter(Boolean).join(' · '),
    };
  });
}
