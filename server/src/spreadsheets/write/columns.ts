export type CellKind = 'text' | 'number' | 'money' | 'day';
export type CellValue = string | number | null;

/** Each column's kind and its width in characters, in the order of the file. The key is its header. */
export type Columns<Row> = Record<keyof Row & string, [kind: CellKind, width: number]>;

/** Rows, a page at a time, so that a large file never has to be in memory. */
export type Pages<Row> = AsyncIterable<readonly Row[]> | Iterable<readonly Row[]>;
