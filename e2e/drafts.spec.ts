import { expect, test } from './support/fixtures';
import { button, choose, field, rulesSynced } from './support/forms';

test('two tabs that edit one draft offline keep both edits, and upload one draft', async ({
  page,
  context,
  signIn,
  company,
}) => {
  const employee = await company.as('employee');
  const draft = await employee.save('trip', await employee.tripFields());
  await signIn('employee', `/trips/form?id=${draft.id}`);
  await rulesSynced(page);
  const other = await context.newPage();
  await other.goto(`/app/trips/form?id=${draft.id}`);
  for (const tab of [page, other]) await expect(field(tab, 'Purpose')).toHaveValue(draft.purpose);

  await context.setOffline(true);
  await field(page, 'Purpose').fill('Typed in the first tab');
  await expect(field(other, 'Purpose')).toHaveValue('Typed in the first tab');
  await field(other, 'Estimated total').fill('2500');
  await expect(field(page, 'Estimated total')).toHaveValue('2500');
  await context.setOffline(false);

  await expect
    .poll(async () => (await employee.get('/trips')).items.map(({ title, total }) => [title, total]))
    .toEqual([['Typed in the first tab', 2500]]);
});

test('an approver cannot open the form of a request that they returned', async ({
  page,
  signIn,
  company,
}) => {
  const trip = await (await company.as('employee')).submitTrip();
  await (await company.as('manager')).act(trip, 'return', 'Which customer?');
  await signIn('manager', `/trips/form?id=${trip.id}`);
  await expect(page).toHaveURL(new RegExp(`/trips/${trip.id}$`));
  await expect(button(page, 'Submit')).toBeHidden();
});

test('a limit raised while the form is open lifts its warning at the next save', async ({
  page,
  signIn,
  company,
}) => {
  await signIn('employee', '/trips/form');
  await choose(page, 'Destination', 'Beijing');
  await field(page, 'Hotel rate per night').fill('650');
  await expect(field(page, 'Reason for the hotel rate')).toBeVisible();

  await company.import({ standards: 'grade,cityTier,category,limitAmount,unit\nG3,1,hotel,700,perNight' });
  await field(page, 'Purpose').fill('Trade fair');
  await expect(field(page, 'Reason for the hotel rate')).toBeHidden();
});
