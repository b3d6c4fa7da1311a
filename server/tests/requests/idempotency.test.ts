import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { pathOf } from '../support/client';
import { actionsOf, outcome, statusFor, test } from './fixtures';

const newKey = () => ({ 'idempotency-key': randomUUID() });

test('a save whose reply was lost leaves one draft with all its lines', async ({ employee }) => {
  const body = { ...(await employee.claimFields([{ amount: 1 }, { amount: 2 }, { amount: 3 }])), version: 0 };
  const call = ['PUT', `/claims/${randomUUID()}`, body, newKey()] as const;
  const first = await employee.ok(...call);
  expect(await employee.ok(...call)).toEqual(first);
  expect((await employee.get('/claims')).items).toMatchObject([{ version: 1, total: 6 }]);
});

test('a late retry gets the first answer, and undoes no later edit or deletion', async ({ employee }) => {
  const call = ['PUT', `/trips/${randomUUID()}`, { purpose: 'One', version: 0 }, newKey()] as const;
  const first = await employee.ok(...call);
  const edited = await employee.save('trip', { purpose: 'Two' }, first);
  expect([await employee.ok(...call), await employee.reload(first)]).toEqual([first, edited]);
  await employee.ok('DELETE', pathOf(first));
  expect([await employee.ok(...call), await statusFor(employee, first)]).toEqual([first, 404]);
});

test('the key is checked before the version, so a retried action is not "already processed"', async ({
  company,
  employee,
  manager,
  finance,
}) => {
  const trip = await employee.submitTrip();
  const key = newKey();
  const first = await manager.tryTo(trip, 'approve', 'Fine', key);
  await company.mailTo('finance');
  await finance.act(first.body, 'approve');
  const retry = await manager.tryTo(trip, 'approve', 'Fine', key);
  expect([retry.status, retry.body]).toEqual([200, first.body]);
  expect(outcome(await manager.tryTo(trip, 'approve', 'Fine', newKey()))).toBe('409 alreadyProcessed');
  expect(actionsOf(await employee.reload(trip))).toEqual(['submit', 'approve', 'approve']);
  expect(await company.mailTo('finance')).toHaveLength(1);
});

test('the same key sent several times at once acts once, and all get its answer', async ({ employee }) => {
  const draft = await employee.save('leave', await employee.leaveFields());
  const key = newKey();
  const answers = await Promise.all(
    Array.from({ length: 5 }, () => employee.tryTo(draft, 'submit', null, key)),
  );
  const stored = await employee.reload(draft);
  expect(answers.map(({ body }) => body)).toEqual(Array(5).fill(stored));
  expect(actionsOf(stored)).toEqual(['submit']);
});

test('a key cannot be used again for a different call', async ({ employee, manager }) => {
  const [one, two] = [await employee.submitTrip(), await employee.submitTrip()];
  const key = newKey();
  await manager.tryTo(one, 'approve', 'Fine', key);
  for (const [trip, action, comment] of [
    [two, 'approve', 'Fine'],
    [one, 'reject', 'Fine'],
    [one, 'approve', 'Good'],
  ])
    expect(outcome(await manager.tryTo(trip, action, comment, key))).toBe('422 invalid');
  expect(await employee.reload(two)).toEqual(two);
});

test("one person's key never fetches another's answer", async ({ employee, manager, newcomer }) => {
  const trip = await employee.submitTrip();
  const key = newKey();
  expect(outcome(await manager.tryTo(trip, 'approve', null, key))).toBe('200');
  expect(outcome(await newcomer.tryTo(trip, 'approve', null, key))).toBe('404 notFound');
});

test('a refusal does not use up its key', async ({ employee, manager }) => {
  const draft = await employee.save('leave', await employee.leaveFields());
  const blocking = await employee.submitLeave();
  const key = newKey();
  expect(outcome(await employee.tryTo(draft, 'submit', null, key))).toBe('422 overlap');
  await manager.act(blocking, 'reject', 'No');
  expect(outcome(await employee.tryTo(draft, 'submit', null, key))).toBe('200');
});
