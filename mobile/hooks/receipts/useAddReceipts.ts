import { limits } from '@expense-approval/core/limits';
import { useEffect, useEffectEvent, useState } from 'react';
import { addFiles } from '@/services/drafts';
import { addReceipts } from '@/services/drafts/filling/add-receipts';
import { addToLine } from '@/services/drafts/filling/receipt-lines';
import type { DraftHandle } from '@/services/drafts/handle';
import { takeDroppedFiles } from '@/services/receipts/dropped-files';
import type { ReceiptSource } from '@/services/receipts/pick';
import type { SizedFile } from '@/services/receipts/types';
import { useFileDrop } from './useFileDrop';

export interface AddingReceipts {
  /** Whether the camera, photos and files are on offer. */
  isOffered: boolean;
  offer(): void;
  pick(source: ReceiptSource): void;
}

/** A claim form's ways of taking many receipts at once. */
export function useAddReceipts(
  handle: DraftHandle<'expense'>,
  baseCurrency: string,
  openId: string | null,
  closeLine: () => void,
): AddingReceipts {
  const [isOffered, setIsOffered] = useState(() => handle.draft.values.lines.length === 0);
  if (isOffered && openId !== null) setIsOffered(false);

  function add(source: ReceiptSource | SizedFile[]): void {
    void addReceipts(handle, source, baseCurrency).then((added) => {
      if (added === 0) return;
      closeLine();
      // In a browser each shot takes a tap, so the camera stays at hand.
      if (source !== 'camera') setIsOffered(false);
    });
  }

  useFileDrop((files) => {
    const open = handle.draft.values.lines.find(({ id }) => id === openId);
    if (files.length === 1 && open?.receiptFileIds.length === 0)
      void addFiles(handle, files, limits.receiptsPerLine, (claim, fileIds) =>
        addToLine(claim, open.id, fileIds),
      );
    else add(files);
  });

  const addDropped = useEffectEvent(() => {
    const files = takeDroppedFiles();
    if (files.length > 0) add(files);
  });
  useEffect(() => addDropped(), []);

  return {
    isOffered,
    offer() {
      closeLine();
      setIsOffered(true);
    },
    pick: add,
  };
}
