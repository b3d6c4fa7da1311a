import type { Allowance, TripSpending } from '@expense-approval/core/contracts/assessment';
import type { AnyRequest, Trip } from '@expense-approval/core/contracts/requests';
import { roundMoney, sum } from '@expense-approval/core/money';
import { headlineWords } from '@expense-approval/core/wording/headlines';
import { describeLimits, describeStops } from '@expense-approval/core/wording/trips';
import type { OrganisationWords } from '@expense-approval/core/wording/words';
import type { Table } from '../../printing/printout';
import { amountColumn, body, inOneLine, note, strong } from './cells';

export function itineraryTable(words: OrganisationWords, trip: Trip): Table {
  return {
    title: words.t('stops.itinerary'),
    columns: [{ width: 120 }, { width: 150 }, {}],
    rows: describeStops(words, trip).map(({ place, dates, notes }) => [
      strong(place),
      body(dates),
      note(notes),
    ]),
  };
}

function allowanceTable(words: OrganisationWords, allowances: readonly Allowance[]): Table {
  const { t, baseMoney } = words;
  const total = roundMoney(sum(allowances.map(({ allowance }) => allowance)));
  const rows = allowances.map((allowance) => [
    body(t(`vocabulary.category.${allowance.category}`)),
    body(describeLimits(words, allowance)),
    body(baseMoney(allowance.allowance)),
  ]);
  return {
    title: t('requests.detail.allowances'),
    columns: [
      { heading: t('requests.fields.category'), width: 120 },
      { heading: t('printing.standard') },
      { heading: t('printing.allowance'), ...amountColumn },
    ],
    rows:
      rows.length > 0 ? [...rows, [strong(t('requests.detail.total')), [], strong(baseMoney(total))]] : [],
  };
}

function spendingTable(words: OrganisationWords, trip: TripSpending): Table {
  const { t, baseMoney } = words;
  const { subject, dates } = headlineWords(words);
  return {
    title: inOneLine(t('requests.detail.spending'), trip.number, dates(trip), subject(trip)),
    columns: [
      { heading: t('requests.fields.category') },
      { heading: t('printing.allowance'), ...amountColumn },
      { heading: t('printing.spent'), ...amountColumn },
    ],
    rows: [
      ...trip.categories.map(({ category, allowance, spent }) => [
        body(t(`vocabulary.category.${category}`)),
        allowance === null ? note(t('findings.noStandard')) : body(baseMoney(allowance)),
        body(baseMoney(spent)),
      ]),
      [t('findings.bar.estimate'), baseMoney(trip.estimate), baseMoney(trip.spent)].map((text) =>
        strong(text),
      ),
    ],
  };
}

/** Empty for anyone but the trip's owner. */
function claimsTable({ t, baseMoney }: OrganisationWords, { claims }: TripSpending): Table {
  return {
    title: t('requests.detail.claims'),
    columns: [{ width: 120 }, {}, amountColumn],
    rows: claims.map(({ number, status, title, spent }) => [
      body(inOneLine(number, t(`vocabulary.status.${status}`))),
      body(title),
      body(baseMoney(spent)),
    ]),
  };
}

/** What the trips that a request is about allow, and what has been spent on them by today. */
export function budgetTables(words: OrganisationWords, request: AnyRequest): Table[] {
  if (request.spending.length > 0)
    return request.spending.flatMap((trip) => [
      spendingTable(words, trip),
      ...(request.type === 'trip' ? [claimsTable(words, trip)] : []),
    ]);
  return request.replacedById ? [] : [allowanceTable(words, request.allowances)];
}
