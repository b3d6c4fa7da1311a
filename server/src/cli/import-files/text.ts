import chardet from 'chardet';
import { UnreadableFile } from './unreadable-file';

const advice = 'Save it as CSV UTF-8, or name its encoding with --encoding, such as gbk or windows-1252';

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

function isDamagedUtf8(bytes: Buffer): boolean {
  const count = (pattern: RegExp): number => bytes.toString().match(pattern)?.length ?? 0;
  return count(/\p{sc=Han}/gu) > 3 * count(/\uFFFD/g);
}

/** A short file can be valid in an encoding that it was not saved in. Its words then give it away. */
const looksGarbled: Record<string, (text: string, bytes: Buffer) => boolean> = {
  // Müller reads M黮ler: no Chinese word stands on its own.
  GB18030: (text, bytes) => isDamagedUtf8(bytes) || !/\p{sc=Han}{2}(?![a-z\P{ASCII}])|[是否]/u.test(text),
  // 谢伟 reads лΰ: nothing but words of mixed alphabets.
  'UTF-8': (text) =>
    /(?<![A-Za-z])[\u00A1-\u07FF]{2}/.test(text) &&
    !/[\u0800-\uFFFF]|[A-Za-z][À-ž]|[À-ž][a-z]|\p{sc=Cyrl}{3}|\p{sc=Grek}{3}|\p{sc=Arab}{3}|\p{sc=Hebr}{3}/u.test(
      text,
    ),
};

function decode(bytes: Buffer, encoding: string): string {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    // In one piece, Node 20 takes windows-1252 for Latin-1, which has no ’ or €.
    return decoder.decode(bytes, { stream: true }) + decoder.decode();
  } catch {
    throw new UnreadableFile(`It is not valid ${encoding} text. ${advice}`);
  }
}

export function readText(bytes: Buffer, named?: string): { text: string; encoding: string } {
  const encoding = named ?? likelyEncoding(bytes);
  const text = decode(bytes, encoding);
  if (!named && looksGarbled[encoding]?.(text, bytes))
    throw new UnreadableFile(`Its encoding is unclear: as ${encoding}, its words look garbled. ${advice}`);
  return { text, encoding };
}
