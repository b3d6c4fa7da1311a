import * as z from 'zod';
import { personSchema } from './primitives';
import { approverRoles } from './vocabulary';

const roleSchema = z.enum(approverRoles);

export const chainSchema = z.array(z.object({ approverRole: roleSchema, amountOver: z.number().nullable() }));
export type Chain = z.infer<typeof chainSchema>;

const peopleSchema = z.array(personSchema);

/** The active people who could approve for one applicant. */
export const approverPoolSchema = z.object({
  applicantId: z.string(),
  hasManager: z.boolean().describe('True also when that manager has left'),
  byRole: z.record(roleSchema, peopleSchema),
  managersAbove: peopleSchema.describe('Nearest first'),
  admins: peopleSchema,
});
export type ApproverPool = z.infer<typeof approverPoolSchema>;

const approverSchema = personSchema.extend({
  coverFor: personSchema
    .optional()
    .describe('In `waitingOn`: the approver who is away, if this is their cover'),
});
export type Approver = z.infer<typeof approverSchema>;

export const routeStepSchema = z.object({
  role: roleSchema,
  approvers: z
    .array(approverSchema)
    .describe('The first to act decides. Empty when nobody is left to approve'),
  standIn: z.boolean(),
});
export type RouteStep = z.infer<typeof routeStepSchema>;

export const skippedStepSchema = z.object({
  role: roleSchema,
  reason: z.enum(['belowThreshold', 'applicant', 'noManager']),
  amountOver: z.number().nullable(),
  beforeStep: z.number().describe('The position in the route that it would have had'),
});
export type SkippedStep = z.infer<typeof skippedStepSchema>;
