import { readXlsx } from 'hucre/xlsx';
import { expect } from 'vitest';
import { makeBatch } from '../../src/services/exports/batches';
import { listRequests } from '../../src/services/requests/lists';
import { readRequest } from '../../src/services/requests/read';
import { recordsOf, test } from './fixtures';

const halfCent = { amount: 0.01, currency: 'USD', fxRate: 0.5 };

test("base amounts add up to the claim's total, and text stays text", async ({ site }) => {
  const { number } = await site.claim([{ ...halfCent, description: '=1+1\n客户' }, halfCent, halfCent]);
  await site.claim([{}], {}, ['0003']);
  const csv = await site.file('a.csv');
  expect(csv.subarray(0, 3).toString('hex')).toBe('efbbbf');
  expect(recordsOf(csv)).toMatchObject([
    { claimNumber: number, description: "'=1+1\n客户", baseAmount: '0.00', costCentre: 'CC-210' },
    { baseAmount: '0.01', approvers: 'Zhou Min 周敏; Xu Lan 许兰' },
    { baseAmount: '0.01', fxRate: '0.5' },
  ]);
});

test("a card's charge is exported exactly, with the rate that it implies", async ({ site }) => {
  await site.claim([
    { amount: 30000, currency: 'JPY', fxRate: null, chargedAmount: 1441.01 },
    halfCent,
    halfCent,
  ]);
  const [charged] = recordsOf(await site.file('a.csv'));
  expect(charged).toMatchObject({ amount: '30000.00', fxRate: '0.0480336667', baseAmount: '1441.01' });
});

test("a linked claim has its trip's cost centre, its findings and reasons", async ({ site }) => {
  const trip = await site.request('trip', {
    destinationName: 'Lhasa',
    purpose: 'Visit',
    startDate: '2027-03-01',
    endDate: '2027-03-01',
    transportClass: 'coach',
    estimatedTotal: 500,
    costCentre: 'CC-300',
  });
  await site.claim([{ category: 'meal', amount: 150, overReason: '客户指定餐厅' }], { tripId: trip.id });
  expect(recordsOf(await site.file('a.csv'))).toMatchObject([
    {
      tripNumber: trip.number,
      costCentre: 'CC-300',
      findings: 'meal on the trip: 150.00 against 100.00',
      reason: '客户指定餐厅',
    },
  ]);
});

test('a batch reads the same after its applicant has moved to another department', async ({ site }) => {
  await site.claim();
  const before = await site.file('a.csv');
  const moved = await site.import({
    departments: 'code,name,costCentre\nNEW,Elsewhere,CC-999',
    employees: 'code,department\n0004,NEW',
  });
  expect(moved).toMatchObject({ problems: [], counts: { employees: { updated: 1 } } });
  expect(`${await site.file('b.csv', { batch: '1' })}`).toBe(`${before}`);
  await site.claim();
  expect(recordsOf(await site.file('c.csv'))).toMatchObject([
    { department: 'Elsewhere', costCentre: 'CC-999' },
  ]);
});

test('a claim says when its batch was made, in its list too', async ({ site }) => {
  const { id } = await site.claim();
  const employee = await site.actor('0004');
  const exportedAt = async () => [
    (await readRequest(site.backend, employee, { type: 'expense', id })).exportedAt,
    (await listRequests(site.backend, employee, 'expense', {})).items[0].exportedAt,
  ];
  expect(await exportedAt()).toEqual([null, null]);
  const { batch } = await makeBatch(site.backend, site, { origin: 'app' });
  expect(await exportedAt()).toEqual([batch.madeAt.toISOString(), batch.madeAt.toISOString()]);
});

test('a workbook has real numbers and dates, and totals by employee', async ({ site }) => {
  await site.claim([{ description: '=A1 <&> 客户', amount: 0.1 }]);
  await site.claim([{ amount: 0.2 }]);
  const [lines, totals] = (await readXlsx(await site.file('a.xlsx'))).sheets;
  expect(lines.rows[1]).toEqual(
    expect.arrayContaining(['0004', '=A1 <&> 客户', 0.1, new Date('2027-03-01')]),
  );
  expect(totals.rows.slice(1)).toEqual([['0004', 'Chen Lu 陈露', 'Sales East 华东销售部', 2, 0.3, 'CNY']]);
});

test('a batch of several pages has each claim once and in order, also when written again', async ({
  site,
}) => {
  await site.copyClaim(await site.claim(), 1000);
  const csv = await site.file('a.csv');
  const serials = recordsOf(csv).map(({ claimNumber }) => Number(claimNumber.split('-')[1]));
  expect(new Set(serials).size).toBe(1001);
  expect(serials).toEqual(serials.toSorted((a, b) => a - b));
  expect((await site.file('b.csv', { batch: '1' })).equals(csv)).toBe(true);
  const [lines, totals] = (await readXlsx(await site.file('c.xlsx', { batch: '1' }))).sheets;
  expect([lines.rows.length, totals.rows[1].slice(3, 5)]).toEqual([1002, [1001, 60_060]]);
});

test('the base currency is fixed once a request is submitted', async ({ site }) => {
  await site.claim([{}], {}, []);
  const { problems } = await site.import({ organisation: `code,baseCurrency\n${site.org},USD` });
  expect(problems).toMatchObject([{ file: 'organisation', row: 2, column: 'baseCurrency' }]);
});
