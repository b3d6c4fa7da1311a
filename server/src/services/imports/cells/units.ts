/** What a title, a header or a cell says that its numbers are in. */
import { splitCurrencySigns } from '@expense-approval/core/currency-signs';
import { folded } from '../spelling';

/** What a column's values are. An indicator's depend on the indicator in the row. */
export type Measure = 'money' | 'rate' | 'days' | 'indicator' | 'time';

export interface Unit {
  /** As it was written. */
  text: string;
  /** 10,000 for 万元. */
  scale: number;
  of?: 'currency' | 'percent' | 'days' | 'hours' | 'count';
  /** Those that its sign can stand for. */
  currencies?: string[];
}

/** Longest first, since 百万 holds 万. */
const scales: [RegExp, number][] = [
  [/十亿|\bbillions?\b|\bbn\b/, 1e9],
  [/[亿億]/, 1e8],
  [/千[万萬]/, 1e7],
  [/百[万萬]|\bmillions?\b|\bmn?\b/, 1e6],
  [/[万萬]|\bten thousands?\b/, 1e4],
  [/千|\bthousands?\b|\bk\b|'?000s?/, 1e3],
];

const quantities: [RegExp, Unit['of']][] = [
  [/^(?:%|percent|百分比)$/, 'percent'],
  [/^(?:(?:working |work)?days?|天数?|(?:工作)?日)(?: ?(?:\/|per ) ?(?:year|年))?$/, 'days'],
  [/^(?:hours?|hrs?|h|小时|工时)$/, 'hours'],
  [/^(?:count|people|units?|times|points|人次?|[个件次台家倍])$/, 'count'],
];

/** Words that say nothing about the size of a value. */
const asides =
  /\b(?:required|optional|all|in|of|units?:)(?![a-z])|[必选]填项?|单位:?|[含不]+税|税前|(?:\/ ?|per |每)(?:night|day|trip|person|month|[晚天次人月])|[ymd]+(?:[-/][ymd]+)+(?: h+:m+)?|[:,]/g;

/** Undefined where the text is not wholly understood. */
export function unitOf(text: string): Unit | undefined {
  const words = folded(text).replace(asides, ' ');
  const [pattern, scale] = scales.find(([each]) => each.test(words)) ?? ['', 1];
  const rest = words
    .replace(pattern, ' ')
    .trim()
    .replace(/^人民币 ?元$|^yuan$/, 'CNY');
  if (rest === '') return { text, scale };
  const of = quantities.find(([each]) => each.test(rest))?.[1];
  if (of) return { text, scale, of };
  const { number, currencies } = splitCurrencySigns(rest);
  return currencies && number === '' ? { text, scale, of: 'currency', currencies } : undefined;
}

export function saysSomething(unit: Unit | undefined): unit is Unit {
  return unit !== undefined && (unit.scale !== 1 || unit.of !== undefined);
}

const phrasesInTitle = [
  /[([【]([^)\]】]+)/g,
  /(?:单位|币种|\bunits?\b|\bcurrency\b|\bin\b):? ?([^ )\]】,;]+)/gi,
  /([十百千万萬亿億]+[美港欧日]?元|\b(?:thousands|millions|billions)\b)/gi,
];

/** The unit in a line above a table, such as `单位：万元` or `Revenue (USD thousands)`. */
export function unitInTitle(title: string): Unit | undefined {
  const text = title.normalize('NFKC');
  const phrases = phrasesInTitle.flatMap((pattern) =>
    Array.from(text.matchAll(pattern), ([, phrase = '']) => phrase.trim()),
  );
  const units = phrases.map(unitOf).filter(saysSomething);
  const unit = units.find(({ scale }) => scale !== 1) ?? units[0];
  return unit && { ...units.find(({ currencies }) => currencies), ...unit };
}

/** The sign beside a number. */
export function unitInCell(text: string): Unit | undefined {
  const narrow = text.normalize('NFKC').replace(/[()]/g, '').replace('−', '-');
  if (narrow.endsWith('%')) return { text, scale: 1, of: 'percent' };
  const { currencies } = splitCurrencySigns(narrow);
  return currencies && { text, scale: 1, of: 'currency', currencies };
}
