import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { axisTicks, brokenLine, gaugeRange } from '@/components/charts/scale';
import { common } from '@expense-approval/core/wording/texts/common';
import { pollMs } from '@/services/queries';
import { figures, indicatorValues } from '../../server/tests/support/sample-figures';
import { device, launchAs, newCompany, setConnected } from './support/app';
import { press, pullToRefresh, type } from './support/steps';

async function dashboardOf(...codes: string[]) {
  const company = await newCompany();
  await company.import(figures);
  const employee = await company.as('employee');
  const id = randomUUID();
  const path = `/dashboards/${id}`;
  await employee.ok('PUT', path, {
    name: 'Sales',
    cards: codes.map((indicatorId) => ({ indicatorId })),
    version: 0,
  });
  const savedOrder = async () => (await employee.get(path)).cards.map((card) => card.indicatorId);
  return { company, employee, id, path, savedOrder };
}

const card = (title: string) => within(screen.getByLabelText(title));

test('cards word their change, "—" and "No data", and a pull brings new values', async () => {
  const { company, path } = await dashboardOf('netProfit', 'leavers', 'safetyIncidents', 'headcount');
  await launchAs(company, 'employee', path);
  await screen.findByText('CNY 60,000.00');
  expect(card('Net profit').getByText('+150% · Better')).toBeTruthy();
  expect(card('Leavers').getByText('+25% · Worse')).toBeTruthy();
  expect(card('Safety incidents').getByText('—')).toBeTruthy();
  expect(card('Headcount').getByText('No data')).toBeTruthy();

  await company.import(indicatorValues('headcount,2024-12,218'));
  await pullToRefresh();
  await screen.findByText('218 people');

  await press('Quarter', 'radio');
  await screen.findByText('CNY -60,000.00');
  expect(card('Net profit').getByText('Partial')).toBeTruthy();
});

test('quick edits show at once, and lose neither each other nor one made on another device', async () => {
  const { company, employee, id, path, savedOrder } = await dashboardOf('revenue', 'netProfit', 'headcount');
  await launchAs(company, 'employee', `/dashboards/arrange?id=${id}`);
  let release;
  const held = new Promise((resolve) => (release = resolve));
  device.intercept = async (call, send) => {
    if (call.method === 'PUT') await held;
    return send();
  };
  await press('Move Headcount up');
  await screen.findByRole('button', { name: 'Move Net profit down', disabled: true });
  await press('Move Headcount up');
  await screen.findByRole('button', { name: 'Move Headcount up', disabled: true });

  const { cards, version } = await employee.get(path);
  await employee.ok('PUT', path, { name: 'Sales', cards: [...cards, { indicatorId: 'leavers' }], version });
  release();
  await screen.findByText('Leavers');
  await waitFor(async () =>
    expect(await savedOrder()).toEqual(['headcount', 'revenue', 'netProfit', 'leavers']),
  );
});

test.each([
  ['hospitality', 'Hospitality', false],
  ['Professional Services', 'Professional services', false],
  ['制造业', 'Manufacturing', true],
  ['Beekeeping', 'All industries', true],
])('the library of a company in %s opens on %s, general indicators included', async (named, chip, makes) => {
  const { company, id } = await dashboardOf();
  await company.import({ organisation: `code,industry\n${company.code},${named}` });
  await launchAs(company, 'employee', `/dashboards/library?id=${id}`);
  await screen.findByText('Revenue');
  expect(screen.getByRole('radio', { name: chip })).toBeChecked();
  await type('Search indicators', 'yield');
  expect(screen.queryByText('First-pass yield') !== null).toBe(makes);
});

test('a name that could not be saved stays in its dialog', async () => {
  const { company, id } = await dashboardOf('revenue');
  await launchAs(company, 'employee', `/dashboards/arrange?id=${id}`);
  await press('Rename Revenue');
  fireEvent.changeText(screen.getByLabelText('Card title'), 'Turnover');
  device.intercept = async (call, send) =>
    call.method === 'PUT' ? new Response('', { status: 500 }) : send();
  await press('Save');
  await screen.findByText('Something went wrong on the server. Try again.');
  expect(screen.getByDisplayValue('Turnover')).toBeTruthy();
});

test('creating again under another name, after a lost reply, makes one dashboard with that name', async () => {
  const company = await newCompany();
  await launchAs(company, 'employee', '/dashboards');
  await press('Create dashboard');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Sale');
  device.intercept = async (call, send) => {
    const response = await send();
    return call.method === 'PUT' ? new Response('', { status: 500 }) : response;
  };
  await press('Create');
  await screen.findByText('Something went wrong on the server. Try again.');

  device.intercept = (_call, send) => send();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Sales');
  await press('Create');
  await screen.findByText('No indicators yet');
  expect((await (await company.as('employee')).get('/dashboards')).items).toMatchObject([{ name: 'Sales' }]);
});

test('offline, the arrows lead back from a period that is not on the device', async () => {
  const { company, path } = await dashboardOf('revenue');
  await launchAs(company, 'employee', path);
  await screen.findByText('CNY 4,810,000.00');
  await press('Earlier period');
  await screen.findByText('CNY 4,385,000.00');
  await setConnected(false);
  await press('Earlier period');
  await screen.findByText('Not on this device yet');
  await press('Later period');
  await screen.findByText('CNY 4,385,000.00');
});

test('a failure to load the list leaves by itself once the server is well', async () => {
  const { company } = await dashboardOf('netProfit');
  device.intercept = async ({ path }, send) =>
    path === '/dashboards' ? new Response('', { status: 500 }) : send();
  await launchAs(company, 'employee', '/dashboards');
  await screen.findByRole('button', { name: common.en.retry });
  device.intercept = (_call, send) => send();
  await screen.findByText('Sales', {}, { timeout: 2 * pollMs });
});

test('figures that fail to load are reported once', async () => {
  const { company, path } = await dashboardOf('revenue');
  device.intercept = async (call, send) =>
    call.path.includes('/readings') ? new Response('', { status: 500 }) : send();
  await launchAs(company, 'employee', path);
  await screen.findByRole('radio', { name: 'Month' });
  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.getAllByText('Something went wrong on the server. Try again.')).toHaveLength(1);
});

test.each([
  [
    [-120_000, 60_000],
    [-200_000, -100_000, 0, 100_000],
  ],
  [[218], [0, 100, 200, 300]],
  [[-3], [-3, -2, -1, 0]],
  [
    [0, 0],
    [0, 1],
  ],
  [
    [212, 218],
    [212, 214, 216, 218],
  ],
  [
    [1_000_100, 1_000_300],
    [1_000_000, 1_001_000],
  ],
  [
    [0.0001, 0.0004],
    [0, 0.001],
  ],
])('the axis for %j is %j', (values, ticks) => {
  expect(axisTicks(values)).toEqual(ticks);
});

test('a line breaks at a gap, and a gauge widens for a value outside 0–100', () => {
  const at = (x) => ({ x, y: 0 });
  expect(brokenLine([null, at(1), at(2), null, at(4)])).toBe('M1 0L2 0M4 0');
  expect([40, 112, -5].map(gaugeRange)).toEqual([
    [0, 100],
    [0, 150],
    [-50, 100],
  ]);
});
