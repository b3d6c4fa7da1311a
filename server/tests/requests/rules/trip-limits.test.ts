import { expect } from 'vitest';
import { reviewClaim } from '../../../../core/src/rules/claim';
import { flagsOf, setting, test } from '../fixtures';

const overReason = 'No cheaper seat';
const stay = (amount, date, nights) => ({ category: 'hotel', amount, date, nights });
const barOf = ({ spending }, name) => spending[0].categories.find(({ category }) => category === name);

test('a trip keeps its limits after they are cut, on the server and on the device', async ({
  company,
  employee,
}) => {
  const destinationCityId = await employee.idOf('cities', 'Hangzhou');
  const trip = await company.approvedTrip('employee', { destinationCityId });
  await company.import({ standards: 'grade,cityTier,category,limitAmount,unit\nG3,2,hotel,350,perNight' });

  const draft = await employee.save(
    'expense',
    await employee.claimFields([stay(800, '2027-03-01', 2)], { tripId: trip.id }),
  );
  const synced = { reference: await employee.get('/reference'), spending: await employee.get('/spending') };
  const onDevice = reviewClaim(draft, { ...synced, requestId: draft.id, today: '2027-04-15' }).assessment;
  const claim = await employee.act(draft, 'submit');
  for (const shown of [onDevice, claim, await employee.reload(trip)]) {
    expect(shown.findings).toEqual([]);
    expect(barOf(shown, 'hotel')).toMatchObject({ spent: 800, allowance: 800 });
  }

  const offTrip = await employee.claimFields([stay(400, '2027-03-20', 1)], { cityId: destinationCityId });
  expect((await employee.save('expense', offTrip)).findings).toMatchObject([{ limit: 350 }]);
});

test("a trip keeps its limits when its city's tier or its traveller's grade changes", async ({
  company,
  employee,
}) => {
  const trip = await company.approvedTrip();
  await company.import({ ...setting('grade', { employee: 'G5' }), cities: 'name,tier\nBeijing,3' });
  const claim = await employee.save('expense', await employee.claimFields([stay(1100, '2027-03-01', 2)]));
  expect(claim.findings).toMatchObject([{ limit: 500, value: 550 }]);
  expect(barOf(await employee.reload(trip), 'hotel').allowance).toBe(1000);
});

test("a claim's findings stay as submitted, and its trip bars are today's sums", async ({
  company,
  employee,
  manager,
}) => {
  const { id: tripId } = await company.approvedTrip();
  const first = await employee.submitClaim([{ amount: 250 }], { tripId });
  const second = await employee.submitClaim([{ date: '2027-03-02', overReason }]);
  for (const reader of [employee, manager]) {
    const shown = await reader.reload(first);
    expect([shown.findings, barOf(shown, 'meal').spent]).toEqual([[], 310]);
  }
  expect((await manager.reload(first)).spending[0].claims).toEqual([]);

  await manager.act(first, 'reject', 'Not ours');
  const shown = await manager.reload(second);
  expect([shown.findings[0].value, barOf(shown, 'meal').spent]).toEqual([310, 60]);
});

test('on back-to-back trips, a hotel line is on the trip that has its night', async ({
  company,
  employee,
}) => {
  const beijing = await company.approvedTrip('employee', { startDate: '2027-03-09', endDate: '2027-03-11' });
  const chengdu = await company.approvedTrip('employee', {
    destinationCityId: await employee.idOf('cities', 'Chengdu'),
    startDate: '2027-03-11',
    endDate: '2027-03-13',
  });
  const claim = await employee.submitClaim([stay(1000, '2027-03-09', 2), stay(800, '2027-03-11', 2)]);
  expect(flagsOf(claim)).toEqual([false, false]);
  expect(claim.spending).toMatchObject([
    { tripId: beijing.id, spent: 1000 },
    { tripId: chengdu.id, spent: 800 },
  ]);
});

test('of fares of 1,900, 1,300, 42 and 35, only the 1,900 needs a reason', async ({ company, employee }) => {
  const { id: tripId } = await company.approvedTrip();
  const fares = [{ amount: 1900, overReason }, { amount: 1300 }, { amount: 42 }, { amount: 35 }];
  const claim = await employee.submitClaim(
    fares.map((fare) => ({ ...fare, category: 'transport' })),
    { tripId },
  );
  expect(flagsOf(claim)).toEqual([true, false, false, false]);
  expect(claim.findings).toMatchObject([{ limit: 3000, value: 3277 }]);
});
