import type { AskedReduction, Reduction } from '@expense-approval/core/contracts/approving';
import type { ClaimFields } from '@expense-approval/core/contracts/fields';
import {
  approvedTotal,
  describeReductions,
  mergeReductions,
  reductionErrors,
} from '@expense-approval/core/rules/approval/reductions';
import type { RequestRow } from '../../storage/requests/records';
import type { ActionRow } from '../../storage/requests/timeline';
import { Refusal, invalid } from '../refusal';

export function reductionsInForce({ reductions }: Pick<RequestRow, 'reductions'>): Reduction[] {
  return Object.values(reductions ?? {});
}

/** Adds an approval's reductions to the claim and to its timeline entry. A return or a rejection drops them all. */
export function withReductions<Planned extends { request: RequestRow; entry: ActionRow }>(
  planned: Planned,
  asked: readonly AskedReduction[] = [],
): Planned {
  const { request, entry } = planned;
  if (entry.action !== 'approve')
    return { ...planned, request: { ...request, reductions: null, approvedTotal: null } };
  if (asked.length === 0) return planned;

  // Only a claim's route takes reductions, and a pending claim's working copy is what was submitted.
  const { lines } = request.fields as ClaimFields;
  const earlier = reductionsInForce(request);
  const errors = reductionErrors(lines, earlier, asked);
  if (errors.some(({ code }) => code !== 'reasonRequired')) throw invalid(errors);
  if (errors.length > 0) throw new Refusal('reasonRequired', 'Every reduction needs a reason', { errors });

  const made = describeReductions(lines, asked);
  const inForce = mergeReductions(earlier, made);
  return {
    ...planned,
    request: {
      ...request,
      reductions: Object.fromEntries(inForce.map((reduction) => [reduction.lineId, reduction])),
      approvedTotal: approvedTotal(lines, inForce),
    },
    entry: { ...entry, detail: { ...entry.detail, reductions: made } },
  };
}
