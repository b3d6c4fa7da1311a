import { type Placeholder, type SQL, sql } from 'drizzle-orm';
import { requests } from '../schema/requests';

/** For a query on `requests`: finance reads every trip and claim that was ever submitted. */
export function isReadByFinance(isFinance: Placeholder): SQL {
  return sql`(${isFinance}::boolean and ${requests.type} in ('trip', 'expense') and ${requests.round} > 0)`;
}
