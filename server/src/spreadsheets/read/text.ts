import chardet from 'chardet';
import { UnreadableFile } from './unreadable-file';

/** What spreadsheets write. Left to choose among all that it knows, chardet misreads short Chinese files. */
const spreadsheetEncodings = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'GB18030'];

function encodingOf(bytes: Buffer): string | undefined {
  return chardet.analyse(bytes).find(({ name }) => spreadsheetEncodings.includes(name))?.name;
}

export function readText(
  bytes: Buffer,
  encoding = encodingOf(bytes) ?? 'UTF-8',
): { text: string; encoding: string } {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    // In one piece, Node 20 takes windows-1252 for Latin-1, which has no ’ or €.
    return { text: decoder.decode(bytes, { stream: true }) + decoder.decode(), encoding };
  } catch {
    throw new UnreadableFile(
      `It is not valid ${encoding} text. Save it as CSV UTF-8, or name its encoding with --encoding, such as gbk or windows-1252`,
    );
  }
}
