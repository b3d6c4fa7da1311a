/** The calls that a draft makes. Each stores what it is about to send, so that it can be repeated safely. */
import { tagFields } from '@expense-approval/core/contracts/fields';
import type { Problem, ProblemCode } from '@expense-approval/core/contracts/problem';
import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import { fileIdsOf } from '@expense-approval/core/rules/attachments';
import { randomUUID } from 'expo-crypto';
import { ApiProblem, callApi } from '../http';
import { requestPath } from '../links';
import { type ConflictCause, type Draft, draftFrom, isWaiting } from './draft';
import { readValues } from './reading';
import type { DraftStore } from './store';

/** Enough for a 5 MB PDF on a weak mobile connection. */
const uploadTimeoutMs = 180_000;

const conflictCauses: Partial<Record<ProblemCode, ConflictCause>> = {
  draftChanged: 'edited',
  alreadyProcessed: 'submitted',
  notFound: 'deleted',
};

/** The server's last word on a call. Anything that may pass by itself is thrown on, to be tried again. */
function finalAnswer(error: unknown): Problem {
  if (!(error instanceof ApiProblem)) throw error;
  const { status } = error.problem;
  if (status >= 500 || [401, 408, 429].includes(status)) throw error;
  return error.problem;
}

async function refuse(
  store: DraftStore,
  sent: Draft,
  problem: Problem,
  fileId: string | null,
): Promise<void> {
  const editedSince = store.get(sent.id)?.revision !== (sent.saving ?? sent).revision;
  await store.update(sent.id, { saving: null, refusal: editedSince ? null : { problem, fileId } });
}

async function uploadFile(store: DraftStore, draft: Draft, fileId: string): Promise<void> {
  const part = await store.vault.asFormPart(fileId);
  // A file that is not on the device came with a request that the server already has.
  if (part) {
    const form = new FormData();
    form.append('id', fileId);
    form.append('file', part);
    try {
      await callApi('POST', '/files', { form, timeoutMs: uploadTimeoutMs, signal: store.signal });
    } catch (error) {
      return refuse(store, draft, finalAnswer(error), fileId);
    }
  }
  await store.update(draft.id, { uploadedFileIds: [...draft.uploadedFileIds, fileId] });
}

/** The copy's id is the failed save's key, so a restart halfway through cannot make a second copy. */
async function keepAsCopy(
  store: DraftStore,
  originalId: string,
  copyId: string,
  conflict: ConflictCause,
): Promise<void> {
  const original = store.get(originalId);
  if (!original) return;
  const { type, values } = original;
  const copy = store.get(copyId) ?? { ...draftFrom({ id: copyId, type, values }), revision: 1, conflict };
  const stored = store.put(copy);
  store.announce({ kind: 'forked', originalId, copy });
  await stored;
  await store.remove(originalId);
}

async function sendSave(
  store: DraftStore,
  draft: Draft,
  saving: NonNullable<Draft['saving']>,
): Promise<void> {
  const { key, body, revision } = saving;
  try {
    const request = await callApi<AnyRequest>('PUT', requestPath(draft), {
      body,
      idempotencyKey: key,
      signal: store.signal,
    });
    await store.update(draft.id, { saving: null, version: request.version, sentRevision: revision });
    store.announce({ kind: 'answered', request });
  } catch (error) {
    const problem = finalAnswer(error);
    const cause = conflictCauses[problem.code];
    // A copy that the server has never had cannot conflict, and copying it again would never end.
    const isUnsentCopy = draft.conflict !== null && draft.version === 0;
    await (cause && !isUnsentCopy
      ? keepAsCopy(store, draft.id, key, cause)
      : refuse(store, draft, problem, null));
  }
}

async function takeStep(store: DraftStore, draft: Draft): Promise<void> {
  if (draft.saving) return sendSave(store, draft, draft.saving);
  const { fields } = readValues(draft.type, draft.values);
  const fileId = fileIdsOf(tagFields(draft.type, fields)).find((id) => !draft.uploadedFileIds.includes(id));
  if (fileId) return uploadFile(store, draft, fileId);
  const body = { ...fields, version: draft.version };
  await store.update(draft.id, { saving: { key: randomUUID(), revision: draft.revision, body } });
}

/** Sends a draft as it stands now, files first. Edits made meanwhile may have to wait for the next call. */
export async function sendDraft(store: DraftStore, id: string): Promise<void> {
  let draft = store.get(id);
  const wanted = draft?.revision ?? 0;
  while (draft && isWaiting(draft) && draft.sentRevision < wanted && !store.signal.aborted) {
    await takeStep(store, draft);
    draft = store.get(id);
  }
}

/** Takes over what other devices did to a draft. */
export async function refreshDraft(store: DraftStore, draft: Draft): Promise<void> {
  try {
    const request = await callApi<AnyRequest>('GET', requestPath(draft), { signal: store.signal });
    await store.adopt(request);
    if (request.version !== draft.version) store.announce({ kind: 'answered', request });
  } catch (error) {
    const isUntouched = store.get(draft.id) === draft;
    if (finalAnswer(error).code !== 'notFound' || !isUntouched) return;
    await store.remove(draft.id);
    store.announce({ kind: 'deleted', draft });
  }
}

export async function sendSubmit(store: DraftStore, draft: Draft): Promise<AnyRequest> {
  const { id, version } = draft;
  const submitting =
    draft.submitting?.version === version ? draft.submitting : { key: randomUUID(), version };
  await store.update(id, { submitting });
  try {
    const request = await callApi<AnyRequest>('POST', `${requestPath(draft)}/submit`, {
      body: { version },
      idempotencyKey: submitting.key,
      signal: store.signal,
    });
    await store.adopt(request);
    store.announce({ kind: 'answered', request });
    return request;
  } catch (error) {
    finalAnswer(error);
    await store.update(id, { submitting: null });
    throw error;
  }
}

export async function sendDelete(store: DraftStore, draft: Pick<Draft, 'type' | 'id'>): Promise<void> {
  const known = store.get(draft.id);
  if (!known || known.version > 0 || known.saving) {
    try {
      await callApi('DELETE', requestPath(draft), { signal: store.signal });
    } catch (error) {
      if (finalAnswer(error).code !== 'notFound') throw error;
    }
  }
  await store.remove(draft.id);
  store.announce({ kind: 'deleted', draft });
}
