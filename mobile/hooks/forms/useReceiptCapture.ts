import { useState } from 'react';
import { receiptVault } from '@/services/drafts';
import { type ReceiptTrouble, captureReceipts } from '@/services/receipts/capture';
import type { ReceiptSource } from '@/services/receipts/pick';

export interface Capturing {
  /** Files that were chosen and are not stored yet. */
  filesLeft: number;
  troubles: ReceiptTrouble[];
  capture(source: ReceiptSource, room: number, onKept: (fileId: string) => void): Promise<void>;
  dismissTroubles(): void;
}

/** Held by the form, not by a field, which may be folded away while its photos are still being shrunk. */
export function useReceiptCapture(followDraft: (onChange: () => void) => () => void): Capturing {
  const [filesLeft, onProgress] = useState(0);
  const [troubles, setTroubles] = useState<ReceiptTrouble[]>([]);
  return {
    filesLeft,
    troubles,
    async capture(source, room, onKept) {
      // Even once closed, the form keeps up with its draft, or a late photo would bring back its old values.
      const stopFollowing = followDraft(() => undefined);
      setTroubles(
        await captureReceipts({ source, room, vault: receiptVault(), onProgress, onKept }).finally(
          stopFollowing,
        ),
      );
    },
    dismissTroubles: () => setTroubles([]),
  };
}
