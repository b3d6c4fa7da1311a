import { expect, test } from 'vitest';
import { changesBetween } from '../../src/rules/changes';
import { hotelCost } from '../../src/rules/itinerary';
import { unclaimedStay } from '../../src/rules/expenses';
import { filed, hotel, line, march, meal, review, reviewPlan, standards, stop, trip } from '../sample';

const twoCities = trip({ endDate: march(5), stops: [stop(3, 'hangzhou', 400)] });
const allowed = (plan, setting = {}) =>
  Object.fromEntries(reviewPlan(plan, setting).allowances.map((entry) => [entry.category, entry.allowance]));
const flagsOn = (plan, lines, setting = {}) => review(lines, { trips: [plan], ...setting }).flagged;
const inTier2 = (category, changes) =>
  standards.map((row) => (row.cityTier === 2 && row.category === category ? { ...row, ...changes } : row));

test('a stop’s limits apply from its day of arrival, that night included', () => {
  expect(allowed(twoCities)).toEqual({ hotel: 1800, meal: 500, other: 400, transport: 3000 });
  expect(flagsOn(twoCities, [hotel(480, march(2)), hotel(480, march(3))])).toEqual([false, true]);
  expect(review([hotel(960, march(2), 2)], { trips: [twoCities] }).findings).toMatchObject([
    { kind: 'night', limit: 400, value: 480, from: march(3), to: march(3) },
  ]);
});

test('a daily limit changes on the day of arrival, and the last stop has the last day', () => {
  const setting = { standards: inTier2('meal', { limitAmount: 60 }) };
  expect(allowed(twoCities, setting).meal).toBe(2 * 100 + 3 * 60);
  const meals = [
    meal(100, march(1)),
    meal(100, march(2)),
    meal(90, march(3)),
    meal(60, march(4)),
    meal(60, march(5)),
  ];
  expect(flagsOn(twoCities, meals, setting)).toEqual([false, false, true, false, false]);
});

test('a limit for the trip, and the class, are the highest among the stops, once', () => {
  const setting = { standards: inTier2('transport', { limitAmount: 3500, transportClass: 'railFirst' }) };
  expect(allowed(twoCities, setting).transport).toBe(3500);
  expect(reviewPlan({ ...twoCities, transportClass: 'railFirst' }, setting).findings).toEqual([]);
});

test('each stop’s rate is checked against its own limit, and one reason serves them all', () => {
  const { findings, errors } = reviewPlan({
    ...twoCities,
    hotelRate: 510,
    stops: [stop(3, 'hangzhou', 450)],
  });
  expect(findings).toMatchObject([
    { limit: 500, value: 510, stop: { cityId: 'beijing' } },
    { limit: 400, value: 450, stop: { cityId: 'hangzhou' } },
  ]);
  expect(errors).toMatchObject([{ path: 'reasons.hotel', code: 'reasonRequired' }]);
});

test('a stop with no standard is not checked, and takes nothing from the others’ allowance', () => {
  const setting = { standards: standards.filter((row) => row.cityTier !== 2 || row.category !== 'hotel') };
  expect(reviewPlan(twoCities, setting).noStandard).toEqual(['hotel']);
  const others = [filed([hotel(5000, march(3), 2)], { tripId: 'trip' })];
  expect(flagsOn(twoCities, [hotel(1000, march(1), 2)], { ...setting, others })).toEqual([false]);
  expect(flagsOn(twoCities, [hotel(501, march(2)), hotel(5000, march(3))], setting)).toEqual([true, false]);
});

test('a limit for the whole trip holds at a stop that has none of its own', () => {
  const setting = {
    standards: standards.filter((row) => row.cityTier !== 2 || row.category !== 'transport'),
  };
  const fares = (back) => [line('transport', 1400, march(1)), line('transport', back, march(5))];
  expect(flagsOn(twoCities, fares(1600), setting)).toEqual([false, false]);
  expect(flagsOn(twoCities, fares(1601), setting)).toEqual([false, true]);
});

test.each([
  [[stop(1, 'hangzhou')], 'stops.0.from', 'stopOutOfOrder'],
  [[stop(4, 'hangzhou'), stop(3, 'guilin')], 'stops.1.from', 'stopOutOfOrder'],
  [[stop(3, 'hangzhou'), stop(3, 'guilin')], 'stops.1.from', 'stopOutOfOrder'],
  [[stop(5, 'hangzhou')], 'stops.0.from', 'stopTooLate'],
  [[{ ...stop(3, 'hangzhou'), from: null }], 'stops.0.from', 'required'],
  [[stop(3, null)], 'stops.0.cityId', 'required'],
  [[stop(3, 'atlantis')], 'stops.0.cityId', 'unknown'],
])('bad stops %# name the field', (stops, path, code) => {
  expect(reviewPlan({ ...twoCities, stops }).errors).toEqual([{ path, code }]);
});

test('the hotel’s cost, and the stay that a claim is offered, go stop by stop', () => {
  expect(hotelCost(twoCities)).toBe(1800);
  expect(unclaimedStay(twoCities, [])).toEqual({ date: march(1), nights: 2 });
});

test('changes name the stop, also from a round that was stored without any', () => {
  const plain = trip({ endDate: march(5) });
  const between = (fields) => changesBetween({ type: 'trip', fields: plain }, { type: 'trip', fields });
  expect(between({ ...plain, stops: [], replacesId: null })).toEqual([]);
  expect(between(twoCities).map(({ field, after }) => [field, after])).toEqual([
    ['stops.0.from', march(3)],
    ['stops.0.cityId', 'hangzhou'],
    ['stops.0.hotelRate', 400],
  ]);
});

test('a trip that ended over 30 days ago gets a notice', () => {
  const noticesOn = (today) => reviewPlan(trip(), { today }).notices.map(({ kind }) => kind);
  expect([noticesOn('2027-04-02'), noticesOn('2027-04-03')]).toEqual([[], ['pastDates']]);
});
