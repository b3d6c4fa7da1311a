import { expect, test } from './support/fixtures';
import { button, choose, field, finish } from './support/forms';

test('a trip is extended to a second stop from its claim, approved, and then cancelled', async ({
  page,
  signIn,
  newDevice,
  company,
}) => {
  const employee = await company.as('employee');
  const old = await company.approvedTrip();
  const stay = { category: 'hotel', amount: 1450, nights: 3 };
  const claim = await employee.save('expense', await employee.claimFields([stay], { tripId: old.id }));

  await signIn('employee', `/claims/${claim.id}`);
  await button(page, 'Change the trip').click();
  await expect(field(page, 'Purpose')).toHaveValue(old.purpose);
  await field(page, 'End date').fill('2027-03-05');
  await button(page, 'Add a stop').click();
  await choose(page, 'City', 'Chengdu');
  await expect(page.getByRole('group', { name: 'Stop 2' })).toContainText(/400\.00/);
  await field(page, 'Arrival').fill('2027-03-05');
  await expect(page.getByText('Arrive before the trip’s last day')).toBeVisible();
  await field(page, 'Arrival').fill('2027-03-03');
  await field(page, 'Estimated total').fill('700');
  await expect(page.getByText(/The hotel alone comes to CNY.800\.00/)).toBeVisible();
  await field(page, 'Estimated total').fill('4500');
  const id = await finish(page, 'Submit');

  const manager = await signIn('manager', `/approvals/trips/${id}`, await newDevice());
  await expect(manager.getByRole('heading', { name: 'Beijing → Chengdu' })).toBeVisible();
  await expect(
    manager.getByRole('group', { name: 'End date changed from 3 Mar 2027 to 5 Mar 2027' }),
  ).toBeVisible();
  await button(manager, `Open ${old.number}`).click();
  await expect(manager.getByText(/is waiting for approval/)).toBeVisible();

  await company.approveFully(await employee.get(`/trips/${id}`));
  await page.reload();
  await button(page, 'Cancel the trip').click();
  await field(page, 'Why is it cancelled?').fill('The customer postponed');
  await button(page, 'Cancel the trip').last().click();
  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
  await expect(page.getByText('The customer postponed')).toBeVisible();
  await button(page, `Open ${old.number}`).click();
  await expect(page.getByText('Replaced', { exact: true })).toBeVisible();
});

test('an extra night on an unlinked claim offers to change its trip', async ({ page, signIn, company }) => {
  const employee = await company.as('employee');
  const trip = await company.approvedTrip();
  const night = { category: 'hotel', amount: 480, date: trip.endDate };
  const claim = await employee.save('expense', await employee.claimFields([night]));

  await signIn('employee', `/claims/form?id=${claim.id}`);
  await expect(page.getByText(`An expense runs beyond the dates of ${trip.number}`)).toBeVisible();
  await button(page, 'Change the trip').click();
  await expect(field(page, 'Purpose')).toHaveValue(trip.purpose);
});
