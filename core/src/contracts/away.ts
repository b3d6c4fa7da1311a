import * as z from 'zod';
import { limits } from '../limits';
import { daySchema, filter, idSchema, personSchema, textSchema } from './primitives';

export const awayBodySchema = z.strictObject({
  from: daySchema,
  to: daySchema.describe('The last day away'),
  coverId: idSchema.nullish().describe('Without it, the nearest manager above covers'),
});
export type AwayBody = z.infer<typeof awayBodySchema>;

export const awaySchema = z.object({ from: z.string(), to: z.string(), cover: personSchema.nullable() });
export type Away = z.infer<typeof awaySchema>;

export const colleaguesQuerySchema = z.strictObject({ q: filter(textSchema(limits.title)) });

const colleagueSchema = personSchema.extend({ department: z.string() });
export type Colleague = z.infer<typeof colleagueSchema>;

export const colleaguesSchema = z.object({
  items: z.array(colleagueSchema).describe("The first few whose name matches, the caller's department first"),
});
