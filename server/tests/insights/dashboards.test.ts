import { randomUUID } from 'node:crypto';
import { indicatorLibrary } from '@expense-approval/core/indicators/library';
import { limits } from '@expense-approval/core/limits';
import { expect } from 'vitest';
import { outcome, test } from '../requests/fixtures';
import { Company } from '../support/company';
import { figures, indicatorValues } from '../support/sample-figures';

const newPath = () => `/dashboards/${randomUUID()}`;
const cardsOf = (...codes) => codes.map((indicatorId) => ({ indicatorId }));
const sales = { name: 'Sales', cards: cardsOf('revenue', 'netProfit', 'headcount'), version: 0 };

test('the library is searched and filtered together', async ({ employee }) => {
  const codes = async (query) =>
    (await employee.get(`/indicators?${new URLSearchParams(query)}`)).items.map(({ code }) => code);
  expect(await codes({})).toHaveLength(indicatorLibrary.length);
  expect(await codes({ q: 'occupancy', industry: 'healthcare' })).toEqual(['bedOccupancy']);
  expect(await codes({ q: '营收', category: 'hr' })).toEqual(['revenuePerEmployee']);
});

test('cards keep the order that they were saved in, until the dashboard is deleted', async ({ employee }) => {
  const path = newPath();
  await employee.ok('PUT', path, sales);
  const cards = [
    { indicatorId: 'revenue', order: 5 },
    { indicatorId: 'netProfit', title: ' 利润 ', order: 2 },
  ];
  await employee.ok('PUT', path, { ...sales, cards, version: 1 });
  expect((await employee.get('/dashboards')).items).toMatchObject([
    {
      version: 2,
      cards: [
        { indicatorId: 'netProfit', title: '利润', order: 0 },
        { indicatorId: 'revenue', title: null, order: 1 },
      ],
    },
  ]);
  await employee.ok('DELETE', path);
  expect(outcome(await employee.call('PUT', path, { ...sales, version: 2 }))).toBe('404 notFound');
  expect((await employee.get('/dashboards')).items).toEqual([]);
});

test('a repeated save changes nothing, and a stale one is refused', async ({ employee }) => {
  const path = newPath();
  const first = await employee.ok('PUT', path, sales);
  expect(await employee.ok('PUT', path, sales)).toEqual(first);
  expect(outcome(await employee.call('PUT', path, { ...sales, name: 'Other' }))).toBe('409 draftChanged');
});

test('a dashboard is private to its owner', async ({ employee, admin }) => {
  const path = newPath();
  const saved = await employee.ok('PUT', path, sales);
  for (const call of [
    ['GET', path],
    ['GET', `${path}/readings`],
    ['DELETE', path],
    ['PUT', path, { ...sales, version: 1 }],
  ] as const) {
    expect(outcome(await admin.call(...call))).toBe('404 notFound');
  }
  await admin.ok('PUT', path, { ...sales, name: 'Mine' });
  expect(await employee.get(path)).toEqual(saved);
});

test('a name has 1 to 40 characters, and a dashboard up to 20 different indicators', async ({ employee }) => {
  const errors = async (change) =>
    (await employee.call('PUT', newPath(), { ...sales, ...change })).body.errors;
  const first = (count) => cardsOf(...indicatorLibrary.slice(0, count).map(({ code }) => code));
  expect(await errors({ name: '📈'.repeat(40), cards: first(20) })).toBeUndefined();
  expect(await errors({ name: 'x'.repeat(41) })).toEqual([{ path: 'name', code: 'tooLong', limit: 40 }]);
  expect(await errors({ name: '  ' })).toEqual([{ path: 'name', code: 'required' }]);
  expect(await errors({ cards: first(21) })).toEqual([{ path: 'cards', code: 'tooMany', limit: 20 }]);
  expect(await errors({ cards: cardsOf('revenue', 'revenue', 'luck') })).toEqual([
    { path: 'cards.1.indicatorId', code: 'repeated' },
    { path: 'cards.2.indicatorId', code: 'unknown' },
  ]);
});

test('the number of dashboards is bounded, also when they are made at once', async ({ employee }) => {
  const limit = limits.dashboardsPerEmployee;
  const answers = await Promise.all(
    Array.from({ length: limit + 2 }, () => employee.call('PUT', newPath(), sales)),
  );
  expect(answers.flatMap(({ body }) => body.errors ?? [])).toEqual(
    Array(2).fill({ path: 'dashboards', code: 'tooMany', limit }),
  );
});

test('readings open on the latest period in which most cards have data, and follow imports', async ({
  company,
  employee,
}) => {
  const path = newPath();
  await company.import(figures);
  await employee.ok('PUT', path, sales);
  expect(await employee.get(`${path}/readings`)).toMatchObject({
    period: '2024-12',
    firstPeriod: '2024-10',
    lastPeriod: '2027-04',
    currency: 'CNY',
    items: [
      { current: { value: 4810000 }, changePercent: 9.69 },
      { changePercent: 150 },
      { current: { value: null } },
    ],
  });
  const quarter = await employee.get(`${path}/readings?granularity=quarter`);
  expect(quarter.items.slice(0, 2).map(({ current }) => current)).toMatchObject([
    { period: '2024-Q4', value: 13315000, partial: false },
    { period: '2024-Q4', value: -60000, partial: true },
  ]);
  await company.import(indicatorValues('revenue,2025-01,2405000'));
  expect((await employee.get(`${path}/readings`)).period).toBe('2024-12');
  await company.import(indicatorValues('netProfit,2025-01,1'));
  expect((await employee.get(`${path}/readings`)).items[0].changePercent).toBe(-50);
  expect((await employee.get(`${path}/readings?period=2024`)).items[0].current.value).toBe(13315000);
});

test("a preview shows only the reader's own organisation", async ({ server, company, employee }) => {
  await company.import(figures);
  const other = await Company.create(server.url, server.control, { withPasswords: false });
  const value = async (client) =>
    (await client.get('/indicators/revenue/readings?period=2024-12')).items[0].current.value;
  expect([await value(employee), await value(await other.as('employee'))]).toEqual([4810000, null]);
});

test.for(['period=2024-13', 'granularity=week', 'granularity=year&period=2024-12'])(
  '%s is refused',
  async (query, { employee }) => {
    expect(outcome(await employee.call('GET', `/indicators/revenue/readings?${query}`))).toBe('422 invalid');
  },
);
