/** What an approver can do short of all or nothing: ask a question, and approve less than was claimed. */
import * as z from 'zod';
import { limits } from '../limits';
import { amountOrZeroSchema, idSchema, textSchema } from './primitives';
import { categories } from './vocabulary';

export const commentBodySchema = z.strictObject({ text: textSchema(limits.text).min(1, 'required') });
export type CommentBody = z.infer<typeof commentBodySchema>;

export const questionSchema = z
  .enum(['open', 'answered'])
  .describe(
    "`open` from an approver's comment until the applicant comments or resubmits, then `answered` until the next decision",
  );
export type Question = z.infer<typeof questionSchema>;

export const askedReductionSchema = z.strictObject({
  lineId: idSchema,
  amount: amountOrZeroSchema.describe("What is approved of the line, in the line's currency"),
  reason: textSchema(limits.text).default(''),
});
export type AskedReduction = z.infer<typeof askedReductionSchema>;

export const approvalOptionsSchema = z.strictObject({
  onlyIfClean: z.boolean().optional().describe('Refuses a request that needs a closer look, with a 409'),
  reductions: z.array(askedReductionSchema).max(limits.linesPerClaim).optional(),
});
export type ApprovalOptions = z.infer<typeof approvalOptionsSchema>;

/** It describes its line, since the timeline and the mail outlast the round. */
export const reductionSchema = z.object({
  lineId: z.string(),
  line: z.number().describe("The line's position, from 1"),
  category: z.enum(categories),
  currency: z.string(),
  claimedAmount: z.number(),
  amount: z.number().describe("What is approved, in the line's currency"),
  baseAmount: z.number().describe('The same in the base currency'),
  reason: z.string(),
});
export type Reduction = z.infer<typeof reductionSchema>;
