import { describe, expect } from 'vitest';
import { recordsOf } from '../exports/fixtures';
import { approvedClaim, reduce } from '../finance/fixtures';
import { actionsOf, chain, outcome } from '../requests/fixtures';
import { pathOf } from '../support/client';
import { goAway, test } from './away-fixtures';

test('a cover’s reduction counts once over the steps of one tap, from the timeline to what is paid', async ({
  march,
  company,
  manager,
  head,
  employee,
  finance,
}) => {
  await company.import(chain('expense', 'manager', 'deptHead', 'finance'));
  await goAway(manager);
  await march(9);
  const reduced = await reduce(head, await employee.submitClaim([{ amount: 60 }, { amount: 30 }]), 0, 45.5);
  expect(
    reduced.timeline.slice(1).map(({ coverFor, reductions }) => [coverFor?.id, reductions?.length]),
  ).toEqual([
    [manager.id, 1],
    [undefined, undefined],
  ]);
  expect(await finance.get('/register')).toMatchObject({ total: 75.5 });
  await finance.act(reduced, 'approve');
  expect((await employee.get('/me')).owed).toEqual({ count: 1, total: 75.5 });

  await finance.ok('POST', '/batches');
  const records = recordsOf(await finance.get('/batches/1/file?format=csv'));
  expect(records.map(({ baseAmount }) => baseAmount)).toEqual(['45.50', '30.00']);
  await finance.ok('POST', '/batches/1/paid', { paidOn: '2027-03-09' });
  expect((await company.mailTo('employee')).map(({ subject }) => subject).join()).toMatch(/75\.50 was paid/);
});

test('a cover who only asked a question can neither comment nor print once the cover has ended', async ({
  march,
  company,
  manager,
  hr,
  employee,
}) => {
  await goAway(manager, hr);
  await march(9);
  const claim = await employee.submitClaim();
  const comment = (who) => who.call('POST', `${pathOf(claim)}/comments`, { text: 'With whom?' });
  expect(outcome(await comment(hr))).toBe('200');
  const before = await company.mailTo('hr');
  await march(13);
  await comment(employee);
  expect([await comment(hr), await hr.call('GET', `${pathOf(claim)}/pdf`)].map(outcome)).toEqual([
    '404 notFound',
    '404 notFound',
  ]);
  expect([await company.mailTo('hr'), (await hr.get('/notifications')).items]).toEqual([before, []]);
});

test('a trip whose only claim is not to be paid can be cancelled', async ({ company, employee, finance }) => {
  const trip = await company.approvedTrip();
  const claim = await approvedClaim(company, employee, [{}], { tripId: trip.id });
  expect(outcome(await employee.tryTo(trip, 'cancel', 'Called off'))).toBe('409 tripHasClaims');
  await finance.act(claim, 'void', 'The trip did not take place');
  await employee.act(trip, 'cancel', 'Called off');
  expect(await finance.get('/register')).toMatchObject({ count: 2, total: 0 });
});

describe('sent twice at once', () => {
  const twice = async (call) => (await Promise.all([call(), call()])).map(outcome);

  test('with their keys, a reminder, a reduction and a void each happen once', async ({
    employee,
    manager,
    finance,
  }) => {
    const claim = await employee.submitClaim();
    const post = (who, action, body?) => () =>
      who.call('POST', `${pathOf(claim)}/${action}`, body, { 'idempotency-key': action });
    const reductions = [{ lineId: claim.lines[0].id.toUpperCase(), amount: 50, reason: 'No drinks' }];
    const outcomes = [
      await twice(post(employee, 'remind')),
      await twice(post(manager, 'approve', { version: claim.version, reductions })),
    ];
    const { version } = await finance.act(await finance.reload(claim), 'approve');
    outcomes.push(await twice(post(finance, 'void', { version, comment: 'Paid in cash' })));
    expect(outcomes.flat()).toEqual(Array(6).fill('200'));
    expect(actionsOf(await employee.reload(claim))).toEqual([
      'submit',
      'remind',
      'approve',
      'approve',
      'void',
    ]);
  });

  test('a payment is recorded and mailed once', async ({ company, employee, finance }) => {
    const claim = await approvedClaim(company, employee);
    await finance.ok('POST', '/batches');
    expect(await twice(() => finance.call('POST', '/batches/1/paid', { paidOn: '2027-03-02' }))).toEqual([
      '200',
      '200',
    ]);
    expect(actionsOf(await employee.reload(claim))).toEqual(['submit', 'approve', 'approve', 'pay']);
    expect(
      (await company.mailTo('employee')).filter(({ subject }) => subject.includes('was paid')),
    ).toHaveLength(1);
  });
});
