import { describe, expect } from 'vitest';
import { Company } from '../support/company';
import { inboxOf, outcome, test } from './fixtures';

const everyone = ['employee', 'manager', 'finance', 'finance2', 'head', 'ceo', 'hr', 'admin', 'newcomer'];

async function readersOf(company: Company, path: string) {
  const statuses = await Promise.all(
    everyone.map(async (who) => (await (await company.as(who)).call('GET', path)).status),
  );
  expect(statuses.filter((status) => status !== 200 && status !== 404)).toEqual([]);
  return everyone.filter((_, index) => statuses[index] === 200);
}

test('a claim and its receipt are read by the owner, by finance from its submit, and by each approver from when it reaches them', async ({
  company,
  employee,
  manager,
  head,
  finance,
}) => {
  const draft = await employee.save(
    'expense',
    await employee.claimFields([{ amount: 6000, overReason: 'A banquet' }]),
  );
  const expectReaders = async (...readers) => {
    expect(await readersOf(company, `/claims/${draft.id}`)).toEqual(readers);
    expect(await readersOf(company, `/files/${draft.files[0].id}`)).toEqual(readers);
  };
  await expectReaders('employee');
  const submitted = await employee.act(draft, 'submit');
  await expectReaders('employee', 'manager', 'finance', 'finance2');
  const halfway = await manager.act(submitted, 'approve');
  await expectReaders('employee', 'manager', 'finance', 'finance2', 'head');
  await finance.act(await head.act(halfway, 'approve'), 'approve');
  await expectReaders('employee', 'manager', 'finance', 'finance2', 'head');
});

test('another organisation finds nothing, and cannot use its cities', async ({ server, employee }) => {
  const other = await Company.create(server.url, server.control);
  const trip = await employee.submitTrip();
  expect(await readersOf(other, `/trips/${trip.id}`)).toEqual([]);
  expect(outcome(await (await other.as('manager')).tryTo(trip, 'approve'))).toBe('404 notFound');
  const stranger = await other.as('employee');
  const draft = await stranger.save('trip', await employee.tripFields());
  expect((await stranger.tryTo(draft, 'submit')).body.errors).toEqual([
    { path: 'destinationCityId', code: 'unknown' },
  ]);
});

test('a request is found only under its own kind', async ({ company, employee }) => {
  expect(await readersOf(company, `/claims/${(await employee.submitTrip()).id}`)).toEqual([]);
});

test('reading a claim gives no right to its trip', async ({ company, ceo, employee, head }) => {
  const trip = await company.approvedTrip();
  const claim = await employee.submitClaim([{ category: 'entertainment', amount: 5000 }], {
    tripId: trip.id,
  });
  await company.approveFully(claim);
  expect((await head.reload(claim)).spending).toMatchObject([{ number: trip.number }]);
  expect(await readersOf(company, `/trips/${trip.id}`)).toEqual([
    'employee',
    'manager',
    'finance',
    'finance2',
  ]);
  expect((await ceo.get('/trips')).items).toEqual([]);
});

describe("a returned request's unsent edits", () => {
  async function returnedAndEdited(employee, manager) {
    const returned = await manager.act(await employee.submitClaim(), 'return', 'Check it');
    const line = { amount: 987.65, date: '2027-02-17', description: 'Karaoke' };
    const edited = await employee.save(
      'expense',
      await employee.claimFields([line], { title: 'Secret' }),
      returned,
    );
    return { returned, edited };
  }

  test('show to the owner, and not in the detail that approvers read', async ({
    company,
    employee,
    manager,
  }) => {
    const { returned, edited } = await returnedAndEdited(employee, manager);
    expect(await employee.reload(edited)).toMatchObject({
      title: 'Secret',
      total: 987.65,
      status: 'returned',
    });
    expect(await manager.reload(edited)).toEqual({ ...returned, version: edited.version });
    expect(await readersOf(company, `/files/${edited.files[0].id}`)).toEqual(['employee']);
    expect(await readersOf(company, `/files/${returned.files[0].id}`)).toEqual([
      'employee',
      'manager',
      'finance',
      'finance2',
    ]);
  });

  test("show in the owner's list, and not in the inbox", async ({ employee, manager }) => {
    await returnedAndEdited(employee, manager);
    expect((await employee.get('/claims')).items).toMatchObject([
      { title: 'Secret', total: 987.65, overStandard: true },
    ]);
    expect((await manager.get('/approvals?tab=done')).items).toMatchObject([
      { title: 'March expenses', total: 60, startDate: '2027-03-01', overStandard: false },
    ]);
  });

  test("cannot be found by an approver's search until they are submitted", async ({ employee, manager }) => {
    const { edited } = await returnedAndEdited(employee, manager);
    const found = (tab, words) => Promise.all(words.map((q) => inboxOf(manager, `tab=${tab}&q=${q}`)));
    expect(await found('done', ['secret', 'karaoke', 'march'])).toEqual([[], [], [edited.id]]);

    const fields = await employee.claimFields([{ description: 'Karaoke' }], { title: 'Secret' });
    await employee.act(await employee.save('expense', fields, edited), 'submit');
    expect(await found('pending', ['secret', 'karaoke', 'march'])).toEqual([[edited.id], [edited.id], []]);
  });

  test('leave the request findable by what was submitted', async ({ employee, manager }) => {
    const returned = await manager.act(await employee.submitTrip({ purpose: 'Audit' }), 'return', 'Check it');
    await employee.save('trip', { destinationName: 'Lhasa' }, returned);
    const found = await Promise.all(
      ['北京', 'beijing', 'lhasa'].map((q) => inboxOf(manager, `tab=done&q=${q}`)),
    );
    expect(found).toEqual([[returned.id], [returned.id], []]);
  });
});
