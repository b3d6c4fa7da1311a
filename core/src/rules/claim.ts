import type { Day } from '../calendar';
import { unique } from '../collections';
import { type Finding, emptyAssessment } from '../contracts/assessment';
import type { ClaimFields, Line } from '../contracts/fields';
import type { FieldError } from '../contracts/problem';
import type { Reference, Spending } from '../contracts/reference';
import { limits } from '../limits';
import { claimTotal } from '../money';
import { checkOutlays } from './claim-findings';
import { claimNotices } from './claim-notices';
import { approvedTrips, countedOutlays, currentTrip, outlaysOf, tripSpending } from './outlays';
import { type Review, costCentreErrors, missingFields, reasonErrors, unknownChoice } from './review';
import type { Policy } from './standards';

export interface ClaimContext {
  requestId: string;
  reference: Policy & Pick<Reference, 'costCentres'>;
  spending: Spending;
  today: Day;
}

/** Fills in what goes without saying: the base currency and its rate, and a hotel's one night. */
export function completeLine(line: Line, baseCurrency: string): Line {
  const currency = line.currency ?? baseCurrency;
  return {
    ...line,
    currency,
    fxRate: currency === baseCurrency ? 1 : line.fxRate,
    nights: line.category === 'hotel' ? (line.nights ?? 1) : null,
    receiptFileIds: unique(line.receiptFileIds),
  };
}

export function flaggedLineIds(findings: readonly Finding[]): Set<string> {
  return new Set(findings.flatMap((finding) => finding.lines));
}

function lineErrors(line: Line, index: number, flagged: boolean): FieldError[] {
  const prefix = `lines.${index}.`;
  const errors = missingFields(line, ['date', 'category', 'amount', 'currency', 'fxRate'], prefix);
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
  { requestId, reference, spending, today }: ClaimContext,
): Review {
  const approved = approvedTrips(spending.trips);
  const linked = currentTrip(approved, claim.tripId);
  const own = outlaysOf(claim, approved, null);
  const outlays = [...own, ...countedOutlays(spending, requestId)];
  const { findings, noStandard } = checkOutlays(reference, outlays, claim.cityId);
  const trips = unique([linked, ...own.map((outlay) => outlay.trip)]).flatMap((trip) => trip ?? []);
  const bars = trips.map((trip) => tripSpending(reference, trip, outlays));
  const notices = claimNotices(outlays, bars, spending.trips, today);
  const total = claimTotal(claim.lines);
  const flagged = flaggedLineIds(findings);

  const errors = [
    ...missingFields(claim, ['title']),
    ...unknownChoice('cityId', claim.cityId, reference.cities),
    ...costCentreErrors(claim.costCentre, reference.costCentres),
  ];
  if (claim.tripId && !linked) errors.push({ path: 'tripId', code: 'tripNotApproved' });
  if (claim.lines.length === 0) errors.push({ path: 'lines', code: 'linesRequired' });
  errors.push(...claim.lines.flatMap((line, index) => lineErrors(line, index, flagged.has(line.id))));
  if (errors.length === 0 && total === 0) errors.push({ path: 'lines', code: 'notPositive' });
  errors.push(...totalErrors(total));

  return { assessment: { ...emptyAssessment, total, findings, notices, noStandard, spending: bars }, errors };
}
