import { shiftDay } from '@expense-approval/core/calendar';
import { reviewClaim } from '@expense-approval/core/rules/claim';
import { countedExpenses, tripSpending } from '@expense-approval/core/rules/expenses';
import { reviewTrip } from '@expense-approval/core/rules/trip';
import { expect } from 'vitest';
import { Chance } from '../../../../scripts/chance';
import { test } from '../fixtures';

const overReason = 'Nothing cheaper was left';

/** Trips that overlap and cross month ends, and claims whose lines lie on, beside and far from their trip. */
test.for(['first', 'second'])(
  'the requests that the server loads give the same verdicts as the whole history (%s history)',
  { timeout: 120_000 },
  async (seed, { company, employee }) => {
    const chance = new Chance(seed);
    const someDay = () => shiftDay(`2027-0${1 + chance.below(6)}-01`, chance.below(12) - 6);
    const someSpan = (startDate = someDay()) => ({
      startDate,
      endDate: shiftDay(startDate, chance.below(7)),
    });
    const receiptFileIds = [await employee.receipt()];
    const someLine = () => ({
      date: someDay(),
      category: chance.pick(['hotel', 'meal', 'transport']),
      amount: chance.pick([90, 700, 1800]),
      nights: 1 + chance.below(4),
      receiptFileIds,
      overReason,
    });

    const trips = [];
    while (trips.length < 6) trips.push(await company.approvedTrip('employee', someSpan()));
    await employee.submitTrip(someSpan());
    const someClaim = () =>
      employee.claimFields(Array.from({ length: 1 + chance.below(2) }, someLine), {
        tripId: chance.pick([null, chance.pick(trips).id]),
      });
    for (let filed = 0; filed < 25; filed++) await employee.submit('expense', await someClaim());

    const [reference, spending] = [await employee.get('/reference'), await employee.get('/spending')];
    const context = { reference, spending, trips: spending.trips, today: '2027-04-15' };
    let findings = 0;
    for (let tried = 0; tried < 40; tried++) {
      const claim = await employee.save('expense', await someClaim());
      const notices = claim.notices.filter(({ kind }) => kind !== 'duplicateReceipt');
      const { assessment } = reviewClaim(claim, { ...context, requestId: claim.id });
      expect({ ...claim, notices }).toMatchObject(assessment);
      findings += claim.findings.length;

      const trip = await employee.save('trip', await employee.tripFields(someSpan()));
      expect(trip).toMatchObject(reviewTrip(trip, { ...context, requestId: trip.id }).assessment);
    }
    expect(findings).toBeGreaterThan(10);
    for (const trip of spending.trips.filter(({ status }) => status === 'approved')) {
      const { spending: bars } = await employee.get(`/trips/${trip.id}`);
      expect(bars).toEqual([tripSpending(reference, trip, countedExpenses(spending))]);
    }
  },
);

test('a line that is linked to a far-off trip does not count against an ordinary day', async ({
  company,
  employee,
}) => {
  const trip = await company.approvedTrip('employee', { startDate: '2027-01-11', endDate: '2027-01-12' });
  const meal = { date: '2027-03-10', amount: 90 };
  await employee.submitClaim([meal], { tripId: trip.id });
  expect((await employee.submitClaim([meal])).findings).toEqual([]);
});
