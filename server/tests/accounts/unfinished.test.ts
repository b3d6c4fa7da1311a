import { expect } from 'vitest';
import { test } from '../requests/fixtures';
import { pathOf } from '../support/client';

const unfinishedOf = async (client) => (await client.get('/me')).unfinished;
const comment = (client, request, text) => client.ok('POST', `${pathOf(request)}/comments`, { text });

test('a returned request waits for its applicant until it is resubmitted or dismissed', async ({
  employee,
  manager,
}) => {
  const trip = await manager.act(await employee.submitTrip({ purpose: 'Fair' }), 'return', 'Not this month');
  const claim = await manager.act(await employee.submitClaim(), 'return', 'Wrong receipt');
  await employee.submitLeave();
  expect(await unfinishedOf(employee)).toHaveLength(2);
  expect(await unfinishedOf(manager)).toEqual([]);

  await employee.act(claim, 'submit');
  expect(await unfinishedOf(employee)).toEqual([
    { id: trip.id, type: 'trip', number: trip.number, reason: 'returned', title: 'Fair', tripId: null },
  ]);
  await employee.act(trip, 'dismiss');
  expect(await unfinishedOf(employee)).toEqual([]);
});

test('a question waits for the applicant until they answer', async ({ employee, manager }) => {
  const claim = await employee.submitClaim();
  await comment(manager, claim, 'Who was the lunch with?');
  expect(await unfinishedOf(employee)).toMatchObject([{ id: claim.id, reason: 'question' }]);
  await comment(employee, claim, 'The distributor');
  expect(await unfinishedOf(employee)).toEqual([]);
});

test('of the drafts, only a claim for a trip is named', async ({ company, employee }) => {
  const trip = await company.approveFully(await employee.submitTrip());
  await employee.save('expense', await employee.claimFields());
  const draft = await employee.save('expense', await employee.claimFields([{}], { tripId: trip.id }));
  expect(await unfinishedOf(employee)).toMatchObject([
    { id: draft.id, reason: 'draft', number: null, tripId: trip.id },
  ]);
});
