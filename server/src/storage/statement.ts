/** Drizzle's prepared statements, kept for each connection, for the queries that run on every call. */
import { type Placeholder, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Connection, Orm, Scope } from './database';

interface Prepared<Result> {
  execute: (values: Record<string, unknown>) => Promise<Result>;
}
interface Preparable<Result> {
  prepare: (name: string) => Prepared<Result>;
}

/** `sql.placeholder`, limited to the names of the values that a statement is called with. */
export interface Placeholders<Values> {
  (name: keyof Values & string): Placeholder;
}

/** For `values` and `set`: each named column takes the value of the same name. */
export function columnValues<Values, Name extends keyof Values & string>(
  table: Record<NoInfer<Name>, PgColumn>,
  value: Placeholders<Values>,
  names: readonly Name[],
): Record<Name, SQL> {
  const entries = names.map((name) => [name, sql`${sql.param(value(name), table[name])}`]);
  return Object.fromEntries(entries);
}

/** The subquery hides the list from the planner, which would otherwise plan the statement anew for each one. */
export function isAmong(column: SQLWrapper, list: Placeholder, type: 'uuid' | 'bigint' = 'uuid'): SQL {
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
  build: (orm: Orm, value: Placeholders<Values>) => Preparable<Result>,
): (connection: Connection, values: Values) => Promise<Result> {
  const name = `statement_${++statementCount}`;
  const byConnection = new WeakMap<Orm, Prepared<Result>>();
  return ({ orm }, values) => {
    const prepared = byConnection.get(orm) ?? build(orm, sql.placeholder).prepare(name);
    byConnection.set(orm, prepared);
    return prepared.execute(values as Record<string, unknown>);
  };
}

/** The same within one organisation, whose id comes from the scope and never from the caller's values. */
export function statement<Values extends object, Result>(
  build: (orm: Orm, orgId: Placeholder, value: Placeholders<Values>) => Preparable<Result>,
): (scope: Scope, values: Values) => Promise<Result> {
  const run = unscopedStatement<object, Result>((orm) =>
    build(orm, sql.placeholder('orgId'), sql.placeholder),
  );
  return (scope, values) => run(scope, { ...values, orgId: scope.orgId });
}
