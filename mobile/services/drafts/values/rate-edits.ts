/** Changes to how a foreign line is converted, for `editDraft`. */
import { unique } from '@expense-approval/core/collections';
import { editLine, replaceLine } from './claim-edits';
import type { ClaimValues } from './values';

/** A line with no rate of its own has the company's, whatever its date becomes. */
export function followCompanyRate(claim: ClaimValues, id: string): ClaimValues {
  return replaceLine(claim, id, (line) => ({
    ...line,
    fxRate: '',
    untouched: unique([...line.untouched, 'fxRate']),
  }));
}

/** Undefined goes back to the rate. The line's currency is the applicant's from then on, so no receipt changes it. */
export function setChargedAmount(
  claim: ClaimValues,
  id: string,
  chargedAmount: string | undefined,
  chargedIn: string,
): ClaimValues {
  return editLine(claim, id, ({ currency }) => ({ currency, chargedAmount, chargedIn }));
}
