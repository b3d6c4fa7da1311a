import { describe, expect } from 'vitest';
import { secondServer } from '../accounts/fixtures';
import { actionsOf, inboxOf, leaving, outcome, setting } from '../requests/fixtures';
import { pathOf } from '../support/client';
import { Company } from '../support/company';
import { codes } from '../support/sample-company';
import { goAway, takeLeave, test } from './away-fixtures';

describe('approved leave', () => {
  test('brings in the manager above, by the organisation’s day and with no job having run', async ({
    company,
    march,
    holdersOf,
    manager,
    employee,
  }) => {
    await takeLeave(company, manager);
    await march(7, '23:50:00');
    const earlier = await employee.submitTrip();
    expect(await holdersOf(earlier)).toBe('manager');
    await march(8, '00:00:00');
    expect(await holdersOf(earlier)).toBe('head and manager');
    await march(9);
    const trip = await employee.submitTrip();
    expect(trip.waitingOn.approvers).toEqual([
      { id: manager.id, name: 'Zhou Min 周敏' },
      { id: expect.any(String), name: 'Lin Qing 林青', coverFor: { id: manager.id, name: 'Zhou Min 周敏' } },
    ]);
    await march(12, '23:50:00');
    expect(await holdersOf(trip)).toBe('head and manager');
    await march(13, '00:00:00');
    expect([await holdersOf(trip), await holdersOf(earlier)]).toEqual(['manager', 'manager']);
    expect(await employee.reload(trip)).toMatchObject({ version: trip.version, timeline: trip.timeline });
  });

  test('counts from three working days, once approved, and at once', async ({
    company,
    march,
    holdersOf,
    manager,
    employee,
  }) => {
    await takeLeave(company, manager, { start: '2027-03-05', end: '2027-03-08' });
    const pending = await manager.submitLeave({ start: '2027-03-09', end: '2027-03-11' });
    const trip = await employee.submitTrip();
    for (const day of [8, 9]) {
      await march(day);
      expect(await holdersOf(trip)).toBe('manager');
    }
    await company.approveFully(pending);
    expect(await holdersOf(trip)).toBe('head and manager');
    await company.import({ holidays: 'date,name\n2027-03-11,Company day' });
    expect(await holdersOf(trip)).toBe('manager');
  });

  test('stops counting when it is cancelled or moved', async ({
    company,
    march,
    holdersOf,
    manager,
    employee,
  }) => {
    await manager.act(await manager.reload(await takeLeave(company, manager)), 'cancel', 'Plans changed');
    const trip = await employee.submitTrip();
    await march(9);
    expect(await holdersOf(trip)).toBe('manager');
    const leave = await takeLeave(company, manager);
    expect(await holdersOf(trip)).toBe('head and manager');
    await takeLeave(company, manager, { start: '2027-03-22', end: '2027-03-26', replacesId: leave.id });
    expect(await holdersOf(trip)).toBe('manager');
  });

  test('reads exactly like a period set in the profile, so nobody learns why', async ({
    company,
    march,
    manager,
    employee,
  }) => {
    const trip = await employee.submitTrip();
    await march(9);
    await goAway(manager);
    const byPeriod = await employee.reload(trip);
    await manager.ok('DELETE', '/me/away');
    await takeLeave(company, manager);
    expect(byPeriod.waitingOn.approvers).toHaveLength(2);
    expect(await employee.reload(trip)).toEqual(byPeriod);
  });
});

describe('the cover', () => {
  test('is the named colleague, but never for their own request', async ({
    company,
    march,
    holdersOf,
    manager,
    employee,
    newcomer,
  }) => {
    await takeLeave(company, manager);
    await goAway(manager, employee);
    await march(9);
    expect(await holdersOf(await employee.submitTrip())).toBe('head and manager');
    expect(await holdersOf(await newcomer.submitTrip({ hotelRate: 100 }))).toBe('employee and manager');
  });

  test('is not below the applicant, and for leave is an approver', async ({
    march,
    holdersOf,
    head,
    manager,
    employee,
    admin,
    hr,
  }) => {
    await march(9);
    await goAway(head, employee);
    const [trip, leave] = [await manager.submitTrip(), await manager.submitLeave()];
    expect(await holdersOf(trip)).toBe('ceo and head');
    await goAway(head, admin);
    expect([await holdersOf(trip), await holdersOf(leave)]).toEqual(['admin and head', 'ceo and head']);
    await goAway(head, hr);
    expect(await holdersOf(leave)).toBe('head and hr');
  });

  test('is not away or inactive, and with nobody left is a stand-in', async ({
    company,
    march,
    holdersOf,
    ceo,
    head,
    manager,
    employee,
    hr,
    admin,
  }) => {
    await march(9);
    const trip = await employee.submitTrip();
    await goAway(manager, hr);
    expect(await holdersOf(trip)).toBe('hr and manager');
    await company.import(leaving('hr'));
    expect(await holdersOf(trip)).toBe('head and manager');
    await goAway(head);
    expect(await holdersOf(trip)).toBe('ceo and manager');
    await goAway(ceo);
    expect(await holdersOf(trip)).toBe('admin and manager');
    await goAway(admin);
    expect(await holdersOf(trip)).toBe('finance and finance2 and manager');
    expect(actionsOf(await employee.reload(trip))).toEqual(['submit']);
  });

  test('comes in only when all of a step’s approvers are away', async ({
    march,
    holdersOf,
    manager,
    employee,
    finance,
    finance2,
    hr,
  }) => {
    await march(9);
    await goAway(finance, hr);
    const trip = await manager.act(await employee.submitTrip(), 'approve');
    expect(await holdersOf(trip)).toBe('finance and finance2');
    await goAway(finance2);
    expect(await holdersOf(trip)).toBe('ceo and finance and finance2 and hr');
    expect(await holdersOf(await manager.act(await employee.submitTrip(), 'approve'))).toBe(
      'ceo and finance and finance2 and hr',
    );
  });

  test('is told, may act, and is named in the timeline with whom they acted for', async ({
    company,
    march,
    manager,
    head,
    employee,
  }) => {
    await goAway(manager);
    const trip = await employee.submitTrip();
    await march(9);
    const opened = await head.reload(trip);
    expect(await company.mailTo('head')).toMatchObject([{ subject: expect.stringContaining(trip.number) }]);
    const approved = await head.act(opened, 'approve');
    expect(approved.timeline.at(-1)).toMatchObject({
      step: 1,
      role: 'manager',
      actorId: head.id,
      coverFor: { id: manager.id },
    });
    expect(outcome(await manager.tryTo(trip, 'approve'))).toBe('409 alreadyProcessed');

    const own = await manager.act(await employee.submitTrip(), 'approve');
    expect(own.timeline.at(-1).coverFor).toBeUndefined();
  });

  test('and the approver decide a step once between them, when both act at once', async ({
    march,
    manager,
    head,
    employee,
  }) => {
    await march(9);
    await goAway(manager);
    const trip = await employee.submitTrip();
    const answers = await Promise.all([
      manager.tryTo(trip, 'approve'),
      head.tryTo(trip, 'reject', 'Too dear'),
    ]);
    expect(answers.map(outcome).sort()).toEqual(['200', '409 alreadyProcessed']);
    expect((await employee.reload(trip)).timeline).toHaveLength(2);
  });

  test('keeps a request that becomes their own, when the approver leaves', async ({
    company,
    march,
    holdersOf,
    manager,
    employee,
  }) => {
    await march(9);
    await goAway(manager);
    const trip = await employee.submitTrip();
    await company.import(leaving('manager'));
    await march(13);
    expect(await holdersOf(trip)).toBe('head');
  });

  test('follows a request that an import moves to someone who is away', async ({
    company,
    march,
    holdersOf,
    hr,
    employee,
  }) => {
    await march(9);
    await goAway(hr);
    const trip = await employee.submitTrip();
    await company.import(setting('manager', { employee: codes.hr }));
    expect(await holdersOf(trip)).toBe('ceo and hr');
  });

  test('is the same on every server, also on one whose clock is a little behind', async ({
    server,
    march,
    manager,
    head,
    employee,
  }) => {
    const behind = await secondServer(server, { now: () => new Date('2027-03-07T23:59:55+08:00') });
    await goAway(manager);
    const trip = await employee.submitTrip();
    expect(await inboxOf(behind.as(head))).toEqual([]);
    await march(8, '00:00:00');
    expect([await inboxOf(head), await inboxOf(behind.as(head))]).toEqual([[trip.id], [trip.id]]);
    await manager.ok('DELETE', '/me/away');
    expect(outcome(await behind.as(head).call('GET', pathOf(trip)))).toBe('404 notFound');
  });
});

describe('the period in a profile', () => {
  test('is shown until it ends, and can be replaced or removed', async ({ march, manager, hr }) => {
    const away = { from: '2027-03-08', to: '2027-03-12', cover: { id: hr.id, name: 'Tang Yu 唐雨' } };
    expect((await goAway(manager, hr)).away).toEqual(away);
    expect((await manager.ok('DELETE', '/me/away')).away).toBeNull();
    await goAway(manager, hr);
    expect((await goAway(manager)).away).toEqual({ ...away, cover: null });
    await march(13);
    expect((await manager.get('/me')).away).toBeNull();
  });

  test('is refused with its fault named, and the earlier one stays', async ({ server, company, manager }) => {
    const { away } = await goAway(manager);
    const stranger = await (
      await Company.create(server.url, server.control, { withPasswords: false })
    ).as('hr');
    for (const [body, path, code] of [
      [{ to: '2027-03-07' }, 'to', 'endBeforeStart'],
      [{ from: '2026-03-08', to: '2026-03-12' }, 'to', 'inThePast'],
      [{ to: '2029-03-08' }, 'to', 'spanTooLong'],
      [{ coverId: manager.id }, 'coverId', 'notAllowed'],
      [{ coverId: (await company.as('leaver')).id }, 'coverId', 'unknown'],
      [{ coverId: stranger.id }, 'coverId', 'unknown'],
    ] as const) {
      const answer = await manager.call('PUT', '/me/away', { from: '2027-03-08', to: '2027-03-09', ...body });
      expect([answer.status, answer.body.errors]).toMatchObject([422, [{ path, code }]]);
    }
    expect((await manager.get('/me')).away).toEqual(away);
  });

  test('offers active colleagues by name, the nearest first', async ({ manager, hr }) => {
    const names = async (q) => (await manager.get(`/colleagues?q=${q}`)).items.map(({ name }) => name);
    expect(await names('')).toHaveLength(8);
    expect((await names('')).slice(0, 2)).toEqual(['Chen Lu 陈露', 'Noé Müller']);
    expect([await names('muller noe'), await names('马骏')]).toEqual([['Noé Müller'], []]);
    expect((await manager.get('/colleagues?q=唐')).items).toEqual([
      { id: hr.id, name: 'Tang Yu 唐雨', department: 'Human Resources' },
    ]);
  });
});
