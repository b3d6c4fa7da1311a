import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { createListeners } from '../listeners';
import type { ReceiptError } from '../receipts/types';
import type { Draft } from './draft';

export interface Upload {
  fileId: string;
  percent: number;
  /** It has failed, or has not moved for a while. */
  isStuck: boolean;
}

/** How a request stopped being a draft. */
export type Ending = { elsewhere: boolean } & ({ how: 'submitted'; number: string } | { how: 'deleted' });

/** A draft, and what is happening to it in this run of the app. */
export interface DraftState<Type extends RequestType = RequestType> {
  draft: Draft<Type>;
  storageFailed: boolean;
  /** Files that the draft names and that cannot be uploaded yet, by id. */
  pendingFiles: Readonly<Record<string, 'storing' | 'shrinking'>>;
  /** Why files were not added, until the user has been told. */
  receiptErrors: readonly ReceiptError[];
  upload: Upload | null;
  ending: Ending | null;
}

/**
 * The one owner of a form's state. Forms, uploads and anything that fills a draft in hold the same handle,
 * which stays theirs when a conflict gives the draft a new id. Change it through `DraftStore`.
 */
export class DraftHandle<Type extends RequestType = RequestType> {
  private readonly listeners = createListeners();
  private state: DraftState<Type>;

  constructor(draft: Draft<Type>) {
    this.state = {
      draft,
      storageFailed: false,
      pendingFiles: {},
      receiptErrors: [],
      upload: null,
      ending: null,
    };
  }

  readonly subscribe = this.listeners.subscribe;
  readonly getState = (): DraftState<Type> => this.state;

  /** The latest, for handlers and services. A component reads `useDraftState`. */
  get draft(): Draft<Type> {
    return this.state.draft;
  }

  setState(changes: Partial<DraftState<Type>>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.emit();
  }
}
