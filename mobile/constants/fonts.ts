type Typefaces = Record<'regular' | 'bold', { fontFamily: string; fontWeight: 'normal' | '700' }>;

/** Android finds a loaded font only by its own name, so each weight is a family. */
export const fonts: Typefaces = {
  regular: { fontFamily: 'NotoSansSC-Regular', fontWeight: 'normal' },
  bold: { fontFamily: 'NotoSansSC-Bold', fontWeight: 'normal' },
};

export const fontFiles: Record<string, number> = {
  [fonts.regular.fontFamily]: require('@/assets/fonts/NotoSansSC-Regular.ttf'),
  [fonts.bold.fontFamily]: require('@/assets/fonts/NotoSansSC-Bold.ttf'),
};
