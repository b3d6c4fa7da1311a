import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import type { Scope } from '../../storage/database';
import type { Actor } from '../backend';
import type { Directory } from '../directory';

/** Who is calling, about which organisation, and when. */
export interface Context {
  scope: Scope;
  actor: Actor;
  directory: Directory;
  now: Date;
}

export interface RequestAddress {
  type: RequestType;
  id: string;
}
