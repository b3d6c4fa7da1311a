import type { Notice } from '../../contracts/assessment';
import type { FieldError } from '../../contracts/problem';
import type { RequestDetail } from '../../contracts/requests';
import { type Action, type Status, decisions } from '../../contracts/vocabulary';

/** Every move there is. An approval before the last step leaves the request pending. */
const moves: Record<Status, Partial<Record<Action, Status>>> = {
  draft: { submit: 'pending' },
  returned: { submit: 'pending' },
  pending: { approve: 'approved', reject: 'rejected', return: 'returned', withdraw: 'withdrawn' },
  approved: {},
  rejected: {},
  withdrawn: {},
};

export interface Progress {
  status: Status;
  currentStep: number;
}

/** Where an action leads, or null when it is not possible now. */
export function advance(now: Progress, action: Action, stepCount: number): Progress | null {
  const status = moves[now.status][action];
  if (!status) return null;
  if (action === 'submit') return { status, currentStep: 1 };
  // Past step 1, an approver has acted in this round.
  if (action === 'withdraw' && now.currentStep > 1) return null;
  if (action === 'approve' && now.currentStep < stepCount) {
    return { status: 'pending', currentStep: now.currentStep + 1 };
  }
  return { status, currentStep: now.currentStep };
}

export function isEditable(status: Status): boolean {
  return moves[status].submit !== undefined;
}

export type Relation = 'applicant' | 'currentApprover' | 'reader';

type Dismissable = { status: Status; dismissedAt?: Date | string | null };

/** Dismissing is no move: the request stays returned, and editing it undoes the dismissal. */
export function isDismissable({ status, dismissedAt }: Dismissable): boolean {
  return status === 'returned' && !dismissedAt;
}

export function allowedFor(relation: Relation, now: Progress & Dismissable): RequestDetail['allowed'] {
  if (relation === 'currentApprover') return [...decisions];
  if (relation === 'reader') return [];
  if (now.status === 'draft') return ['edit', 'submit', 'delete'];
  if (isEditable(now.status)) return isDismissable(now) ? ['edit', 'submit', 'dismiss'] : ['edit', 'submit'];
  return advance(now, 'withdraw', 0) ? ['withdraw'] : [];
}

export function approvalNeedsComment(notices: readonly Notice[]): boolean {
  return notices.some(({ kind }) => kind === 'duplicateInvoice');
}

export function commentErrors(
  action: Action | 'cancel' | 'void',
  comment: string | null | undefined,
  notices: readonly Notice[] = [],
): FieldError[] {
  const required =
    ['reject', 'return', 'cancel', 'void'].includes(action) ||
    (action === 'approve' && approvalNeedsComment(notices));
  return required && !comment?.trim() ? [{ path: 'comment', code: 'commentRequired' }] : [];
}
