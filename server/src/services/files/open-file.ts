import { limits } from '@expense-approval/core/limits';
import { readStoredFile } from '../../storage/files/file-store';
import type { Actor, Backend } from '../backend';
import { notFound } from '../refusal';
import { isPicture, thumbnailOf, thumbnailPixels } from './content';
import { findReadableFile } from './access';
import { drawPage } from './documents';

export interface OpenFile {
  /** Differs whenever the content would. */
  tag: string;
  mime: string;
  read: () => Promise<Buffer>;
}

export interface FileView {
  size?: 'thumb';
  /** From 1. Without it, a document comes as it was uploaded. */
  page?: number;
}

export async function openFile(
  backend: Backend,
  reader: Actor,
  id: string,
  { size, page }: FileView = {},
): Promise<OpenFile> {
  const found = await findReadableFile(backend, reader, id);
  const { mime, sha256, storageId } = found.file;
  const read = (): Promise<Buffer> => readStoredFile(backend.dataFolder, storageId);
  if (isPicture(mime)) {
    if (page !== undefined && page > 1) throw notFound();
    return size
      ? { tag: `${sha256}-thumb`, mime: 'image/jpeg', read: () => read().then(thumbnailOf) }
      : { tag: sha256, mime, read };
  }
  if (page === undefined) return { tag: sha256, mime, read };
  const longerSide = size ? thumbnailPixels : limits.imagePixels;
  return {
    tag: `${sha256}-${page}-${longerSide}`,
    mime: 'image/jpeg',
    read: async () => drawPage(backend, { mime, bytes: await read(), page, longerSide }),
  };
}
