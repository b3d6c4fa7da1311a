import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  currentPath,
  device,
  launchApp,
  newCompany,
  restartApp,
  setConnected,
  storedText,
} from './support/app';
import { press, signInWith } from './support/steps';

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function emailedCode(company, who) {
  await screen.findByLabelText('Code');
  // The server answers before it sends.
  return waitFor(async () => /\b\d{6}\b/.exec((await company.mailTo(who)).at(-1).text)![0]);
}

test('the token goes to secure storage alone, is sent as a bearer, and outlives a restart', async () => {
  const company = await newCompany();
  await launchApp();
  await signInWith(` ${company.email('employee').toUpperCase()} `, company.password);
  await screen.findByText('Hello, Chen Lu 陈露');

  const token = device.secureStore.get('session-token')!;
  expect((await company.clientWith(token).get('/me')).employee.email).toBe(company.email('employee'));
  await waitFor(() => expect(storedText()).toContain('baseCurrency'));
  expect(storedText()).not.toContain(token);
  expect(storedText()).not.toContain(company.password);

  device.calls.length = 0;
  await restartApp();
  await screen.findByText('Hello, Chen Lu 陈露');
  await waitFor(() =>
    expect(device.calls.find(({ path }) => path === '/me')?.headers.authorization).toBe(`Bearer ${token}`),
  );
});

test('bad input is named beside its field and nothing is sent; a wrong password keeps what was typed', async () => {
  const company = await newCompany();
  await launchApp();
  await signInWith('chen.lu', '');
  await screen.findByText('Enter an email such as name@company.com');
  expect(screen.getByText('This is required')).toBeOnTheScreen();
  expect(device.calls).toEqual([]);

  await signInWith(company.email('employee'), 'not-the-password-1');
  await screen.findByText('Wrong email or password.');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(company.email('employee'));
  expect(device.secureStore.size).toBe(0);
});

test('signing in while offline says so, and works once the network is back', async () => {
  const company = await newCompany();
  await launchApp();
  await setConnected(false);
  await signInWith(company.email('employee'), company.password);
  await screen.findByText('You’re offline. Check your connection and try again.');

  await setConnected(true);
  await press('Sign in');
  await screen.findByText('Hello, Chen Lu 陈露');
});

test('an emailed code signs in, a wrong one does not, and a second cannot be asked for at once', async () => {
  const company = await newCompany();
  await launchApp();
  await press('Sign in with an emailed code');
  type('Email', company.email('employee'));
  await press('Send code');
  const code = await emailedCode(company, 'employee');
  expect(screen.getByText(/a code is on its way/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Send a new code in \d+ s/ })).toBeDisabled();

  type('Code', code === '000000' ? '000001' : '000000');
  await press('Sign in');
  await screen.findByText(/^Wrong code/);
  type('Code', code);
  await press('Sign in');
  await screen.findByText('Hello, Chen Lu 陈露');
});

test('a code can still be entered after the app was closed to read the mail', async () => {
  const company = await newCompany();
  await company.nobody.ok('POST', '/auth/code/request', { email: company.email('employee') });
  await launchApp();
  await press('Sign in with an emailed code');
  type('Email', company.email('employee'));
  await press('Send code');
  await screen.findByText('Too many attempts. Try again in a minute.');
  expect(screen.getByText(/^No new code was sent/)).toBeOnTheScreen();
  expect(screen.queryByText(/on its way/)).toBeNull();
  type('Code', await emailedCode(company, 'employee'));
  await press('Sign in');
  await screen.findByText('Hello, Chen Lu 陈露');
});

test('a link opened while signed out shows sign-in, and is followed after it', async () => {
  const company = await newCompany();
  const trip = await (await company.as('employee')).submitTrip();
  await launchApp(`/approvals/trips/${trip.id}`);
  await signInWith(company.email('manager'), company.password);
  await screen.findByRole('button', { name: 'Approve' });
  expect(currentPath()).toBe(`/approvals/trips/${trip.id}`);
});

test('the server address is checked, used, and kept across a restart', async () => {
  const company = await newCompany();
  const asked: string[] = [];
  const deviceFetch = globalThis.fetch;
  const chosen = company.url.replace('127.0.0.1', 'localhost');
  await launchApp();
  await press(/^Server address/);
  type('Address', 'not an address');
  await press('Save');
  await screen.findByText(/^Enter an address such as/);
  type('Address', `${chosen}/app/`);
  await press('Save');
  await screen.findByText(chosen);

  await restartApp();
  const spy = jest.spyOn(globalThis, 'fetch').mockImplementation((url, init) => {
    asked.push(String(url));
    return deviceFetch(url, init);
  });
  await signInWith(company.email('employee'), company.password);
  await waitFor(() => expect(asked[0]).toBe(`${chosen}/auth/login`));
  spy.mockRestore();
});

test('a Chinese phone opens in Chinese, and the account learns it for mail', async () => {
  const company = await newCompany();
  device.languageCode = 'zh';
  await launchApp();
  type('邮箱', company.email('employee'));
  type('密码', company.password);
  await press('登录');
  await screen.findByText('你好，Chen Lu 陈露');
  const employee = await company.as('employee');
  await waitFor(async () => expect((await employee.get('/me')).employee.language).toBe('zh'));
});
