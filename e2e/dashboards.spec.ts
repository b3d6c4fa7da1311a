import { randomUUID } from 'node:crypto';
import { figures, indicatorValues } from '../server/tests/support/sample-figures';
import { expect, expectAccessible, test } from './support/fixtures';

test('acceptance 9: the order of a new dashboard’s cards outlasts a restart', async ({
  page,
  company,
  signIn,
  newDevice,
}) => {
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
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
  await other.getByRole('button', { name: /Sales/ }).click();
  await expect(other.getByRole('group')).toHaveText([/^Net profit/, /^Revenue/]);
});

test('an open dashboard follows imports, steps through periods, and can be renamed and deleted', async ({
  page,
  company,
  signIn,
}) => {
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const path = `/dashboards/${randomUUID()}`;
  const cards = [{ indicatorId: 'revenue' }, { indicatorId: 'headcount' }];
  await company.import(figures);
  await (await company.as('employee')).ok('PUT', path, { name: 'Sales', cards, version: 0 });
  await signIn('employee', path);
  await expect(page.getByRole('group', { name: 'Headcount' })).toContainText('No data');
  await company.import(indicatorValues('headcount,2024-12,218'));
  await expect(page.getByRole('group', { name: 'Headcount' })).toContainText('218 people');
  await press('Earlier period');
  await expect(page.getByRole('group')).toHaveText([/4,385,000/, /No data/]);

  await press('Edit dashboard');
  await press('Rename Revenue');
  await page.getByLabel('Card title').fill('Turnover');
  await press('Save');
  await press('Remove Headcount');
  await press('Remove');
  await press('Rename dashboard');
  await page.getByRole('textbox', { name: 'Name' }).fill('Board');
  await press('Save');
  await press('Back');
  await expect(page.getByRole('heading', { name: 'Board', exact: true })).toBeVisible();
  await expect(page.getByRole('group')).toHaveText([/^Turnover/]);

  await press('Edit dashboard');
  await press('Delete dashboard');
  await press('Delete');
  await expect(page.getByText('No dashboards yet')).toBeVisible();
});
