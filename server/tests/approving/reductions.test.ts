import { randomUUID } from 'node:crypto';
import { amountWithinStandard } from '@expense-approval/core/rules/approval/reductions';
import { expect } from 'vitest';
import { recordsOf } from '../exports/fixtures';
import { flagsOf, outcome, test as base } from '../requests/fixtures';
import { pathOf } from '../support/client';

const stay = { category: 'hotel', amount: 1300, nights: 2, overReason: 'Trade fair week' };

const test = base.extend<{ trip: any; claim: any }>({
  trip: async ({ company }, use) => use(await company.approvedTrip()),
  /** A hotel of 1,300 against 1,000, and a meal of 96. */
  claim: async ({ employee, trip }, use) =>
    use(await employee.submitClaim([stay, { amount: 96 }], { tripId: trip.id })),
});

const cut = (claim, index, amount, reason = 'Above the standard') => ({
  lineId: claim.lines[index].id,
  amount,
  reason,
});
const tryToReduce = (who, claim, ...reductions) =>
  who.call('POST', `${pathOf(claim)}/approve`, { version: claim.version, reductions });
const reduce = (who, claim, ...reductions) =>
  who.ok('POST', `${pathOf(claim)}/approve`, { version: claim.version, reductions });
const hotelBar = ({ spending }) => spending[0].categories.find(({ category }) => category === 'hotel');

async function exportOf(finance) {
  const { number, total } = await finance.ok('POST', '/batches');
  return { total, records: recordsOf(await finance.get(`/batches/${number}/file?format=csv`)) };
}

test('reduced to the standard, 1,396 is approved at 1,096, which the export pays, and the trip shows 1,000 of 1,000', async ({
  employee,
  manager,
  finance,
  trip,
  claim,
}) => {
  expect(claim).toMatchObject({ total: 1396, approvedTotal: 1396, reductions: [] });
  const amount = amountWithinStandard(claim, claim.lines[0], []);
  await finance.act(await reduce(manager, claim, cut(claim, 0, amount)), 'approve');

  const approved = await employee.reload(claim);
  const reductions = [
    { line: 1, claimedAmount: 1300, amount: 1000, baseAmount: 1000, reason: 'Above the standard' },
  ];
  expect(approved).toMatchObject({ status: 'approved', total: 1396, approvedTotal: 1096, reductions });
  expect(approved.lines.map((line) => line.amount)).toEqual([1300, 96]);
  expect(approved.timeline[1]).toMatchObject({ actorId: manager.id, reductions });
  expect((await employee.get('/claims')).items).toMatchObject([{ total: 1396, approvedTotal: 1096 }]);
  for (const request of [approved, await employee.reload(trip)])
    expect(hotelBar(request)).toMatchObject({ spent: 1000, allowance: 1000 });

  expect(await exportOf(finance)).toMatchObject({
    total: 1096,
    records: [
      {
        amount: '1300.00',
        baseAmount: '1000.00',
        claimedBaseAmount: '1300.00',
        reductionReason: 'Above the standard',
      },
      { amount: '96.00', baseAmount: '96.00', claimedBaseAmount: '96.00', reductionReason: '' },
    ],
  });
});

test('the applicant’s mail says what was claimed, what was approved and why', async ({
  company,
  manager,
  finance,
  claim,
}) => {
  await finance.act(await reduce(manager, claim, cut(claim, 0, 1000)), 'approve');
  const mail = (await company.mailTo('employee')).find(({ subject }) => subject.includes(claim.number));
  expect(mail.subject).toContain('at a reduced amount');
  const text = mail.text.replaceAll('\u00a0', ' ');
  expect(text).toContain('Claimed: CNY 1,396.00\nApproved: CNY 1,096.00');
  expect(text).toContain(
    'Expense 1 (hotel) was reduced from CNY 1,300.00 to CNY 1,000.00:\n> Above the standard',
  );
  expect(text).toContain('申报金额：CNY 1,396.00\n核准金额：CNY 1,096.00');
});

test('mail about a reduced claim that is still pending calls no amount approved', async ({
  company,
  manager,
  finance,
  claim,
}) => {
  await reduce(manager, claim, cut(claim, 0, 1000));
  await finance.ok('POST', `${pathOf(claim)}/comments`, { text: 'Which fair was it?' });
  for (const who of ['employee', 'finance']) {
    const { text } = (await company.mailTo(who)).find(({ subject }) => subject.includes(claim.number));
    expect(text).toMatch(/After reductions: CNY\s1,096\.00/);
    expect(text).not.toMatch(/Approved: |核准金额/);
  }
});

test('a later approver sees a reduction and can only lower it further', async ({
  manager,
  finance,
  claim,
}) => {
  const reduced = await reduce(manager, claim, cut(claim, 0, 1000));
  expect((await finance.get('/approvals')).items).toMatchObject([{ total: 1396, approvedTotal: 1096 }]);
  for (const amount of [1000, 1200])
    expect((await tryToReduce(finance, reduced, cut(claim, 0, amount))).body.errors).toEqual([
      { path: 'reductions.0.amount', code: 'notLower', limit: 1000 },
    ]);
  const approved = await reduce(
    finance,
    reduced,
    cut(claim, 1, 0, 'No receipt'),
    cut(claim, 0, 950, 'Minibar'),
  );
  expect(approved).toMatchObject({
    approvedTotal: 950,
    reductions: [
      { line: 1, amount: 950, reason: 'Above the standard; Minibar' },
      { line: 2, amount: 0, reason: 'No receipt' },
    ],
  });
  expect(approved.timeline.at(-1).reductions.map(({ reason }) => reason)).toEqual(['Minibar', 'No receipt']);
});

test('a return drops the reductions, and the timeline keeps them', async ({
  employee,
  manager,
  finance,
  trip,
  claim,
}) => {
  const returned = await finance.act(
    await reduce(manager, claim, cut(claim, 0, 1000)),
    'return',
    'Ask the hotel',
  );
  const again = await employee.act(returned, 'submit');
  for (const request of [returned, again])
    expect(request).toMatchObject({ approvedTotal: 1396, reductions: [] });
  expect(again.timeline[1].reductions).toMatchObject([{ amount: 1000 }]);
  expect(hotelBar(await employee.reload(trip)).spent).toBe(1300);
});

test('the route stays that of the claimed total', async ({ company, employee, manager }) => {
  await company.import({
    chains: 'requestType,order,approverRole,amountOver\nexpense,1,manager,\nexpense,2,finance,500',
  });
  const claim = await employee.submitClaim([{ category: 'transport', amount: 600 }]);
  expect(await reduce(manager, claim, cut(claim, 0, 100))).toMatchObject({
    status: 'pending',
    currentStep: 2,
  });
});

test('a later claim is checked against what was approved', async ({ employee, manager }) => {
  const first = await employee.submitClaim([{ amount: 90 }]);
  await reduce(manager, first, cut(first, 0, 40));
  expect(flagsOf(await employee.submitClaim([{ amount: 60 }]))).toEqual([false]);
  expect((await employee.get('/spending')).claims.at(-1).lines).toMatchObject([
    { amount: 90, reducedTo: 40 },
  ]);
});

test('a foreign line is reduced in its own currency, and the export adds up to the approved total', async ({
  employee,
  manager,
  finance,
}) => {
  const usd = { category: 'transport', currency: 'USD' };
  const claim = await employee.submitClaim([
    ...[10.05, 20.05, 30.05].map((amount) => ({ ...usd, amount, fxRate: 7.1 })),
    { ...usd, amount: 30, chargedAmount: 215 },
  ]);
  const reduced = await reduce(manager, claim, cut(claim, 1, 15.05), cut(claim, 3, 10));
  expect(await finance.act(reduced, 'approve')).toMatchObject({ total: 642.07, approvedTotal: 463.24 });
  const { total, records } = await exportOf(finance);
  expect([total, ...records.map(({ baseAmount }) => baseAmount)]).toEqual([
    463.24,
    '71.36',
    '106.86',
    '213.35',
    '71.67',
  ]);
});

test('a faulty reduction is refused, and approves nothing', async ({ employee, manager, claim }) => {
  const refusalOf = async (...reductions) => {
    const answer = await tryToReduce(manager, claim, ...reductions);
    return [outcome(answer), ...answer.body.errors.map(({ path, code }) => `${path} ${code}`)].join(', ');
  };
  expect([
    await refusalOf(cut(claim, 0, 1300)),
    await refusalOf(cut(claim, 0, -1)),
    await refusalOf(cut(claim, 0, 10.005)),
    await refusalOf(cut(claim, 0, 1000, ' High ')),
    await refusalOf({ ...cut(claim, 0, 1000), lineId: randomUUID() }),
    await refusalOf(cut(claim, 0, 1000), cut(claim, 0, 900)),
    await refusalOf(cut(claim, 0, 0), cut(claim, 1, 0)),
  ]).toEqual([
    '422 invalid, reductions.0.amount notLower',
    '422 invalid, reductions.0.amount negative',
    '422 invalid, reductions.0.amount tooManyDecimals',
    '422 reasonRequired, reductions.0.reason reasonRequired',
    '422 invalid, reductions.0.lineId unknown',
    '422 invalid, reductions.1.lineId repeated',
    '422 invalid, reductions nothingLeft',
  ]);
  expect(await employee.reload(claim)).toMatchObject({ version: claim.version, approvedTotal: 1396 });
});

test('two approvers cannot reduce everything to 0 between them', async ({ manager, finance, claim }) => {
  const reduced = await reduce(manager, claim, cut(claim, 0, 0));
  expect((await tryToReduce(finance, reduced, cut(claim, 1, 0))).body.errors).toMatchObject([
    { code: 'nothingLeft' },
  ]);
});

test('only the approval of a claim takes reductions, from whoever has it', async ({
  employee,
  manager,
  claim,
}) => {
  const reductions = [cut(claim, 0, 1000)];
  const body = { version: claim.version, comment: 'Too high', reductions };
  expect(
    [
      await manager.call('POST', `${pathOf(claim)}/return`, body),
      await tryToReduce(manager, await employee.submitLeave(), ...reductions),
      await tryToReduce(employee, claim, ...reductions),
    ].map(outcome),
  ).toEqual(['422 invalid', '422 invalid', '403 notYourStep']);
});
