import { groupBy } from '@expense-approval/core/collections';
import { addDays } from 'date-fns/addDays';
import { removeStoredFile } from '../../storage/files/file-store';
import {
  deleteUnusedFiles,
  keepSubmittedFiles,
  selectFilesToCheck,
  setFilesCheck,
} from '../../storage/files/files';
import { lockApplicant } from '../../storage/locks';
import { type Backend, writing } from '../backend';
import { type JobPayloads, addJob } from '../job-queue';

const unusedDays = 30;
const filesAtOnce = 500;

export function nextFileCheck(now: Date): Date {
  return addDays(now, unusedDays);
}

function clearFilesOf(
  backend: Backend,
  owner: { orgId: string; ownerId: string },
  ids: string[],
): Promise<void> {
  return writing(backend, owner, async (scope) => {
    // A save holds the same lock, so no file goes while one is naming it.
    await lockApplicant(scope, { employeeId: owner.ownerId });
    const now = backend.now();
    for (const { storageId } of await deleteUnusedFiles(scope, ids, now)) {
      // The bytes stay a day longer, for a backup under way that has read the record.
      await addJob(backend, scope, {
        kind: 'removeFile',
        payload: { storageId },
        notBefore: addDays(now, 1),
      });
    }
    await setFilesCheck(scope, ids, nextFileCheck(now));
  });
}

/** A file that was ever submitted stays for good. One that only a draft names is looked at again later. */
export async function clearUnusedFiles(backend: Backend, { signal }: { signal: AbortSignal }): Promise<void> {
  const { database } = backend;
  for (;;) {
    signal.throwIfAborted();
    const due = await database.connect((connection) =>
      selectFilesToCheck(connection, backend.now(), filesAtOnce),
    );
    if (due.length === 0) return;
    const ids = due.map(({ id }) => id);
    const kept = new Set(await database.connect((connection) => keepSubmittedFiles(connection, ids)));
    const others = due.filter(({ id }) => !kept.has(id));
    for (const owned of groupBy(others, ({ ownerId }) => ownerId).values()) {
      if (owned[0])
        await clearFilesOf(
          backend,
          owned[0],
          owned.map(({ id }) => id),
        );
    }
  }
}

export function removeFileBytes(backend: Backend, { storageId }: JobPayloads['removeFile']): Promise<void> {
  return removeStoredFile(backend.dataFolder, storageId);
}
