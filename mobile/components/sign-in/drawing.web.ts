/** A browser's own elements take the same props, which keeps the library out of the first load. */
export const Svg = 'svg';
export const Path = 'path';
