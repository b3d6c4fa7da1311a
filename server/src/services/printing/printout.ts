/** Words a trip or claim for paper. It takes the reader's view of the request, so it can say no more than the screen. */
import type { AnyRequest, Change } from '@expense-approval/core/contracts/requests';
import { withoutRepeats } from '@expense-approval/core/rules/receipts/receipt-notices';
import { changeWords } from '@expense-approval/core/wording/changes';
import { type Fact, requestFacts } from '@expense-approval/core/wording/facts';
import { fieldWords } from '@expense-approval/core/wording/fields';
import { findingWords } from '@expense-approval/core/wording/findings';
import { secondLabels } from '@expense-approval/core/wording/labels';
import { claimTotals } from '@expense-approval/core/wording/reductions';
import { timelineSteps } from '@expense-approval/core/wording/timeline';
import type { OrganisationWords } from '@expense-approval/core/wording/words';
import type { Cell, Printout, Table } from '../../printing/printout';
import { body, inOneLine, note, strong, warning } from './cells';
import { lineTables } from './claim-lines';
import type { Receipt } from './receipts';
import { budgetTables, itineraryTable } from './trip-tables';

export interface Printing {
  words: OrganisationWords;
  organisation: string;
  readerId: string;
  /** Says who printed it, and when. */
  stamp: string;
}

const labelColumn = { width: 96, shaded: true };

function formTables(words: OrganisationWords, request: AnyRequest): Table[] {
  const { t } = words;
  const { applicant, changedBy, replacedById } = request;
  const facts: Fact[] = [
    [t('printing.applicant'), inOneLine(applicant.name, applicant.grade)],
    [t('printing.department'), applicant.department],
    ...requestFacts(words, request),
  ];
  if (request.type === 'expense')
    facts.push(...claimTotals(words, request).map(({ label, value }): Fact => [label, value]));
  const cells = facts.flatMap(([label, value]) => [note(label), body(value)]);
  const ownWords =
    request.type === 'trip'
      ? [note(t('requests.fields.purpose')), strong(request.purpose)]
      : [note(t('requests.fields.title')), strong(request.type === 'expense' && request.title)];
  const later =
    changedBy && t(`replacement.${replacedById ? 'replacedBy' : 'pending'}`, { number: changedBy.number });
  return [
    { columns: [labelColumn, {}], rows: [ownWords] },
    {
      columns: [labelColumn, {}, labelColumn, {}],
      rows: Array.from({ length: Math.ceil(facts.length / 2) }, (_, row) =>
        cells.slice(4 * row, 4 * row + 4),
      ),
    },
    { columns: [{}], rows: later ? [[warning(later)]] : [] },
  ];
}

function findingTables(words: OrganisationWords, request: AnyRequest): Table[] {
  const { finding, reasons, notice, noStandard } = findingWords(words);
  const lines = request.type === 'expense' ? request.lines : undefined;
  const notices = withoutRepeats(request.notices).map((each) => notice(each, lines));
  if (request.noStandard.length > 0) notices.push(noStandard(request.noStandard));
  return [
    {
      title: words.t('findings.overStandard'),
      columns: [{ width: 150 }, {}],
      rows: request.findings.map((each) => {
        const { title, detail } = finding(each);
        const given = reasons(request, each).flatMap(({ label, reason }) => [
          ...note(label),
          ...body(reason),
        ]);
        return [strong(title), [...body(detail), ...given]];
      }),
    },
    { title: words.t('printing.notices'), columns: [{}], rows: notices.map((text) => [body(text)]) },
  ];
}

function changeTables({ words, readerId }: Printing, request: AnyRequest): Table[] {
  const { t } = words;
  const { lineAmount } = fieldWords(words, request);
  const { heading, beforeAndAfter, sinceReturn } = changeWords(words, request);

  function row(change: Change): Cell[] {
    if (!('field' in change)) {
      const { kind, line } = change;
      const what = t(kind === 'lineAdded' ? 'changes.added' : 'changes.removed');
      return [body(heading(change)), body(inOneLine(what, lineAmount(line), line.description))];
    }
    const { field, before, after } = beforeAndAfter(change);
    const isOfFiles = Array.isArray(change.after);
    return [
      body(heading(change), field),
      body(isOfFiles ? t('printing.otherFiles') : `${before} → ${after}`),
    ];
  }

  const columns = [{ width: 150 }, {}];
  const { replaces } = request;
  const since = sinceReturn(readerId);
  return [
    ...(replaces
      ? [{ title: t('replacement.differences', { number: replaces.number }), changes: replaces.changes }]
      : []),
    ...(since ? [{ title: since.title, changes: request.changes }] : []),
  ].map(({ title, changes }) => ({
    title,
    columns,
    rows: changes.length > 0 ? changes.map(row) : [[body(t('replacement.noDifferences'))]],
  }));
}

function timelineTable(words: OrganisationWords, request: AnyRequest): Table {
  const { t } = words;
  return {
    title: t('route.timeline'),
    columns: [{ heading: t('printing.time'), width: 110 }, { heading: t('printing.event') }],
    rows: timelineSteps(words, request).map(({ when, title, notes, comment, reductions = [] }) => [
      body(when),
      [...(when ? strong : body)(title), ...note(...notes), ...body(...reductions, comment)],
    ]),
  };
}

export function printoutOf(printing: Printing, request: AnyRequest, receipts: readonly Receipt[]): Printout {
  const { words, organisation, stamp } = printing;
  const { t, language } = words;
  return {
    language,
    organisation,
    title: t(`requests.${request.type}.one`),
    number: request.number ?? '',
    status: inOneLine(t(`vocabulary.status.${request.status}`), ...secondLabels(words, request)),
    tables: [
      ...formTables(words, request),
      ...(request.type === 'expense' ? lineTables(words, request, receipts) : []),
      ...(request.type === 'trip' ? [itineraryTable(words, request)] : []),
      ...findingTables(words, request),
      ...changeTables(printing, request),
      ...budgetTables(words, request),
      timelineTable(words, request),
    ],
    footer: inOneLine(request.number, stamp),
    receiptPages: receipts.reduce((sum, { pages }) => sum + pages, 0),
  };
}
