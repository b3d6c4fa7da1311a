import { describe, expect } from 'vitest';
import { pruneAccounts } from '../../src/services/accounts/prune';
import { pathOf } from '../support/client';
import { select } from '../support/store';
import { leaving, outcome, setting } from '../requests/fixtures';
import { password } from '../support/sample-company';
import { secondServer, test } from './fixtures';

const day = 24 * 60;
const browser = { 'x-session': 'cookie' };
const standing = async (client, headers?) => outcome(await client.call('GET', '/me', undefined, headers));

describe('a session', () => {
  test('lasts 30 days', async ({ employee, wait }) => {
    await wait(30 * day - 5);
    expect(await standing(employee)).toBe('200');
    await wait(5);
    expect(await standing(employee)).toBe('401 unauthenticated');
  });

  test.for([{}, { 'content-type': 'application/json' }])(
    'ends alone at sign-out, with %o',
    async (headers, { company, employee, signIn }) => {
      const otherDevice = company.clientWith((await signIn.login('employee')).body.token);
      expect(outcome(await employee.call('POST', '/auth/logout', undefined, headers))).toBe('204');
      expect([await standing(employee), await standing(otherDevice)]).toEqual(['401 unauthenticated', '200']);
    },
  );

  test('ends at deactivation and stays ended after a comeback', async ({ company, employee }) => {
    await company.import(leaving('employee'));
    expect(await standing(employee)).toBe('401 unauthenticated');
    await company.import(setting('active', { employee: 'true' }));
    expect(await standing(employee)).toBe('401 unauthenticated');
  });

  test('is in an HttpOnly cookie for a browser, which changes nothing without the header', async ({
    company,
    signIn,
  }) => {
    const { body, headers } = await signIn.login('employee', password, browser);
    const [cookie, ...attributes] = headers.get('set-cookie').split('; ');
    expect(body.token).toBeNull();
    expect(attributes.sort()).toEqual(['HttpOnly', 'Max-Age=2592000', 'Path=/', 'SameSite=Strict']);
    const { nobody } = company;
    expect(outcome(await nobody.call('POST', '/auth/logout', undefined, { cookie }))).toBe(
      '401 unauthenticated',
    );
    expect(await standing(nobody, { cookie })).toBe('200');
    const signedOut = await nobody.call('POST', '/auth/logout', undefined, { cookie, ...browser });
    expect(signedOut.headers.get('set-cookie')).toMatch(/^expense_session=; Max-Age=0; Path=\//);
    expect(await standing(nobody, { cookie })).toBe('401 unauthenticated');
  });

  test('has a Secure cookie under https, and no cookie for a phone', async ({ server, signIn }) => {
    const secure = signIn.on(
      (await secondServer(server, { publicUrl: 'https://expenses.example.com' })).nobody,
    );
    expect((await secure.login('employee', password, browser)).headers.get('set-cookie')).toContain(
      '; Secure',
    );
    expect((await secure.login('employee')).headers.get('set-cookie')).toBeNull();
  });
});

describe('a session that a server remembers from its last call', () => {
  const calls = {
    read: (client, trip) => client.call('GET', pathOf(trip)),
    save: async (client, trip, fields) =>
      client.call('PUT', pathOf(trip), { ...fields, version: trip.version }),
    submit: (client, trip) => client.tryTo(trip, 'submit'),
    withdraw: (client, trip) => client.tryTo(trip, 'withdraw'),
    inbox: (client) => client.call('GET', '/approvals'),
    'learn what is wrong with a body': (client, trip) => client.call('PUT', pathOf(trip), {}),
    'learn what is wrong with a cursor': (client) => client.call('GET', '/approvals?cursor=none'),
  };

  test.for(Object.keys(calls))(
    'cannot %s once it has signed out on another server',
    async (name, { server, company, employee, signIn }) => {
      const device = company.clientWith((await signIn.login('employee')).body.token);
      const fields = await device.tripFields();
      const draft = await device.save('trip', fields);
      await (await secondServer(server)).as(device).ok('POST', '/auth/logout');
      expect(outcome(await calls[name](device, draft, fields))).toBe('401 unauthenticated');
      expect(await employee.reload(draft)).toEqual(draft);
    },
  );

  test('gets no stored answer after signing out', async ({ employee }) => {
    const draft = await employee.save('trip', await employee.tripFields());
    const submit = async () =>
      outcome(await employee.tryTo(draft, 'submit', undefined, { 'idempotency-key': 'once' }));
    expect(await submit()).toBe('200');
    await employee.ok('POST', '/auth/logout');
    expect(await submit()).toBe('401 unauthenticated');
  });

  test('runs out on time', async ({ employee, wait }) => {
    await wait(30 * day - 1);
    await employee.get('/approvals');
    await wait(1);
    expect(outcome(await employee.call('GET', '/approvals'))).toBe('401 unauthenticated');
  });

  test("gains and loses finance's right to read with the import itself", async ({
    company,
    employee,
    finance2,
  }) => {
    const claim = await employee.submitClaim();
    const read = async () => outcome(await finance2.call('GET', pathOf(claim)));
    expect(await read()).toBe('200');
    await company.import(setting('approvesAs', { finance2: 'hr' }));
    expect(await read()).toBe('404 notFound');
    await company.import(setting('approvesAs', { finance2: 'finance' }));
    expect(await read()).toBe('200');
  });
});

describe('the store', () => {
  test('holds no password, code, token or device secret', async ({ server, employee, signIn }) => {
    const code = await signIn.code('employee');
    const { deviceSecret } = await employee.ok('POST', '/auth/reverify', {
      password,
      issueDeviceSecret: true,
    });
    const tables = ['accounts', 'sessions', 'sign_in_guards'].map((table) =>
      select(server.backend, `select * from ${table}`),
    );
    const stored = JSON.stringify(await Promise.all(tables));
    expect(stored).toContain(employee.id);
    for (const secret of [password, `"${code}"`, employee.token, deviceSecret])
      expect(stored).not.toContain(secret);
  });

  test('is pruned of what has expired, and of nothing else', async ({
    server,
    company,
    employee,
    signIn,
    wait,
  }) => {
    await employee.submitTrip();
    await signIn.fail('stranger', 1);
    await company.mailTo('manager');
    await employee.submitTrip();
    await wait(400 * day);
    const current = company.clientWith((await signIn.login('employee')).body.token);
    await signIn.fail('employee', 5);
    await pruneAccounts(server.backend);

    const tables = ['sessions', 'sign_in_guards', 'notifications'].map((table) =>
      select(server.backend, `select 1 from ${table}`),
    );
    expect((await Promise.all(tables)).map((rows) => rows.length)).toEqual([1, 1, 1]);
    expect(await standing(current)).toBe('200');
    expect(outcome(await signIn.login('employee'))).toBe('429 locked');
    expect(await company.mailTo('manager')).toHaveLength(2);
  });

  test('keeps a device token for as long as the session that registered it can last', async ({
    server,
    employee,
    wait,
  }) => {
    const register = (token) => employee.ok('POST', '/device-tokens', { token, platform: 'ios' });
    await register('stale');
    await register('in-use');
    await wait(10);
    await register('in-use');
    await wait(30 * day - 5);
    await pruneAccounts(server.backend);
    expect(await select(server.backend, 'select token from device_tokens')).toEqual([{ token: 'in-use' }]);
  });
});

describe('/me', () => {
  test('counts pending and returned requests by type, and what waits for the reader', async ({
    employee,
    manager,
  }) => {
    await employee.save('trip', {});
    await employee.submitTrip();
    await manager.act(await employee.submitTrip(), 'return', 'Which customer?');
    await manager.act(await employee.submitClaim(), 'reject', 'Not ours');
    await employee.submitLeave();
    expect(await employee.get('/me')).toMatchObject({
      isApprover: false,
      badges: { trip: 2, expense: 0, leave: 1, approvals: 0 },
    });
    expect(await manager.get('/me')).toMatchObject({
      isApprover: true,
      badges: { trip: 0, expense: 0, leave: 0, approvals: 2 },
    });
  });

  test('makes an approver of anyone who has, or had, a request to decide', async ({ ceo, admin }) => {
    const isApprover = async () => (await admin.get('/me')).isApprover;
    expect(await isApprover()).toBe(false);
    const leave = await ceo.submitLeave();
    expect(await isApprover()).toBe(true);
    await admin.act(leave, 'approve');
    expect(await isApprover()).toBe(true);
  });

  test('changes only the preferences that are sent, and shows an import at once', async ({
    company,
    employee,
  }) => {
    expect((await employee.ok('PATCH', '/me', {})).employee).toMatchObject({
      language: null,
      notifyByEmail: true,
    });
    await employee.ok('PATCH', '/me', { language: 'zh' });
    await employee.ok('PATCH', '/me', { notifyByEmail: false });
    expect(outcome(await employee.call('PATCH', '/me', { roles: ['admin'] }))).toBe('422 invalid');
    await company.import(setting('grade', { employee: 'G4' }));
    expect((await employee.get('/me')).employee).toMatchObject({
      grade: 'G4',
      language: 'zh',
      notifyByEmail: false,
      notifyByPush: true,
    });
  });
});
