import { limits } from '@expense-approval/core/limits';
import { isDocument, isPicture } from './file-types';
import { type ReceiptSource, pickFiles } from './pick';
import type { LocalFile, ReceiptError, SizedFile } from './types';

/** Lets the user choose files, unless they were dropped. Answers those that fit the limits, and why any others were left out. */
export async function pickReceipts(
  source: ReceiptSource | SizedFile[],
  room: number,
): Promise<{ files: LocalFile[]; errors: ReceiptError[] }> {
  const picked = Array.isArray(source) ? source : await pickFiles(source, room).catch(() => null);
  if (!picked) return { files: [], errors: ['pickerFailed'] };
  if (picked === 'denied') return { files: [], errors: ['cameraDenied'] };

  const supported = picked.filter(({ mime }) => isPicture(mime) || isDocument(mime));
  const fitting = supported.filter(({ mime, bytes }) => isPicture(mime) || bytes <= limits.pdfBytes);
  const errors: ReceiptError[] = [];
  if (fitting.length > room) errors.push('tooMany');
  if (supported.length < picked.length) errors.push('unsupported');
  if (fitting.length < supported.length) errors.push('documentTooLarge');
  return { files: fitting.slice(0, room), errors };
}
