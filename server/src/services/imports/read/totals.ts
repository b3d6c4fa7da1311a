import { bare, folded } from '../spelling';

const totalsLabel =
  /^(?:grand ?|sub-? ?)?totals?(?![a-z ]*[a-z])|^sum$|^[合总總小共] *[计計]|^汇总$|^共 ?\d+ ?[人条项行个]|. (?:total|汇总|合计|小计)$/;

/** A row that sums others up: it opens with a word for that, and the rest is figures. */
export function isTotalsRow(cells: readonly string[]): boolean {
  const label = cells.find(Boolean) ?? '';
  if (!totalsLabel.test(folded(label))) return false;
  const words = cells.filter((cell) => cell !== label).map(bare);
  return words.every((word) => /^(?:\d+(?:[人元天条项个]|people|rows|days)?)?$/.test(word));
}
