import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { claimKind } from './claim';
import type { RequestKind } from './kind';
import { leaveKind } from './leave';
import { tripKind } from './trip';

/** A request's fields were parsed by its type's schema, so each kind is only ever handed its own. */
export const kinds: Record<RequestType, RequestKind> = {
  trip: tripKind,
  expense: claimKind,
  leave: leaveKind,
};
