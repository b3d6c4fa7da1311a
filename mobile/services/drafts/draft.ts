import type { Fields } from '@expense-approval/core/contracts/fields';
import type { Problem } from '@expense-approval/core/contracts/problem';
import type { Reading } from '@expense-approval/core/contracts/readings';
import type { AnyRequest, FileRef } from '@expense-approval/core/contracts/requests';
import type { RequestType, Status } from '@expense-approval/core/contracts/vocabulary';
import { parseValues } from './values/parse-values';
import { type ValuesOf, valuesOf } from './values/values';

export type ConflictCause = 'edited' | 'submitted' | 'deleted';

/** A request being edited, as it is stored on the device. A change to its shape needs `stored-format.ts`. */
export interface Draft<Type extends RequestType = RequestType> {
  id: string;
  type: Type;
  status: Status;
  values: ValuesOf[Type];
  editedAt: string;
  /** Counts edits, so that an answer can be matched with what was sent. */
  revision: number;
  sentRevision: number;
  /** Equals `revision` while all that is unsent was filled in from receipts, and none of it entered. */
  filledRevision?: number;
  /** The server's version that the values build on; 0 until the server has the draft. */
  version: number;
  uploadedFileIds: string[];
  /** What the server last said of the files, for showing those that are not on this device. */
  serverFiles: FileRef[];
  /** The finished readings of the files that a claim's lines follow, by id. */
  readings?: Record<string, Reading>;
  /** A save with no answer yet. The server takes its key again only with this exact body. */
  saving: { key: string; revision: number; body: Fields & { version: number } } | null;
  /** A submit with no answer yet. */
  submitting: { key: string; version: number } | null;
  /** Why the server would not take this revision. The next edit tries again. */
  refusal: { problem: Problem; fileId: string | null } | null;
  /** Set on the copy that keeps this device's edits after the request changed elsewhere. */
  conflict: ConflictCause | null;
}

type Origin<Type extends RequestType> = Pick<Draft<Type>, 'id' | 'type' | 'values'> & Partial<Draft<Type>>;

/** A draft with nothing to send yet. */
export function draftFrom<Type extends RequestType>(origin: Origin<Type>): Draft<Type> {
  return {
    status: 'draft',
    editedAt: new Date().toISOString(),
    revision: 0,
    sentRevision: 0,
    filledRevision: undefined,
    version: 0,
    uploadedFileIds: [],
    serverFiles: [],
    saving: null,
    submitting: null,
    refusal: null,
    conflict: null,
    ...origin,
  };
}

export function withServerFiles(files: FileRef[]): Pick<Draft, 'uploadedFileIds' | 'serverFiles'> {
  return { uploadedFileIds: files.map(({ id }) => id), serverFiles: files };
}

/** Undefined for a request that is past editing, or is someone else's. */
export function draftOfRequest(request: AnyRequest): Draft | undefined {
  const { id, type, status, version, files } = request;
  if (!request.allowed.includes('edit')) return undefined;
  return draftFrom({ id, type, status, version, values: valuesOf(type, request), ...withServerFiles(files) });
}

/** A new form that nobody has typed in leaves no draft behind. */
export function isUntouched({ version, revision }: Draft): boolean {
  return version === 0 && revision === 0;
}

export function hasUnsentEdits(draft: Draft): boolean {
  return draft.revision > draft.sentRevision;
}

export function hasEnteredEdits(draft: Draft): boolean {
  return hasUnsentEdits(draft) && draft.filledRevision !== draft.revision;
}

export function isWaiting(draft: Draft): boolean {
  return hasUnsentEdits(draft) && !draft.refusal;
}

/** Whether it holds text that no field can take, and that the server therefore lacks. */
export function hasFaults({ type, values }: Draft): boolean {
  return parseValues(type, values).faults.length > 0;
}
