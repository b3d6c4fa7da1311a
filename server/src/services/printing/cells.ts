import type { Cell, TextStyle } from '../../printing/printout';

type Text = string | null | undefined | false;

/** Empty texts are left out. */
const inStyle =
  (style: TextStyle) =>
  (...texts: Text[]): Cell =>
    texts.flatMap((text) => (text ? { text, style } : []));

export const body = inStyle('body');
export const strong = inStyle('strong');
export const note = inStyle('note');
export const warning = inStyle('warning');

export const amountColumn = { width: 108, align: 'right' } as const;

export function inOneLine(...texts: Text[]): string {
  return texts.filter(Boolean).join(' · ');
}
