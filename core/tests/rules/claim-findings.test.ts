import { describe, expect, test } from 'vitest';
import { shiftDay } from '../../src/calendar';
import { filed, hotel, line, march, meal, policy, review, trip } from '../sample';

const unlinked = { tripId: null };

describe('hotel on a trip to Beijing, 1–3 March', () => {
  test('1,000 for 2 nights is within', () => expect(review([hotel(1000, march(1), 2)]).findings).toEqual([]));

  test('1,100 for 2 nights is flagged, 550 against 500', () => {
    const stay = hotel(1100, march(1), 2);
    expect(review([stay]).findings).toEqual([
      {
        kind: 'night',
        category: 'hotel',
        limit: 500,
        value: 550,
        lines: [stay.id],
        from: march(1),
        to: march(2),
      },
    ]);
  });

  test('1,500 for 3 nights is flagged, 1,500 against 1,000', () => {
    expect(review([hotel(1500, march(1), 3)])).toMatchObject({
      flagged: [true],
      findings: [{ kind: 'allowance', limit: 1000, value: 1500, tripId: 'trip' }],
    });
  });

  test('two lines of 300 for the same night are both flagged, 600 against 500', () => {
    expect(review([hotel(300, march(1)), hotel(300, march(1)), hotel(300, march(2))])).toMatchObject({
      flagged: [true, true, false],
      findings: [{ kind: 'night', limit: 500, value: 600, from: march(1), to: march(1) }],
    });
  });

  test('is rounded once before it is compared: USD 69.35 × 7.20985 is 500.00, and within', () => {
    const stay = line('hotel', 69.35, march(1), { currency: 'USD', fxRate: 7.20985 });
    expect(review([stay])).toMatchObject({ total: 500, findings: [] });
  });

  test('a cheap night does not pay for a dear one', () => {
    expect(review([hotel(600, march(1)), hotel(300, march(2))]).flagged).toEqual([true, false]);
  });

  test('every line is flagged when the dear nights do not explain the excess', () => {
    const stays = [hotel(600, march(1)), hotel(1500, march(2), 3)];
    expect(review(stays).flagged).toEqual([true, true]);
    expect(review([stays[0], hotel(1000, march(2), 2)]).flagged).toEqual([true, false]);
  });

  test('shares that recur still add up to an exact half cent', () => {
    const stays = [500, 500, 500].map((amount) => hotel(amount, march(10), 3));
    const setting = { tripId: null, cityId: 'beijing' };
    expect(review(stays, setting).findings).toEqual([]);
    const crumb = line('hotel', 0.01, march(10), { currency: 'USD', fxRate: 0.5 });
    expect(review([...stays, crumb], setting).findings).toMatchObject([{ value: 500.01, to: march(10) }]);
  });

  test("a stay that began before the trip counts towards the trip's first night", () => {
    const others = [filed([hotel(600, '2027-02-28', 2)])];
    expect(review([hotel(300, march(1))], { others }).findings).toMatchObject([{ limit: 500, value: 600 }]);
    expect(review([hotel(300, march(2))], { others }).findings).toEqual([]);
  });

  test("stays of two tiers that share a night set its whole total against each one's own limit", () => {
    const stays = [hotel(600, '2027-02-28', 2), hotel(100, march(1))];
    expect(review(stays, unlinked)).toMatchObject({
      flagged: [true, false],
      findings: [{ limit: 320, value: 400, from: march(1) }],
    });
  });

  test("another claim's check-in does not cut a finding in two", () => {
    const others = [filed([hotel(100, march(1)), hotel(100, march(2))])];
    expect(review([hotel(900, march(1), 2)], { others }).findings).toMatchObject([
      { value: 550, from: march(1), to: march(2) },
    ]);
  });

  test('a same-day trip allows none', () => {
    const trips = [trip({ endDate: march(1) })];
    expect(review([hotel(200, march(1))], { trips }).findings).toMatchObject([{ limit: 0, value: 200 }]);
  });

  test('an approved over-standard rate does not raise the standard', () => {
    const trips = [trip({ hotelRate: 650, reasons: { hotel: 'Trade fair week' } })];
    expect(review([hotel(650, march(1))], { trips }).findings).toMatchObject([{ limit: 500, value: 650 }]);
  });
});

describe('meals and transport on that trip', () => {
  const meals = (...amounts: number[]) => amounts.map((amount, day) => meal(amount, march(day + 1)));

  test('meals of 150, 80 and 70 are within 300', () =>
    expect(review(meals(150, 80, 70)).findings).toEqual([]));

  test('of 150, 80 and 90, the 150 line is flagged, 320 against 300', () => {
    expect(review(meals(150, 80, 90))).toMatchObject({
      flagged: [true, false, false],
      findings: [{ category: 'meal', limit: 300, value: 320 }],
    });
  });

  test("it is the day's total that is over, however small its lines", () => {
    expect(review([...meals(60, 100, 100), meal(60, march(1))]).flagged).toEqual([true, false, false, true]);
  });

  test('all are flagged when the total without the dear days is still over', () => {
    expect(review(meals(150, 100, 100, 100, 1)).flagged).toEqual([true, true, true, true, true]);
  });

  test.each([
    ['linked', 'trip', 'trip'],
    ['unlinked', 'trip', null],
    ['linked after an unlinked one', null, 'trip'],
    ['unlinked after an unlinked one', null, null],
  ])('after a claim for 250, a second claim for 60, %s, is flagged, 310 against 300', (_, first, tripId) => {
    const others = [filed([meal(250, march(1))], { tripId: first })];
    expect(review([meal(60, march(2))], { others, tripId })).toMatchObject({
      flagged: [true],
      findings: [{ limit: 300, value: 310 }],
    });
  });

  test('a claim is not counted twice when the synced spending already holds it', () => {
    const lines = meals(250);
    expect(review(lines, { others: [filed(lines, { id: 'this' })] }).findings).toEqual([]);
  });

  test('a per-trip limit flags only lines of its category', () => {
    const fares = (back: number) => [line('transport', 2990, march(1)), line('transport', back, march(3))];
    expect(review(fares(10)).findings).toEqual([]);
    expect(review([...fares(10.01), ...meals(50)]).flagged).toEqual([true, false, false]);
  });

  test.each([
    [[1900, 1300, 42, 35], 0, [1900]],
    [[35, 1300, 1900, 1800], 0, [1900, 1800]],
    [[3000, 3001], 0, [3001]],
    [[1600, 1600], 0, [1600]],
    [[42, 200, 35], 2900, [200]],
    [[42, 35], 3000, [42, 35]],
  ])('of fares %j, after %d in another claim, %j are flagged', (amounts, before, blamed) => {
    const others = before ? [filed([line('transport', before, march(1))])] : [];
    const fares = amounts.map((amount) => line('transport', amount, march(2)));
    const { flagged } = review(fares, { others });
    expect(amounts.filter((_, at) => flagged[at])).toEqual(blamed);
  });

  test('a linked line counts towards the trip whatever its date', () => {
    const others = [filed([meal(250, '2026-06-01')], { tripId: 'trip' })];
    expect(review([meal(60, march(2))], { others }).findings).toMatchObject([{ value: 310 }]);
  });
});

describe('a trip with the limits of its submit', () => {
  const trips = [
    trip({ allowances: [{ category: 'hotel', limit: 600, unit: 'perNight', allowance: 1200 }] }),
  ];

  test("is checked against those, not today's", () => {
    expect(review([hotel(1200, march(1), 2)], { trips })).toMatchObject({
      findings: [],
      spending: [{ categories: [{ category: 'hotel', spent: 1200, allowance: 1200 }] }],
    });
    expect(review([hotel(601, march(1))], { trips }).findings).toMatchObject([{ limit: 600 }]);
  });

  test('has no standard where it had none then', () => {
    expect(review([meal(900, march(1))], { trips })).toMatchObject({ findings: [], noStandard: ['meal'] });
  });
});

describe('an unlinked line', () => {
  const later = trip({ id: 'later', destinationCityId: 'guilin', startDate: march(3), endDate: march(6) });
  const limitFor = (date: string, setting) =>
    review([hotel(600, date)], { tripId: null, ...setting }).findings[0]?.limit;

  test("within a trip is checked at the trip's tier, whatever the claim's city", () => {
    expect(limitFor(march(4), { trips: [later], cityId: 'beijing' })).toBe(320);
  });

  test('within two trips is on the earlier one', () => {
    const { spending } = review([meal(60, march(3))], { ...unlinked, trips: [later, trip()] });
    expect(spending).toMatchObject([{ tripId: 'trip' }]);
  });

  test('for a hotel is on the trip that has its night, or on none', () => {
    expect(limitFor(march(3), { trips: [later, trip()], cityId: 'beijing' })).toBe(320);
    expect(review([hotel(300, march(3))], unlinked)).toMatchObject({ spending: [], findings: [] });
  });

  test('is not on a trip that is still pending', () => {
    expect(limitFor(march(1), { trips: [trip({ status: 'pending' })] })).toBe(320);
  });

  test('on a trip to a typed destination is tier 3', () => {
    const trips = [trip({ destinationCityId: null, destinationName: 'Lhasa' })];
    expect(limitFor(march(1), { trips, cityId: 'beijing' })).toBe(320);
  });
});

describe('off any trip', () => {
  test('hotel 400 is flagged against 320 with no city, and within in Beijing', () => {
    const stay = [hotel(400, march(10))];
    expect(review(stay, unlinked).findings).toMatchObject([{ limit: 320, value: 400 }]);
    expect(review(stay, { ...unlinked, cityId: 'beijing' }).findings).toEqual([]);
  });

  test("a per-day limit is compared with each date's total", () => {
    expect(review([meal(150, march(10)), meal(20, march(11))], unlinked)).toMatchObject({
      flagged: [true, false],
      findings: [{ kind: 'day', limit: 100, value: 150, from: march(10) }],
    });
  });

  test.each([
    [march(20), [{ kind: 'month', limit: 3000, value: 3500, from: '2027-03' }]],
    [march(31), [{ value: 3500 }]],
    ['2027-04-02', []],
    ['2028-03-20', []],
  ])("a per-trip limit is compared with each month's: 2,000 on 10 March, 1,500 on %s", (date, findings) => {
    const others = [filed([line('transport', 2000, march(10))])];
    expect(review([line('transport', 1500, date)], { ...unlinked, others }).findings).toMatchObject(findings);
  });

  test("a month's excess is blamed on its largest fares", () => {
    const fares = [1900, 1300, 42].map((amount) => line('transport', amount, march(20)));
    expect(review(fares, unlinked).flagged).toEqual([true, false, false]);
  });

  test("a trip's fares do not use up the month", () => {
    const others = [filed([line('transport', 2000, march(2))])];
    expect(review([line('transport', 1500, march(20))], { ...unlinked, others }).findings).toEqual([]);
  });
});

test('with no standard nothing is flagged, and the review says so; entertainment never has one', () => {
  const standards = policy.standards.filter((row) => row.category !== 'meal' || row.cityTier !== 1);
  expect(review([meal(9000, march(1)), line('entertainment', 9000, march(1))], { standards })).toMatchObject({
    findings: [],
    errors: [],
    noStandard: ['meal', 'entertainment'],
  });
});

test('the largest claim, 200 stays of 366 nights, is checked night by night', () => {
  const stays = Array.from({ length: 200 }, (_, day) => hotel(366 * 2, shiftDay('2028-01-01', day), 366));
  const { findings, flagged } = review(stays, unlinked);
  // A night is over 320 from its 161st stay: 39 totals on the way up, the peak, and 39 on the way down.
  expect(findings).toHaveLength(79);
  expect(findings[39]).toMatchObject({ value: 400, from: '2028-07-18', to: '2028-12-31' });
  expect(flagged).not.toContain(false);
});
