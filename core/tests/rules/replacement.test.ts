import fc from 'fast-check';
import { expect, test } from 'vitest';
import { tripsToExtend } from '../../src/rules/replacement';
import {
  filed,
  hotel,
  line,
  march,
  meal,
  review,
  reviewPlan,
  seeded,
  standards,
  stop,
  trip,
} from '../sample';

test('“Change the trip” is for a flagged night or day beyond it, and for no other excess', () => {
  const offers = (lines, tripId = 'trip') =>
    tripsToExtend({ tripId, lines }, review(lines, { tripId }).findings, [trip()]).length;
  expect(offers([hotel(1450, march(1), 3)])).toBe(1);
  expect(offers([hotel(1450, march(1), 3)], null)).toBe(1);
  expect(offers([meal(300, march(3)), meal(60, march(4))])).toBe(1);
  expect(offers([hotel(1450, march(1), 2)])).toBe(0);
  expect(offers([meal(60, march(4))])).toBe(0);
});

test('an unlinked claim’s flagged stay is offered the trip that it adjoins', () => {
  const offered = (lines, trips = [trip()]) => {
    const { findings } = review(lines, { tripId: null, trips });
    expect(findings).not.toEqual([]);
    return tripsToExtend({ tripId: null, lines }, findings, trips).map(({ id }) => id);
  };
  const extraNight = hotel(480, march(3));
  expect(offered([extraNight])).toEqual(['trip']);
  expect(offered([hotel(960, march(1), 2), extraNight, hotel(480, march(4))])).toEqual(['trip']);
  expect(offered([hotel(480, '2027-02-28')])).toEqual(['trip']);

  expect(offered([hotel(480, march(4))])).toEqual([]);
  expect(offered([meal(300, march(4))])).toEqual([]);
  expect(offered([hotel(300, march(3)), hotel(480, march(20))])).toEqual([]);
  expect(offered([extraNight], [trip({ status: 'pending' })])).toEqual([]);
  expect(offered([extraNight], [trip({ cancelledAt: '2027-02-20T00:00:00Z' })])).toEqual([]);
  const next = trip({ id: 'next', number: 'TR-2', startDate: march(3), endDate: march(5) });
  expect(offered([hotel(960, march(1), 2), hotel(600, march(3))], [trip(), next])).toEqual([]);
});

const dinner = (amount, day) =>
  line('entertainment', amount, march(day), { attendees: 2, description: 'Mr Li' });
const hosting = {
  ...standards[0],
  cityTier: 1,
  category: 'entertainment',
  limitAmount: 300,
  unit: 'perPerson',
};

test('a dear dinner after the trip is flagged, but a longer trip would not help it', () => {
  const lines = [dinner(900, 4)];
  const reviewed = review(lines, { standards: [hosting] });
  expect(reviewed.flagged).toEqual([true]);
  expect(tripsToExtend({ tripId: 'trip', lines }, reviewed.findings, [trip()])).toEqual([]);
});

test.each([
  ['entertainment', [hosting]],
  ['entertainment', []],
  ['other', []],
])('a cancelled trip allows no %s, with a standard or without (%#)', (category, standards) => {
  const trips = [trip({ cancelledAt: '2027-02-20T00:00:00Z', allowances: [] })];
  const reviewed = review([line(category, 200, march(1))], { trips, standards });
  expect(reviewed).toMatchObject({
    findings: [{ kind: 'allowance', category, limit: 0, value: 200 }],
    noStandard: [],
    spending: [{ categories: [{ category, spent: 200, allowance: 0 }] }],
  });
});

test('a fee on a cancelled trip is flagged, and is no stay in a night of another trip', () => {
  const trips = [trip({ cancelledAt: '2027-02-20T00:00:00Z' }), trip({ id: 'instead', number: 'TR-2' })];
  const fee = hotel(200, march(1));
  expect(review([fee], { trips })).toMatchObject({
    findings: [{ kind: 'allowance', limit: 0, value: 200 }],
    notices: [],
  });
  const others = [filed([fee], { tripId: 'trip' })];
  expect(review([hotel(1000, march(1), 2)], { trips, others, tripId: null })).toMatchObject({
    findings: [],
    spending: [{ tripId: 'instead', spent: 1000 }],
  });
});

const nightly = { beijing: 500, hangzhou: 400, guilin: 320 };
const anyCity = fc.constantFrom(...Object.keys(nightly));

/** A trip as the city of each of its nights, with its allowances worked out night by night. */
const anyPlan = fc
  .record({
    first: fc.integer({ min: 1, max: 6 }),
    nights: fc.array(anyCity, { minLength: 1, maxLength: 5 }),
  })
  .map(({ first, nights }) => ({
    first,
    nights,
    fields: {
      destinationCityId: nights[0],
      hotelRate: null,
      startDate: march(first),
      endDate: march(first + nights.length),
      stops: nights.flatMap((city, index) =>
        index > 0 && city !== nights[index - 1] ? stop(first + index, city) : [],
      ),
    },
    allowed: {
      hotel: nights.reduce((total, city) => total + nightly[city], 0),
      meal: 100 * (nights.length + 1),
      transport: 3000,
    },
  }));
const anyCategory = fc.constantFrom('hotel', 'meal', 'transport');
const anyPieces = fc.array(
  fc.record({ weight: fc.integer({ min: 1, max: 9 }), night: fc.nat(9), isLinked: fc.boolean() }),
  { minLength: 2, maxLength: 8 },
);

/** Cuts a bill into lines on the trip's own nights, which add up to it exactly. */
function cut(category, bill, pieces, { first, nights }) {
  const weights = pieces.reduce((total, { weight }) => total + weight, 0);
  const amounts = pieces.slice(1).map(({ weight }) => Math.floor((bill * weight) / weights));
  amounts.unshift(bill - amounts.reduce((total, amount) => total + amount));
  return pieces.map(({ night }, index) =>
    line(category, amounts[index], march(first + (night % nights.length))),
  );
}

/** Each line as a claim of its own, linked or not, as the server stores it. */
function claimsOf(lines, pieces) {
  return lines.map((entry, index) =>
    filed([{ ...entry, tripId: 'trip' }], { tripId: pieces[index].isLinked ? 'trip' : null }),
  );
}

test('a bill over the allowance is flagged however it is split over stops, lines and claims', () => {
  fc.assert(
    fc.property(anyPlan, anyCategory, anyPieces, fc.nat(7), (plan, category, pieces, earlier) => {
      const lines = cut(category, plan.allowed[category] + 1, pieces, plan);
      const others = claimsOf(lines.slice(0, earlier % lines.length), pieces);
      const setting = { trips: [trip(plan.fields)], others, tripId: pieces.at(-1).isLinked ? 'trip' : null };
      expect(review(lines.slice(others.length), setting).flagged).toContain(true);
    }),
    seeded,
  );
});

test('a night over its stop’s limit is flagged however it is split, and one at the limit never', () => {
  fc.assert(
    fc.property(anyPlan, anyPieces, fc.nat(9), fc.nat(1), (plan, pieces, night, excess) => {
      const bill = nightly[plan.nights[night % plan.nights.length]] + excess;
      const [last, ...earlier] = cut(
        'hotel',
        bill,
        pieces.map((piece) => ({ ...piece, night })),
        plan,
      );
      const setting = { trips: [trip(plan.fields)], others: claimsOf(earlier, pieces) };
      expect(review([last], setting).flagged).toEqual([excess > 0]);
    }),
    seeded,
  );
});

test('a change to any dates and cities hides nothing claimed before it, and counts nothing twice', () => {
  fc.assert(
    fc.property(
      anyPlan,
      anyPlan,
      anyCategory,
      anyPieces,
      fc.nat(1),
      fc.constantFrom('trip', 'change', null),
      (before, after, category, pieces, excess, tripId) => {
        const allowance = after.allowed[category];
        const others = claimsOf(cut(category, allowance + excess, pieces, before), pieces);
        const { findings } = reviewPlan(trip({ ...after.fields, replacesId: 'trip' }), {
          trips: [trip(before.fields)],
          others,
        });
        expect(findings).toMatchObject(excess ? [{ category, limit: allowance, value: allowance + 1 }] : []);

        const trips = [trip({ ...after.fields, id: 'change', formerIds: ['trip'] })];
        expect(review([line(category, 1, march(after.first))], { trips, others, tripId })).toMatchObject({
          flagged: [true],
          spending: [{ tripId: 'change', spent: allowance + excess + 1 }],
        });
      },
    ),
    seeded,
  );
});
