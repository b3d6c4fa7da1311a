/** The units that a table states: above it, in its header, or in a column of their own. */
import { type Measure, type Unit, saysSomething, unitInTitle, unitOf } from '../cells/units';
import { type Place, type Remarks, quoted } from '../report';
import { spellings } from '../spelling';
import type { Heading } from './header';

/** Columns that are not stored, but say what the row's number is in. */
export const unitColumnMeant = spellings({ unit: 'units 单位 计量单位', currency: '币种 货币 币别' });

/** Why a column cannot take this unit. Currencies and indicators are checked with the organisation's records. */
export function misfit({ of, scale, text }: Unit, measure: Measure): string | undefined {
  if (measure === 'days' && (scale !== 1 || (of ?? 'days') !== 'days'))
    return `Leave is counted in days, not in ${quoted(text)}. Convert the values to days`;
  if (measure === 'money' && (of ?? 'currency') !== 'currency')
    return `This is an amount of money, so it cannot be in ${quoted(text)}`;
  if (measure === 'rate' && (scale !== 1 || (of ?? 'currency') !== 'currency'))
    return `A rate is the base currency for one unit, so it cannot be in ${quoted(text)}`;
  return undefined;
}

/** As Chinese banks quote rates. */
const perHundred = /100\s*(?:外币|单位|units?)|(?:per|每|\/)\s*(?:100(?!\d)|百)/i;

/** The unit of a whole column, if its heading or a title gives one. */
export function columnUnit(
  { key = '', note, aside = '' }: Heading,
  measure: Measure,
  titles: readonly string[],
  { place, remarks }: { place: Place; remarks: Remarks },
): Unit | undefined {
  if (measure === 'rate' && [note ?? '', aside, ...titles].some((text) => perHundred.test(text))) {
    remarks.problem(place, key, 'These rates are said to be for 100 units. Give the rate for one');
    return undefined;
  }
  const noted = note === undefined ? unitOf(aside) : unitOf(note);
  if (note !== undefined && (!noted || (measure === 'time' && saysSomething(noted)))) {
    const plainly =
      measure === 'time' ? "times in the organisation's zone, or with an offset" : 'plain values';
    remarks.problem(
      place,
      key,
      `${quoted(note)} is not a unit that the import knows. Give ${plainly}, and take it out of the header`,
    );
  }
  if (measure === 'time') return undefined;
  const [unit, ...others] = [noted, ...titles.map(unitInTitle)].filter(saysSomething);
  if (!unit) return undefined;
  const other = others.find(({ scale }) => scale !== unit.scale);
  const fault = other
    ? `It is said to be in both ${quoted(unit.text)} and ${quoted(other.text)}. Keep one`
    : misfit(unit, measure);
  if (fault) remarks.problem(place, key, fault);
  return fault ? undefined : { ...others.find(({ currencies }) => currencies), ...unit };
}
