import { describe, expect, vi } from 'vitest';
import { leaving, outcome } from '../requests/fixtures';
import { tally, test, times } from './fixtures';

const another = (code: string) => String((Number(code) + 1) % 1e6).padStart(6, '0');

describe('an emailed code', () => {
  test('signs in once, even when sent several times at once', async ({ company, signIn }) => {
    const code = await signIn.code('manager');
    const answers = await times(4, () => signIn.verify('manager', code));
    expect(tally(answers.map(outcome))).toEqual({ 200: 1, '401 expiredCode': 3 });
    const { token } = answers.find(({ status }) => status === 200).body;
    expect((await company.clientWith(token).get('/me')).employee.name).toBe('Zhou Min 周敏');
  });

  test('lasts ten minutes', async ({ signIn, wait }) => {
    const codes = { manager: await signIn.code('manager'), head: await signIn.code('head') };
    await wait(9);
    expect(outcome(await signIn.verify('manager', codes.manager))).toBe('200');
    await wait(1);
    expect(outcome(await signIn.verify('head', codes.head))).toBe('401 expiredCode');
  });

  test('still works at the fifth try', async ({ signIn }) => {
    const code = await signIn.code('manager');
    await times(4, () => signIn.verify('manager', another(code)));
    expect(outcome(await signIn.verify('manager', code))).toBe('200');
  });

  test('allows five tries in all, over both its uses and however they arrive', async ({ signIn }) => {
    const code = await signIn.code('manager');
    const answers = await times(12, (index) =>
      index % 2
        ? signIn.verify('manager', another(code))
        : signIn.reset('manager', another(code), 'new-pass-1'),
    );
    expect(tally(answers.map(outcome))).toEqual({ '401 wrongCode': 5, '401 expiredCode': 7 });
    expect(outcome(await signIn.verify('manager', code))).toBe('401 expiredCode');
  });

  test('is replaced by the next, which can be asked for after a minute', async ({ signIn, wait }) => {
    const first = await signIn.code('manager');
    const early = await signIn.askForCode('manager');
    expect(outcome(early)).toBe('429 tooManyRequests');
    expect(early.body.retryAfterSeconds).toBeLessThanOrEqual(60);
    await wait(1);
    const second = await signIn.code('manager');
    expect(outcome(await signIn.verify('manager', first))).toBe('401 wrongCode');
    expect(outcome(await signIn.verify('manager', second))).toBe('200');
  });

  test('can be asked for ten times a day', async ({ signIn, wait }) => {
    for (let count = 0; count < 10; count++) {
      expect(outcome(await signIn.askForCode('manager'))).toBe('202');
      await wait(60);
    }
    await wait(13 * 60);
    expect(outcome(await signIn.askForCode('manager'))).toBe('429 tooManyRequests');
    await wait(60);
    expect(outcome(await signIn.askForCode('manager'))).toBe('202');
  });

  test('gets the same answers for a stranger and a leaver, who are sent nothing', async ({
    company,
    signIn,
  }) => {
    for (const who of ['stranger', 'leaver', 'manager']) {
      const before = await signIn.verify(who, '000000');
      const asked = [await signIn.askForCode(who), await signIn.askForCode(who)];
      expect(await company.mailTo(who)).toHaveLength(who === 'manager' ? 1 : 0);
      const guesses = await times(6, () => signIn.verify(who, '000000'));
      expect([before, ...asked].map(outcome)).toEqual(['401 expiredCode', '202', '429 tooManyRequests']);
      expect(tally(guesses.map(outcome))).toEqual({ '401 wrongCode': 5, '401 expiredCode': 1 });
    }
  });

  test('is no use to someone who has left since', async ({ company, signIn }) => {
    const code = await signIn.code('manager');
    await company.import(leaving('manager'));
    expect(outcome(await signIn.verify('manager', code))).toBe('401 wrongCode');
  });

  test('comes in the language of the sign-in screen', async ({ company, signIn }) => {
    await signIn.askForCode('manager', { language: 'zh' });
    await vi.waitFor(
      async () => expect((await company.mailTo('manager'))[0].subject).toBe('你的登录验证码'),
      20_000,
    );
  });

  test('signs in during a lockout without lifting it', async ({ signIn }) => {
    await signIn.fail('employee', 5);
    expect(outcome(await signIn.verify('employee', await signIn.code('employee')))).toBe('200');
    expect(outcome(await signIn.login('employee'))).toBe('429 locked');
  });
});

describe('a reset', () => {
  test('replaces the password, clears the lockout and ends the other sessions', async ({
    company,
    employee,
    manager,
    signIn,
  }) => {
    await signIn.fail('employee', 5);
    const { token } = (await signIn.reset('employee', await signIn.code('employee'), 'new-pass-1')).body;
    expect(outcome(await signIn.login('employee'))).toBe('401 wrongPassword');
    expect(outcome(await signIn.login('employee', 'new-pass-1'))).toBe('200');
    const calls = [company.clientWith(token), employee, manager].map((client) => client.call('GET', '/me'));
    expect((await Promise.all(calls)).map(outcome)).toEqual(['200', '401 unauthenticated', '200']);
  });

  test('needs eight characters with a letter and a digit, and keeps the code until then', async ({
    signIn,
  }) => {
    const code = await signIn.code('manager');
    for (const weak of ['abcdef1', 'abcdefgh', '12345678']) {
      const { body } = await signIn.reset('manager', code, weak);
      expect(body.errors).toEqual([{ path: 'newPassword', code: 'weakPassword', limit: 8 }]);
    }
    expect(outcome(await signIn.reset('manager', code, 'abcdefg1'))).toBe('200');
    expect(outcome(await signIn.login('manager', 'abcdefg1'))).toBe('200');
  });

  test('does not take someone else’s code', async ({ signIn }) => {
    await signIn.code('employee');
    expect(outcome(await signIn.reset('employee', await signIn.code('manager'), 'new-pass-1'))).toBe(
      '401 wrongCode',
    );
    expect(outcome(await signIn.login('employee'))).toBe('200');
  });
});
