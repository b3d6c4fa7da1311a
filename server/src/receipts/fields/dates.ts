/** The days written in a row of text, in every way that each could be read. */
import type { Day } from '@expense-approval/core/calendar';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export interface WrittenDate {
  start: number;
  end: number;
  /** One for each order that gives a real day. */
  readings: Partial<Record<DateOrder, Day>>;
  /** Its year has four digits or its month a name, so it is hardly anything but a date. */
  isPlain: boolean;
  separator?: string;
}

/** The starts of each month's names, in English and the languages of Europe, and in Malay. */
const monthNames = [
  'jan|jän|ene|gen',
  'feb|fév|fev',
  'mar|mär|mrz|maa|mrt|mac',
  'apr|avr|abr',
  'may|mai|mei|maj|mag',
  'jun|juin|giu',
  'jul|juil|lug',
  'aug|aoû|aou|ago|ogo',
  'sep|set',
  'oct|okt|ott|0ct',
  'nov|n0v',
  'dec|dez|déc|dic|dis',
];
const month = `(${monthNames.join('|')})[a-zéû]{0,7}\\.?`;
/** OCR often drops the space before a time, as in 18/01/201810:27. */
const yearEnd = String.raw`(?=\d\d?[:：]\d\d|\D|$)`;
const year = String.raw`(20\d\d|\d\d(?!:\d\d(?!\d)))`;

export function dayOf(year: number, month: number, day: number): Day | undefined {
  const date = new Date(Date.UTC(year < 100 ? 2000 + year : year, month - 1, day));
  const isReal = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isReal && date.getUTCFullYear() >= 2000 && date.getUTCFullYear() < 2100
    ? date.toISOString().slice(0, 10)
    : undefined;
}

function monthNamed(name = ''): number {
  return monthNames.findIndex((names) => names.split('|').includes(name.toLowerCase())) + 1;
}

type Parts = (string | undefined)[];
type Read = (parts: Parts) => Omit<WrittenDate, 'start' | 'end'>;

function plain(
  year: string | undefined,
  month: string | number | undefined,
  day: string | undefined,
): ReturnType<Read> {
  return { readings: { yearFirst: dayOf(Number(year), Number(month), Number(day)) }, isPlain: true };
}

const inFigures: Read = ([first = '', separator, second, third = '']) => {
  const [a, b, c] = [Number(first), Number(second), Number(third)];
  const yearFirst = third.length === 2 && first.length === 2 ? dayOf(a, b, c) : undefined;
  return {
    readings: { dayFirst: dayOf(c, b, a), monthFirst: dayOf(c, a, b), yearFirst },
    isPlain: third.length === 4,
    separator,
  };
};

/** An earlier form has first claim to a piece of text. */
const forms: [RegExp, Read][] = [
  [/(20\d\d|\d\d) ?年 ?(\d\d?) ?月 ?(\d\d?)/g, ([y, m, d]) => plain(y, m, d)],
  [
    new RegExp(
      String.raw`(?<![\d/.-]\d|\d[/.-])(20\d\d) ?[/.:-]{1,2} ?(\d\d?) ?[/.-]{1,2} ?([0-3]\d|\d)${yearEnd}`,
      'g',
    ),
    ([y, m, d]) => plain(y, m, d),
  ],
  [
    new RegExp(
      String.raw`(?<!\d)(\d\d?)(?:st|nd|rd|th|er)?[ ./-]{0,3}(?:de |of )?${month}[ .,/'’-]{0,3}(?:de )?${year}(?![ ,]+20\d\d)${yearEnd}`,
      'gi',
    ),
    ([d, m, y]) => plain(y, monthNamed(m), d),
  ],
  [
    new RegExp(
      String.raw`${month}[ ./-]{0,3}(\d\d?)(?:st|nd|rd|th)?(?:[ .,/'’-]{1,3}|(?=20\d\d))${year}${yearEnd}`,
      'gi',
    ),
    ([m, d, y]) => plain(y, monthNamed(m), d),
  ],
  [
    new RegExp(String.raw`(20\d\d)[ /-]${month}[ /-](\d\d?)(?!\d)`, 'gi'),
    ([y, m, d]) => plain(y, monthNamed(m), d),
  ],
  [new RegExp(String.raw`([0-3]\d|(?<!\d)\d) ?([/.,-]) ?(\d\d?) ?[/.,-] ?(20\d\d)`, 'g'), inFigures],
  [
    new RegExp(String.raw`(?<!\d[/.]?|\d\d\d-)(\d\d?) ?([/.-]) ?(\d\d?) ?\2 ?(\d\d)(?!\2\d)${yearEnd}`, 'g'),
    inFigures,
  ],
  [
    /(?<!\d)(20\d\d)([01]\d)([0-3]\d)(?=\d{6}(?!\d)|\D|$)/g,
    ([y, m, d]) => ({ ...plain(y, m, d), isPlain: false }),
  ],
];

/** Mends letters that OCR put for the figures of a date. */
function mended(text: string): string {
  return text
    .replace(/(?<=[年月])日(?=\d)/g, '0')
    .replace(/(?<=\d[/.-]?)[OoCQD](?=\d|[/.-]\d)|(?<![A-Za-z])[Oo](?=\d[/.-])/g, '0')
    .replace(/(?<=\d[/.-])[Il](?=\d|[/.-]\d)/g, '1');
}

export function datesIn(text: string): WrittenDate[] {
  const clean = mended(text);
  const dates: WrittenDate[] = [];
  for (const [pattern, read] of forms) {
    for (const match of clean.matchAll(pattern)) {
      const date = { start: match.index, end: match.index + match[0].length, ...read(match.slice(1)) };
      const isFree = dates.every(({ start, end }) => date.end <= start || date.start >= end);
      if (isFree && Object.values(date.readings).some(Boolean)) dates.push(date);
    }
  }
  return dates.sort((a, b) => a.start - b.start);
}

/** The first time of day in the text, as 14:05. */
export function timeIn(text: string): string | undefined {
  const [, hours, minutes, half] =
    /(?<![\d:])([01]?\d|2[0-3]) ?: ?([0-5]\d)(?::\d\d)?(?!\d) ?([ap](?=\.?m))?/i.exec(text) ?? [];
  if (!hours) return undefined;
  const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}
