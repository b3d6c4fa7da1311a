import Papa from 'papaparse';
import { UnreadableFile } from './unreadable-file';

/** `="0300"` and `'0300` are how other systems keep Excel from dropping the zero. */
function unguarded(cell: string): string {
  if (cell.startsWith("'")) return cell.replace(/^'(?=\d+$)/, '');
  return cell.startsWith('="') && cell.endsWith('"') ? cell.slice(2, -1).replaceAll('""', '"') : cell;
}

export function readCsv(content: string): string[][] {
  const text = content.replace(/\r\n?/g, '\n');
  // Blank rows mislead the guess, but the second pass keeps them so that row numbers stay true.
  const { meta } = Papa.parse(text, {
    preview: 50,
    skipEmptyLines: 'greedy',
    delimitersToGuess: [',', ';', '\t'],
  });
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: meta.delimiter,
    newline: '\n',
    transform: unguarded,
  });
  const [error] = errors;
  if (error)
    throw new UnreadableFile('A quotation mark is not closed where its cell ends', (error.row ?? 0) + 1);
  return data;
}
