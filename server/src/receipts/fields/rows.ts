/** From scattered runs of text to the rows that a person would read. */
import type { Fragment } from '../page';

export interface Row {
  /** Its cells from left to right, two spaces apart. */
  text: string;
  cells: Fragment[];
}

const spaceBetweenHanzi = /(?<=\p{Script=Han}) (?=\p{Script=Han})/gu;

/** Full-width forms become plain ones, and labels that are spaced out, such as 合 计, are closed up. */
function tidy(text: string): string {
  return text.normalize('NFKC').replace(/\s+/g, ' ').replace(spaceBetweenHanzi, '').trim();
}

function overlap(a: Fragment, b: Fragment): number {
  return Math.min(a.right, b.right) - Math.max(a.left, b.left);
}

/** How far a fragment is from a row's line, in lines. It is measured to the nearest cell, since paper curls. */
function offsetFrom(cells: Fragment[], fragment: Fragment): number {
  if (cells.some((cell) => overlap(cell, fragment) > Math.min(cell.height, fragment.height))) return Infinity;
  const nearest = cells.reduce((a, b) => (overlap(a, fragment) >= overlap(b, fragment) ? a : b));
  return Math.abs(nearest.middle - fragment.middle) / ((nearest.height + fragment.height) / 2);
}

function rowOf(fragments: Fragment[]): Row {
  const cells: Fragment[] = [];
  for (const fragment of fragments.toSorted((a, b) => a.left - b.left)) {
    const last = cells.at(-1);
    const spacedOut =
      last &&
      /(^|\P{Script=Han})\p{Script=Han}$/u.test(last.text) &&
      /^\p{Script=Han}(\P{Script=Han}|$)/u.test(fragment.text);
    if (last && spacedOut && fragment.left - last.right < 5 * last.height) {
      cells[cells.length - 1] = { ...last, text: last.text + fragment.text, right: fragment.right };
    } else cells.push(fragment);
  }
  return { text: cells.map(({ text }) => text).join('  '), cells };
}

export function rowsOf(fragments: Fragment[]): Row[] {
  const lines: Fragment[][] = [];
  for (const found of fragments.toSorted((a, b) => a.middle - b.middle)) {
    const fragment = { ...found, text: tidy(found.text) };
    const [nearest] = lines
      .slice(-3)
      .map((cells) => ({ cells, offset: offsetFrom(cells, fragment) }))
      .sort((a, b) => a.offset - b.offset);
    if (nearest && nearest.offset < 0.55) nearest.cells.push(fragment);
    else lines.push([fragment]);
  }
  return lines.map(rowOf);
}

/** The cell that has this position of the row's text. */
export function cellAt({ cells }: Row, position: number): Fragment {
  let end = 0;
  return cells.find(({ text }) => position < (end += text.length + 2)) ?? (cells.at(-1) as Fragment);
}

/** The cells in the same column on the rows before, the nearest first. */
export function cellsAbove(rows: Row[], index: number, cell: Fragment, reach = 1): Fragment[] {
  return rows
    .slice(Math.max(0, index - reach), index)
    .reverse()
    .flatMap(({ cells }) => cells.filter((other) => overlap(other, cell) > 0));
}

export function cellBelow(rows: Row[], index: number, cell: Fragment): Fragment | undefined {
  return rows[index + 1]?.cells.find((other) => overlap(other, cell) > 0);
}
