import { describe, expect, test } from 'vitest';
import { type ReceiptFacts, noFacts } from '../../src/contracts/readings';
import { expensesOf } from '../../src/rules/expenses';
import { proposeLine, proposeStay, proposeTrip } from '../../src/rules/receipts/proposals';
import { hotel, march, trip } from '../sample';

const sure = (value) => ({ value, isCertain: true });
const unsure = (value) => ({ value, isCertain: false });
const receipt = (facts: Partial<ReceiptFacts>): ReceiptFacts => ({ ...noFacts, ...facts });
const invoice = (total: number, invoiceNumber: string, more: Partial<ReceiptFacts> = {}) =>
  receipt({
    total,
    invoiceNumber,
    invoiceKeys: [invoiceNumber],
    date: march(2),
    currency: 'CNY',
    seller: 'Lakeside',
    category: 'meal',
    certain: ['date', 'total', 'currency', 'seller'],
    ...more,
  });

describe('a line', () => {
  test('takes what its receipt says, and what is certain stays so', () => {
    expect(proposeLine([invoice(98, 'A', { certain: ['total'] })], [])).toEqual({
      date: unsure(march(2)),
      amount: sure(98),
      currency: unsure('CNY'),
      category: 'meal',
      description: 'Lakeside',
    });
  });

  test('gets nothing from a receipt that says nothing', () => {
    expect(proposeLine([noFacts], [trip()])).toEqual({});
  });

  test('prefers the day of travel to the day of issue', () => {
    const ticket = invoice(553, 'A', { date: march(20), serviceDate: march(1) });
    expect(proposeLine([ticket], []).date).toEqual(sure(march(1)));
  });

  test('reads 03/02 as the day inside a trip, and else as the receipt’s country would', () => {
    const slip = receipt({ date: '2027-02-03', otherDate: march(2) });
    expect(proposeLine([slip], [trip()]).date).toEqual(unsure(march(2)));
    expect(proposeLine([slip], []).date).toEqual(unsure('2027-02-03'));
  });

  test.each([
    [
      'a misread photo and the XML of one invoice',
      [invoice(930, 'A', { certain: [] }), invoice(980, 'A')],
      sure(980),
    ],
    ['two fares of the same price', [invoice(20.1, 'A'), invoice(20.1, 'B')], unsure(40.2)],
    [
      'a hotel’s bill and its tax invoice',
      [invoice(900, 'A'), invoice(900, 'B', { seller: '湖畔' })],
      unsure(900),
    ],
    ['an invoice and a credit note', [invoice(900, 'A'), invoice(-300, 'B')], unsure(600)],
    ['receipts in two currencies', [invoice(900, 'A'), invoice(50, 'B', { currency: 'USD' })], unsure(900)],
    ['a credit note alone', [invoice(-300, 'A')], undefined],
    ['a total that no line can hold', [invoice(1e10, 'A')], undefined],
  ])('comes to the right amount for %s', (_name, receipts, amount) => {
    expect(proposeLine(receipts, []).amount).toEqual(amount);
  });
});

describe('the trip', () => {
  const trips = [trip(), trip({ id: 'next', startDate: march(3), endDate: march(6) })];

  test.each([
    [[1, 2, 20], 'trip'],
    [[2, 3], 'trip'],
    [[3, 5], 'next'],
    [[3], undefined],
    [[1, 5], undefined],
    [[1, 20, 21], undefined],
    [[], undefined],
  ])('of receipts from the days %j is %s', (days, id) => {
    expect(proposeTrip(days.map(march), trips)?.id).toBe(id);
  });
});

describe('a hotel invoice with no day of arrival, on a trip of 1 to 5 March', () => {
  const long = trip({ endDate: march(5) });
  const stayFor = (issued: number, nights?: number, claimed: ReturnType<typeof hotel>[] = []) =>
    proposeStay(
      { date: sure(march(issued)), nights: nights ? sure(nights) : undefined },
      long,
      expensesOf({ tripId: long.id, lines: claimed }, [long], null),
    );

  test('is certain when its nights are the trip’s', () => {
    expect(stayFor(20, 4)).toEqual({ date: sure(march(1)), nights: sure(4) });
  });

  test('ends on the day that it was issued', () => {
    expect(stayFor(5, 1)).toEqual({ date: unsure(march(4)), nights: sure(1) });
    expect(stayFor(3)).toEqual({ date: unsure(march(1)), nights: unsure(2) });
  });

  test('takes only nights that are unclaimed', () => {
    expect(stayFor(20, undefined, [hotel(500, march(1))])).toEqual({
      date: unsure(march(2)),
      nights: unsure(3),
    });
  });

  test('counts back from its date when there is no trip', () => {
    expect(proposeStay({ date: sure(march(9)), nights: sure(2) }, undefined, [])).toEqual({
      date: unsure(march(7)),
      nights: sure(2),
    });
  });
});
