import { and, eq } from 'drizzle-orm';
import type { Scope } from '../database';
import { requests, rounds } from '../schema/requests';
import type { SubmittedRound } from './records';

export async function selectRound(
  { orm, orgId }: Scope,
  requestId: string,
  round: number,
): Promise<SubmittedRound | undefined> {
  const [row] = await orm
    .select({ fields: rounds.fields, assessment: rounds.assessment, files: rounds.files })
    .from(rounds)
    .innerJoin(requests, eq(requests.id, rounds.requestId))
    .where(and(eq(requests.orgId, orgId), eq(rounds.requestId, requestId), eq(rounds.round, round)));
  return row;
}
