import { type Fields, tagFields } from '@expense-approval/core/contracts/fields';
import type { Problem } from '@expense-approval/core/contracts/problem';
import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import { type RequestType, type Status } from '@expense-approval/core/contracts/vocabulary';
import { fileIdsOf } from '@expense-approval/core/rules/attachments';
import { readValues } from './reading';
import { type ValuesOf, valuesOf } from './values';

/** Raise it when `Draft` changes shape, and go on reading the earlier ones: devices hold unsent work in them. */
export const draftFormat = 1;

export type ConflictCause = 'edited' | 'submitted' | 'deleted';

/** A request being edited, as it is stored on the device. */
export interface Draft<Type extends RequestType = RequestType> {
  format: typeof draftFormat;
  id: string;
  type: Type;
  status: Status;
  values: ValuesOf[Type];
  editedAt: string;
  /** Counts edits, so that an answer can be matched with what was sent. */
  revision: number;
  sentRevision: number;
  /** The server's version that the values build on; 0 until the server has the draft. */
  version: number;
  uploadedFileIds: string[];
  /** A save with no answer yet. The server takes its key again only with this exact body. */
  saving: { key: string; revision: number; body: Fields & { version: number } } | null;
  /** A submit with no answer yet. */
  submitting: { key: string; version: number } | null;
  /** Why the server would not take this revision. The next edit tries again. */
  refusal: { problem: Problem; fileId: string | null } | null;
  /** Set on the copy that keeps this device's edits after the request changed elsewhere. */
  conflict: ConflictCause | null;
}

type Origin<Type extends RequestType> = Pick<Draft<Type>, 'id' | 'type' | 'values'> &
  Partial<Pick<Draft, 'status' | 'version'>>;

/** A draft with nothing to send yet. */
export function draftFrom<Type extends RequestType>(origin: Origin<Type>): Draft<Type> {
  return {
    format: draftFormat,
    status: 'draft',
    editedAt: new Date().toISOString(),
    revision: 0,
    sentRevision: 0,
    version: 0,
    uploadedFileIds: [],
    saving: null,
    submitting: null,
    refusal: null,
    conflict: null,
    ...origin,
  };
}

/** Undefined for a request that is past editing, or is someone else's. */
export function draftOfRequest(request: AnyRequest): Draft | undefined {
  const { id, type, status, version, files } = request;
  if (!request.allowed.includes('edit')) return undefined;
  const draft = draftFrom({ id, type, status, version, values: valuesOf(type, request) });
  return { ...draft, uploadedFileIds: files.map((file) => file.id) };
}

export function hasUnsentEdits(draft: Draft): boolean {
  return draft.revision > draft.sentRevision;
}

export function isWaiting(draft: Draft): boolean {
  return hasUnsentEdits(draft) && !draft.refusal;
}

export function filesOf(draft: Draft): string[] {
  return fileIdsOf(tagFields(draft.type, readValues(draft.type, draft.values).fields));
}
