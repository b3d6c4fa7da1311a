import { TZDate } from '@date-fns/tz';
import type { Day } from '@expense-approval/core/calendar';
import { daySchema } from '@expense-approval/core/contracts/primitives';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import { type CellReader, Unreadable } from './readers';
import { folded } from '../spelling';

const dayFormats = ['y/M/d', 'y年M月d日', 'yyyyMMdd', 'd/M/y', 'M/d/y', 'd/MMMM/y', 'MMMM/d/y', 'd/MMM/yy'];
const monthFormats = ['y/M', 'y年M月', 'yyyyMM', 'M/y', 'MMMM/y', 'MMM/yy'];
/** Two digits stand for a year only beside a month's name, as Excel writes it, and then for 20xx. */
const midCentury = new Date(2050, 0);

/** Every day that the text can mean. A year of two digits in `y` falls outside the days we take. */
function readings(cell: string, formats: readonly string[]): Day[] {
  const text = folded(cell)
    .replace(/ ?([年月日]) ?/g, '$1')
    .replace(/[-./, ]+/g, '/');
  const days = formats
    // Without separators, only the full length says where the month ends.
    .filter((format) => !format.startsWith('yyyy') || format.length === text.length)
    .filter((format) => !format.endsWith('/yy') || /\/\d\d$/.test(text))
    .map((format) => parse(text, format, midCentury))
    .filter((date) => isValid(date))
    .map((date) => lightFormat(date, 'yyyy-MM-dd'));
  return [...new Set(days)].filter((day) => daySchema.safeParse(day).success);
}

const midnight = /[ T](?:0?0:00(?::00(?:\.0+)?)?|12:00(?::00)? ?AM)$/i;

export const day: CellReader<Day> = (cell) => {
  const [first, second] = readings(cell.replace(midnight, ''), dayFormats);
  if (second) return new Unreadable(`may be ${first} or ${second}; write the year first`);
  if (/^[34]\d{4}(?:\.\d+)?$/.test(cell))
    return new Unreadable("is a spreadsheet's number for a date; format the column as dates");
  return first ?? new Unreadable('is not a date with a four-digit year, such as 2027-03-01');
};

const notAMonth = new Unreadable('is not a month with a four-digit year, such as 2027-03');

/** A spreadsheet turns a typed month into its first day, so that day stands for the month. */
export const month: CellReader<string> = (cell) => {
  if (/^\d{4}\.1$/.test(cell))
    return new Unreadable('may be January, or October with its zero dropped by a spreadsheet; write 2027-01');
  const first = readings(cell, monthFormats)[0] ?? day(cell);
  return typeof first === 'string' && first.endsWith('-01') ? first.slice(0, 7) : notAMonth;
};

const quarterPatterns = [
  /^(?<year>\d{4})[-/ 年]*q(?<quarter>[1-4])$/,
  /^q(?<quarter>[1-4])[-/ ]*(?<year>\d{4})$/,
  /^(?<year>\d{4}) ?年? ?第?(?<quarter>[1-4一二三四])季度?$/,
];

export const period: CellReader<string> = (cell) => {
  const text = folded(cell);
  const { year, quarter } =
    [/^(?<year>\d{4})(?:年度?)?$/, ...quarterPatterns].map((pattern) => pattern.exec(text)).find(Boolean)
      ?.groups ?? {};
  if (year && daySchema.safeParse(`${year}-01-01`).success)
    return quarter ? `${year}-Q${'一二三四'.indexOf(quarter) + 1 || quarter}` : year;
  const asMonth = month(cell);
  return asMonth === notAMonth ? new Unreadable('is not a period such as 2027-03, 2027-Q1 or 2027') : asMonth;
};

/** A time as it was written, which is the organisation's unless it carries an offset. */
export interface WrittenTime {
  local: string;
  offset: string | null;
}

const withTime =
  /^(?<date>.+?)(?:,? |t| ?(?<before>[上下]午) ?)(?<hours>[01]?\d|2[0-3])(?<minutes>:[0-5]\d)(?<seconds>:[0-5]\d)?(?:\.\d+)? ?(?<after>[ap]\.?m\.?|[上下]午)? ?(?<offset>z|[+-](?:0\d|1[0-4]):?[0-5]\d)?$/;

const readTime: CellReader<WrittenTime> = (cell) => {
  const parts = withTime.exec(folded(cell))?.groups ?? {};
  const { date = cell, hours = '0', minutes = ':00', seconds = ':00', offset } = parts;
  const on = day(date);
  if (on instanceof Unreadable) return on;
  const half = parts.before ?? parts.after;
  const isAfternoon = /^[p下]/.test(half ?? '');
  if (half && !isAfternoon && Number(hours) > 12) return new Unreadable('is not a time of day');
  const hour = half ? (Number(hours) % 12) + (isAfternoon ? 12 : 0) : Number(hours);
  return {
    local: `${on}T${String(hour).padStart(2, '0')}${minutes}${seconds}`,
    offset: offset?.toUpperCase() ?? null,
  };
};

export const time: CellReader<WrittenTime> = Object.assign(readTime, { measure: 'time' as const });

export function momentOf({ local, offset }: WrittenTime, timeZone: string): Date {
  if (offset) return parseISO(local + offset);
  const [year = 0, month = 1, date = 1, hours = 0, minutes = 0, seconds = 0] = local.split(/\D/).map(Number);
  return new Date(+new TZDate(year, month - 1, date, hours, minutes, seconds, timeZone));
}
