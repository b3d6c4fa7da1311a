import { nightsBetween } from '@expense-approval/core/calendar';
import type { AnyRequest, FieldValue, Leave, Trip } from '@expense-approval/core/contracts/requests';
import { difference } from '@expense-approval/core/money';
import { isInForce } from '@expense-approval/core/rules/replacement';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '@/components/kit/cards/Row';
import { Text } from '@/components/kit/text/Text';
import { Thumbnails } from '@/components/receipts/Thumbnails';
import { useI18n } from '@/hooks/wording/useI18n';
import { useFieldWords } from './field-words';
import { Part, Section } from './Section';

type Fact = [label: string, value: string | null];

/** Every field but a claim's lines. One that is empty is left out. */
export function Facts({ request }: { request: AnyRequest }): ReactNode {
  const { t, formatDays, formatMoment } = useI18n();
  const words = useFieldWords(request);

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

  const { type, status, submittedAt, exportedAt } = request;
  const facts: Fact[] = [
    ...(type === 'trip'
      ? tripFacts(request)
      : type === 'leave'
        ? leaveFacts(request)
        : fields(request, 'tripId', 'cityId', 'costCentre')),
    [t('requests.detail.submittedAt'), submittedAt && formatMoment(submittedAt)],
  ];
  // After a restore, a claim that is still pending may be known to have been paid.
  if (type === 'expense' && (status === 'approved' || exportedAt)) {
    facts.push([
      t('requests.detail.exportedAt'),
      exportedAt ? formatMoment(exportedAt) : t('requests.detail.notExported'),
    ]);
  }
  const [proseLabel, prose] =
    type === 'expense'
      ? []
      : type === 'trip'
        ? [words.label('purpose'), request.purpose]
        : [words.label('reason'), request.reason];
  const shown = facts.filter(([, value]) => value);
  if (!prose && shown.length === 0) return null;

  return (
    <Section title={t('requests.detail.details')}>
      {prose ? (
        <View>
          <Text variant="small" color="secondary">
            {proseLabel}
          </Text>
          <Text selectable>{prose}</Text>
        </View>
      ) : null}
      {shown.length > 0 && (
        <Part isFirst={!prose}>
          {shown.map(([label, value]) => (
            <Row key={label} label={label} value={value} />
          ))}
        </Part>
      )}
      {type === 'leave' && request.files.length > 0 && (
        <Part>
          <Text variant="small" color="secondary">
            {words.label('attachmentId')}
          </Text>
          <Thumbnails files={request.files} />
        </Part>
      )}
    </Section>
  );
}
