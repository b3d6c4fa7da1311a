import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { allJobs } from '../../src/jobs';
import { startJobs } from '../../src/jobs/queue/run';
import { listTables, readRows } from '../../src/storage/backup/dump';
import { migrate, readMigrations } from '../../src/storage/migrate';
import { openEngine } from '../../src/storage/open';
import { liveSmtp, test, times, withOwnMail } from '../accounts/fixtures';
import { outcome } from '../requests/fixtures';
import { deliverDueMail } from '../support/mail';
import { createEmptyStore } from '../support/migrated-store';
import { smtpRefusal, startSmtp } from '../support/smtp';

const codeIn = ({ text }) => text.match(/\d{6}/)[0];
const refuseOnce = (code, message) =>
  vi
    .fn((...args) => args.at(-1)())
    .mockImplementationOnce((...args) => args.at(-1)(smtpRefusal(code, message)));

async function deliverOver(rounds: number, backend, wait) {
  for (let round = 0; round < rounds; round++) {
    await deliverDueMail(backend);
    await wait(30);
  }
}

describe('mail about a request', () => {
  test('outlasts a dead mail server, ever more patiently, and then arrives once', async ({
    server,
    employee,
    wait,
  }) => {
    const dead = await startSmtp();
    await dead.stop();
    const { backend, logged } = await withOwnMail(server, dead.url);
    const leave = await employee.submitLeave();
    await deliverOver(11, backend, wait);
    expect(logged.map((line) => JSON.parse(line).retrySeconds)).toEqual([
      5, 10, 20, 40, 80, 160, 320, 640, 1280, 1800, 1800,
    ]);
    const { received } = await liveSmtp({}, dead.port);
    await deliverOver(2, backend, wait);
    expect(received.map(({ subject }) => subject)).toEqual([expect.stringContaining(leave.number)]);
  });

  test.for([
    ['a busy server', { onRcptTo: refuseOnce(451, 'Try later') }],
    ['a sender that is not allowed', { onMailFrom: refuseOnce(553, 'Not your address') }],
    ['a relay that is closed to us', { onRcptTo: refuseOnce(554, '5.7.1 Relay access denied') }],
    ['a sender refused at the recipient', { onRcptTo: refuseOnce(553, '5.7.1 Sender address rejected') }],
    [
      'a sender refused after the content',
      { accept: vi.fn().mockRejectedValueOnce(smtpRefusal(554, 'Email address is not verified')) },
    ],
    ['a spent daily allowance', { onRcptTo: refuseOnce(550, '5.4.5 Daily limit exceeded') }],
  ])('waits out %s', async ([, behaviour], { server, employee, wait }) => {
    const smtp = await liveSmtp(behaviour);
    const { backend, logged } = await withOwnMail(server, smtp.url);
    await employee.submitLeave();
    await deliverOver(3, backend, wait);
    expect([logged.length, smtp.received.length]).toEqual([1, 1]);
  });

  test.for([
    ['recipient', { onRcptTo: refuseOnce(550, 'User unknown in relay recipient table') }],
    ['content', { accept: vi.fn().mockRejectedValueOnce(smtpRefusal(554, 'Spam')) }],
  ])(
    'is not tried again when its %s is refused for good',
    async ([, behaviour], { server, employee, manager, wait }) => {
      const smtp = await liveSmtp(behaviour);
      const { backend, logged } = await withOwnMail(server, smtp.url);
      await employee.submitLeave();
      await deliverOver(3, backend, wait);
      expect(smtp.received).toEqual([]);
      expect(logged.map((line) => JSON.parse(line))).toMatchObject([
        { employeeId: manager.id, message: 'The mail server refused a mail for good' },
      ]);
    },
  );

  test('keeps its message id from one attempt to the next', async ({ server, employee, wait }) => {
    const accept = vi.fn().mockRejectedValueOnce(smtpRefusal(451, 'Try later'));
    const { backend } = await withOwnMail(server, (await liveSmtp({ accept })).url);
    await times(2, () => employee.submitTrip());
    await deliverOver(2, backend, wait);
    const ids = accept.mock.calls.map(([mail]) => mail.messageId);
    expect([ids.length, new Set(ids).size]).toEqual([3, 2]);
  });

  test('is sent once to a server that takes long to accept it', async ({ server, employee, wait }) => {
    const accept = vi.fn(() => pause(21_000));
    const { backend, logged } = await withOwnMail(server, (await liveSmtp({ accept })).url);
    await employee.submitLeave();
    await deliverOver(2, backend, wait);
    expect([accept.mock.calls.length, logged]).toEqual([1, []]);
  });

  test('shares three connections', async ({ server, employee }) => {
    const onConnect = vi.fn((_, done) => done());
    const smtp = await liveSmtp({ onConnect });
    const { backend } = await withOwnMail(server, smtp.url);
    await times(23, () => employee.submitTrip());
    await deliverDueMail(backend);
    expect(smtp.received).toHaveLength(23);
    expect(onConnect.mock.calls.length).toBeLessThanOrEqual(3);
  });

  test('is sent once, and three at a time, however many servers deliver', async ({ server, employee }) => {
    const sending = { now: 0, most: 0 };
    const accept = async () => {
      sending.most = Math.max(sending.most, ++sending.now);
      await pause(50);
      sending.now--;
    };
    const smtp = await liveSmtp({ accept });
    const servers = await times(4, () => withOwnMail(server, smtp.url));
    const trips = await times(23, () => employee.submitTrip());
    await Promise.all(servers.map(({ backend }) => deliverDueMail(backend)));
    const numbers = smtp.received.map(({ subject }) => subject.match(/TR-\d+/)[0]);
    expect(numbers.sort()).toEqual(trips.map(({ number }) => number).sort());
    expect(sending.most).toBeLessThanOrEqual(3);
  });

  test('goes out although the clock was set back', async ({ company, employee, wait }) => {
    await employee.submitLeave();
    await wait(-8 * 60);
    expect(await company.mailTo('manager')).toHaveLength(1);
  });

  test('goes out by itself', async ({ server, employee }) => {
    const smtp = await liveSmtp();
    const { backend } = await withOwnMail(server, smtp.url);
    const { stop } = startJobs(backend, allJobs);
    await employee.submitTrip();
    await vi.waitFor(() => expect(smtp.received).toHaveLength(1), 40_000).finally(stop);
  });

  test('that schema 3 had queued is still queued after migrating', async () => {
    const store = await createEmptyStore(process.env.TEST_DATABASE_URL);
    const database = await openEngine(store, console.error);
    onTestFinished(() => database.close().then(store.remove));
    const { rows } = await database.transaction(async (connection) => {
      await migrate(connection, readMigrations().slice(0, 3));
      await connection.orm.execute(sql`
        insert into notifications (id, employee_id, request_id, event, actor_id, round, at, mail_due_at)
        select id, someone, someone, 'approved', someone, 1, now(), due
        from gen_random_uuid() as someone, (values (7, null), (8, now() + interval '1 hour')) as mail (id, due)`);
      await migrate(connection, readMigrations());
      return connection.orm.execute(
        sql`select kind, key, payload, state from jobs where kind = 'requestMail'`,
      );
    });
    expect(rows).toEqual([{ kind: 'requestMail', key: '8', payload: { notificationId: 8 }, state: 'ready' }]);
  });
});

describe('a sign-in code', () => {
  async function busyOnce(server) {
    const accept = vi.fn().mockRejectedValueOnce(smtpRefusal(451, 'Try later'));
    const smtp = await liveSmtp({ accept });
    return { accept, smtp, ...(await withOwnMail(server, smtp.url)) };
  }

  test('outlasts a passing fault, and then has its ten minutes', async ({ server, signIn, wait }) => {
    const { backend, smtp } = await busyOnce(server);
    await signIn.askForCode('manager');
    await deliverDueMail(backend);
    await wait(12);
    await deliverDueMail(backend);
    await wait(9);
    expect(outcome(await signIn.verify('manager', codeIn(smtp.received[0])))).toBe('200');
  });

  test('is in no record while it is queued', async ({ server, signIn }) => {
    const { backend, accept } = await busyOnce(server);
    await signIn.askForCode('manager');
    await deliverDueMail(backend);
    const records = await backend.database.snapshot(async (connection) => {
      const rows = [];
      for (const table of await listTables(connection))
        for await (const page of readRows(connection, table)) rows.push(...page);
      return rows.join('\n');
    });
    expect(records).toContain('codeMail');
    expect(records).not.toMatch(new RegExp(`(?<![\\w.-])${codeIn(accept.mock.calls[0][0])}(?![\\w.-])`));
  });

  test('gives no new tries by being sent again', async ({ server, signIn, wait }) => {
    const { backend, smtp } = await busyOnce(server);
    await signIn.askForCode('manager');
    await deliverDueMail(backend);
    await times(4, () => signIn.verify('manager', '000000'));
    await wait(1);
    await deliverDueMail(backend);
    await signIn.verify('manager', '000000');
    expect(outcome(await signIn.verify('manager', codeIn(smtp.received[0])))).toBe('401 expiredCode');
  });

  test('is not sent once a newer one was asked for, or half an hour has passed', async ({
    company,
    signIn,
    wait,
  }) => {
    for (const who of ['head', 'manager']) await signIn.askForCode(who);
    await wait(20);
    await signIn.askForCode('manager');
    await wait(11);
    expect([(await company.mailTo('manager')).length, (await company.mailTo('head')).length]).toEqual([1, 0]);
  });

  test('goes ahead of the mail about requests', async ({ server, employee, signIn }) => {
    const isCode = ({ subject }) => subject.includes('sign-in code');
    const smtp = await liveSmtp({
      accept: (mail) => isCode(mail) || vi.waitUntil(() => smtp.received.some(isCode), 20_000),
    });
    const { backend, logged } = await withOwnMail(server, smtp.url);
    await times(6, () => employee.submitTrip());
    await signIn.askForCode('head');
    await deliverDueMail(backend);
    expect([smtp.received.length, logged]).toEqual([7, []]);
  });

  test('can be asked for again when the clock was set back, which ends the earlier one', async ({
    signIn,
    wait,
  }) => {
    const earlier = await signIn.code('manager');
    await wait(-8 * 60);
    expect(outcome(await signIn.verify('manager', earlier))).toBe('401 expiredCode');
    expect(outcome(await signIn.verify('manager', await signIn.code('manager')))).toBe('200');
  });
});
