import type { ImportOptions } from '../services/imports/import-tables';
import { problemLines } from '../services/imports/problem-lines';
import { type ReadTable, readPaths } from '../services/imports/read/paths';
import type { ImportProblem, ImportReport } from '../services/imports/report';
import { sheetNamed } from '../services/imports/sheets';
import { CommandFailure } from './failure';
import { counted, tell } from './output';
import type { Settings } from './settings';
import { withCommands } from './store';

interface Options extends Pick<ImportOptions, 'org' | 'dryRun' | 'hidden'> {
  encoding?: string;
}

function checkEncoding(encoding: string | undefined): void {
  try {
    new TextDecoder(encoding);
  } catch {
    throw new CommandFailure(`There is no encoding ${encoding}. Try utf-8, gbk, big5 or windows-1252.`);
  }
}

function refuseIfAny(problems: readonly ImportProblem[]): void {
  if (problems.length === 0) return;
  const lines = problemLines(problems);
  for (const line of lines) tell(line);
  throw new CommandFailure(`${counted(lines.length, 'problem')}. Nothing was imported.`);
}

function printReading(tables: readonly ReadTable[], report: ImportReport): void {
  for (const [index, { file, rows, names }] of report.tables.entries()) {
    const examples = names.length > 0 ? `, such as ${names.join('; ')}` : '';
    console.log(`Read ${file} as ${tables[index]?.format}: ${counted(rows, 'row')}${examples}`);
  }
}

function printChanges({ counts, moved }: ImportReport): void {
  for (const [sheet, { added, updated, unchanged, removed }] of Object.entries(counts)) {
    const gone = removed > 0 ? `, ${removed} removed` : '';
    console.log(`${sheet}: ${added} added, ${updated} updated, ${unchanged} unchanged${gone}`);
  }
  if (moved > 0) console.log(`${counted(moved, 'pending request')} moved to other approvers`);
}

export async function importFiles(
  settings: Settings,
  paths: readonly string[],
  { org, dryRun, hidden, encoding }: Options,
): Promise<void> {
  checkEncoding(encoding);
  const { tables, remarks } = await readPaths(paths, encoding);
  refuseIfAny(remarks.problems);

  // Without an organisation file nothing can go into a new store, so a missing one is a mistyped address.
  const create = tables.some(({ name }) => sheetNamed(name) === 'organisation');
  const report = await withCommands(settings, { create }, (commands) =>
    commands.importTables({ tables, org, dryRun, hidden }, tell),
  );
  printReading(tables, report);
  printChanges(report);
  for (const warning of [...remarks.warnings, ...report.warnings]) tell(`Warning: ${warning}`);
  refuseIfAny(report.problems);
  console.log(dryRun ? 'Dry run: nothing was stored.' : 'Imported.');
}
