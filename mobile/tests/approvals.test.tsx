import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pollMs } from '@/services/queries';
import { pathOf } from '../../server/tests/support/client';
import {
  currentPath,
  device,
  launchAs,
  newCompany,
  restartApp,
  setConnected,
  storedText,
} from './support/app';
import { press, pullToRefresh, type } from './support/steps';

const reviewPath = (request) => `/approvals${pathOf(request)}`;
const comment = async (text) => fireEvent.changeText(await screen.findByLabelText('Comment'), text);
const decisionsSent = () => device.calls.filter(({ path }) => /\/(approve|reject|return)$/.test(path));

async function reviewingTrip() {
  const company = await newCompany();
  const employee = await company.as('employee');
  const trip = await employee.submitTrip();
  await launchAs(company, 'manager', reviewPath(trip));
  await screen.findByRole('button', { name: 'Approve', disabled: false });
  return { company, employee, trip };
}

test('the inbox groups by type with counts, and each decision leads on until it is empty', async () => {
  const company = await newCompany();
  const employee = await company.as('employee');
  const leave = await employee.submitLeave();
  const claim = await employee.submitClaim([{ amount: 150, overReason: 'Dinner with the client' }]);
  const trip = await employee.submitTrip();
  await launchAs(company, 'manager', '/approvals');
  // The currency comes with the reference, which may arrive after the inbox.
  await waitFor(() =>
    expect(screen.getByRole('button', { name: /March expenses/ })).toHaveTextContent(
      /Chen Lu 陈露CNY 150.00.*EX-\d+ · Submitted.*Over standard/,
    ),
  );
  expect(screen.getAllByRole('heading', { name: /\(1\)/ }).map((heading) => heading.props.children)).toEqual([
    'Trips (1)',
    'Expenses (1)',
    'Leave (1)',
  ]);

  await press(/March expenses/);
  for (const request of [claim, leave, trip]) {
    await waitFor(() => expect(currentPath()).toBe(reviewPath(request)));
    await press('Approve');
  }
  await screen.findByText('Nothing is waiting for you');
  expect((await employee.reload(leave)).status).toBe('approved');
  await press('Done', 'tab');
  await waitFor(() => expect(screen.getAllByText(/^You approved this/)).toHaveLength(3));
});

test('an inbox narrowed to one type leads only to requests of that type', async () => {
  const company = await newCompany();
  const employee = await company.as('employee');
  await employee.submitTrip();
  await employee.submitClaim();
  await launchAs(company, 'manager', '/approvals');
  await press('Expenses (1)', 'radio');
  await press(/March expenses/);
  await press('Approve');
  await screen.findByRole('radio', { name: 'Expenses (0)', checked: true });
  expect(screen.getByRole('radio', { name: 'Trips (1)' })).toBeOnTheScreen();
});

test('rows that arrive in an open inbox name a city and a type of leave that were just imported', async () => {
  const company = await newCompany();
  const employee = await company.as('employee');
  await employee.submitTrip();
  await launchAs(company, 'manager', '/approvals');
  await screen.findByText(/^Trip · Beijing/);
  await company.import({
    cities: 'name,nameZh,tier\nDalian,大连,1',
    'leave-types': 'name,annualDays,allowHalfDay,requiresAttachment\nStudy leave,4,false,false',
  });
  await employee.submitTrip({ destinationCityId: await employee.idOf('cities', 'Dalian') });
  await employee.submitLeave({ leaveTypeId: await employee.idOf('leaveTypes', 'Study leave') });
  await pullToRefresh();
  await screen.findByText(/^Trip · Dalian/);
  await screen.findByText(/^Leave · Study leave/);
});

test('a search of the pending requests drops one that is withdrawn meanwhile', async () => {
  const company = await newCompany();
  const employee = await company.as('employee');
  const trip = await employee.submitTrip();
  await launchAs(company, 'manager', '/approvals');
  let searched = false;
  device.intercept = (call, send) => send().finally(() => (searched ||= call.path.includes('q=Chen')));
  await press('Search');
  await type('Search by name, number or title', 'Chen');
  await waitFor(() => expect(searched).toBe(true));
  await screen.findByText(/^Trip · Beijing/);
  await employee.act(trip, 'withdraw');
  await screen.findByText('No matching requests', {}, { timeout: 2 * pollMs });
});

test('a blank or over-long comment is named beside the field, and nothing is sent', async () => {
  await reviewingTrip();
  await comment('   ');
  await press('Return');
  await screen.findByText('A comment is required');
  await comment('长'.repeat(501));
  await press('Approve');
  await screen.findByText('Use at most 500 characters');
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('长'.repeat(501));
  expect(decisionsSent()).toEqual([]);
});

test('a typed comment outlives a restart of the app, and is not kept once it is sent', async () => {
  const { employee, trip } = await reviewingTrip();
  await comment('Name the customer');
  await waitFor(() => expect(storedText()).toContain('Name the customer'));
  await restartApp(reviewPath(trip));
  expect(await screen.findByLabelText('Comment')).toHaveDisplayValue('Name the customer');
  await press('Return');
  await screen.findByText('Nothing is waiting for you');
  expect((await employee.reload(trip)).timeline.at(-1)).toMatchObject({
    action: 'return',
    comment: 'Name the customer',
  });
  await waitFor(() => expect(storedText()).not.toContain(`["comment","${trip.id}"]`));
});

test('a decision whose answer is lost is repeated under the same key, and counts once', async () => {
  const { employee, trip } = await reviewingTrip();
  device.intercept = async (call, send) => {
    const answer = await send();
    return call.path.endsWith('/approve') && decisionsSent().length === 1
      ? new Response('', { status: 500 })
      : answer;
  };
  await press('Approve');
  await screen.findByText('Something went wrong on the server. Try again.');
  await press('Approve');
  await screen.findByText(`${trip.number} approved`);
  const [first, second] = decisionsSent().map(({ headers }) => headers['idempotency-key']);
  expect(second).toBe(first);
  expect((await employee.reload(trip)).timeline.map(({ action }) => action)).toEqual(['submit', 'approve']);
});

test('when the network drops after the server has acted, the approver learns that their decision stands', async () => {
  await reviewingTrip();
  device.intercept = async (call, send) => {
    const answer = await send();
    if (call.path.endsWith('/approve')) throw new TypeError('Network request failed');
    return answer;
  };
  await press('Approve');
  await screen.findByText(/^You approved this on/);
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test.each(['a background refresh', 'the refusal of a stale decision'])(
  'content that changed unseen, as found by %s, must be read again first',
  async (discovery) => {
    const { company, employee, trip } = await reviewingTrip();
    const returned = await (await company.as('manager')).act(trip, 'return', 'Check the estimate');
    const edited = await employee.save('trip', await employee.tripFields({ estimatedTotal: 9000 }), returned);
    await employee.act(edited, 'submit');
    if (discovery === 'a background refresh') {
      await setConnected(false);
      await setConnected(true);
    } else await press('Approve');

    await screen.findByText('This request changed after you opened it. Read it again before you decide.');
    expect(
      await screen.findByLabelText('Estimated total changed from CNY 3,000.00 to CNY 9,000.00'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
    expect((await employee.reload(trip)).currentStep).toBe(1);
    await press('I’ve read it again');
    await press('Approve');
    await screen.findByText('Nothing is waiting for you');
    expect((await employee.reload(trip)).currentStep).toBe(2);
  },
);

async function readingReturnedTrip() {
  const company = await newCompany();
  const employee = await company.as('employee');
  const trip = await (await company.as('manager')).act(await employee.submitTrip(), 'return', 'Too low');
  await launchAs(company, 'manager', reviewPath(trip));
  await screen.findByText('Returned by Zhou Min 周敏');
  const edited = await employee.save('trip', await employee.tripFields({ estimatedTotal: 9000 }), trip);
  return { trip, resubmit: () => employee.act(edited, 'submit') };
}

test('a returned request that is resubmitted while its approver reads it must be read again', async () => {
  const { resubmit } = await readingReturnedTrip();
  await resubmit();
  await pullToRefresh();
  await screen.findByText(/^This request changed after you opened it/);
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  await press('I’ve read it again');
  await screen.findByRole('button', { name: 'Approve', disabled: false });
});

test('a request that was resubmitted before it is opened can be decided at once, whatever the synced copy', async () => {
  const { trip, resubmit } = await readingReturnedTrip();
  await waitFor(() => expect(storedText()).toContain(`["request","${trip.id}"]`));
  await resubmit();
  await restartApp(reviewPath(trip));
  await screen.findByRole('button', { name: 'Approve', disabled: false });
});

test('an approver who opens the applicant’s own address gets the decision screen', async () => {
  const company = await newCompany();
  const trip = await (await company.as('employee')).submitTrip();
  await launchAs(company, 'manager', pathOf(trip));
  await screen.findByRole('button', { name: 'Approve' });
  expect(currentPath()).toBe(reviewPath(trip));
});

test('a changed amount shows each figure in the currency that it was in', async () => {
  const company = await newCompany();
  const employee = await company.as('employee');
  const fields = await employee.claimFields([{ amount: 60 }, { amount: 2, currency: 'EUR', fxRate: 8 }]);
  const claim = await employee.submit('expense', fields);
  const returned = await (await company.as('manager')).act(claim, 'return', 'Paid in dollars?');
  const lines = [
    { ...fields.lines[0], amount: 9, currency: 'USD', fxRate: 7.2 },
    { ...fields.lines[1], amount: 3 },
  ];
  await employee.act(await employee.save('expense', { ...fields, lines }, returned), 'submit');
  await launchAs(company, 'manager', reviewPath(claim));
  await screen.findByLabelText('Amount changed from CNY 60.00 to USD 9.00');
  expect(screen.getByLabelText('Amount changed from EUR 2.00 to EUR 3.00')).toBeOnTheScreen();
});
