/** Changes to a claim's values, for `editDraft`. Lines go by id, since they can move while a file is on its way. */
import { unique } from '@expense-approval/core/collections';
import type { Reference, Spending } from '@expense-approval/core/contracts/reference';
import type { Category } from '@expense-approval/core/contracts/vocabulary';
import { currencyNamedIn } from '@expense-approval/core/typed-numbers';
import { lastRateFor } from './starting-values';
import type { ClaimValues, FillableField, LineValues } from './values';

export type LineChanges = Partial<
  Pick<
    LineValues,
    FillableField | 'receiptFileIds' | 'overReason' | 'chargedAmount' | 'chargedIn' | 'attendees'
  >
>;

export function replaceLine(
  claim: ClaimValues,
  id: string,
  replace: (line: LineValues) => LineValues,
): ClaimValues {
  const line = claim.lines.find((candidate) => candidate.id === id);
  const next = line && replace(line);
  if (!next || next === line) return claim;
  return { ...claim, lines: claim.lines.map((other) => (other === line ? next : other)) };
}

/** What the applicant enters. From then on, `fillLine` leaves those fields alone. */
export function editLine(
  claim: ClaimValues,
  id: string,
  changes: LineChanges | ((line: LineValues) => LineChanges),
): ClaimValues {
  return replaceLine(claim, id, (line) => {
    const changed = typeof changes === 'function' ? changes(line) : changes;
    const untouched = line.untouched.filter((name) => !(name in changed));
    return { ...line, ...changed, untouched, isProvisional: undefined };
  });
}

/** The applicant has looked at these values, which are theirs from then on. */
export function confirmLine(claim: ClaimValues, id: string, fields: readonly FillableField[]): ClaimValues {
  return editLine(claim, id, (line) => Object.fromEntries(fields.map((name) => [name, line[name]])));
}

/** What the applicant enters above the lines. From then on, no receipt changes it. */
export function editHeading(
  claim: ClaimValues,
  changes: Partial<Pick<ClaimValues, 'title' | 'tripId' | 'cityId'>>,
): ClaimValues {
  return { ...claim, ...changes, untouched: claim.untouched?.filter((name) => !(name in changes)) };
}

/** What the app works out for itself. It goes only into fields that the applicant has not touched. */
export function fillLine(
  claim: ClaimValues,
  id: string,
  proposed: Partial<Pick<LineValues, FillableField>>,
): ClaimValues {
  return replaceLine(claim, id, (line) => {
    const names = line.untouched.filter(
      (name) => proposed[name] !== undefined && proposed[name] !== line[name],
    );
    return names.length > 0
      ? { ...line, ...Object.fromEntries(names.map((name) => [name, proposed[name]])) }
      : line;
  });
}

/** A hotel starts at one night, and nothing else has nights. */
export function chooseCategory(claim: ClaimValues, id: string, category: Category | null): ClaimValues {
  return replaceLine(editLine(claim, id, { category }), id, (line) => ({
    ...line,
    nights: category === 'hotel' ? line.nights || '1' : '',
  }));
}

export function addLines(claim: ClaimValues, lines: readonly LineValues[]): ClaimValues {
  return { ...claim, lines: [...claim.lines, ...lines] };
}

export function removeLine(claim: ClaimValues, id: string): ClaimValues {
  return { ...claim, lines: claim.lines.filter((line) => line.id !== id) };
}

/** A foreign currency that the company has no rates for brings the one that was last used for it. */
export function chooseCurrency(
  claim: ClaimValues,
  id: string,
  currency: string | null,
  { baseCurrency, exchangeRates }: Reference,
  spending: Spending,
): ClaimValues {
  const isSame = claim.lines.some((line) => line.id === id && line.currency === currency);
  const chosen = editLine(claim, id, { currency });
  if (isSame) return chosen;
  const fxRate =
    currency === null || currency === baseCurrency || exchangeRates?.[currency]
      ? ''
      : lastRateFor(currency, claim.lines, spending);
  return replaceLine(chosen, id, ({ chargedAmount, ...line }) => ({
    ...line,
    fxRate,
    untouched: unique([...line.untouched, 'fxRate']),
  }));
}

/** `US$50` also makes it a line in dollars. */
export function typeAmount(
  claim: ClaimValues,
  id: string,
  amount: string,
  reference: Reference,
  spending: Spending,
): ClaimValues {
  const before = claim.lines.find((line) => line.id === id)?.amount ?? '';
  const typed = editLine(claim, id, { amount });
  const named = currencyNamedIn(amount);
  return named && named !== currencyNamedIn(before)
    ? chooseCurrency(typed, id, named, reference, spending)
    : typed;
}

/** The line that a field's path, such as `lines.3.amount`, lies in. */
export function lineIndexOf(path: string): number | undefined {
  const index = /^lines\.(\d+)\./.exec(path)?.[1];
  return index === undefined ? undefined : Number(index);
}
