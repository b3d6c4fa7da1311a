/** Column types that, unlike Drizzle's own, accept null through a prepared statement. */
import { customType } from 'drizzle-orm/pg-core';

export const moment = customType<{ data: Date; driverData: string | null }>({
  dataType: () => 'timestamp (3) with time zone',
  toDriver: (value: Date | null) => value?.toISOString() ?? null,
  fromDriver: (value) => new Date(String(value)),
});

const jsonType = customType<{ data: unknown; driverData: unknown }>({
  // Not jsonb: documents are read and written whole, and json does both without converting.
  dataType: () => 'json',
  toDriver: (value) => (value === null ? null : JSON.stringify(value)),
});

export const document = <Value>() => jsonType().$type<Value>();

export const exact = customType<{ data: number; driverData: string | null }>({
  dataType: () => 'numeric',
  toDriver: (value: number | null) => value?.toString() ?? null,
  fromDriver: Number,
});
