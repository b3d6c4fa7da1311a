import type * as native from './fonts';

const fontFamily = '"App Noto Sans SC", system-ui, sans-serif';

export const fonts: typeof native.fonts = {
  regular: { fontFamily, fontWeight: 'normal' },
  bold: { fontFamily, fontWeight: '700' },
};

/** The page's style sheet declares the files, so that text never waits for them. */
export const fontFiles: typeof native.fontFiles = {};
