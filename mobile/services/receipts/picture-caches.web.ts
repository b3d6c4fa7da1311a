import type * as native from './picture-caches';

/** In a browser those libraries keep no copies. */
export const clearPictureCaches: typeof native.clearPictureCaches = () => Promise.resolve();
