import { sql } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import { pathOf } from '../support/client';
import { actionsOf, inboxOf, outcome, test } from './fixtures';

/** Each goes to the manager, and then to a second approver. */
const twoSteps = [
  { type: 'trip', second: 'finance', fill: (who) => who.tripFields() },
  { type: 'expense', second: 'finance', fill: (who) => who.claimFields() },
  { type: 'leave', second: 'hr', fill: (who) => who.leaveFields({ end: '2027-03-19' }) },
];

describe.for(twoSteps)('a $type request', ({ type, second, fill }) => {
  test('stays pending between steps, and is approved at the last', async ({ company, employee, manager }) => {
    const last = await company.as(second);
    const submitted = await employee.submit(type, await fill(employee));
    expect(submitted).toMatchObject({ status: 'pending', currentStep: 1, version: 2, allowed: ['withdraw'] });
    expect([await inboxOf(manager), await inboxOf(last)]).toEqual([[submitted.id], []]);

    const halfway = await manager.act(submitted, 'approve', 'Go ahead');
    expect(halfway).toMatchObject({ status: 'pending', currentStep: 2, version: 3, allowed: [] });
    expect(halfway.waitingOn).toMatchObject({ role: second, since: halfway.timeline[1].at });
    expect([await inboxOf(manager), await inboxOf(last)]).toEqual([[], [submitted.id]]);

    const approved = await last.act(halfway, 'approve');
    expect(await last.reload(approved)).toEqual(approved);
    expect(await employee.reload(approved)).toMatchObject({
      status: 'approved',
      waitingOn: null,
      timeline: [
        { action: 'submit', actorId: employee.id, at: submitted.submittedAt },
        { action: 'approve', step: 1, role: 'manager', actorName: 'Zhou Min 周敏', comment: 'Go ahead' },
        { action: 'approve', step: 2, role: second, actorId: last.id, comment: null },
      ],
    });
    expect(await inboxOf(last)).toEqual([]);
  });

  test('restarts at step 1 after a return, under the same number', async ({ company, employee, manager }) => {
    const last = await company.as(second);
    const fields = await fill(employee);
    const submitted = await employee.submit(type, fields);
    const returned = await last.act(await manager.act(submitted, 'approve'), 'return', 'Say more');
    expect(await employee.reload(returned)).toMatchObject({
      status: 'returned',
      allowed: ['edit', 'submit', 'dismiss'],
    });
    expect(outcome(await employee.call('DELETE', pathOf(returned)))).toBe('409 alreadyProcessed');
    expect(outcome(await employee.tryTo(returned, 'withdraw'))).toBe('409 alreadyProcessed');

    const again = await employee.act(await employee.save(type, fields, returned), 'submit');
    expect(again).toMatchObject({ status: 'pending', currentStep: 1, round: 2, number: submitted.number });
    expect([await inboxOf(manager), await inboxOf(last)]).toEqual([[again.id], []]);
    expect(outcome(await last.tryTo(again, 'approve'))).toBe('403 notYourStep');
    // Nobody has acted in this round.
    expect((await employee.act(again, 'withdraw')).status).toBe('withdrawn');
  });

  test('is final once approved, rejected or withdrawn', async ({ company, employee, manager }) => {
    const fields = await fill(employee);
    const endings = [
      await employee.act(await employee.submit(type, fields), 'withdraw'),
      await manager.act(await employee.submit(type, fields), 'reject', 'No'),
      await company.approveFully(await employee.submit(type, fields)),
    ];
    expect(endings.map(({ status }) => status)).toEqual(['withdrawn', 'rejected', 'approved']);
    for (const ended of endings) {
      const attempts = await Promise.all([
        ...['submit', 'withdraw'].map((action) => employee.tryTo(ended, action)),
        ...['approve', 'reject', 'return'].map((action) => manager.tryTo(ended, action, 'Again')),
        employee.call('PUT', pathOf(ended), { ...fields, version: ended.version }),
        employee.call('DELETE', pathOf(ended)),
      ]);
      expect(attempts.map(outcome)).toEqual(Array(7).fill('409 alreadyProcessed'));
      expect((await employee.reload(ended)).version).toBe(ended.version);
    }
    expect(await inboxOf(manager)).toEqual([]);
  });
});

test('a pending request cannot be edited, deleted or submitted again', async ({ employee }) => {
  const trip = await employee.submitTrip();
  const attempts = [
    await employee.call('PUT', pathOf(trip), { purpose: 'Holiday', version: trip.version }),
    await employee.call('DELETE', pathOf(trip)),
    await employee.tryTo(trip, 'submit'),
  ];
  expect(attempts.map(outcome)).toEqual(Array(3).fill('409 alreadyProcessed'));
  expect(await employee.reload(trip)).toEqual(trip);
});

test('a draft can only be submitted', async ({ employee }) => {
  const draft = await employee.save('trip', await employee.tripFields());
  for (const action of ['withdraw', 'approve', 'reject', 'return'])
    expect(outcome(await employee.tryTo(draft, action, 'Why not'))).toBe('409 alreadyProcessed');
});

test('withdrawing is refused once an approver has acted', async ({ employee, manager }) => {
  const halfway = await manager.act(await employee.submitTrip(), 'approve');
  expect(outcome(await employee.tryTo(halfway, 'withdraw'))).toBe('409 alreadyProcessed');
});

test('the applicant never decides, and an approver neither withdraws nor resubmits', async ({
  employee,
  manager,
}) => {
  const trip = await employee.submitTrip();
  for (const action of ['approve', 'reject', 'return'])
    expect(outcome(await employee.tryTo(trip, action, 'Mine'))).toBe('403 notYourStep');
  expect(outcome(await manager.tryTo(trip, 'withdraw'))).toBe('403 notYourStep');
  expect(outcome(await manager.tryTo(await manager.act(trip, 'return', 'Fix'), 'submit'))).toBe(
    '403 notYourStep',
  );
});

test("an approver cannot take another's step, early or late", async ({ employee, manager, finance }) => {
  const trip = await employee.submitTrip();
  expect(outcome(await finance.tryTo(trip, 'approve'))).toBe('403 notYourStep');
  expect(outcome(await manager.tryTo(await manager.act(trip, 'approve'), 'approve'))).toBe('403 notYourStep');
});

test.for(['reject', 'return'])('%s needs a comment', async (action, { employee, manager }) => {
  const trip = await employee.submitTrip();
  for (const comment of [undefined, null, '', ' \u3000'])
    expect(outcome(await manager.tryTo(trip, action, comment))).toBe('422 commentRequired');
  expect(await employee.reload(trip)).toEqual(trip);
});

test('an action carries nothing but a version and a comment', async ({ employee, manager }) => {
  const trip = await employee.submitTrip();
  for (const body of [{}, { version: 2, status: 'approved' }, { version: 2, comment: 'x'.repeat(501) }])
    expect(outcome(await manager.call('POST', `${pathOf(trip)}/approve`, body))).toBe('422 invalid');
});

test('every line needs a receipt', async ({ employee }) => {
  const draft = await employee.save(
    'expense',
    await employee.claimFields([{}, { amount: 5, receiptFileIds: [] }]),
  );
  expect((await employee.tryTo(draft, 'submit')).body).toMatchObject({
    status: 422,
    code: 'receiptRequired',
    errors: [{ path: 'lines.1.receiptFileIds' }],
  });
});

test('approving a request that was withdrawn meanwhile is "already processed"', async ({
  employee,
  manager,
}) => {
  const trip = await employee.submitTrip();
  await employee.act(trip, 'withdraw');
  expect(outcome(await manager.tryTo(trip, 'approve'))).toBe('409 alreadyProcessed');
  expect((await manager.reload(trip)).status).toBe('withdrawn');
});

test('an old version is refused even when the request is pending at the same step again', async ({
  employee,
  manager,
}) => {
  const seen = await employee.submitTrip();
  const returned = await manager.act(seen, 'return', 'Check the estimate');
  const dearer = await employee.save('trip', await employee.tripFields({ estimatedTotal: 9000 }), returned);
  await employee.act(dearer, 'submit');
  expect(outcome(await manager.tryTo(seen, 'approve'))).toBe('409 alreadyProcessed');
});

test('each request gets a short number of its own at submit', async ({ employee, newcomer }) => {
  const filed = await Promise.all(
    [employee, newcomer].flatMap((who) => [who.submitTrip(), who.submitClaim(), who.submitLeave()]),
  );
  const numbers = new Set(filed.map(({ number }) => number));
  expect([...numbers]).toEqual(Array(6).fill(expect.stringMatching(/^[A-Z]{2}-\d{4}$/)));
});

describe('the timeline', () => {
  test('only grows, over every round', async ({ company, employee, manager }) => {
    const first = await employee.submitTrip();
    const returned = await manager.act(first, 'return', 'Say more');
    const approved = await company.approveFully(await employee.act(returned, 'submit'));
    expect(actionsOf(approved)).toEqual(['submit', 'return', 'submit', 'approve', 'approve']);
    expect(approved.timeline.map(({ round }) => round)).toEqual([1, 1, 2, 2, 2]);
    expect(approved.timeline.slice(0, 2)).toEqual([...first.timeline, returned.timeline[1]]);
  });

  test.for(['actions', 'rounds'])(
    'is append-only in the table %s itself',
    async (table, { server, employee }) => {
      await employee.submitTrip();
      for (const command of [
        `update ${table} set round = 9`,
        `delete from ${table}`,
        `truncate ${table} cascade`,
      ]) {
        const attempt = server.backend.database.transaction(async ({ orm }) => orm.execute(sql.raw(command)));
        await expect(attempt).rejects.toMatchObject({ cause: { message: `${table} is append-only` } });
      }
    },
  );
});

test('an action whose last write fails changes nothing at all', async ({
  server,
  employee,
  manager,
  finance,
}) => {
  const execute = (command) =>
    server.backend.database.connect(async ({ orm }) => orm.execute(sql.raw(command)));
  const trip = await employee.submitTrip();
  await execute('alter table notifications add constraint out_of_order check (false) not valid');
  const failed = await manager.tryTo(trip, 'approve');
  await execute('alter table notifications drop constraint out_of_order');
  expect(outcome(failed)).toBe('500 internal');
  expect(await employee.reload(trip)).toEqual(trip);
  expect([await inboxOf(manager), await inboxOf(finance)]).toEqual([[trip.id], []]);
});

test('after a resubmit the approver sees what changed since the last return', async ({
  employee,
  manager,
}) => {
  const fields = await employee.claimFields([{ amount: 10 }, { amount: 20 }, { amount: 30 }]);
  const [kept, edited, removed] = fields.lines;
  const [added] = (await employee.claimFields([{ amount: 5 }])).lines;
  const resubmit = async (request, ...edits) => {
    let current = await manager.act(request, 'return', 'Check it');
    for (const edit of edits) current = await employee.save('expense', edit, current);
    return manager.reload(await employee.act(current, 'submit'));
  };

  const first = await employee.submit('expense', fields);
  expect(first.changes).toEqual([]);
  const revised = { title: 'Lunches', lines: [kept, { ...edited, amount: 25 }, added] };
  const second = await resubmit(first, { ...fields, title: 'Halfway there' }, revised);
  expect(second.changes).toMatchObject([
    { kind: 'field', field: 'total', before: 60, after: 40 },
    { kind: 'field', field: 'title', before: 'March expenses', after: 'Lunches' },
    { kind: 'lineField', line: { id: edited.id }, field: 'amount', before: 20, after: 25 },
    { kind: 'lineAdded', line: { id: added.id } },
    { kind: 'lineRemoved', line: { id: removed.id } },
  ]);
  expect((await resubmit(second)).changes).toEqual([]);
});
