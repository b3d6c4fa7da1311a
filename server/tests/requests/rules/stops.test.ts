import { expect } from 'vitest';
import { flagsOf, idsOf, inboxOf, test } from '../fixtures';

async function viaChengdu(employee, from = '2027-03-03') {
  const stops = [{ from, cityId: await employee.idOf('cities', 'Chengdu'), hotelRate: 380 }];
  return { endDate: '2027-03-05', stops };
}

test('a trip keeps each stop’s limits from its submit', async ({ company, employee }) => {
  const trip = await company.approvedTrip('employee', await viaChengdu(employee));
  await company.import({ standards: 'grade,cityTier,category,limitAmount,unit\nG3,2,hotel,900,perNight' });
  const nights = ['2027-03-02', '2027-03-03'].map((date) => ({ category: 'hotel', amount: 480, date }));
  const claim = await employee.save('expense', await employee.claimFields(nights, { tripId: trip.id }));
  expect(flagsOf(claim)).toEqual([false, true]);
  expect(claim.spending[0].categories[0]).toEqual({ category: 'hotel', spent: 960, allowance: 1800 });
});

test('lists, inboxes, search and mail have every stop', async ({ company, employee, manager }) => {
  const plan = await viaChengdu(employee);
  const trip = await employee.submitTrip(plan);
  const { items } = await employee.get(`/trips?q=${encodeURIComponent('成都')}`);
  expect(items).toMatchObject([{ id: trip.id, stops: [{ cityId: plan.stops[0].cityId }] }]);
  expect(await inboxOf(manager, 'q=chengdu')).toEqual(idsOf([trip]));
  expect(JSON.stringify(await company.mailTo('manager'))).toContain('Beijing → Chengdu');
});

test('stops out of order are kept as a draft and refused at submit, and a tenth is refused', async ({
  employee,
}) => {
  const fields = await employee.tripFields(await viaChengdu(employee, '2027-02-27'));
  const draft = await employee.save('trip', fields);
  expect((await employee.tryTo(draft, 'submit')).body.errors).toEqual([
    { path: 'stops.0.from', code: 'stopOutOfOrder' },
  ]);
  const tooMany = { ...fields, stops: Array(10).fill(fields.stops[0]), version: draft.version };
  expect((await employee.call('PUT', `/trips/${draft.id}`, tooMany)).body.errors).toEqual([
    { path: 'stops', code: 'tooMany', limit: 9 },
  ]);
  expect(await employee.reload(draft)).toMatchObject({ status: 'draft', stops: fields.stops });
});
