/** How typed words find things: in lists and inboxes, pickers and the indicator library. */
import { unique } from './collections';

/** Letters whose stroke is not an accent that Unicode can take off. */
const plainLetters: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss' };

/**
 * Text without case, accents, full-width forms, apostrophes or hyphens. The server stores requests' text
 * in this form, so a change here needs a migration.
 */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’\u2010-\u2015-]/g, '')
    .replace(/[øłđıß]/g, (letter) => plainLetters[letter] ?? letter);
}

export function searchWords(query: string): string[] {
  return unique(normalizeForSearch(query).split(/[\s,、#]+/)).filter(Boolean);
}

type Texts = readonly (string | null | undefined)[];

export function searchableText(texts: Texts): string {
  return normalizeForSearch(texts.filter(Boolean).join('\n'));
}

/** Every word, in any order, must be in one of the texts or begin the request's number, as `TR-10` or `10`. */
export function matchesSearch(query: string, texts: Texts, requestNumber?: string | null): boolean {
  const words = searchWords(query);
  if (words.length === 0) return true;
  const text = searchableText(texts);
  const number = normalizeForSearch(requestNumber ?? '');
  const serial = number.replace(/\D/g, '');
  return words.every((word) => text.includes(word) || number.startsWith(word) || serial.startsWith(word));
}

/** Whether the query spells that whole name, however it is spaced: `hongkong` spells Hong Kong. */
export function spellsName(query: string, name: string | null | undefined): boolean {
  const [typed, spelled] = [query, name ?? ''].map((text) => normalizeForSearch(text).replace(/\s/g, ''));
  return typed !== '' && typed === spelled;
}

const han = /[\u3400-\u9fff]/;
const separators = /[^0-9a-z\u00c0-\u1fff\u3040-\ud7ff]+/;

/** A Chinese name may stand anywhere. Any other must be whole words, so that Xiangyang does not name Xi'an. */
function placeOfName(words: readonly string[], name: string): number {
  const sought = normalizeForSearch(name).split(separators).join('');
  const text = words.join('');
  // 北京市 in a list is the 北京 of 北京朝阳.
  if (han.test(sought)) return sought.length > 1 ? text.indexOf(sought.replace(/(..)市$/, '$1')) : -1;
  const starts = words.map((_, index) => words.slice(0, index).join('').length);
  const edges = new Set([...starts, text.length]);
  return starts.find((at) => sought && text.startsWith(sought, at) && edges.has(at + sought.length)) ?? -1;
}

/** The choices whose whole name is within what was typed, as Beijing is in `Beijing, China`. The earliest comes first. */
export function choicesNamedIn<Choice>(
  typed: string,
  choices: readonly Choice[],
  namesOf: (choice: Choice) => Texts,
): Choice[] {
  const words = normalizeForSearch(typed)
    .replace(/[\u3400-\u9fff]+/g, ' $& ')
    .split(separators)
    .filter(Boolean);
  if (words.length === 0) return [];
  const found = choices.flatMap((choice) =>
    namesOf(choice).map((name) => ({
      choice,
      at: placeOfName(words, name ?? ''),
      length: name?.length ?? 0,
    })),
  );
  const named = found.filter(({ at }) => at >= 0).sort((a, b) => a.at - b.at || b.length - a.length);
  return unique(named.map(({ choice }) => choice));
}

/** The choices that a query finds by any of their names, one that it spells in full first, and those that it names last. */
export function searchChoices<Choice>(
  query: string,
  choices: readonly Choice[],
  namesOf: (choice: Choice) => Texts,
): Choice[] {
  const isSpelled = (choice: Choice): boolean => namesOf(choice).some((name) => spellsName(query, name));
  const isFound = (choice: Choice): boolean =>
    matchesSearch(
      query,
      namesOf(choice).flatMap((name) => [name, name?.replace(/\s/g, '')]),
    );
  return unique([
    ...choices.filter(isSpelled),
    ...choices.filter(isFound),
    ...choicesNamedIn(query, choices, namesOf),
  ]);
}
