import { expect } from 'vitest';
import { codes } from '../../support/sample-company';
import { select } from '../../support/store';
import { outcome, test } from '../fixtures';

function linesOf({ backend }, claim, columns: string) {
  return select(
    backend,
    `select ${columns} from claim_lines where request_id = '${claim.id}' order by round, position`,
  );
}

const onAndOffTheTrip = [{ date: '2027-03-02' }, { date: '2027-03-20' }];

test('a line is charged to its trip, linked or not, or else to the department', async ({
  server,
  company,
  employee,
}) => {
  const trip = await company.approvedTrip('employee', { costCentre: 'CC-300' });
  const onTrip = { trip_id: trip.id, cost_centre: 'CC-300' };
  const unlinked = await employee.submitClaim(onAndOffTheTrip);
  const linked = await employee.submitClaim([{ date: '2027-03-21' }], { tripId: trip.id });
  expect(await linesOf(server, unlinked, 'trip_id, cost_centre')).toEqual([
    onTrip,
    { trip_id: null, cost_centre: 'CC-210' },
  ]);
  expect(await linesOf(server, linked, 'trip_id, cost_centre')).toEqual([onTrip]);
  expect(unlinked.costCentre).toBeNull();
});

test('a change of the trip leaves its earlier lines charged as they were', async ({
  server,
  company,
  employee,
}) => {
  const old = await company.approvedTrip('employee', { costCentre: 'CC-300' });
  const earlier = await employee.submitClaim([{}], { tripId: old.id });
  const change = await company.approvedTrip('employee', { replacesId: old.id });
  const later = await employee.submitClaim([{ amount: 20 }], { tripId: old.id });
  expect(await linesOf(server, earlier, 'trip_id, cost_centre')).toEqual([
    { trip_id: old.id, cost_centre: 'CC-300' },
  ]);
  expect(await linesOf(server, later, 'trip_id, cost_centre')).toEqual([
    { trip_id: change.id, cost_centre: 'CC-210' },
  ]);
});

test("the claim's own cost centre wins, and must be one of the company's", async ({
  server,
  company,
  employee,
  manager,
}) => {
  await company.approvedTrip();
  const claim = await employee.submitClaim(onAndOffTheTrip, { costCentre: 'CC-300' });
  expect((await manager.reload(claim)).costCentre).toBe('CC-300');
  expect(await linesOf(server, claim, 'cost_centre')).toEqual(Array(2).fill({ cost_centre: 'CC-300' }));

  const draft = await employee.save('expense', await employee.claimFields([{}], { costCentre: 'CC-999' }));
  const refused = await employee.tryTo(draft, 'submit');
  expect([outcome(refused), refused.body.errors]).toEqual([
    '422 invalid',
    [{ path: 'costCentre', code: 'unknown' }],
  ]);
});

test('each round keeps the department that it was submitted in', async ({
  server,
  company,
  employee,
  manager,
}) => {
  const returned = await manager.act(await employee.submitClaim(), 'return', 'Say more');
  await company.import({
    departments: 'code,name,costCentre\nNEW,Exports,CC-900',
    employees: `code,department\n${codes.employee},NEW`,
  });
  await employee.act(returned, 'submit');
  expect(await linesOf(server, returned, 'round, department_name, cost_centre')).toEqual([
    { round: 1, department_name: returned.applicant.department, cost_centre: 'CC-210' },
    { round: 2, department_name: 'Exports', cost_centre: 'CC-900' },
  ]);
});

test('stored base amounts add up to the total', async ({ server, employee }) => {
  const claim = await employee.submitClaim(
    [10.05, 20.05, 30.05].map((amount) => ({
      amount,
      currency: 'USD',
      fxRate: 7.1,
      overReason: 'No cheaper place',
    })),
  );
  expect(claim.total).toBe(427.07);
  expect(await linesOf(server, claim, 'base_amount::float as base, over_standard')).toEqual(
    [71.36, 142.36, 213.35].map((base, index) => ({ base, over_standard: claim.lines[index].overStandard })),
  );
});

test.for([
  'update claim_lines set amount = 1',
  'delete from claim_lines',
  "update approval_steps set role = 'hr'",
  'delete from approval_steps',
])('the database refuses to %s', async (command, { server }) => {
  await expect(select(server.backend, command)).rejects.toMatchObject({
    cause: { message: expect.stringContaining('append-only') },
  });
});
