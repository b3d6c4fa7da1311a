/** Matching words in text whose spaces, accents and look-alike letters OCR cannot be trusted with. */

export function fold(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/(?<=[a-z])0(?![\d%])/g, 'o')
    .replace(/(?<=[a-z])[1!|](?![\d%])|[ił]/g, 'l')
    .replace(/rn/g, 'm')
    .replace(/\P{L}/gu, '');
}

/**
 * Matches folded text that has one of these space-separated words.
 * `^word` must start it, `word$` must end it, and `one*two` has anything between.
 */
export function anyOf(list: string): RegExp {
  const patterns = list
    .trim()
    .split(/\s+/)
    .map((word) => word.replace(/[^^$*]+/g, fold).replaceAll('*', '.*'));
  return new RegExp(patterns.join('|'), 'u');
}
