import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { pathOf, paths } from '../support/client';
import { outcome, statusFor, test } from './fixtures';

const put = (client, type, fields, id = randomUUID()) =>
  client.call('PUT', pathOf({ type, id }), { version: 0, ...fields });
const lines = (count: number, more = {}) =>
  Array.from({ length: count }, () => ({ id: randomUUID(), ...more }));

describe.for(Object.keys(paths))('a %s draft', (type) => {
  test('may be empty, and submit then lists what is missing', async ({ employee }) => {
    const draft = await employee.save(type, {});
    expect(draft).toMatchObject({ status: 'draft', version: 1, number: null, timeline: [] });
    const refusal = await employee.tryTo(draft, 'submit');
    expect(outcome(refusal)).toBe('422 invalid');
    expect(refusal.body.errors).toContainEqual({ path: expect.any(String), code: 'required' });
    expect(await employee.reload(draft)).toEqual(draft);
  });

  test('cannot set its own status, owner, total or the like', async ({ employee, manager }) => {
    const forged = {
      status: 'approved',
      employeeId: manager.id,
      total: 1,
      currentStep: 2,
      number: 'TR-1',
      days: 1,
    };
    const { status, body } = await put(employee, type, forged);
    expect(status).toBe(422);
    expect(body.errors).toEqual(Object.keys(forged).map((path) => ({ path, code: 'notAllowed' })));
    expect((await employee.get(`/${paths[type]}`)).items).toEqual([]);
  });

  test('can be deleted by its owner alone, and a later edit does not bring it back', async ({
    employee,
    manager,
  }) => {
    const draft = await employee.save(type, {});
    expect(outcome(await manager.call('DELETE', pathOf(draft)))).toBe('404 notFound');
    expect(outcome(await employee.call('DELETE', pathOf(draft)))).toBe('204');
    expect(outcome(await put(employee, type, { version: 1 }, draft.id))).toBe('404 notFound');
    expect(await statusFor(employee, draft)).toBe(404);
  });
});

test('a draft keeps what was typed, and shows the check and the route before it is submitted', async ({
  employee,
}) => {
  const fields = await employee.tripFields({ hotelRate: 650, purpose: `拜访 <b>"客户"</b>; 100% 😀` });
  const draft = await employee.save('trip', fields);
  expect(await employee.reload(draft)).toMatchObject({
    ...fields,
    overStandard: [{ category: 'hotel', limit: 500, value: 650, reason: '' }],
    route: [{ approvers: [{ name: 'Zhou Min 周敏' }] }, { role: 'finance' }],
  });
});

test('every save raises the version, and one built on an older version is refused', async ({ employee }) => {
  const first = await employee.save('trip', { purpose: 'One' });
  const second = await employee.save('trip', { purpose: 'Two' }, first);
  expect(second.version).toBe(2);
  for (const version of [0, 1, 3]) {
    expect(outcome(await put(employee, 'trip', { purpose: 'Stale', version }, first.id))).toBe(
      '409 draftChanged',
    );
  }
  expect(await employee.reload(first)).toEqual(second);
});

test("a save cannot take over a colleague's id, or one of another type", async ({
  employee,
  newcomer,
  manager,
}) => {
  const draft = await employee.save('trip', { purpose: 'Mine' });
  const returned = await manager.act(await employee.submitTrip(), 'return', 'Add detail');
  for (const version of [0, 1]) {
    expect(outcome(await put(newcomer, 'trip', { version }, draft.id))).toBe('404 notFound');
    expect(outcome(await put(employee, 'expense', { version }, draft.id))).toBe('404 notFound');
  }
  expect(outcome(await put(manager, 'trip', { version: returned.version }, returned.id))).toBe(
    '404 notFound',
  );
  expect(await employee.reload(draft)).toEqual(draft);
});

test("only one's own files can be attached", async ({ employee, newcomer }) => {
  for (const id of [await newcomer.receipt(), randomUUID()]) {
    const claim = await employee.claimFields([{}, { receiptFileIds: [id] }]);
    expect((await put(employee, 'expense', claim)).body.errors).toEqual([
      { path: 'lines.1.receiptFileIds', code: 'unknown' },
    ]);
    expect((await put(employee, 'leave', { attachmentId: id })).body.errors).toEqual([
      { path: 'attachmentId', code: 'unknown' },
    ]);
  }
});

test("a linked trip must be approved and one's own", async ({ company, employee }) => {
  for (const { id } of [
    await employee.submitTrip(),
    await company.approvedTrip('newcomer'),
    { id: randomUUID() },
  ]) {
    expect((await put(employee, 'expense', { tripId: id })).body.errors).toEqual([
      { path: 'tripId', code: 'tripNotApproved' },
    ]);
  }
});

const sameId = randomUUID();
const elevenFiles = Array.from({ length: 11 }, () => randomUUID());

test.for([
  ['trip', { purpose: '长'.repeat(501) }, { path: 'purpose', code: 'tooLong', limit: 500 }],
  ['trip', { purpose: 'a\0b' }, { path: 'purpose', code: 'invalid' }],
  ['trip', { estimatedTotal: 1e10 }, { path: 'estimatedTotal', code: 'tooLarge', limit: 1e10 }],
  ['trip', { hotelRate: 500.001 }, { path: 'hotelRate', code: 'tooManyDecimals', limit: 2 }],
  ['trip', { startDate: '2027-02-29' }, { path: 'startDate', code: 'invalidDate' }],
  ['expense', { title: 'x'.repeat(101) }, { path: 'title', code: 'tooLong', limit: 100 }],
  ['expense', { lines: lines(201) }, { path: 'lines', code: 'tooMany', limit: 200 }],
  ['expense', { lines: lines(2, { amount: 5e9 }) }, { path: 'lines', code: 'tooLarge', limit: 1e10 }],
  ['expense', { lines: lines(2, { id: sameId }) }, { path: 'lines.1.id', code: 'repeated' }],
  ['expense', { lines: lines(1, { amount: 0 }) }, { path: 'lines.0.amount', code: 'notPositive' }],
  ['expense', { lines: lines(1, { currency: 'RMB' }) }, { path: 'lines.0.currency', code: 'unknown' }],
  ['expense', { lines: lines(1, { fxRate: 7 }) }, { path: 'lines.0.fxRate', code: 'baseCurrencyRate' }],
  ['expense', { lines: lines(1, { nights: 367 }) }, { path: 'lines.0.nights', code: 'tooLarge', limit: 366 }],
  [
    'expense',
    { lines: lines(1, { overStandard: false }) },
    { path: 'lines.0.overStandard', code: 'notAllowed' },
  ],
  [
    'expense',
    { lines: lines(1, { receiptFileIds: elevenFiles }) },
    { path: 'lines.0.receiptFileIds', code: 'tooMany', limit: 10 },
  ],
])(
  'a %s draft is refused, with the field and its limit named (%#)',
  async ([type, fields, error], { employee }) => {
    const answer = await put(employee, type, fields);
    expect([outcome(answer), answer.body.errors]).toEqual(['422 invalid', [error]]);
  },
);

test('a claim at every limit is saved and submitted whole', async ({ employee }) => {
  const receiptFileIds = await Promise.all(Array.from({ length: 10 }, () => employee.receipt()));
  const text = '😀'.repeat(500);
  const stay = { category: 'hotel', nights: 366, amount: 49_999_999.99, description: text, overReason: text };
  const claim = await employee.submitClaim(Array(200).fill({ ...stay, receiptFileIds }), {
    title: '长'.repeat(100),
  });
  const read = await employee.reload(claim);
  expect([read.status, read.total, read.files.length]).toEqual(['pending', 9_999_999_998, 10]);
  expect(read.lines).toMatchObject(Array(200).fill({ ...stay, overStandard: true }));
});

test('a body over 1 MB is refused', async ({ employee }) => {
  expect(outcome(await put(employee, 'trip', { purpose: 'x'.repeat(1024 * 1024) }))).toBe('413 tooLarge');
});

test('a foreign line keeps its rate to the last place, and a base-currency line has rate 1', async ({
  employee,
  manager,
}) => {
  const claim = await employee.submitClaim([
    { category: 'entertainment', amount: 100 },
    { category: 'entertainment', amount: 1_000_000, currency: 'IDR', fxRate: 0.0007633591 },
  ]);
  expect(await manager.reload(claim)).toMatchObject({
    currency: 'CNY',
    total: 863.36,
    lines: [{ fxRate: 1, date: '2027-03-01' }, { fxRate: 0.0007633591 }],
  });
});
