import fc from 'fast-check';
import { expect, test } from 'vitest';
import { currencyNamedIn, parseAmount, parseDecimal, parseNights, parseRate } from '../src/typed-numbers';
import { seeded } from './sample';

test.each([
  ['1,280.50', 1280.5],
  ['¥650', 650],
  ['６５０．５', 650.5],
  ['  650  ', 650],
  ['\u3000￥ １，２８０。５\u00a0', 1280.5],
  ['650  元', 650],
  ['US$12', 12],
  ['1\u202f280.50', 1280.5],
  ['1,234,567', 1_234_567],
  ['.5', 0.5],
  ['650.', 650],
  ['9,999,999,999.99', 9_999_999_999.99],
])('an amount typed as "%s" is %d', (typed, value) => expect(parseAmount(typed)).toEqual({ value }));

test.each([
  ['12,5', 'ambiguousComma'],
  ['12,50', 'ambiguousComma'],
  ['0,500', 'ambiguousComma'],
  ['1.280,50', 'ambiguousComma'],
  ['1,2345', 'ambiguousComma'],
  ['12.345', 'tooManyDecimals'],
  ['1.280', 'tooManyDecimals'],
  ['0', 'notPositive'],
  ['-5', 'notPositive'],
  ['¥-5', 'notPositive'],
  ['10,000,000,000', 'tooLarge'],
  ['1e3', 'notANumber'],
  ['0x10', 'notANumber'],
  ['10²', 'notANumber'],
  ['1.2.3', 'notANumber'],
  ['12 5', 'notANumber'],
  ['5-', 'notANumber'],
  ['¥', 'notANumber'],
  ['.', 'notANumber'],
])('an amount typed as "%s" gets the message %s, never a guess', (typed, code) => {
  expect(parseAmount(typed)).toEqual({ fault: expect.objectContaining({ code }) });
});

test('an empty field is no fault', () => expect(parseAmount(' ')).toEqual({ value: null }));

test('a rate has up to 10 decimal places', () => {
  expect(parseRate('0.0007633591')).toEqual({ value: 0.0007633591 });
  expect(parseRate('0.00076335912')).toEqual({ fault: { code: 'tooManyDecimals', limit: 10 } });
});

test('nights are a whole number from 1 to 366', () => {
  expect(['1', '３６６'].map((typed) => parseNights(typed).value)).toEqual([1, 366]);
  expect(['0', '1.5', '367'].map((typed) => parseNights(typed).fault?.code)).toEqual([
    'notPositive',
    'notWhole',
    'tooLarge',
  ]);
  expect(parseNights('367').fault?.limit).toBe(366);
});

test('a signed figure keeps its sign, and zero has none', () => {
  expect(['-120,000', '−5.5', '-0'].map((typed) => parseDecimal(typed, 2).value)).toEqual([
    -120_000, -5.5, 0,
  ]);
});

test('any amount reads back the same, plain, grouped or full-width', () => {
  const widen = (text: string) => text.replace(/./g, (c) => String.fromCharCode(c.charCodeAt(0) + 0xfee0));
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 999_999_999_999 }), (cents) => {
      const value = cents / 100;
      const grouped = value.toLocaleString('en-US', { minimumFractionDigits: 2 });
      for (const typed of [value.toFixed(2), grouped, widen(grouped)])
        expect(parseAmount(typed)).toEqual({ value });
    }),
    seeded,
  );
});

test.each([
  ['12,5', 12.5],
  ['1.280,50', 1280.5],
  ['1 280,50 €', 1280.5],
  ['1.280', 1280],
  [',5', 0.5],
  ['12.50', 12.5],
  ['1,280.50', 1280.5],
])('where the decimal mark is a comma, an amount typed as "%s" is %d', (typed, value) => {
  expect(parseAmount(typed, ',')).toEqual({ value });
});

test('where the decimal mark is a comma, 1,280 is not taken for a thousand', () => {
  expect(parseAmount('1,280', ',').fault?.code).toBe('tooManyDecimals');
});

test.each([
  ['7,125', '.', { fault: { code: 'commaInRate' } }],
  ['７，１２５', '.', { fault: { code: 'commaInRate' } }],
  ['7.125', '.', { value: 7.125 }],
  ['16,250.5', '.', { value: 16_250.5 }],
  ['7,125', ',', { value: 7.125 }],
  ['7.125', ',', { fault: { code: 'pointInRate' } }],
  ['0.125', ',', { value: 0.125 }],
  ['7.2098', ',', { value: 7.2098 }],
] as const)('a rate typed as "%s" where the mark is "%s" gives %j', (typed, mark, parsed) => {
  expect(parseRate(typed, mark)).toEqual(parsed);
});

test.each([
  ['US$50', 'USD', 'USD'],
  ['€50', 'EUR', 'EUR'],
  ['50 eur', 'EUR', 'EUR'],
  ['$50 SGD', 'SGD', 'SGD'],
  ['50美元', 'USD', 'USD'],
  ['$50', 'HKD', undefined],
])('"%s" is 50 in a %s field and refused in a CNY one', (typed, currency, named) => {
  expect(parseAmount(typed, '.', currency)).toEqual({ value: 50 });
  expect(parseAmount(typed, '.', 'CNY')).toEqual({ fault: { code: 'otherCurrency' } });
  expect(currencyNamedIn(typed)).toBe(named);
});

test('¥ is at home in CNY and JPY, and names neither', () => {
  expect(['CNY', 'JPY', 'USD'].map((currency) => parseAmount('¥50', '.', currency).value)).toEqual([
    50,
    50,
    undefined,
  ]);
  expect(currencyNamedIn('¥50')).toBeUndefined();
});
