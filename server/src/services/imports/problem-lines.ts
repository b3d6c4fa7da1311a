/** Words the problems for a terminal, where one mistake made on many rows is one line. */
import { groupBy, unique } from '@expense-approval/core/collections';
import { type ImportProblem, rowNumbers, someOf } from './report';

/** Up to this many are listed one by one. */
const fewRows = 3;
const quotation = /"(?:[^"\\]|\\.)*"/g;

/** The same for messages that differ only in the values and rows that they name. */
function mistakeOf({ file, column, message, row }: ImportProblem, index: number): string | number {
  const pattern = message.replace(quotation, '').replace(/\S*\d\S*/g, '');
  return row === null ? index : JSON.stringify([file, column, pattern]);
}

function lineOf(first: ImportProblem, alike: readonly ImportProblem[]): string {
  const { file, column, message } = first;
  const rows = unique(alike.flatMap(({ row }) => row ?? []));
  const place = [file, rows.length > 0 && rowNumbers(rows), column && `column ${column}`].filter(Boolean);
  const line = place.length > 0 ? `${place.join(', ')}: ${message}` : message;
  if (alike.length === 1) return line;
  const others = unique(alike.flatMap((problem) => problem.message.match(quotation)?.[0] ?? [])).slice(1);
  return `${line} (${rows.length} rows${others.length > 0 ? `; likewise ${someOf(others)}` : ''})`;
}

export function problemLines(problems: readonly ImportProblem[]): string[] {
  const mistakes = new Map(problems.map((problem, index) => [problem, mistakeOf(problem, index)]));
  const groups = groupBy(problems, (problem) => mistakes.get(problem));
  return problems.flatMap((problem) => {
    const alike = groups.get(mistakes.get(problem)) ?? [];
    if (alike.length <= fewRows) return lineOf(problem, [problem]);
    return alike[0] === problem ? lineOf(problem, alike) : [];
  });
}
