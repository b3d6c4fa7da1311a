import { limits } from '@expense-approval/core/limits';
import { randomUUID } from 'expo-crypto';
import { type ReceiptSource, pickFiles } from './pick';
import { shrinkPicture } from './shrink';
import { type SizedFile, type Vault, pdfMime } from './types';

export type ReceiptTrouble =
  'cameraDenied' | 'libraryDenied' | 'pickerFailed' | 'tooMany' | 'pdfTooLarge' | 'unreadable' | 'notStored';

interface Capture {
  source: ReceiptSource;
  /** How many more files the field takes. */
  room: number;
  vault: Vault;
  onProgress(filesLeft: number): void;
  /** Called as each file is stored, so that a later failure loses none of the earlier ones. */
  onKept(fileId: string): void;
}

async function keep(picked: SizedFile, { vault, onKept }: Capture): Promise<ReceiptTrouble | null> {
  const isPdf = picked.mime === pdfMime;
  if (isPdf && picked.bytes > limits.pdfBytes) return 'pdfTooLarge';
  const file = isPdf ? picked : await shrinkPicture(picked).catch(() => null);
  if (!file) return 'unreadable';
  const fileId = randomUUID();
  try {
    await vault.keep(fileId, file);
  } catch {
    return 'notStored';
  }
  onKept(fileId);
  return null;
}

/** Lets the user choose files and stores each on the device. Answers what went wrong, each kind once. */
export async function captureReceipts(capture: Capture): Promise<ReceiptTrouble[]> {
  const { source, room, onProgress } = capture;
  const picked = await pickFiles(source, room).catch(() => null);
  if (!picked) return ['pickerFailed'];
  if (picked === 'denied') return [source === 'camera' ? 'cameraDenied' : 'libraryDenied'];

  const troubles = new Set<ReceiptTrouble>(picked.length > room ? ['tooMany'] : []);
  const taken = picked.slice(0, room);
  for (const [index, file] of taken.entries()) {
    onProgress(taken.length - index);
    const trouble = await keep(file, capture);
    if (trouble) troubles.add(trouble);
  }
  onProgress(0);
  return [...troubles];
}
