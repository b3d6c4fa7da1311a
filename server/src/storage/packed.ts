/** Selects many fields as one column, since the driver and Drizzle spend longer on a column than PostgreSQL does. */
import { Column, type GetColumnData, type SQL, is, sql } from 'drizzle-orm';

/** An expression comes as JSON has it, whatever its `mapWith`. */
type Fields = Record<string, Column | SQL>;

export type Unpacked<Own extends Fields> = {
  [Name in keyof Own]: Own[Name] extends Column
    ? GetColumnData<Own[Name]>
    : Own[Name] extends SQL<infer Value>
      ? Value
      : never;
};

/** The rows of a query, as one JSON array of objects. */
export function jsonList<Row>(rows: SQL): SQL<Row[]> {
  return sql`(select coalesce(json_agg(listed), '[]') from (${rows}) as listed)`;
}

/** For the select list of a `jsonList`. */
export function named(fields: Fields): SQL {
  const aliased = Object.entries(fields).map(([name, field]) => sql`${field} as ${sql.identifier(name)}`);
  return sql.join(aliased, sql`, `);
}

function asArray(fields: Fields): SQL {
  return sql`json_build_array(${sql.join(Object.values(fields), sql`, `)})`;
}

function unpacker<Own extends Fields>(fields: Own): (values: unknown[]) => Unpacked<Own> {
  const places = Object.entries(fields).map(([name, field]) => ({
    name,
    column: is(field, Column) && field,
  }));
  const blank = Object.fromEntries(places.map(({ name }) => [name, null]));
  return (values) => {
    const row: Record<string, unknown> = { ...blank };
    places.forEach(({ name, column }, index) => {
      const value = values[index];
      if (value !== null) row[name] = column ? column.mapFromDriverValue(value) : value;
    });
    return row as Unpacked<Own>;
  };
}

export function packed<Own extends Fields>(fields: Own): SQL<Unpacked<Own>> {
  return asArray(fields).mapWith(unpacker(fields));
}

/** For a table of a left join: null when its `key` is. */
export function packedIfJoined<Own extends Fields>(fields: Own, key: Column): SQL<Unpacked<Own> | null> {
  return sql`case when ${key} is not null then ${asArray(fields)} end`.mapWith(unpacker(fields));
}
