/** Every amount on a receipt, with what its label makes it. */
import type { Fragment } from '../page';
import { type Role, roleOf } from './amount-labels';
import { type Amount, amountsIn } from './amounts';
import { type Row, cellAt, cellsAbove } from './rows';
import { anyOf, fold } from './words';

export interface Entry {
  cents: number;
  role: Role | undefined;
  row: number;
  /** Its label is over it or is shared with other amounts, as in a table, and so says less. */
  inTable: boolean;
  /** It has decimals or a currency sign. */
  isMoney: boolean;
}

const itemHeadings = anyOf(
  'qty quantity description ^item unitprice menge bezeichnung anzahl 数量 數量 单价 品名 名称 项目',
);
const sentenceLength = 60;
const phoneNumberLength = 7;
/** A slip may print what the total would be with each of several tips. */
const suggestedTip = /\b(1[0-9]|2[0-9]|30)(\.0+)? ?%.*\d[.,]\d\d.*\d[.,]\d\d/;

function hasWords(text: string): boolean {
  return /\p{L}{3}|\p{Script=Han}/u.test(
    text.replace(/\b(RM|MYR|RMB|CNY|EUR|USD|GBP|HKD|CHF|SEK|CAD)\b|元/gi, ''),
  );
}

/** The label of an amount that has none on its own row: the heading over it, or a lone label on the row before. */
function labelAbove(rows: Row[], index: number, cell: Fragment): string {
  const previous = rows[index - 1];
  if (!previous || amountsIn(previous.text).some(({ isMoney }) => isMoney)) return '';
  if (itemHeadings.test(fold(previous.text))) return '';
  return previous.cells.length === 1
    ? previous.text
    : (cellsAbove(rows, index, cell, 2).find(({ text }) => roleOf(text))?.text ?? '');
}

/** Beside a price, a bare number is a count. */
function pricesIn(text: string): Amount[] {
  const amounts = amountsIn(text);
  const money = amounts.filter(({ isMoney }) => isMoney);
  return money.length > 0
    ? money
    : amounts
        .filter(
          ({ start, end }) => end - start < phoneNumberLength && !/^[:/-]?\d|^\p{L}/u.test(text.slice(end)),
        )
        .slice(-1);
}

function entriesOn(rows: Row[], row: Row, index: number): Entry[] {
  const { text } = row;
  const prices = pricesIn(text);
  const isTipAdvice = suggestedTip.test(text) && /tip|gratuity/i.test(text);
  const groups: { label: string; amounts: Amount[] }[] = [];
  prices.forEach((amount, position) => {
    const label = text.slice(prices[position - 1]?.end ?? 0, amount.start);
    const group = groups.at(-1);
    if (group && !hasWords(label)) group.amounts.push(amount);
    else groups.push({ label, amounts: [amount] });
  });
  return groups.flatMap(({ label, amounts }) =>
    amounts.map(({ cents, isMoney, start }) => {
      const ownCell = label.split('  ').findLast(hasWords) ?? '';
      const beside =
        label.length > sentenceLength
          ? roleOf(ownCell.slice(-sentenceLength / 2))
          : (roleOf(ownCell) ?? roleOf(label));
      const above = hasWords(label) ? undefined : roleOf(labelAbove(rows, index, cellAt(row, start)));
      const shared = new Set(amounts.map((amount) => amount.cents).filter(Boolean)).size > 1;
      return {
        cents,
        isMoney,
        row: index,
        role: isTipAdvice ? 'other' : (beside ?? above),
        inTable: shared || above !== undefined,
      };
    }),
  );
}

export function entriesOf(rows: Row[]): Entry[] {
  const entries = rows.flatMap((row, index) => entriesOn(rows, row, index));
  // OCR takes a dot-matrix ¥ for a figure, so 436.00 under ¥36.00 is that amount again.
  const inYuan = rows.flatMap(({ text }) => amountsIn(text).filter(({ start }) => text[start - 1] === '¥'));
  const isAnother = (cents: number, row: number): boolean =>
    inYuan.some((amount) => amount.cents === cents) && !rows[row]?.text.includes('¥');
  return entries.map((entry) => {
    const cents = Number(String(entry.cents).slice(1));
    return entry.role === 'finalTotal' && cents >= 1000 && isAnother(cents, entry.row)
      ? { ...entry, cents }
      : entry;
  });
}
