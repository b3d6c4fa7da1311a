import { describe, expect } from 'vitest';
import { leaving, outcome } from '../requests/fixtures';
import { password } from '../support/sample-company';
import { secondServer, tally, test, times } from './fixtures';

describe('a password', () => {
  test('gives a token and the employee, whatever the case and spaces of the email', async ({
    company,
    signIn,
  }) => {
    const email = `  ${company.email('employee').toUpperCase()} `;
    const { token, employee } = (await signIn.loginAs(email)).body;
    expect(employee).toMatchObject({
      name: 'Chen Lu 陈露',
      grade: 'G3',
      costCentre: 'CC-210',
      roles: ['employee'],
    });
    expect(JSON.stringify(employee)).not.toMatch(/password|\$2b\$/i);
    expect((await company.clientWith(token).get('/me')).employee).toEqual(employee);
  });

  test('is refused alike when wrong, never set, unknown or a leaver’s', async ({ company, signIn }) => {
    const wrong = await signIn.login('employee', 'wrong-guess-1');
    expect(outcome(wrong)).toBe('401 wrongPassword');
    await company.import(leaving('employee'));
    for (const who of ['manager', 'stranger', 'employee'])
      expect((await signIn.login(who)).body).toEqual(wrong.body);
  });

  test('over 72 bytes is refused, never cut', async ({ signIn }) => {
    const longest = `a1${'密'.repeat(23)}z`;
    expect(outcome(await signIn.reset('employee', await signIn.code('employee'), longest))).toBe('200');
    const { body } = await signIn.login('employee', `${longest}x`);
    expect(body.errors).toEqual([{ path: 'password', code: 'passwordTooLong', limit: 72 }]);
    expect(outcome(await signIn.login('employee', longest))).toBe('200');
  });

  test('does not end at a NUL', async ({ signIn }) => {
    expect(outcome(await signIn.login('employee', `${password}\0more`))).toBe('401 wrongPassword');
  });
});

describe('the lockout', () => {
  test('follows five failures, stops the right password too, and lasts 15 minutes', async ({
    signIn,
    wait,
  }) => {
    await signIn.fail('employee', 5);
    const locked = await signIn.login('employee');
    expect(outcome(locked)).toBe('429 locked');
    expect(locked.body.retryAfterSeconds).toBeGreaterThan(14 * 60);
    expect(locked.headers.get('retry-after')).toBe(String(locked.body.retryAfterSeconds));
    await wait(14);
    expect(outcome(await signIn.login('employee'))).toBe('429 locked');
    await wait(1);
    await signIn.fail('employee', 1);
    expect(outcome(await signIn.login('employee'))).toBe('200');
  });

  test('counts the failures of the last 15 minutes', async ({ signIn, wait }) => {
    await signIn.fail('employee', 2);
    await wait(10);
    await signIn.fail('employee', 2);
    await wait(6);
    await signIn.fail('employee', 3);
    expect(outcome(await signIn.login('employee'))).toBe('429 locked');
  });

  test('starts afresh after a success', async ({ signIn }) => {
    for (let round = 0; round < 2; round++) {
      await signIn.fail('employee', 4);
      expect(outcome(await signIn.login('employee'))).toBe('200');
    }
  });

  test('applies to an unknown email, and to that email alone', async ({ signIn }) => {
    await signIn.fail('stranger', 5);
    expect(outcome(await signIn.login('stranger'))).toBe('429 locked');
    expect(outcome(await signIn.login('employee'))).toBe('200');
  });

  test('lets five of twenty guesses through, sent at once to two servers', async ({ server, signIn }) => {
    const forms = [signIn, signIn.on((await secondServer(server)).nobody)];
    const answers = await times(20, (index) => forms[index % 2].login('employee', `guess-${index}`));
    expect(tally(answers.map(outcome))).toEqual({ '401 wrongPassword': 5, '429 locked': 15 });
    const restarted = signIn.on((await secondServer(server)).nobody);
    expect(outcome(await restarted.login('employee'))).toBe('429 locked');
  });

  test('is not set off by right passwords sent at once', async ({ signIn }) => {
    expect(tally((await times(8, () => signIn.login('employee'))).map(outcome))).toEqual({ 200: 8 });
  });
});

describe('re-verifying', () => {
  const reverify = (client, body) => client.call('POST', '/auth/reverify', body);

  test('counts wrong passwords towards the lockout, and keeps the session', async ({ employee, signIn }) => {
    await signIn.fail('employee', 4);
    expect(outcome(await reverify(employee, { password: 'wrong-guess-1' }))).toBe('401 wrongPassword');
    expect(outcome(await reverify(employee, { password }))).toBe('429 locked');
    expect(outcome(await signIn.login('employee'))).toBe('429 locked');
    expect(outcome(await employee.call('GET', '/me'))).toBe('200');
  });

  test('issues a device secret only when asked, good for that session alone', async ({
    company,
    employee,
    signIn,
  }) => {
    expect((await reverify(employee, { password })).body).toEqual({ validForSeconds: 300 });
    expect(outcome(await reverify(employee, { deviceSecret: '' }))).toBe('401 wrongPassword');
    const { deviceSecret } = (await reverify(employee, { password, issueDeviceSecret: true })).body;
    await reverify(employee, { password });
    expect((await reverify(employee, { deviceSecret })).body).toEqual({ validForSeconds: 300 });
    const otherDevice = company.clientWith((await signIn.login('employee')).body.token);
    expect(outcome(await reverify(otherDevice, { deviceSecret }))).toBe('401 wrongPassword');
  });
});

test('a clock set back stretches neither a lockout nor a re-verification', async ({
  employee,
  signIn,
  wait,
}) => {
  await employee.ok('POST', '/auth/reverify', { password });
  await signIn.fail('employee', 5);
  await wait(-8 * 60);
  expect(outcome(await employee.call('GET', '/payslips/2027-01'))).toBe('403 reverifyRequired');
  await signIn.fail('employee', 1);
  expect(outcome(await signIn.login('employee'))).toBe('200');
});
