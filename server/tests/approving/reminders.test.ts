import { describe, expect } from 'vitest';
import { runDueJobs } from '../../src/jobs/queue/run';
import { approvalDay, reminderMail } from '../../src/jobs/reminders';
import { startApprovalDay } from '../../src/services/approving/daily-reminders';
import { actionsOf, outcome } from '../requests/fixtures';
import { pathOf } from '../support/client';
import { goAway, test as base } from './away-fixtures';

const test = base.extend<{ remindersTo: (who: string) => Promise<any[]> }>({
  remindersTo: ({ server, company }, use) =>
    use(async (who) => {
      await runDueJobs(server.backend, { approvalDay, reminderMail });
      return (await company.mailTo(who)).filter(({ subject }) => /still waiting|仍在等待/.test(subject));
    }),
});

const remind = (who, request, headers?) => who.call('POST', `${pathOf(request)}/remind`, undefined, headers);

describe('the daily mail', () => {
  test('lists what has waited two working days, once on each working day from 8:00', async ({
    server,
    march,
    remindersTo,
    manager,
    employee,
  }) => {
    await manager.ok('PATCH', '/me', { language: 'en' });
    await march(4, '23:00:00');
    const trip = await employee.submitTrip();
    await march(5, '00:30:00');
    const leave = await employee.submitLeave();
    for (const [day, time] of [
      [5, '10:00:00'],
      [6, '10:00:00'],
      [7, '10:00:00'],
      [8, '07:45:00'],
    ] as const) {
      await march(day, time);
      expect(await remindersTo('manager')).toEqual([]);
    }
    for (const time of ['08:00:00', '15:00:00']) {
      await march(8, time);
      expect((await remindersTo('manager')).map(({ text }) => text.split('\n').filter(Boolean))).toEqual([
        [
          '1 request is still waiting for your approval',
          `${trip.number} · Chen Lu 陈露 · CNY\u00a03,000.00 · waiting 4 days`,
          `${server.url}/app/approvals/trips/${trip.id}`,
          'Your approvals:',
          `${server.url}/app/approvals`,
        ],
      ]);
    }
    await manager.ok('PATCH', '/me', { language: 'zh' });
    await march(9);
    const [, second, ...others] = await remindersTo('manager');
    expect([second.subject, others]).toEqual(['有 2 项申请仍在等待你审批', []]);
    expect(second.text).toContain(`${leave.number} · Chen Lu 陈露 · 1 天 · 已等待 4 天`);
  });

  test('follows holidays and make-up working days, and counts from the step', async ({
    company,
    march,
    remindersTo,
    manager,
    employee,
  }) => {
    await company.import({
      holidays: 'date,name,kind\n2027-03-05,Day off,holiday\n2027-03-06,Made up,workday',
    });
    const trip = await employee.submitTrip();
    await march(3);
    await manager.act(trip, 'approve');
    for (const [day, count] of [
      [4, 0],
      [5, 0],
      [6, 1],
    ]) {
      await march(day);
      expect([day, (await remindersTo('finance')).length]).toEqual([day, count]);
    }
    expect(await remindersTo('manager')).toEqual([]);
  });

  test('reaches a cover although nobody has called, but not someone who wants no mail', async ({
    march,
    remindersTo,
    manager,
    employee,
  }) => {
    await manager.ok('PATCH', '/me', { notifyByEmail: false });
    await goAway(manager);
    await employee.submitTrip();
    await march(8);
    expect([(await remindersTo('head')).length, await remindersTo('manager')]).toEqual([1, []]);
  });

  test('names the 20 longest waits and counts the rest, and a new cover is mailed no more than that', async ({
    company,
    march,
    remindersTo,
    manager,
    employee,
  }) => {
    await manager.ok('PATCH', '/me', { language: 'en' });
    const fields = await employee.tripFields();
    for (let count = 0; count < 22; count++) await employee.submit('trip', fields);
    await march(4);
    const [{ subject, text }] = await remindersTo('manager');
    expect([subject, text.match(/TR-\d+/g).length]).toEqual([
      '22 requests are still waiting for your approval',
      20,
    ]);
    expect(text).toContain('And 2 more.');

    await goAway(manager, null, { from: '2027-03-04' });
    expect(await company.mailTo('head')).toHaveLength(20);
  });

  test('is dropped when all of it was decided before it could be sent', async ({
    server,
    march,
    remindersTo,
    manager,
    employee,
  }) => {
    const trip = await employee.submitTrip();
    await march(4);
    await startApprovalDay(server.backend);
    await manager.act(trip, 'approve');
    expect(await remindersTo('manager')).toEqual([]);
  });
});

describe('an applicant’s reminder', () => {
  test('tells whoever has the request, once on each of the organisation’s days', async ({
    company,
    march,
    manager,
    head,
    employee,
  }) => {
    await goAway(manager);
    await march(9, '23:00:00');
    const trip = await employee.submitTrip();
    const answers = await Promise.all([remind(employee, trip), remind(employee, trip)]);
    expect(answers.map(outcome).sort()).toEqual(['200', '429 alreadyReminded']);
    await march(10, '00:10:00');
    const key = { 'idempotency-key': 'again' };
    const { body } = await remind(employee, trip, key);
    expect((await remind(employee, trip, key)).body).toEqual(body);
    expect([body.version, actionsOf(body)]).toEqual([trip.version, ['submit', 'remind', 'remind']]);
    for (const who of ['manager', 'head'])
      expect(
        (await company.mailTo(who)).filter(({ subject }) => subject.startsWith('Reminder: ')),
      ).toHaveLength(2);
    expect((await head.get('/notifications')).items[0]).toMatchObject({
      event: 'reminded',
      number: trip.number,
    });
    expect((await employee.act(trip, 'withdraw')).status).toBe('withdrawn');
  });

  test('is for the applicant of a pending request alone', async ({ manager, employee }) => {
    const trip = await employee.submitTrip();
    expect(outcome(await remind(manager, trip))).toBe('403 notYourStep');
    await manager.act(trip, 'return', 'Add the flights');
    expect(outcome(await remind(employee, trip))).toBe('409 alreadyProcessed');
  });
});

test('mail about a request that has moved on is not sent', async ({ company, manager, employee }) => {
  const withdrawn = await employee.submitTrip();
  await remind(employee, withdrawn);
  await employee.ok('POST', `${pathOf(withdrawn)}/comments`, { text: 'It is urgent' });
  await employee.act(withdrawn, 'withdraw');
  await manager.act(await employee.submitTrip(), 'approve');
  const again = await employee.act(
    await manager.act(await employee.submitLeave(), 'return', 'Why?'),
    'submit',
  );
  expect(await company.mailTo('manager')).toMatchObject([{ subject: expect.stringContaining(again.number) }]);
  expect(await company.mailTo('employee')).toEqual([]);
  expect(await company.mailTo('finance')).toHaveLength(1);
});
