import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { createMailer, outboxFolder } from '../../src/mail/mailer';
import { deliverDueMail, startMailDelivery } from '../../src/services/notifications/delivery';
import { select } from '../support/store';
import { leaving, setting } from '../requests/fixtures';
import { startSmtp } from '../support/smtp';
import { secondServer, test, times } from './fixtures';

/** A second server with a mail server of its own, and nothing left in the queue from earlier tests. */
async function withOwnMail(server, smtpUrl?: string) {
  await deliverDueMail(server.backend);
  return secondServer(server, { mailer: createMailer({ ...server.backend, smtpUrl }) });
}

async function liveSmtp(port?: number) {
  const smtp = await startSmtp(port);
  onTestFinished(smtp.stop);
  return smtp;
}

describe('mail', () => {
  test('tells an approver who asks for what, with a link', async ({ server, company, employee, manager }) => {
    await manager.ok('PATCH', '/me', { language: 'en' });
    const trip = await employee.submitTrip({ hotelRate: 650, reasons: { hotel: 'Trade fair week' } });
    const subject = `Chen Lu 陈露's trip request ${trip.number} is waiting for your approval`;
    const [mail, ...others] = await company.mailTo('manager');
    expect([mail.subject, ...others]).toEqual([subject]);
    expect(mail.text.split('\n').filter(Boolean)).toEqual([
      subject,
      'Purpose: Visit the Beijing distributor',
      'Destination: Beijing',
      'Dates: 2027-03-01 – 2027-03-03',
      'Estimate: CNY\u00a03,000.00',
      'It goes over the spending standard.',
      'Open it:',
      `${server.backend.publicUrl}/app/approvals/trips/${trip.id}`,
    ]);
  });

  test('tells an applicant the outcome in their language, or in both', async ({
    company,
    employee,
    manager,
  }) => {
    await employee.ok('PATCH', '/me', { language: 'zh' });
    const leave = await manager.act(await employee.submitLeave(), 'return', '请改到下周');
    const [{ subject, text }] = await company.mailTo('employee');
    expect(subject).toBe(`Zhou Min 周敏已退回您的请假申请 ${leave.number}，请修改`);
    for (const part of ['假期类型：年假', '天数：1', '> 请改到下周', `/app/leave-requests/${leave.id}`])
      expect(text).toContain(part);
    expect((await company.mailTo('manager'))[0].subject).toMatch(
      /waiting for your approval \/ .*等待您审批$/,
    );
  });

  test('keeps what people typed as plain text, in an outbox when there is no mail server', async ({
    server,
    company,
    employee,
    manager,
  }) => {
    const { backend } = await withOwnMail(server);
    await manager.ok('PATCH', '/me', { notifyByEmail: false });
    await company.import(setting('name', { employee: 'Chen" <thief@example.com>' }));
    const typed = '<b>Hi</b>\r\nBcc: thief@example.com\r\n.\r\nOpen it:';
    await manager.act(await employee.submitTrip({ purpose: typed }), 'reject', typed);
    await deliverDueMail(backend);

    const folder = outboxFolder(backend.dataFolder);
    const names = await readdir(folder);
    expect(names).toEqual([expect.stringMatching(/\.eml$/)]);
    const mail: any = await simpleParser(await readFile(join(folder, names[0])));
    expect(mail.to.value).toEqual([
      { name: 'Chen" <thief@example.com>', address: company.email('employee') },
    ]);
    expect([mail.bcc, mail.html]).toEqual([undefined, false]);
    expect(mail.text).toContain('Purpose: <b>Hi</b> Bcc: thief@example.com . Open it:\n');
    expect(mail.text).toContain('> <b>Hi</b>\n> Bcc: thief@example.com\n> .\n> Open it:\n');
  });

  test('is not sent to someone who has left, or who has lost the request', async ({
    company,
    employee,
    manager,
    newcomer,
  }) => {
    await manager.act(await newcomer.submitTrip(), 'reject', 'Not now');
    const waiting = await employee.submitTrip();
    await company.import(leaving('newcomer'));
    await company.import(setting('manager', { employee: '0002' }));
    expect(await company.mailTo('newcomer')).toEqual([]);
    expect(JSON.stringify(await company.mailTo('manager'))).not.toContain(waiting.id);
    expect(JSON.stringify(await company.mailTo('head'))).toContain(waiting.id);
  });

  test('outlasts a dead mail server, ever more patiently, and then arrives once', async ({
    server,
    employee,
    manager,
    wait,
  }) => {
    const dead = await startSmtp();
    await dead.stop();
    const { backend, logged, as } = await withOwnMail(server, dead.url);
    await manager.ok('PATCH', '/me', { notifyByEmail: false });
    const leave = await as(manager).act(await as(employee).submitLeave(), 'approve');
    expect(leave.status).toBe('approved');
    for (let round = 0; round < 12; round++) {
      await deliverDueMail(backend);
      await wait(30);
    }
    expect(logged.map((line) => JSON.parse(line).retrySeconds).slice(-11)).toEqual([
      10, 20, 40, 80, 160, 320, 640, 1280, 1800, 1800, 1800,
    ]);
    await deliverDueMail(backend);

    const { received } = await liveSmtp(dead.port);
    expect(await deliverDueMail(backend)).toBe(0);
    for (let round = 0; round < 2; round++) {
      await wait(30);
      await deliverDueMail(backend);
    }
    expect(received.map(({ subject }) => subject)).toEqual([
      expect.stringContaining(`approved your leave request ${leave.number}`),
    ]);
  });

  test('is sent once however many servers deliver', async ({ server, employee }) => {
    const smtp = await liveSmtp();
    const servers = await times(4, () => withOwnMail(server, smtp.url));
    const trips = await times(23, () => employee.submitTrip());
    await Promise.all(servers.map(({ backend }) => deliverDueMail(backend)));
    const numbers = smtp.received.map(({ subject }) => subject.match(/TR-\d+/)[0]);
    expect(numbers.sort()).toEqual(trips.map(({ number }) => number).sort());
  });

  test('holds nothing up while it is sent, and is taken over if its sender never finishes', async ({
    server,
    company,
    employee,
    wait,
  }) => {
    const { backend } = await withOwnMail(server);
    const send = vi.fn(() => new Promise<void>(() => {}));
    const trip = await employee.submitTrip();
    void deliverDueMail({ ...backend, mailer: { ...backend.mailer, send } });
    await vi.waitFor(() => expect(send).toHaveBeenCalled(), 20_000);
    expect((await employee.reload(trip)).status).toBe('pending');
    expect(await company.mailTo('manager')).toEqual([]);
    await wait(3);
    expect(await company.mailTo('manager')).toHaveLength(1);
  });

  test('goes out by itself, also after the database was away', async ({ server, employee }) => {
    const smtp = await liveSmtp();
    const { backend, logged } = await withOwnMail(server, smtp.url);
    const connect = vi.fn(backend.database.connect).mockRejectedValueOnce(new Error('Connection terminated'));
    onTestFinished(startMailDelivery({ ...backend, database: { ...backend.database, connect } }).stop);
    await employee.submitTrip();
    await vi.waitFor(() => expect(smtp.received).toHaveLength(1), 40_000);
    expect(logged).toEqual([expect.stringContaining('The mail queue could not be worked on')]);
  });
});

describe('push', () => {
  test('lists what the reader was told, newest first, unless turned off', async ({ employee, manager }) => {
    const trip = await manager.act(await employee.submitTrip(), 'reject', 'Not now');
    const leave = await manager.act(await employee.submitLeave(), 'approve');
    expect((await employee.get('/notifications')).items).toMatchObject([
      {
        event: 'approved',
        type: 'leave',
        requestId: leave.id,
        number: leave.number,
        actorName: 'Zhou Min 周敏',
      },
      { event: 'rejected', type: 'trip', requestId: trip.id },
    ]);
    await employee.ok('PATCH', '/me', { notifyByPush: false });
    expect((await employee.get('/notifications')).items).toEqual([]);
  });

  test('gives a device token to whoever registered it last, who alone can remove it', async ({
    server,
    employee,
    manager,
  }) => {
    const token = `local/[${'密'.repeat(490)}]`;
    const remove = (who) => who.ok('DELETE', `/device-tokens/${encodeURIComponent(token)}`);
    const holders = () => select(server.backend, 'select employee_id as id from device_tokens');
    for (const who of [employee, manager]) await who.ok('POST', '/device-tokens', { token, platform: 'ios' });
    await remove(employee);
    expect(await holders()).toEqual([{ id: manager.id }]);
    await remove(manager);
    expect(await holders()).toEqual([]);
  });
});
