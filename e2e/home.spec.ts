import { pathOf } from '../server/tests/support/client';
import { expect, expectAccessible, shellCached, test } from './support/fixtures';
import { button, field, rulesSynced, stored } from './support/forms';

test('Home leads to what needs an employee, also offline, and shows nothing when nothing does', async ({
  page,
  context,
  company,
  signIn,
}) => {
  const [employee, manager] = await Promise.all([company.as('employee'), company.as('manager')]);
  const forYou = page.getByRole('group', { name: 'For you' });
  await page.clock.setSystemTime('2027-03-09T04:00:00Z');
  await signIn('employee');
  await rulesSynced(page);
  await stored(page, '"unfinished":[]');
  await expect(button(page, 'Travel')).toBeVisible();
  await expect(forYou).toBeHidden();

  await company.approveFully(await employee.submitTrip());
  await company.approveFully(await employee.submitTrip({ startDate: '2027-03-08', endDate: '2027-03-10' }));
  await company.approveFully(await employee.submitClaim([{ date: '2027-03-08' }]));
  const returned = await manager.act(await employee.submitLeave(), 'return', 'Another week, please');
  const asked = await employee.submitClaim([{ date: '2027-03-09', amount: 40 }]);
  await manager.ok('POST', `${pathOf(asked)}/comments`, { text: 'Who was the lunch with?' });
  await button(page, 'Refresh').click();
  const rows = [
    `${asked.number} needs your answer`,
    `${returned.number} was returned`,
    'CNY 2,900.00 left for this trip',
    'Claim your trip’s expenses',
    'CNY 60.00 is on its way',
  ];
  await expect(forYou.getByRole('button')).toContainText(rows);
  await expectAccessible(page);

  await button(page, /needs your answer/).click();
  await expect(page.getByText('Who was the lunch with?').first()).toBeVisible();
  await page.goBack();
  await button(page, /was returned/).click();
  await expect(page.getByText('Another week, please')).toBeVisible();
  await page.goBack();

  await Promise.all([shellCached(page), stored(page, '"reason":"question"'), stored(page, '"amount":40')]);
  await context.setOffline(true);
  await page.reload();
  await expect(forYou.getByRole('button')).toContainText(rows);
  await button(page, /Claim your trip/).click();
  await expect(field(page, 'Title')).toHaveValue(/^Beijing · 1/);
  await expect(page.getByText(/^Take them all at once/)).toBeVisible();
});
