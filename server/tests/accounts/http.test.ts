import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import pg from 'pg';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { callsPerMinute } from '../../src/http/rate-limits';
import { signInLimits } from '../../src/http/sign-in-throttle';
import { createMailer } from '../../src/mail/mailer';
import { deliverDueMail } from '../support/mail';
import { select } from '../support/store';
import { outcome } from '../requests/fixtures';
import { password } from '../support/sample-company';
import { startSmtp } from '../support/smtp';
import { secondServer, tally, test, times } from './fixtures';

async function closedPort() {
  const listener = await startSmtp();
  await listener.stop();
  return listener.port;
}

describe('a fault', () => {
  test('in a query is logged by its code, with none of its values', async ({ server, employee }) => {
    const { as, logged } = await secondServer(server);
    await select(server.backend, `alter table device_tokens add constraint broken check (platform <> 'web')`);
    const token = 'private-1\n    at private-2 $& $1';
    const answer = await as(employee).call('POST', '/device-tokens', { token, platform: 'web' });
    expect(outcome(answer)).toBe('500 internal');
    expect(JSON.parse(logged[0])).toMatchObject({
      route: '/device-tokens',
      causes: [{}, { code: '23514', constraint: 'broken' }],
    });
    expect(JSON.stringify([logged, answer.body])).not.toContain('private');
  });

  test('of an unreachable database is a 503, not a sign-out', async ({ server, employee }) => {
    const port = await closedPort();
    const connect = () => new pg.Client({ host: '127.0.0.1', port }).connect() as never;
    const { as } = await secondServer(server, { database: { ...server.backend.database, connect } });
    for (const path of ['/health', '/me'])
      expect(outcome(await as(employee).call('GET', path))).toBe('503 unavailable');
  });

  test('at sign-in leaves no address, password, code or token in the log', async ({
    server,
    company,
    employee,
    signIn,
  }) => {
    const mailer = createMailer({
      ...server.backend,
      smtpUrl: `smtp://user:smtp-secret@127.0.0.1:${await closedPort()}`,
    });
    const send = vi.spyOn(mailer, 'send');
    const { nobody, logged, backend } = await secondServer(server, { mailer });
    const form = signIn.on(nobody);
    const { token } = (await form.login('employee')).body;
    await form.fail('employee', 5);
    await form.askForCode('employee');
    await deliverDueMail(backend);
    const code = send.mock.calls[0][0].text.match(/\d{6}/)[0];
    expect(logged.map((line) => JSON.parse(line))).toMatchObject([
      { employeeId: employee.id },
      { job: 'codeMail' },
    ]);
    for (const secret of [company.email('employee'), password, 'wrong-guess', code, token, 'smtp-secret']) {
      expect(logged.join()).not.toContain(secret);
    }
  });
});

describe('rate limits', () => {
  /** The same limits on a smaller scale, since every try costs a password hash. */
  async function strictServer(server, settings = {}) {
    const usual = [{ ...callsPerMinute }, { ...signInLimits }];
    callsPerMinute.session = 10;
    signInLimits.failuresPerMinute = 3;
    return secondServer(server, {}, settings).finally(() => {
      Object.assign(callsPerMinute, usual[0]);
      Object.assign(signInLimits, usual[1]);
    });
  }
  const from = (address) => ({ 'x-forwarded-for': address });

  test('count calls by session, so that one busy person stops nobody else', async ({
    server,
    employee,
    manager,
  }) => {
    const { as } = await strictServer(server);
    const answers = await times(12, () => as(employee).call('GET', '/me'));
    expect(tally(answers.map(outcome))).toEqual({ 200: 10, '429 tooManyRequests': 2 });
    expect(outcome(await as(manager).call('GET', '/me'))).toBe('200');
  });

  test('let an office sign in all at once', async ({ server, signIn }) => {
    const form = signIn.on((await strictServer(server)).nobody);
    expect(tally((await times(12, () => form.login('employee'))).map(outcome))).toEqual({ 200: 12 });
  });

  test('let an office ask for codes all at once', async ({ signIn }) => {
    const answers = await times(300, (index) => signIn.askForCode(`colleague${index}`));
    expect(tally(answers.map(outcome))).toEqual({ 202: 300 });
  });

  test('stop one password being tried on many people, and shut nobody else out', async ({
    server,
    signIn,
  }) => {
    const form = signIn.on((await strictServer(server)).nobody);
    const answers = await times(40, (index) =>
      form.login(`stranger${index}`, 'Summer2027', from(`192.0.2.${index}`)),
    );
    expect(tally(answers.map(outcome))['401 wrongPassword']).toBeLessThan(3 + signInLimits.atOnce);
    expect(answers.map(outcome)).toContain('429 tooManyRequests');
    expect(outcome(await form.login('employee'))).toBe('200');
    expect(outcome(await form.verify('manager', await form.code('manager')))).toBe('200');
  });

  test('let someone in with a code whose password is being guessed from the same address', async ({
    server,
    signIn,
  }) => {
    const form = signIn.on((await strictServer(server)).nobody);
    await times(3, (index) => form.login('employee', `guess-${index}`));
    expect(outcome(await form.login('employee', 'guess-3'))).toBe('429 tooManyRequests');
    expect(outcome(await form.verify('employee', await form.code('employee')))).toBe('200');
  });

  test('give an address that fails often one try at each email, and see through a configured proxy', async ({
    server,
    signIn,
  }) => {
    const form = signIn.on((await strictServer(server, { trustProxy: ['127.0.0.1'] })).nobody);
    await times(3, (index) => form.login('employee', `guess-${index}`, from('192.0.2.1')));
    const again = await form.login('employee', password, from('192.0.2.9, 192.0.2.1'));
    expect(outcome(again)).toBe('429 tooManyRequests');
    expect(again.body.retryAfterSeconds).toBeLessThanOrEqual(60);
    expect(outcome(await form.login('employee', password, from('192.0.2.2')))).toBe('200');
  });
});

test('browsers are told to keep to https when the public address has it', async ({ server }) => {
  const { nobody } = await secondServer(server, { publicUrl: 'https://expenses.example.com' });
  const { headers } = await nobody.call('GET', '/health');
  expect(headers.get('strict-transport-security')).toMatch(/^max-age=\d{8}$/);
});

describe('the web app', () => {
  const script = `_expo/entry-${'ab12'.repeat(8)}.js`;

  async function serveBuild(server) {
    const folder = await mkdtemp(join(tmpdir(), 'expense-approval-web-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    const files = {
      'outside.txt': 'secret',
      'web/.hidden.txt': 'secret',
      'web/index.html': 'shell',
      'web/sw.js': 'worker',
      [`web/${script}`]: 'code',
      [`web/${script}.br`]: brotliCompressSync('code'),
      [`web/${script}.gz`]: gzipSync('code'),
    };
    for (const [path, content] of Object.entries(files)) {
      await mkdir(dirname(join(folder, path)), { recursive: true });
      await writeFile(join(folder, path), content);
    }
    const { app } = await secondServer(server, {}, { webFolder: join(folder, 'web') });
    return (url, encoding = 'br, gzip') => app.inject({ url, headers: { 'accept-encoding': encoding } });
  }

  test('answers its own routes with a shell that is never stale, under a strict policy', async ({
    server,
  }) => {
    const get = await serveBuild(server);
    expect((await get('/')).headers.location).toBe('/app/');
    for (const url of ['/app/', '/app/approvals/trips/1?from=a.b']) {
      const { body, headers } = await get(url);
      expect([body, headers['cache-control']]).toEqual(['shell', 'no-cache']);
      expect(headers['content-security-policy'].split(';')).toEqual(
        expect.arrayContaining(["script-src 'self'", "frame-ancestors 'none'"]),
      );
      expect(JSON.stringify(headers)).not.toMatch(/upgrade-insecure|strict-transport/);
    }
    expect((await get('/app/sw.js')).headers['cache-control']).toBe('no-cache');
  });

  test('serves hashed files precompressed and for good', async ({ server }) => {
    const get = await serveBuild(server);
    for (const encoding of ['br', 'gzip']) {
      expect((await get(`/app/${script}`, encoding)).headers).toMatchObject({
        'content-encoding': encoding,
        'content-type': expect.stringContaining('javascript'),
        'cache-control': expect.stringContaining('immutable'),
        vary: 'accept-encoding',
      });
    }
    expect((await get(`/app/${script}`, 'identity')).body).toBe('code');
  });

  test('answers 404 for a missing file, and for anything outside the build', async ({ server }) => {
    const get = await serveBuild(server);
    for (const path of [
      'gone.js',
      '..%2foutside.txt',
      '.hidden.txt',
      'sw.js/x.js',
      '%00.js',
      `${'x'.repeat(300)}.js`,
    ]) {
      expect([path, (await get(`/app/${path}`)).json().code]).toEqual([path, 'notFound']);
    }
  });
});

test('the OpenAPI document gives each call’s body, answer, errors and need of a session', async ({
  company,
}) => {
  const { paths, security } = await company.nobody.get('/openapi.json');
  const login = paths['/auth/login'].post;
  expect(login.requestBody.content['application/json'].schema.required).toEqual(['email', 'password']);
  expect(login.responses[200].content['application/json'].schema.required).toEqual(['token', 'employee']);
  expect(login.responses.default.content).toHaveProperty(['application/problem+json']);
  expect([login.security, paths['/me'].get.security ?? security]).toEqual([[], [{ session: [] }]]);
});
