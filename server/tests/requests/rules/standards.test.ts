import { expect } from 'vitest';
import { flagsOf, test } from '../fixtures';

const overReason = 'The customer chose the place';
const tokyo = {
  cities: 'name,nameZh,tier\nTokyo,东京,1',
  'city-standards': 'city,grade,category,limitAmount\nTokyo,G3,hotel,1100',
};
const perPerson = {
  standards: [
    'grade,cityTier,category,limitAmount,unit',
    ...[1, 2, 3].map((tier) => `G3,${tier},entertainment,300,perPerson`),
  ].join('\n'),
};
const dinner = (amount, attendees, more = {}) => ({
  category: 'entertainment',
  amount,
  attendees,
  description: 'Ms Wu of Acme',
  ...more,
});

test("a city's own standard wins over its tier's, for its category alone", async ({ company, employee }) => {
  await company.import(tokyo);
  const cityId = await employee.idOf('cities', 'Tokyo');
  const trip = await employee.submitTrip({ destinationCityId: cityId, hotelRate: 1000 });
  expect(trip.findings).toEqual([]);
  expect(trip.allowances).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ category: 'hotel', allowance: 2200 }),
      expect.objectContaining({ category: 'meal', allowance: 300 }),
    ]),
  );
  const beijing = await employee.save('trip', await employee.tripFields({ hotelRate: 1000 }));
  expect(beijing.findings).toMatchObject([{ limit: 500 }]);

  const stay = [{ category: 'hotel', amount: 1200, date: '2027-03-20' }];
  const offTrip = await employee.save('expense', await employee.claimFields(stay, { cityId }));
  expect(offTrip.findings).toMatchObject([{ limit: 1100 }]);
});

test("leaving the city out does not escape a city's lower standard", async ({ company, employee }) => {
  await company.import({ 'city-standards': 'city,grade,category,limitAmount\n桂林,g3,hotel,250' });
  const claim = await employee.save(
    'expense',
    await employee.claimFields([{ category: 'hotel', amount: 300 }]),
  );
  expect(claim.findings).toMatchObject([{ limit: 250 }]);
});

test('both sides are told when an unlisted destination names a listed city', async ({
  employee,
  manager,
}) => {
  const toTyped = (destinationName) => ({ destinationCityId: null, destinationName, hotelRate: 300 });
  const listed = ({ notices }) =>
    notices.filter(({ kind }) => kind === 'listedCity').map((notice) => notice.destination);
  for (const [typed, city] of [
    ['北京市', 'Beijing'],
    ['Beijing, China', 'Beijing'],
    ['上海浦东', 'Shanghai'],
  ]) {
    const trip = await employee.submitTrip(toTyped(typed));
    const expected = [{ typed, cityId: await employee.idOf('cities', city) }];
    expect([listed(trip), listed(await manager.reload(trip))]).toEqual([expected, expected]);
  }
  expect(listed(await employee.submitTrip(toTyped('Xiangyang')))).toEqual([]);
});

test('at 300 a person, 1,200 is within for four and flagged for three', async ({ company, employee }) => {
  await company.import(perPerson);
  const claim = await employee.submitClaim([
    dinner(1200, 4),
    dinner(1200, 3, { date: '2027-03-02', overReason }),
  ]);
  expect([flagsOf(claim), claim.noStandard]).toEqual([[false, true], []]);
  expect(claim.findings).toMatchObject([
    { kind: 'day', category: 'entertainment', limit: 900, value: 1200, attendees: 3, from: '2027-03-02' },
  ]);
});

test("a day's entertainment is summed over lines, claims and trips, against the largest party", async ({
  company,
  employee,
}) => {
  await company.import(perPerson);
  const { id: tripId } = await company.approvedTrip();
  const day = { date: '2027-03-10' };
  const first = await employee.submitClaim([dinner(700, 4, day), dinner(400, 2, day)], { tripId });
  expect(first.findings).toEqual([]);
  const second = await employee.submitClaim([dinner(101, 3, { ...day, overReason })]);
  expect(second.findings).toMatchObject([{ limit: 1200, value: 1201, attendees: 4 }]);
});

test('a trip keeps its limit for entertainment, through a change too', async ({ company, employee }) => {
  await company.import(perPerson);
  const old = await company.approvedTrip();
  await company.import({ standards: perPerson.standards.replaceAll('300', '200') });
  const limitsOn = async (date) => {
    const fields = await employee.claimFields([dinner(1201, 4, { date })]);
    return (await employee.save('expense', fields)).findings.map(({ limit }) => limit);
  };
  expect([await limitsOn('2027-03-02'), await limitsOn('2027-03-04')]).toEqual([[1200], [800]]);

  await company.approveFully(await employee.submitTrip({ endDate: '2027-03-04', replacesId: old.id }));
  expect(await limitsOn('2027-03-04')).toEqual([1200]);
  expect((await employee.get('/spending')).trips).toMatchObject([{ perPersonLimits: [300] }]);
});

test('entertainment needs its people and guests only where it has a standard', async ({
  company,
  employee,
}) => {
  const bare = () => employee.claimFields([dinner(4860, undefined, { description: '' })]);
  expect((await employee.submit('expense', await bare())).noStandard).toEqual(['entertainment']);

  await company.import(perPerson);
  const { body } = await employee.tryTo(await employee.save('expense', await bare()), 'submit');
  expect(body.errors).toEqual([
    { path: 'lines.0.attendees', code: 'required' },
    { path: 'lines.0.description', code: 'required' },
  ]);
});

test("a claim that skips a step which its trip's claims reach together says so", async ({
  company,
  employee,
  manager,
}) => {
  const trip = await company.approvedTrip('employee', { estimatedTotal: 9000 });
  const split = async (amount) => {
    const claim = await employee.submitClaim([{ category: 'entertainment', amount }], { tripId: trip.id });
    return (await manager.reload(claim)).notices.filter(({ kind }) => kind === 'splitUnderThreshold');
  };
  expect(await split(3000)).toEqual([]);
  expect(await split(1999.99)).toEqual([]);
  expect(await split(0.01)).toEqual([
    { kind: 'splitUnderThreshold', limit: 5000, value: 5000, number: trip.number },
  ]);
  expect(await split(5000)).toEqual([]);
});
