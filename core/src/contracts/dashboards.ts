import * as z from 'zod';
import { granularities, granularityOf, isPeriod } from '../indicators/periods';
import { limits } from '../limits';
import { textSchema, versionSchema } from './primitives';
import { languages } from './vocabulary';

export const indicatorCategories = ['finance', 'sales', 'operations', 'hr'] as const;
export type IndicatorCategory = (typeof indicatorCategories)[number];

export const industries = [
  'manufacturing',
  'retail',
  'technology',
  'services',
  'logistics',
  'construction',
  'healthcare',
  'hospitality',
] as const;
export type Industry = (typeof industries)[number];

export const audiences = ['everyone', 'analysts'] as const;
export type Audience = (typeof audiences)[number];

const inEachLanguage = z.record(z.enum(languages), z.string());

const indicatorSchema = z.object({
  code: z.string(),
  name: inEachLanguage,
  definition: inEachLanguage,
  category: z.enum(indicatorCategories),
  industryTags: z.array(z.enum(industries)),
  unit: z
    .enum(['currency', 'percent', 'count', 'people', 'days', 'hours', 'times', 'points'])
    .describe('`currency` is the base currency; a `percent` of 12.5 is 12.5%'),
  chartType: z.enum(['line', 'bar', 'gauge']),
  higherIsBetter: z.boolean(),
  rollUp: z.enum(['sum', 'average', 'last']).describe('How months make a quarter or a year'),
  weightedBy: z.string().optional().describe('The indicator whose values weight the months of an `average`'),
  audience: z.enum(audiences).describe('Who may see its values'),
});
export type Indicator = z.infer<typeof indicatorSchema>;

const restricted = z.boolean().describe('Its values are for analysts, and the reader is not one');

const listedIndicatorSchema = indicatorSchema.extend({ restricted });
export type ListedIndicator = z.infer<typeof listedIndicatorSchema>;

export const indicatorsSchema = z.object({ items: z.array(listedIndicatorSchema) });

export const indicatorFilterSchema = z.strictObject({
  q: textSchema(limits.title).optional().describe('Words of a code, name or definition, in either language'),
  category: z.enum(indicatorCategories).optional(),
  industry: z.enum(industries).optional(),
});
export type IndicatorFilter = z.infer<typeof indicatorFilterSchema>;

export const periodChoiceSchema = z
  .strictObject({
    granularity: z.enum(granularities).optional().describe("By default the period's, or else `month`"),
    period: z
      .string()
      .refine(isPeriod, 'invalidDate')
      .optional()
      .describe(
        'Such as `2027-01`, `2027-Q1` or `2027`; by default the latest so far in which most cards have data',
      ),
  })
  .refine(({ granularity, period }) => !granularity || !period || granularityOf(period) === granularity, {
    path: ['period'],
    error: 'invalid',
  });
export type PeriodChoice = z.infer<typeof periodChoiceSchema>;

const pointSchema = z.object({
  period: z.string(),
  value: z.number().nullable(),
  partial: z.boolean().describe('Rolled up with some of its months missing'),
  averaged: z.boolean().describe('A plain average of its months, for want of values to weight them by'),
});
export type Point = z.infer<typeof pointSchema>;

const readingSchema = z.object({
  indicatorId: z.string(),
  restricted,
  current: pointSchema,
  previous: pointSchema,
  sameMonths: z.boolean().describe('`current` is partial, and `previous` has only the same months'),
  changePercent: z
    .number()
    .nullable()
    .describe('Null when either value is missing, the previous is 0, or they are sums of different months'),
  series: z.array(pointSchema).describe('Consecutive periods, ending with the current one'),
});
export type Reading = z.infer<typeof readingSchema>;

export const readingsSchema = z.object({
  period: z.string(),
  firstPeriod: z.string().describe('The earliest period worth stepping back to'),
  lastPeriod: z.string().describe("Today's period, or a later one that has data"),
  currency: z.string(),
  items: z.array(readingSchema),
});
export type Readings = z.infer<typeof readingsSchema>;

export const dashboardNameSchema = textSchema(limits.dashboardName).min(1, 'required');
export const cardTitleSchema = textSchema(limits.dashboardName);

const savedCardSchema = z.strictObject({
  indicatorId: textSchema(limits.title).describe("An indicator's code"),
  title: cardTitleSchema.nullish().describe("Empty for the indicator's own name"),
  order: z.int32().min(0).optional().describe('By default its place in the list'),
});

export const saveDashboardSchema = z.strictObject({
  name: dashboardNameSchema,
  cards: z.array(savedCardSchema).max(limits.dashboardCards),
  version: versionSchema.describe('0 when new'),
});
export type SaveDashboard = z.infer<typeof saveDashboardSchema>;

const cardSchema = z.object({ indicatorId: z.string(), title: z.string().nullable(), order: z.number() });
export type Card = z.infer<typeof cardSchema>;

export const dashboardSchema = z.object({
  id: z.string(),
  name: z.string(),
  cards: z.array(cardSchema),
  version: z.number(),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

export const dashboardsSchema = z.object({ items: z.array(dashboardSchema).describe('Newest first') });
