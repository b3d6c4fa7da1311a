import { expect, test } from './support/fixtures';
import { button, choose, field, finish, select } from './support/forms';

test('an amount that names a currency switches its line, and one that could be several asks', async ({
  page,
  signIn,
  company,
}) => {
  await signIn('employee', '/claims/form');
  await field(page, 'Amount').fill('$50');
  await expect(page.getByText('That sign is another currency’s')).toBeVisible();
  await field(page, 'Amount').fill('€40');
  await expect(select(page, 'Currency')).toContainText('EUR');
  await field(page, 'Amount').clear();
  await field(page, 'Amount').pressSequentially('US$50');
  await field(page, 'Exchange rate').fill('7,125');
  await expect(page.getByText('Use a point for decimals and no comma')).toBeVisible();
  await field(page, 'Exchange rate').fill('7.125');

  const id = await finish(page, 'Save draft');
  expect(await (await company.as('employee')).get(`/claims/${id}`)).toMatchObject({
    total: 356.25,
    lines: [{ amount: 50, currency: 'USD' }],
  });
});

test.describe('on a device whose decimal mark is a comma', () => {
  test.use({ locale: 'de-DE' });

  test('cents and rates are shown and typed with it', async ({ page, signIn, company }) => {
    const employee = await company.as('employee');
    const claim = await employee.save(
      'expense',
      await employee.claimFields([{ amount: 1.5, currency: 'USD', fxRate: 7.125 }]),
    );
    await signIn('employee', `/claims/form?id=${claim.id}`);
    await expect(field(page, 'Exchange rate')).toHaveValue('7,125');
    await field(page, 'Amount').fill('8,40');
    await finish(page, 'Save draft');
    expect((await employee.reload(claim)).lines).toMatchObject([{ amount: 8.4, fxRate: 7.125 }]);
  });
});

test('west of the office, a new line has the device’s day', async ({ newDevice, signIn }) => {
  const page = await newDevice({ timezoneId: 'America/Los_Angeles' });
  await page.clock.setSystemTime('2027-03-02T03:00:00Z');
  await signIn('employee', '/claims/form', page);
  await expect(field(page, 'Date')).toHaveValue('2027-03-01');
});

test('half a day of leave stays half a day when its start moves earlier', async ({ page, signIn }) => {
  await signIn('employee', '/leave-requests/form');
  await choose(page, 'Leave type', 'Annual leave');
  await field(page, 'Start date').fill('2027-03-18');
  await choose(page, 'Starts', 'Afternoon');
  await field(page, 'Start date').clear();
  await field(page, 'Start date').pressSequentially('2027-03-15');
  await expect(field(page, 'End date')).toHaveValue('2027-03-15');
  await expect(page.getByRole('main')).toContainText('Working days0.5 days');
});

test('a claim’s cost centre is out of the way until it is asked for', async ({ page, signIn, company }) => {
  const employee = await company.as('employee');
  const claim = await employee.save('expense', await employee.claimFields([{}]));
  const other = (await employee.get('/reference')).costCentres.find((code) => code !== 'CC-210');
  await signIn('employee', `/claims/form?id=${claim.id}`);
  await expect(field(page, 'Amount')).toBeVisible();
  await expect(select(page, 'Cost centre')).toBeHidden();
  await button(page, 'Charge another cost centre').click();
  await choose(page, 'Cost centre', other);
  await page.reload();
  await expect(select(page, 'Cost centre')).toContainText(other);
  await finish(page, 'Submit');
  expect((await employee.reload(claim)).costCentre).toBe(other);
});

test('converted lines add up to the total on screen', async ({ page, signIn, company }) => {
  const employee = await company.as('employee');
  const lines = [10.05, 20.05, 30.05].map((amount) => ({ amount, currency: 'USD', fxRate: 7.1 }));
  const claim = await employee.save('expense', await employee.claimFields(lines));
  await signIn('employee', `/claims/form?id=${claim.id}`);
  for (const [index, share] of ['71.36', '142.36', '213.35'].entries()) {
    await button(page, new RegExp(`^${index + 1}\\. `)).click();
    await expect(page.getByText(`Comes to CNY ${share}`)).toBeVisible();
  }
  await expect(page.getByText('CNY 427.07', { exact: true })).toBeVisible();
});
