import { expect } from 'vitest';
import { codes, sampleSheets } from '../support/sample-company';
import {
  actionsOf,
  chain,
  idsOf,
  inboxOf,
  leaving,
  outcome,
  routeOf,
  setting,
  statusFor,
  test,
} from './fixtures';

const newManager = setting('manager', { employee: codes.hr });

test("a leaver's open step moves to a stand-in at once, and the timeline records it", async ({
  company,
  employee,
  manager,
  head,
}) => {
  const trip = await employee.submitTrip({ estimatedTotal: 100 });
  expect((await company.import(leaving('manager'))).moved).toBe(1);
  const moved = await head.reload(trip);
  expect(await routeOf(company, moved)).toBe('(head) → finance or finance2');
  expect(moved.timeline[1]).toMatchObject({
    action: 'reassign',
    step: 1,
    from: [{ id: manager.id }],
    to: [{ id: head.id }],
  });
  expect(await inboxOf(head)).toEqual([trip.id]);
  expect(await company.mailTo('head')).toMatchObject([{ subject: expect.stringContaining(trip.number) }]);
  expect((await company.approveFully(moved)).status).toBe('approved');
});

test('a stand-in is not someone who is already on another step', async ({ company, employee }) => {
  const trip = await employee.submitTrip({ estimatedTotal: 10_000 });
  await company.import(leaving('manager'));
  expect(await routeOf(company, await employee.reload(trip))).toBe('(ceo) → head → finance or finance2');
});

test('a former manager loses the request and its receipts', async ({ company, employee, manager, hr }) => {
  const claim = await employee.submitClaim();
  await company.import(newManager);
  const moved = await hr.reload(claim);
  expect([await inboxOf(hr), await inboxOf(manager), await inboxOf(manager, 'tab=done')]).toEqual([
    [claim.id],
    [],
    [],
  ]);
  expect(await statusFor(manager, claim)).toBe(404);
  expect(outcome(await manager.tryTo(moved, 'approve'))).toBe('404 notFound');
  expect(outcome(await manager.call('GET', `/files/${claim.files[0].id}`))).toBe('404 notFound');
});

test('a former manager who acted on it still reads it, but no longer decides', async ({
  company,
  employee,
  manager,
}) => {
  const trip = await employee.act(
    await manager.act(await employee.submitTrip(), 'return', 'Say more'),
    'submit',
  );
  await company.import(newManager);
  expect([await inboxOf(manager), await inboxOf(manager, 'tab=done')]).toEqual([[], [trip.id]]);
  expect(outcome(await manager.tryTo(await manager.reload(trip), 'approve'))).toBe('403 notYourStep');
});

test('an approved step stays as it was', async ({ company, employee, manager, hr }) => {
  const halfway = await manager.act(await employee.submitTrip(), 'approve');
  expect((await company.import(newManager)).moved).toBe(0);
  expect(await manager.reload(halfway)).toEqual(halfway);
  expect(await statusFor(hr, halfway)).toBe(404);
});

test('a new finance approver joins the open step, and a former one leaves it', async ({
  company,
  employee,
  manager,
  finance,
  finance2,
  admin,
}) => {
  const halfway = await manager.act(await employee.submitTrip(), 'approve');
  await company.import(setting('approvesAs', { admin: 'finance', finance2: '' }));
  const inboxes = await Promise.all([finance, admin, finance2].map((who) => inboxOf(who)));
  expect(inboxes).toEqual([[halfway.id], [halfway.id], []]);
  expect(await statusFor(finance2, halfway)).toBe(404);
  expect((await admin.reload(halfway)).waitingOn.since).toBe(halfway.waitingOn.since);
});

test('a later step gets its new people too, who are asked nothing until it opens', async ({
  company,
  employee,
  manager,
  admin,
}) => {
  const trip = await employee.submitTrip();
  await company.import(setting('approvesAs', { admin: 'finance', finance: '', finance2: '' }));
  expect(await inboxOf(admin)).toEqual([]);
  const halfway = await manager.act(await manager.reload(trip), 'approve');
  expect([await routeOf(company, halfway), await inboxOf(admin)]).toEqual(['manager → admin', [trip.id]]);
});

test('whoever has a request open can still act after an import changes its other people', async ({
  company,
  employee,
  manager,
  finance,
}) => {
  const [decided, withdrawn] = [await employee.submitTrip(), await employee.submitClaim()];
  await company.import(setting('approvesAs', { admin: 'finance' }));
  const halfway = await manager.act(decided, 'approve');
  await company.import(setting('approvesAs', { admin: '' }));
  expect(actionsOf(await finance.act(halfway, 'approve'))).toEqual([
    'submit',
    'reassign',
    'approve',
    'reassign',
    'approve',
  ]);
  await company.import(newManager);
  expect((await employee.act(withdrawn, 'withdraw')).status).toBe('withdrawn');
});

test("a successor's queue keeps the longest wait first, among what came to them directly", async ({
  server,
  company,
  employee,
  manager,
  head,
}) => {
  const queue = [];
  for (const day of [1, 2, 3, 4, 5, 6]) {
    await server.control.setClock(`2027-04-0${day}T04:00:00Z`);
    queue.push(await (day === 4 ? manager : employee).submitTrip({ estimatedTotal: 100 }));
  }
  await server.control.setClock('2027-04-15T04:00:00Z');
  await company.import(leaving('manager'));
  const { items } = await head.get('/approvals');
  expect(items.map(({ id, waitingOn }) => [id, waitingOn.since])).toEqual(
    queue.map(({ id, waitingOn }) => [id, waitingOn.since]),
  );
});

test('a change of people never hands a request to its applicant', async ({ company, employee, manager }) => {
  const halfway = await manager.act(await employee.submitTrip(), 'approve');
  await company.import(setting('approvesAs', { employee: 'finance', finance: '', finance2: '' }));
  expect(await routeOf(company, await employee.reload(halfway))).toBe('manager → (head)');
  expect(await inboxOf(employee)).toEqual([]);
});

test('nor does it hand a later step to who approved an earlier one', async ({
  company,
  employee,
  manager,
}) => {
  const halfway = await manager.act(await employee.submitTrip(), 'approve');
  await company.import(setting('approvesAs', { manager: 'finance' }));
  expect(await manager.reload(halfway)).toEqual(halfway);
  expect(await inboxOf(manager)).toEqual([]);
});

test('with nobody left the request has no approver, the import warns, and the next one tries again', async ({
  company,
  ceo,
  hr,
}) => {
  const leave = await ceo.submitLeave();
  const warned = async (sheets) => (await company.import(sheets)).warnings.join().includes(leave.number);
  expect(
    await warned({ employees: `code,active,approvesAs\n${codes.admin},false,\n${codes.hr},true,` }),
  ).toBe(true);
  expect((await ceo.get('/leave-requests')).items).toMatchObject([
    { status: 'pending', waitingOn: { approvers: [] } },
  ]);
  expect(await warned(setting('grade', { newcomer: 'G3' }))).toBe(true);

  expect(await warned(setting('approvesAs', { hr: 'hr' }))).toBe(false);
  expect(await inboxOf(hr)).toEqual([leave.id]);
  expect(actionsOf(await hr.act(await hr.reload(leave), 'approve'))).toEqual([
    'submit',
    'reassign',
    'reassign',
    'approve',
  ]);
});

test('a step left with nobody else goes to the earlier approver, and is never approved by default', async ({
  company,
  employee,
  manager,
}) => {
  const trip = await employee.submitTrip();
  await company.import(leaving('finance', 'finance2', 'head', 'ceo', 'admin'));
  const halfway = await manager.act(await manager.reload(trip), 'approve');
  expect(halfway).toMatchObject({ status: 'pending', currentStep: 2 });
  expect(idsOf(halfway.waitingOn.approvers)).toEqual([manager.id]);
});

test('a manager who comes back takes the step back from the stand-in', async ({
  company,
  employee,
  head,
}) => {
  const trip = await employee.submitTrip();
  await company.import(leaving('manager'));
  await company.import(setting('active', { manager: 'true' }));
  expect(await routeOf(company, await employee.reload(trip))).toBe('manager → finance or finance2');
  expect(await statusFor(head, trip)).toBe(404);
});

test("a leaver's own pending requests go on", async ({ company, employee, manager }) => {
  const claim = await employee.submitClaim();
  await company.import(leaving('employee'));
  expect(await inboxOf(manager)).toEqual([claim.id]);
  expect((await company.approveFully(await manager.reload(claim))).status).toBe('approved');
});

test('a new chain leaves submitted requests on their steps, also when people change later', async ({
  company,
  employee,
}) => {
  const trip = await employee.submitTrip();
  await company.import(chain('trip', 'hr'));
  expect(await employee.reload(trip)).toEqual(trip);
  await company.import(leaving('finance2'));
  expect(await routeOf(company, await employee.reload(trip))).toBe('manager → finance');
  expect(await routeOf(company, await employee.submitTrip())).toBe('hr');
});

test('importing the same people again moves nothing', async ({
  company,
  employee,
  ceo,
  head,
  finance,
  finance2,
}) => {
  await company.import(chain('expense', 'finance', 'manager', 'finance'));
  await Promise.all(
    [employee, ceo, head, finance, finance2].flatMap((who) => [
      who.submitTrip({ estimatedTotal: 10_000 }),
      who.submitLeave(),
      who.submitClaim(),
    ]),
  );
  await finance2.act(await employee.submitClaim([{ date: '2027-03-20' }]), 'approve');
  const { employees, departments } = sampleSheets(company.code);
  expect((await company.import({ employees, departments })).moved).toBe(0);
});
