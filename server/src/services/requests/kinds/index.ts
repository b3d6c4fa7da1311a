import type { FieldsOf } from '@expense-approval/core/contracts/fields';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { claimKind } from './claim';
import type { RequestKind } from './kind';
import { leaveKind } from './leave';
import { tripKind } from './trip';

export const kinds: { [Type in RequestType]: RequestKind<FieldsOf[Type]> } = {
  trip: tripKind,
  expense: claimKind,
  leave: leaveKind,
};
