import { expect } from 'vitest';
import { actionsOf, test } from './fixtures';

const week = { start: '2027-03-01', end: '2027-03-05' };
const calendar = (kind, ...dates) => ({
  holidays: ['date,name,kind', ...dates.map((date) => `${date},Company day,${kind}`)].join('\n'),
});

async function balanceOf(client, year = 2027) {
  const annual = await client.idOf('leaveTypes', 'Annual leave');
  return (await client.get(`/leave-balances?year=${year}`)).items.find(
    ({ leaveTypeId }) => leaveTypeId === annual,
  );
}

test('a holiday imported later gives a day of approved leave back, and the timeline says so once', async ({
  company,
  employee,
}) => {
  const leave = await company.approveFully(await employee.submitLeave(week));
  expect((await balanceOf(employee)).used).toBe(8);
  await company.import(calendar('holiday', '2027-03-03'));
  await company.import(calendar('holiday', '2027-03-03'));

  expect(await balanceOf(employee)).toMatchObject({ used: 7, remaining: 3 });
  const shown = await employee.reload(leave);
  expect(shown).toMatchObject({
    status: 'approved',
    days: 4,
    charges: [{ year: 2027, days: 4, remaining: 7 }],
  });
  expect(actionsOf(shown)).toEqual(['submit', 'approve', 'approve', 'recount']);
  expect(shown.timeline.at(-1)).toMatchObject({ actorId: null, days: { before: 5, after: 4 } });
  expect((await employee.get('/leave-requests')).items).toMatchObject([{ total: 4 }]);

  await company.import(calendar('workday', '2027-03-03'));
  expect([(await balanceOf(employee)).used, (await employee.reload(leave)).days]).toEqual([8, 5]);
});

test('pending leave keeps its route and its place, and is approved with the new count', async ({
  company,
  employee,
  manager,
}) => {
  const leave = await employee.submitLeave(week);
  await company.import(calendar('holiday', '2027-03-03'));
  const shown = await manager.reload(leave);
  expect(shown).toMatchObject({ days: 4, route: leave.route, waitingOn: leave.waitingOn });
  expect((await manager.get('/approvals')).items).toMatchObject([{ total: 4 }]);
  expect((await balanceOf(employee)).pending).toBe(4);
  expect((await company.approveFully(leave)).days).toBe(4);
  expect(await balanceOf(employee)).toMatchObject({ used: 7, pending: 0 });
  expect((await company.mailTo('employee')).at(-1)?.text).toContain('Working days: 4');
});

test('a resubmit is counted afresh, and settled leave is left alone', async ({
  company,
  employee,
  manager,
}) => {
  const withdrawn = await employee.act(await employee.submitLeave(week), 'withdraw');
  const leave = await employee.submitLeave(week);
  await company.import(calendar('holiday', '2027-03-03'));
  const returned = await manager.act(await manager.reload(leave), 'return', 'Shorter, please');
  const fields = await employee.leaveFields({ ...week, end: '2027-03-02' });
  const again = await employee.act(await employee.save('leave', fields, returned), 'submit');
  expect([again.days, (await balanceOf(employee)).pending]).toEqual([2, 2]);
  expect(again.changes[0]).toMatchObject({ field: 'total', before: 4, after: 2 });
  expect(actionsOf(await employee.reload(withdrawn))).toEqual(['submit', 'withdraw']);
});

test('a new working day that overdraws a balance is imported, with a warning', async ({
  company,
  employee,
  manager,
}) => {
  await employee.submitLeave({ start: '2027-03-01', end: '2027-03-09' });
  await manager.submitLeave({ start: '2027-03-05', end: '2027-03-08' });
  const { warnings } = await company.import(calendar('workday', '2027-03-06'));
  expect(warnings).toEqual(['Leave balances that these holidays overdraw: 0004 Annual leave 2027 (-1)']);
  expect([(await balanceOf(employee)).remaining, (await balanceOf(manager)).remaining]).toEqual([-1, 12]);
});

test('each day is recounted in its own year', async ({ company, employee }) => {
  const leave = await employee.submitLeave({ start: '2026-12-31', end: '2027-01-01' });
  await company.import({ holidays: 'date,name,kind\n2026-12-31,Eve,holiday\n2027-01-01,Moved,workday' });
  expect((await employee.reload(leave)).charges).toEqual([{ year: 2027, days: 1, remaining: 7 }]);
  expect([(await balanceOf(employee, 2026)).pending, (await balanceOf(employee)).pending]).toEqual([0, 1]);
});
