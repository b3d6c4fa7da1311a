import { useEffect, useState } from 'react';
import { findLocalFile } from '@/services/drafts';
import type { LocalFile } from '@/services/receipts/types';

/** A draft's file on this device: undefined while looking, and null when only the server has it. */
export function useLocalFile(fileId: string): LocalFile | null | undefined {
  const [found, setFound] = useState<{ fileId: string; file: LocalFile | null }>();
  useEffect(() => {
    let isWanted = true;
    void findLocalFile(fileId)
      .catch(() => null)
      .then((file) => isWanted && setFound({ fileId, file }));
    return () => {
      isWanted = false;
    };
  }, [fileId]);
  return found?.fileId === fileId ? found.file : undefined;
}
