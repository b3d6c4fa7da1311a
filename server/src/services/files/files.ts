import { randomUUID } from 'node:crypto';
import type { FileRef } from '@expense-approval/core/contracts/requests';
import type { Scope } from '../../storage/database';
import { isDiskFull } from '../../storage/disk';
import { newStorageId, readStoredFile, removeStoredFile, writeStoredFile } from '../../storage/file-store';
import {
  type FileRow,
  insertFile,
  selectOwnFile,
  selectReadableFile,
  setFilesCheck,
} from '../../storage/files';
import { sha256 } from '../accounts/secrets';
import { type Actor, type Backend, reading, writing } from '../backend';
import { diskFull, requireDiskSpace } from '../health';
import { Refusal, invalid, notFound } from '../refusal';
import { acceptContent, thumbnailOf } from './content';
import { requireQuota } from './quota';
import { nextFileCheck } from './unused';

type Person = Pick<Actor, 'id' | 'orgId'>;

type Upload = Omit<FileRow, 'orgId'>;

/** Whether the owner has this very file under its id already. That one's time before clearing starts again. */
async function isRepeat(scope: Scope, upload: Upload): Promise<boolean> {
  const first = await selectOwnFile(scope, upload.ownerId, upload.id);
  if (first && first.sha256 !== upload.sha256) throw idTaken();
  return first !== undefined && (await setFilesCheck(scope, [upload.id], upload.checkAt)) > 0;
}

function idTaken(): Refusal {
  return invalid([{ path: 'id', code: 'repeated' }]);
}

async function writeBytes(backend: Backend, storageId: string, bytes: Buffer): Promise<void> {
  try {
    await requireDiskSpace(backend);
    await writeStoredFile(backend.dataFolder, storageId, bytes);
  } catch (error) {
    if (!(error instanceof Refusal) && !isDiskFull(error)) throw error;
    backend.log.error({ dataFolder: backend.dataFolder }, 'An upload was refused because the disk is full');
    throw diskFull();
  }
}

/** Sending the same file under the same id again gets the same answer, also after it was cleared as unused. */
export async function storeFile(
  backend: Backend,
  owner: Person,
  { id = randomUUID(), bytes: uploaded }: { id?: string; bytes: Buffer },
): Promise<FileRef> {
  const { mime, bytes } = await acceptContent(uploaded);
  const now = backend.now();
  const reference = { id, ownerId: owner.id, mime, sizeBytes: bytes.length };
  const file = {
    ...reference,
    storageId: newStorageId(),
    sha256: sha256(bytes),
    createdAt: now,
    checkAt: nextFileCheck(now),
  };
  const isNew = await reading(backend, owner, async (scope) => {
    if (await isRepeat(scope, file)) return false;
    await requireQuota(scope, owner.id, bytes.length, now);
    return true;
  });
  if (!isNew) return reference;

  // The bytes go first and stay if the insert throws: a lost connection may still have committed it.
  await writeBytes(backend, file.storageId, bytes);
  const [inserted] = await writing(backend, owner, (scope) => insertFile(scope, file));
  if (inserted) return reference;

  await removeStoredFile(backend.dataFolder, file.storageId);
  if (!(await reading(backend, owner, (scope) => isRepeat(scope, file)))) throw idTaken();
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
