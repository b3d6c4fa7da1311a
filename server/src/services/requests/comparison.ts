import type { RequestDetail } from '@expense-approval/core/contracts/requests';
import { changesBetweenRounds, roundToCompare } from '@expense-approval/core/rules/changes';
import { asRecounted } from '@expense-approval/core/rules/leave';
import type { Scope } from '../../storage/database';
import type { SubmittedRound } from '../../storage/requests/records';
import { selectRound } from '../../storage/requests/rounds';

type Comparison = Pick<RequestDetail, 'comparedRound' | 'changes' | 'removedFiles'>;

/** What differs between the latest round and the one that this reader knows. */
export async function compareRounds(
  scope: Scope,
  readerId: string,
  { id, type, round, timeline }: Pick<RequestDetail, 'id' | 'type' | 'round' | 'timeline'>,
  latest: SubmittedRound | null,
): Promise<Comparison> {
  const comparedRound = roundToCompare(timeline, round, readerId);
  const earlier = comparedRound && (await selectRound(scope, id, comparedRound));
  if (!earlier || !latest) return { comparedRound: null, changes: [], removedFiles: [] };
  return {
    comparedRound,
    changes: changesBetweenRounds(
      type,
      { ...earlier, assessment: asRecounted(earlier.assessment, comparedRound, timeline) },
      { ...latest, assessment: asRecounted(latest.assessment, round, timeline) },
    ),
    removedFiles: earlier.files.filter((file) => !latest.files.some((kept) => kept.id === file.id)),
  };
}
