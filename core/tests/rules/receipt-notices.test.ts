import { expect, test } from 'vitest';
import { checkLines, receiptNotices, withoutRepeats } from '../../src/rules/receipts/receipt-notices';

const file = (id: string, total: number, reading = {}) => ({
  id,
  reading: { total, currency: 'CNY', certain: ['total' as const], invoiceKeys: [id], ...reading },
});
const files = [
  file('a', 100),
  file('b', 1000),
  file('c', 10),
  file('tenth', 0.3),
  file('copy', 0, { total: null, certain: [], invoiceKeys: ['a'] }),
  file('altered', 700, { invoiceKeys: ['a'] }),
  file('unsure', 100, { certain: [] }),
  file('unsure-copy', 100, { certain: [], invoiceKeys: ['unsure'] }),
  file('dollars', 100, { currency: 'USD' }),
  file('merged', 10, { certain: [], furtherInvoiceKeys: ['a', 'b'] }),
  ...[1, 2].flatMap((day) => [
    file(`bill${day}`, 500, {
      category: 'hotel',
      serviceDate: `2027-03-0${day}`,
      date: `2027-03-0${day + 1}`,
    }),
    file(`fapiao${day}`, 500, {
      category: 'hotel',
      invoiceNumber: `2733200000001234567${day}`,
      date: '2027-03-09',
    }),
  ]),
  { id: 'once', sha256: 'same' },
  { id: 'twice', sha256: 'same' },
];

/** `100 a b, 20 a` is two lines, numbered from 1, each with its amount and files. */
const linesOf = (text: string) =>
  text.split(', ').map((line, index) => {
    const [amount, ...receiptFileIds] = line.split(' ');
    return { id: String(index + 1), amount: Number(amount), currency: 'CNY', receiptFileIds };
  });

test.each([
  ['100.01 a', 'amountOverReceipt 1 100.01>100'],
  ['1100 a b', ''],
  ['1101 a b', 'amountOverReceipt 1 1101>1100'],
  ['0.1 tenth, 0.2 tenth', ''],
  ['200 a copy', 'amountOverReceipt 1 200>100'],
  ['700 altered a', 'amountOverReceipt 1 700>100'],
  ['500 a unread', ''],
  ['500 unsure', ''],
  ['500 dollars', ''],
  ['60 a, 40 copy', ''],
  ['1110 merged, 10 c', ''],
  ['1110 merged a b', ''],
  ['1110 merged, 10 c, 100 a', 'duplicateReceipt 1,3'],
  ['10 merged, 1100 merged', 'duplicateReceipt 1,2'],
  ['500 bill1 fapiao1', ''],
  ['1000 bill1 fapiao1', 'amountOverReceipt 1 1000>500'],
  ['500 bill1, 500 fapiao1', 'amountOverReceipt 1,2 1000>500'],
  ['500 bill1 fapiao1, 500 bill2 fapiao2', ''],
  ['500 fapiao1, 500 fapiao2', ''],
  ['60 a, 41 copy', 'amountOverReceipt 1,2 101>100'],
  ['60 a, 41 a', 'amountOverReceipt 1,2 101>100; duplicateReceipt 1,2'],
  ['1 unsure, 1 unsure-copy', 'duplicateReceipt 1,2'],
  ['1 once, 5 b, 1 twice', 'duplicateReceipt 1,3'],
  ['1 dollars, 1 dollars', 'duplicateReceipt 1,2'],
  ['1000 a b, 100 a', 'duplicateReceipt 1,2'],
  ['100 a b, 1000 a', 'amountOverReceipt 2 1000>100; duplicateReceipt 1,2'],
  ['600 a b, 600 b c', 'amountOverReceipt 1,2 1200>1110; duplicateReceipt 1,2'],
])('lines of %s give “%s”', (lines, expected) => {
  const said = receiptNotices(linesOf(lines), files).map(
    ({ kind, lines, value, limit }) => `${kind} ${lines}${value ? ` ${value}>${limit}` : ''}`,
  );
  expect(said.join('; ')).toBe(expected);
});

test('a line agrees only with certain totals, alone or with the lines that share them', () => {
  const checks = checkLines(linesOf('60 a copy, 40 a, 999 b, 11 c, 100 unsure'), files);
  expect(
    [...checks.values()].map(({ result, isShared, readings }) => [result, isShared, readings.length]),
  ).toEqual([
    ['agrees', true, 1],
    ['agrees', true, 1],
    [null, false, 1],
    ['over', false, 1],
    [null, false, 1],
  ]);
});

test('a duplicateReceipt is left out only where another notice covers its lines and claim', () => {
  const invoice = { kind: 'duplicateInvoice' as const, lines: ['1'], number: 'EX-1' };
  const receipt = (lines: string[], number?: string) => ({
    kind: 'duplicateReceipt' as const,
    lines,
    number,
  });
  const others = [receipt(['1', '2'], 'EX-1'), receipt(['1'], 'EX-2'), receipt(['1'])];
  expect(withoutRepeats([invoice, receipt(['1'], 'EX-1'), ...others])).toEqual([invoice, ...others]);
});
