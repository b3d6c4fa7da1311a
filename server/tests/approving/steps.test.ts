import { describe, expect } from 'vitest';
import { chain, inboxOf, routeOf, setting } from '../requests/fixtures';
import { codes } from '../support/sample-company';
import { goAway, test } from './away-fixtures';

const approvalsOf = ({ timeline }) =>
  timeline
    .filter(({ action }) => action === 'approve')
    .map(({ step, role, actorId, comment }) => [step, role, actorId, comment]);

describe('one person, one tap', () => {
  test('passes both of the head’s steps, each with its entry, and leaves it with finance', async ({
    holdersOf,
    manager,
    head,
  }) => {
    const trip = await manager.submitTrip({ estimatedTotal: 15_000 });
    const approved = await head.act(trip, 'approve', 'Go ahead');
    expect(approved).toMatchObject({ status: 'pending', currentStep: 3, version: trip.version + 1 });
    expect(approvalsOf(approved)).toEqual([
      [1, 'manager', head.id, 'Go ahead'],
      [2, 'deptHead', head.id, null],
    ]);
    expect(await head.reload(trip)).toEqual(approved);
    expect([await holdersOf(trip), await inboxOf(head, 'tab=done')]).toEqual([
      'finance and finance2',
      [trip.id],
    ]);
  });

  test('can finish a request, whose applicant is told once', async ({ company, manager, head }) => {
    await company.import(chain('leave', 'manager', 'deptHead'));
    const approved = await head.act(await manager.submitLeave(), 'approve');
    expect(approved).toMatchObject({ status: 'approved', currentStep: 2, waitingOn: null });
    expect(await company.mailTo('manager')).toHaveLength(1);
  });

  test('takes a cover on through their own next step', async ({ march, manager, head, employee }) => {
    await march(9);
    await goAway(manager);
    const { currentStep, timeline } = await head.act(
      await employee.submitTrip({ estimatedTotal: 15_000 }),
      'approve',
    );
    expect([currentStep, timeline.slice(1).map(({ coverFor }) => coverFor?.id)]).toEqual([
      3,
      [manager.id, undefined],
    ]);
  });

  test('never passes a finance step', async ({ holdersOf, finance, finance2 }) => {
    const trip = await finance.act(await finance2.submitTrip({ estimatedTotal: 15_000 }), 'approve');
    expect([trip.currentStep, await holdersOf(trip)]).toEqual([3, 'finance']);
  });
});

describe('two people for money', () => {
  test('send finance2’s claim to finance and then the ceo', async ({
    company,
    holdersOf,
    finance,
    finance2,
  }) => {
    const claim = await finance2.submitClaim([{ category: 'transport', amount: 100 }]);
    expect(await routeOf(company, claim)).toBe('finance → (ceo)');
    expect(await holdersOf(await finance.act(claim, 'approve'))).toBe('ceo');
    expect((await company.import(setting('grade', { hr: 'G3' }))).moved).toBe(0);
  });

  test('count a cover: the last step is with neither the applicant nor them', async ({
    company,
    march,
    holdersOf,
    ceo,
    finance,
    finance2,
  }) => {
    await march(9);
    await goAway(ceo, finance2);
    const claim = await finance.submitClaim();
    expect(await holdersOf(claim)).toBe('ceo and finance2');
    await finance2.act(claim, 'approve');
    expect(await holdersOf(claim)).toBe('admin and ceo');
    expect((await company.import(setting('grade', { hr: 'G3' }))).moved).toBe(0);
    await march(13);
    expect(await holdersOf(claim)).toBe('ceo');
  });

  test('keep whoever passed the other steps from covering the last', async ({
    company,
    march,
    holdersOf,
    manager,
    employee,
    finance,
  }) => {
    await company.import(setting('approvesAs', { finance2: '' }));
    await march(9);
    await goAway(finance, manager);
    expect(await holdersOf(await manager.act(await employee.submitClaim(), 'approve'))).toBe(
      'ceo and finance',
    );
    expect(await holdersOf(await manager.act(await employee.submitTrip(), 'approve'))).toBe(
      'finance and manager',
    );
  });

  test('give the last step back to its holder when the planned stand-in covered the first', async ({
    march,
    holdersOf,
    ceo,
    finance,
    finance2,
  }) => {
    await march(9);
    await goAway(finance);
    const claim = await ceo.act(await finance2.submitClaim(), 'approve');
    await march(13);
    expect(await holdersOf(claim)).toBe('finance');
  });
});

describe('an executive step', () => {
  test('goes to those who approve as executive, who may hold other offices too', async ({
    company,
    employee,
  }) => {
    await company.import({
      ...chain('expense', 'manager', 'CFO', 'finance'),
      ...setting('approvesAs', { ceo: 'executive', finance: 'finance|executive' }),
    });
    const claim = await employee.submitClaim();
    expect(await routeOf(company, claim)).toBe('manager → ceo or finance → finance or finance2');
    expect(approvalsOf(await company.approveFully(claim)).map(([, role]) => role)).toEqual([
      'manager',
      'executive',
      'finance',
    ]);
  });

  test.for(['Human Resources | executive', '人事、高管', 'hr executive'])(
    'is read from “%s”',
    async (cell, { company, admin, employee }) => {
      await company.import({ employees: `code,approvesAs\n${codes.admin},${cell}` });
      const { hr, executive, finance } = (await employee.get('/reference')).approvers.byRole;
      expect([hr, executive, finance].map((people) => people.some(({ id }) => id === admin.id))).toEqual([
        true,
        true,
        false,
      ]);
    },
  );
});
