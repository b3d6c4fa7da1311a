import { act, screen, waitFor } from '@testing-library/react-native';
import { appModule, currentPath, device, launchApp, launchAs, newCompany } from './support/app';
import { press, signInWith } from './support/steps';

const openLink = (url: string) => act(() => void device.events.emit('link', { url }));

test('a link from mail, or in the app’s own scheme, opens its screen over the one in view', async () => {
  const company = await newCompany();
  const trip = await (await company.as('employee')).submitTrip();
  await launchAs(company, 'manager');
  await screen.findByText(/^Hello/);

  openLink(`${company.url}/app/approvals/trips/${trip.id}`);
  await screen.findByRole('button', { name: 'Approve' });
  await press('Back');
  await waitFor(() => expect(currentPath()).toBe('/'));

  openLink('expenseapproval://approvals');
  await waitFor(() => expect(currentPath()).toBe('/approvals'));
  openLink('expenseapproval://no/such/screen');
  await screen.findByText('Page not found');
});

test('a link that comes while sign-in is shown is followed after it', async () => {
  const company = await newCompany();
  const trip = await (await company.as('employee')).submitTrip();
  await launchApp();
  openLink(`${company.url}/app/approvals/trips/${trip.id}`);
  await signInWith(company.email('manager'), company.password);
  await screen.findByRole('button', { name: 'Approve' });
});

test('a link opened on a session that has ended is followed after signing in again', async () => {
  const company = await newCompany();
  const trip = await (await company.as('employee')).submitTrip();
  await appModule('@/services/session/credential').saveCredential('of-a-session-that-has-ended');
  const { employee } = await (await company.as('manager')).get('/me');
  await appModule('@/services/session').rememberEmployee(employee);
  await launchApp(`/approvals/trips/${trip.id}`);
  await signInWith(company.email('manager'), company.password);
  await screen.findByRole('button', { name: 'Approve' });
});

test('a release build says that it needs https when an http:// server cannot be reached', async () => {
  const company = await newCompany();
  await launchApp();
  device.connected = false;
  const release = jest.replaceProperty(globalThis, '__DEV__', false);
  await signInWith(company.email('employee'), company.password);
  await screen.findByText(/must start with https:\/\//).finally(release.restore);
});
