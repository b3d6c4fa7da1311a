import { describe, expect } from 'vitest';
import { flagsOf, hotelLimit, outcome, setting, test } from '../fixtures';

const overReason = '客户指定酒店';
const meal = (amount, date) => ({ amount, date, overReason });
const fare = (amount, date) => ({ ...meal(amount, date), category: 'transport' });
const stay = (amount, date, nights = 1) => ({ ...meal(amount, date), category: 'hotel', nights });

test('an over-standard trip needs a reason for each item, which the approver then sees', async ({
  employee,
  manager,
}) => {
  const dear = await employee.tripFields({ hotelRate: 650, transportClass: 'airBusiness' });
  const draft = await employee.save('trip', { ...dear, reasons: { hotel: overReason, transport: 'ok    ' } });
  const refusal = await employee.tryTo(draft, 'submit');
  expect([outcome(refusal), refusal.body.errors]).toMatchObject([
    '422 reasonRequired',
    [{ path: 'reasons.transport' }],
  ]);

  const reasons = { hotel: overReason, transport: 'Economy sold out' };
  const trip = await employee.act(await employee.save('trip', { ...dear, reasons }, draft), 'submit');
  expect((await manager.reload(trip)).overStandard).toMatchObject([
    { category: 'hotel', limit: 500, value: 650, reason: overReason },
    { category: 'transport', reason: 'Economy sold out' },
  ]);
  expect((await manager.get('/approvals')).items).toMatchObject([{ overStandard: true }]);
});

test("the standard is that of the applicant's grade and the destination's tier", async ({
  employee,
  newcomer,
}) => {
  const limitOf = async (who, changes) =>
    (await who.save('trip', await who.tripFields({ hotelRate: 999, ...changes }))).overStandard[0].limit;
  expect(await limitOf(newcomer, {})).toBe(400);
  expect(await limitOf(employee, { destinationCityId: await employee.idOf('cities', 'Hangzhou') })).toBe(400);
  expect(await limitOf(employee, { destinationCityId: null, destinationName: 'Lhasa' })).toBe(320);
  expect(await limitOf(employee, { destinationName: 'Lhasa' })).toBe(500);
});

test('with no standard nothing is flagged, and both sides are told', async ({
  company,
  employee,
  manager,
}) => {
  await company.import(setting('grade', { employee: 'G9' }));
  const claim = await employee.submitClaim([{ amount: 900 }]);
  for (const reader of [employee, manager])
    expect(await reader.reload(claim)).toMatchObject({ findings: [], noStandard: ['meal'] });
});

describe('the check runs again', () => {
  test('at submit, when the standard has changed since the draft', async ({ company, employee }) => {
    const draft = await employee.save('trip', await employee.tripFields());
    await company.import(hotelLimit(350));
    expect(outcome(await employee.tryTo(draft, 'submit'))).toBe('422 reasonRequired');
    expect((await employee.reload(draft)).overStandard).toMatchObject([{ limit: 350, value: 400 }]);
  });

  test('at submit, when another claim got in first', async ({ employee }) => {
    const draft = await employee.save('expense', await employee.claimFields([{ amount: 60 }]));
    await employee.submitClaim([{ amount: 50 }]);
    expect((await employee.tryTo(draft, 'submit')).body.errors).toMatchObject([
      { path: 'lines.0.overReason' },
    ]);
    expect([flagsOf(draft), flagsOf(await employee.reload(draft))]).toEqual([[false], [true]]);
  });

  test('on linking, changing and removing the trip', async ({ company, employee }) => {
    const beijing = await company.approvedTrip();
    const hangzhou = await company.approvedTrip('employee', {
      destinationCityId: await employee.idOf('cities', 'Hangzhou'),
    });
    const fields = await employee.claimFields([stay(450, '2027-02-28')]);
    let draft;
    const limits = [];
    for (const tripId of [beijing.id, hangzhou.id, null]) {
      draft = await employee.save('expense', { ...fields, tripId }, draft);
      limits.push(draft.findings[0]?.limit);
    }
    expect(limits).toEqual([undefined, 400, 320]);
  });
});

test('a later standard, grade or claim does not alter what was submitted', async ({
  company,
  employee,
  manager,
}) => {
  const earlier = await employee.submitClaim([meal(70, '2027-03-10')]);
  const filed = [
    await employee.submitTrip({ hotelRate: 650, reasons: { hotel: overReason } }),
    await employee.submitClaim([meal(40, '2027-03-10'), meal(90, '2027-03-11')]),
  ];
  expect(filed.map(({ findings }) => findings)).toMatchObject([[{ limit: 500 }], [{ value: 110 }]]);

  await manager.act(earlier, 'reject', 'Private');
  await employee.submitClaim([meal(90, '2027-03-11')]);
  await company.import({ ...hotelLimit(900), ...setting('grade', { employee: 'G5' }) });
  for (const request of filed) {
    const { findings, allowances, lines } = request;
    const stored = { findings, allowances, ...(lines && { lines }) };
    expect(await manager.reload(request)).toMatchObject(stored);
    expect(await employee.reload(await company.approveFully(request))).toMatchObject(stored);
  }
});

describe('on a trip to Beijing, 1–3 March, totals count other claims', () => {
  test.for([
    ['both linked', true, true],
    ['the second unlinked', true, false],
    ['the first unlinked', false, true],
    ['both unlinked', false, false],
  ])('250 and then 60 for meals is 310 against 300: %s', async ([, first, second], { company, employee }) => {
    const { id } = await company.approvedTrip();
    const within = await employee.submitClaim([meal(250, '2027-03-01')], { tripId: first ? id : null });
    const over = await employee.submitClaim([meal(60, '2027-03-02')], { tripId: second ? id : null });
    expect([within.findings, over.findings]).toMatchObject([[], [{ limit: 300, value: 310, tripId: id }]]);
  });

  test('that are pending or approved, and no others', async ({ company, employee, manager, newcomer }) => {
    const link = { tripId: (await company.approvedTrip()).id };
    const claimFor = (amount) => employee.submitClaim([meal(amount, '2027-03-01')], link);
    await manager.act(await claimFor(250), 'reject', 'No');
    await manager.act(await claimFor(251), 'return', 'Check it');
    await employee.act(await claimFor(252), 'withdraw');
    await employee.save('expense', await employee.claimFields([meal(253, '2027-03-01')], link));
    await newcomer.submitClaim([meal(254, '2027-03-01')]);
    await company.approveFully(await claimFor(200));
    expect((await claimFor(100)).findings).toEqual([]);
    expect((await claimFor(0.01)).findings).toMatchObject([{ value: 300.01 }]);
  });

  test('but not the earlier round of the claim itself', async ({ company, employee, manager }) => {
    const claim = await employee.submitClaim([meal(250, '2027-03-01')], {
      tripId: (await company.approvedTrip()).id,
    });
    const again = await employee.act(await manager.act(claim, 'return', 'Check it'), 'submit');
    expect(again).toMatchObject({ findings: [], notices: [] });
  });

  test("with linked lines far outside the trip's dates", async ({ company, employee }) => {
    const link = { tripId: (await company.approvedTrip()).id };
    await employee.submitClaim([fare(2000, '2025-11-20')], link);
    expect((await employee.submitClaim([fare(1001, '2027-03-02')])).findings).toMatchObject([
      { value: 3001 },
    ]);
    expect((await employee.submitClaim([fare(1, '2028-08-01')], link)).findings).toMatchObject([
      { value: 3002 },
    ]);
  });

  test("with a stay that runs over the trip's edge", async ({ company, employee }) => {
    const link = { tripId: (await company.approvedTrip()).id };
    await employee.submitClaim([stay(300 * 60, '2027-01-01', 60)]);
    const claim = await employee.submitClaim([stay(300, '2027-03-01'), stay(300, '2027-03-02')], link);
    expect(claim.findings).toMatchObject([{ limit: 500, value: 600, from: '2027-03-01', to: '2027-03-01' }]);
  });
});

test('a trip over several months counts unlinked lines from all of them', async ({ company, employee }) => {
  await company.approvedTrip('employee', { startDate: '2026-12-30', endDate: '2027-03-02' });
  await employee.submitClaim([fare(2000, '2026-12-30')]);
  expect((await employee.submitClaim([fare(1500, '2027-03-02')])).findings).toMatchObject([
    { kind: 'allowance', value: 3500 },
  ]);
});

describe('off any trip, totals count other claims', () => {
  test.for([
    ['2027-03-10', '2027-03-20', true],
    ['2027-03-10', '2027-04-02', false],
    ['2027-03-01', '2027-03-31', true],
    ['2027-03-31', '2027-03-01', true],
    ['2027-03-31', '2027-04-01', false],
    ['2028-02-29', '2028-02-01', true],
    ['2026-12-31', '2026-12-01', true],
    ['2027-01-01', '2026-12-31', false],
  ])('a fare of 2,000 on %s flags one of 1,500 on %s: %s', async ([first, second, flagged], { employee }) => {
    await employee.submitClaim([fare(2000, first)]);
    expect(flagsOf(await employee.submitClaim([fare(1500, second)]))).toEqual([flagged]);
  });

  test("on a long stay's last night, months after its check-in", async ({ employee }) => {
    await employee.submitClaim([stay(100, '2027-06-01')]);
    const claim = await employee.submitClaim([stay(300 * 93, '2027-03-01', 93)]);
    expect(claim.findings).toMatchObject([{ limit: 320, value: 400, from: '2027-06-01', to: '2027-06-01' }]);
  });

  test("at the tier of the claim's city, or the lowest limit with none", async ({ employee }) => {
    const fields = await employee.claimFields([stay(400, '2027-03-10')]);
    const cityId = await employee.idOf('cities', 'Beijing');
    expect((await employee.save('expense', fields)).findings).toMatchObject([{ limit: 320 }]);
    expect((await employee.save('expense', { ...fields, cityId })).findings).toEqual([]);
  });
});
