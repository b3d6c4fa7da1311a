import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { apportion, claimTotal } from '../../src/money';
import { amountWithinStandard, approvedTotal, describeReductions } from '../../src/rules/approval/reductions';
import { type Setting, filed, hotel, line, march, meal, review, seeded, stop, trip } from '../sample';

/** What "Reduce to the standard" leaves of each line, when it is the first to be reduced. */
function offers(lines, setting?: Setting, reductions = []) {
  const claim = { lines, findings: review(lines, setting).findings };
  return lines.map((each) => amountWithinStandard(claim, each, reductions));
}

describe('reducing to the standard', () => {
  test('takes the excess of every night: 1,300 for two nights at 500 leaves 1,000', () => {
    expect(offers([hotel(1300, march(1), 2), meal(96, march(1))])).toEqual([1000, null]);
  });

  test('loses no cent to a night’s share that does not divide', () => {
    const setting = { trips: [trip({ endDate: march(4) })] };
    expect([1600, 1700].flatMap((amount) => offers([hotel(amount, march(1), 3)], setting))).toEqual([
      1500, 1500,
    ]);
  });

  test('takes only the nights that are over, on a trip with stops', () => {
    const trips = [trip({ endDate: march(5), stops: [stop(3, 'hangzhou')] })];
    expect(offers([hotel(1920, march(1), 4)], { trips })).toEqual([1760]);
  });

  test('rounds down in the line’s currency', () => {
    const stay = { nights: 2, currency: 'USD' };
    expect(offers([line('hotel', 200, march(1), { ...stay, fxRate: 7.1 })])).toEqual([140.84]);
    expect(offers([line('hotel', 200, march(1), { ...stay, chargedAmount: 1500 })])).toEqual([133.33]);
  });

  test('takes a trip’s excess from the line that was blamed', () => {
    const fares = [1900, 1300, 42, 35].map((amount) => line('transport', amount, march(1)));
    expect(offers(fares)).toEqual([1623, null, null, null]);
  });

  test('takes an excess that lines share only once', () => {
    const [lunch, dinner] = [meal(30, march(1)), meal(120, march(1))];
    const setting = { tripId: null, trips: [], cityId: 'beijing' };
    expect(offers([lunch, dinner], setting)).toEqual([0, 70]);
    expect(offers([lunch, dinner], setting, [{ lineId: lunch.id, amount: 0 }])).toEqual([null, 100]);
    expect(offers([lunch, dinner], setting, [{ lineId: dinner.id, amount: 70 }])).toEqual([null, null]);
  });

  test('counts what other claims have spent, and stops at 0', () => {
    const others = [filed([hotel(1200, march(1), 2)], { tripId: 'trip' })];
    expect(offers([hotel(300, march(1))], { others })).toEqual([0]);
  });

  test('leaves a stay that the rules then pass', () => {
    const rate = fc.integer({ min: 100, max: 90_000 }).map((value) => value / 10_000);
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 1e8 }),
        fc.integer({ min: 1, max: 7 }),
        rate,
        (cents, nights, fxRate) => {
          const setting = { trips: [trip({ endDate: march(8) })] };
          const stay = line('hotel', cents / 100, march(1), { nights, currency: 'USD', fxRate });
          const amount = offers([stay], setting)[0] ?? stay.amount;
          expect(review([{ ...stay, amount }], setting).findings).toEqual([]);
          if (amount < stay.amount) expect((amount + 0.011) * fxRate).toBeGreaterThan(500 * nights);
        },
      ),
      seeded,
    );
  });
});

test('no line and no total is approved above what was claimed, however the rounding fell', () => {
  const priced = fc.record({ cents: fc.integer({ min: 1, max: 3000 }), cut: fc.nat(2) });
  fc.assert(
    fc.property(
      fc.array(priced, { minLength: 1, maxLength: 12 }),
      fc.constantFrom(0.0052, 0.047, 7.1),
      (given, fxRate) => {
        const lines = given.map(({ cents }) =>
          line('meal', cents / 100, march(1), { currency: 'JPY', fxRate }),
        );
        const asked = given.flatMap(({ cents, cut }, index) =>
          cut ? { lineId: lines[index].id, amount: Math.max(cents - cut, 0) / 100, reason: 'Personal' } : [],
        );
        const reductions = describeReductions(lines, asked);
        for (const { line, baseAmount } of reductions)
          expect(baseAmount).toBeLessThanOrEqual(apportion(lines)[line - 1]);
        expect(approvedTotal(lines, reductions)).toBeLessThanOrEqual(claimTotal(lines));
      },
    ),
    seeded,
  );
});
