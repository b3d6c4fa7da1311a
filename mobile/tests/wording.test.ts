import { faultCodes, problemStatuses } from '@expense-approval/core/contracts/problem';
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { parseTypedDay } from '@/components/fields/typed-day';
import { areas } from '@/i18n/translate';
import { wordingFor } from '@/i18n/wording';
import { ApiProblem, Unreachable } from '@/services/http';

const en = wordingFor('en');
const zh = wordingFor('zh');

/** A process reads its time zone once, so each zone needs one of its own. */
function datesIn(timeZone: string) {
  const script = `
    const { wordsFor } = require('../core/src/wording/words.ts');
    const { formatDay, formatMoment } = wordsFor(require('./i18n/translate.ts').translatorFor('en'), 'en');
    console.log(JSON.stringify([formatDay('2027-03-01'), formatMoment('2027-05-22T16:30:00Z')]));`;
  const options = {
    cwd: join(__dirname, '..'),
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  } as const;
  return JSON.parse(execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], options));
}

test.each([
  ['Asia/Shanghai', '23 May 2027, 00:30'],
  ['America/Los_Angeles', '22 May 2027, 09:30'],
  ['Pacific/Kiritimati', '23 May 2027, 06:30'],
])('in %s a day stays that day, and a moment is shown in the device’s zone', (timeZone, moment) => {
  expect(datesIn(timeZone)).toEqual(['1 Mar 2027', moment]);
});

test.each([
  ['2027-03-01', '2027-03-01', '1 Mar 2027', '2027年3月1日'],
  ['2027-03-01', '2027-03-03', '1 Mar – 3 Mar 2027', '2027年3月1日 – 3月3日'],
  ['2026-12-30', '2027-01-05', '30 Dec 2026 – 5 Jan 2027', '2026年12月30日 – 2027年1月5日'],
])('%s to %s names a year once unless it changes', (start, end, english, chinese) => {
  expect([en.formatDayRange(start, end), zh.formatDayRange(start, end)]).toEqual([english, chinese]);
});

test('money has its currency and both cents, up to the largest amount', () => {
  expect(en.formatMoney(1280.5, 'CNY')).toBe('CNY\u00a01,280.50');
  expect(zh.formatMoney(9_999_999_999.99, 'USD')).toBe('USD\u00a09,999,999,999.99');
});

test('only exactly one day is singular', () => {
  expect([0.5, 1, 1.5, 4].map(en.formatDays)).toEqual(['0.5 days', '1 day', '1.5 days', '4 days']);
  expect(zh.formatDays(1)).toBe('1 天');
});

test('a name that looks like a placeholder is shown as it is', () => {
  expect(en.t('home.notification.approved', { name: '%{number} $&', number: 'TR-1' })).toBe(
    '%{number} $& approved TR-1',
  );
});

test.each([en, zh])('every fault and problem has a whole sentence in $language', (wording) => {
  const problems = Object.entries(problemStatuses).map(
    ([code, status]) => new ApiProblem({ code, status, title: '', errors: [] } as any),
  );
  const sentences = [
    ...faultCodes.map((code) => wording.describeFault({ code, limit: 2 })),
    ...[...problems, new Unreachable(true), new Unreachable(false), new Error('x')].map(
      wording.describeError,
    ),
  ];
  expect(sentences.filter((sentence) => /missing|%\{|undefined/.test(sentence))).toEqual([]);
});

test('a Chinese phrase asks for no value that its English one lacks', () => {
  const names = (phrase) => JSON.stringify(phrase).match(/%\{\w+\}/g) ?? [];
  const strays = (english, chinese, key) =>
    typeof chinese === 'string'
      ? names(chinese)
          .filter((name) => !names(english).includes(name) && name !== '%{count}')
          .map((name) => `${key} ${name}`)
      : Object.keys(chinese).flatMap((part) => strays(english[part], chinese[part], `${key}.${part}`));
  expect(Object.entries(areas).flatMap(([name, area]) => strays(area.en, area.zh, name))).toEqual([]);
});

test.each([
  ['2027-03-01', '2027-03-01'],
  [' 2027/3/1 ', '2027-03-01'],
  ['２０２７年３月１日', '2027-03-01'],
  ['20270301', '2027-03-01'],
  ['03/04/2027', null],
  ['2027-02-30', null],
  ['', null],
])('a typed %j is the day %s', (typed, day) => {
  expect(parseTypedDay(typed)).toBe(day);
});
