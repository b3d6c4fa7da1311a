import type { TextStyle } from 'react-native';

export type Typefaces = Record<
  'regular' | 'bold',
  { fontFamily: string; fontWeight: TextStyle['fontWeight'] & ('normal' | '600') }
>;

/** Android finds a loaded font only by its own name, so each weight is a family. */
export const fonts: Typefaces = {
  regular: { fontFamily: 'NotoSansSC-Regular', fontWeight: 'normal' },
  bold: { fontFamily: 'NotoSansSC-SemiBold', fontWeight: 'normal' },
};

export const fontFiles: Record<string, number> = {};
