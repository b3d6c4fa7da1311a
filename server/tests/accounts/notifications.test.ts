import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';
import { describe, expect } from 'vitest';
import { outboxFolder } from '../../src/mail/mailer';
import { deliverDueMail } from '../support/mail';
import { select } from '../support/store';
import { leaving, setting } from '../requests/fixtures';
import { test, withOwnMail } from './fixtures';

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
      'Estimated total: CNY\u00a03,000.00',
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
    const submitted = await employee.submitLeave();
    const [asking] = await company.mailTo('manager');
    const leave = await manager.act(submitted, 'return', '请改到下周');
    const [{ subject, text }] = await company.mailTo('employee');
    expect(subject).toBe(`Zhou Min 周敏已退回你的请假申请 ${leave.number}，请修改`);
    for (const part of ['假期类型：年假', '工作日：1', '> 请改到下周', `/app/leave-requests/${leave.id}`])
      expect(text).toContain(part);
    expect(asking.subject).toMatch(/waiting for your approval \/ .*等待你审批$/);
  });

  test('names decisions in the words of the app', async ({ company, employee, manager }) => {
    await employee.ok('PATCH', '/me', { language: 'zh' });
    const rejected = await manager.act(await employee.submitTrip(), 'reject', '下月再去');
    const approved = await manager.act(await employee.submitLeave(), 'approve');
    expect((await company.mailTo('employee')).map(({ subject }) => subject).sort()).toEqual([
      `Zhou Min 周敏已同意你的请假申请 ${approved.number}`,
      `Zhou Min 周敏已驳回你的出差申请 ${rejected.number}`,
    ]);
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
