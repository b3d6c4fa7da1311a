import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import {
  consecutiveDays,
  dayIn,
  dayToLocalDate,
  localDateToDay,
  nightsBetween,
  shiftDay,
} from '../src/calendar';
import { daySchema } from '../src/contracts/primitives';
import { hotel, review } from './sample';

// Santiago's and Beirut's clocks change at midnight, Lord Howe's by half an hour, and Apia skipped a day.
describe.each([
  ['UTC', 0],
  ['Asia/Shanghai', -480],
  ['America/Los_Angeles', 480],
  ['America/Santiago', 180],
  ['Asia/Beirut', -120],
  ['Australia/Lord_Howe', -660],
  ['Pacific/Apia', -780],
  ['Pacific/Kiritimati', -840],
  ['Pacific/Pago_Pago', 660],
])('on a device in %s', (zone, januaryOffset) => {
  beforeAll(() => {
    vi.stubEnv('TZ', zone);
    expect(new Date(2027, 0, 15).getTimezoneOffset()).toBe(januaryOffset);
  });
  afterAll(() => vi.unstubAllEnvs());

  test('a day that goes through the date picker three times is still that day', () => {
    const edit = (day: string) => localDateToDay(dayToLocalDate(day));
    const year = consecutiveDays('2027-01-01', 365);
    expect(year.map((day) => edit(edit(edit(day))))).toEqual(year);
  });

  test('no day is lost or doubled across daylight saving', () => {
    const year = consecutiveDays('2027-01-01', 365);
    expect([new Set(year).size, year[59], year.at(-1)]).toEqual([365, '2027-03-01', '2027-12-31']);
    expect(year.map((day) => nightsBetween('2027-01-01', day))).toEqual([...year.keys()]);
  });

  test('days run on over leap days, and over a day that the zone itself skipped', () => {
    expect(shiftDay('2028-03-01', -1)).toBe('2028-02-29');
    expect(shiftDay('2100-02-28', 1)).toBe('2100-03-01');
    expect(shiftDay('2011-12-29', 1)).toBe('2011-12-30');
  });

  test('a stay over a clock change has the same nights', () => {
    const { findings } = review([hotel(1000, '2027-03-13', 3)], { tripId: null });
    expect(findings).toMatchObject([{ value: 333.33, from: '2027-03-13', to: '2027-03-15' }]);
  });

  test("today is the organisation's: 16:30 UTC on 22 May is 23 May in Shanghai", () => {
    const moment = new Date('2027-05-22T16:30:00Z');
    expect(dayIn('Asia/Shanghai', moment)).toBe('2027-05-23');
    expect(dayIn('America/Los_Angeles', moment)).toBe('2027-05-22');
  });
});

test.each(['2027-02-29', '2027-13-01', '2027-3-1', '2027-03-01T00:00:00Z', '0027-03-01', ''])(
  '"%s" is not a calendar day',
  (day) => expect(daySchema.safeParse(day).success).toBe(false),
);
