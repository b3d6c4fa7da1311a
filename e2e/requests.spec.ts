import { pathOf } from '../server/tests/support/client';
import { expect, expectAccessible, test } from './support/fixtures';

test('acceptance 1: a new employee’s Travel is an empty state with "New trip request"', async ({
  signIn,
}) => {
  const page = await signIn('newcomer');
  await page.getByText('Travel', { exact: true }).click();
  await expect(page.getByText('No trips yet')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'New trip request' }).click();
  await expect(page).toHaveURL(/\/app\/trips\/form/);
});

test('withdrawing asks first, and the list then shows it', async ({ company, signIn }) => {
  const employee = await company.as('employee');
  const trip = await employee.submitTrip();
  const page = await signIn('employee', '/trips');
  const row = page.getByRole('button', { name: /Beijing/ });
  await expect(row).toContainText('With Zhou Min 周敏 since');
  await expectAccessible(page);
  await row.click();
  await page.getByRole('button', { name: 'Withdraw' }).click();
  await page.getByRole('button', { name: 'Cancel' }).click();
  expect((await employee.reload(trip)).status).toBe('pending');

  await page.getByRole('button', { name: 'Withdraw' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await expect(page.getByRole('button', { name: 'Copy to a new draft' })).toBeVisible();
  expect((await employee.reload(trip)).status).toBe('withdrawn');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(row).toContainText('Withdrawn');
});

test('an approved trip shows what is left of each allowance, and leads to its claims', async ({
  company,
  signIn,
}) => {
  const trip = await company.approvedTrip();
  const hotel = { category: 'hotel', amount: 1100, nights: 2, overReason: 'Trade fair week' };
  const meal = { amount: 35, currency: 'USD', fxRate: 7.2 };
  await (await company.as('employee')).submitClaim([hotel, meal], { tripId: trip.id });
  const page = await signIn('employee', pathOf(trip));
  const bar = (name) => page.getByRole('progressbar', { name });
  await expect(bar('Hotel')).toHaveAttribute('aria-valuetext', 'CNY\u00a0100.00 over');
  await expect(bar('Meals')).toHaveAttribute('aria-valuetext', 'Only CNY\u00a048.00 left');
  await expect(bar('Against the estimate')).toHaveAttribute('aria-valuetext', 'CNY\u00a01,648.00 left');
  await expectAccessible(page);

  await page.getByRole('link', { name: /March expenses/ }).click();
  await expect(page.getByRole('group', { name: 'Expenses (2)' })).toContainText(
    /USD\s35\.00.*× 7\.2 = CNY\s252\.00/,
  );
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Claim expenses' }).click();
  await expect(page).toHaveURL(/\/app\/claims\/form/);
});

test('a list goes on past its first page, newest first, and its search reaches the rest', async ({
  company,
  signIn,
}) => {
  const employee = await company.as('employee');
  for (let number = 1; number <= 25; number++) await employee.save('trip', { purpose: `Visit ${number}.` });
  const page = await signIn('employee', '/trips');
  const rows = page.getByRole('button', { name: /^Visit/ });
  await expect(rows.first()).toContainText('Visit 25.');
  await page.getByRole('searchbox').fill('visit 2.');
  await expect(rows).toHaveText([/Visit 22\./, /Visit 12\./, /Visit 2\./]);

  await page.getByRole('button', { name: 'Clear search' }).click();
  await expect(async () => {
    await rows.last().scrollIntoViewIfNeeded();
    await expect(rows.last()).toContainText('Visit 1.', { timeout: 500 });
  }).toPass();
});

test('a submit at 16:30 UTC on 22 May shows as 23 May in Shanghai and 22 May in Los Angeles', async ({
  company,
  signIn,
  newDevice,
}) => {
  const claim = await (await company.as('employee')).submitClaim();
  const shanghai = await newDevice({ timezoneId: 'Asia/Shanghai' });
  const losAngeles = await newDevice({ timezoneId: 'America/Los_Angeles' });
  for (const [page, day, time] of [
    [shanghai, '23 May 2027', '00:30'],
    [losAngeles, '22 May 2027', '09:30'],
  ] as const) {
    // The server's clock is shared with the tests that run beside this one, so the moment is set in its answers.
    await page.context().route(/:\d+\/claims/, async (route) => {
      const response = await route.fetch();
      await route.fulfill({
        response,
        body: (await response.text()).replaceAll(claim.submittedAt, '2027-05-22T16:30:00.000Z'),
      });
    });
    await signIn('employee', '/claims', page);
    await page.getByText(`Submitted ${day}`).click();
    await expect(page.getByRole('group', { name: 'Timeline' }).getByRole('listitem').first()).toContainText(
      `${day}, ${time}`,
    );
    await expect(page.getByRole('group', { name: 'Expenses (1)' })).toContainText('1 Mar 2027');
  }
});
