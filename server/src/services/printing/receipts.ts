/** A claim's receipt files, numbered as its printed form and a batch's zip both name them. */
import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import { fileIdsOf } from '@expense-approval/core/rules/receipts/attachments';
import sharp from 'sharp';
import { readStoredFile } from '../../storage/files/file-store';
import { type FileRow, selectFiles } from '../../storage/files/files';
import { type Actor, type Backend, reading } from '../backend';
import { isPicture } from '../files/content';
import { countPages, drawPage } from '../files/documents';
import { Refusal } from '../refusal';

export interface Receipt extends Pick<FileRow, 'id' | 'mime' | 'storageId'> {
  /** From 1, in the order of the lines. */
  position: number;
  pages: number;
}

/** In pixels. It prints an invoice at 200 to the inch. */
const longerSide = 1400;

/** Before 0.3.0, a locked or damaged PDF was accepted. */
function unlessUnopenable<Result>(opening: Promise<Result>): Promise<Result | null> {
  return opening.catch((error: unknown) => (error instanceof Refusal ? null : Promise.reject(error)));
}

async function pagesOf(backend: Backend, { mime, storageId, pages }: FileRow): Promise<number> {
  if (pages !== null || isPicture(mime)) return pages ?? 1;
  const bytes = await readStoredFile(backend.dataFolder, storageId);
  return (await unlessUnopenable(countPages(backend, { mime, bytes }))) ?? 1;
}

/** `request` is the reader's own view of it, and so names only files that they may open. */
export async function receiptsOf(backend: Backend, reader: Actor, request: AnyRequest): Promise<Receipt[]> {
  const ids = request.type === 'expense' ? fileIdsOf({ type: 'expense', fields: request }) : [];
  const files = ids.length > 0 ? await reading(backend, reader, (scope) => selectFiles(scope, ids)) : [];
  const receipts: Receipt[] = [];
  for (const file of files.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)))
    receipts.push({ ...file, position: receipts.length + 1, pages: await pagesOf(backend, file) });
  return receipts;
}

/** Null for a page that cannot be drawn. */
export async function jpegOf(
  backend: Backend,
  { mime, storageId }: Receipt,
  page: number,
): Promise<Buffer | null> {
  const bytes = await readStoredFile(backend.dataFolder, storageId);
  if (mime === 'image/jpeg') return bytes;
  if (isPicture(mime)) return sharp(bytes).flatten({ background: 'white' }).jpeg({ quality: 90 }).toBuffer();
  return unlessUnopenable(drawPage(backend, { mime, bytes, page, longerSide }));
}
