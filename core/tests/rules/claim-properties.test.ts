import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Line } from '../../src/contracts/fields';
import { filed, line, march, review, seeded, trip } from '../sample';

const trips = [
  trip({ startDate: march(2), endDate: march(4) }),
  trip({ id: 'next', destinationCityId: 'hangzhou', startDate: march(4), endDate: march(5) }),
];
const tiers = { beijing: 1, hangzhou: 2, guilin: 3 };
const dearest = { hotel: 900, meal: 160, other: 130, transport: 2400, entertainment: 500 };

const anyLine = fc
  .record({
    category: fc.constantFrom('hotel', 'hotel', 'meal', 'meal', 'other', 'transport', 'entertainment'),
    twentieths: fc.integer({ min: 1, max: 20 }),
    cent: fc.constantFrom(0, 0, 1),
    day: fc.integer({ min: 1, max: 7 }),
    nights: fc.integer({ min: 1, max: 4 }),
    foreign: fc.constantFrom({}, {}, { currency: 'USD', fxRate: 0.5 }, { currency: 'EUR', fxRate: 1.237 }),
  })
  .map(({ category, twentieths, cent, day, nights, foreign }) =>
    line(category, (dearest[category] * twentieths * 5 + cent) / 100, march(day), { nights, ...foreign }),
  );
const anyLines = fc.array(anyLine, { minLength: 1, maxLength: 12, size: 'max' });
const anyLink = fc.constantFrom(null, null, 'trip', 'next');
const anySetting = fc.record({
  trips: fc.constant(trips),
  tripId: anyLink,
  cityId: fc.constantFrom(null, 'beijing', 'guilin'),
  others: fc.array(
    fc.tuple(fc.array(anyLine, { maxLength: 4 }), anyLink).map(([lines, tripId]) => filed(lines, { tripId })),
    { maxLength: 2 },
  ),
});

/** The rules read literally, in whole numbers, one night at a time. Shares no code with the product. */
function flaggedByTheBook(lines: Line[], { tripId, cityId, others }) {
  // Twelve divides by any number of nights above, and a rate has three places.
  const unitsPerCent = 12_000;
  const place = (link) => (entry) => ({
    ...entry,
    units: Math.round(entry.amount * 100) * Math.round(entry.fxRate * 1000) * 12,
    day: Number(entry.date.slice(-2)),
    trip: trips.find((t) =>
      link
        ? t.id === link
        : t.startDate <= entry.date &&
          (entry.category === 'hotel' ? entry.date < t.endDate : entry.date <= t.endDate),
    ),
  });
  const own = lines.map(place(tripId));
  const all = [...own, ...others.flatMap((claim) => claim.lines.map(place(claim.tripId)))];
  const over = (entries, limit, share = (entry) => entry.units) =>
    Math.floor(entries.reduce((total, entry) => total + share(entry), 0) / unitsPerCent + 0.5) > limit * 100;

  return own.map((subject) => {
    const { category, trip: on } = subject;
    if (category === 'entertainment') return false;
    const tier = tiers[on?.destinationCityId ?? cityId] ?? 3;
    const limit = { hotel: [500, 400, 320][tier - 1], meal: 100, other: 80, transport: 3000 }[category];
    const alike = all.filter((entry) => entry.category === category);
    const peers = alike.filter((entry) => entry.trip === on);
    const goesFirst = (entry) =>
      entry.units === subject.units
        ? entry.date + entry.id > subject.date + subject.id
        : entry.units > subject.units;
    if (category === 'transport')
      return over(
        peers.filter((entry) => !(own.includes(entry) && goesFirst(entry))),
        limit,
      );
    const sleepers = (night) => alike.filter(({ day, nights }) => day <= night && night < day + nights);
    const isDear = ({ day, nights }) =>
      category === 'hotel'
        ? [...Array(nights).keys()].some((n) => over(sleepers(day + n), limit, (e) => e.units / e.nights))
        : over(
            peers.filter((entry) => entry.day === day),
            limit,
          );
    if (!on || (category === 'hotel' && isDear(subject))) return isDear(subject);
    const tripNights = on.id === 'trip' ? 2 : 1;
    const allowance = limit * (category === 'hotel' ? tripNights : tripNights + 1);
    const rest = peers.filter((entry) => !(own.includes(entry) && isDear(entry)));
    return over(peers, allowance) && (isDear(subject) || over(rest, allowance));
  });
}

const thorough = { ...seeded, numRuns: 2000 };
const categoriesOver = (...args: Parameters<typeof review>) =>
  review(...args).findings.map(({ category }) => category);

test('the flagged lines are those that a literal reading of the rules flags', () => {
  const seen = { true: 0, false: 0 };
  fc.assert(
    fc.property(anyLines, anySetting, (lines, setting) => {
      const { flagged } = review(lines, setting);
      expect(flagged).toEqual(flaggedByTheBook(lines, setting));
      for (const outcome of flagged) seen[`${outcome}`]++;
    }),
    thorough,
  );
  expect(Math.min(seen.true, seen.false)).toBeGreaterThan(2000);
});

test('reordering lines changes neither the total nor which lines are flagged', () => {
  const shuffled = anyLines.chain((lines) =>
    fc.tuple(fc.constant(lines), fc.shuffledSubarray(lines, { minLength: lines.length })),
  );
  fc.assert(
    fc.property(shuffled, anySetting, ([lines, reordered], setting) => {
      const [before, after] = [review(lines, setting), review(reordered, setting)];
      expect(after.total).toBe(before.total);
      expect(lines.map((entry) => after.flagged[reordered.indexOf(entry)])).toEqual(before.flagged);
    }),
    seeded,
  );
});

test('splitting each line in two changes no finding but for the lines that it names', () => {
  fc.assert(
    fc.property(anyLines, anySetting, fc.nat(), (lines, setting, cut) => {
      const parts = lines.flatMap((whole) => {
        const cents = Math.round(whole.amount * 100);
        const first = 1 + (cut % (cents - 1));
        return [first, cents - first].map((part, at) => ({
          ...whole,
          id: `${whole.id}.${at}`,
          amount: part / 100,
        }));
      });
      const [split, whole] = [review(parts, setting), review(lines, setting)];
      const excesses = ({ findings }) => findings.map((finding) => ({ ...finding, lines: [] }));
      expect(excesses(split)).toEqual(excesses(whole));
      // Fares are blamed largest first, so a part may take another's place.
      const exceptFares = (flags) => flags.filter((_, at) => parts[at].category !== 'transport');
      expect(exceptFares(split.flagged)).toEqual(exceptFares(whole.flagged.flatMap((is) => [is, is])));
    }),
    seeded,
  );
});

test('splitting lines over claims, submitted one after another, never hides an excess', () => {
  const shares = fc.array(fc.nat(3), { minLength: 12, maxLength: 12 });
  // One tier throughout, so that a night has one limit whichever line is checked against it.
  const inBeijing = anySetting.map((setting) => ({
    ...setting,
    cityId: 'beijing',
    trips: trips.map((each) => ({ ...each, destinationCityId: 'beijing' })),
  }));
  fc.assert(
    fc.property(anyLines, inBeijing, shares, (lines, setting, claimOf) => {
      const others = [...setting.others];
      const caught = [0, 1, 2, 3].flatMap((claim) => {
        const part = lines.filter((_, at) => claimOf[at] === claim);
        const found = categoriesOver(part, { ...setting, others });
        others.push(filed(part, { tripId: setting.tripId }));
        return found;
      });
      expect(caught).toEqual(expect.arrayContaining(categoriesOver(lines, setting)));
    }),
    thorough,
  );
});

test('leaving the city out never helps', () => {
  fc.assert(
    fc.property(anyLines, anySetting, (lines, setting) => {
      const without = review(lines, { ...setting, cityId: null }).flagged;
      expect(review(lines, setting).flagged.filter((is, at) => is && !without[at])).toEqual([]);
    }),
    seeded,
  );
});

test('every finding is over its limit and names a line of this claim', () => {
  fc.assert(
    fc.property(anyLines, anySetting, (lines, setting) => {
      for (const finding of review(lines, setting).findings) {
        expect(finding.value).toBeGreaterThan(finding.limit);
        expect(finding.lines).not.toEqual([]);
        expect(lines.map(({ id }) => id)).toEqual(expect.arrayContaining(finding.lines));
      }
    }),
    seeded,
  );
});
