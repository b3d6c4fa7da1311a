/** The steps of a request's latest round, as columns for a query on `requests`. */
import { sql } from 'drizzle-orm';
import { approvalSteps } from '../schema/requests';

export type StepRow = typeof approvalSteps.$inferSelect;
export type StoredStep = Pick<StepRow, 'role' | 'approverIds' | 'standIn' | 'covers'>;

const step = sql`json_build_object('role', role, 'approverIds', approver_ids, 'standIn', stand_in, 'covers', covers)`;
const ofRound = sql`${approvalSteps} where request_id = requests.id and approval_steps.round = requests.round`;

export const stepsOfRequest = sql<StoredStep[]>`(
  select coalesce(json_agg(${step} order by position), '[]') from ${ofRound})`;

/** Null unless the request is pending. */
export const openStepOfRequest = sql<StoredStep | null>`case when requests.status = 'pending'
  then (select ${step} from ${ofRound} and position = requests.current_step) end`;
