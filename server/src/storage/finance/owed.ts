import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { register } from '../schema/register';

/** What an employee is still owed. A column, for a query that has their id. */
export function owedTo(employeeId: SQLWrapper): SQL<{ count: number; total: number }> {
  return sql`(select json_build_object('count', count(*) filter (where is_first), 'total', coalesce(sum(total), 0))
    from ${register} where employee_id = ${employeeId} and not paid)`;
}
