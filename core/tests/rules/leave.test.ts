import { describe, expect, test, vi } from 'vitest';
import { leaveBalance, reviewLeave } from '../../src/rules/leave';

const type = (id, annualDays, allowHalfDay, requiresAttachment) => ({
  ...{ id, name: id, nameZh: null },
  ...{ annualDays, allowHalfDay, requiresAttachment },
});
const annual = type('annual', 10, true, false);
const reference = {
  leaveTypes: [annual, type('sick', 15, true, true), type('personal', 5, false, false)],
  holidays: [
    ...'01-01 01-02 01-03 02-08 02-09 02-10 02-11 02-12 02-13 06-09'
      .split(' ')
      .map((day) => ({ date: `2027-${day}`, name: 'Holiday', kind: 'holiday' as const })),
    { date: '2027-02-14', name: 'Make-up day', kind: 'workday' as const },
  ],
};
const entitlements = [
  { leaveTypeId: 'annual', year: 2026, entitled: 10, used: 8 },
  { leaveTypeId: 'annual', year: 2027, entitled: 10, used: 3 },
];

/** From `2027-03-01 pm`, or `2027-03-01` for the whole day. */
function span(from: string, to: string) {
  const [[start, startHalf = 'full'], [end, endHalf = 'full']] = [from.split(' '), to.split(' ')];
  return { leaveTypeId: 'annual', start, startHalf, end, endHalf };
}

const taken = (from: string, to: string, days: number, more = {}) => ({
  ...{ id: 'other', number: 'LV-1', status: 'pending', charges: [{ year: 2027, days }] },
  ...span(from, to),
  ...more,
});

function review(from: string, to: string, { requests = [], ...fields } = {}) {
  const leave = { ...span(from, to), reason: 'Family', attachmentId: null, ...fields };
  const ledger = { entitlements, requests };
  const { assessment, errors } = reviewLeave(leave, { requestId: 'this', reference, ledger });
  return { ...assessment, errors, codes: errors.map(({ code }) => code) };
}

describe.each(['Asia/Shanghai', 'America/Los_Angeles'])('working days, counted in %s', (zone) => {
  test.each([
    ['leave out a holiday', '2027-06-07', '2027-06-11', 4],
    ['take in a make-up Sunday', '2027-02-08', '2027-02-15', 2],
    ['count nothing for half a Saturday', '2027-03-06 pm', '2027-03-08', 1],
    ['run over the new year', '2026-12-30', '2027-01-05', 4],
    ['run over a clock change', '2027-03-12', '2027-03-15', 2],
    ['start and end at noon', '2027-03-01 pm', '2027-03-03 am', 2],
    ['are whole from am to pm', '2027-03-01 am', '2027-03-03 pm', 3],
    ['are one morning', '2027-03-01 am', '2027-03-01 am', 0.5],
    ['are one afternoon', '2027-03-01 pm', '2027-03-01 pm', 0.5],
    ['are one whole day', '2027-03-01 am', '2027-03-01 pm', 1],
  ])('%s: %s to %s is %d', (_, from, to, total) => {
    vi.stubEnv('TZ', zone);
    expect(review(from, to)).toMatchObject({ total, errors: [] });
    vi.unstubAllEnvs();
  });
});

test.each([
  ['pm to am on one day', '2027-03-01 pm', '2027-03-01 am', {}, 'endBeforeStart'],
  ['an end before the start', '2027-03-02', '2027-03-01', {}, 'endBeforeStart'],
  ['zero days', '2027-03-06', '2027-03-07', {}, 'noWorkingDays'],
  ['367 days', '2027-03-01', '2028-03-01', {}, 'spanTooLong'],
  [
    'a first half of a whole-day type',
    '2027-03-01 pm',
    '2027-03-02',
    { leaveTypeId: 'personal' },
    'halfDayNotAllowed',
  ],
  [
    'a last half of a whole-day type',
    '2027-03-01',
    '2027-03-02 am',
    { leaveTypeId: 'personal' },
    'halfDayNotAllowed',
  ],
  ['a missing attachment', '2027-03-01', '2027-03-01', { leaveTypeId: 'sick' }, 'attachmentRequired'],
  ['an unknown type', '2027-03-01', '2027-03-01', { leaveTypeId: 'garden' }, 'unknown'],
])('%s is refused', (_, from, to, fields, code) => expect(review(from, to, fields).codes).toEqual([code]));

test('am to pm is no half day, so a whole-day type takes it', () => {
  expect(review('2027-03-01 am', '2027-03-02 pm', { leaveTypeId: 'personal' }).errors).toEqual([]);
});

describe('a balance', () => {
  test('is entitled − used − pending, where approved days add to the imported ones', () => {
    const requests = [
      taken('2027-06-07', '2027-06-11', 4),
      taken('2027-07-01', '2027-07-01 am', 0.5, { status: 'approved' }),
      taken('2027-08-02', '2027-08-02', 1, { leaveTypeId: 'sick' }),
    ];
    expect(leaveBalance(annual, 2027, { entitlements, requests })).toMatchObject({
      entitled: 10,
      used: 3.5,
      pending: 4,
      remaining: 2.5,
    });
  });

  test("with no record is the type's days a year", () => {
    expect(leaveBalance(annual, 2028, { entitlements, requests: [] })).toMatchObject({
      used: 0,
      remaining: 10,
    });
  });

  test('can be used up, but not overdrawn', () => {
    const requests = [taken('2027-07-05', '2027-07-09', 5)];
    expect(review('2027-03-01', '2027-03-02', { requests }).errors).toEqual([]);
    expect(review('2027-03-01', '2027-03-03 am', { requests }).errors).toMatchObject([
      { code: 'insufficientBalance', limit: 2 },
    ]);
  });

  test('of each year must cover the days that fall in it', () => {
    expect(review('2026-12-30', '2027-01-05').charges).toEqual([
      { year: 2026, days: 2, remaining: 2 },
      { year: 2027, days: 2, remaining: 7 },
    ]);
    expect(review('2026-12-29', '2027-01-04').codes).toEqual(['insufficientBalance']);
  });
});

describe('against leave from the afternoon of 2 March to the morning of 4 March', () => {
  const requests = [taken('2027-03-02 pm', '2027-03-04 am', 2, { leaveTypeId: 'sick' })];

  test.each([
    ['2027-03-01', '2027-03-02 am', false],
    ['2027-03-04 pm', '2027-03-05', false],
    ['2027-03-01', '2027-03-02', true],
    ['2027-03-04 am', '2027-03-04 am', true],
    ['2027-03-03 pm', '2027-03-03 pm', true],
    ['2027-03-01', '2027-03-05', true],
  ])('%s to %s overlaps: %s', (from, to, overlaps) => {
    expect(review(from, to, { requests }).codes).toEqual(overlaps ? ['overlap'] : []);
  });
});

test('a request neither overlaps itself nor uses up its own balance', () => {
  const requests = [taken('2027-03-01', '2027-03-05', 5, { id: 'this' })];
  expect(review('2027-03-01', '2027-03-05', { requests }).errors).toEqual([]);
});
