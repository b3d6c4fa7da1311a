import * as z from 'zod';
import { isMonth } from '../indicators/periods';
import { momentSchema } from './primitives';

export const payslipPeriodSchema = z.string().refine(isMonth, 'invalidDate').describe('Such as `2027-01`');

const payslipMonthSchema = z.object({ period: z.string(), publishedAt: momentSchema });
export type PayslipMonth = z.infer<typeof payslipMonthSchema>;

export const payslipMonthsSchema = z.object({ items: z.array(payslipMonthSchema).describe('Newest first') });

const payslipLineSchema = z.object({
  label: z.string(),
  kind: z.enum(['earning', 'deduction']),
  amount: z.number(),
});
export type PayslipLine = z.infer<typeof payslipLineSchema>;

export const payslipSchema = payslipMonthSchema.extend({
  currency: z.string(),
  gross: z.number(),
  deductions: z.number(),
  net: z.number(),
  lines: z.array(payslipLineSchema),
  visibleForSeconds: z.number().describe("What is left of this session's re-verification"),
});
export type Payslip = z.infer<typeof payslipSchema>;
