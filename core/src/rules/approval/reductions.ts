/** Approving less of a line than was claimed. The claimed amounts stay as they are. */
import { nightsBetween } from '../../calendar';
import { unique } from '../../collections';
import type { AskedReduction, Reduction } from '../../contracts/approving';
import type { Finding } from '../../contracts/assessment';
import type { Line } from '../../contracts/fields';
import type { FieldError } from '../../contracts/problem';
import { limits } from '../../limits';
import { Decimal, apportion, baseAmount, roundMoney, sum, zero } from '../../money';
import { reasonErrors } from '../review';

type Lowered = Pick<Reduction, 'lineId' | 'amount'>;

function reductionOf<Found extends Lowered>(line: Line, reductions: readonly Found[]): Found | undefined {
  return reductions.find(({ lineId }) => lineId === line.id);
}

/** What is left of a line, in its own currency. */
export function approvedAmount(line: Line, reductions: readonly Lowered[]): number {
  return reductionOf(line, reductions)?.amount ?? line.amount ?? 0;
}

/** A part of a line in the base currency, unrounded. A card's charge shrinks in proportion. */
function baseShare(line: Line, amount: number): Decimal {
  return line.amount ? baseAmount(line).times(amount).dividedBy(line.amount) : zero;
}

/** The other lines keep their rounded amounts, so the total is the sum of what each line pays. */
export function approvedTotal(lines: readonly Line[], reductions: readonly Reduction[]): number {
  const claimed = apportion(lines);
  return roundMoney(
    sum(lines.map((line, index) => reductionOf(line, reductions)?.baseAmount ?? claimed[index] ?? 0)),
  );
}

/** Those that name a line of the claim, in the order of its lines. */
export function describeReductions(lines: readonly Line[], asked: readonly AskedReduction[]): Reduction[] {
  const claimed = apportion(lines);
  return lines.flatMap((line, index) => {
    const reduction = reductionOf(line, asked);
    const { category, currency, amount: claimedAmount } = line;
    if (!reduction || !category || !currency || !claimedAmount) return [];
    // The claimed amount may have given up cents to the rounding of the total.
    const base = Math.min(roundMoney(baseShare(line, reduction.amount)), claimed[index] ?? 0);
    return { ...reduction, line: index + 1, category, currency, claimedAmount, baseAmount: base };
  });
}

/** A line that is lowered again keeps the earlier reason, which explains the rest of the difference. */
export function mergeReductions(earlier: readonly Reduction[], later: readonly Reduction[]): Reduction[] {
  const byLine = new Map(earlier.map((reduction) => [reduction.lineId, reduction]));
  for (const reduction of later) {
    const reasons = [byLine.get(reduction.lineId)?.reason ?? [], reduction.reason].flat();
    byLine.set(reduction.lineId, { ...reduction, reason: unique(reasons).join('; ') });
  }
  return [...byLine.values()].sort((a, b) => a.line - b.line);
}

export function reductionErrors(
  lines: readonly Line[],
  earlier: readonly Reduction[],
  asked: readonly AskedReduction[],
): FieldError[] {
  const errors = asked.flatMap(({ lineId, amount, reason }, index): FieldError[] => {
    const prefix = `reductions.${index}`;
    const line = lines.find(({ id }) => id === lineId);
    if (!line) return [{ path: `${prefix}.lineId`, code: 'unknown' }];
    if (asked.findIndex((other) => other.lineId === lineId) < index)
      return [{ path: `${prefix}.lineId`, code: 'repeated' }];
    const limit = approvedAmount(line, earlier);
    const tooHigh: FieldError[] =
      amount < limit ? [] : [{ path: `${prefix}.amount`, code: 'notLower', limit }];
    return [...tooHigh, ...reasonErrors(`${prefix}.reason`, reason)];
  });
  if (errors.length > 0) return errors;
  const left = approvedTotal(lines, mergeReductions(earlier, describeReductions(lines, asked)));
  return left > 0 ? [] : [{ path: 'reductions', code: 'nothingLeft' }];
}

function nightsOf({ from = '', to = from }: Finding): number {
  return nightsBetween(from, to) + 1;
}

/** For all of its nights, and without the rounding of a night's share: a third of 1,000 is not 333.33. */
function excessOf(finding: Finding, flagged: readonly Line[]): Decimal {
  const excess = new Decimal(finding.value).minus(finding.limit);
  if (finding.kind !== 'night') return excess;
  const nightly = sum(flagged.map((line) => baseAmount(line).dividedBy(line.nights ?? 1)));
  return excess.plus(nightly).minus(roundMoney(nightly)).times(nightsOf(finding));
}

/** A finding's excess, less what reductions of its other lines have taken. A stay's are spread over its flagged nights. */
function remainingExcess(
  finding: Finding,
  { lines, findings }: FlaggedClaim,
  reductions: readonly Lowered[],
): Decimal {
  const flagged = lines.filter(({ id }) => finding.lines.includes(id));
  const taken = flagged.map((line) => {
    const cut = baseAmount(line).minus(baseShare(line, approvedAmount(line, reductions)));
    if (finding.kind !== 'night') return cut;
    const stays = findings.filter((other) => other.kind === 'night' && other.lines.includes(line.id));
    return cut.times(nightsOf(finding)).dividedBy(sum(stays.map(nightsOf)));
  });
  return Decimal.max(excessOf(finding, flagged).minus(sum(taken)), 0);
}

interface FlaggedClaim {
  lines: readonly Line[];
  findings: readonly Finding[];
}

/**
 * The amount that "Reduce to the standard" leaves of a line, or null when that would not lower it.
 * The excesses of different nights add up. Any other finding counts the same money again, so the largest holds.
 */
export function amountWithinStandard(
  claim: FlaggedClaim,
  line: Line,
  reductions: readonly Lowered[],
): number | null {
  const own = claim.findings.filter((finding) => finding.lines.includes(line.id));
  if (own.length === 0 || !line.amount) return null;
  const others = reductions.filter(({ lineId }) => lineId !== line.id);
  const remaining = (finding: Finding): Decimal => remainingExcess(finding, claim, others);
  const excess = Decimal.max(
    sum(own.filter(({ kind }) => kind === 'night').map(remaining)),
    ...own.filter(({ kind }) => kind !== 'night').map(remaining),
  );
  const base = baseAmount(line);
  const amount = Decimal.max(base.minus(excess), 0)
    .times(line.amount)
    .dividedBy(base)
    // Settles the far digits of a recurring share, which would otherwise cost a cent.
    .toDecimalPlaces(20)
    .toDecimalPlaces(limits.amountPlaces, Decimal.ROUND_DOWN)
    .toNumber();
  return amount < approvedAmount(line, reductions) ? amount : null;
}
