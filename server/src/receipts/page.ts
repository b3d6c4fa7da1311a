/** Pixels as red, green and blue bytes, row by row. */
export interface Picture {
  width: number;
  height: number;
  data: Uint8Array;
}

/** A run of text on an upright page, in any unit, with `middle` growing downwards. */
export interface Fragment {
  text: string;
  left: number;
  right: number;
  middle: number;
  height: number;
}
