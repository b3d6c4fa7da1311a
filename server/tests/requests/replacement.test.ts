import { describe, expect } from 'vitest';
import { codes } from '../support/sample-company';
import { actionsOf, flagsOf, hotelLimit, outcome, routeOf, test } from './fixtures';

const stay = (amount, date, nights = 1) => ({ category: 'hotel', amount, date, nights });
const hotelBar = (request) => request.spending[0].categories.find(({ category }) => category === 'hotel');
const refusalOf = async (who, type, fields) =>
  (await who.tryTo(await who.save(type, fields), 'submit')).body.errors;
const notReplaceable = [{ path: 'replacesId', code: 'notReplaceable' }];

describe('changing a trip', () => {
  test('its claims count in the new one, which keeps its limits', async ({ company, employee, manager }) => {
    const old = await company.approvedTrip();
    const first = await employee.submitClaim([stay(1000, '2027-03-01', 2)], { tripId: old.id });
    await company.import(hotelLimit(350));
    const pending = await employee.submitTrip({ endDate: '2027-03-04', replacesId: old.id });
    expect(await manager.reload(pending)).toMatchObject({
      findings: [],
      notices: [{ kind: 'pastDates' }],
      replaces: {
        id: old.id,
        canOpen: true,
        changes: [{ field: 'endDate', before: '2027-03-03', after: '2027-03-04' }],
      },
    });
    expect(await employee.reload(old)).toMatchObject({
      replacedById: null,
      changedBy: { id: pending.id },
      allowed: [],
    });
    const extra = await employee.save(
      'expense',
      await employee.claimFields([stay(450, '2027-03-03')], { tripId: old.id }),
    );
    expect(flagsOf(extra)).toEqual([true]);
    expect(extra.notices).toEqual([]);

    const change = await company.approveFully(pending);
    const second = await employee.act(extra, 'submit');
    expect(second).toMatchObject({ findings: [], notices: [], spending: [{ tripId: change.id }] });
    for (const request of [first, second, change])
      expect(hotelBar(await employee.reload(request))).toMatchObject({ spent: 1450, allowance: 1500 });
    const replaced = await employee.reload(old);
    expect(replaced).toMatchObject({
      status: 'approved',
      replacedById: change.id,
      allowed: [],
      spending: [],
    });
    expect(replaced.timeline.at(-1)).toMatchObject({ action: 'replace', number: change.number });
    expect((await employee.get('/spending')).trips).toMatchObject([{ id: change.id, formerIds: [old.id] }]);
  });

  test('linked and unlinked claims follow it through two changes to other months', async ({
    company,
    employee,
  }) => {
    const old = await company.approvedTrip();
    const unlinked = await employee.submitClaim([stay(500, '2027-03-01')]);
    await employee.submitClaim([stay(400, '2027-03-02')], { tripId: old.id });
    const moved = (month, replacesId) =>
      company.approvedTrip('employee', {
        startDate: `2027-${month}-01`,
        endDate: `2027-${month}-03`,
        replacesId,
      });
    const last = await moved('08', (await moved('05', old.id)).id);
    const claim = await employee.save('expense', await employee.claimFields([stay(101, '2027-08-01')]));
    expect([flagsOf(claim), hotelBar(claim).spent]).toEqual([[true], 1001]);
    expect((await employee.reload(unlinked)).spending).toMatchObject([{ tripId: last.id, spent: 900 }]);
  });

  test('a new city has today’s limits', async ({ company, employee }) => {
    const old = await company.approvedTrip();
    await company.import(hotelLimit(350));
    const stops = [{ from: '2027-03-02', cityId: await employee.idOf('cities', 'Shanghai') }];
    const { allowances } = await employee.submitTrip({ stops, replacesId: old.id });
    expect(allowances[0]).toMatchObject({ allowance: 850, byStop: [{ limit: 500 }, { limit: 350 }] });
  });

  test('it is routed by the larger total, and needs a reason below what was claimed', async ({
    company,
    employee,
  }) => {
    const old = await company.approvedTrip('employee', { estimatedTotal: 15_000 });
    await employee.submitClaim([{ amount: 250 }], { tripId: old.id });
    const shorter = await employee.tripFields({ endDate: '2027-03-02', replacesId: old.id });
    expect(await refusalOf(employee, 'trip', shorter)).toMatchObject([
      { path: 'reasons.meal', code: 'reasonRequired' },
    ]);
    const change = await employee.submit('trip', { ...shorter, reasons: { meal: 'Left a day early' } });
    expect(change.overStandard).toMatchObject([
      { category: 'meal', limit: 200, value: 250, reason: 'Left a day early' },
    ]);
    expect(await routeOf(company, change)).toBe('manager → head → finance or finance2');
  });

  test('only one’s own trip in force can be changed, once at a time, at each submit', async ({
    company,
    employee,
    manager,
    newcomer,
  }) => {
    const old = await company.approvedTrip();
    const changing = (replacesId) =>
      employee.tripFields({ startDate: '2027-09-01', endDate: '2027-09-02', replacesId });
    const foreign = await newcomer.save('trip', { ...(await changing(old.id)), hotelRate: null });
    expect([foreign.replaces, (await newcomer.tryTo(foreign, 'submit')).body.errors]).toEqual([
      undefined,
      notReplaceable,
    ]);
    for (const other of [
      await employee.submitTrip(),
      await company.approveFully(await employee.submitLeave()),
    ])
      expect(await refusalOf(employee, 'trip', await changing(other.id))).toEqual(notReplaceable);

    const first = await employee.submit('trip', await changing(old.id));
    expect(await refusalOf(employee, 'trip', await changing(old.id))).toEqual([
      { path: 'replacesId', code: 'changePending' },
    ]);
    const returned = await manager.act(first, 'return', 'Which dates?');
    await company.approveFully(await employee.submit('trip', await changing(old.id)));
    expect((await employee.tryTo(returned, 'submit')).body.errors).toEqual(notReplaceable);
    expect(await employee.reload(returned)).toMatchObject({ status: 'returned', startDate: '2027-09-01' });
  });
});

describe('leave', () => {
  const week = { start: '2027-06-21', end: '2027-06-25' };
  async function withSevenDays(company, employee) {
    await company.import({
      'leave-balances': `employee,leaveType,year,entitled,used\n${codes.employee},Annual leave,2027,7,0`,
    });
    const leaveTypeId = await employee.idOf('leaveTypes', 'Annual leave');
    return async () =>
      (await employee.get('/leave-balances')).items.find((item) => item.leaveTypeId === leaveTypeId)
        .remaining;
  }

  test('a change holds only the days that it adds', async ({ company, employee, manager }) => {
    const remaining = await withSevenDays(company, employee);
    const old = await company.approveFully(await employee.submitLeave(week));
    const longer = { ...week, end: '2027-06-28', replacesId: old.id };
    const rejected = await employee.submitLeave(longer);
    expect([rejected.days, await remaining()]).toEqual([6, 1]);
    await manager.act(rejected, 'reject', 'Too long');
    expect(await remaining()).toBe(2);
    const change = await company.approveFully(await employee.submitLeave(longer));
    expect([await remaining(), (await employee.reload(old)).replacedById]).toEqual([1, change.id]);

    const shorter = await employee.submitLeave({ ...week, end: week.start, replacesId: change.id });
    expect([await remaining(), shorter.routedTotal]).toEqual([1, 6]);
    await company.approveFully(shorter);
    expect(await remaining()).toBe(6);
  });

  test('cancelling gives the days and the dates back, until the leave has begun', async ({
    company,
    employee,
  }) => {
    const remaining = await withSevenDays(company, employee);
    await employee.act(
      await company.approveFully(await employee.submitLeave(week)),
      'cancel',
      'Staying home',
    );
    expect(await remaining()).toBe(7);
    await employee.submitLeave(week);
    const begun = await company.approveFully(
      await employee.submitLeave({ start: '2027-04-15', end: '2027-04-16' }),
    );
    expect((await employee.reload(begun)).allowed).toEqual(['change']);
    expect(outcome(await employee.tryTo(begun, 'cancel', 'Staying home'))).toBe('409 leaveBegun');
  });
});

describe('cancelling a trip', () => {
  test('tells its approvers, and leaves it to linked lines with allowances of 0', async ({
    company,
    employee,
    manager,
  }) => {
    const trip = await employee.act(await company.approvedTrip(), 'cancel', 'The fair is off');
    expect(trip).toMatchObject({ status: 'approved', cancelledAt: trip.timeline.at(-1).at, allowed: [] });
    expect(actionsOf(await manager.reload(trip)).at(-1)).toBe('cancel');
    expect((await manager.get('/notifications')).items[0]).toMatchObject({
      event: 'cancelled',
      requestId: trip.id,
    });
    expect(JSON.stringify(await company.mailTo('manager'))).toContain('> The fair is off');

    expect((await employee.submitClaim()).spending).toEqual([]);
    const fee = await employee.submitClaim([{ category: 'transport', overReason: 'Refund fee' }], {
      tripId: trip.id,
    });
    expect(fee.findings).toMatchObject([{ kind: 'allowance', limit: 0, value: 60 }]);
    expect((await employee.submitTrip()).notices).toEqual([{ kind: 'pastDates' }]);
    expect(await refusalOf(employee, 'trip', await employee.tripFields({ replacesId: trip.id }))).toEqual(
      notReplaceable,
    );
  });

  test('is for its applicant, with a comment, while no claim or change is on it', async ({
    company,
    employee,
    manager,
  }) => {
    const trip = await company.approvedTrip();
    const attempt = async (who = employee, comment = 'Called off') =>
      outcome(await who.tryTo(trip, 'cancel', comment));
    expect([await attempt(manager), await attempt(employee, ' ')]).toEqual([
      '403 notYourStep',
      '422 commentRequired',
    ]);
    const claim = await employee.submitClaim();
    expect(await attempt()).toBe('409 tripHasClaims');
    await employee.act(claim, 'withdraw');
    const change = await employee.submitTrip({ replacesId: trip.id });
    expect(await attempt()).toBe('409 changePending');
    expect(outcome(await employee.tryTo(change, 'cancel', 'Called off'))).toBe('409 alreadyProcessed');
    await employee.act(change, 'withdraw');
    expect([await attempt(), await attempt()]).toEqual(['200', '409 alreadyProcessed']);
  });
});
