import * as z from 'zod';
import { requestTypes } from './vocabulary';

/** One of an employee's own requests that waits for them. */
export const unfinishedSchema = z.object({
  id: z.string(),
  type: z.enum(requestTypes),
  number: z.string().nullable(),
  reason: z
    .enum(['returned', 'question', 'draft'])
    .describe('A `question` is on a pending request; a `draft` is a claim that is linked to a trip'),
  title: z.string(),
  tripId: z.string().nullable().describe("A claim's linked trip"),
});
export type Unfinished = z.infer<typeof unfinishedSchema>;
