/** Turns a file's bytes into text. A short file can be valid in several encodings, so the readings are compared. */
import chardet from 'chardet';
import { UnreadableFile } from './unreadable-file';

export interface Decoded {
  text: string;
  encoding: string;
}

const advice = 'Save it as CSV UTF-8, or name its encoding with --encoding';
const sampleBytes = 1024;

/** What Western text does not have, and Chinese read as windows-1252 does. */
const notWestern = [
  /[^\p{ASCII}À-ÖØ-öø-ÿŠšŽžŒœ‘’“”–—…´£€¥\u00A0]/u,
  // A word of accented letters alone, or three in a row.
  /(?<!\p{L})[À-ÿ]{2,}(?!\p{L})|\P{ASCII}{3}/u,
  // A capital inside a word.
  /[a-zß-ÿ][À-Þ]|[A-Z][À-Þ][ß-ÿ]|[ß-ÿ][A-Z]/,
];
/** Read as GBK, Müller is M黮ler. Chinese has words that no small letter touches, and words of two characters. */
const chineseWord = /(?<![a-z\P{ASCII}])\P{ASCII}+(?![a-z\P{ASCII}])|\P{ASCII}{2}(?![a-z\P{ASCII}])/u;
/** Read as UTF-8, 谢伟 is лΰ: some Chinese names in GBK pass for a few letters of other alphabets. */
const commonGbkWord = /(?<![A-Za-z](?=[\xC3-\xC5]))(?:[\xC2-\xD7][\xA1-\xBF]){2,}(?![a-z])/g;

function decode(bytes: Buffer, encoding: string): Decoded | undefined {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    // In one piece, Node 20 takes windows-1252 for Latin-1, which has no ’ or €.
    return { text: decoder.decode(bytes, { stream: true }) + decoder.decode(), encoding };
  } catch {
    return undefined;
  }
}

function holdsOnlyGbkWords(bytes: Buffer): boolean {
  const raw = bytes.toString('latin1');
  const rest = raw.replace(commonGbkWord, '');
  return rest !== raw && !/\P{ASCII}/u.test(rest);
}

function isDamagedUtf8(bytes: Buffer): boolean {
  const text = bytes.toString();
  const count = (pattern: RegExp): number => text.length - text.replace(pattern, '').length;
  return text.startsWith('\uFEFF') || count(/\p{sc=Han}+/gu) > 3 * count(/\uFFFD+/g);
}

/** The readings that look like what a person wrote, in the encodings that spreadsheets save. */
function likelyReadings(bytes: Buffer): (Decoded | undefined)[] {
  const guess = chardet.detect(bytes.subarray(0, sampleBytes));
  if (guess?.startsWith('UTF-16')) return [decode(bytes, guess)];
  const unicode = decode(bytes, 'UTF-8');
  if (unicode && !holdsOnlyGbkWords(bytes)) return [unicode];
  if (isDamagedUtf8(bytes)) return [];
  const chinese = decode(bytes, 'GB18030');
  const western = decode(bytes, 'windows-1252');
  return [
    chinese && chineseWord.test(chinese.text) ? chinese : undefined,
    western && !notWestern.some((sign) => sign.test(western.text)) ? western : undefined,
  ];
}

function firstForeignWord({ text, encoding }: Decoded): string {
  return `${/[a-z]{0,20}\P{ASCII}[\p{L}’]{0,20}/iu.exec(text)?.[0]} (${encoding})`;
}

export function readText(bytes: Buffer, encoding?: string): Decoded {
  const readings = encoding ? [decode(bytes, encoding)] : likelyReadings(bytes);
  const [first, second] = readings.filter((reading) => reading !== undefined);
  if (!first)
    throw new UnreadableFile(`It is not valid ${encoding ?? 'UTF-8, GBK or Western'} text. ${advice}`);
  if (second)
    throw new UnreadableFile(
      `Its encoding is unclear: it may say ${firstForeignWord(first)} or ${firstForeignWord(second)}. ${advice}`,
    );
  return first;
}
