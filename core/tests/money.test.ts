import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { amountSchema, currencySchema, rateSchema } from '../src/contracts/primitives';
import { apportion, claimTotal, difference, formatMoney } from '../src/money';
import { seeded } from './sample';

const priced = (...pairs: number[][]) => pairs.map(([amount, fxRate]) => ({ amount, fxRate }));

describe('a claim total', () => {
  test.each([
    ['rounds a half away from zero', priced([2.01, 0.5]), 1.01],
    ['adds currencies in the base currency', priced([100, 1], [50, 7.2]), 460],
    ['keeps every place of a rate', priced([1_000_000, 0.000763359]), 763.36],
    ['is rounded once, at the end', priced([0.01, 0.5], [0.01, 0.5], [0.01, 0.5]), 0.02],
    ['has no floating-point error', priced([0.1, 1], [0.2, 1]), 0.3],
    ['is exact at the largest amount', priced([9_999_999_999.98, 1], [0.01, 1]), 9_999_999_999.99],
    ['is exact at the smallest rate', priced([9_950_000_000, 0.0000000001]), 1],
  ])('%s', (_, lines, total) => expect(claimTotal(lines)).toBe(total));

  test('counts nothing for a line that has no amount or no rate yet', () => {
    const unfinished = [
      { amount: null, fxRate: 1 },
      { amount: 9, fxRate: null },
    ];
    expect(claimTotal([...unfinished, { amount: 5, fxRate: 1 }])).toBe(5);
  });
});

test('an excess is exact to the cent', () => expect(difference(500.01, 500)).toBe(0.01));

test("the largest line absorbs an export's rounding difference", () => {
  expect(apportion(priced([2.01, 0.5], [20.01, 0.5], [4.01, 0.5]))).toEqual([1.01, 10, 2.01]);
  expect(apportion(priced([0.01, 0.5], [0.01, 0.5], [0.01, 0.5]))).toEqual([0, 0.01, 0.01]);
});

test('three dollar lines at 7.1 add up to 427.07', () => {
  expect(apportion(priced([10.05, 7.1], [20.05, 7.1], [30.05, 7.1]))).toEqual([71.36, 142.36, 213.35]);
});

test('no line goes below zero, however many were rounded up', () => {
  const halfCents = priced(...Array(6).fill([0.01, 0.5]));
  expect(apportion(halfCents)).toEqual([0, 0, 0, 0.01, 0.01, 0.01]);
});

test('money is written with its currency and cents', () => {
  expect(formatMoney(1280.5, 'CNY')).toBe('CNY\u00a01,280.50');
});

describe('any lines', () => {
  const anyLines = fc.array(fc.record({ cents: fc.bigInt(1n, 10n ** 9n), rate: fc.bigInt(1n, 10n ** 11n) }), {
    minLength: 1,
    maxLength: 40,
  });
  const typed = (lines) =>
    lines.map(({ cents, rate }) => ({ amount: Number(`${cents}e-2`), fxRate: Number(`${rate}e-10`) }));
  const exactCents = (lines) =>
    Number((lines.reduce((all, { cents, rate }) => all + cents * rate, 0n) + 5n * 10n ** 9n) / 10n ** 10n);

  test('total what whole-number arithmetic says', () => {
    fc.assert(
      fc.property(anyLines, (lines) => claimTotal(typed(lines)) === exactCents(lines) / 100),
      seeded,
    );
  });

  test('are apportioned so that they add up to the total, with one line at most moved', () => {
    fc.assert(
      fc.property(anyLines, (lines) => {
        const cents = apportion(typed(lines)).map((amount) => Math.round(amount * 100));
        expect(cents.reduce((a, b) => a + b)).toBe(exactCents(lines));
        expect(cents.filter((value, at) => value !== exactCents([lines[at]])).length).toBeLessThan(2);
      }),
      seeded,
    );
  });
});

describe('the contracts', () => {
  const accepted = (schema, values) => values.filter((value) => schema.safeParse(value).success);

  test('take an amount above 0 and under 10^10, with 2 decimal places', () => {
    const amounts = [-1, 0, 0.001, 0.01, 1.005, 9_999_999_999.99, 1e10, NaN, '5'];
    expect(accepted(amountSchema, amounts)).toEqual([0.01, 9_999_999_999.99]);
  });

  test('take a rate above 0 with up to 10 decimal places', () => {
    expect(accepted(rateSchema, [0, 1e-11, 1e-10, 7.1234567891, 7.12345678912])).toEqual([
      1e-10, 7.1234567891,
    ]);
  });

  test('take only ISO 4217 currencies', () => {
    expect(accepted(currencySchema, ['CNY', 'USD', 'RMB', 'ABC', ''])).toEqual(['CNY', 'USD']);
  });
});

test("a card's charge takes none of the rounding, though it is the largest line", () => {
  const converted = [10.05, 20.05, 30.05].map((amount) => ({ amount, fxRate: 7.1 }));
  const charged = { amount: 100, fxRate: null, chargedAmount: 713.37 };
  expect(apportion([charged, ...converted])).toEqual([713.37, 71.36, 142.36, 213.35]);
});
