import { describe, expect, test } from 'vitest';
import { countedExpenses, unclaimedStay } from '../../src/rules/expenses';
import { filed, hotel, line, march, meal, review, trip } from '../sample';

describe('notices', () => {
  test('overEstimate comes when all spending on the trip is more than its estimate, and does not block', () => {
    const others = [filed([line('entertainment', 3950, march(1))])];
    expect(review([meal(50, march(2))], { others }).notices).toEqual([]);
    expect(review([meal(50.01, march(2))], { others })).toMatchObject({
      notices: [{ kind: 'overEstimate', limit: 4000, value: 4000.01, number: 'TR-1' }],
      errors: [],
    });
  });

  test.each(['trip', null])("overlappingTrip shows on the trip's claims (link: %s)", (tripId) => {
    const other = trip({ id: 'other', number: 'TR-2', status: 'pending', startDate: march(2) });
    expect(review([meal(50, march(1))], { trips: [trip(), other], tripId }).notices).toEqual([
      { kind: 'overlappingTrip', number: 'TR-2' },
    ]);
  });

  test('dateOutsideTrip names the linked lines dated before or after the trip', () => {
    const lines = ['2027-02-28', march(1), march(3), march(4)].map((date) => meal(10, date));
    expect(review(lines)).toMatchObject({
      notices: [{ kind: 'dateOutsideTrip', lines: [lines[0].id, lines[3].id] }],
      errors: [],
    });
    expect(review(lines, { tripId: null }).notices).toEqual([]);
  });

  test('futureDate names the lines dated after today, or after tomorrow on a trip or abroad', () => {
    const lines = [1, 2, 3].map((day) => meal(10, march(day)));
    const abroad = [2, 3].map((day) => line('meal', 10, march(day), { currency: 'USD', fxRate: 1 }));
    const inFuture = (some, setting) =>
      review(some, { today: march(1), ...setting }).notices.find(({ kind }) => kind === 'futureDate').lines;
    const noTrip = { tripId: null, trips: [] };
    expect(inFuture(lines, noTrip)).toEqual([lines[1].id, lines[2].id]);
    expect(inFuture(lines, {})).toEqual([lines[2].id]);
    expect(inFuture(abroad, noTrip)).toEqual([abroad[1].id]);
  });

  test('duplicateLine needs the same date, category, amount and currency', () => {
    const lines = [
      meal(10, march(1)),
      meal(10, march(2)),
      meal(11, march(1)),
      line('other', 10, march(1)),
      line('meal', 10, march(1), { currency: 'USD', fxRate: 1 }),
      meal(10, march(1)),
    ];
    expect(review(lines)).toMatchObject({
      notices: [{ kind: 'duplicateLine', lines: [lines[0].id, lines[5].id] }],
      errors: [],
    });
  });

  test('duplicateLine names the other claim', () => {
    const lunch = meal(10, march(1));
    const others = [filed([meal(10, march(1)), meal(7, march(2)), meal(7, march(2))], { number: 'EX-7' })];
    expect(review([lunch], { others }).notices).toEqual([
      { kind: 'duplicateLine', lines: [lunch.id], number: 'EX-7' },
    ]);
  });
});

describe("a trip's spending", () => {
  test('sets this claim and the others against each allowance and the estimate', () => {
    const earlier = filed([hotel(900, march(1), 2), meal(40, march(1)), meal(99, march(20))]);
    const lines = [meal(60, march(2)), line('entertainment', 200, march(2))];
    expect(review(lines, { others: [earlier] }).spending).toMatchObject([
      {
        estimate: 4000,
        spent: 1200,
        categories: [
          { category: 'hotel', spent: 900, allowance: 1000 },
          { category: 'transport', spent: 0, allowance: 3000 },
          { category: 'meal', spent: 100, allowance: 300 },
          { category: 'other', spent: 0, allowance: 240 },
          { category: 'entertainment', spent: 200, allowance: null },
        ],
        claims: [{ id: earlier.id, spent: 940 }],
      },
    ]);
  });

  test('shows as soon as the claim is linked', () =>
    expect(review([]).spending).toMatchObject([{ spent: 0 }]));

  test.each([
    [[], { date: march(1), nights: 5 }],
    [[hotel(1, march(1), 2)], { date: march(3), nights: 3 }],
    [[hotel(1, march(3))], { date: march(1), nights: 2 }],
    [[hotel(1, '2027-02-27', 3), meal(1, march(2))], { date: march(2), nights: 4 }],
    [[hotel(1, march(1), 5)], null],
  ])('offers the first unclaimed nights of 1–6 March (%#)', (lines, stay) => {
    const week = trip({ endDate: march(6) });
    expect(unclaimedStay(week, countedExpenses({ trips: [week], claims: [filed(lines)] }))).toEqual(stay);
  });
});

describe('submitting a claim', () => {
  const faults = (...args: Parameters<typeof review>) =>
    review(...args).errors.map(({ path, code }) => `${path} ${code}`);

  test('needs a title and a line', () => {
    expect(faults([], { title: '' })).toEqual(['title required', 'lines linesRequired']);
  });

  test('needs a date, category, amount and receipt on each line, and a rate on a foreign one', () => {
    const blank = line(null, 0, '', { date: null, amount: null, currency: 'USD', receiptFileIds: [] });
    expect(faults([meal(10, march(1)), blank])).toEqual([
      'lines.1.date required',
      'lines.1.category required',
      'lines.1.amount required',
      'lines.1.fxRate required',
      'lines.1.receiptFileIds receiptRequired',
    ]);
  });

  test('needs a reason on each flagged line, and on no other', () => {
    const stays = (...reasons: string[]) =>
      reasons.map((overReason) => line('hotel', 300, march(1), { overReason }));
    expect(faults([...stays('客户指定酒店', 'ok    '), meal(10, march(1))])).toEqual([
      'lines.1.overReason reasonRequired',
    ]);
  });

  test('needs a linked trip to be approved', () => {
    const trips = [trip({ status: 'pending' })];
    expect(faults([meal(10, march(1))], { trips })).toEqual(['tripId tripNotApproved']);
  });

  test('needs a total above 0 and under 10^10', () => {
    const party = (amount: number, fxRate: number) =>
      line('entertainment', amount, march(1), { currency: 'USD', fxRate });
    expect(faults([party(0.01, 0.1)])).toEqual(['lines notPositive']);
    expect(faults([party(5e9, 2)])).toEqual(['lines tooLarge']);
    expect(faults([party(9_999_999_999.99, 1)])).toEqual([]);
  });
});

test('a base-currency line has rate 1, a hotel line at least a night, and other lines no nights', () => {
  expect(line('hotel', 10, march(1), { fxRate: 7 })).toMatchObject({ currency: 'CNY', fxRate: 1, nights: 1 });
  expect(line('meal', 10, march(1), { nights: 3 }).nights).toBeNull();
});
