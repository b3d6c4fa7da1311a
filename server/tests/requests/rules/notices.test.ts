import { reviewClaim } from '@expense-approval/core/rules/claim';
import { describe, expect } from 'vitest';
import { Company } from '../../support/company';
import { idsOf, test } from '../fixtures';

test('estimateOverAllowance and overlappingTrip reach the applicant before submit and the approver after', async ({
  employee,
  manager,
}) => {
  await employee.act(await employee.submitTrip(), 'withdraw');
  const other = await employee.submitTrip({ startDate: '2027-03-02', endDate: '2027-03-05' });
  const draft = await employee.save('trip', await employee.tripFields({ estimatedTotal: 5000 }));
  const notices = [
    { kind: 'estimateOverAllowance', limit: 4540, value: 5000 },
    { kind: 'overlappingTrip', number: other.number },
    { kind: 'pastDates' },
  ];
  expect(draft.notices).toEqual(notices);
  expect((await manager.reload(await employee.act(draft, 'submit'))).notices).toEqual(notices);
});

test("a claim's notices reach both sides too, and block nothing", async ({ company, employee, manager }) => {
  const trip = await company.approvedTrip('employee', { estimatedTotal: 100 });
  const overlapping = await employee.submitTrip();
  const earlier = await employee.submitClaim([{ amount: 60 }]);
  const fields = await employee.claimFields([{ amount: 60 }, { amount: 5, date: '2027-05-01' }], {
    tripId: trip.id,
  });
  const [twin, late] = idsOf(fields.lines);
  const draft = await employee.save('expense', fields);
  const notices = [
    { kind: 'overEstimate', limit: 100, value: 125, number: trip.number },
    { kind: 'overlappingTrip', number: overlapping.number },
    { kind: 'dateOutsideTrip', lines: [late] },
    { kind: 'futureDate', lines: [late] },
    { kind: 'duplicateLine', lines: [twin], number: earlier.number },
  ];
  expect(draft.notices).toEqual(notices);
  expect((await manager.reload(await employee.act(draft, 'submit'))).notices).toEqual(notices);
});

test("futureDate goes by the organisation's day", async ({ company, employee }) => {
  const fields = await employee.claimFields([{ date: '2027-04-16' }]);
  await company.control.setClock('2027-04-15T15:30:00Z');
  expect((await employee.save('expense', fields)).notices).toMatchObject([{ kind: 'futureDate' }]);
  await company.control.setClock('2027-04-15T16:30:00Z');
  expect((await employee.save('expense', fields)).notices).toEqual([]);
});

describe('duplicateReceipt', () => {
  const withTaxiReceipt = async (who, date) =>
    who.claimFields([
      { date, amount: 1 },
      { date, amount: 2, receiptFileIds: [await who.receipt('Taxi')] },
    ]);

  test('tells the applicant of their own other claim, also when the file was uploaded anew', async ({
    employee,
    manager,
  }) => {
    const first = await employee.submit('expense', await withTaxiReceipt(employee, '2026-05-01'));
    const second = await employee.submit('expense', await withTaxiReceipt(employee, '2027-03-01'));
    const notices = [{ kind: 'duplicateReceipt', lines: [second.lines[1].id], number: first.number }];
    expect([first.notices, second.notices, (await manager.reload(second)).notices]).toEqual([
      [],
      notices,
      notices,
    ]);
  });

  test("tells only approvers of a colleague's claim", async ({ employee, newcomer, manager }) => {
    const theirs = await newcomer.submit('expense', await withTaxiReceipt(newcomer, '2027-03-01'));
    const draft = await employee.save('expense', await withTaxiReceipt(employee, '2027-03-01'));
    const pending = await employee.act(draft, 'submit');
    expect((await manager.reload(pending)).notices).toMatchObject([
      { kind: 'duplicateReceipt', number: theirs.number },
    ]);

    const seen = [draft, pending, await employee.reload(pending)];
    seen.push(await employee.reload(await manager.act(pending, 'return', 'Check it')));
    expect(seen.map(({ notices }) => notices)).toEqual([[], [], [], []]);
    expect(JSON.stringify(seen)).not.toContain(theirs.number);
  });

  test('ignores claims that do not count, replaced receipts, leave and other organisations', async ({
    server,
    employee,
    manager,
  }) => {
    const claim = async (date) => employee.submit('expense', await withTaxiReceipt(employee, date));
    await manager.act(await claim('2027-03-01'), 'reject', 'No');
    await employee.act(await claim('2027-03-02'), 'withdraw');
    const returned = await manager.act(await claim('2027-03-03'), 'return', 'Wrong receipt');
    await employee.act(await employee.save('expense', await employee.claimFields(), returned), 'submit');
    await employee.submitLeave({ attachmentId: await employee.receipt('Taxi') });
    const stranger = await (await Company.create(server.url, server.control)).as('employee');
    await stranger.submit('expense', await withTaxiReceipt(stranger, '2027-03-01'));

    expect((await manager.reload(await claim('2027-03-04'))).notices).toEqual([]);
  });
});

describe("a trip's spending", () => {
  const spentOn = ({ spending: [{ categories }] }) =>
    Object.fromEntries(categories.map(({ category, spent, allowance }) => [category, [spent, allowance]]));

  test('follows its pending and approved claims, linked or not', async ({ company, employee, manager }) => {
    const trip = await company.approvedTrip('employee', { estimatedTotal: 1000 });
    const hotel = await employee.submitClaim([{ category: 'hotel', amount: 900, nights: 2 }], {
      tripId: trip.id,
    });
    await company.approveFully(hotel);
    const meals = await employee.submitClaim([{ amount: 150 }, { amount: 70, date: '2027-03-04' }]);
    const during = await employee.reload(trip);
    expect(spentOn(during)).toEqual({
      hotel: [900, 1000],
      meal: [150, 300],
      transport: [0, 3000],
      other: [0, 240],
    });
    expect(during.spending).toMatchObject([
      {
        estimate: 1000,
        spent: 1050,
        claims: [
          { id: meals.id, spent: 150 },
          { id: hotel.id, status: 'approved' },
        ],
      },
    ]);
    expect(during.notices).toMatchObject([
      { kind: 'pastDates' },
      { kind: 'overEstimate', limit: 1000, value: 1050 },
    ]);

    await manager.act(meals, 'reject', 'Private');
    expect(await employee.reload(trip)).toMatchObject({
      spending: [{ spent: 900 }],
      notices: [{ kind: 'pastDates' }],
    });
  });

  test("shows to a claim's approver, without the list of the other claims", async ({
    company,
    employee,
    manager,
  }) => {
    const link = { tripId: (await company.approvedTrip()).id };
    await employee.submitClaim([{ amount: 100 }], link);
    const seen = await manager.reload(await employee.submitClaim([{ amount: 50 }], link));
    expect([spentOn(seen).meal, seen.spending[0].claims]).toEqual([[150, 300], []]);
  });

  test("is synced so that the device's check agrees with the server's", async ({
    company,
    employee,
    newcomer,
  }) => {
    await company.approvedTrip();
    await newcomer.submitClaim([{ amount: 99 }]);
    await employee.submitClaim([{ amount: 250 }, { category: 'hotel', amount: 400 }]);
    const lines = [{ date: '2027-03-02' }, { category: 'hotel', amount: 50, currency: 'USD', fxRate: 7.2 }];
    const draft = await employee.save('expense', await employee.claimFields(lines));
    const [reference, spending] = await Promise.all([employee.get('/reference'), employee.get('/spending')]);
    const { assessment } = reviewClaim(draft, {
      requestId: draft.id,
      reference,
      spending,
      today: '2027-04-15',
    });
    expect(assessment.findings).toMatchObject([{ value: 310 }, { value: 760 }]);
    expect(draft).toMatchObject(assessment);
  });
});
