import { randomUUID } from 'node:crypto';
import type { FileRef } from '@expense-approval/core/contracts/requests';
import { newStorageId, readStoredFile, removeStoredFile, writeStoredFile } from '../../storage/file-store';
import { insertFile, selectOwnFile, selectReadableFile } from '../../storage/files';
import { sha256 } from '../accounts/secrets';
import { type Actor, type Backend, reading, writing } from '../backend';
import { invalid, notFound } from '../refusal';
import { acceptContent, thumbnailOf } from './content';

type Person = Pick<Actor, 'id' | 'orgId'>;

/** Sending the same file under the same id again changes nothing and gets the same answer. */
export async function storeFile(
  backend: Backend,
  owner: Person,
  { id = randomUUID(), bytes: uploaded }: { id?: string; bytes: Buffer },
): Promise<FileRef> {
  const { mime, bytes } = await acceptContent(uploaded);
  const reference = { id, ownerId: owner.id, mime, sizeBytes: bytes.length };
  const file = { ...reference, storageId: newStorageId(), sha256: sha256(bytes), createdAt: backend.now() };

  // The bytes go first and stay if the insert throws: a lost connection may still have committed it.
  await writeStoredFile(backend.dataFolder, file.storageId, bytes);
  const [inserted] = await writing(backend, owner, (scope) => insertFile(scope, file));
  if (inserted) return reference;

  await removeStoredFile(backend.dataFolder, file.storageId);
  const first = await reading(backend, owner, (scope) => selectOwnFile(scope, owner.id, id));
  if (first?.sha256 !== file.sha256) throw invalid([{ path: 'id', code: 'repeated' }]);
  return reference;
}

export interface OpenFile {
  /** Differs whenever the content would. */
  tag: string;
  mime: string;
  read: () => Promise<Buffer>;
}

export async function openFile(
  backend: Backend,
  reader: Person,
  id: string,
  size?: 'thumb',
): Promise<OpenFile> {
  const [file] = await reading(backend, reader, (scope) =>
    selectReadableFile(scope, { id, readerId: reader.id }),
  );
  if (!file) throw notFound();
  const reduced = size === 'thumb' && file.mime.startsWith('image/');
  return {
    tag: reduced ? `${file.sha256}-thumb` : file.sha256,
    mime: reduced ? 'image/jpeg' : file.mime,
    async read() {
      const bytes = await readStoredFile(backend.dataFolder, file.storageId);
      return reduced ? thumbnailOf(bytes) : bytes;
    },
  };
}
