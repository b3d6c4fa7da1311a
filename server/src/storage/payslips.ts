import { type Placeholder, type SQL, and, desc, eq, lte, sql } from 'drizzle-orm';
import { payslips } from './schema/payslips';
import { type Placeholders, statement } from './statement';

interface Reader {
  employeeId: string;
  now: string;
}

function publishedTo(orgId: Placeholder, value: Placeholders<Reader>): SQL | undefined {
  return and(
    eq(payslips.orgId, orgId),
    eq(payslips.employeeId, value('employeeId')),
    lte(payslips.publishedAt, sql`${value('now')}::timestamptz`),
  );
}

const month = { period: payslips.period, publishedAt: payslips.publishedAt };

export const selectPayslipMonths = statement((orm, orgId, value: Placeholders<Reader>) =>
  orm.select(month).from(payslips).where(publishedTo(orgId, value)).orderBy(desc(payslips.period)),
);

export const selectPayslip = statement((orm, orgId, value: Placeholders<Reader & { period: string }>) =>
  orm
    .select({ ...month, lines: payslips.lines })
    .from(payslips)
    .where(and(publishedTo(orgId, value), eq(payslips.period, value('period')))),
);
