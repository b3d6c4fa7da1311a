import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { snapshotOf } from '../plain-data';
import type { Draft } from './draft';
import { couldNotStore, editDraft, findDraft, subscribeToDrafts } from './index';
import type { ValuesOf } from './values';

export interface EditorState<Type extends RequestType> {
  /** As last seen, even if it has since left the device. */
  draft: Draft<Type>;
  /** False for a new form that is still untouched. */
  isStored: boolean;
  storageFailed: boolean;
}

/** One open form's hold on its draft, which it follows when a conflict moves the draft to a new id. */
export class DraftEditor<Type extends RequestType> {
  private current: EditorState<Type>;
  private shown: ValuesOf[Type];
  private isClosed = false;

  constructor(
    opened: Draft<Type>,
    private readonly onReplaced: (values: ValuesOf[Type]) => void,
  ) {
    this.shown = opened.values;
    this.current = this.look(opened);
  }

  readonly state = (): EditorState<Type> => this.current;

  readonly subscribe = (onChange: () => void): (() => void) =>
    subscribeToDrafts((event) => {
      const { draft, isStored, storageFailed } = this.current;
      const isMoved = event.kind === 'forked' && event.originalId === draft.id;
      const next = this.look(isMoved ? (event.copy as Draft<Type>) : draft);
      if (next.draft === draft && next.isStored === isStored && next.storageFailed === storageFailed) return;
      this.current = next;
      if (next.draft.values !== this.shown) {
        this.shown = next.draft.values;
        this.onReplaced(this.shown);
      }
      onChange();
    });

  /** Stores the values if they are news. */
  async record(values: ValuesOf[Type]): Promise<void> {
    // A copy, because react-hook-form changes its own values in place.
    const snapshot = snapshotOf(values, this.shown);
    if (this.isClosed || snapshot === this.shown) return;
    this.shown = snapshot;
    await editDraft(this.current.draft, this.shown);
  }

  /** Stores even an untouched form, and tries a failed write again. */
  async keep(): Promise<void> {
    const { draft, isStored, storageFailed } = this.current;
    if (!isStored || storageFailed) await editDraft(draft, this.shown);
  }

  /** After a submit or a delete, when a late change must not bring the draft back. */
  close(): void {
    this.isClosed = true;
  }

  private look(known: Draft<Type>): EditorState<Type> {
    const stored = findDraft(known.type, known.id);
    return { draft: stored ?? known, isStored: stored !== undefined, storageFailed: couldNotStore(known.id) };
  }
}
