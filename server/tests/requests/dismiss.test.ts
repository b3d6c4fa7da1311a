import { expect } from 'vitest';
import { actionsOf, idsOf, outcome, test } from './fixtures';

const badgeOf = async (client) => (await client.get('/me')).badges.trip;
const tripsOf = async (client, query = '') => idsOf((await client.get(`/trips?${query}`)).items);

test('a dismissed request stays returned, and leaves the badge and the default list', async ({
  employee,
  manager,
}) => {
  const returned = await manager.act(await employee.submitTrip(), 'return', 'Not this month');
  expect([await badgeOf(employee), (await employee.reload(returned)).allowed]).toEqual([
    1,
    ['edit', 'submit', 'dismiss'],
  ]);

  const trip = await employee.act(returned, 'dismiss', 'Called off');
  expect(trip).toMatchObject({
    status: 'returned',
    dismissedAt: trip.timeline.at(-1).at,
    allowed: ['edit', 'submit'],
  });
  expect([await badgeOf(employee), await tripsOf(employee)]).toEqual([0, []]);
  for (const query of ['status=returned', `q=${trip.number}`])
    expect(await tripsOf(employee, query)).toEqual([trip.id]);

  const shown = await manager.reload(trip);
  expect([actionsOf(shown), shown.timeline.at(-1).comment]).toEqual([
    ['submit', 'return', 'dismiss'],
    'Called off',
  ]);
  expect((await manager.get('/approvals?tab=done')).items).toMatchObject([
    { decision: 'return', dismissedAt: trip.dismissedAt },
  ]);
  expect((await employee.get('/notifications')).items).toHaveLength(1);
});

test('editing or resubmitting brings it back', async ({ employee, manager }) => {
  const returned = await manager.act(await employee.submitTrip(), 'return', 'Not this month');
  await employee.act(returned, 'dismiss');
  // From a device that has not heard of the dismissal.
  const edited = await employee.save('trip', await employee.tripFields({ purpose: 'After all' }), returned);
  expect([edited.dismissedAt, await badgeOf(employee), await tripsOf(employee)]).toEqual([
    null,
    1,
    [edited.id],
  ]);

  const pending = await employee.act(await employee.act(edited, 'dismiss'), 'submit');
  expect([pending.dismissedAt, await badgeOf(employee), await tripsOf(employee)]).toEqual([
    null,
    1,
    [edited.id],
  ]);
});

test('only its applicant dismisses a request, only while it is returned, and once', async ({
  employee,
  manager,
  newcomer,
}) => {
  const attempt = async (who, request) => outcome(await who.tryTo(request, 'dismiss'));
  const pending = await employee.submitClaim();
  expect(await attempt(employee, await employee.save('trip', {}))).toBe('409 alreadyProcessed');
  expect(await attempt(employee, pending)).toBe('409 alreadyProcessed');
  const returned = await manager.act(pending, 'return', 'No receipt');
  expect([await attempt(manager, returned), await attempt(newcomer, returned)]).toEqual([
    '403 notYourStep',
    '404 notFound',
  ]);
  expect(await attempt(employee, await employee.act(returned, 'dismiss'))).toBe('409 alreadyProcessed');
});
