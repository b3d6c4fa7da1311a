import type { Claim } from '@expense-approval/core/contracts/requests';
import { apportion } from '@expense-approval/core/money';
import { checkLines } from '@expense-approval/core/rules/receipts/receipt-notices';
import { fieldWords } from '@expense-approval/core/wording/fields';
import {
  describeAgreement,
  describeReading,
  lineConversion,
  lineCounts,
} from '@expense-approval/core/wording/lines';
import { claimTotals, reducedTo } from '@expense-approval/core/wording/reductions';
import type { OrganisationWords } from '@expense-approval/core/wording/words';
import type { Cell, Table } from '../../printing/printout';
import { amountColumn, body, inOneLine, note, strong, warning } from './cells';
import type { Receipt } from './receipts';

/** The lines, and under them the totals. */
export function lineTables(words: OrganisationWords, claim: Claim, receipts: readonly Receipt[]): Table[] {
  const { t, baseMoney } = words;
  const { label, value, lineAmount } = fieldWords(words, claim);
  const checks = checkLines(claim.lines, claim.files);
  const baseAmounts = apportion(claim.lines);

  function receiptNotes({ id, receiptFileIds }: Claim['lines'][number]): Cell {
    const check = checks.get(id);
    const attached = receipts
      .filter((receipt) => receiptFileIds.includes(receipt.id))
      .map(({ position }) => t('printing.receipt', { position }));
    const agreement = check && describeAgreement(words, check);
    return [
      ...note(
        attached.length > 0 && t('printing.attached', { receipts: attached.join(t('common.listSeparator')) }),
      ),
      ...note(...(check?.readings ?? []).map((reading) => describeReading(words, reading))),
      ...(check?.result === 'over' ? warning : note)(agreement),
    ];
  }

  const rows = claim.lines.map((line, index) => {
    const base = { amount: baseAmounts[index] ?? 0, currency: claim.currency };
    const conversion = line.currency === claim.currency ? null : lineConversion(words, line, base);
    const reduction = claim.reductions?.find(({ lineId }) => lineId === line.id);
    return [
      body(String(index + 1)),
      body(value('date', line.date)),
      [...body(value('category', line.category)), ...note(...lineCounts(words, line))],
      [
        ...body(line.description),
        ...warning(line.overStandard && t('findings.overStandard')),
        ...(reduction
          ? [...strong(reducedTo(words, reduction, claim.currency)), ...body(reduction.reason)]
          : []),
        ...note(conversion && inOneLine(conversion.source, conversion.result)),
        ...receiptNotes(line),
      ],
      [...body(lineAmount(line)), ...note(conversion && baseMoney(base.amount))],
    ];
  });
  const columns = [
    { heading: t('printing.position'), width: 28 },
    { heading: label('date'), width: 82 },
    { heading: label('category'), width: 74 },
    { heading: label('description') },
    { heading: label('amount'), ...amountColumn },
  ];
  return [
    { title: t('requests.detail.lines', { count: rows.length }), columns, rows },
    {
      columns: [{ align: 'right' }, amountColumn],
      rows: claimTotals(words, claim).map((total) => [strong(total.label), strong(total.value)]),
    },
  ];
}
