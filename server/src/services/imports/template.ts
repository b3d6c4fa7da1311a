/** The workbook that an administrator starts from, made from the declarations that the import reads by. */
import type { Language } from '@expense-approval/core/contracts/vocabulary';
import type { BlankSheet } from '../../spreadsheets/write/blank-workbook';
import { type Column, type Columns, sheetNames, sheetSpellings, sheets } from './sheets';
import { inChinese } from './spelling';
import { examplesFor } from './template-examples';

export function templateSheets(language: Language, year: number): BlankSheet[] {
  const worded = (name: string, others = ''): string => (language === 'zh' && inChinese(others)) || name;
  const examples = examplesFor(year);

  function cellOf(
    { read }: Column<unknown>,
    example: string | number | Record<Language, string> = '',
  ): string | number {
    if (typeof example === 'number') return example;
    if (typeof example === 'object') return example[language];
    return example
      .split('|')
      .map((word) => worded(word, read.keywords?.[word]))
      .join('|');
  }

  return sheetNames.map((name) => {
    const columns = Object.entries(sheets[name] as Columns);
    const rows: Record<string, Parameters<typeof cellOf>[1]>[] = examples[name] ?? [];
    return {
      name: worded(name, sheetSpellings[name]),
      columns: columns.map(([key, { spellings, need, read }]) => ({
        header: worded(key, spellings),
        isOptional: need === 'optional',
        isText: !rows.some((row) => typeof row[key] === 'number'),
        choices: Object.entries(read.keywords ?? {}).map(([word, others]) => worded(word, others)),
      })),
      rows: rows.map((row) => columns.map(([key, column]) => cellOf(column, row[key]))),
    };
  });
}
