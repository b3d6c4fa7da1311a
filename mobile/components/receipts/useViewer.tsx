import { type ReactNode, useState } from 'react';
import type { ShownFile } from './shown-file';
import { Viewer } from './Viewer';

/** The full-screen viewer over these files, to be rendered, and a way to open it at one of them. */
export function useViewer(files: readonly ShownFile[]): { viewer: ReactNode; open(index: number): void } {
  const [index, setIndex] = useState<number | null>(null);
  return {
    open: setIndex,
    viewer: index !== null && (
      <Viewer files={files} index={index} onIndex={setIndex} onClose={() => setIndex(null)} />
    ),
  };
}
