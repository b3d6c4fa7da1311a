/** The app's mark on a 48-unit square: a receipt with a torn edge, and a tick. */
export const mark = {
  size: 48,
  receipt: 'M14 6h20a4 4 0 0 1 4 4v32l-4.67-3.2L28.67 42 24 38.8 19.33 42l-4.66-3.2L10 42V10a4 4 0 0 1 4-4z',
  tick: 'M17 22.5l5 5 9.5-11',
  tickWidth: 3.4,
} as const;
