import { tripFieldsSchema } from '@expense-approval/core/contracts/fields';
import { noFacts } from '@expense-approval/core/contracts/readings';
import { editHeading, editLine } from '@/services/drafts/values/claim-edits';
import { draftFrom } from '@/services/drafts/draft';
import { fillClaim } from '@/services/drafts/filling/fill-claim';
import { fieldsToCheck, missingFields } from '@/services/drafts/filling/line-state';
import { addLineForEach, addToLine, moveReceipt } from '@/services/drafts/filling/receipt-lines';
import { blankLine } from '@/services/drafts/values/starting-values';
import type { ClaimValues } from '@/services/drafts/values/values';

const march = (day: number) => `2027-03-0${day}`;
const trip = {
  ...tripFieldsSchema.parse({}),
  id: 'trip',
  status: 'approved',
  startDate: march(1),
  endDate: march(5),
};
const context: any = {
  baseCurrency: 'CNY',
  exchangeRates: { SGD: [{ from: march(2), rate: 5.45 }] },
  spending: { trips: [trip, { ...trip, id: 'cancelled', cancelledAt: '2027-02-20T00:00:00Z' }], claims: [] },
  nameOfTrip: () => 'Beijing',
  nameOfDays: (first, last) => `${first} to ${last}`,
};
const blank: ClaimValues = {
  title: '',
  tripId: null,
  cityId: null,
  lines: [],
  untouched: ['title', 'tripId'],
};
const id = (serial: number) => `00000000-0000-4000-8000-00000000000${serial}`;
const read = (facts) => ({
  ...noFacts,
  state: 'done',
  pages: 1,
  date: march(2),
  total: 50,
  currency: 'CNY',
  category: 'meal',
  certain: ['date', 'total', 'currency'],
  ...facts,
});
const linesFor = (count: number) =>
  addLineForEach(
    blank,
    Array.from({ length: count }, (_, at) => id(at)),
    'CNY',
  );

/** Also checks that a second go changes nothing, since each change is sent and starts another. */
function fill(values: ClaimValues, ...facts: object[]) {
  const readings = Object.fromEntries(facts.map((each, at) => [id(at), read(each)]));
  const filledIn = (claim) =>
    fillClaim(draftFrom({ id: 'draft', type: 'expense', values: claim, readings }), context);
  const filled = filledIn(values);
  expect(filledIn(filled)).toBe(filled);
  return filled;
}

test('the trip and title are proposed, unless the applicant has chosen', () => {
  expect(fill(linesFor(2), {}, {})).toMatchObject({ tripId: 'trip', title: 'Beijing' });
  const own = editHeading(linesFor(2), { tripId: null });
  expect(fill(own, {}, { date: march(3) })).toMatchObject({
    tripId: null,
    title: `${march(2)} to ${march(3)}`,
  });
  expect(fill(editHeading(linesFor(1), { title: '' }), {})).toMatchObject({ tripId: 'trip', title: '' });
});

test('two hotel invoices without nights share out the trip’s, in the order of their dates', () => {
  const { lines } = fill(
    linesFor(2),
    { category: 'hotel', date: march(5) },
    { category: 'hotel', date: march(2) },
  );
  expect(lines).toMatchObject([
    { date: march(2), nights: '3' },
    { date: march(1), nights: '1' },
  ]);
  expect(fieldsToCheck(lines[0])).toEqual(['date', 'nights']);
});

test.each([
  ['360', 'CNY'],
  ['50', 'USD'],
])('a typed amount of %s beside a receipt of USD 50 is in %s', (amount, currency) => {
  const line = blankLine(march(9), 'CNY');
  const typed = editLine({ ...blank, lines: [line] }, line.id, { amount });
  expect(fill(addToLine(typed, line.id, [id(0)]), { currency: 'USD' }).lines).toMatchObject([
    { amount, currency, date: march(2) },
  ]);
});

test('a rate that is typed once serves the other receipts in that currency', () => {
  const facts = [{ currency: 'USD' }, { currency: 'USD' }, { currency: 'EUR' }];
  const filled = fill(linesFor(3), ...facts);
  const { lines } = fill(editLine(filled, filled.lines[1].id, { fxRate: '7.2' }), ...facts);
  expect(lines.map(({ fxRate }) => fxRate)).toEqual(['7.2', '7.2', '']);
});

test('a receipt in a currency that the company has rates for takes its rate, not one typed on another line', () => {
  const facts = [{ currency: 'SGD' }, { currency: 'SGD' }, { currency: 'SGD', date: march(1) }];
  const filled = fill(linesFor(3), ...facts);
  const { lines } = fill(editLine(filled, filled.lines[0].id, { fxRate: '5.6' }), ...facts);
  expect(lines.map(({ fxRate }) => fxRate)).toEqual(['5.6', '', '']);
  expect(lines.map((line) => missingFields(line, context))).toEqual([[], [], ['fxRate']]);
});

test('a receipt that names no currency keeps the company’s, marked', () => {
  const [line] = fill(linesFor(1), { currency: null }).lines;
  expect([line.currency, fieldsToCheck(line)]).toEqual(['CNY', ['currency']]);
});

test('one invoice’s files share a line, and stay apart once the applicant has moved one', () => {
  const facts = [{ invoiceKeys: ['A'] }, { total: 20 }, { invoiceKeys: ['A'] }];
  const joined = fill(linesFor(3), ...facts);
  expect(joined.lines).toMatchObject([{ amount: '50', receiptFileIds: [id(0), id(2)] }, { amount: '20' }]);
  const moved = fill(moveReceipt(joined, id(2), joined.lines[0].id, joined.lines[1].id), ...facts);
  expect(moved.lines).toMatchObject([{ amount: '50' }, { amount: '70', receiptFileIds: [id(1), id(2)] }]);
  expect(fieldsToCheck(moved.lines[1])).toEqual(['amount']);
});

describe('a hotel’s bill and its tax invoice', () => {
  const stay = { category: 'hotel', total: 500, seller: '全季酒店' };
  const bill = (arrival: number, more = {}) => ({
    ...stay,
    invoiceNumber: `F-${arrival}`,
    serviceDate: march(arrival),
    nights: 1,
    date: march(arrival + 1),
    ...more,
  });
  const invoice = (day: number, more = {}) => ({
    ...stay,
    invoiceNumber: `2733200000001234567${day}`,
    date: march(day),
    ...more,
  });
  const filesOf = (values: ClaimValues) =>
    values.lines.map(({ receiptFileIds }) => receiptFileIds.map((file) => file.at(-1)).join(''));

  test.each([
    ['one name', {}],
    ['another name', { seller: '上海星空酒店管理有限公司' }],
    ['a later day and the same arrival', { date: march(9), serviceDate: march(2) }],
  ])('under %s become one line, for the bill’s nights, with the amount once and marked', (_, more) => {
    const { lines } = fill(linesFor(2), invoice(3, more), bill(2));
    expect(lines).toMatchObject([
      { amount: '500', date: march(2), nights: '1', receiptFileIds: [id(0), id(1)] },
    ]);
    expect(fieldsToCheck(lines[0])).toEqual(['amount']);
  });

  test.each([
    ['two invoices', [invoice(2), invoice(3)]],
    ['two bills', [bill(1), bill(2)]],
    ['an invoice from before the stay', [bill(3), invoice(2)]],
    ['an invoice that may be the next night’s', [bill(1), invoice(3)]],
    ['an invoice that may be a later stay’s', [bill(1), invoice(9)]],
    ['an invoice from months after it', [bill(1), invoice(2, { date: '2027-06-01' })]],
    ['an invoice for other nights', [bill(1), invoice(4, { nights: 3 })]],
    ['a bill and a dinner', [bill(1), invoice(2, { category: 'meal' })]],
    ['a bill in another currency', [bill(1, { currency: 'HKD' }), invoice(2)]],
  ])('are not %s of one amount', (_, facts) =>
    expect(filesOf(fill(linesFor(2), ...facts))).toEqual(['0', '1']),
  );

  test('are matched stay by stay, in whatever order they are read', () => {
    const facts = [bill(1), invoice(4), invoice(2), bill(3)];
    const filled = facts.reduce((values, _, at) => fill(values, ...facts.slice(0, at + 1)), linesFor(4));
    expect(filesOf(filled)).toEqual(['02', '13']);
    expect(filled.lines.map(({ amount }) => amount)).toEqual(['500', '500']);
  });
});

test('a line that was finished before is left as it is', () => {
  const finished = {
    ...blank,
    lines: [{ ...blankLine(march(9), 'CNY'), amount: '5', receiptFileIds: [id(0)] }],
  };
  expect(fill(finished, { seller: 'Lakeside' })).toBe(finished);
});

test('of the categories, only Other is marked', () => {
  expect(fill(linesFor(2), { category: 'other' }, {}).lines.map(fieldsToCheck)).toEqual([['category'], []]);
});
