import * as z from 'zod';
import { limits } from '../limits';
import { awaySchema } from './away';
import { characterCount, momentSchema, textSchema } from './primitives';
import { unfinishedSchema } from './unfinished';
import { employeeRoles, languages, requestTypes } from './vocabulary';

export const emailSchema = z
  .string('required')
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .min(1, { error: 'required', abort: true })
  .regex(/^(?=.{3,254}$)[^\s@<>,;:"()\p{C}]+@[^\s@<>,;:"()\p{C}]+$/u, 'invalidEmail');

const passwordSchema = z
  .string('required')
  .min(1, { error: 'required', abort: true })
  .refine((password) => new TextEncoder().encode(password).length <= limits.passwordBytes, {
    error: 'passwordTooLong',
    params: { limit: limits.passwordBytes },
  });

const newPasswordSchema = passwordSchema.refine(
  (password) =>
    characterCount(password) >= limits.shortestPassword &&
    /\p{L}/u.test(password) &&
    /\p{Nd}/u.test(password),
  { error: 'weakPassword', params: { limit: limits.shortestPassword } },
);

const codeSchema = z
  .string('required')
  .normalize('NFKC')
  .overwrite((code) => code.replace(/\s/g, ''))
  .regex(/^\d{6}$/, 'invalidCode');

export const loginSchema = z.strictObject({ email: emailSchema, password: passwordSchema });
export const codeRequestSchema = z.strictObject({
  email: emailSchema,
  language: z.enum(languages).optional(),
});
export const codeVerifySchema = z.strictObject({ email: emailSchema, code: codeSchema });
export const passwordResetSchema = codeVerifySchema.extend({ newPassword: newPasswordSchema });

export const reverifySchema = z.union([
  z.strictObject({
    password: passwordSchema,
    issueDeviceSecret: z.boolean().optional().describe('Asks for a secret that biometrics will unlock'),
  }),
  z.strictObject({ deviceSecret: textSchema(limits.title) }),
]);

export const reverifiedSchema = z.object({
  validForSeconds: z.number(),
  deviceSecret: z.string().optional(),
});
export type Reverified = z.infer<typeof reverifiedSchema>;

/** A browser sends this header on every call, and gets its session as an HttpOnly cookie, not a token. */
export const cookieSessionHeader = { name: 'x-session', value: 'cookie' } as const;

const preferences = { language: z.enum(languages), notifyByEmail: z.boolean(), notifyByPush: z.boolean() };
export const preferencesSchema = z.strictObject(preferences).partial();
export type Preferences = z.infer<typeof preferencesSchema>;

const employeeSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  orgName: z.string(),
  industry: z.string(),
  name: z.string(),
  email: z.string(),
  departmentId: z.string(),
  department: z.string(),
  costCentre: z.string(),
  grade: z.string(),
  managerId: z.string().nullable(),
  roles: z.array(z.enum(employeeRoles)),
  active: z.boolean(),
  ...preferences,
  language: preferences.language.nullable(),
});
export type Employee = z.infer<typeof employeeSchema>;

export const signedInSchema = z.object({
  token: z.string().nullable().describe('Null when the session is in a cookie'),
  employee: employeeSchema,
});
export type SignedIn = z.infer<typeof signedInSchema>;

export const meSchema = z.object({
  employee: employeeSchema,
  isApprover: z.boolean(),
  away: awaySchema.nullish().describe('The period that the employee set, until it has ended'),
  isFinance: z.boolean().optional().describe('Whether they have the register and batches'),
  owed: z
    .object({ count: z.number(), total: z.number() })
    .optional()
    .describe('Their approved claims that are still to be paid'),
  unfinished: z
    .array(unfinishedSchema)
    .optional()
    .describe('The latest few of their requests that wait for them'),
  badges: z.record(z.enum([...requestTypes, 'approvals']), z.number()),
});
export type Me = z.infer<typeof meSchema>;

export const deviceTokenSchema = z.strictObject({
  token: textSchema(limits.text).min(1, 'required'),
  platform: z.enum(['ios', 'android', 'web']),
});

const notificationEvents = [
  'assigned',
  'approved',
  'rejected',
  'returned',
  'cancelled',
  'approverCommented',
  'applicantCommented',
  'reminded',
  'paid',
  'voided',
] as const;
export type NotificationEvent = (typeof notificationEvents)[number];

/** The others go to the applicant. */
export function isForApprover(event: NotificationEvent): boolean {
  return ['assigned', 'cancelled', 'applicantCommented', 'reminded'].includes(event);
}

const notificationSchema = z.object({
  id: z.number(),
  event: z.enum(notificationEvents),
  requestId: z.string(),
  type: z.enum(requestTypes),
  number: z.string(),
  actorName: z.string().describe('Whose action it is about'),
  at: momentSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationsSchema = z.object({
  items: z.array(notificationSchema).describe('The latest few, newest first; none when push is turned off'),
});
