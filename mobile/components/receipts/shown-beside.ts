import { createContext } from 'react';
import type { ShownFile } from './shown-file';

interface ShownBeside {
  shown: ShownFile | undefined;
  /** Answers false for a file that the pane does not have. */
  show(file: ShownFile): boolean;
}

/** The receipt pane beside this screen. Null where there is none. */
export const ShownBesideContext = createContext<ShownBeside | null>(null);

/** One file may be the receipt of several lines. */
export function isSameReceipt(one: ShownFile, other: ShownFile | undefined): boolean {
  return one.id === other?.id && one.lineId === other.lineId;
}
