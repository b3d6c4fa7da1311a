import type { Day } from '../calendar';
import { unique } from '../collections';
import { type Finding, emptyAssessment } from '../contracts/assessment';
import type { ClaimFields, Line } from '../contracts/fields';
import type { FieldError } from '../contracts/problem';
import type { Reference, Spending } from '../contracts/reference';
import { limits } from '../limits';
import { claimTotal } from '../money';
import { checkExpenses } from './claim-findings';
import { claimNotices } from './claim-notices';
import { checkEntertainment } from './entertainment';
import { type RatePolicy, unusualRateNotices, withCompanyRate } from './exchange-rates';
import {
  type Expense,
  approvedTrips,
  countedExpenses,
  currentTrip,
  expensesOf,
  relatedExpenses,
  tripSpending,
  tripsDuring,
} from './expenses';
import { type Review, costCentreErrors, missingFields, reasonErrors, unknownChoice } from './review';
import { splitClaimNotices } from './split-claims';
import type { Policy } from './standards';

export interface ClaimContext {
  requestId: string;
  reference: Policy & RatePolicy & Pick<Reference, 'costCentres' | 'chains'>;
  spending: Spending;
  today: Day;
  /** The `countedExpenses` of that spending, from a form that reviews at each keystroke. */
  counted?: readonly Expense[];
}

/** Fills in what goes without saying: the base currency, the company's rate, and a hotel's one night. */
export function completeLine(line: Line, policy: RatePolicy): Line {
  const { baseCurrency } = policy;
  const currency = line.currency ?? baseCurrency;
  const completed = {
    ...line,
    currency,
    fxRate: currency === baseCurrency ? 1 : line.fxRate,
    nights: line.category === 'hotel' ? (line.nights ?? 1) : null,
    attendees: line.category === 'entertainment' ? line.attendees : undefined,
    receiptFileIds: unique(line.receiptFileIds),
  };
  return withCompanyRate(completed, policy);
}

export function flaggedLineIds(findings: readonly Finding[]): Set<string> {
  return new Set(findings.flatMap((finding) => finding.lines));
}

const neededFields: (keyof Line)[] = ['date', 'category', 'amount', 'currency'];
const neededWithRate: (keyof Line)[] = [...neededFields, 'fxRate'];

function lineErrors(line: Line, index: number, flagged: boolean): FieldError[] {
  const prefix = `lines.${index}.`;
  const errors = missingFields(line, line.chargedAmount ? neededFields : neededWithRate, prefix);
  if (line.receiptFileIds.length === 0)
    errors.push({ path: `${prefix}receiptFileIds`, code: 'receiptRequired' });
  return flagged ? [...errors, ...reasonErrors(`${prefix}overReason`, line.overReason)] : errors;
}

function totalErrors(total: number): FieldError[] {
  return total < limits.amount ? [] : [{ path: 'lines', code: 'tooLarge', limit: limits.amount }];
}

/** Expects lines that went through `completeLine`. */
export function reviewClaim(
  claim: ClaimFields,
  { requestId, reference, spending, today, counted = countedExpenses(spending, requestId) }: ClaimContext,
): Review {
  const approved = approvedTrips(spending.trips);
  const linked = currentTrip(approved, claim.tripId);
  const own = expensesOf(claim, linked ? [linked] : tripsDuring(claim.lines, approved), null);
  const trips = unique([linked, ...own.map((expense) => expense.trip)]).flatMap((trip) => trip ?? []);
  const expenses = [...own, ...relatedExpenses(own, trips, counted)];
  // On a cancelled trip it is a fee like any other.
  const isHosting = ({ category, trip }: Expense): boolean =>
    category === 'entertainment' && !trip?.cancelledAt;
  const hosting = checkEntertainment(reference, expenses.filter(isHosting), claim);
  const { findings, noStandard } = checkExpenses(
    reference,
    expenses.filter((expense) => !isHosting(expense)),
    claim.cityId,
  );
  findings.push(...hosting.findings);
  if (hosting.lacksStandard) noStandard.push('entertainment');
  const bars = trips.map((trip) => tripSpending(reference, trip, expenses));
  const notices = claimNotices(expenses, bars, spending.trips, today, reference.baseCurrency);
  const total = claimTotal(claim.lines);
  notices.push(
    ...unusualRateNotices(claim.lines, reference),
    ...splitClaimNotices(reference.chains.expense, total, bars),
  );
  const flagged = flaggedLineIds(findings);

  const errors = [
    ...missingFields(claim, ['title']),
    ...unknownChoice('cityId', claim.cityId, reference.cities),
    ...costCentreErrors(claim.costCentre, reference.costCentres),
  ];
  if (claim.tripId && !linked) errors.push({ path: 'tripId', code: 'tripNotApproved' });
  if (claim.lines.length === 0) errors.push({ path: 'lines', code: 'linesRequired' });
  errors.push(...claim.lines.flatMap((line, index) => lineErrors(line, index, flagged.has(line.id))));
  errors.push(...hosting.errors);
  if (errors.length === 0 && total === 0) errors.push({ path: 'lines', code: 'notPositive' });
  errors.push(...totalErrors(total));

  return { assessment: { ...emptyAssessment, total, findings, notices, noStandard, spending: bars }, errors };
}
