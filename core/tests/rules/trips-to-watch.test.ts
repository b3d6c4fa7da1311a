import { expect, test } from 'vitest';
import { tripsToWatch } from '../../src/rules/trips-to-watch';
import { filed, march, meal, trip } from '../sample';

const beijing = trip({ estimatedTotal: 3000 });
const nothing = { underWay: [], unclaimed: [] };
const watch = (today, { trips = [beijing], claims = [], unfinished = [] }: any = {}) =>
  tripsToWatch({ trips, claims }, unfinished, today);
const linked = (reason, tripId = 'trip') => ({ id: 'claim', type: 'expense', reason, tripId });

test('a trip is under way from its first day to its last, with what is left of its estimate', () => {
  const claims = [filed([meal(60.1, march(1)), meal(99, march(20))]), filed([meal(0.2, march(2))])];
  expect(watch('2027-02-28')).toEqual(nothing);
  for (const today of [march(1), march(3)])
    expect(watch(today, { claims })).toEqual({ ...nothing, underWay: [{ trip: beijing, left: 2939.7 }] });
  expect(watch(march(2), { claims: [filed([meal(3100, march(1))])] }).underWay[0]?.left).toBe(-100);
});

test('a finished trip is unclaimed for 30 days, or until a line is on it, linked or not', () => {
  for (const today of [march(4), '2027-04-02']) expect(watch(today).unclaimed).toEqual([{ trip: beijing }]);
  expect(watch('2027-04-03')).toEqual(nothing);
  expect(watch(march(4), { claims: [filed([meal(60, march(2))])] })).toEqual(nothing);
  expect(watch(march(9), { claims: [filed([meal(60, march(8))], { tripId: 'trip' })] })).toEqual(nothing);
});

test('a draft for the trip is carried on, and a returned claim stands for it, also after a change', () => {
  const trips = [trip({ formerIds: ['former'] })];
  expect(watch(march(4), { trips, unfinished: [linked('draft', 'former')] }).unclaimed[0]?.draftId).toBe(
    'claim',
  );
  expect(watch(march(4), { unfinished: [linked('returned')] })).toEqual(nothing);
  expect(watch(march(4), { unfinished: [linked('returned', 'another')] }).unclaimed).toHaveLength(1);
});

test('a pending or cancelled trip is not watched', () => {
  const trips = [trip({ status: 'pending' }), trip({ cancelledAt: '2027-02-27T00:00:00.000Z' })];
  for (const today of [march(2), march(4)]) expect(watch(today, { trips })).toEqual(nothing);
});
