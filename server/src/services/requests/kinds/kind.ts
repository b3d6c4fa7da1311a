import type { Day } from '@expense-approval/core/calendar';
import type { Assessment } from '@expense-approval/core/contracts/assessment';
import type { Fields } from '@expense-approval/core/contracts/fields';
import type { Reference } from '@expense-approval/core/contracts/reference';
import type { AnyRequest, Headline, RequestDetail } from '@expense-approval/core/contracts/requests';
import type { Review } from '@expense-approval/core/rules/review';
import type { Scope } from '../../../storage/database';
import type { DepartmentRow } from '../../../storage/directory';
import type { OwnFile } from '../../../storage/requests/receipts';
import type { ClaimLineRow } from '../../../storage/requests/records';

export interface Subject {
  scope: Scope;
  requestId: string;
  employeeId: string;
  reference: Reference;
}

export interface Summary extends Partial<Omit<Headline, 'total' | 'overStandard'>> {
  /** What a search finds it by, besides its title. */
  words: (string | null | undefined)[];
}

export interface KindReview extends Review {
  /** Of the files that it names, those that are the applicant's own. */
  files?: OwnFile[];
  /** A claim's linked trip, or the one that has replaced it. */
  tripId?: string;
  /** A claim's rows of `claim_lines`. Asked for only when there are no errors. */
  lines?: (round: number) => ClaimLineRow[];
}

/** All that the approval engine needs to know of one type of request. */
export interface RequestKind<Own extends Fields> {
  /** Fills in what goes without saying, and refuses what even a draft may not hold. */
  complete?(fields: Own, reference: Reference): Own;
  /** What a working copy takes from today's reference, whenever it is read, saved or submitted. */
  update?(fields: Own, reference: Reference): Own;
  summarize(fields: Own, reference: Reference): Summary;
  review(fields: Own, subject: Subject & { department: DepartmentRow; today: Day }): Promise<KindReview>;
  /** Brings up to date what does not stay as it was at submit. */
  refresh(
    assessment: Assessment,
    subject: Subject & Pick<RequestDetail, 'status' | 'round' | 'timeline'>,
  ): Promise<Assessment>;
  /** May add to `detail`, which is several times quicker than copying it. */
  present(fields: Own, detail: RequestDetail): AnyRequest;
}

export function namesOf(
  records: readonly { id: string; name: string; nameZh: string | null }[],
  id: string | null,
): Summary['words'] {
  const record = records.find((candidate) => candidate.id === id);
  return [record?.name, record?.nameZh];
}
