import type * as native from './useScreenshotBlock';

/** A page cannot keep itself out of screenshots. */
export const useScreenshotBlock: typeof native.useScreenshotBlock = () => undefined;
