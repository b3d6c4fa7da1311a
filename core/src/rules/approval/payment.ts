import type { PaymentState, RequestType, Status } from '../../contracts/vocabulary';

interface PaymentFacts {
  type: RequestType;
  status: Status;
  voidedAt: Date | null;
  /** `isTracked` is false where nobody will say when it was paid. */
  batch: { isTracked: boolean; paidOn: string | null } | null;
}

/** After a restore, even a pending claim may be known to be in a batch. */
export function paymentStateOf({ type, status, voidedAt, batch }: PaymentFacts): PaymentState | null {
  if (batch) return batch.paidOn ? 'paid' : batch.isTracked ? 'batched' : 'exported';
  if (voidedAt) return 'void';
  return type === 'expense' && status === 'approved' ? 'waiting' : null;
}
