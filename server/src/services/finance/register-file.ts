/** What the register shows, as a spreadsheet with a row for each request. */
import type { Readable } from 'node:stream';
import { type Day, dayIn } from '@expense-approval/core/calendar';
import type { RegisterFilter, SpreadsheetFormat } from '@expense-approval/core/contracts/finance';
import { type Category, categories } from '@expense-approval/core/contracts/vocabulary';
import type { Columns } from '../../spreadsheets/write/columns';
import { csvStream } from '../../spreadsheets/write/csv';
import { mostRowsInWorksheet, workbookStream, worksheet } from '../../spreadsheets/write/workbook';
import { type RegisterRow, selectRegisterGroups, selectRegisterPage } from '../../storage/finance/register';
import { type Actor, type Backend, reading } from '../backend';
import type { Directory } from '../directory';
import { Refusal } from '../refusal';
import { readingAsFinance } from './access';
import { amountOf, criteriaOf, firstPosition, positionOf, registerItemOf, tallyOf } from './register';

interface FileRow extends Record<Category, number | null> {
  number: string | null;
  type: string;
  status: string;
  title: string;
  employeeCode: string;
  employeeName: string;
  department: string;
  costCentre: string;
  submittedOn: Day | null;
  startDate: Day | null;
  endDate: Day | null;
  claimedTotal: number;
  amount: number;
  currency: string;
  flags: string;
  payment: string | null;
  batch: number | null;
  paidOn: Day | null;
}

const columns: Columns<FileRow> = {
  number: ['text', 12],
  type: ['text', 9],
  status: ['text', 11],
  title: ['text', 36],
  employeeCode: ['text', 15],
  employeeName: ['text', 20],
  department: ['text', 22],
  costCentre: ['text', 14],
  submittedOn: ['day', 13],
  startDate: ['day', 12],
  endDate: ['day', 12],
  claimedTotal: ['money', 17],
  amount: ['money', 17],
  currency: ['text', 10],
  hotel: ['money', 14],
  transport: ['money', 14],
  meal: ['money', 14],
  other: ['money', 14],
  entertainment: ['money', 14],
  flags: ['text', 30],
  payment: ['text', 10],
  batch: ['number', 7],
  paidOn: ['day', 12],
};

/** A page is this small, so that an embedded server answers its users in between. */
const rowsPerPage = 500;

function fileRowOf(row: RegisterRow, directory: Directory): FileRow {
  const item = registerItemOf(row, directory);
  const { submittedAt } = row.request;
  const byCategory = categories.map((category) => [category, amountOf(row, category) || null]);
  const lapses = [item.cancelledAt && 'cancelled', item.replacedById && 'replaced'].filter(Boolean);
  return {
    ...item,
    ...(Object.fromEntries(byCategory) as Record<Category, number | null>),
    employeeCode: directory.employee(item.employeeId).code,
    employeeName: item.applicant.name,
    costCentre: item.costCentres.join('; '),
    submittedOn: submittedAt && dayIn(directory.organisation.timeZone, submittedAt),
    claimedTotal: item.total,
    flags: [...item.flags, ...lapses].join('; '),
  };
}

export async function openRegisterFile(
  backend: Backend,
  actor: Actor,
  filter: RegisterFilter,
  format: SpreadsheetFormat,
): Promise<Readable> {
  const { criteria, groups } = await readingAsFinance(backend, actor, async (scope, directory) => {
    const asked = criteriaOf(filter, actor, directory);
    return { criteria: asked, groups: await selectRegisterGroups(scope, asked) };
  });
  if (format === 'xlsx' && tallyOf(groups).count > mostRowsInWorksheet)
    throw new Refusal(
      'tooLarge',
      'A worksheet cannot hold so many rows. Narrow the filters, or ask for csv.',
    );

  async function* pages(): AsyncGenerator<FileRow[]> {
    for (let after = firstPosition(groups); ;) {
      const rows = await reading(backend, actor, (scope) =>
        selectRegisterPage(scope, criteria, after, rowsPerPage),
      );
      const last = rows.at(-1);
      if (!last) return;
      const directory = await reading(backend, actor, (scope) =>
        backend.directories.at(scope, last.revision),
      );
      yield rows.map((row) => fileRowOf(row, directory));
      if (rows.length < rowsPerPage) return;
      after = positionOf(last);
    }
  }
  return format === 'csv'
    ? csvStream(columns, pages())
    : workbookStream([worksheet('Register', columns, pages())]);
}
