import { type Day, shiftDay } from '@expense-approval/core/calendar';
import { groupBy, unique } from '@expense-approval/core/collections';
import type { Notice } from '@expense-approval/core/contracts/assessment';
import type { ClaimFields, Line } from '@expense-approval/core/contracts/fields';
import type { FieldError } from '@expense-approval/core/contracts/problem';
import { requestNumber } from '@expense-approval/core/contracts/vocabulary';
import { completeLine, flaggedLineIds, reviewClaim } from '@expense-approval/core/rules/claim';
import { approvedTrips, covers } from '@expense-approval/core/rules/outlays';
import type { OwnFile } from '../../../storage/requests/counted';
import { invalid } from '../../refusal';
import { claimsAround, countedTrips } from '../counted';
import { type RequestKind, namesOf } from './kind';

/** Each line's date and its last night, in order. */
function daysTouched(lines: readonly Line[]): Day[] {
  return lines.flatMap(({ date, nights }) => (date ? [date, shiftDay(date, (nights ?? 1) - 1)] : [])).sort();
}

function contradictions(lines: readonly Line[], baseCurrency: string): FieldError[] {
  return lines.flatMap(({ id, currency, fxRate }, index): FieldError[] => {
    if (lines.findIndex((line) => line.id === id) < index)
      return [{ path: `lines.${index}.id`, code: 'repeated' }];
    const converted = (currency ?? baseCurrency) === baseCurrency && (fxRate ?? 1) !== 1;
    return converted ? [{ path: `lines.${index}.fxRate`, code: 'baseCurrencyRate' }] : [];
  });
}

function duplicateReceiptNotices(lines: readonly Line[], files: readonly OwnFile[]): Notice[] {
  const noticesFrom = (source: 'inOwnClaim' | 'inColleaguesClaim'): Notice[] =>
    [...groupBy(files, (file) => file[source])].flatMap(([serial, claimed]): Notice[] => {
      if (serial === null) return [];
      const ids = new Set(claimed.map((file) => file.id));
      const affected = lines.filter((line) => line.receiptFileIds.some((id) => ids.has(id)));
      return [
        {
          kind: 'duplicateReceipt',
          lines: affected.map(({ id }) => id),
          number: requestNumber('expense', serial),
        },
      ];
    });
  return [
    ...noticesFrom('inOwnClaim'),
    ...noticesFrom('inColleaguesClaim').map((notice): Notice => ({ ...notice, approversOnly: true })),
  ];
}

export const claimKind: RequestKind<ClaimFields> = {
  complete(claim, { baseCurrency }) {
    const errors = contradictions(claim.lines, baseCurrency);
    if (errors.length > 0) throw invalid(errors);
    return { ...claim, lines: claim.lines.map((line) => completeLine(line, baseCurrency)) };
  },

  outline({ title, tripId, cityId, lines }, { cities }) {
    const days = daysTouched(lines);
    const words = [...namesOf(cities, cityId), ...unique(lines.map((line) => line.description))];
    return { title, tripId, startDate: days[0], endDate: days.at(-1), words };
  },

  async review(claim, { scope, employeeId, requestId, reference, today, files }) {
    const trips = await countedTrips(scope, employeeId);
    const days = daysTouched(claim.lines);
    const touched = approvedTrips(trips).filter(
      (trip) => trip.id === claim.tripId || days.some((day) => covers(trip, day)),
    );
    const spending = { trips, claims: await claimsAround(scope, employeeId, days, touched) };
    const { assessment, errors } = reviewClaim(claim, { requestId, reference, spending, today });
    const notices = [...assessment.notices, ...duplicateReceiptNotices(claim.lines, files)];
    return { assessment: { ...assessment, notices }, errors };
  },

  present(claim, detail) {
    const flagged = flaggedLineIds(detail.findings);
    const lines = claim.lines.map((line) => ({ ...line, overStandard: flagged.has(line.id) }));
    return { ...detail, ...claim, type: 'expense', lines };
  },
};
