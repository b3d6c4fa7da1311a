import type { Reference, Spending } from '@expense-approval/core/contracts/reference';
import type { Category } from '@expense-approval/core/contracts/vocabulary';
import { flaggedLineIds } from '@expense-approval/core/rules/claim';
import { approvedTrips } from '@expense-approval/core/rules/outlays';
import { isReason } from '@expense-approval/core/rules/review';
import { useState } from 'react';
import { blankLine, copyOfLine, lastRateFor, likelyDate, todayFor } from '@/services/drafts/starting-values';
import type { LineValues } from '@/services/drafts/values';
import type { RequestForm } from './useRequestForm';

export interface ClaimLines {
  /** The one line that is being edited; the others are folded. */
  openId: string | null;
  open(id: string | null): void;
  /** The other flagged lines that have no reason yet. */
  lackingReason(exceptId: string): string[];
  add(): void;
  copy(line: LineValues): void;
  remove(id: string): void;
  /** By id and from the latest values, since a receipt can arrive after lines have moved. */
  change(id: string, changes: (line: LineValues) => Partial<LineValues>): void;
  setCategory(id: string, category: Category | null): void;
  setCurrency(id: string, currency: string | null): void;
  shareReason(line: LineValues): void;
}

export function useClaimLines(
  form: RequestForm<'expense'>,
  reference: Reference,
  spending: Spending,
): ClaimLines {
  const { lines, tripId } = form.values;
  const [openId, open] = useState(lines.length === 1 ? (lines[0]?.id ?? null) : null);
  const [handled, setHandled] = useState(form.revealed);

  // An error inside a folded line can only be scrolled to once that line is open.
  if (handled !== form.revealed) {
    setHandled(form.revealed);
    const indexes = form.revealed.flatMap((path) => /^lines\.(\d+)\./.exec(path)?.slice(1) ?? []).map(Number);
    const first = lines[Math.min(...indexes)];
    if (first) open(first.id);
  }

  function rewrite(change: (current: LineValues[]) => LineValues[]): void {
    form.setValue('lines', change(form.getValues('lines')));
  }

  const change: ClaimLines['change'] = (id, changes) =>
    rewrite((current) => current.map((line) => (line.id === id ? { ...line, ...changes(line) } : line)));

  function append(line: LineValues): void {
    rewrite((current) => [...current, line]);
    open(line.id);
  }

  function lackingReason(exceptId: string): string[] {
    const flagged = flaggedLineIds(form.assessment.findings);
    return lines
      .filter(({ id, overReason }) => id !== exceptId && flagged.has(id) && !isReason(overReason))
      .map(({ id }) => id);
  }

  return {
    openId,
    open,
    change,
    lackingReason,
    add() {
      const trip = approvedTrips(spending.trips).find(({ id }) => id === tripId);
      append(blankLine(lines.at(-1)?.date ?? likelyDate(trip, todayFor(reference)), reference.baseCurrency));
    },
    copy: (line) => append(copyOfLine(line)),
    remove: (id) => rewrite((current) => current.filter((line) => line.id !== id)),
    setCategory: (id, category) =>
      change(id, ({ nights }) => ({ category, nights: category === 'hotel' ? nights || '1' : '' })),
    setCurrency(id, currency) {
      const isForeign = currency !== null && currency !== reference.baseCurrency;
      const fxRate = isForeign ? lastRateFor(currency, lines, spending) : '';
      change(id, (line) => (line.currency === currency ? {} : { currency, fxRate }));
    },
    shareReason({ id, overReason }) {
      const lacking = lackingReason(id);
      rewrite((current) =>
        current.map((line) => (lacking.includes(line.id) ? { ...line, overReason } : line)),
      );
    },
  };
}
