import { expect, test } from 'vitest';
import {
  claimFieldsSchema,
  leaveFieldsSchema,
  tagFields,
  tripFieldsSchema,
} from '../../src/contracts/fields';
import { changesBetween } from '../../src/rules/changes';
import { march, meal } from '../sample';

const claim = (lines, title = 'Beijing') =>
  tagFields('expense', { ...claimFieldsSchema.parse({ title }), lines });
const [kept, edited, removed, added] = [10, 20, 30, 40].map((amount) => meal(amount, march(1)));

test("a trip's changes are listed field by field, reasons included", () => {
  const before = tripFieldsSchema.parse({ purpose: 'Fair', hotelRate: 650, reasons: { hotel: 'Fair week' } });
  expect(
    changesBetween(
      tagFields('trip', before),
      tagFields('trip', { ...before, hotelRate: 500, costCentre: 'CC-1', reasons: {} }),
    ),
  ).toEqual([
    { kind: 'field', field: 'hotelRate', before: 650, after: 500 },
    { kind: 'field', field: 'costCentre', before: null, after: 'CC-1' },
    { kind: 'field', field: 'reasons.hotel', before: 'Fair week', after: null },
  ]);
});

test("a claim's changes are listed line by line, receipts included", () => {
  const line = { ...edited, amount: 25, receiptFileIds: ['other'] };
  expect(changesBetween(claim([kept, edited, removed]), claim([line, kept, added], 'Fair'))).toEqual([
    { kind: 'field', field: 'title', before: 'Beijing', after: 'Fair' },
    { kind: 'lineField', line, field: 'amount', before: 20, after: 25 },
    { kind: 'lineField', line, field: 'receiptFileIds', before: ['file'], after: ['other'] },
    { kind: 'lineAdded', line: added },
    { kind: 'lineRemoved', line: removed },
  ]);
});

test("a leave request's changes are listed field by field", () => {
  const before = leaveFieldsSchema.parse({ end: march(2) });
  expect(
    changesBetween(tagFields('leave', before), tagFields('leave', { ...before, endHalf: 'am' })),
  ).toEqual([{ kind: 'field', field: 'endHalf', before: 'full', after: 'am' }]);
});

test('reordering lines, or an empty text in place of none, is no change', () => {
  expect(changesBetween(claim([kept, edited]), claim([edited, { ...kept, overReason: '' }]))).toEqual([]);
});
