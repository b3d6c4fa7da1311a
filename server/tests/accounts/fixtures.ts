import { expect, onTestFinished, vi } from 'vitest';
import { type AppSettings, buildApp } from '../../src/http/app';
import { createMailer } from '../../src/mail/mailer';
import { setPassword } from '../../src/services/accounts/passwords';
import { recentSessions } from '../../src/services/accounts/recent-sessions';
import type { Backend } from '../../src/services/backend';
import { DirectoryCache } from '../../src/services/directory';
import { test as base } from '../requests/fixtures';
import { Client } from '../support/client';
import { password } from '../support/sample-company';
import { startSmtp } from '../support/smtp';
import { select } from '../support/store';

/** A mail server that stops with the test. */
export async function liveSmtp(options?, port?: number) {
  const smtp = await startSmtp(port, options);
  onTestFinished(smtp.stop);
  return smtp;
}

/** A second server with a mail server of its own, and nothing left in the queue from earlier tests. */
export async function withOwnMail(server, smtpUrl?: string) {
  await select(server.backend, 'delete from jobs');
  const mailer = createMailer({ ...server.backend, smtpUrl });
  onTestFinished(mailer.close);
  return secondServer(server, { mailer });
}

/** Another server on the same store, sharing nothing in memory, as after a restart. It stops with the test. */
export async function secondServer(server, overrides: Partial<Backend> = {}, settings: AppSettings = {}) {
  const logged: string[] = [];
  const record = (fields, message) => void logged.push(JSON.stringify({ ...fields, message }));
  const log = { info: record, warn: record, error: record };
  const backend: Backend = {
    ...server.backend,
    directories: new DirectoryCache(),
    recentSessions: recentSessions(),
    log,
    ...overrides,
  };
  const app = await buildApp(backend, settings);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => {
    app.server.closeAllConnections();
    return app.close();
  });
  const as = (client?: Client) => new Client(url, client?.token, client?.id, client?.drawReceipt);
  return { app, url, backend, logged, as, nobody: as() };
}

function signInForm(company, client: Client) {
  const post = (path, who, body, headers?) =>
    client.call('POST', path, { email: company.email(who), ...body }, headers);
  const form = {
    login: (who, typed = password, headers?) => post('/auth/login', who, { password: typed }, headers),
    loginAs: (email) => client.call('POST', '/auth/login', { email, password }),
    askForCode: (who, body = {}) => post('/auth/code/request', who, body),
    verify: (who, code) => post('/auth/code/verify', who, { code }),
    reset: (who, code, newPassword) => post('/auth/password/reset', who, { code, newPassword }),
    async fail(who, times) {
      for (let count = 0; count < times; count++) {
        expect((await form.login(who, 'wrong-guess-1')).body.code).toBe('wrongPassword');
      }
    },
    /** Asks for a code and reads it from the mail. */
    async code(who): Promise<string> {
      const earlier = (await company.mailTo(who)).length;
      expect((await form.askForCode(who)).status).toBe(202);
      return vi.waitFor(async () => (await company.mailTo(who))[earlier].text.match(/\d{6}/)[0], 20_000);
    },
    on: (other: Client) => signInForm(company, other),
  };
  return form;
}

/** `signIn` gives the employee, and nobody else, the sample password. */
export const test = base.extend<{
  signIn: ReturnType<typeof signInForm>;
  wait: (minutes: number) => Promise<void>;
}>({
  signIn: async ({ server, company, employee }, use) => {
    await setPassword(server.backend, [employee.id], password);
    await use(signInForm(company, company.nobody));
  },
  wait: async ({ server }, use) =>
    use((minutes) =>
      server.control.setClock(new Date(server.backend.now().getTime() + minutes * 60_000).toISOString()),
    ),
});

export function tally(outcomes: string[]) {
  return outcomes.reduce((counts, outcome) => ({ ...counts, [outcome]: (counts[outcome] ?? 0) + 1 }), {});
}

export function times<Result>(count: number, call: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => call(index)));
}
