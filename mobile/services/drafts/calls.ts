/** The calls that a draft makes. Each stores what it is about to send, so that it can be repeated safely. */
import type { Fields } from '@expense-approval/core/contracts/fields';
import type { Problem, ProblemCode } from '@expense-approval/core/contracts/problem';
import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import { randomUUID } from 'expo-crypto';
import { callApi } from '../http';
import { requestPath } from '../links';
import { prepareFile } from './attachments';
import {
  type ConflictCause,
  type Draft,
  hasEnteredEdits,
  hasFaults,
  hasUnsentEdits,
  isWaiting,
  withServerFiles,
} from './draft';
import { fileFieldsOf, filesOf } from './draft-files';
import { finalAnswer } from './final-answer';
import type { DraftHandle } from './handle';
import { parseValues } from './values/parse-values';
import type { DraftStore } from './store';
import { uploadDraftFile } from './uploads';

const conflictCauses: Partial<Record<ProblemCode, ConflictCause>> = {
  draftChanged: 'edited',
  alreadyProcessed: 'submitted',
  notFound: 'deleted',
};

/** Null when the server does not have it. */
async function fetchOrNull<Answer>(store: DraftStore, path: string): Promise<Answer | null> {
  try {
    return await callApi<Answer>('GET', path, { signal: store.signal });
  } catch (error) {
    if (finalAnswer(error).code === 'notFound') return null;
    throw error;
  }
}

/** One go at sending a draft as it stands, files first. */
class Sending {
  /** So that a file which the server goes on not knowing is sent again only once. */
  private readonly resentFileIds = new Set<string>();
  /** Files that the server would not take. The others go on, so that they are read meanwhile. */
  private readonly refusedFiles = new Map<string, Problem>();

  constructor(
    private readonly store: DraftStore,
    private readonly handle: DraftHandle,
    private readonly signal: AbortSignal,
  ) {}

  async run(): Promise<void> {
    const { store, handle, signal } = this;
    const wanted = handle.draft.revision;
    while (!signal.aborted && !store.signal.aborted) {
      const { draft, ending, pendingFiles } = handle.getState();
      if (ending || !isWaiting(draft) || draft.sentRevision >= wanted) return;
      const unsent = filesOf(draft).filter((id) => !draft.uploadedFileIds.includes(id));
      const fileId = unsent.find((id) => !this.refusedFiles.has(id));
      const refused = [...this.refusedFiles].find(([id]) => unsent.includes(id));
      if (draft.saving) await this.save(draft, draft.saving);
      else if (!fileId && refused) await this.refuse(draft.revision, refused[1], refused[0]);
      else if (!fileId) await this.prepareSave(draft);
      else if (pendingFiles[fileId]) return;
      else await this.upload(fileId);
    }
  }

  private async refuse(revision: number, problem: Problem, fileId: string | null): Promise<void> {
    const editedSince = this.handle.draft.revision !== revision;
    await this.store.update(this.handle, { saving: null, refusal: editedSince ? null : { problem, fileId } });
  }

  private async upload(fileId: string): Promise<void> {
    const { store, handle } = this;
    // Picked in a tab that has closed since, or left by a try that failed.
    if ((await store.originals.find(fileId)) && !(await prepareFile(store, handle, fileId))) {
      handle.setState({ upload: { fileId, percent: 0, isStuck: true } });
      throw new Error('A picture could not be prepared');
    }
    const file = await store.receipts.find(fileId);
    // A file that is not on the device came with a request that the server already has.
    const problem = file && (await uploadDraftFile(handle, fileId, file, this.signal));
    if (problem) this.refusedFiles.set(fileId, problem);
    else await store.update(handle, { uploadedFileIds: [...handle.draft.uploadedFileIds, fileId] });
  }

  /** A field whose text cannot be read keeps the value that the server has. */
  private async prepareSave(draft: Draft): Promise<void> {
    const { type, values, version, revision } = draft;
    const { faults } = parseValues(type, values);
    const saved =
      faults.length > 0 && version > 0 ? await fetchOrNull<Fields>(this.store, requestPath(draft)) : null;
    const body = { ...parseValues(type, values, saved ?? undefined).fields, version };
    await this.store.update(this.handle, { saving: { key: randomUUID(), revision, body } });
  }

  private async save(draft: Draft, { key, body, revision }: NonNullable<Draft['saving']>): Promise<void> {
    const { store, handle } = this;
    try {
      const request = await callApi<AnyRequest>('PUT', requestPath(draft), {
        body,
        idempotencyKey: key,
        signal: store.signal,
      });
      const { version, files } = request;
      await store.update(handle, {
        saving: null,
        version,
        sentRevision: revision,
        ...withServerFiles(files),
      });
      store.announce({ kind: 'answered', request });
    } catch (error) {
      const problem = finalAnswer(error);
      const cause = conflictCauses[problem.code];
      // A copy that the server has never had cannot conflict, and copying it again would never end.
      const isUnsentCopy = draft.conflict !== null && draft.version === 0;
      if (!cause || isUnsentCopy) return this.resendOrRefuse(revision, problem);
      // The copy's id is the failed save's key, so a restart halfway through cannot make a second copy.
      if (hasEnteredEdits(handle.draft)) return store.fork(handle, cause, key);
      // What was only filled in is not worth a second draft.
      await store.update(handle, { saving: null, sentRevision: handle.draft.revision });
      await refreshDraft(store, handle);
    }
  }

  /** The server clears files that no request has named for a month. Those still on the device go again. */
  private async resendOrRefuse(revision: number, problem: Problem): Promise<void> {
    const { store, handle } = this;
    const suspects = fileFieldsOf(handle.draft)
      .filter((field) => problem.errors.some(({ path, code }) => path === field.path && code === 'unknown'))
      .flatMap(({ fileIds }) => fileIds);
    const onDevice = await store.receipts.list();
    const again = suspects.filter((id) => onDevice.includes(id) && !this.resentFileIds.has(id));
    if (again.length > 0) {
      for (const id of again) this.resentFileIds.add(id);
      const uploadedFileIds = handle.draft.uploadedFileIds.filter((id) => !again.includes(id));
      return store.update(handle, { saving: null, uploadedFileIds });
    }
    for (const fileId of suspects.filter((id) => !onDevice.includes(id))) {
      try {
        await callApi('HEAD', `/files/${fileId}`, { signal: store.signal });
      } catch (error) {
        // The answer to a HEAD has a status and no more.
        if (finalAnswer(error).status === 404)
          return this.refuse(revision, { ...problem, code: 'notFound' }, fileId);
      }
    }
    await this.refuse(revision, problem, null);
  }
}

/** Edits made meanwhile, and files still being prepared, may have to wait for the next call. */
export function sendDraft(store: DraftStore, handle: DraftHandle, signal: AbortSignal): Promise<void> {
  return new Sending(store, handle, signal).run();
}

/** Takes over what other devices did to a draft that has nothing to send. */
export async function refreshDraft(store: DraftStore, handle: DraftHandle): Promise<void> {
  const { draft, ending } = handle.getState();
  if (ending || hasUnsentEdits(draft)) return;
  const request = await fetchOrNull<AnyRequest>(store, requestPath(draft));
  if (request) {
    await store.follow(handle, request);
    if (request.version !== draft.version) store.announce({ kind: 'answered', request });
  } else if (handle.draft.values === draft.values) {
    await (hasFaults(draft)
      ? store.fork(handle, 'deleted')
      : store.end(handle, { how: 'deleted', elsewhere: true }));
  }
}

export async function sendSubmit(store: DraftStore, handle: DraftHandle): Promise<void> {
  const { draft } = handle;
  const { version } = draft;
  const submitting =
    draft.submitting?.version === version ? draft.submitting : { key: randomUUID(), version };
  await store.update(handle, { submitting });
  try {
    const request = await callApi<AnyRequest>('POST', `${requestPath(draft)}/submit`, {
      body: { version },
      idempotencyKey: submitting.key,
      signal: store.signal,
    });
    store.announce({ kind: 'answered', request });
    await store.follow(handle, request);
  } catch (error) {
    finalAnswer(error);
    await store.update(handle, { submitting: null });
    throw error;
  }
}

export async function sendDelete(store: DraftStore, request: Pick<Draft, 'type' | 'id'>): Promise<void> {
  try {
    await callApi('DELETE', requestPath(request), { signal: store.signal });
  } catch (error) {
    if (finalAnswer(error).code !== 'notFound') throw error;
  }
}
