import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import storedCopy from './fixtures/synced-copy-0.1.0.json';
import { device, launchAs, navigate, newCompany, restartApp, setConnected, storedText } from './support/app';
import { press, signInWith, signOut, type } from './support/steps';

const purpose = 'Quarterly review in confidence';

async function launchWithSyncedTrip(company) {
  await (await company.as('employee')).submitTrip({ purpose });
  await launchAs(company, 'employee');
  await press('Travel, 1 in progress');
  await screen.findByText(new RegExp(purpose));
  await waitFor(() => expect(storedText()).toContain('"queryKey":["requests"'));
  await waitFor(() => expect(storedText()).toContain('baseCurrency'));
}

async function typeDraftOffline(text) {
  await setConnected(false);
  navigate('/trips/form');
  fireEvent.changeText(await screen.findByLabelText('Purpose'), text);
  await waitFor(() => expect(storedText()).toContain(text));
  navigate('/');
}

test('a cold start with no network opens signed in, on the last synced copy, and recovers by itself', async () => {
  const company = await newCompany();
  await launchWithSyncedTrip(company);

  device.connected = false;
  await restartApp('/trips');
  await screen.findByText(new RegExp(purpose));
  await screen.findByText('Offline');

  await (await company.as('employee')).submitTrip({ purpose: 'Filed from another device' });
  device.connected = true;
  await screen.findByText(/Filed from another device/);
  expect(screen.queryByText('Offline')).toBeNull();
});

// Devices hold this format. Add a fixture for a new one; never change this one.
test('a synced copy written by 0.1.0 opens offline, with its kept comment and its standards', async () => {
  const company = await newCompany();
  const { id } = await company.as('manager');
  device.storage.set(`synced-copy:${id}`, JSON.stringify({ ...storedCopy, timestamp: Date.now() }));
  const [, tripId] = storedCopy.clientState.queries.find(
    ({ queryKey }) => queryKey[0] === 'comment',
  )!.queryKey;
  device.connected = false;
  await launchAs(company, 'manager', `/approvals/trips/${tripId}`);
  expect(await screen.findByLabelText('Comment')).toHaveDisplayValue('Name the customer');
  expect(screen.getByText('Visit the Beijing distributor')).toBeOnTheScreen();

  navigate('/trips/form');
  await press('Destination', 'combobox');
  await press(/^Beijing/, 'option');
  await type('Hotel rate per night', '5000');
  await screen.findByLabelText('Reason for the hotel rate');
});

test('a server that answers 502 through its proxy counts as offline', async () => {
  const company = await newCompany();
  device.intercept = async () => new Response('<h1>Bad gateway</h1>', { status: 502 });
  await launchAs(company, 'employee');
  await screen.findByText('Offline');
  expect(screen.getByText('Hello, Chen Lu 陈露')).toBeOnTheScreen();
});

test('a call that gets no answer shows a spinner, and after its time limit offers to try again', async () => {
  device.intercept = async ({ path }, send, signal) => {
    if (path === '/dashboards') await new Promise((resolve) => signal.addEventListener('abort', resolve));
    return send();
  };
  await launchAs(await newCompany(), 'employee', '/dashboards');
  await screen.findByLabelText('Loading');
  await screen.findByText('The server took too long to answer. Try again.', {}, { timeout: 120_000 });

  const retry = screen.getByRole('button', { name: 'Try again' });
  device.intercept = (_, send) => send();
  fireEvent.press(retry);
  await screen.findByText('Create dashboard');
});

test('sign-out ends the session on the server, and a second user sees nothing of the first', async () => {
  const company = await newCompany();
  await launchWithSyncedTrip(company);
  const first = await company.as('employee');
  const token = device.secureStore.get('session-token')!;
  device.secureStore.set('device-secret', 'unlocks payslips');

  navigate('/');
  await signOut();
  await screen.findByLabelText('Password');
  expect((await company.clientWith(token).call('GET', '/me')).status).toBe(401);
  expect(device.secureStore.size).toBe(0);

  await signInWith(company.email('newcomer'), company.password);
  await press('Travel');
  await waitFor(() => expect(storedText()).toContain('"requests"'));
  expect(screen.queryByText(new RegExp(purpose))).toBeNull();
  for (const trace of [purpose, first.id, company.email('employee')])
    expect(storedText()).not.toContain(trace);
});

test('a sign-out with no connection ends the session when the server is next reached, also after a restart', async () => {
  const company = await newCompany();
  await launchAs(company, 'employee');
  const session = company.clientWith(device.secureStore.get('session-token')!);
  await setConnected(false);
  await signOut();
  await screen.findByLabelText('Password');
  expect(storedText()).not.toContain(session.token);

  await restartApp();
  await screen.findByLabelText('Password');
  expect((await session.call('GET', '/me')).status).toBe(200);
  await setConnected(true);
  await waitFor(async () => expect((await session.call('GET', '/me')).status).toBe(401));
  await waitFor(() => expect(device.secureStore.size).toBe(0));
});

test('a sign-out that the server missed is sent later, and spares the session that began meanwhile', async () => {
  const company = await newCompany();
  await launchAs(company, 'employee');
  const first = company.clientWith(device.secureStore.get('session-token')!);
  device.intercept = async (call, send) =>
    call.path === '/auth/logout' ? new Response('', { status: 500 }) : send();
  await signOut();
  await signInWith(company.email('newcomer'), company.password);
  await screen.findByText(/^Hello/);

  device.intercept = null;
  await restartApp();
  await waitFor(async () => expect((await first.call('GET', '/me')).status).toBe(401));
  const second = company.clientWith(device.secureStore.get('session-token')!);
  expect((await second.call('GET', '/me')).status).toBe(200);
  await screen.findByText(/^Hello/);
});

test('sign-out asks before it deletes an unsent draft, and works offline', async () => {
  const company = await newCompany();
  await launchWithSyncedTrip(company);
  await typeDraftOffline('Typed on the train');

  await signOut();
  await screen.findByText(/^1 draft has changes that are only on this device/);
  await press('Cancel');
  expect(storedText()).toContain('Typed on the train');

  await press('Sign out');
  await press('Sign out anyway');
  await screen.findByLabelText('Password');
  expect([...device.secureStore.keys()]).toEqual(['pending-logouts']);
  expect([...device.storage.keys()]).toEqual(['language']);
});

test('an expired session returns to sign-in, and keeps the drafts for that user', async () => {
  const company = await newCompany();
  await launchWithSyncedTrip(company);
  await typeDraftOffline('Typed on the train');

  await company.clientWith(device.secureStore.get('session-token')!).ok('POST', '/auth/logout');
  await setConnected(true);
  await screen.findByText('Your session has ended. Sign in again.');
  await waitFor(() => expect(storedText()).not.toContain(purpose));

  await signInWith(company.email('employee'), company.password);
  const employee = await company.as('employee');
  await waitFor(async () =>
    expect(JSON.stringify(await employee.get('/trips?status=draft'))).toContain('Typed on the train'),
  );
});

test('a language chosen offline reaches the account later, and the next device takes it from there', async () => {
  const company = await newCompany();
  const employee = await company.as('employee');
  await launchAs(company, 'employee', '/profile');
  await waitFor(async () => expect((await employee.get('/me')).employee.language).toBe('en'));
  await setConnected(false);
  await press('中文', 'radio');
  await screen.findByText('退出登录');

  await setConnected(true);
  await waitFor(async () => expect((await employee.get('/me')).employee.language).toBe('zh'));
  await waitFor(() => expect(device.storage.get('language')).toContain('"unsent":false'));

  device.storage.delete('language');
  await restartApp('/profile');
  await screen.findByText('退出登录');
});
