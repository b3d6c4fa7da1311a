import type { ReceiptNoticeKind } from '@expense-approval/core/contracts/assessment';
import type { RegisterFilter, RegisterFlag, RegisterType } from '@expense-approval/core/contracts/finance';
import type { Headline } from '@expense-approval/core/contracts/requests';
import { type Category, categories } from '@expense-approval/core/contracts/vocabulary';
import { type SQL, type SQLWrapper, and, desc, eq, gte, lt, sql } from 'drizzle-orm';
import type { Scope } from '../database';
import { revisionOf } from '../directory';
import { anyOf } from '../exports/batches';
import { noticesShownTo } from '../exports/late-notices';
import { jsonList } from '../packed';
import { type HeaderRow, type Position, asSubmitted, headerOfRequest } from '../requests/lists';
import { type StoredStep, openStepOfRequest } from '../requests/steps';
import { payables } from '../schema/batches';
import { register } from '../schema/register';
import { requests } from '../schema/requests';

export interface RegisterCriteria extends Omit<RegisterFilter, 'from' | 'to' | 'q'> {
  readerId: string;
  since?: Date;
  before?: Date;
  /** Each of core's `searchWords`, with the employees whose name has it. */
  words: { word: string; employeeIds: string[] }[];
}

function hasFlag(flag: RegisterFlag, readerId: string): SQL {
  if (flag === 'overStandard' || flag === 'reduced') return sql`${register[flag]}`;
  return sql`${register.requestId} in (select id from ${requests}, ${noticesShownTo(readerId)} and kind = ${flag})`;
}

function matching({ orgId }: Scope, criteria: RegisterCriteria): SQL | undefined {
  const { type, status, employeeId, departmentId, costCentre, flag, paid, batch, since, before } = criteria;
  const equals = (column: SQLWrapper, value: string | undefined): SQL | undefined =>
    value ? sql`${column} = ${value}` : undefined;
  return and(
    eq(register.orgId, orgId),
    equals(register.type, type),
    equals(register.status, status),
    equals(register.employeeId, employeeId),
    equals(register.departmentId, departmentId),
    equals(register.costCentre, costCentre),
    equals(register.paid, paid),
    flag && hasFlag(flag, criteria.readerId),
    batch
      ? sql`${register.requestId} in (select claim_id from ${payables} where org_id = ${orgId} and batch = ${batch})`
      : undefined,
    since && gte(register.submittedAt, since),
    before && lt(register.submittedAt, before),
    ...criteria.words.map(({ word, employeeIds }) => {
      const inText = sql`strpos(${register.searchText}, ${word}) > 0`;
      return employeeIds.length > 0
        ? sql`(${inText} or ${register.employeeId} = ${anyOf(employeeIds)})`
        : inText;
    }),
  );
}

/** One row of each matching request. */
function isListed({ costCentre }: RegisterCriteria): SQL {
  return costCentre ? sql`true` : sql`${register.isFirst}`;
}

export interface RegisterGroup extends Record<Category | 'total', string | null> {
  departmentId: string;
  type: RegisterType;
  count: number;
  /** The time of its latest submit. */
  latest: Date;
}

export function selectRegisterGroups(scope: Scope, criteria: RegisterCriteria): Promise<RegisterGroup[]> {
  const sumOf = (name: Category | 'total'): SQL<string | null> =>
    sql`sum(${register[name]}) filter (where ${register.inForce})`;
  const byCategory = Object.fromEntries(categories.map((category) => [category, sumOf(category)]));
  return scope.orm
    .select({
      departmentId: register.departmentId,
      type: sql<RegisterType>`${register.type}`,
      count: sql`count(*) filter (where ${isListed(criteria)})`.mapWith(Number),
      latest: sql`max(${register.submittedAt})`.mapWith(register.submittedAt),
      total: sumOf('total'),
      ...(byCategory as Record<Category, SQL<string | null>>),
    })
    .from(register)
    .where(matching(scope, criteria))
    .groupBy(register.departmentId, register.type);
}

export interface RegisterRow {
  request: HeaderRow;
  openStep: StoredStep | null;
  headline: Headline;
  departmentId: string;
  /** Those that the cost centre asked for leaves. */
  parts: ({ costCentre: string } & Record<Category | 'total', number | null>)[];
  inForce: boolean;
  reduced: boolean;
  receiptNotices: ReceiptNoticeKind[];
  revision: number;
}

/** Latest first. The page is cut before the joins, so that they cost the same however many rows match. */
export function selectRegisterPage(
  scope: Scope,
  criteria: RegisterCriteria,
  after: Position,
  limit: number,
): Promise<RegisterRow[]> {
  const { orm, orgId } = scope;
  const { requestId, submittedAt, departmentId, inForce, reduced } = register;
  const page = orm
    .select({ requestId, submittedAt, departmentId, inForce, reduced })
    .from(register)
    .where(
      and(
        matching(scope, criteria),
        isListed(criteria),
        sql`(${submittedAt}, ${requestId}) < (${after.at}, ${after.id})`,
      ),
    )
    .orderBy(desc(submittedAt), desc(requestId))
    .limit(limit)
    .as('page');
  const amounts = sql.raw(['total', ...categories].join(', '));
  const inCostCentre = criteria.costCentre ? sql`cost_centre = ${criteria.costCentre}` : sql`true`;
  return orm
    .select({
      request: headerOfRequest,
      openStep: openStepOfRequest,
      headline: asSubmitted<Headline>('headline'),
      departmentId: page.departmentId,
      parts: jsonList<RegisterRow['parts'][number]>(sql`
        select cost_centre as "costCentre", ${amounts} from ${register}
        where request_id = requests.id and ${inCostCentre} order by cost_centre`),
      inForce: page.inForce,
      reduced: page.reduced,
      receiptNotices: sql<
        ReceiptNoticeKind[]
      >`array(select distinct kind from ${noticesShownTo(criteria.readerId)})`,
      revision: revisionOf(orgId),
    })
    .from(page)
    .innerJoin(requests, eq(requests.id, page.requestId))
    .orderBy(desc(page.submittedAt), desc(page.requestId));
}
