import { useDraftState } from '@/hooks/forms/useDraftState';
import type { DraftHandle } from '@/services/drafts/handle';
import type { ShownFile } from './shown-file';

/** Those of a draft's files that are ready to be shown. */
export function useDraftFiles(handle: DraftHandle, fileIds: readonly string[]): ShownFile[] {
  const pendingFiles = useDraftState(handle, (state) => state.pendingFiles);
  const serverFiles = useDraftState(handle, (state) => state.draft.serverFiles);
  const uploadedIds = useDraftState(handle, (state) => state.draft.uploadedFileIds);
  return fileIds
    .filter((id) => !pendingFiles[id])
    .map((id) => ({
      id,
      mime: serverFiles.find((file) => file.id === id)?.mime,
      isUnsent: !uploadedIds.includes(id),
    }));
}
