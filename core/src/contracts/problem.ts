import * as z from 'zod';

/** What can be wrong with one field. The app words each code in the user's language. */
export const faultCodes = [
  'required',
  'invalid',
  'notAllowed',
  'unknown',
  'repeated',
  'tooLong',
  'tooMany',
  'tooLarge',
  'notANumber',
  'notWhole',
  'notPositive',
  'negative',
  'notLower',
  'nothingLeft',
  'ambiguousComma',
  'commaInRate',
  'pointInRate',
  'otherCurrency',
  'tooManyDecimals',
  'invalidDate',
  'endBeforeStart',
  'inTheFuture',
  'inThePast',
  'spanTooLong',
  'invalidEmail',
  'invalidCode',
  'weakPassword',
  'passwordTooLong',
  'baseCurrencyRate',
  'linesRequired',
  'tripNotApproved',
  'receiptRequired',
  'reasonRequired',
  'commentRequired',
  'attachmentRequired',
  'halfDayNotAllowed',
  'noWorkingDays',
  'insufficientBalance',
  'overlap',
  'stopOutOfOrder',
  'stopTooLate',
  'notReplaceable',
  'changePending',
  'fileLocked',
  'fileDamaged',
  'notAnInvoice',
  'tooManyPages',
] as const;
export type FaultCode = (typeof faultCodes)[number];

const fieldErrorSchema = z.object({
  path: z.string().describe('The field, such as `lines.0.amount`'),
  code: z.enum(faultCodes),
  limit: z.number().optional().describe('The limit that was passed, or the days that remain'),
});
export type FieldError = z.infer<typeof fieldErrorSchema>;
export type Fault = Omit<FieldError, 'path'>;

export const problemStatuses = {
  malformed: 400,
  unauthenticated: 401,
  wrongPassword: 401,
  wrongCode: 401,
  expiredCode: 401,
  notYourStep: 403,
  ownClaim: 403,
  reverifyRequired: 403,
  notFound: 404,
  alreadyProcessed: 409,
  draftChanged: 409,
  notClean: 409,
  changePending: 409,
  tripHasClaims: 409,
  leaveBegun: 409,
  nothingToPay: 409,
  heldAfterRestore: 409,
  tooLarge: 413,
  quotaExceeded: 413,
  unsupportedType: 415,
  invalid: 422,
  reasonRequired: 422,
  commentRequired: 422,
  receiptRequired: 422,
  noApprover: 422,
  insufficientBalance: 422,
  overlap: 422,
  alreadyReminded: 429,
  locked: 429,
  tooManyRequests: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ProblemCode = keyof typeof problemStatuses;

export const problemSchema = z.object({
  status: z.number(),
  code: z.enum(Object.keys(problemStatuses) as ProblemCode[]),
  title: z.string(),
  errors: z.array(fieldErrorSchema),
  retryAfterSeconds: z.number().optional(),
  missingRole: z.string().optional(),
});
export type Problem = z.infer<typeof problemSchema>;

function isFaultCode(text: string): text is FaultCode {
  return (faultCodes as readonly string[]).includes(text);
}

function faultOf(issue: z.core.$ZodIssue): Fault {
  if (issue.code === 'too_big') {
    return { code: issue.origin === 'array' ? 'tooMany' : 'tooLarge', limit: Number(issue.maximum) };
  }
  const code = isFaultCode(issue.message) ? issue.message : 'invalid';
  const limit: unknown = issue.code === 'custom' ? issue.params?.limit : undefined;
  return typeof limit === 'number' ? { code, limit } : { code };
}

/** The contracts give fault codes as their messages, so a schema's failure needs no wording here. */
export function fieldErrorsOf(error: z.ZodError): FieldError[] {
  return error.issues.flatMap((issue): FieldError[] =>
    issue.code === 'unrecognized_keys'
      ? issue.keys.map((key) => ({ path: [...issue.path, key].join('.'), code: 'notAllowed' }))
      : [{ path: issue.path.join('.'), ...faultOf(issue) }],
  );
}
