import type * as native from './picker-cache';

/** A browser's picker makes no copies. */
export const clearPickerCache: typeof native.clearPickerCache = () => Promise.resolve();
