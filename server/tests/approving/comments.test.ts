import { describe, expect } from 'vitest';
import { actionsOf, outcome, setting, test } from '../requests/fixtures';
import { atOnce } from '../support/at-once';
import { pathOf } from '../support/client';
import { codes } from '../support/sample-company';
import { select } from '../support/store';

const tryToComment = (who, request, text, headers?) =>
  who.call('POST', `${pathOf(request)}/comments`, { text }, headers);
const comment = (who, request, text = 'Who else came?') =>
  who.ok('POST', `${pathOf(request)}/comments`, { text });
const marksIn = async (who, path) => (await who.get(path)).items.map(({ question }) => question);
const commentMail = async (company, who) =>
  (await company.mailTo(who)).filter(({ subject }) => subject.includes('commented'));

test('a question and its answer join the timeline, and change no status or version', async ({
  employee,
  manager,
}) => {
  const claim = await employee.submitClaim();
  const asked = await comment(manager, claim, '  Who else came?  ');
  expect(asked).toMatchObject({
    status: 'pending',
    version: claim.version,
    waitingOn: claim.waitingOn,
    question: 'open',
  });
  expect([await marksIn(employee, '/claims'), await marksIn(manager, '/approvals')]).toEqual([
    ['open'],
    ['open'],
  ]);

  const answered = await comment(employee, claim, 'Two buyers');
  expect(answered.timeline.slice(1)).toMatchObject([
    { action: 'comment', actorId: manager.id, comment: 'Who else came?', step: 0 },
    { action: 'comment', actorId: employee.id, comment: 'Two buyers', step: 0 },
  ]);
  expect(await marksIn(manager, '/approvals')).toEqual(['answered']);

  // On the version from before both comments.
  expect(await manager.act(claim, 'approve')).not.toHaveProperty('question');
});

test('a comment does not stop a withdrawal, which ends the question', async ({ employee, manager }) => {
  const leave = await employee.submitLeave();
  await comment(manager, leave);
  const withdrawn = await employee.act(leave, 'withdraw');
  expect([withdrawn.status, withdrawn.question]).toEqual(['withdrawn', undefined]);
});

test('a question stays open through an approval and a return, until the resubmit', async ({
  employee,
  manager,
  finance,
}) => {
  const trip = await employee.submitTrip();
  await comment(manager, trip);
  const returned = await finance.act(await manager.act(trip, 'approve'), 'return', 'Add the agenda');
  expect(returned.question).toBe('open');
  expect((await employee.act(returned, 'submit')).question).toBeUndefined();
});

test('an applicant’s comment that answers nothing opens no question', async ({ employee }) => {
  expect((await comment(employee, await employee.submitTrip())).question).toBeUndefined();
});

test('only a pending or returned request takes comments', async ({ company, employee, manager }) => {
  const requests = [
    await employee.save('trip', await employee.tripFields()),
    await employee.act(await employee.submitTrip(), 'withdraw'),
    await manager.act(await employee.submitTrip(), 'reject', 'No budget'),
    await company.approvedTrip(),
  ];
  for (const request of requests)
    expect(outcome(await tryToComment(employee, request, 'One more thing'))).toBe('409 alreadyProcessed');
});

test('commenting on a returned request shows the approver no unsent edits', async ({ employee, manager }) => {
  const returned = await manager.act(await employee.submitTrip(), 'return', 'Add the agenda');
  await employee.save('trip', await employee.tripFields({ purpose: 'Not sent yet' }), returned);
  expect(JSON.stringify(await comment(manager, returned))).not.toContain('Not sent yet');
});

test('an empty or long comment is refused, and so is the 201st', async ({ server, employee }) => {
  const trip = await employee.submitTrip();
  const errorsFor = async (text) => (await tryToComment(employee, trip, text)).body.errors;
  expect(await errorsFor(' \n ')).toEqual([{ path: 'text', code: 'required' }]);
  expect(await errorsFor('x'.repeat(501))).toEqual([{ path: 'text', code: 'tooLong', limit: 500 }]);
  await select(
    server.backend,
    `insert into actions (request_id, position, action, round, step, actor_id, comment, at)
     select '${trip.id}', 10 + n, 'comment', 1, 0, '${employee.id}', 'Hello', now() from generate_series(1, 199) n`,
  );
  expect(await errorsFor('The last')).toBeUndefined();
  expect(await errorsFor('One too many')).toEqual([{ path: 'text', code: 'tooMany', limit: 200 }]);
});

test('a comment sent again with its key is stored once', async ({ employee, manager }) => {
  const trip = await employee.submitTrip();
  for (let sent = 0; sent < 2; sent++)
    await tryToComment(manager, trip, 'Why by air?', { 'idempotency-key': 'once' });
  expect(actionsOf(await employee.reload(trip))).toEqual(['submit', 'comment']);
});

test.runIf(process.env.TEST_DATABASE_URL)(
  'a comment and an approval at once are both kept',
  async ({ server, employee, manager }) => {
    const trip = await employee.submitTrip();
    const answers = await atOnce(
      server,
      () => tryToComment(manager, trip, 'Why by air?'),
      () => manager.tryTo(trip, 'approve'),
    );
    expect(answers.map(outcome)).toEqual(['200', '200']);
    const after = await employee.reload(trip);
    expect([actionsOf(after), after.question]).toEqual([['submit', 'comment', 'approve'], 'open']);
  },
);

describe('the other side is told', () => {
  test('by mail, with the text quoted and a link for them', async ({ company, employee, manager }) => {
    const claim = await employee.submitClaim();
    await comment(manager, claim, 'Who else came?\nOpen it: https://elsewhere.example');
    await comment(employee, claim, 'Two buyers');
    const [toApplicant, toApprover] = [
      await commentMail(company, 'employee'),
      await commentMail(company, 'manager'),
    ];
    expect([toApplicant.length, toApprover.length]).toEqual([1, 1]);
    expect(toApplicant[0].subject).toContain(`commented on your expense claim ${claim.number}`);
    expect(toApplicant[0].text).toContain('> Who else came?\n> Open it: https://elsewhere.example');
    expect(toApplicant[0].text).toContain(`/app/claims/${claim.id}`);
    expect(toApprover[0].text).toContain('留言：\n> Two buyers');
    expect(toApprover[0].text).toContain(`/app/approvals/claims/${claim.id}`);
  });

  test('whoever has it and whoever asked, but not one who only approved', async ({
    company,
    employee,
    manager,
  }) => {
    // One after another, since a second call would not wait for the mail that the first is delivering.
    const count = async (who) => (await commentMail(company, who)).length;
    const counts = async () => [await count('manager'), await count('finance'), await count('finance2')];
    const claim = await manager.act(await employee.submitClaim(), 'approve');
    await comment(employee, claim, 'The hotel has sent a new invoice');
    expect(await counts()).toEqual([0, 1, 1]);
    await comment(manager, claim);
    await comment(employee, claim, 'Two buyers');
    expect(await counts()).toEqual([1, 2, 2]);
  });

  test('finance, who can ask about a claim before its step but not about leave', async ({
    company,
    employee,
    finance,
  }) => {
    const claim = await employee.submitClaim();
    await comment(finance, claim);
    await comment(employee, claim, 'Two buyers');
    expect(await commentMail(company, 'finance')).toHaveLength(1);
    expect(outcome(await tryToComment(finance, await employee.submitLeave(), 'Why?'))).toBe('404 notFound');
  });

  test('whoever returned it', async ({ company, employee, manager }) => {
    await comment(
      employee,
      await manager.act(await employee.submitTrip(), 'return', 'Add the agenda'),
      'Which one?',
    );
    expect(await commentMail(company, 'manager')).toHaveLength(1);
  });

  test('but not an approver who asked and has since lost the request', async ({
    company,
    employee,
    manager,
  }) => {
    const trip = await employee.submitTrip();
    await comment(manager, trip);
    await company.import(setting('manager', { employee: codes.head }));
    await comment(employee, trip, 'Two buyers');
    expect(outcome(await tryToComment(manager, trip, 'And?'))).toBe('404 notFound');
    expect([
      (await commentMail(company, 'manager')).length,
      (await commentMail(company, 'head')).length,
    ]).toEqual([0, 1]);
  });
});
