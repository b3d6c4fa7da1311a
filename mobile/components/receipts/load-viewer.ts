import { Viewer } from './Viewer';

export function loadViewer(): Promise<typeof Viewer> {
  return Promise.resolve(Viewer);
}
