/** Grade G3 of the sample company, and builders for what its employees file. */
import { type ClaimFields, type Line, tripFieldsSchema } from '../src/contracts/fields';
import type { CountedClaim, CountedTrip, Standard } from '../src/contracts/reference';
import { completeLine, flaggedLineIds, reviewClaim } from '../src/rules/claim';
import { reviewTrip } from '../src/rules/trip';

export const seeded = { seed: 20270301, numRuns: 500 };

export const cities = [
  { id: 'beijing', name: 'Beijing', nameZh: '北京', tier: 1 },
  { id: 'hangzhou', name: 'Hangzhou', nameZh: '杭州', tier: 2 },
  { id: 'guilin', name: 'Guilin', nameZh: '桂林', tier: 3 },
];

export const standards = [500, 400, 320].flatMap((nightly, index): Standard[] => {
  const row = { grade: 'G3', cityTier: index + 1, transportClass: null };
  return [
    { ...row, category: 'hotel', limitAmount: nightly, unit: 'perNight' },
    { ...row, category: 'meal', limitAmount: 100, unit: 'perDay' },
    { ...row, category: 'other', limitAmount: 80, unit: 'perDay' },
    { ...row, category: 'transport', limitAmount: 3000, unit: 'perTrip', transportClass: 'airEconomy' },
  ];
});

export const policy = { cities, standards };

export const march = (day: number) => `2027-03-${String(day).padStart(2, '0')}`;

/** Approved, to Beijing, 1–3 March: 3 days and 2 nights. */
export function trip(changes: Partial<CountedTrip> = {}): CountedTrip {
  return {
    ...tripFieldsSchema.parse({}),
    id: 'trip',
    number: 'TR-1',
    status: 'approved',
    destinationCityId: 'beijing',
    purpose: 'Visit a customer',
    startDate: march(1),
    endDate: march(3),
    transportClass: 'railSecond',
    hotelRate: 500,
    estimatedTotal: 4000,
    costCentre: 'CC-210',
    ...changes,
  };
}

export function stop(day: number, cityId: string | null, hotelRate: number | null = null) {
  return { from: march(day), cityId, destinationName: null, hotelRate };
}

/** Reviews a trip's fields as a new request. */
export function reviewPlan(fields: CountedTrip, setting: Setting = {}) {
  const { trips = [], others = [], standards = policy.standards, today = march(1) } = setting;
  const reference = { cities, standards, costCentres: ['CC-210'] };
  const { assessment, errors } = reviewTrip(fields, {
    requestId: 'this',
    reference,
    trips,
    claims: others,
    today,
  });
  return { ...assessment, errors };
}

let serial = 0;

export function line(category: Line['category'], amount: number, date: string, more: Partial<Line> = {}) {
  const blank = { currency: null, fxRate: null, nights: null, description: '', overReason: null };
  const id = `line-${++serial}`;
  return completeLine(
    { id, date, category, amount, ...blank, receiptFileIds: ['file'], ...more },
    { baseCurrency: 'CNY' },
  );
}

export const meal = (amount: number, date: string) => line('meal', amount, date);
export const hotel = (amount: number, date: string, nights = 1) => line('hotel', amount, date, { nights });

export function filed(lines: Line[], changes: Partial<CountedClaim> = {}): CountedClaim {
  const id = `claim-${++serial}`;
  return { id, number: `EX-${serial}`, status: 'pending', title: 'Earlier', tripId: null, lines, ...changes };
}

export interface Setting extends Partial<ClaimFields> {
  trips?: CountedTrip[];
  others?: CountedClaim[];
  standards?: Standard[];
  today?: string;
}

/** Reviews a claim that is linked to the Beijing trip, unless the setting says otherwise. */
export function review(lines: Line[], setting: Setting = {}) {
  const { trips = [trip()], others = [], standards = policy.standards, today, ...fields } = setting;
  const { assessment, errors } = reviewClaim(
    { title: 'Beijing', tripId: 'trip', cityId: null, lines, ...fields },
    {
      requestId: 'this',
      reference: { cities, standards, baseCurrency: 'CNY', chains: { expense: [] } },
      spending: { trips, claims: others },
      today: today ?? '2027-12-31',
    },
  );
  const ids = flaggedLineIds(assessment.findings);
  return { ...assessment, errors, flagged: lines.map(({ id }) => ids.has(id)) };
}
