import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../requests/fixtures';
import { Company } from '../support/company';
import { indicatorAccess, indicatorValues } from '../support/sample-figures';

const read = async (client, code: string, query = 'granularity=quarter') =>
  (await client.get(`/indicators/${code}/readings?${query}`)).items[0];

const margins = ['grossMargin,2026-10,50', 'grossMargin,2026-11,10'];
const revenue = ['revenue,2026-10,100', 'revenue,2026-11,900'];

test('a partial quarter is compared with the same months of the one before', async ({
  company,
  employee,
}) => {
  await company.import(
    indicatorValues(
      'revenue,2026-10,110',
      'revenue,2026-11,120',
      'revenue,2026-12,150',
      'revenue,2027-01,160',
    ),
  );
  const reading = await read(employee, 'revenue');
  expect(reading).toMatchObject({
    current: { period: '2027-Q1', value: 160, partial: true },
    previous: { period: '2026-Q4', value: 110 },
    sameMonths: true,
    changePercent: 45.45,
  });
  expect(reading.series.at(-2)).toMatchObject({ value: 380, partial: false });
});

test('a margin is weighted by revenue, and says that it is an average until there is any', async ({
  company,
}) => {
  const analyst = await company.as('ceo');
  await company.import(indicatorValues(...margins));
  expect((await read(analyst, 'grossMargin')).current).toMatchObject({ value: 30, averaged: true });
  await company.import(indicatorValues(...revenue));
  expect((await read(analyst, 'grossMargin')).current).toMatchObject({ value: 14, averaged: false });
});

test('profit, margin, cash, debt and pay are marked in the library, and restricted to analysts', async ({
  company,
  employee,
  admin,
}) => {
  const codes = async (client, test) =>
    (await client.get('/indicators')).items.filter(test).map(({ code }) => code);
  const confidential =
    'grossProfit netProfit ebitda grossMargin netMargin operatingCashFlow cashBalance currentRatio debtRatio projectMargin labourCost'.split(
      ' ',
    );
  const analyst = await company.as('ceo');
  expect(await codes(analyst, ({ audience }) => audience === 'analysts')).toEqual(confidential);
  expect(await codes(analyst, ({ restricted }) => restricted)).toEqual([]);
  for (const other of [employee, admin])
    expect(await codes(other, ({ restricted }) => restricted)).toEqual(confidential);
});

test('restricted values leave no trace in a preview or a dashboard', async ({ company, employee }) => {
  const path = `/dashboards/${randomUUID()}`;
  await employee.ok('PUT', path, { name: 'Mine', cards: [{ indicatorId: 'netProfit' }], version: 0 });
  const answers = () =>
    Promise.all(
      [path, '/indicators/netProfit'].flatMap((of) =>
        ['', 'granularity=year', 'period=2026-11'].map((query) => employee.get(`${of}/readings?${query}`)),
      ),
    );
  const before = await answers();
  await company.import(indicatorValues('netProfit,2026-10,70', 'netProfit,2026-11,80'));
  expect(await answers()).toEqual(before);
  expect(before[0].items[0]).toMatchObject({ restricted: true, current: { value: null } });
  expect((await read(await company.as('ceo'), 'netProfit')).current.value).toBe(150);
});

test('an import opens and closes any indicator, in its own organisation alone', async ({
  server,
  company,
  employee,
}) => {
  await company.import({
    ...indicatorValues(...margins, ...revenue),
    ...indicatorAccess('grossMargin,所有人'),
  });
  expect(await read(employee, 'grossMargin')).toMatchObject({ restricted: false, current: { value: 14 } });
  const other = await Company.create(server.url, server.control, { withPasswords: false });
  expect((await read(await other.as('employee'), 'grossMargin')).restricted).toBe(true);

  await company.import(indicatorAccess('revenue,analysts'));
  expect(await read(employee, 'revenue')).toMatchObject({ restricted: true, current: { value: null } });
  // The weights would tell how revenue moved.
  expect((await read(employee, 'grossMargin')).current).toMatchObject({ value: 30, averaged: true });
});

test('values follow the analyst role as it is given and taken', async ({ company, employee }) => {
  await company.import({ ...indicatorValues(...margins), employees: 'code,roles\n0004,employee|analyst' });
  expect((await read(employee, 'grossMargin')).current.value).toBe(30);
  await company.import({ employees: 'code,roles\n0004,employee' });
  expect((await read(employee, 'grossMargin')).current.value).toBeNull();
});
