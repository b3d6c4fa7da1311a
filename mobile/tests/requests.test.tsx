import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { pollMs } from '@/services/queries';
import { pathOf } from '../../server/tests/support/client';
import { codes } from '../../server/tests/support/sample-company';
import {
  device,
  currentPath,
  launchAs,
  navigate,
  newCompany,
  restartApp,
  setConnected,
  storedText,
} from './support/app';
import { press, pullToRefresh } from './support/steps';

const rows = () => screen.queryAllByRole('button', { name: /Purpose/ });
const search = (text) => fireEvent.changeText(screen.getByLabelText('Search trips'), text);
const section = async (name) => within(await screen.findByLabelText(name));

test('offline after a restart, search and filters work on the synced copy, and details open', async () => {
  const company = await newCompany();
  const employee = await company.as('employee');
  const approved = await company.approvedTrip('employee', { purpose: 'Purpose one' });
  const destinationCityId = await employee.idOf('cities', 'Chengdu');
  await employee.submitTrip({
    purpose: 'Purpose two',
    destinationCityId,
    hotelRate: 650,
    reasons: { hotel: 'Trade fair week' },
  });
  await launchAs(company, 'employee', '/trips');
  await waitFor(() => expect(storedText()).toContain(`["request","${approved.id}"]`));
  await waitFor(() => expect(storedText()).toContain('"baseCurrency"'));
  await setConnected(false);
  await restartApp('/trips');
  await screen.findByText('Offline');
  await waitFor(() => expect(rows()).toHaveLength(2));
  expect(rows()[0]).toHaveTextContent(/Chengdu.*Over standard.*Pending.*With Zhou Min 周敏 since/);

  search('北京');
  expect(rows()).toHaveLength(1);
  expect(rows()[0]).toHaveTextContent(/Purpose one/);
  await press('Pending', 'radio');
  await screen.findByText('Only what was synced to this device can be searched offline.');
  search('');
  await press(/Purpose two/);
  await screen.findByText('CNY 650.00 a night is CNY 250.00 over the limit of CNY 400.00.');
  expect(screen.getByText('Trade fair week')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Withdraw' })).toBeDisabled();
});

test('a draft made offline is in the list, marked as waiting until it is uploaded, and there once', async () => {
  const company = await newCompany();
  await launchAs(company, 'employee', '/trips');
  await press('New trip request');
  const purpose = await screen.findByLabelText('Purpose');
  await setConnected(false);
  fireEvent.changeText(purpose, 'Purpose typed on a train');
  await press('Back');
  await screen.findByText('Waiting to upload');

  await setConnected(true);
  await waitFor(() => expect(screen.queryByText('Waiting to upload')).toBeNull());
  await waitFor(() => expect(storedText()).toContain('"title":"Purpose typed on a train"'));
  expect(rows()).toHaveLength(1);
});

test('deleting a draft asks first, and takes it off the server and the list', async () => {
  const company = await newCompany();
  const employee = await company.as('employee');
  const draft = await employee.save('trip', { purpose: 'Purpose undecided' });
  await launchAs(company, 'employee', '/trips');
  await press(/Purpose undecided/);
  await press('Delete');
  fireEvent.press((await section('Delete this draft?')).getByRole('button', { name: 'Delete' }));
  await screen.findByText('No trips yet');
  expect((await employee.call('GET', pathOf(draft))).status).toBe(404);
});

test.each([
  ['detail', pathOf, 'Delete', 'This request was already processed'],
  ['form', ({ id }) => `/trips/form?id=${id}`, 'Delete draft', /already submitted on another device, as TR-/],
])(
  'deleting, from its %s, a draft that was submitted elsewhere says so and reloads',
  async (_, linkTo, button, message) => {
    const company = await newCompany();
    const employee = await company.as('employee');
    const draft = await employee.save('trip', await employee.tripFields());
    await launchAs(company, 'employee', linkTo(draft));
    await press(button);
    // At the last moment, or the screen's own fetch could learn of it first.
    device.intercept = async (call, send) => {
      if (call.method === 'DELETE') await employee.act(draft, 'submit');
      return send();
    };
    fireEvent.press((await section('Delete this draft?')).getByRole('button', { name: 'Delete' }));
    await screen.findAllByText(message);
    await screen.findByRole('button', { name: 'Withdraw' });
    expect(currentPath()).toBe(pathOf(draft));
  },
);

test('withdrawing after an approver has acted says "already processed" and reloads', async () => {
  const company = await newCompany();
  const trip = await (await company.as('employee')).submitTrip();
  await launchAs(company, 'employee', pathOf(trip));
  await press('Withdraw');
  await (await company.as('manager')).act(trip, 'approve', 'Go ahead');
  fireEvent.press((await section('Withdraw this request?')).getByRole('button', { name: 'Withdraw' }));
  await screen.findByText('This request was already processed');
  await screen.findByText('Go ahead');
  expect(screen.queryByRole('button', { name: 'Withdraw' })).toBeNull();
});

test('each finding and notice of a claim is worded with its figures and lines', async () => {
  const company = await newCompany();
  const employee = await company.as('employee');
  const trip = await company.approvedTrip('employee', { estimatedTotal: 1000 });
  const overReason = 'Trade fair week';
  const twin = { category: 'entertainment', amount: 10, date: '2027-03-05' };
  const lines = [
    { category: 'hotel', amount: 1100, nights: 2, overReason },
    { amount: 320, overReason },
    twin,
    twin,
    twin,
  ];
  await launchAs(company, 'employee', pathOf(await employee.submitClaim(lines, { tripId: trip.id })));
  await waitFor(() =>
    expect(screen.getByLabelText('Over standard')).toHaveTextContent(
      /Hotel, nights of 1 Mar – 2 Mar 2027CNY 550.00 a night is CNY 50.00 over the limit of CNY 500.00.Reason · Expense 1Trade fair week.*Meals on this tripCNY 320.00 in all is CNY 20.00 over the allowance of CNY 300.00.Reason · Expense 2/,
    ),
  );
  for (const sentence of [
    'Spending on the trip, CNY 1,450.00, is CNY 450.00 over its approved estimate of CNY 1,000.00.',
    'Expenses 3–5: Dated outside the trip.',
    'Expenses 3–5: Same date, category and amount as another expense.',
    'No standard set: Entertainment',
  ]) {
    expect(screen.getByText(sentence)).toBeOnTheScreen();
  }
});

test('a transport finding names the classes, and a step that nobody is left for says "No approver"', async () => {
  const company = await newCompany();
  const trip = await (
    await company.as('employee')
  ).submitTrip({ transportClass: 'airBusiness', reasons: { transport: 'Economy was sold out' } });
  const others = Object.values(codes).filter((code) => code !== codes.employee);
  await company.import({ employees: ['code,active', ...others.map((code) => `${code},false`)].join('\n') });
  await launchAs(company, 'employee', pathOf(trip));
  await screen.findByText('“Air, business class” is above the standard, “Air, economy”.');
  expect(screen.getByText(/^No approver since/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Timeline')).toHaveTextContent(
    /Taken from Zhou Min 周敏: no approver is left.*No approverStep 1 · Manager/,
  );
});

test('the largest claim draws its first lines, and the rest on request', async () => {
  const company = await newCompany();
  const employee = await company.as('employee');
  const receiptFileIds = [await employee.receipt()];
  const lines = Array.from({ length: 200 }, (_, index) => ({
    category: 'transport',
    amount: (index + 1) / 100,
    description: `Fare ${index + 1}`,
    receiptFileIds,
  }));
  await launchAs(company, 'employee', pathOf(await employee.submitClaim(lines)));
  await waitFor(() => expect(screen.getByLabelText('Expenses (200)')).toHaveTextContent(/TotalCNY 201.00$/));
  expect(screen.getAllByText(/^Fare/)).toHaveLength(15);
  for (const count of [50, 50, 50, 35]) fireEvent.press(screen.getByLabelText(`Show ${count} more`));
  expect(screen.getAllByText(/^Fare/)).toHaveLength(200);
});

test('Leave shows each balance for this year and the next, and a rejected request can be copied', async () => {
  const year = new Date().getFullYear();
  const balances = `employee,leaveType,year,entitled,used\n0004,Annual leave,${year},10,3\n0004,Annual leave,${year + 1},12,0`;
  const company = await newCompany({
    sheets: { 'leave-balances': balances, holidays: `date,name,kind\n${year}-03-15,Worked,workday` },
  });
  const employee = await company.as('employee');
  const morning = { start: `${year}-03-15`, end: `${year}-03-15`, startHalf: 'am', endHalf: 'am' };
  const rejected = await (
    await company.as('manager')
  ).act(await employee.submitLeave(morning), 'reject', 'Stock-taking day');
  await employee.submitLeave(morning);
  await launchAs(company, 'employee', '/leave-requests');
  expect(await screen.findByLabelText('Annual leave')).toHaveTextContent(
    'Annual leaveEntitled 10Used 3Pending 0.56.5Remaining',
  );
  await press(String(year + 1), 'radio');
  expect(screen.getByLabelText('Annual leave')).toHaveTextContent(
    'Annual leaveEntitled 12Used 0Pending 012Remaining',
  );

  navigate(pathOf(rejected));
  await screen.findByText('Rejected by Zhou Min 周敏');
  await press('Copy to a new draft');
  expect(currentPath()).toMatch(/^\/leave-requests\/form/);
  expect(await screen.findByDisplayValue('Family visit')).toBeOnTheScreen();
});

test('with push off, the balances follow a decision made while Leave is open', async () => {
  const year = new Date().getFullYear();
  const company = await newCompany({ sheets: { holidays: `date,name,kind\n${year}-03-15,Worked,workday` } });
  const employee = await company.as('employee');
  await employee.ok('PATCH', '/me', { notifyByPush: false });
  const leave = await employee.submitLeave({ start: `${year}-03-15`, end: `${year}-03-15` });
  await launchAs(company, 'employee', '/leave-requests');
  await (await section('Annual leave')).findByText('Pending 1');
  await (await company.as('manager')).act(leave, 'reject', 'Stock-taking day');
  await (await section('Annual leave')).findByText('Pending 0', {}, { timeout: 2 * pollMs });
});

test('a pull on Leave brings new balances and new types of leave', async () => {
  const company = await newCompany();
  await launchAs(company, 'employee', '/leave-requests');
  await screen.findByLabelText('Annual leave');
  await screen.findByText('No leave requests yet');
  await company.import({
    'leave-types': 'name,annualDays,allowHalfDay,requiresAttachment\nStudy leave,4,false,false',
    'leave-balances': `employee,leaveType,year,entitled,used\n0004,Annual leave,${new Date().getFullYear()},20,1`,
  });
  await pullToRefresh();
  await (await section('Annual leave')).findByText('Entitled 20');
  await (await section('Study leave')).findByText('Entitled 4');
});
