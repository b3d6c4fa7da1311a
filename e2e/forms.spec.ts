import { expect, expectAccessible, shellCached, test } from './support/fixtures';
import { button, choose, field, finish, rulesSynced } from './support/forms';

test('acceptance 2: a hotel rate of 650 raises a warning, and Submit is blocked until it has a reason', async ({
  page,
  signIn,
  company,
}) => {
  await signIn('employee', '/trips/form');
  await page.getByRole('combobox', { name: 'Destination' }).click();
  await page.getByRole('searchbox').fill('北京');
  await page.getByRole('option', { name: 'Beijing' }).click();
  await field(page, 'Purpose').fill('Visit the distributor');
  await field(page, 'Start date').fill('2027-03-01');
  await field(page, 'End date').fill('2027-03-03');
  await choose(page, 'Transport class', 'Rail, second class');
  await field(page, 'Estimated total').fill('3,000');
  await field(page, 'Hotel rate per night').fill('500');
  await expect(button(page, 'Submit')).toBeEnabled();

  await field(page, 'Hotel rate per night').fill('¥650');
  const banner = page.getByRole('alert').filter({ hasText: 'Hotel rate' });
  for (const figure of ['CNY 500.00', 'CNY 650.00', 'CNY 150.00']) await expect(banner).toContainText(figure);
  await field(page, 'Reason for the hotel rate').fill('ok    ');
  await expect(button(page, 'Submit')).toBeDisabled();
  await expect(button(page, 'Give a reason to submit')).toBeInViewport();
  await expect(page.getByText('Zhou Min 周敏')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Reason for the hotel rate').fill('客户指定酒店');
  const id = await finish(page, 'Submit');
  expect(await (await company.as('employee')).get(`/trips/${id}`)).toMatchObject({
    status: 'pending',
    overStandard: [{ limit: 500, value: 650, reason: '客户指定酒店' }],
  });
});

async function fillLeave(page, start, end) {
  await choose(page, 'Leave type', 'Annual leave');
  await field(page, 'Start date').fill(start);
  await field(page, 'End date').fill(end);
  await field(page, 'Reason').fill('Family visit');
}

test('acceptance 5: a week with one holiday takes 4 days, leaving 4 pending and 3 remaining', async ({
  page,
  signIn,
  company,
}) => {
  // Leave opens on the balances of the device's year.
  await page.clock.setSystemTime('2027-05-01');
  await signIn('employee', '/leave-requests/form');
  await fillLeave(page, '2027-06-07', '2027-06-11');
  await expect(page.getByRole('main')).toContainText(/Working days4 days2027 balance after3 days/);
  await expectAccessible(page);
  const id = await finish(page, 'Submit');

  const employee = await company.as('employee');
  const { days, leaveTypeId } = await employee.get(`/leave-requests/${id}`);
  expect(days).toBe(4);
  expect((await employee.get('/leave-balances?year=2027')).items).toContainEqual({
    leaveTypeId,
    year: 2027,
    entitled: 10,
    used: 3,
    pending: 4,
    remaining: 3,
  });
  await page.goto('/app/leave-requests');
  await expect(page.getByRole('group', { name: 'Annual leave' }).getByText(/\d/)).toHaveText([
    'Entitled 10',
    'Used 3',
    'Pending 4',
    '3',
  ]);
  await button(page, 'New leave request').click();
  await fillLeave(page, '2027-07-05', '2027-07-05');
  await expect(page.getByText('3 days remaining in 2027')).toBeVisible();
});

test('acceptance 6: 3 days are refused when 2 remain', async ({ page, signIn, company }) => {
  await company.import({
    'leave-balances': 'employee,leaveType,year,entitled,used\n0004,Annual leave,2027,10,8',
  });
  await signIn('employee', '/leave-requests/form');
  await fillLeave(page, '2027-03-15', '2027-03-17');
  await button(page, 'Submit').click();
  await expect(page.getByText('Not enough balance: 2 days remain')).toBeInViewport();
  await expect(page.getByText('All changes saved')).toBeVisible();
  expect((await (await company.as('employee')).get('/leave-requests')).items).toMatchObject([
    { status: 'draft' },
  ]);
});

test('acceptance 10: a draft saved offline is kept on the device and uploads once back online', async ({
  page,
  context,
  signIn,
  company,
}) => {
  const employee = await company.as('employee');
  await signIn('employee', '/trips/form');
  await shellCached(page);
  await rulesSynced(page);
  await context.setOffline(true);
  await choose(page, 'Destination', 'Beijing');
  await field(page, 'Purpose').fill('Typed on the train');
  await field(page, 'Hotel rate per night').fill('650');
  await expect(field(page, 'Reason for the hotel rate')).toBeVisible();
  await button(page, 'Save draft').click();
  await expect(page).toHaveURL(/\/trips$/);
  await page.reload();
  await expect(page.getByText('Waiting to upload')).toBeVisible();
  expect((await employee.get('/trips')).items).toEqual([]);

  await context.setOffline(false);
  await expect(page.getByText('Waiting to upload')).toBeHidden();
  expect((await employee.get('/trips')).items).toMatchObject([
    { title: 'Typed on the train', status: 'draft' },
  ]);
});

test('when the server finds more than the device did, its finding shows at the missing reason', async ({
  page,
  signIn,
  company,
}) => {
  const employee = await company.as('employee');
  const trip = await company.approvedTrip();
  const claim = await employee.save(
    'expense',
    await employee.claimFields([{ category: 'other', amount: 5 }, { date: '2027-03-02' }], {
      tripId: trip.id,
    }),
  );
  await signIn('employee', `/claims/form?id=${claim.id}`);
  await expect(button(page, 'Submit')).toBeEnabled();
  // The device goes on knowing nothing of the claim that got in first.
  const stale = await employee.get('/spending');
  await page.route('**/spending', (route) => route.fulfill({ json: stale }));
  await employee.submitClaim([{ amount: 250 }], { tripId: trip.id });

  await button(page, 'Submit').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Meals on this trip' })).toContainText('CNY 310.00');
  await expect(field(page, 'Reason for going over')).toBeInViewport();
  await expect(button(page, 'Submit')).toBeDisabled();
  await field(page, 'Reason for going over').fill('Dinner with the client');
  await finish(page, 'Submit');
  expect((await employee.reload(claim)).lines).toMatchObject([
    { overStandard: false },
    { overStandard: true },
  ]);
});

test('a failed submit opens the first faulty line, and what was typed survives a reload', async ({
  page,
  signIn,
}) => {
  await signIn('employee', '/claims/form');
  await field(page, 'Title').fill('Taxis');
  await choose(page, 'Category', 'Transport');
  await field(page, 'Amount').fill('12,5');
  await button(page, 'Add expense').click();
  await page.reload();
  await button(page, 'Submit').click();
  await expect(field(page, 'Amount')).toHaveValue('12,5');
  await expect(page.getByText('Use a point for decimals, such as 12.5')).toBeInViewport();
  await expectAccessible(page);
});

test('removing the trip checks the claim anew', async ({ page, signIn, company }) => {
  const trip = await company.approvedTrip();
  await signIn('employee', `/claims/form?tripId=${trip.id}`);
  await field(page, 'Check-in date').fill('2027-03-10');
  await field(page, 'Nights').fill('1');
  await field(page, 'Amount').fill('400');
  await expect(button(page, 'Submit')).toBeEnabled();
  await choose(page, 'Linked trip', 'No trip');
  await expect(page.getByRole('alert').filter({ hasText: 'Hotel, night of' })).toContainText('CNY 320.00');
  await choose(page, 'City', 'Beijing');
  await expect(field(page, 'Reason for going over')).toBeHidden();
});

test('a withdrawn claim is copied to a new draft with its receipts', async ({ page, signIn, company }) => {
  const employee = await company.as('employee');
  const withdrawn = await employee.act(await employee.submitClaim(), 'withdraw');
  await signIn('employee', `/claims/form?copyOf=${withdrawn.id}`);
  const id = await finish(page, 'Submit');
  expect(id).not.toBe(withdrawn.id);
  expect(await employee.get(`/claims/${id}`)).toMatchObject({
    status: 'pending',
    total: 60,
    files: withdrawn.files,
  });
});

for (const timezoneId of ['America/Los_Angeles', 'Asia/Shanghai']) {
  test(`a line dated 1 March is still 1 March after three edits in ${timezoneId}`, async ({
    newDevice,
    signIn,
    company,
  }) => {
    const employee = await company.as('employee');
    const claim = await employee.save('expense', await employee.claimFields([{ date: '2027-03-09' }]));
    const page = await signIn('employee', `/claims/form?id=${claim.id}`, await newDevice({ timezoneId }));
    await button(page, 'Open calendar').click();
    await page.getByTestId('react-native-paper-dates-day-2027-2-1').click();
    for (const amount of ['61', '62', '63']) {
      await field(page, 'Amount').fill(amount);
      await finish(page, 'Save draft');
      await button(page, 'Edit').click();
      await expect(field(page, 'Date')).toHaveValue('2027-03-01');
    }
    expect((await employee.reload(claim)).lines).toMatchObject([{ date: '2027-03-01', amount: 63 }]);
  });
}

test('a destination that is not in the list is held to tier 3', async ({ page, signIn, company }) => {
  await signIn('employee', '/trips/form');
  await page.getByRole('combobox', { name: 'Destination' }).click();
  await page.getByRole('searchbox').fill('Kashgar');
  await page.getByRole('option', { name: /Kashgar/ }).click();
  await expect(page.getByText('so tier 3 standards apply')).toBeVisible();
  await field(page, 'Hotel rate per night').fill('400');
  await expect(page.getByRole('alert').filter({ hasText: 'Hotel rate' })).toContainText('CNY 320.00');

  const id = await finish(page, 'Save draft');
  expect(await (await company.as('employee')).get(`/trips/${id}`)).toMatchObject({
    destinationCityId: null,
    destinationName: 'Kashgar',
  });
});

test('one morning of leave is half a day, and a type without half days makes it whole', async ({
  page,
  signIn,
  company,
}) => {
  await signIn('employee', '/leave-requests/form');
  await fillLeave(page, '2027-03-15', '2027-03-15');
  await choose(page, 'Starts', 'Morning');
  await expect(page.getByRole('main')).toContainText('Working days0.5 days');

  await choose(page, 'Leave type', 'Personal leave');
  await expect(page.getByRole('main')).toContainText('Working days1 day');
  await expect(page.getByRole('combobox', { name: 'Starts' })).toBeHidden();

  await choose(page, 'Leave type', 'Annual leave');
  await choose(page, 'Starts', 'Afternoon');
  const id = await finish(page, 'Submit');
  expect(await (await company.as('employee')).get(`/leave-requests/${id}`)).toMatchObject({
    days: 0.5,
    startHalf: 'pm',
    endHalf: 'pm',
  });
});

async function fillMondayMorningToFriday(page) {
  await choose(page, 'Leave type', 'Annual leave');
  await field(page, 'Start date').fill('2027-03-15');
  await choose(page, 'Starts', 'Morning');
  await field(page, 'End date').fill('2027-03-19');
}

test('leave from a Monday morning to the Friday is 5 days, and a half once it ends on the Monday again', async ({
  page,
  signIn,
}) => {
  await signIn('employee', '/leave-requests/form');
  await fillMondayMorningToFriday(page);
  await expect(page.getByRole('main')).toContainText('Working days5 days');
  await field(page, 'End date').fill('2027-03-15');
  await expect(page.getByRole('main')).toContainText('Working days0.5 days');

  await field(page, 'End date').fill('2027-03-18');
  await choose(page, 'Ends', 'Morning');
  await field(page, 'End date').fill('2027-03-19');
  await expect(page.getByRole('main')).toContainText('Working days4.5 days');
});

test('leave that is moved to another week keeps the end that was chosen', async ({ page, signIn }) => {
  await signIn('employee', '/leave-requests/form');
  await fillMondayMorningToFriday(page);
  await choose(page, 'Ends', 'Morning');
  await field(page, 'Start date').fill('2027-03-22');
  await expect(page.getByRole('main')).toContainText('Working days0.5 days');
  await field(page, 'End date').fill('2027-03-26');
  await expect(page.getByRole('main')).toContainText('Working days4.5 days');
});
