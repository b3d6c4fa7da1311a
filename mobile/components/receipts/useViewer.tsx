import { type ReactNode, useState } from 'react';
import { useI18n } from '@/hooks/wording/useI18n';
import { showToast } from '@/services/toast';
import { loadViewer } from './load-viewer';
import type { ShownFile } from './shown-file';
import type * as viewer from './Viewer';

/** The full-screen viewer over these files, to be rendered, and a way to open it at one of them. */
export function useViewer(files: readonly ShownFile[]): { viewer: ReactNode; open(index: number): void } {
  const { t } = useI18n();
  const [opened, setOpened] = useState<{ Viewer: typeof viewer.Viewer; index: number }>();

  function open(index: number): void {
    loadViewer().then(
      (Viewer) => setOpened({ Viewer, index }),
      () => showToast(t('receipts.files.failed')),
    );
  }

  return {
    open,
    viewer: opened && (
      <opened.Viewer
        files={files}
        index={opened.index}
        onIndex={(index) => setOpened({ ...opened, index })}
        onClose={() => setOpened(undefined)}
      />
    ),
  };
}
