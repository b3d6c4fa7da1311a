import { expect, test } from 'vitest';
import { Unreadable } from '../../src/services/imports/cells/readers';
import { day, period, time } from '../../src/services/imports/cells/dates';
import { amount, indicatorValue } from '../../src/services/imports/cells/values';

const readers = { day, period, amount, indicatorValue };

test.each([
  ['day', '2027/3/1', '2027-03-01'],
  ['day', '2027年3月1日', '2027-03-01'],
  ['day', '13/03/2027', '2027-03-13'],
  ['day', '1 Mar 2027', '2027-03-01'],
  ['period', '2027年3月', '2027-03'],
  ['period', '2027-03-01', '2027-03'],
  ['day', '1-Mar-27', '2027-03-01'],
  ['day', '2027/3/1 12:00:00 AM', '2027-03-01'],
  ['period', 'Jan-27', '2027-01'],
  ['period', 'Q1 2027', '2027-Q1'],
  ['amount', '1,200.00', 1200],
  ['amount', '¥６５０．５', 650.5],
  ['indicatorValue', '(1,200)', -1200],
  ['indicatorValue', '120000-', -120000],
  ['indicatorValue', '12.5%', 12.5],
])('the %s %s is %s', (kind, text, value) => expect(readers[kind](text)).toBe(value));

test.each([
  ['day', '03/04/2027'],
  ['day', '2027-02-30'],
  ['day', '1/3/27'],
  ['period', '2027.1'],
  ['period', 'Jan-7'],
  ['period', '01-27'],
  ['amount', '12,5'],
  ['amount', '1.200'],
  ['amount', '¥1.200'],
  ['amount', '0'],
  ['indicatorValue', '1.23E+11'],
  ['amount', '10000000000'],
])('the %s %s is refused', (kind, text) => expect(readers[kind](text)).toBeInstanceOf(Unreadable));

test.each([
  ['2027-02-28 9:00 AM', '09:00:00'],
  ['2027-02-28 12:30 am', '00:30:00'],
  ['Feb 28, 2027, 12:05:09 PM', '12:05:09'],
  ['2027/2/28 下午3:00', '15:00:00'],
  ['2027年2月28日上午9:00', '09:00:00'],
  ['2027-02-28T18:00', '18:00:00'],
])('%s is at %s', (text, at) => expect(time(text)).toEqual({ local: `2027-02-28T${at}`, offset: null }));

test.each([
  ['amount', '5.000', /point between thousands/],
  ['indicatorValue', '4.810.000', /point between thousands/],
  ['day', '46023', /format the column as dates/],
])('the %s %s is refused with its likely cause', (kind, text, cause) => {
  expect(readers[kind](text).cause).toMatch(cause);
});
