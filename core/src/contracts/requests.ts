/** Requests as the API answers them, and the calls that list, save and move them. */
import * as z from 'zod';
import { limits } from '../limits';
import { questionSchema, reductionSchema } from './approving';
import {
  assessmentSchema,
  findingSchema,
  leaveChargeSchema,
  destinationSchema,
  receiptNoticeKinds,
} from './assessment';
import { claimFieldsSchema, leaveFieldsSchema, lineSchema, tripFieldsSchema } from './fields';
import { filter, momentSchema, personSchema, textSchema, versionSchema } from './primitives';
import { readingSchema } from './readings';
import { routeStepSchema, skippedStepSchema } from './route';
import { actions, approverRoles, decisions, paymentStates, requestTypes, statuses } from './vocabulary';

export const actionBodySchema = z.strictObject({
  version: versionSchema,
  comment: textSchema(limits.text).nullish(),
});
export type ActionBody = z.infer<typeof actionBodySchema>;

const timelineEntrySchema = z.object({
  id: z.string(),
  action: z.enum([
    ...actions,
    'dismiss',
    'reassign',
    'recount',
    'replace',
    'cancel',
    'comment',
    'remind',
    'pay',
    'correctPayment',
    'void',
  ]),
  round: z.number(),
  step: z.number().describe("0 for a comment, and for the applicant's own actions"),
  role: z.enum(approverRoles).nullable(),
  actorId: z.string().nullable(),
  actorName: z.string().nullable(),
  comment: z.string().nullable(),
  at: momentSchema,
  coverFor: personSchema.optional().describe('On a decision by a cover: the approver who was away'),
  skipped: z.array(skippedStepSchema).optional().describe('On `submit`: the steps left out, and why'),
  from: z.array(personSchema).optional().describe('On `reassign`'),
  to: z.array(personSchema).optional().describe('On `reassign`'),
  number: z.string().optional().describe('On `replace`: the change that took its place'),
  payment: z
    .object({ paidOn: z.string(), reference: z.string().nullable() })
    .optional()
    .describe('On `pay` and `correctPayment`'),
  days: z
    .object({ before: z.number(), after: z.number() })
    .optional()
    .describe('On `recount`, after a change of holidays'),
  charges: z.array(leaveChargeSchema).optional().describe('On `recount`: the days by year from then on'),
  reductions: z.array(reductionSchema).optional().describe('On `approve`: those that this approver made'),
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

const fieldValueSchema = z.union([z.string(), z.number(), z.array(z.string()), z.null()]);
export type FieldValue = z.infer<typeof fieldValueSchema>;

const fieldChange = { field: z.string(), before: fieldValueSchema, after: fieldValueSchema };
const changeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('field'),
    ...fieldChange,
    numbers: z
      .object({ before: z.string().nullable(), after: z.string().nullable() })
      .optional()
      .describe("For `tripId`: the trips' numbers"),
  }),
  z.object({ kind: z.literal('lineField'), line: lineSchema, ...fieldChange }),
  z.object({ kind: z.enum(['lineAdded', 'lineRemoved']), line: lineSchema }),
]);
export type Change = z.infer<typeof changeSchema>;

const headerSchema = z.object({
  id: z.string(),
  type: z.enum(requestTypes),
  number: z.string().nullable(),
  status: z.enum(statuses),
  version: z.number(),
  currentStep: z.number().describe('The 1-based position in `route`; 0 before the first submit'),
  employeeId: z.string(),
  applicant: personSchema.extend({ department: z.string(), grade: z.string() }),
  currency: z.string(),
  createdAt: momentSchema,
  submittedAt: momentSchema.nullable(),
  waitingOn: routeStepSchema.extend({ since: momentSchema }).nullable().describe('Who has a pending request'),
  exportedAt: momentSchema.nullable().describe('When an approved claim went to finance'),
  payment: z.enum(paymentStates).nullable().describe("Where an approved claim's money is"),
  paidOn: z.string().nullable(),
  voidedAt: momentSchema.nullable().describe('When finance marked a claim not to be paid'),
  dismissedAt: momentSchema.nullable().describe('When the applicant set a returned request aside'),
  replacedById: z.string().nullable().describe('The approved change that took the place of a trip or leave'),
  cancelledAt: momentSchema.nullable().describe('When the applicant called off an approved trip or leave'),
  question: questionSchema.optional(),
  approvedTotal: z
    .number()
    .optional()
    .describe("A claim's total less its reductions. A list's row has it only if there are any"),
});
export type RequestHeader = z.infer<typeof headerSchema>;

const headlineSchema = z.object({
  title: z.string().describe("A trip's purpose, a claim's title or a leave request's reason"),
  destinationCityId: z.string().nullable(),
  destinationName: z.string().nullable(),
  stops: z.array(destinationSchema).optional(),
  replacesId: z.string().nullish(),
  leaveTypeId: z.string().nullable(),
  startDate: z.string().nullable(),
  endDate: z.string().nullable(),
  total: assessmentSchema.shape.total,
  overStandard: z.boolean(),
});
/** What a list row says about a request's content. */
export type Headline = z.infer<typeof headlineSchema>;

export const summarySchema = headerSchema.extend(headlineSchema.shape);
export type RequestSummary = z.infer<typeof summarySchema>;

export const fileRefSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
});
export type FileRef = z.infer<typeof fileRefSchema>;

const versionLinkSchema = z.object({ id: z.string(), number: z.string(), canOpen: z.boolean() });
export type VersionLink = z.infer<typeof versionLinkSchema>;

const detailSchema = headerSchema.extend({
  ...assessmentSchema.shape,
  round: z.number(),
  route: z.array(routeStepSchema).describe('For its owner, a draft or returned request has its route-to-be'),
  timeline: z.array(timelineEntrySchema),
  comparedRound: z
    .number()
    .nullable()
    .describe('The last earlier round that the reader decided on, or else the one before this'),
  changes: z.array(changeSchema).describe('What differs from `comparedRound`'),
  removedFiles: z
    .array(fileRefSchema)
    .optional()
    .describe('The files that `comparedRound` had and this round lacks'),
  replaces: versionLinkSchema
    .extend({ changes: z.array(changeSchema) })
    .optional()
    .describe('For a change: the request that it names, and what differs from that'),
  changedBy: versionLinkSchema.optional().describe('Its pending or approved change'),
  reductions: z
    .array(reductionSchema)
    .optional()
    .describe('On a claim: those in force, in the order of its lines'),
  files: z.array(fileRefSchema.extend({ reading: readingSchema.optional().describe('On a claim') })),
  allowed: z
    .array(z.enum([...actions, 'edit', 'delete', 'dismiss', 'change', 'cancel', 'void']))
    .describe('What the reader may do now'),
});
export type RequestDetail = z.infer<typeof detailSchema>;

export const requestSchemas = {
  trip: detailSchema.extend({
    ...tripFieldsSchema.shape,
    type: z.literal('trip'),
    overStandard: z.array(findingSchema.extend({ reason: z.string() })),
  }),
  expense: detailSchema.extend({
    ...claimFieldsSchema.shape,
    type: z.literal('expense'),
    lines: z.array(lineSchema.extend({ overStandard: z.boolean() })),
  }),
  leave: detailSchema.extend({ ...leaveFieldsSchema.shape, type: z.literal('leave'), days: z.number() }),
};
export type Trip = z.infer<typeof requestSchemas.trip>;
export type Claim = z.infer<typeof requestSchemas.expense>;
export type Leave = z.infer<typeof requestSchemas.leave>;

export interface RequestOf {
  trip: Trip;
  expense: Claim;
  leave: Leave;
}
export type AnyRequest = Trip | Claim | Leave;

const paging = { cursor: filter(textSchema(limits.text)), q: filter(textSchema(limits.title)) };

export const listQuerySchema = z.strictObject({ ...paging, status: filter(z.enum(statuses)) });
export type ListQuery = z.infer<typeof listQuerySchema>;

export const requestPageSchema = z.object({
  items: z.array(summarySchema),
  nextCursor: z.string().nullable(),
});
export type RequestPage = z.infer<typeof requestPageSchema>;

export const inboxQuerySchema = z.strictObject({
  ...paging,
  tab: filter(z.enum(['pending', 'done'])),
  type: filter(z.enum(requestTypes)),
});
export type InboxQuery = z.infer<typeof inboxQuerySchema>;

const inboxItemSchema = summarySchema.extend({
  decision: z.enum(decisions).nullable().describe("The reader's last decision on it"),
  decidedAt: momentSchema.nullable(),
  receiptNotices: z.array(z.enum(receiptNoticeKinds)).optional().describe('Absent when it has none'),
  clean: z.boolean().optional().describe('On the pending tab: whether `onlyIfClean` would approve it'),
});
export type InboxItem = z.infer<typeof inboxItemSchema>;

export const inboxPageSchema = z.object({
  items: z
    .array(inboxItemSchema)
    .describe('Pending: by type, longest wait first. Done: latest decision first'),
  counts: z.record(z.enum(requestTypes), z.number()).describe('Pending items, on either tab'),
  nextCursor: z.string().nullable(),
});
export type InboxPage = z.infer<typeof inboxPageSchema>;
