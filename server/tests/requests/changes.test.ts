import { expect } from 'vitest';
import { test } from './fixtures';

const listed = ({ changes }) => changes.map(({ field, before, after }) => `${field}: ${before} → ${after}`);

async function resubmit(applicant, request, fields) {
  return applicant.act(await applicant.save(request.type, fields, request), 'submit');
}

test('each approver sees what changed since the round that they last decided on', async ({
  employee,
  manager,
  finance,
  finance2,
}) => {
  const fields = await employee.claimFields(
    [300, 250].map((amount) => ({ amount, category: 'entertainment' })),
  );
  let claim = await manager.act(await employee.submit('expense', fields), 'approve');
  claim = await finance.act(claim, 'return', 'Name the guests');
  const lines = [{ ...fields.lines[0], amount: 3900 }, fields.lines[1]];
  claim = await manager.act(
    await resubmit(employee, claim, { ...fields, lines }),
    'return',
    'A clearer title',
  );
  claim = await resubmit(employee, claim, { title: 'Client dinners', lines });

  const title = 'title: March expenses → Client dinners';
  const approved = await manager.act(claim, 'approve');
  for (const shown of [claim, approved, await finance2.reload(claim)])
    expect([shown.comparedRound, listed(shown)]).toEqual([2, [title]]);
  const shown = await finance.reload(claim);
  expect([shown.comparedRound, listed(shown)]).toEqual([
    1,
    ['total: 550 → 4150', title, 'amount: 300 → 3900'],
  ]);
});

test("changes name both trips' numbers, and a receipt that was removed can still be opened", async ({
  company,
  employee,
  manager,
}) => {
  const march = await company.approvedTrip();
  const april = await company.approvedTrip('employee', { startDate: '2027-04-01', endDate: '2027-04-02' });
  const fields = await employee.claimFields([{}], { tripId: march.id });
  const [removed, added] = [fields.lines[0].receiptFileIds[0], await employee.receipt()];
  const returned = await manager.act(await employee.submit('expense', fields), 'return', 'Wrong trip');
  const lines = [{ ...fields.lines[0], receiptFileIds: [added] }];
  const claim = await manager.reload(
    await resubmit(employee, returned, { ...fields, tripId: april.id, lines }),
  );

  expect(claim.changes).toMatchObject([
    { field: 'tripId', numbers: { before: march.number, after: april.number } },
    { field: 'receiptFileIds', before: [removed], after: [added] },
  ]);
  expect(claim.removedFiles).toMatchObject([{ id: removed, mime: 'image/jpeg' }]);
  expect((await manager.call('GET', `/files/${removed}`)).status).toBe(200);
});

test("a leave request's changes name its days", async ({ employee, manager }) => {
  const returned = await manager.act(await employee.submitLeave(), 'return', 'Take two');
  const leave = await resubmit(employee, returned, await employee.leaveFields({ end: '2027-03-16' }));
  expect(listed(await manager.reload(leave))).toEqual(['total: 1 → 2', 'end: 2027-03-15 → 2027-03-16']);
});
