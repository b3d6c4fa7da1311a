import { type Placeholder, type SQL, and, eq, sql } from 'drizzle-orm';
import type { Scope } from '../database';
import { indicatorAccess, indicatorValues } from '../schema/indicators';
import { type Placeholders, statement } from '../statement';

export type IndicatorAccessRow = typeof indicatorAccess.$inferSelect;

export function selectIndicatorAccess({ orm, orgId }: Scope): Promise<IndicatorAccessRow[]> {
  return orm.select().from(indicatorAccess).where(eq(indicatorAccess.orgId, orgId));
}

function ofIndicators(orgId: Placeholder, codes: Placeholder): SQL | undefined {
  return and(eq(indicatorValues.orgId, orgId), sql`${indicatorValues.indicator} = any(${codes}::text[])`);
}

export const selectSuppliedPeriods = statement((orm, orgId, value: Placeholders<{ codes: string[] }>) =>
  orm
    .select({ indicator: indicatorValues.indicator, period: indicatorValues.period })
    .from(indicatorValues)
    .where(ofIndicators(orgId, value('codes'))),
);

export const selectIndicatorValues = statement(
  (orm, orgId, value: Placeholders<{ codes: string[]; years: number[] }>) =>
    orm
      .select({
        indicator: indicatorValues.indicator,
        period: indicatorValues.period,
        value: indicatorValues.value,
      })
      .from(indicatorValues)
      .where(
        and(
          ofIndicators(orgId, value('codes')),
          sql`left(${indicatorValues.period}, 4)::int = any(${value('years')}::int[])`,
        ),
      ),
);
