import { randomUUID } from 'node:crypto';
import type { FileRef } from '@expense-approval/core/contracts/requests';
import type { Scope } from '../../storage/database';
import { isDiskFull } from '../../storage/files/disk';
import { newStorageId, removeStoredFile, writeStoredFile } from '../../storage/files/file-store';
import { type FileRow, insertFile, selectOwnFile, setFilesCheck } from '../../storage/files/files';
import { sha256 } from '../accounts/secrets';
import { type Actor, type Backend, reading, writing } from '../backend';
import { diskFull, requireDiskSpace } from '../health';
import { addJob } from '../job-queue';
import { Refusal, invalid } from '../refusal';
import { acceptContent, isPicture } from './content';
import { countPages } from './documents';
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

/** False when the id is taken. */
async function addFile(backend: Backend, scope: Scope, file: Upload): Promise<boolean> {
  if ((await insertFile(scope, file)).length === 0) return false;
  // Most documents are read in a moment, and should not wait for the pictures that were picked with them.
  const priority = isPicture(file.mime) ? 0 : 1;
  await addJob(backend, scope, { kind: 'readReceipt', payload: { fileId: file.id }, priority });
  return true;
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
    pages: isPicture(mime) ? 1 : await countPages(backend, { mime, bytes }),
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
  if (await writing(backend, owner, (scope) => addFile(backend, scope, file))) return reference;

  await removeStoredFile(backend.dataFolder, file.storageId);
  if (!(await reading(backend, owner, (scope) => isRepeat(scope, file)))) throw idTaken();
  return reference;
}
