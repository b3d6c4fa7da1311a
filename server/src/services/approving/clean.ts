import { selectIsClean } from '../../storage/approving/clean';
import type { Scope } from '../../storage/database';
import { Refusal } from '../refusal';

/** A question or a receipt's reading changes no version, so the version alone does not show that it is still clean. */
export async function refuseUnlessClean(scope: Scope, id: string): Promise<void> {
  const [request] = await selectIsClean(scope, { id });
  if (!request?.isClean)
    throw new Refusal('notClean', 'This request needs to be opened and decided on its own');
}
