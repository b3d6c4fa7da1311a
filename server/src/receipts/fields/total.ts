/** Which amount is the total: the one that the labels, the payment and the sums agree on best. */
import type { Role } from './amount-labels';
import { centsInWords } from './amounts';
import { type Entry, entriesOf } from './entries';
import type { Row } from './rows';

export interface Total {
  cents: number;
  taxCents: number | undefined;
  /** A second source on the receipt agrees. */
  confirmed: boolean;
}

const labelWeights: Partial<Record<Role, number>> = {
  finalTotal: 5,
  total: 4,
  due: 3.5,
  price: 2,
  subtotal: 1.5,
};
const totals: (Role | undefined)[] = ['finalTotal', 'total', 'due'];
/** What a till may drop or add in rounding, in cents. */
const roundingStep = 5;
const mostEntries = 400;

function withRole(entries: Entry[], ...roles: (Role | undefined)[]): Entry[] {
  return entries.filter(({ role, cents }) => roles.includes(role) && cents > 0);
}

/** `wholeNumbers` is how far an amount without decimals is believed. */
function weightOf({ role, inTable, isMoney }: Entry, wholeNumbers = 0.7): number {
  return ((role && labelWeights[role]) ?? 0) * (inTable ? 0.6 : 1) * (isMoney ? 1 : wholeNumbers);
}

/** What was handed over, less the change. */
function paidInCash(entries: Entry[]): number[] {
  return withRole(entries, 'change').flatMap((change) =>
    entries
      .filter(
        ({ row, role, cents }) =>
          Math.abs(change.row - row) <= 3 && cents > change.cents && role !== 'subtotal',
      )
      .filter(({ role }) => role === 'cash' || role === 'finalTotal' || role === undefined)
      .filter(({ isMoney }) => isMoney || !change.isMoney || change.cents % 100 === 0)
      .map(({ cents }) => cents - change.cents),
  );
}

/** Whether the amount is an earlier sum with the taxes, fees, discounts and rounding that follow it. */
function followsFrom(entries: Entry[], base: Entry, cents: number): boolean {
  const signs: Partial<Record<Role, number[]>> = {
    tax: [1, 0],
    addition: [1, 0],
    discount: [-1, 0],
    rounding: [1, -1],
  };
  const steps = entries.filter(
    ({ row, role, cents }) => row >= base.row && row <= base.row + 6 && cents > 0 && role && role in signs,
  );
  const reached = steps
    .slice(0, 6)
    .reduce(
      (sums, step) =>
        sums.flatMap((sum) => (signs[step.role as Role] ?? []).map((sign) => sum + sign * step.cents)),
      [base.cents],
    );
  return cents !== base.cents && reached.includes(cents);
}

interface Candidate {
  cents: number;
  score: number;
  confirmed: boolean;
}

function assess(entries: Entry[], cents: number, cash: number[], inWords: number | undefined): Candidate {
  const same = entries.filter((entry) => entry.cents === cents && entry.role !== 'other');
  const printsCents = entries.filter(({ isMoney }) => isMoney).length > 2;
  const label = Math.max(0, ...same.map((entry) => weightOf(entry, printsCents ? 0.3 : 0.7)));
  const hasChange = withRole(entries, 'change').length > 0;
  const payments = new Set(
    withRole(entries, 'card', 'cash')
      .filter(({ isMoney }) => isMoney)
      .map((payment) => payment.cents),
  );
  const isSplit = payments.size > 1 && [...payments].reduce((sum, part) => sum + part) === cents;
  const byCard = isSplit || same.some(({ role, isMoney }) => role === 'card' && (isMoney || label > 0));
  const byCash = cash.includes(cents) || (!hasChange && same.some(({ role }) => role === 'cash'));
  const bases = withRole(entries, 'subtotal', ...totals);
  const summed = bases.some(
    (base) => same.some(({ row }) => row > base.row) && followsFrom(entries, base, cents),
  );
  const lastRow = Math.max(
    -1,
    ...same
      .filter(({ inTable, role }) => !inTable && role !== undefined && role in labelWeights)
      .map(({ row }) => row),
  );
  const superseded = withRole(entries, ...totals, 'card', 'cash', undefined).some(
    (later) =>
      later.row > lastRow &&
      later.cents !== cents &&
      !later.inTable &&
      (later.role !== undefined || later.cents > cents) &&
      same.some(
        (base) =>
          weightOf(base) > 0 &&
          (followsFrom(entries, base, later.cents) ||
            (later.role !== undefined &&
              Math.abs(later.cents - cents) < roundingStep &&
              later.cents % roundingStep === 0)),
      ),
  );
  const isPartOfTotal =
    same.every(({ inTable, role }) => inTable || !totals.includes(role)) &&
    withRole(entries, ...totals).some(
      (total) => !total.inTable && total.isMoney && total.cents > cents + roundingStep,
    );
  const spelt = cents === inWords;
  const money = entries.filter(
    ({ isMoney, role }) => isMoney && !['other', 'deposit', 'cash', 'change'].includes(role ?? ''),
  );
  const isLargest = money.every((entry) => entry.cents <= cents) && same.some(({ isMoney }) => isMoney);
  const score =
    label +
    (byCard || byCash ? 3 : 0) +
    (summed ? 2 : 0) +
    (spelt ? 5 : 0) +
    (isLargest ? 1 : 0) +
    0.3 * Math.min(same.length, 4) -
    (superseded ? 4.5 : 0) -
    (isPartOfTotal ? 2 : 0);
  const labelled = same.some(({ role }) => totals.includes(role));
  // It may be the last of several payments, or one page's share. A total that is too low would accuse the applicant.
  const isDwarfed =
    withRole(entries, 'discount').length === 0 &&
    entries.some(
      (entry) =>
        entry.isMoney &&
        entry.cents > 1.5 * cents &&
        (entry.role === 'deposit' || totals.includes(entry.role)),
    );
  const agreed = spelt || (labelled && !isDwarfed && (byCard || byCash || summed));
  return { cents, score, confirmed: agreed && !superseded && same.length > 0 };
}

/** A receipt may state each tax and then their sum, or repeat them in a summary. */
function taxOn(entries: Entry[], total: number): number | undefined {
  const taxes = withRole(entries, 'tax').filter(({ cents, isMoney }) => isMoney && cents < 0.22 * total);
  const bases = entries
    .filter(({ role }) => role === 'subtotal' || role === 'total')
    .map(({ cents }) => cents);
  const distinct = [...new Set(taxes.map(({ cents }) => cents))];
  const sums = [...distinct, distinct.reduce((sum, cents) => sum + cents, 0)];
  const inTable = entries.find(
    ({ cents, row, inTable }) =>
      inTable &&
      cents > 0 &&
      cents < 0.22 * total &&
      entries.some((net) => net.row === row && net.cents + cents === total),
  );
  return (
    sums.find((tax) => tax > 0 && bases.includes(total - tax)) ??
    inTable?.cents ??
    (distinct.length === 1 ? distinct[0] : undefined)
  );
}

/** `netCents` is the amount without tax, where a QR code gave it. */
export function totalOn(rows: Row[], netCents?: number): Total | undefined {
  const entries = entriesOf(rows).slice(-mostEntries);
  const inWords = rows.map(({ text }) => centsInWords(text)).find(Boolean);
  const cash = paidInCash(entries);
  const stated = entries
    .filter(({ role, isMoney }) => role !== 'other' && role !== 'change' && (isMoney || role))
    .map(({ cents }) => cents);
  const isNetWithTax = (cents: number): boolean =>
    entries.some((tax) => tax.isMoney && tax.cents + (netCents ?? NaN) === cents);
  // Beside prices with cents, a far larger bare number is a serial number.
  const prices = entries.filter(({ isMoney }) => isMoney).map(({ cents }) => cents);
  const ceiling = prices.length > 2 ? 20 * Math.max(...prices) : Infinity;
  const [best, second] = [...new Set([...stated, ...cash, inWords ?? 0])]
    .filter((cents) => cents > 0 && (cents === inWords || cents <= ceiling))
    .map((cents) => assess(entries, cents, cash, inWords))
    .map((candidate) =>
      candidate.score >= 3 && isNetWithTax(candidate.cents)
        ? { ...candidate, score: candidate.score + 3, confirmed: true }
        : candidate,
    )
    .sort((a, b) => b.score - a.score || b.cents - a.cents);
  if (!best) return undefined;
  const contested = second !== undefined && best.score - second.score < (second.confirmed ? 3 : 1.5);
  return { cents: best.cents, taxCents: taxOn(entries, best.cents), confirmed: best.confirmed && !contested };
}
