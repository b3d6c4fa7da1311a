/** Files that were dropped on another screen, on their way to the claim form that opens for them. */
import type { SizedFile } from './types';

let waiting: SizedFile[] = [];

export function holdDroppedFiles(files: SizedFile[]): void {
  waiting = files;
}

export function takeDroppedFiles(): SizedFile[] {
  return waiting.splice(0);
}
