import { existsSync } from 'node:fs';
import type { Language } from '@expense-approval/core/contracts/vocabulary';
import { templateSheets } from '../services/imports/template';
import { blankWorkbook } from '../spreadsheets/write/blank-workbook';
import { CommandFailure } from './failure';
import { writeWholeFile } from './whole-file';

export async function writeTemplate(file: string, { language }: { language: Language }): Promise<void> {
  if (!/\.xlsx$/i.test(file))
    throw new CommandFailure(`The template is a workbook, so ${file} must end in .xlsx.`);
  // It may be the same template, filled in.
  if (existsSync(file)) throw new CommandFailure(`${file} exists already. Give another name.`);
  const bytes = await blankWorkbook(templateSheets(language, new Date().getFullYear()));
  await writeWholeFile(file, async (stream) => void stream.write(bytes));
  console.log(
    `Wrote ${file}. Replace its example rows with your own, then run: expense-approval import ${file}`,
  );
}
