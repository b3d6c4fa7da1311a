import { expect, test } from 'vitest';
import { Unreadable } from '../../src/services/imports/cells';
import { day, period } from '../../src/services/imports/date-cells';
import { amount, indicatorValue } from '../../src/services/imports/values';

const readers = { day, period, amount, indicatorValue };

test.each([
  ['day', '2027/3/1', '2027-03-01'],
  ['day', '2027年3月1日', '2027-03-01'],
  ['day', '13/03/2027', '2027-03-13'],
  ['day', '1 Mar 2027', '2027-03-01'],
  ['period', '2027年3月', '2027-03'],
  ['period', '2027-03-01', '2027-03'],
  ['period', 'Q1 2027', '2027-Q1'],
  ['amount', '1,200.00', 1200],
  ['amount', '¥６５０．５', 650.5],
  ['indicatorValue', '(1,200)', -1200],
  ['indicatorValue', '12.5%', 12.5],
])('the %s %s is %s', (kind, text, value) => expect(readers[kind](text)).toBe(value));

test.each([
  ['day', '03/04/2027'],
  ['day', '2027-02-30'],
  ['day', '1/3/27'],
  ['period', '2027.1'],
  ['amount', '12,5'],
  ['amount', '1.200'],
  ['amount', '¥1.200'],
  ['amount', '0'],
  ['indicatorValue', '1.23E+11'],
  ['amount', '10000000000'],
])('the %s %s is refused', (kind, text) => expect(readers[kind](text)).toBeInstanceOf(Unreadable));
