import { limits } from '@expense-approval/core/limits';
import { type ReceiptSource, pickFiles } from './pick';
import { type LocalFile, type ReceiptError, pdfMime } from './types';

/** Lets the user choose files. Answers those that fit the limits, and why any others were left out. */
export async function pickReceipts(
  source: ReceiptSource,
  room: number,
): Promise<{ files: LocalFile[]; errors: ReceiptError[] }> {
  const picked = await pickFiles(source, room).catch(() => null);
  if (!picked) return { files: [], errors: ['pickerFailed'] };
  if (picked === 'denied') return { files: [], errors: ['cameraDenied'] };

  const fitting = picked.filter(({ mime, bytes }) => mime !== pdfMime || bytes <= limits.pdfBytes);
  const errors: ReceiptError[] = [];
  if (fitting.length > room) errors.push('tooMany');
  if (fitting.length < picked.length) errors.push('pdfTooLarge');
  return { files: fitting.slice(0, room), errors };
}
