import { type SQL, and, eq, sql } from 'drizzle-orm';
import { indicatorValues } from './schema/indicators';
import { statement } from './statement';

function ofIndicators(orgId: string, codes: string[]): SQL | undefined {
  return and(eq(indicatorValues.orgId, orgId), sql`${indicatorValues.indicator} = any(${codes}::text[])`);
}

export const selectSuppliedPeriods = statement((orm, orgId, { codes }: { codes: string[] }) =>
  orm
    .selectDistinct({ period: indicatorValues.period })
    .from(indicatorValues)
    .where(ofIndicators(orgId, codes)),
);

export const selectIndicatorValues = statement(
  (orm, orgId, { codes, years }: { codes: string[]; years: number[] }) =>
    orm
      .select({
        indicator: indicatorValues.indicator,
        period: indicatorValues.period,
        value: indicatorValues.value,
      })
      .from(indicatorValues)
      .where(
        and(ofIndicators(orgId, codes), sql`left(${indicatorValues.period}, 4)::int = any(${years}::int[])`),
      ),
);
