import { describe, expect } from 'vitest';
import { compactInboxCounts } from '../../src/services/requests/lists';
import { select } from '../support/store';
import { idsOf, inboxOf, outcome, test } from './fixtures';

/** Every page's ids, following the cursor. */
async function pagesOf(client, path, between = async () => {}) {
  const pages = [];
  for (let cursor = ''; cursor !== null; await between()) {
    const page = await client.get(`${path}&cursor=${cursor}`);
    pages.push(idsOf(page.items));
    cursor = page.nextCursor;
  }
  return pages;
}

async function inTurn(count: number, make: () => Promise<any>) {
  const made = [];
  while (made.length < count) made.push(await make());
  return made;
}

describe("one's own list", () => {
  test('is empty for a new employee, whatever colleagues file', async ({ employee, newcomer }) => {
    await employee.submitTrip();
    for (const kind of ['trips', 'claims', 'leave-requests'])
      expect(await newcomer.get(`/${kind}`)).toEqual({ items: [], nextCursor: null });
  });

  test('is newest first, filters by status, and says who has a request since when', async ({
    employee,
    manager,
  }) => {
    const rejected = await manager.act(await employee.submitTrip(), 'reject', 'No');
    const pending = await employee.submitTrip();
    const draft = await employee.save('trip', {});
    await employee.submitClaim();
    expect(idsOf((await employee.get('/trips?status=&cursor=')).items)).toEqual(
      idsOf([draft, pending, rejected]),
    );
    expect((await employee.get('/trips?status=pending')).items).toMatchObject([
      {
        number: pending.number,
        total: 3000,
        waitingOn: { approvers: [{ name: 'Zhou Min 周敏' }], since: pending.submittedAt },
      },
    ]);
  });

  test('pages without gaps or repeats while new requests arrive', async ({ employee }) => {
    const drafts = await inTurn(40, () => employee.save('trip', {}));
    const pages = await pagesOf(employee, '/trips?status=draft', () => employee.save('trip', {}));
    expect(pages.map((page) => page.length)).toEqual([20, 20]);
    expect(pages.flat()).toEqual(idsOf(drafts).reverse());
  });

  test('is searched by number, title, city in either language and line, taking wildcards literally', async ({
    employee,
  }) => {
    const audit = await employee.submitTrip({ purpose: 'Year-end AUDIT' });
    const sale = await employee.save('trip', { purpose: "100% sale at O'Neill_s", destinationName: '拉萨' });
    const claim = await employee.submitClaim([{ description: 'Hotpot' }]);
    const found = async (q, kind = 'trips') =>
      idsOf((await employee.get(`/${kind}?q=${encodeURIComponent(q)}`)).items);
    for (const q of [' audit ', 'BEIJING', '北京', audit.number, audit.number.slice(3)])
      expect(await found(q), q).toEqual([audit.id]);
    for (const q of ['%', '_', "o'neill", '拉萨']) expect(await found(q), q).toEqual([sale.id]);
    expect([await found('hotpot', 'claims'), await found('hotpot'), await found('\\')]).toEqual([
      [claim.id],
      [],
      [],
    ]);
  });
});

describe('the inbox', () => {
  test('groups by type with counts, longest wait first', async ({ employee, newcomer, manager }) => {
    const leave = await employee.submitLeave();
    const claim = await newcomer.submitClaim([{ amount: 150, overReason: 'With a client' }]);
    const trips = [await employee.submitTrip(), await newcomer.submitTrip()];
    const counts = { trip: 2, expense: 1, leave: 1 };
    expect(await manager.get('/approvals?tab=pending')).toMatchObject({
      counts,
      items: [
        {
          id: trips[0].id,
          applicant: { name: 'Chen Lu 陈露' },
          total: 3000,
          submittedAt: trips[0].submittedAt,
        },
        { id: trips[1].id, overStandard: false, version: trips[1].version },
        { id: claim.id, type: 'expense', total: 150, overStandard: true },
        { id: leave.id, type: 'leave', total: 1 },
      ],
    });
    expect(await manager.get('/approvals?type=expense')).toMatchObject({ counts, items: [{ id: claim.id }] });
    expect(await inboxOf(manager, 'q=müller')).toEqual([trips[1].id, claim.id]);
    expect(await inboxOf(manager, `q=${leave.number}`)).toEqual([leave.id]);
  });

  test("keeps one's own decisions under Done, latest first", async ({
    employee,
    manager,
    finance,
    finance2,
  }) => {
    const [trip, claim, leave] = [
      await employee.submitTrip(),
      await employee.submitClaim(),
      await employee.submitLeave(),
    ];
    await manager.act(claim, 'return', 'Check it');
    await finance.act(await manager.act(trip, 'approve'), 'reject', 'No');
    await employee.act(leave, 'withdraw');
    expect(await manager.get('/approvals?tab=done')).toMatchObject({
      counts: { trip: 0, expense: 0, leave: 0 },
      items: [
        { id: trip.id, decision: 'approve', status: 'rejected' },
        { id: claim.id, decision: 'return', status: 'returned' },
      ],
    });
    expect(await inboxOf(manager, 'tab=done&type=expense')).toEqual([claim.id]);
    expect(await inboxOf(finance2, 'tab=done')).toEqual([]);
  });

  test('pages across types on both tabs, also while items are being decided', async ({
    employee,
    manager,
  }) => {
    const receiptFileIds = [await employee.receipt()];
    const claims = await inTurn(23, () => employee.submitClaim([{ amount: 1, receiptFileIds }]));
    const trips = await inTurn(22, () => employee.submitTrip());
    const all = [...trips, ...claims];
    expect((await pagesOf(manager, '/approvals?type=trip')).flat()).toEqual(idsOf(trips));
    expect((await pagesOf(manager, '/approvals?q=march')).flat()).toEqual(idsOf(claims));

    const waiting = [...all];
    const decideSome = async () => {
      for (const request of waiting.splice(0, 15)) await manager.act(request, 'approve');
    };
    expect((await pagesOf(manager, '/approvals?tab=pending', decideSome)).flat()).toEqual(idsOf(all));
    expect((await pagesOf(manager, '/approvals?tab=done')).flat()).toEqual(idsOf(all).reverse());
    expect((await pagesOf(manager, '/approvals?tab=done&type=trip')).flat()).toEqual(idsOf(trips).reverse());
  });

  test('is searched to its end, ten thousand decisions a call', async ({ server, employee, manager }) => {
    const sought = await manager.act(await employee.submitTrip({ purpose: 'Zeppelin fair' }), 'approve');
    const other = await manager.act(await employee.submitTrip(), 'approve');
    await select(
      server.backend,
      `with copies as (
        insert into requests (id, org_id, employee_id, type, status, version, round, current_step, fields, headline, search_text, created_at)
        select gen_random_uuid(), org_id, employee_id, type, 'rejected', version, round, current_step, '{}', headline, search_text, created_at
        from requests, generate_series(1, 10000) where id = '${other.id}' returning id)
      insert into assignments select id, '${manager.id}', 'trip', false, '2028-01-01', 'reject', '2028-01-01', null, '${employee.id}', '' from copies`,
    );
    expect(await pagesOf(manager, '/approvals?tab=done&q=zeppelin')).toEqual([[], [sought.id]]);
    expect(await pagesOf(manager, `/approvals?tab=done&q=${sought.number}`)).toEqual([[], [sought.id]]);
  });

  test('keeps its counts when housekeeping compacts them', async ({ server, employee, manager }) => {
    const trips = await inTurn(3, () => employee.submitTrip());
    await employee.act(await employee.submitLeave(), 'withdraw');
    await compactInboxCounts(server.backend);
    const rows = `select type, change from inbox_tallies where approver_id = '${manager.id}'`;
    expect(await select(server.backend, rows)).toEqual([{ type: 'trip', change: 3 }]);
    await manager.act(trips[0], 'approve');
    expect((await manager.get('/approvals')).counts).toEqual({ trip: 2, expense: 0, leave: 0 });
  });
});

test.for([
  '/trips?status=lost',
  '/trips?cursor=nonsense',
  '/approvals?tab=all',
  '/approvals?cursor=%00',
  '/leave-balances?year=soon',
])('%s is refused', async (path, { manager }) =>
  expect(outcome(await manager.call('GET', path))).toBe('422 invalid'),
);

test('badges count pending and returned requests, and pending approvals', async ({
  company,
  employee,
  manager,
}) => {
  await company.approvedTrip();
  await employee.save('trip', {});
  await employee.act(await employee.submitTrip(), 'withdraw');
  await manager.act(await employee.submitTrip(), 'return', 'Say more');
  await manager.act(await employee.submitLeave(), 'reject', 'No');
  await employee.submitTrip();
  await employee.submitClaim();
  await manager.submitLeave();
  expect((await employee.get('/me')).badges).toEqual({ trip: 2, expense: 1, leave: 0, approvals: 0 });
  expect((await manager.get('/me')).badges).toEqual({ trip: 0, expense: 0, leave: 1, approvals: 2 });
});
