import chardet from 'chardet';
import Papa from 'papaparse';
import { UnreadableFile } from './unreadable-file';

/** What spreadsheets write. Left to choose among all that it knows, chardet misreads short Chinese files. */
const likelyEncodings = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'GB18030'];
const sampleBytes = 64 * 1024;

function likelyEncoding(bytes: Buffer): string {
  // ASCII is the same in every candidate, so the sample starts where it ends.
  const start = Math.max(
    0,
    bytes.findIndex((byte) => byte > 0x7f),
  );
  const ranked = chardet.analyse(bytes.subarray(start, start + sampleBytes));
  return ranked.find(({ name }) => likelyEncodings.includes(name))?.name ?? 'UTF-8';
}

function decode(bytes: Buffer, encoding: string): string {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new UnreadableFile(
      `It is not valid ${encoding} text. Save it as CSV UTF-8, or name its encoding with --encoding`,
    );
  }
}

export function readCsv(
  bytes: Buffer,
  encoding = likelyEncoding(bytes),
): { rows: string[][]; encoding: string } {
  const text = decode(bytes, encoding).replace(/\r\n?/g, '\n');
  // Blank rows mislead the guess, but the second pass keeps them so that row numbers stay true.
  const { meta } = Papa.parse(text, {
    preview: 50,
    skipEmptyLines: 'greedy',
    delimitersToGuess: [',', ';', '\t'],
  });
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: meta.delimiter, newline: '\n' });
  const [error] = errors;
  if (error)
    throw new UnreadableFile('A quotation mark is not closed where its cell ends', (error.row ?? 0) + 1);
  return { rows: data, encoding };
}
