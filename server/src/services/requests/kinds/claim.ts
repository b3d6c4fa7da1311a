import { type Day, shiftDay } from '@expense-approval/core/calendar';
import { unique } from '@expense-approval/core/collections';
import type { ClaimFields, Line } from '@expense-approval/core/contracts/fields';
import type { FieldError } from '@expense-approval/core/contracts/problem';
import { completeLine, flaggedLineIds, reviewClaim } from '@expense-approval/core/rules/claim';
import { allocateLines } from '@expense-approval/core/rules/cost-allocation';
import { noCompanyRateNotices, rateOf, withCompanyRate } from '@expense-approval/core/rules/exchange-rates';
import { countedExpenses, currentTrip, tripSpending } from '@expense-approval/core/rules/expenses';
import { fileIdsOf } from '@expense-approval/core/rules/receipts/attachments';
import { monthlyCategories } from '@expense-approval/core/rules/standards';
import type { ClaimLineRow } from '../../../storage/requests/records';
import { invalid } from '../../refusal';
import { claimBasis, relatedSpending } from '../review/counted';
import { type RequestKind, namesOf } from './kind';

/** Each line's date and its last night, in order. */
function daysTouched(lines: readonly Line[]): Day[] {
  return lines.flatMap(({ date, nights }) => (date ? [date, shiftDay(date, (nights ?? 1) - 1)] : [])).sort();
}

function contradictions(lines: readonly Line[], baseCurrency: string): FieldError[] {
  return lines.flatMap(({ id, currency, fxRate, chargedAmount }, index): FieldError[] => {
    if (lines.findIndex((line) => line.id === id) < index)
      return [{ path: `lines.${index}.id`, code: 'repeated' }];
    const isForeign = (currency ?? baseCurrency) !== baseCurrency;
    if (chargedAmount && (!isForeign || fxRate !== null))
      return [{ path: `lines.${index}.chargedAmount`, code: 'notAllowed' }];
    const converted = !isForeign && (fxRate ?? 1) !== 1;
    return converted ? [{ path: `lines.${index}.fxRate`, code: 'baseCurrencyRate' }] : [];
  });
}

export const claimKind: RequestKind<ClaimFields> = {
  complete(claim, reference) {
    const errors = contradictions(claim.lines, reference.baseCurrency);
    if (errors.length > 0) throw invalid(errors);
    return {
      ...claim,
      lines: claim.lines.map(({ companyRateFrom, ...line }) => completeLine(line, reference)),
    };
  },

  update: (claim, reference) => ({
    ...claim,
    lines: claim.lines.map((line) => withCompanyRate(line, reference)),
  }),

  summarize({ title, cityId, lines }, { cities }) {
    const days = daysTouched(lines);
    const words = [...namesOf(cities, cityId), ...unique(lines.map((line) => line.description))];
    return { title, startDate: days[0], endDate: days.at(-1), words };
  },

  async review(claim, { scope, employeeId, requestId, reference, department, today }) {
    const days = daysTouched(claim.lines);
    const { spending, files } = await claimBasis(scope, {
      employeeId,
      from: days[0] ?? null,
      to: days.at(-1) ?? null,
      tripId: claim.tripId,
      monthly: monthlyCategories(reference, claim),
      fileIds: fileIdsOf({ type: 'expense', fields: claim }),
    });
    const review = reviewClaim(claim, { requestId, reference, spending, today });
    review.assessment.notices.push(...noCompanyRateNotices(claim.lines, reference));
    const lines = (round: number): ClaimLineRow[] => {
      const allocations = allocateLines(claim, spending.trips, department.costCentre);
      const flagged = flaggedLineIds(review.assessment.findings);
      return claim.lines.map(({ id, description, overReason, companyRateFrom, ...line }, index) => ({
        requestId,
        round,
        position: index + 1,
        lineId: id,
        ...line,
        fxRate: rateOf(line),
        ...allocations[index],
        overStandard: flagged.has(id),
        departmentId: department.id,
        departmentName: department.name,
      })) as ClaimLineRow[];
    };
    return { lines, files, tripId: currentTrip(spending.trips, claim.tripId)?.id, ...review };
  },

  async refresh(assessment, { scope, employeeId, reference }) {
    const days = assessment.spending.flatMap(({ startDate, endDate }) => [startDate, endDate]).sort();
    if (days.length === 0) return assessment;
    const around = await relatedSpending(scope, employeeId, { from: days[0], to: days.at(-1) });
    const expenses = countedExpenses(around);
    const spending = assessment.spending.map((atSubmit) => {
      const trip = currentTrip(around.trips, atSubmit.tripId);
      return trip ? tripSpending(reference, trip, expenses) : atSubmit;
    });
    return { ...assessment, spending };
  },

  present(claim, detail) {
    const flagged = flaggedLineIds(detail.findings);
    const lines = claim.lines.map((line) => ({ overStandard: flagged.has(line.id), ...line }));
    const { total, approvedTotal = total } = detail;
    const costCentre = claim.costCentre ?? null;
    return Object.assign(detail, claim, { type: 'expense' as const, costCentre, lines, approvedTotal });
  },
};
