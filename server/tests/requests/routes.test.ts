import { expect } from 'vitest';
import { codes } from '../support/sample-company';
import { chain, inboxOf, leaving, outcome, routeOf, setting, test } from './fixtures';

const fill = {
  trip: (who, estimatedTotal) => who.tripFields({ estimatedTotal }),
  expense: (who, amount) => who.claimFields([{ category: 'entertainment', amount }]),
  leave: (who, days) => who.leaveFields({ end: `2027-03-${14 + days}` }),
};

test.for([
  ['employee', 'trip', 9999.99, 'manager → finance or finance2'],
  ['employee', 'trip', 10_000, 'manager → head → finance or finance2'],
  ['head', 'trip', 20_000, 'ceo → finance or finance2'],
  ['ceo', 'trip', 100, 'finance or finance2'],
  ['employee', 'expense', 5000, 'manager → head → finance or finance2'],
  ['finance', 'expense', 100, 'ceo → finance2'],
  ['finance2', 'expense', 100, 'finance → (ceo)'],
  ['ceo', 'leave', 1, '(admin)'],
  ['employee', 'leave', 4, 'manager'],
  ['employee', 'leave', 5, 'manager → hr'],
] as const)(
  "%s's %s of %d goes to %s, as shown beforehand",
  async ([who, type, total, route], { company }) => {
    const applicant = await company.as(who);
    const draft = await applicant.save(type, await fill[type](applicant, total));
    const submitted = await applicant.act(draft, 'submit');
    expect([await routeOf(company, draft), await routeOf(company, submitted)]).toEqual([route, route]);
    const { status, timeline } = await company.approveFully(submitted);
    expect([status, timeline.length]).toEqual(['approved', 1 + route.split('→').length]);
  },
);

test('the timeline lists the skipped steps, and why', async ({ ceo, head }) => {
  expect((await ceo.reload(await ceo.submitTrip())).timeline[0].skipped).toMatchObject([
    { role: 'manager', reason: 'noManager' },
    { role: 'deptHead', reason: 'belowThreshold', amountOver: 10_000 },
  ]);
  expect((await head.submitTrip({ estimatedTotal: 20_000 })).timeline[0].skipped).toMatchObject([
    { role: 'deptHead', reason: 'applicant' },
  ]);
});

test('the department head is the nearest one above who is active', async ({ company, employee }) => {
  await company.import(leaving('head'));
  const trip = await employee.submitTrip({ estimatedTotal: 10_000 });
  expect(await routeOf(company, trip)).toBe('manager → ceo → finance or finance2');
});

test('the first finance approver to act decides', async ({ employee, manager, finance, finance2 }) => {
  const trip = await manager.act(await employee.submitTrip(), 'approve');
  expect([await inboxOf(finance), await inboxOf(finance2)]).toEqual([[trip.id], [trip.id]]);
  await finance2.act(trip, 'reject', 'Over budget');
  expect(outcome(await finance.tryTo(trip, 'approve'))).toBe('409 alreadyProcessed');
  expect([await inboxOf(finance), (await finance.reload(trip)).status]).toEqual([[], 'rejected']);
});

test('a manager who is also in finance is left out of the finance step', async ({
  company,
  employee,
  finance,
}) => {
  await company.import(setting('manager', { employee: codes.finance }));
  const trip = await finance.act(await employee.submitTrip(), 'approve');
  expect(await routeOf(company, trip)).toBe('finance → finance2');
  expect(outcome(await finance.tryTo(trip, 'approve'))).toBe('403 notYourStep');
});

test('two finance steps take two people, and a new round starts afresh', async ({
  company,
  employee,
  finance,
  finance2,
}) => {
  await company.import(chain('trip', 'finance', 'finance'));
  const halfway = await finance2.act(await employee.submitTrip(), 'approve');
  expect([await inboxOf(finance), await inboxOf(finance2)]).toEqual([[halfway.id], []]);
  expect(outcome(await finance2.tryTo(halfway, 'approve'))).toBe('403 notYourStep');

  const again = await employee.act(await finance.act(halfway, 'return', 'Say more'), 'submit');
  expect((await finance2.act(await finance.act(again, 'approve'), 'approve')).status).toBe('approved');
});

test("a finance step's only approver acts again, and finds it in their inbox again", async ({
  finance,
  finance2,
}) => {
  const halfway = await finance.act(await finance2.submitTrip(), 'approve');
  expect(halfway).toMatchObject({
    status: 'pending',
    currentStep: 2,
    allowed: ['approve', 'reject', 'return'],
  });
  expect([await inboxOf(finance), await inboxOf(finance, 'tab=done')]).toEqual([[halfway.id], []]);
});

test('the route is worked out again at each submit', async ({ company, employee, manager }) => {
  const returned = await manager.act(await employee.submitTrip(), 'return', 'Add the flights');
  const dearer = await employee.save('trip', await employee.tripFields({ estimatedTotal: 12_000 }), returned);
  expect(await routeOf(company, await employee.act(dearer, 'submit'))).toBe(
    'manager → head → finance or finance2',
  );
});

test('with no stand-in, submit names the missing role and leaves the draft', async ({ company, ceo }) => {
  await company.import(leaving('admin', 'finance', 'finance2'));
  const draft = await ceo.save('trip', await ceo.tripFields());
  expect((await ceo.tryTo(draft, 'submit')).body).toMatchObject({
    status: 422,
    code: 'noApprover',
    missingRole: 'finance',
  });
  expect(await ceo.reload(draft)).toEqual(draft);
});

test('the Approvals tile is for approvers, and for anyone who was ever routed a request', async ({
  ceo,
  hr,
  admin,
  employee,
}) => {
  const hasTile = async (who) => (await who.get('/me')).isApprover;
  expect([await hasTile(hr), await hasTile(admin), await hasTile(employee)]).toEqual([true, false, false]);
  const leave = await ceo.submitLeave();
  expect(await hasTile(admin)).toBe(true);
  await ceo.act(leave, 'withdraw');
  expect(await hasTile(admin)).toBe(true);
});
