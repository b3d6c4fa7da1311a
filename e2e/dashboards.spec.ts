import { randomUUID } from 'node:crypto';
import { figures, indicatorValues } from '../server/tests/support/sample-figures';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, field } from './support/forms';
import * as keys from './support/keyboard';

async function createDashboard(company, ...codes: string[]) {
  const path = `/dashboards/${randomUUID()}`;
  const employee = await company.as('employee');
  const save = (version: number, ...kept: string[]) =>
    employee.ok('PUT', path, { name: 'Sales', cards: kept.map((indicatorId) => ({ indicatorId })), version });
  await company.import(figures);
  await save(0, ...codes);
  return { path, save };
}

test('acceptance 9: the order of a new dashboard’s cards outlasts a restart', async ({
  page,
  company,
  signIn,
  newDevice,
}) => {
  const press = (name: string) => button(page, name).click();
  await company.import(figures);
  await signIn('employee', '/dashboards');
  await press('Create dashboard');
  await page.getByLabel('Name').fill('Sales');
  await press('Create');
  await press('Add indicators');
  await press('Add Revenue');
  await page.getByRole('searchbox').fill('净利润');
  await expectAccessible(page);
  await press('Preview Net profit');
  await expect(page.getByRole('group', { name: 'Net profit' })).toContainText('+150%');
  await expectAccessible(page);
  await press('Add to dashboard');
  await press('Back');
  await press('Back');
  await expect(page.getByRole('group')).toHaveText([/^Revenue.*4,810,000/, /^Net profit.*60,000/]);
  await expectAccessible(page);

  await press('Edit dashboard');
  await expectAccessible(page);
  const saved = page.waitForResponse((response) => response.request().method() === 'PUT');
  await press('Move Net profit up');
  await saved;
  await press('Back');
  await page.reload();
  await expect(page.getByRole('group')).toHaveText([/^Net profit/, /^Revenue/]);

  const other = await signIn('employee', '/dashboards', await newDevice());
  await expect(button(other, /Sales/)).toContainText('2 indicators');
  await expectAccessible(other);
  await button(other, /Sales/).click();
  await expect(other.getByRole('group')).toHaveText([/^Net profit/, /^Revenue/]);
});

test('an open dashboard follows imports, steps through periods, and can be renamed and deleted', async ({
  page,
  company,
  signIn,
}) => {
  const press = (name: string) => button(page, name).click();
  const { path } = await createDashboard(company, 'revenue', 'headcount');
  await signIn('employee', path);
  await expect(page.getByRole('group', { name: 'Headcount' })).toContainText('No data');
  await company.import(indicatorValues('headcount,2024-12,218'));
  await expect(page.getByRole('group', { name: 'Headcount' })).toContainText('218 people');
  await press('Earlier period');
  await expect(page.getByRole('group')).toHaveText([/4,385,000/, /No data/]);

  await press('Edit dashboard');
  await press('Rename Revenue');
  await page.getByLabel('Card title').fill('Turnover');
  await expectAccessible(page);
  await press('Save');
  await press('Remove Headcount');
  await expectAccessible(page);
  await press('Remove');
  await press('Rename dashboard');
  await page.getByRole('textbox', { name: 'Name' }).fill('Board');
  await expectAccessible(page);
  await press('Save');
  await press('Back');
  await expect(page.getByRole('heading', { name: 'Board', exact: true })).toBeVisible();
  await expect(page.getByRole('group')).toHaveText([/^Turnover/]);

  await press('Edit dashboard');
  await press('Delete dashboard');
  await expectAccessible(page);
  await press('Delete');
  await expect(page.getByText('No dashboards yet')).toBeVisible();
  await expectAccessible(page);
});

test('an open dashboard follows cards that are changed on another device', async ({
  page,
  company,
  signIn,
}) => {
  const { path, save } = await createDashboard(company, 'revenue', 'netProfit');
  await signIn('employee', path);
  await expect(page.getByRole('group')).toHaveText([/^Revenue.*4,810,000/, /^Net profit.*60,000/]);
  await save(1, 'leavers', 'revenue');
  await expect(page.getByRole('group')).toHaveText([/^Leavers.*5 people/, /^Revenue/]);
});

test('a long dashboard offers "Add indicators" without scrolling', async ({ page, company, signIn }) => {
  const { path } = await createDashboard(company, 'revenue', 'netProfit', 'leavers', 'safetyIncidents');
  await signIn('employee', path);
  await expect(page.getByRole('img', { name: /^Chart/ })).toHaveCount(4);
  await expect(button(page, 'Add indicators')).toBeInViewport({ ratio: 1 });
});

test('a dashboard can be made, filled, read and arranged by keyboard alone', async ({
  page,
  company,
  signIn,
}) => {
  await company.import(figures);
  await signIn('employee', '/dashboards');
  await keys.expectFocusHeld(button(page, 'Create dashboard'));
  await keys.press(button(page, 'Create dashboard'));
  await keys.type(field(page, 'Name'), 'Sales');
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await expect(page.getByText('No indicators yet')).toBeVisible();
  await expectAccessible(page);

  await keys.press(button(page, 'Add indicators'));
  await keys.press(page.getByRole('radio', { name: 'Finance' }), 'Space');
  await keys.press(button(page, 'Add Revenue'));
  await keys.press(button(page, 'Add Net profit'));
  await keys.type(page.getByRole('searchbox'), 'headcount');
  await expect(page.getByText('No matching indicators')).toBeVisible();
  await expectAccessible(page);
  await keys.press(button(page, 'Back'));

  await keys.press(button(page, 'Earlier period'));
  await expect(page.getByRole('group')).toHaveText([/^Revenue.*4,385,000/, /^Net profit/]);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('group')).toHaveText([/^Revenue.*4,120,000/, /^Net profit.*No data/]);

  await keys.press(button(page, 'Edit dashboard'));
  for (const opener of ['Rename dashboard', 'Rename Revenue', 'Remove Revenue', 'Delete dashboard'])
    await keys.expectFocusHeld(button(page, opener));
  await keys.press(button(page, 'Move Revenue down'));
  await keys.press(button(page, 'Back'));
  await expect(page.getByRole('group')).toHaveText([/^Net profit/, /^Revenue/]);
});

test('an employee is told which indicators are for analysts, and an analyst sees them weighted', async ({
  page,
  company,
  signIn,
  newDevice,
}) => {
  const { path } = await createDashboard(company, 'revenue', 'grossMargin', 'onTimeDelivery');
  await company.import(
    indicatorValues(
      'revenue,2025-01,4532000',
      'revenue,2025-02,4823500',
      'grossMargin,2025-01,30',
      'grossMargin,2025-02,30',
      'onTimeDelivery,2025-01,90',
      'onTimeDelivery,2025-02,96',
    ),
  );
  await signIn('employee', path);
  await page.getByRole('radio', { name: 'Quarter' }).click();
  await expect(page.getByRole('group')).toHaveText([
    /^RevenuePartial.*\+10% · Better.*vs the same months of Q4 2024/,
    /^Gross margin.*Analysts only\D*$/,
    /^On-time delivery.*93%.*An average of the months/,
  ]);
  await expectAccessible(page);
  await button(page, 'Add indicators').click();
  await expect(button(page, 'Preview Cash balance')).toContainText('Analysts only');
  await expect(button(page, 'Add Cash balance')).toBeDisabled();
  await expectAccessible(page);
  await button(page, 'Preview Cash balance').click();
  await expect(page.getByText('These figures are confidential').last()).toBeVisible();
  await expect(button(page, 'Add to dashboard')).toBeDisabled();

  const analyst = await signIn('ceo', '/dashboards', await newDevice());
  await button(analyst, 'Create dashboard').click();
  await field(analyst, 'Name').fill('Board');
  await button(analyst, 'Create').click();
  await button(analyst, 'Add indicators').click();
  await button(analyst, 'Preview Gross margin').click();
  await expect(analyst.getByRole('group', { name: 'Gross margin' })).toContainText('30%');
  await expect(analyst.getByText('Weighted by Revenue')).toBeVisible();
});
