import { isUtf8 } from 'node:buffer';
import { detect } from 'jschardet';
import { UnreadableFile } from './unreadable-file';

export type Decoder = (bytes: Buffer) => { text: string; encoding: string };

const byteOrderMarks: Record<string, string> = { efbb: 'UTF-8', fffe: 'UTF-16LE', feff: 'UTF-16BE' };
/** What Excel saves as plain CSV in mainland China, in Taiwan and Hong Kong, and in the West. */
const codePages = ['GB18030', 'Big5', 'Windows-1252'];
/** About seven names. With fewer, the same bytes make plausible names in several code pages. */
const leastTellingBytes = 48;
const remedy = 'Save it as CSV UTF-8, or name its encoding with --encoding: gbk, big5 or windows-1252';

const markedEncoding = (bytes: Buffer): string | undefined => byteOrderMarks[bytes.toString('hex', 0, 2)];

/** Judged on the words that are not ASCII, each once: codes and addresses would pull towards English. */
function codePageOf(files: readonly Buffer[]): string | null {
  const words = new Set(
    files.flatMap((bytes) => bytes.toString('latin1').match(/[@-~]{0,20}[\x80-\xff][0-9@-\xff]*/g) ?? []),
  );
  const sample = Buffer.from([...words].join('\n'), 'latin1');
  return sample.length < leastTellingBytes ? null : detect(sample, { detectEncodings: codePages }).encoding;
}

/** Decodes files that were saved together, so that those which are not Unicode share one code page. */
export function decoderFor(files: readonly Buffer[], named?: string): Decoder {
  const others = files.filter((bytes) => !markedEncoding(bytes) && !isUtf8(bytes));
  const codePage = named ?? codePageOf(others);
  // With no other file to speak of, the name is meant for one that only passes for UTF-8.
  const otherwise = named && others.length === 0 ? named : 'UTF-8';
  return (bytes) => {
    const encoding = markedEncoding(bytes) ?? (others.includes(bytes) ? codePage : otherwise);
    if (!encoding)
      throw new UnreadableFile(`It is not UTF-8, and has too little text to tell what it is. ${remedy}`);
    const decoder = new TextDecoder(encoding, { fatal: true });
    try {
      // In one piece, Node 20 takes windows-1252 for Latin-1, which has no ’ or €.
      return { text: decoder.decode(bytes, { stream: true }) + decoder.decode(), encoding };
    } catch {
      throw new UnreadableFile(`It is not valid ${encoding} text. ${remedy}`);
    }
  };
}
