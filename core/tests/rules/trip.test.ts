import { describe, expect, test } from 'vitest';
import { tripFieldsSchema } from '../../src/contracts/fields';
import { reviewTrip } from '../../src/rules/trip';
import { cities, march, policy, trip } from '../sample';

function review(changes = {}, { trips = [], standards = policy.standards } = {}) {
  const reference = { cities, standards, costCentres: ['CC-210'] };
  const { assessment, errors } = reviewTrip(trip(changes), { requestId: 'trip', reference, trips });
  return { ...assessment, errors };
}

const allowancesOf = (changes = {}) =>
  Object.fromEntries(review(changes).allowances.map(({ category, allowance }) => [category, allowance]));

describe('the nightly rate', () => {
  test('is within the standard when it equals the limit', () => {
    expect(review({ hotelRate: 500 })).toMatchObject({ findings: [], notices: [], errors: [], total: 4000 });
  });

  test.each([500.01, 650])('is over at %d against 500', (hotelRate) => {
    expect(review({ hotelRate }).findings).toMatchObject([
      { category: 'hotel', limit: 500, value: hotelRate },
    ]);
  });

  test('may be left empty by a trip with no hotel', () => {
    expect(review({ hotelRate: null })).toMatchObject({ findings: [], errors: [] });
  });

  test("is checked at the destination's tier, and a typed destination is tier 3", () => {
    expect(review({ destinationCityId: 'hangzhou' }).findings).toMatchObject([{ limit: 400 }]);
    expect(review({ destinationCityId: null, destinationName: 'Lhasa' }).findings).toMatchObject([
      { limit: 320 },
    ]);
  });
});

describe('the transport class', () => {
  const levels = [
    ['coach', 'railSecond', 'airEconomy'],
    ['railFirst', 'airPremium'],
    ['railBusiness', 'airBusiness'],
    ['airFirst'],
  ];

  test('is within for railSecond and over for airBusiness, against economy', () => {
    expect(review({ transportClass: 'railSecond' }).findings).toEqual([]);
    expect(review({ transportClass: 'airBusiness' }).findings).toMatchObject([
      { category: 'transport', limit: 1, value: 3, allowedClass: 'airEconomy', chosenClass: 'airBusiness' },
    ]);
  });

  test.each(levels.flatMap((classes, level) => classes.map((name) => [name, level] as const)))(
    'is over a standard of %s only on a higher level',
    (transportClass, level) => {
      const standards = policy.standards.map((standard) => ({ ...standard, transportClass }));
      const over = levels
        .flat()
        .filter((name) => review({ transportClass: name }, { standards }).findings[0]);
      expect(over).toEqual(levels.slice(level + 1).flat());
    },
  );

  test('is free when the standard names none', () => {
    const standards = policy.standards.map((standard) => ({ ...standard, transportClass: null }));
    expect(review({ transportClass: 'airFirst' }, { standards }).findings).toEqual([]);
  });
});

describe('allowances', () => {
  test('are the limit times nights, times days counting both ends, or the limit itself', () => {
    expect(allowancesOf()).toEqual({ hotel: 1000, meal: 300, other: 240, transport: 3000 });
  });

  test('give a same-day trip one day and no nights', () => {
    expect(allowancesOf({ endDate: march(1) })).toEqual({ hotel: 0, meal: 100, other: 80, transport: 3000 });
  });

  test('bring a notice, which does not block, when the estimate is more than all of them', () => {
    expect(review({ estimatedTotal: 4540 }).notices).toEqual([]);
    expect(review({ estimatedTotal: 4540.01 })).toMatchObject({
      notices: [{ kind: 'estimateOverAllowance', limit: 4540, value: 4540.01 }],
      errors: [],
    });
  });
});

test('with no standard nothing is flagged, and the review says so', () => {
  const standards = policy.standards.filter((row) => row.category !== 'hotel' || row.cityTier !== 1);
  expect(review({ hotelRate: 9000, estimatedTotal: 100 }, { standards })).toMatchObject({
    findings: [],
    errors: [],
    noStandard: ['hotel'],
  });
  expect(review({}, { standards: [] })).toMatchObject({ notices: [], allowances: [] });
});

describe('a reason', () => {
  test.each([
    ['客户指定酒店', true],
    ['ok    ', false],
    ['  12345 ', true],
    ['\u3000太贵了啊\u3000', false],
    ['😀😀😀😀', false],
    ['😀😀😀😀😀', true],
    [undefined, false],
  ])('needs 5 code points after trimming: "%s" is accepted: %s', (hotel, accepted) => {
    expect(review({ hotelRate: 650, reasons: { hotel } }).errors).toEqual(
      accepted ? [] : [{ path: 'reasons.hotel', code: 'reasonRequired', limit: 5 }],
    );
  });

  test('is needed for each item', () => {
    const { errors } = review({
      hotelRate: 650,
      transportClass: 'airFirst',
      reasons: { hotel: 'Trade fair' },
    });
    expect(errors).toMatchObject([{ path: 'reasons.transport' }]);
  });
});

describe('a trip of 1–3 March overlaps another only when they share a night', () => {
  test.each([
    [2, 5, true],
    [1, 2, true],
    [3, 5, false],
    [2, 2, false],
    [4, 5, false],
  ])('%d–%d March: %s', (start, end, overlaps) => {
    const dates = { startDate: march(start), endDate: march(end) };
    const other = { id: 'other', number: 'TR-2', status: 'pending' as const };
    const expected = overlaps ? [{ kind: 'overlappingTrip', number: 'TR-2' }] : [];
    const cheap = { estimatedTotal: 100 };
    expect(review(cheap, { trips: [trip(), trip({ ...other, ...dates })] }).notices).toEqual(expected);
    expect(review({ ...cheap, ...dates }, { trips: [trip(other)] }).notices).toEqual(expected);
  });
});

describe('submitting', () => {
  test('needs every field but the nightly rate', () => {
    const paths = review(tripFieldsSchema.parse({})).errors.map(({ path, code }) => `${path} ${code}`);
    expect(paths).toEqual(
      'destinationCityId purpose startDate endDate transportClass estimatedTotal costCentre'
        .split(' ')
        .map((path) => `${path} required`),
    );
  });

  test('takes 366 days at most, ending no earlier than they start', () => {
    expect(review({ endDate: '2028-02-29' }).errors).toEqual([]);
    expect(review({ endDate: '2028-03-01' }).errors).toEqual([
      { path: 'endDate', code: 'spanTooLong', limit: 366 },
    ]);
    expect(review({ endDate: '2027-02-28' }).errors).toEqual([{ path: 'endDate', code: 'endBeforeStart' }]);
  });

  test("takes only the organisation's cities and cost centres", () => {
    expect(review({ destinationCityId: 'atlantis', costCentre: 'CC-9' }).errors).toEqual([
      { path: 'destinationCityId', code: 'unknown' },
      { path: 'costCentre', code: 'unknown' },
    ]);
  });
});
