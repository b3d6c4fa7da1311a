import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { appModule, currentPath, device, launchAs, newCompany, storedText } from './support/app';
import { press } from './support/steps';

const called = (method, start) =>
  device.calls.some((call) => call.method === method && call.path.startsWith(start));

async function launchRegistered(company, who, path?) {
  await launchAs(company, who, path);
  await waitFor(() => expect(storedText()).toMatch(/"deliveredIds":\[/));
  return appModule('@/services/push/local-channel').pushChannelOf((await company.as(who)).id);
}

test('Home counts what is in progress, and shows Approvals only to approvers', async () => {
  const company = await newCompany();
  const employee = await company.as('employee');
  await Promise.all([employee.submitTrip(), employee.submitTrip(), employee.submitClaim()]);
  await launchAs(company, 'employee');

  await screen.findByRole('button', { name: 'Travel, 2 in progress' });
  for (const name of ['Expenses, 1 in progress', 'Leave', 'Payslips', 'Dashboards']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
  expect(screen.queryByText('Approvals')).toBeNull();
});

test('a new request notifies its approver once, raises the badges, and opens from the tray', async () => {
  const company = await newCompany();
  const employee = await company.as('employee');
  await employee.submitClaim();
  const channel = await launchRegistered(company, 'manager');
  expect(called('POST', '/device-tokens')).toBe(true);
  await screen.findByRole('button', { name: 'Approvals, 1 pending' });

  const trip = await employee.submitTrip();
  await channel.collect();
  await channel.collect();
  await screen.findByRole('tab', { name: 'Approvals, 2 pending' });
  await waitFor(() => expect(device.iconBadge).toBe(2));
  expect(device.tray.map(({ title }) => title)).toEqual([
    `Chen Lu 陈露 sent ${trip.number} for your approval`,
  ]);

  act(
    () =>
      void device.events.emit('notificationTap', { notification: { request: { content: device.tray[0] } } }),
  );
  await waitFor(() => expect(currentPath()).toBe(`/approvals/trips/${trip.id}`));
});

test('a phone that has not been asked about notifications is asked, and is not called blocked', async () => {
  const company = await newCompany();
  device.permissions.notifications = 'undetermined';
  const { notificationsAreBlocked } = appModule('@/services/push/system-notifications');
  expect(await notificationsAreBlocked()).toBe(false);
  await launchAs(company, 'employee');
  await waitFor(() => expect(device.permissions.notifications).toBe('granted'));
});

test('with notifications denied the badges still move, and the message shows in the app', async () => {
  const company = await newCompany();
  const trip = await (await company.as('employee')).submitTrip();
  device.permissions.notifications = 'denied';
  const channel = await launchRegistered(company, 'employee');
  await screen.findByRole('button', { name: 'Travel, 1 in progress' });

  await (await company.as('manager')).act(trip, 'reject', 'Not this quarter');
  channel.emit({
    id: 1,
    event: 'rejected',
    type: 'trip',
    requestId: trip.id,
    number: trip.number,
    actorName: 'Zhou Min',
  });
  await screen.findByText(`Zhou Min rejected ${trip.number}`);
  await screen.findByRole('button', { name: 'Travel' });
  expect(device.tray).toEqual([]);

  await press('Profile', 'tab');
  await screen.findByRole('button', { name: 'Open Settings' });
});

test('news of the request that is on the screen updates it, with no message', async () => {
  const company = await newCompany();
  const trip = await (await company.as('employee')).submitTrip();
  const channel = await launchRegistered(company, 'employee', `/trips/${trip.id}`);
  await screen.findByRole('button', { name: 'Withdraw' });

  await (await company.as('manager')).act(trip, 'reject', 'Not this quarter');
  await channel.collect();
  await screen.findByText('Rejected by Zhou Min 周敏');
  expect(device.tray).toEqual([]);
});

test('an inbox under another screen still fetches a new request, so that it opens offline', async () => {
  const company = await newCompany();
  const channel = await launchRegistered(company, 'manager', '/approvals');
  await screen.findByText('Nothing is waiting for you');
  await press('Profile', 'tab');

  const trip = await (await company.as('employee')).submitTrip();
  await channel.collect();
  await waitFor(() => expect(called('GET', `/trips/${trip.id}`)).toBe(true));
});

test('turning push off saves the setting and unregisters the device; a failed save is shown and undone', async () => {
  const company = await newCompany();
  const manager = await company.as('manager');
  await launchRegistered(company, 'manager', '/profile');

  fireEvent(screen.getByLabelText('Push notifications'), 'valueChange', false);
  await waitFor(() => expect(called('DELETE', '/device-tokens/local-')).toBe(true));
  expect((await manager.get('/me')).employee).toMatchObject({ notifyByPush: false, notifyByEmail: true });

  device.intercept = async (call, send) =>
    call.method === 'PATCH' ? new Response('', { status: 500 }) : send();
  fireEvent(screen.getByLabelText('Email notifications'), 'valueChange', false);
  await screen.findByText('Something went wrong on the server. Try again.');
  // The native switch calls it `value` on iOS and `on` on Android.
  const { value, on } = screen.getByLabelText('Email notifications').props;
  expect(value ?? on).toBe(true);
});
