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

/** The choices that a query finds by any of their names, one that it spells in full first. */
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
  return unique([...choices.filter(isSpelled), ...choices.filter(isFound)]);
}
