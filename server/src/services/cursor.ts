import { daySchema, momentSchema } from '@expense-approval/core/contracts/primitives';
import type * as z from 'zod';
import { invalid } from './refusal';

export function writeCursor(values: readonly (string | number)[]): string {
  return Buffer.from(values.join(' ')).toString('base64url');
}

export function readCursor<Values>(
  schema: z.ZodType<Values>,
  cursor: string | undefined,
): Values | undefined {
  if (cursor === undefined) return undefined;
  const parsed = schema.safeParse(Buffer.from(cursor, 'base64url').toString().split(' '));
  if (!parsed.success) throw invalid([{ path: 'cursor', code: 'invalid' }]);
  return parsed.data;
}

/** A time in a cursor, within the years that the database takes. */
export const cursorMoment = momentSchema.refine((at) => daySchema.safeParse(at.slice(0, 10)).success);
