/** Moves many requests to other approvers at once, since one leaver may have thousands waiting. */
import { type SQL, sql } from 'drizzle-orm';
import type { Scope } from '../database';
import { actions, assignments, requests } from '../schema/requests';
import { type PendingRow, arrivalsOf } from './assignments';
import type { ActionRow } from './records';

export interface Move {
  /** As it is to be stored. */
  request: PendingRow;
  actions: Pick<ActionRow, 'version' | 'step' | 'role' | 'detail'>[];
  /** Whose inboxes it leaves, and whose it enters. */
  leaving: string[];
  arriving: string[];
}

const movesAtOnce = 1000;

function given(rows: object[], columns: string): SQL {
  return sql`json_to_recordset(${JSON.stringify(rows)}::text::json) as given(${sql.raw(columns)})`;
}

function holders(moves: readonly Move[], side: 'leaving' | 'arriving'): SQL {
  const rows = moves.flatMap(({ request: { id, type, round, employeeId }, [side]: approvers }) =>
    approvers.map((approver) => ({ id, type, round, applicant: employeeId, approver })),
  );
  return given(rows, 'id uuid, type request_type, round int, applicant uuid, approver uuid');
}

function statementsFor(moves: readonly Move[], orgId: string, at: Date): SQL[] {
  const progress = given(
    moves.map(({ request: { id, version, route, waitingSince } }) => ({ id, version, route, waitingSince })),
    'id uuid, version int, route json, "waitingSince" timestamptz',
  );
  const timeline = given(
    moves.flatMap(({ request: { id, round }, actions }) =>
      actions.map((action) => ({ id, round, ...action })),
    ),
    'id uuid, round int, version int, step int, role text, detail json',
  );
  const [leaving, arriving] = [holders(moves, 'leaving'), holders(moves, 'arriving')];
  const isGiven = sql`request_id = given.id and approver_id = given.approver`;
  return [
    sql`update ${requests} set version = given.version, route = given.route, waiting_since = given."waitingSince"
      from ${progress} where requests.id = given.id and org_id = ${orgId}`,
    sql`insert into ${actions} (request_id, version, action, round, step, role, detail, at)
      select id, version, 'reassign', round, step, role, detail, ${at} from ${timeline}`,
    // Whoever once decided on the request keeps it among their done items; anyone else loses it.
    sql`delete from ${assignments} using ${leaving} where ${isGiven} and decision is null`,
    sql`update ${assignments} set open = false from ${leaving} where ${isGiven}`,
    ...arrivalsOf(arriving, at),
  ];
}

export async function saveMoves({ orm, orgId }: Scope, moves: readonly Move[], at: Date): Promise<void> {
  for (let done = 0; done < moves.length; done += movesAtOnce) {
    const statements = statementsFor(moves.slice(done, done + movesAtOnce), orgId, at);
    for (const statement of statements) await orm.execute(statement);
  }
}
