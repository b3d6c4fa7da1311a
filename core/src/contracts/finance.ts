/** The register, the claims that wait to be paid, and batches. For those who approve as finance. */
import * as z from 'zod';
import { limits } from '../limits';
import { receiptNoticeKinds } from './assessment';
import { daySchema, filter, idSchema, momentSchema, personSchema, textSchema } from './primitives';
import { summarySchema } from './requests';
import { categories, statuses } from './vocabulary';

export const registerTypes = ['expense', 'trip'] as const;
export type RegisterType = (typeof registerTypes)[number];

export const registerFlags = ['overStandard', 'reduced', ...receiptNoticeKinds] as const;
export type RegisterFlag = (typeof registerFlags)[number];

export const spreadsheetFormats = ['xlsx', 'csv'] as const;
export type SpreadsheetFormat = (typeof spreadsheetFormats)[number];

export const batchNumberSchema = z.coerce.number().int().min(1).max(999_999_999);

export const registerFilterSchema = z.strictObject({
  type: filter(z.enum(registerTypes)),
  status: filter(z.enum(statuses)),
  employeeId: filter(idSchema),
  departmentId: filter(idSchema).describe('The department at submit'),
  costCentre: filter(textSchema(limits.title)).describe('A claim then counts with its lines there alone'),
  flag: filter(z.enum(registerFlags)),
  paid: filter(z.enum(['true', 'false'])).describe('`false` is the approved claims that are still owed'),
  batch: filter(batchNumberSchema),
  from: filter(daySchema).describe("The day of the latest submit, in the organisation's time zone"),
  to: filter(daySchema),
  q: filter(textSchema(limits.title)),
});
export type RegisterFilter = Partial<z.infer<typeof registerFilterSchema>>;

export const pageQuerySchema = z.strictObject({ cursor: filter(textSchema(limits.text)) });

export const registerQuerySchema = registerFilterSchema.extend(pageQuerySchema.shape);
export type RegisterQuery = Partial<z.infer<typeof registerQuerySchema>>;

const tally = { count: z.number(), total: z.number() };
const byTypeSchema = z.record(z.enum(registerTypes), z.object(tally));

const registerItemSchema = summarySchema.extend({
  amount: z
    .number()
    .describe("Its part of the register's total: after reductions, and 0 once void, replaced or cancelled"),
  department: z.string().describe('At submit'),
  costCentres: z.array(z.string()),
  flags: z.array(z.enum(registerFlags)),
  batch: z.number().nullable(),
});
export type RegisterItem = z.infer<typeof registerItemSchema>;

const subtotalsSchema = z.object({
  types: byTypeSchema,
  departments: z.array(z.object({ id: z.string(), name: z.string(), ...tally, types: byTypeSchema })),
  categories: z
    .array(z.object({ category: z.enum(categories), total: z.number() }))
    .describe('Of claims alone, since a trip has one estimate'),
});
export type Subtotals = z.infer<typeof subtotalsSchema>;

export const registerPageSchema = z.object({
  items: z.array(registerItemSchema).describe('Latest submit first'),
  ...tally,
  subtotals: subtotalsSchema.optional().describe('On the first page. Later ones repeat its count and total'),
  nextCursor: z.string().nullable(),
});
export type RegisterPage = z.infer<typeof registerPageSchema>;

export const registerChoicesSchema = z.object({
  employees: z.array(personSchema.extend({ code: z.string() })),
  departments: z.array(z.object({ id: z.string(), name: z.string() })),
  costCentres: z.array(z.string()),
});
export type RegisterChoices = z.infer<typeof registerChoicesSchema>;

const payableSchema = z.object({
  id: z.string(),
  number: z.string(),
  title: z.string(),
  total: z.number().describe('What was approved'),
  approvedAt: momentSchema,
  obstacle: z
    .enum(['held', 'lateNotice', 'alreadyPaid'])
    .nullable()
    .describe('`held` joins no batch until a restore is settled. The others join one only when chosen'),
});
export type Payable = z.infer<typeof payableSchema>;

const payeeSchema = personSchema.extend({
  code: z.string(),
  department: z.string(),
  ...tally,
  claims: z.array(payableSchema),
});
export type Payee = z.infer<typeof payeeSchema>;

export const payablesPageSchema = z.object({
  items: z.array(payeeSchema).describe('By name, each with all of their waiting claims'),
  ...tally,
  ready: z.object(tally).describe('What a batch of all would take'),
  hold: z.object({ claims: z.number(), backupTakenAt: momentSchema }).nullable().describe('After a restore'),
  restoredFrom: momentSchema
    .nullable()
    .describe(
      'When the restored backup was taken, while claims wait that may have been marked not to be paid since',
    ),
  nextCursor: z.string().nullable(),
});
export type PayablesPage = z.infer<typeof payablesPageSchema>;

export const batchSchema = z.object({
  number: z.number(),
  ...tally,
  madeAt: momentSchema,
  state: z
    .enum(['unpaid', 'paid', 'exported'])
    .describe('`exported`: from before payments were recorded, or found in a file after a restore'),
  paidOn: z.string().nullable(),
  reference: z.string().nullable(),
  hasFile: z.boolean().describe('False for one that a restore lost, of which only its own file has all'),
  mayBePaidSince: momentSchema
    .nullable()
    .describe('For one that was unpaid in the backup that the store was restored from: when that was taken'),
  lateNotices: z
    .array(z.string())
    .describe(
      'While it is unpaid: the numbers of its claims that got a grave notice after their last approval',
    ),
});
export type Batch = z.infer<typeof batchSchema>;

export const batchPageSchema = z.object({
  items: z.array(batchSchema).describe('Latest first'),
  nextCursor: z.string().nullable(),
});
export type BatchPage = z.infer<typeof batchPageSchema>;

export const batchRequestSchema = z.strictObject({
  claimIds: z.array(idSchema).min(1, 'required').max(limits.chosenClaims).optional(),
  expected: z.strictObject(tally).optional().describe('No batch is made unless it has this count and total'),
});
export type BatchOrder = z.infer<typeof batchRequestSchema>;

export const newBatchSchema = batchSchema.extend({
  leftOut: z.array(z.string()).describe('The numbers of the claims that join a batch only when chosen'),
});
export type NewBatch = z.infer<typeof newBatchSchema>;

export const paymentSchema = z.strictObject({
  paidOn: daySchema,
  reference: textSchema(limits.title).nullish(),
});
export type Payment = z.infer<typeof paymentSchema>;
