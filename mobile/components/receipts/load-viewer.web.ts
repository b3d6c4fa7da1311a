import type * as native from './load-viewer';

/** A browser fetches the viewer's code on first use, which can fail like any other call. */
export const loadViewer: typeof native.loadViewer = async () => (await import('./Viewer')).Viewer;
