import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { smtpProblem } from '../../src/mail/diagnosis';
import { senderOf } from '../../src/mail/sender';
import { requiresTls } from '../../src/mail/smtp';
import { liveSmtp } from '../accounts/fixtures';
import { run, startServer } from '../operations/program';
import { createMigratedStore } from '../support/migrated-store';
import { smtpRefusal, startSmtp } from '../support/smtp';

/** Takes the password `right` without encryption, and offers no STARTTLS. */
async function smtpWithSignIn(options = {}) {
  const onAuth = vi.fn(({ password }, _, done) =>
    password === 'right' ? done(null, { user: 'user' }) : done(smtpRefusal(535, 'Bad credentials')),
  );
  const smtp = await liveSmtp({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    onAuth,
    ...options,
  });
  return {
    ...smtp,
    onAuth,
    as: (credentials, host = '127.0.0.1') => `smtp://${credentials}@${host}:${smtp.port}`,
  };
}

test.for([
  ['smtp://user:secret@mail.example.com:587', true],
  ['smtp://user:secret@192.0.2.1', true],
  ['smtp://user:secret@127.0.0.1.example.com', true],
  ['smtp://user:secret@mail.example.com?requireTLS=false', false],
  ['smtp://mail.example.com', false],
  ['smtp://user:secret@localhost', false],
  ['smtp://user:secret@127.0.0.2', false],
  ['smtp://user:secret@[::1]:25', false],
] as const)('TLS is required by default for %s: %s', ([url, required]) =>
  expect(requiresTls(url)).toBe(required),
);

test('a password is not sent to a server that offers no TLS', async () => {
  const smtp = await smtpWithSignIn();
  // Not a loopback address, yet it reaches the listener.
  const url = smtp.as('user:right', '0.0.0.0');
  expect(await smtpProblem(url)).toContain('offers no STARTTLS, so the password was not sent');
  expect(smtp.onAuth).not.toHaveBeenCalled();
  expect(await smtpProblem(`${url}?requireTLS=false`)).toBeUndefined();
});

test('a wrong setting is named with its remedy', async () => {
  const smtp = await smtpWithSignIn();
  const selfSigned = await liveSmtp({ secure: true });
  const dead = await startSmtp();
  await dead.stop();
  const wrongPassword = await smtpProblem(smtp.as('user:mistyped'));
  expect(wrongPassword).toMatch(/535 Bad credentials.*Check the user and password/);
  expect(wrongPassword).not.toContain('mistyped');
  expect(await smtpProblem(smtp.url.replace('smtp:', 'smtps:'))).toContain('Port 465 takes smtps://');
  expect(await smtpProblem(selfSigned.url.replace('smtp:', 'smtps:'))).toContain('NODE_EXTRA_CA_CERTS');
  expect(await smtpProblem(dead.url)).toContain('Check the host and port');
});

test('the sender is MAIL_FROM, or else the mailbox that signs in, or else no-reply', () => {
  const publicUrl = 'https://expenses.example.com';
  const smtpUrl = 'smtps://office%40example.com:secret@mail.example.com';
  expect([
    senderOf({ publicUrl, smtpUrl, mailFrom: 'chosen@example.com' }),
    senderOf({ publicUrl, smtpUrl }),
    senderOf({ publicUrl, smtpUrl: 'smtps://apikey:secret@mail.example.com' }),
  ]).toEqual([
    'chosen@example.com',
    'Expense Approval <office@example.com>',
    'Expense Approval <no-reply@expenses.example.com>',
  ]);
});

describe('the program', () => {
  async function storeWith(environment) {
    const store = await createMigratedStore(process.env.TEST_DATABASE_URL);
    onTestFinished(store.remove);
    return { ...store, environment };
  }

  test('serves although mail is set wrong, and says what is; `check` agrees', async () => {
    const smtp = await smtpWithSignIn();
    const store = await storeWith({ SMTP_URL: smtp.as('user:mistyped') });
    const server = await startServer(store, ['serve']);
    try {
      await vi.waitFor(() => expect(server.output()).toContain('Check the user and password'), 30_000);
      expect(server.output()).toContain('MAIL_FROM is not set');
      const { code, output } = await run(store, 'check');
      expect(code).toBe(1);
      expect(output).toMatch(
        /ok +Database.*\nok +Data folder.*\n\w+ +Disk: .*GB free.*\nproblem +Mail: .*535/,
      );
    } finally {
      await server.stop();
    }
  });

  test('`check` sends a trial mail when asked, and so finds a sender that is refused', async () => {
    const smtp = await smtpWithSignIn({
      onMailFrom: ({ address }, _, done) =>
        done(address === 'office@example.com' ? null : smtpRefusal(553, 'Not your address')),
    });
    const store = await storeWith({ SMTP_URL: smtp.as('user:right') });
    const refused = await run(store, 'check', '--mail-to', 'me@example.com');
    expect(refused).toEqual({
      code: 1,
      output: expect.stringMatching(/553 Not your address.*Set MAIL_FROM/),
    });

    store.environment.MAIL_FROM = 'office@example.com';
    expect((await run(store, 'check', '--mail-to', 'me@example.com')).code).toBe(0);
    expect(smtp.received).toMatchObject([{ to: 'me@example.com' }]);
  });

  test('`check` names a data folder that does not exist', async () => {
    const store = await storeWith({});
    const { code, output } = await run({ ...store, dataFolder: `${store.dataFolder}-mistyped` }, 'check');
    expect(code).toBe(1);
    expect(output).toMatch(/problem +Data folder: .*-mistyped cannot be written to \(ENOENT\)/);
  });
});
