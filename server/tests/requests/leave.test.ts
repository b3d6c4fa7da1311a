import { expect } from 'vitest';
import { codes } from '../support/sample-company';
import { outcome, test } from './fixtures';

const dragonBoatWeek = { start: '2027-06-07', end: '2027-06-11' };

async function balanceOf(who, year = 2027, type = 'Annual leave') {
  const id = await who.idOf('leaveTypes', type);
  const { items } = await who.get(`/leave-balances?year=${year}`);
  const { entitled, used, pending, remaining } = items.find(({ leaveTypeId }) => leaveTypeId === id);
  return `${entitled} − ${used} used − ${pending} pending = ${remaining}`;
}

async function trySubmit(who, changes) {
  return who.tryTo(await who.save('leave', await who.leaveFields(changes)), 'submit');
}

test('submitting holds the days as pending, and approval moves them to used', async ({
  employee,
  manager,
}) => {
  const draft = await employee.save('leave', await employee.leaveFields(dragonBoatWeek));
  expect([draft.days, await balanceOf(employee)]).toEqual([4, '10 − 3 used − 0 pending = 7']);
  const leave = await employee.act(draft, 'submit');
  expect(await balanceOf(employee)).toBe('10 − 3 used − 4 pending = 3');
  await manager.act(leave, 'approve');
  expect(await balanceOf(employee)).toBe('10 − 7 used − 0 pending = 3');
});

test.for(['reject', 'return', 'withdraw'])(
  '%s releases the days and the dates',
  async (action, { employee, manager }) => {
    await (action === 'withdraw' ? employee : manager).act(
      await employee.submitLeave(dragonBoatWeek),
      action,
      'Not now',
    );
    expect(await balanceOf(employee)).toBe('10 − 3 used − 0 pending = 7');
    expect(outcome(await trySubmit(employee, dragonBoatWeek))).toBe('200');
  },
);

test('more days than remain are refused, with the days that do', async ({ employee }) => {
  await employee.submitLeave({ start: '2027-07-05', end: '2027-07-09' });
  const refusal = await trySubmit(employee, { end: '2027-03-17' });
  expect([outcome(refusal), refusal.body.errors]).toMatchObject(['422 insufficientBalance', [{ limit: 2 }]]);
  expect(outcome(await trySubmit(employee, { end: '2027-03-16' }))).toBe('200');
  expect(await balanceOf(employee)).toBe('10 − 3 used − 7 pending = 0');
});

test("leave overlaps one's own of any type, but a morning does not overlap an afternoon", async ({
  company,
  employee,
  newcomer,
}) => {
  await company.approveFully(await employee.submitLeave({ startHalf: 'am', endHalf: 'am' }));
  const leaveTypeId = await employee.idOf('leaveTypes', 'Personal leave');
  expect(outcome(await trySubmit(employee, { leaveTypeId }))).toBe('422 overlap');
  expect((await trySubmit(employee, { startHalf: 'pm', endHalf: 'pm' })).body.days).toBe(0.5);
  expect(outcome(await trySubmit(newcomer, {}))).toBe('200');
  expect(await balanceOf(employee)).toBe('10 − 3.5 used − 0.5 pending = 6');
});

test('a resubmit is checked again, and charged as edited', async ({ employee, manager }) => {
  const returned = await manager.act(await employee.submitLeave(dragonBoatWeek), 'return', 'Shorter, please');
  await employee.submitLeave({ end: '2027-03-19' });
  expect(outcome(await employee.tryTo(returned, 'submit'))).toBe('422 insufficientBalance');
  const shorter = await employee.leaveFields({ ...dragonBoatWeek, end: '2027-06-07' });
  await employee.act(await employee.save('leave', shorter, returned), 'submit');
  expect(await balanceOf(employee)).toBe('10 − 3 used − 6 pending = 1');
});

test('days are charged to their own year, and each year must cover its share', async ({ employee }) => {
  expect(outcome(await trySubmit(employee, { start: '2026-12-29', end: '2027-01-04' }))).toBe(
    '422 insufficientBalance',
  );
  await employee.submitLeave({ start: '2026-12-30', end: '2027-01-05' });
  expect(await balanceOf(employee, 2026)).toBe('10 − 8 used − 2 pending = 0');
  expect(await balanceOf(employee, 2027)).toBe('10 − 3 used − 2 pending = 5');
});

test('a make-up Sunday is a working day, and stays one when the leave is recounted', async ({
  company,
  employee,
}) => {
  const leave = await employee.submitLeave({ start: '2027-02-08', end: '2027-02-15' });
  expect(leave.days).toBe(2);
  await company.import({ holidays: 'date,name,kind\n2027-02-15,Extra day,holiday' });
  expect((await company.approveFully(leave)).days).toBe(1);
  expect(await balanceOf(employee)).toBe('10 − 4 used − 0 pending = 6');
});

test('days approved here add to the imported ones, and survive a new import', async ({
  company,
  employee,
}) => {
  await company.approveFully(await employee.submitLeave(dragonBoatWeek));
  await company.import({
    'leave-balances': `employee,leaveType,year,entitled,used\n${codes.employee},Annual leave,2027,12,1`,
  });
  expect(await balanceOf(employee)).toBe('12 − 5 used − 0 pending = 7');
});

test("with no record a balance is the type's days, and with no year it is this year's", async ({
  newcomer,
}) => {
  expect(await balanceOf(newcomer, 2027, 'Sick leave')).toBe('15 − 0 used − 0 pending = 15');
  expect((await newcomer.get('/leave-balances')).items).toMatchObject(Array(3).fill({ year: 2027 }));
});

test('a type may need an attachment, which its approver can then open', async ({ employee, manager }) => {
  const sick = { leaveTypeId: await employee.idOf('leaveTypes', 'Sick leave') };
  expect((await trySubmit(employee, sick)).body.errors).toEqual([
    { path: 'attachmentId', code: 'attachmentRequired' },
  ]);
  const { attachmentId } = await employee.submitLeave({ ...sick, attachmentId: await employee.receipt() });
  expect(outcome(await manager.call('GET', `/files/${attachmentId}`))).toBe('200');
});

test.for([
  ['noWorkingDays', 'Annual leave', { start: '2027-03-06', end: '2027-03-07' }],
  ['endBeforeStart', 'Annual leave', { startHalf: 'pm', endHalf: 'am' }],
  ['spanTooLong', 'Annual leave', { end: '2028-03-15' }],
  ['halfDayNotAllowed', 'Personal leave', { startHalf: 'pm' }],
] as const)('submit refuses with %s', async ([code, type, changes], { employee }) => {
  const refusal = await trySubmit(employee, {
    ...changes,
    leaveTypeId: await employee.idOf('leaveTypes', type),
  });
  expect([outcome(refusal), refusal.body.errors]).toMatchObject(['422 invalid', [{ code }]]);
});
