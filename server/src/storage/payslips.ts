import { type SQL, and, desc, eq, lte, sql } from 'drizzle-orm';
import { payslips } from './schema/payslips';
import { statement } from './statement';

interface Reader {
  employeeId: string;
  now: string;
}

function publishedTo(orgId: string, { employeeId, now }: Reader): SQL | undefined {
  return and(
    eq(payslips.orgId, orgId),
    eq(payslips.employeeId, employeeId),
    lte(payslips.publishedAt, sql`${now}::timestamptz`),
  );
}

const month = { period: payslips.period, publishedAt: payslips.publishedAt };

export const selectPayslipMonths = statement((orm, orgId, reader: Reader) =>
  orm.select(month).from(payslips).where(publishedTo(orgId, reader)).orderBy(desc(payslips.period)),
);

export const selectPayslip = statement((orm, orgId, values: Reader & { period: string }) =>
  orm
    .select({ ...month, lines: payslips.lines })
    .from(payslips)
    .where(and(publishedTo(orgId, values), eq(payslips.period, values.period))),
);
