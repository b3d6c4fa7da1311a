/** What a workbook holds but does not show, each counted from 0. */
export interface Hidden {
  rows: number[];
  columns: number[];
}

export interface Worksheet {
  name: string;
  hidden: boolean;
  /** Each cell as the text that a person would type for it. Rows may differ in length. */
  rows: string[][];
  hiddenParts?: Hidden;
}

/** Stands for a formula that was saved without its result. */
export const uncalculated = '#UNCALCULATED';
