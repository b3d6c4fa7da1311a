/** Payroll lists a payslip's totals among its lines. Counted as lines, they would double the pay. */
import type { Row } from '../read/rows';
import { type Remarks, quoted } from '../report';
import { folded } from '../spelling';

type Kind = 'earning' | 'deduction';

export interface GivenLine {
  row: Row<'payslips'>;
  label: string;
  kind: Kind | 'total' | null;
  amount: number;
}

type PayLine = GivenLine & { kind: Kind };

type Sum = Kind | 'net' | 'any';

const total = '(?:合计|总计|小计|总额|总和|金额)';
/** Labels that can only be a sum of the whole payslip. */
const sumLabels: [RegExp, Sum][] = [
  [/^(?:total )?(?:net(?: (?:pay|salary|amount|wages?|total))?|take ?home(?: pay)?)$/, 'net'],
  [new RegExp(`^(?:实发|实付|實發|到手|税后)(?:工资|薪资|工資)?${total}?$`), 'net'],
  [/^(?:total )?gross(?: (?:pay|salary|earnings|amount|wages?|total))?$/, 'earning'],
  [/^total (?:earnings?|pay|payments|income|salary)$|^earnings? total$/, 'earning'],
  [
    new RegExp(`^(?:应发|应付|應發|税前)(?:工资|薪资|工資)?${total}?$|^(?:收入|工资)${total}$|^总收入$`),
    'earning',
  ],
  [/^total deductions?$|^deductions? total$/, 'deduction'],
  [new RegExp(`^(?:应扣|扣款|扣除|代扣|扣发|应扣款)项?${total}$`), 'deduction'],
  [/^(?:grand |sub ?)?total$|^[合总總小][计計]$/, 'any'],
];

/** `加班费合计` may be a line of its own, or the sum of those above it. */
const maybeSubtotal = /total|[合总小]计/i;

const isPayLine = (line: GivenLine): line is PayLine => line.kind === 'earning' || line.kind === 'deduction';

const cents = (lines: readonly GivenLine[]): number =>
  lines.reduce((sum, { amount }) => sum + Math.round(amount * 100), 0);

function sumNamedBy(label: string): Sum | undefined {
  const halves = folded(label.replaceAll('-', ' ')).match(/\p{sc=Han}+|[a-z]+(?: [a-z]+)*/gu) ?? [];
  const sums = halves.map((half) => sumLabels.find(([pattern]) => pattern.test(half))?.[1]);
  return sums.includes(undefined) ? undefined : sums[0];
}

/** Whether the line adds up two or more of its kind that stand right above it. */
function sumsLinesAbove(line: GivenLine, above: readonly GivenLine[]): boolean {
  const run = above.slice(above.findLastIndex(({ kind }) => kind !== line.kind) + 1);
  return run.some((_, start) => run.length - start > 1 && cents(run.slice(start)) === cents([line]));
}

/** Gives a function from a payslip's rows to the lines that count. */
export function totalsRemover(remarks: Remarks): (given: readonly GivenLine[]) => PayLine[] {
  const sums = new Map<string, Sum | undefined>();
  const sumOf = ({ label, kind }: GivenLine): Sum | undefined => {
    if (!sums.has(label)) sums.set(label, sumNamedBy(label));
    return sums.get(label) ?? (kind === 'total' ? 'any' : undefined);
  };

  return (given) => {
    const lines: PayLine[] = [];
    for (const line of given) {
      if (sumOf(line) || (maybeSubtotal.test(line.label) && sumsLinesAbove(line, lines))) continue;
      if (isPayLine(line)) lines.push(line);
      else remarks.problem(line.row, 'kind', 'The cell is empty');
    }
    const totals = given.filter(sumOf);
    const ofKind = (kind: Kind): GivenLine[] => lines.filter((line) => line.kind === kind);
    // Pay that is not itemised comes as its total alone.
    for (const kind of ['earning', 'deduction'] as const) {
      const only = totals.find(
        (line) => sumOf(line) === kind || (sumOf(line) === 'any' && line.kind === kind),
      );
      if (only && ofKind(kind).length === 0)
        lines.splice(kind === 'earning' ? 0 : lines.length, 0, { ...only, kind });
    }

    const [earning, deduction] = [cents(ofKind('earning')), cents(ofKind('deduction'))];
    const expected = { earning, deduction, net: earning - deduction };
    for (const line of totals) {
      const sum = sumOf(line) ?? 'any';
      const fits = sum === 'any' ? Object.values(expected) : [expected[sum]];
      const above = given
        .slice(0, given.indexOf(line))
        .filter((each) => isPayLine(each) && lines.includes(each));
      if (fits.includes(cents([line])) || (sum === 'any' && sumsLinesAbove(line, above))) continue;
      const cause = `${quoted(line.label)} is a total, but the payslip's other lines do not add up to it`;
      remarks.problem(
        line.row,
        'amount',
        `${cause}. Correct them, delete this row, or rename it if it is pay of its own`,
      );
    }
    return lines;
  };
}
