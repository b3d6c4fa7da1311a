/** Drizzle's prepared statements, kept for each connection, for the queries that run on every call. */
import {
  type Placeholder,
  type SQL,
  type SQLWrapper,
  type WithSubquery,
  getTableColumns,
  sql,
} from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Connection, Orm, Scope } from './database';

type Row = Record<string, unknown>;

interface Prepared<Result> {
  execute: (values: Row) => Promise<Result>;
}
interface Preparable<Result> {
  prepare: (name: string) => Prepared<Result>;
}

/** `sql.placeholder`, limited to the names of the values that a statement is called with. */
export interface Placeholders<Values> {
  (name: keyof Values & string): Placeholder;
}

/** The placeholders of one row among the values, as `request` is in `{ request, entry }`. */
export function nested<Values, Key extends keyof Values & string>(
  value: Placeholders<Values>,
  row: Key,
): Placeholders<Values[Key]> {
  return (name) => value(`${row}.${name}` as Key);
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

/** A value, or a placeholder's, as one parameter. */
export function asJson(given: unknown): SQL {
  return sql`${sql.param<unknown, string>(given, { mapToDriverValue: (value) => JSON.stringify(value) })}::json`;
}

/** A query of any number of whole rows of the table, which are sent as one value. */
export function jsonRows<Table extends PgTable>(
  table: Table,
  rows: Table['$inferSelect'][] | Placeholder,
): SQL {
  const columns = Object.entries(getTableColumns(table)).map(
    ([name, column]) => sql`${sql.identifier(name)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select * from json_to_recordset(${asJson(rows)}) as given (${sql.join(columns, sql`, `)})`;
}

/** For `orm.with`: further writes in the same statement. None of them sees what another wrote. */
export function asCtes(orm: Orm, writes: SQL[]): WithSubquery[] {
  return writes.map((write, index) => orm.$with(`write_${index}`, {}).as(write));
}

/** The subquery hides the list from the planner, which would otherwise plan the statement anew for each one. */
export function isAmong(column: SQLWrapper, list: Placeholder, type: 'uuid' | 'bigint' = 'uuid'): SQL {
  const listType = sql.raw(`${type}[]`);
  return sql`${column} = any((select ${list}::${listType})::${listType})`;
}

/** The table in which a write found its key taken, if that is why it failed. */
export function tableOfTakenKey(error: Error): string | undefined {
  const cause = error.cause as { code?: string; table?: string } | undefined;
  return cause?.code === '23505' ? cause.table : undefined;
}

let statementCount = 0;

/** A query that is built and planned once a connection. For the few that precede knowing the organisation. */
export function unscopedStatement<Values extends object, Result>(
  build: (orm: Orm, value: Placeholders<Values>) => Preparable<Result>,
): (connection: Connection, values: Values) => Promise<Result> {
  const name = `statement_${++statementCount}`;
  const byConnection = new WeakMap<Orm, Prepared<Result>>();
  const paths = new Map<string, string[]>();
  const value: Placeholders<Values> = (placeholder) => {
    paths.set(placeholder, placeholder.split('.'));
    return sql.placeholder(placeholder);
  };
  return ({ orm }, values) => {
    const prepared = byConnection.get(orm) ?? build(orm, value).prepare(name);
    byConnection.set(orm, prepared);
    const flat: Row = {};
    for (const [placeholder, path] of paths)
      flat[placeholder] = path.reduce<unknown>((row, key) => (row as Row)[key], values);
    return prepared.execute(flat);
  };
}

/** The same within one organisation, whose id comes from the scope and never from the caller's values. */
export function statement<Values extends object, Result>(
  build: (orm: Orm, orgId: Placeholder, value: Placeholders<Values>) => Preparable<Result>,
): (scope: Scope, values: Values) => Promise<Result> {
  const run = unscopedStatement((orm, value: Placeholders<{ orgId: string; values: Values }>) =>
    build(orm, value('orgId'), nested(value, 'values')),
  );
  return (scope, values) => run(scope, { orgId: scope.orgId, values });
}

/** A statement that answers one value, such as a JSON document of several queries' rows. */
export function valueStatement<Values extends object, Result>(
  build: (orgId: Placeholder, value: Placeholders<Values>) => SQL<Result>,
): (scope: Scope, values: Values) => Promise<Result> {
  const run = statement((orm, orgId, value: Placeholders<Values>) =>
    orm.select({ result: build(orgId, value) }).from(sql`(select) as once`),
  );
  return async (scope, values) => (await run(scope, values))[0]?.result as Result;
}
