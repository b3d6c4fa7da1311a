import type { Day } from '@expense-approval/core/calendar';
import type { Assessment } from '@expense-approval/core/contracts/assessment';
import type { Fields } from '@expense-approval/core/contracts/fields';
import type { Reference } from '@expense-approval/core/contracts/reference';
import type { AnyRequest, Headline, RequestDetail } from '@expense-approval/core/contracts/requests';
import type { Review } from '@expense-approval/core/rules/review';
import type { Scope } from '../../../storage/database';

export interface Subject {
  scope: Scope;
  requestId: string;
  employeeId: string;
  reference: Reference;
}

export interface Outline extends Partial<Omit<Headline, 'total' | 'overStandard'>> {
  /** What a search finds it by, besides its title. */
  words: (string | null | undefined)[];
  tripId?: string | null;
}

/** All that the approval engine needs to know of one type of request. */
export interface RequestKind<Own extends Fields = Fields> {
  /** Fills in what goes without saying, and refuses what even a draft may not hold. */
  complete?(fields: Own, reference: Reference): Own;
  outline(fields: Own, reference: Reference): Outline;
  review(fields: Own, subject: Subject & { today: Day }): Promise<Review>;
  /** Brings up to date what does not stay as it was at submit. */
  follow(
    assessment: Assessment,
    subject: Subject & Pick<RequestDetail, 'status' | 'round' | 'timeline'>,
  ): Promise<Assessment>;
  present(fields: Own, detail: RequestDetail): AnyRequest;
}

export function namesOf(
  records: readonly { id: string; name: string; nameZh: string | null }[],
  id: string | null,
): Outline['words'] {
  const record = records.find((candidate) => candidate.id === id);
  return [record?.name, record?.nameZh];
}
