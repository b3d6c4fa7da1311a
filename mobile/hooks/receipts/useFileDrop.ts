import type { SizedFile } from '@/services/receipts/types';

/** In a browser, takes the files that are dropped or pasted anywhere on the screen in view. */
export function useFileDrop(_onFiles: (files: SizedFile[]) => void): void {}
