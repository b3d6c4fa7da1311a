/** Readers of one cell each. They are given trimmed text that is not empty. */
import { textSchema } from '@expense-approval/core/contracts/primitives';
import { splitCurrencySigns } from '@expense-approval/core/currency-signs';
import { limits } from '@expense-approval/core/limits';
import * as z from 'zod';
import { uncalculated } from '../../../spreadsheets/read/worksheet';
import { folded, spellings } from '../spelling';
import type { Measure } from './units';

/** Why a cell cannot be read, worded to follow the cell's text. */
export class Unreadable {
  constructor(readonly cause: string) {}
}

export interface CellReader<Value> {
  /** A number is multiplied by `scale`, where the file says that it is in thousands or the like. */
  (text: string, scale?: number): Value | Unreadable;
  /** Set where a unit in the file would change what the values mean. */
  measure?: Measure;
  /** The words that it takes, each with its other spellings. */
  keywords?: Record<string, string>;
}

/** What a spreadsheet shows in place of a value, which no column may take for one. */
export function spreadsheetError(cell: string): Unreadable | undefined {
  if (cell === uncalculated)
    return new Unreadable('is a formula with no result; open the file and save it again');
  const isError = /^#(?:N\/A|NAME\?|(?:REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC)!|#+)$/.test(cell);
  return isError ? new Unreadable('is a spreadsheet error, not a value') : undefined;
}

const shortText = textSchema(limits.title);
const controlCharacter = /[^\P{Cc}\s]/u;

export const text: CellReader<string> = (cell) => {
  if (cell.includes('\uFFFD')) return new Unreadable('lost characters when it was saved in another encoding');
  const { error } = shortText.safeParse(cell);
  if (!error && !controlCharacter.test(cell)) return cell.normalize('NFC').replace(/\s+/g, ' ');
  return new Unreadable(
    error?.issues[0]?.message === 'tooLong'
      ? `is longer than ${limits.title} characters`
      : 'has characters that cannot be stored',
  );
};

export const code: CellReader<string> = (cell) =>
  /^\d\.\d+E\+\d+$/i.test(cell)
    ? new Unreadable('is a long number that a spreadsheet has rounded; format the column as text')
    : text(cell.normalize('NFKC'));

const emailSchema = z.email().max(254);

export const email: CellReader<string> = (cell) =>
  emailSchema.safeParse(folded(cell)).data ?? new Unreadable('is not an email address');

/** A code, an email address or a name, looked up once every file has been read. */
export const reference: CellReader<string> = (cell) => cell;

/** A code, or a name or sign that only one currency has, such as 美元. */
export const currency: CellReader<string> = (cell) => {
  const { number, currencies: [only, other] = [] } = splitCurrencySigns(folded(cell));
  return only && !other && !number ? only : new Unreadable('is not an ISO 4217 currency code, such as CNY');
};

export const timeZone: CellReader<string> = (cell) => {
  const unknown = new Unreadable('is not a time zone name, such as Asia/Shanghai');
  // An abbreviation such as CST means different zones in different countries.
  if (!/\/|^UTC$/i.test(cell)) return unknown;
  try {
    return new Intl.DateTimeFormat('en', { timeZone: cell }).resolvedOptions().timeZone;
  } catch {
    return unknown;
  }
};

export function choice<Value extends string>(keywords: Record<Value, string>): CellReader<Value> {
  const meant = spellings(keywords);
  const unknown = new Unreadable(`is not one of ${Object.keys(keywords).join(', ')}`);
  return Object.assign((cell: string) => meant(cell) ?? unknown, { keywords });
}

/** Several choices in one cell, answered in the order of `keywords`. */
export function choices<Value extends string>(keywords: Record<Value, string>): CellReader<Value[]> {
  const meant = spellings(keywords);
  const all = Object.keys(keywords) as Value[];
  const read: CellReader<Value[]> = (cell) => {
    // A space separates too, except within a name such as "Human Resources".
    const parts = (folded(cell).match(/[^|,;/+、]+/g) ?? []).flatMap((part) =>
      meant(part) ? part : (part.match(/\S+/g) ?? []),
    );
    const chosen = parts.map(meant);
    return parts.length === 0 || chosen.includes(undefined)
      ? new Unreadable(`is not a list of ${all.join(', ')}`)
      : all.filter((value) => chosen.includes(value));
  };
  return Object.assign(read, { keywords });
}

export function yesOrNo(yes = '', no = ''): CellReader<boolean> {
  const answer = choice({ yes: `true y 1 是 ${yes}`, no: `false n 0 否 ${no}` });
  const read: CellReader<boolean> = (cell) => {
    const meant = answer(cell);
    return meant instanceof Unreadable ? meant : meant === 'yes';
  };
  return Object.assign(read, { keywords: answer.keywords });
}
