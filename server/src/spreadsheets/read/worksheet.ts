export interface Worksheet {
  name: string;
  hidden: boolean;
  /** Each cell as the text that a person would type for it. */
  rows: string[][];
}

/** Stands for a formula that was saved without its result. */
export const uncalculated = '#UNCALCULATED';
