import { noFacts } from '@expense-approval/core/contracts/readings';
import { expect } from 'vitest';
import { saveReading } from '../../src/services/files/readings';
import { outcome, test as base } from '../requests/fixtures';
import { pathOf } from '../support/client';

// The fixtures' clock stands at 15 April 2027.
const may = { startDate: '2027-05-03', endDate: '2027-05-05' };

const test = base.extend<{ read: (claim, facts?) => Promise<any> }>({
  /** Gives each of a claim's receipts that reading, or with null finds it unreadable. */
  read: async ({ server, employee }, use) => {
    const { orgId } = (await employee.get('/me')).employee;
    await use(async (claim, facts = {}) => {
      for (const { id } of claim.files)
        await saveReading(server.backend, { id, orgId, pages: 1 }, facts && { ...noFacts, ...facts });
      return claim;
    });
  },
});

const approveIfClean = (who, request) =>
  who.call('POST', `${pathOf(request)}/approve`, { version: request.version, onlyIfClean: true });

/** What the inbox row says, and then what the approval does. */
async function verdictOn(approver, request) {
  const row = (await approver.get('/approvals')).items.find(({ id }) => id === request.id);
  return [row.clean, outcome(await approveIfClean(approver, request))];
}

const clean = [true, '200'];
const notClean = [false, '409 notClean'];

test('a plain trip, claim and leave request are clean', async ({ employee, manager, read }) => {
  const requests = [
    await employee.submitTrip(may),
    await read(await employee.submitClaim()),
    await employee.submitLeave({ start: '2027-05-17', end: '2027-05-17' }),
  ];
  for (const request of requests) expect(await verdictOn(manager, request)).toEqual(clean);
});

test.for([
  ['a finding', { amount: 150, overReason: 'With a customer' }],
  ['a notice', { date: '2027-05-01' }],
  ['a notice that only approvers get', { amount: 5, currency: 'USD', fxRate: 7.1 }],
  ['a line without a standard', { category: 'entertainment' }],
] as const)(
  'a claim with %s is not, and can still be approved on its own',
  async ([, line], { employee, manager, read }) => {
    const claim = await read(await employee.submitClaim([line]));
    expect(await verdictOn(manager, claim)).toEqual(notClean);
    expect((await manager.act(claim, 'approve')).currentStep).toBe(2);
  },
);

test('a claim is clean only once every receipt has been read', async ({ employee, manager, read }) => {
  const claim = await employee.submitClaim([{}, { date: '2027-03-02' }]);
  await read({ files: [claim.files[0]] });
  expect(await verdictOn(manager, claim)).toEqual(notClean);
  await read({ files: [claim.files[1]] });
  expect(await verdictOn(manager, claim)).toEqual(clean);
});

test('an unreadable receipt is not clean', async ({ employee, manager, read }) => {
  expect(await verdictOn(manager, await read(await employee.submitClaim(), null))).toEqual(notClean);
});

test('nor is a duplicate invoice that was found after the submit', async ({
  employee,
  newcomer,
  manager,
  read,
}) => {
  const [first, second] = [await newcomer.submitClaim(), await employee.submitClaim()];
  for (const claim of [first, second]) await read(claim, { invoiceKeys: ['number 61200934'] });
  expect(await verdictOn(manager, second)).toEqual(notClean);
});

test('a question keeps a request from being clean until it is answered', async ({ employee, manager }) => {
  const trip = await employee.submitTrip(may);
  await manager.ok('POST', `${pathOf(trip)}/comments`, { text: 'Could it be a call?' });
  expect(await verdictOn(manager, trip)).toEqual(notClean);
  await employee.ok('POST', `${pathOf(trip)}/comments`, { text: 'They want to see the samples' });
  expect(await verdictOn(manager, trip)).toEqual(clean);
});

test('a reduced claim is not clean for the next approver', async ({ employee, manager, finance, read }) => {
  const claim = await read(await employee.submitClaim());
  const reductions = [{ lineId: claim.lines[0].id, amount: 50, reason: 'Without the wine' }];
  const reduced = await manager.ok('POST', `${pathOf(claim)}/approve`, {
    version: claim.version,
    reductions,
  });
  expect(await verdictOn(finance, reduced)).toEqual(notClean);
});

test('neither a resubmitted request nor a change of an approved one is clean', async ({
  company,
  employee,
  manager,
}) => {
  const change = await employee.submitTrip({
    ...may,
    replacesId: (await company.approvedTrip('employee', may)).id,
  });
  const leave = await employee.submitLeave({ start: '2027-05-17', end: '2027-05-17' });
  const resubmitted = await employee.act(await manager.act(leave, 'return', 'Who covers?'), 'submit');
  for (const request of [change, resubmitted]) expect(await verdictOn(manager, request)).toEqual(notClean);
});

test('a request that moved on, or is not the caller’s to approve, is refused as such', async ({
  employee,
  manager,
}) => {
  const trip = await employee.submitTrip();
  expect(outcome(await approveIfClean(employee, trip))).toBe('403 notYourStep');
  await employee.act(trip, 'withdraw');
  expect(outcome(await approveIfClean(manager, trip))).toBe('409 alreadyProcessed');
});
