import { nightsBetween } from '../calendar';
import type { AnyRequest, FieldValue, Leave, Trip } from '../contracts/requests';
import { difference } from '../money';
import { isInForce } from '../rules/replacement';
import { fieldWords } from './fields';
import type { OrganisationWords } from './words';

export type Fact = [label: string, value: string | null];

/** Every field but a claim's lines and the applicant's own words. One that is empty is left out. */
export function requestFacts(organisation: OrganisationWords, request: AnyRequest): Fact[] {
  const { t, formatDay, formatDays, formatMoment } = organisation;
  const words = fieldWords(organisation, request);

  function fields<Source extends Partial<Record<Name, FieldValue>>, Name extends string>(
    source: Source,
    ...names: Name[]
  ): Fact[] {
    return names.map((name) => [words.label(name), words.value(name, source[name] ?? null)]);
  }

  function tripFacts(trip: Trip): Fact[] {
    const count = trip.startDate && trip.endDate ? nightsBetween(trip.startDate, trip.endDate) : -1;
    const length = [formatDays(count + 1), ...(count > 0 ? [t('common.nights', { count })] : [])].join(' · ');
    // The itinerary has each stop's city and rate.
    const hasOneCity = !trip.stops?.length;
    return [
      ...(hasOneCity ? fields(trip, trip.destinationCityId ? 'destinationCityId' : 'destinationName') : []),
      ...fields(trip, 'startDate', 'endDate'),
      [t('requests.detail.length'), count < 0 ? null : length],
      ...fields(trip, 'transportClass'),
      ...(hasOneCity ? fields(trip, 'hotelRate') : []),
      ...fields(trip, 'estimatedTotal', 'costCentre'),
    ];
  }

  function leaveFacts(leave: Leave): Fact[] {
    const bounds = (['start', 'end'] as const).map((bound): Fact => {
      const day = words.value(bound, leave[bound]);
      const half = leave[`${bound}Half`];
      return [words.label(bound), day && half !== 'full' ? `${day} · ${t(`vocabulary.half.${half}`)}` : day];
    });
    // Withdrawing, rejecting, returning or cancelling gives the days back. An editable request shows what it would take.
    const takesDays = leave.status === 'pending' || isInForce(leave) || leave.allowed.includes('submit');
    return [
      ...fields(leave, 'leaveTypeId'),
      ...bounds,
      [t('requests.detail.workingDays'), formatDays(leave.days)],
      ...leave.charges.map(({ year, days, remaining }): Fact => [
        t('requests.detail.balanceOf', { year }),
        takesDays
          ? t('requests.detail.charge', { before: remaining, after: formatDays(difference(remaining, days)) })
          : t('requests.detail.noCharge'),
      ]),
    ];
  }

  const { type, submittedAt, exportedAt, paidOn } = request;
  const facts: Fact[] = [
    ...(type === 'trip'
      ? tripFacts(request)
      : type === 'leave'
        ? leaveFacts(request)
        : fields(request, 'tripId', 'cityId', 'costCentre')),
    [t('requests.detail.submittedAt'), submittedAt && formatMoment(submittedAt)],
  ];
  if (exportedAt) facts.push([t('requests.detail.exportedAt'), formatMoment(exportedAt)]);
  if (paidOn) facts.push([t('payment.paidOn'), formatDay(paidOn)]);
  return facts.filter(([, value]) => value);
}
