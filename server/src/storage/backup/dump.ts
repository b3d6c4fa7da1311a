/**
 * Every record of a store, as text that any PostgreSQL reads back exactly. Tables come from the catalogue
 * and not from a list, so a new one cannot be forgotten and an older store's are known too.
 */
import { type SQL, sql } from 'drizzle-orm';
import type { Connection } from '../database';
import { migrationsTable } from '../migrate';

export type Table = { name: string; columns: { name: string; type: string }[] };
export type Sequence = { name: string; lastValue: string | null };

const rowsPerPage = 500;
const ownSchema = sql`(select oid from pg_namespace where nspname = current_schema())`;

function list(items: SQL[]): SQL {
  return sql.join(items, sql`, `);
}

export async function listTables({ orm }: Connection): Promise<Table[]> {
  const { rows } = await orm.execute<Table>(sql`
    select relname as name,
      json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod)) order by attname) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = ${ownSchema} and relkind = 'r' and relname <> ${migrationsTable}
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`);
  return rows;
}

/** Pages of a query whose one column is text. Needs a transaction. The next page is read while this one is used. */
export async function* readPages({ orm }: Connection, query: SQL): AsyncGenerator<string[]> {
  await orm.execute(sql`declare dump no scroll cursor for select * from (${query}) as dumped (line)`);
  const fetchPage = async (): Promise<string[]> => {
    const { rows } = await orm.execute<{ line: string }>(sql.raw(`fetch ${rowsPerPage} from dump`));
    return rows.map(({ line }) => line);
  };
  for (let page = await fetchPage(); page.length > 0;) {
    const next = fetchPage();
    // Awaited below. Until then a failure must not count as unhandled.
    next.catch(() => undefined);
    yield page;
    page = await next;
  }
  await orm.execute(sql`close dump`);
}

/** A row is a JSON array of its columns' text forms. */
export async function* readRows(connection: Connection, table: Table): AsyncGenerator<string[]> {
  const values = list(table.columns.map(({ name }) => sql`${sql.identifier(name)}::text`));
  await connection.orm.execute(sql`set local datestyle = 'ISO'`);
  yield* readPages(
    connection,
    sql`select to_json(array[${values}])::text from ${sql.identifier(table.name)}`,
  );
}

export async function insertRows({ orm }: Connection, table: Table, rows: string[]): Promise<void> {
  const names = list(table.columns.map(({ name }) => sql`${sql.identifier(name)}`));
  const values = list(table.columns.map(({ type }, index) => sql.raw(`(item ->> ${index})::${type}`)));
  await orm.execute(sql`
    insert into ${sql.identifier(table.name)} (${names}) overriding system value
    select ${values} from jsonb_array_elements(${`[${rows.join(',')}]`}::jsonb) as item`);
}

export async function readSequences({ orm }: Connection): Promise<Sequence[]> {
  const { rows } = await orm.execute<Sequence>(sql`
    select sequencename as name, last_value::text as "lastValue"
    from pg_sequences where schemaname = current_schema() order by sequencename`);
  return rows;
}

export async function setSequences({ orm }: Connection, sequences: Sequence[]): Promise<void> {
  for (const { name, lastValue } of sequences) {
    if (lastValue !== null) await orm.execute(sql`select setval(quote_ident(${name}), ${lastValue})`);
  }
}

/** Also keeps every table locked until the transaction ends, so that the answer stays true. */
export async function holdsRecords(connection: Connection): Promise<boolean> {
  for (const { name } of await listTables(connection)) {
    await connection.orm.execute(sql`lock table ${sql.identifier(name)} in exclusive mode`);
    const { rows } = await connection.orm.execute(sql`select 1 from ${sql.identifier(name)} limit 1`);
    if (rows.length > 0) return true;
  }
  return false;
}

export async function emptyTables(connection: Connection): Promise<void> {
  for (const { name } of await listTables(connection))
    await connection.orm.execute(sql`delete from ${sql.identifier(name)}`);
}

/** Drops what the query lists, as the commands `drop` and `add`, and adds it back after the work. */
async function without<Result>(
  { orm }: Connection,
  listing: SQL,
  fill: () => Promise<Result>,
): Promise<Result> {
  const { rows } = await orm.execute<{ drop: string; add: string }>(listing);
  for (const { drop } of rows) await orm.execute(sql.raw(drop));
  // A table with checks still waiting cannot be altered.
  await orm.execute(sql`set constraints all immediate`);
  const result = await fill();
  for (const { add } of rows) await orm.execute(sql.raw(add));
  return result;
}

function constraintsOf(kinds: SQL): SQL {
  return sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where connamespace = ${ownSchema} and contype in (${kinds})`;
}

/** Lets tables be filled in any order. Adding the keys back checks every reference. */
export function withoutForeignKeys<Result>(
  connection: Connection,
  fill: () => Promise<Result>,
): Promise<Result> {
  return without(connection, constraintsOf(sql`'f'`), fill);
}

/** An index is built far sooner from a full table than row by row. Foreign keys must be off. */
export function withoutIndexes<Result>(connection: Connection, fill: () => Promise<Result>): Promise<Result> {
  const indexes = sql`
    select format('drop index %s', oid::regclass) as drop, pg_get_indexdef(oid) as add
    from pg_class where relnamespace = ${ownSchema} and relkind = 'i'`;
  return without(connection, constraintsOf(sql`'p', 'u', 'x'`), () => without(connection, indexes, fill));
}

/** What triggers derive from rows comes with those rows, and must not be derived a second time. */
export function withoutTriggers<Result>(
  connection: Connection,
  fill: () => Promise<Result>,
): Promise<Result> {
  const switches = sql`
    select format('alter table %s disable trigger user', oid::regclass) as drop,
      format('alter table %s enable trigger user', oid::regclass) as add
    from pg_class where relnamespace = ${ownSchema} and relhastriggers`;
  return without(connection, switches, fill);
}

/** Without statistics, the first plans on freshly filled tables are poor. */
export async function analyseTables(connection: Connection): Promise<void> {
  for (const { name } of await listTables(connection)) {
    await connection.orm.execute(sql`analyze ${sql.identifier(name)}`);
  }
}
