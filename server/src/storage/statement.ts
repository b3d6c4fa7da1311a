import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import type { Connection, Orm, Scope } from './database';

interface Prepared<Result> {
  execute: (values: Record<string, unknown>) => Promise<Result>;
}
interface Preparable<Result> {
  prepare: (name: string) => Prepared<Result>;
}

/** Stands in for the values while the SQL is built, so the builder must not branch on them. */
const placeholders = new Proxy({}, { get: (_, name: string) => sql.placeholder(name) });

/** The subquery hides the list from the planner, which would otherwise plan the statement anew for each one. */
export function isAmong(column: SQLWrapper, list: unknown[], type: 'uuid' | 'bigint' = 'uuid'): SQL {
  const listType = sql.raw(`${type}[]`);
  return sql`${column} = any((select ${list}::${listType})::${listType})`;
}

/** Whether a write failed because its key is taken. */
export function isKeyTaken(error: Error): boolean {
  return (error.cause as { code?: string } | undefined)?.code === '23505';
}

let statementCount = 0;

/** A query that is built and planned once a connection. For the few that precede knowing the organisation. */
export function unscopedStatement<Values extends object, Result>(
  build: (orm: Orm, values: Values) => Preparable<Result>,
): (connection: Connection, values: Values) => Promise<Result> {
  const name = `statement_${++statementCount}`;
  const byConnection = new WeakMap<Orm, Prepared<Result>>();
  return ({ orm }, values) => {
    const prepared = byConnection.get(orm) ?? build(orm, placeholders as Values).prepare(name);
    byConnection.set(orm, prepared);
    return prepared.execute(values as Record<string, unknown>);
  };
}

/** The same within one organisation, whose id comes from the scope and never from the caller's values. */
export function statement<Values extends object, Result>(
  build: (orm: Orm, orgId: string, values: Values) => Preparable<Result>,
): (scope: Scope, values: Values) => Promise<Result> {
  const run = unscopedStatement((orm, values: Values & { orgId: string }) =>
    build(orm, values.orgId, values),
  );
  return (scope, values) => run(scope, Object.assign({}, values, { orgId: scope.orgId }));
}
