import { expect, test } from './support/fixtures';
import { button, choose, field, rulesSynced } from './support/forms';
import { blankPdf } from '../server/tests/support/documents';

function gate() {
  let resolve;
  const promise = new Promise((open) => (resolve = open));
  return { promise, resolve };
}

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

test('Copy makes its draft at once, and the copy’s PDF opens before the server has answered', async ({
  page,
  signIn,
  company,
}) => {
  const employee = await company.as('employee');
  const { body: pdf } = await employee.tryUpload(Buffer.from(blankPdf()));
  const withdrawn = await employee.act(
    await employee.submitClaim([{ receiptFileIds: [pdf.id] }]),
    'withdraw',
  );
  await signIn('employee', `/claims/${withdrawn.id}`);
  const { promise: released, resolve: release } = gate();
  await page.route(/\/claims\/[\da-f-]{36}$/, async (route) => {
    if (route.request().method() === 'PUT') await released;
    await route.continue();
  });
  await button(page, /^Copy/).click();
  await expect(page).toHaveURL(/form\?id=/);
  await button(page, 'Open file 1 of 1').click();
  await expect(button(page, 'Save the original')).toBeVisible();

  release();
  await expect
    .poll(async () => (await employee.get('/claims')).items.map(({ status }) => status).sort())
    .toEqual(['draft', 'withdrawn']);
});

test('deleting a draft from its form leaves no screen of it to go back or forward to', async ({
  page,
  signIn,
  company,
}) => {
  const employee = await company.as('employee');
  const draft = await employee.save('trip', await employee.tripFields());
  await signIn('employee', `/trips/${draft.id}`);
  await button(page, 'Edit').click();
  await button(page, 'Delete draft').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page).toHaveURL(/\/trips$/);
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  // The synced copy is written a moment after it changes.
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .not.toContain(`["request","${draft.id}"]`);
  await page.goto(`/app/trips/form?id=${draft.id}`);
  await expect(page).toHaveURL(/\/trips$/);
});

test('a double tap in a form does one thing', async ({ page, signIn, company }) => {
  const employee = await company.as('employee');
  const claim = await employee.save('expense', await employee.claimFields([{}]));
  await signIn('employee', `/claims/form?id=${claim.id}`);
  await button(page, 'Copy this expense').dblclick();
  await expect(page.getByText('Expenses (2)')).toBeVisible();
  await button(page, 'Add expense').dblclick();
  await expect(page.getByText('Expenses (3)')).toBeVisible();
  await button(page, 'Remove this expense').dblclick();
  await expect(page.getByText('Expenses (2)')).toBeVisible();
  await button(page, /^2\. /).click();
  await button(page, 'Remove this expense').click();
  await button(page, 'Remove').dblclick();
  await expect(page.getByText('Expenses (1)')).toBeVisible();

  await button(page, 'Submit').dblclick();
  await expect(page).toHaveURL(new RegExp(`/claims/${claim.id}$`));
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await employee.reload(claim)).timeline).toMatchObject([{ action: 'submit' }]);
});
