/** One employee's pending and approved requests: what the rules count a new one against. */
import type { LeaveCharge } from '@expense-approval/core/contracts/assessment';
import type { ClaimFields, LeaveFields, TripFields } from '@expense-approval/core/contracts/fields';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { type SQL, and, desc, eq, sql } from 'drizzle-orm';
import { files } from '../schema/files';
import { leaveEntitlements } from '../schema/organisation';
import { attachments, requests, rounds } from '../schema/requests';
import { statement } from '../statement';

interface Owner {
  employeeId: string;
}

const isCounted = sql`${requests.status} in ('pending', 'approved')`;

function countedOf(orgId: string, employeeId: string, type: RequestType): SQL | undefined {
  return and(
    eq(requests.orgId, orgId),
    eq(requests.employeeId, employeeId),
    eq(requests.type, type),
    isCounted,
  );
}

const identity = {
  id: requests.id,
  serial: sql<number>`${requests.serial}`,
  status: sql<'pending' | 'approved'>`${requests.status}`,
};
const claimColumns = { ...identity, fields: sql<ClaimFields>`${requests.fields}` };
export type CountedClaimRow = Awaited<ReturnType<typeof selectLatestClaims>>[number];

export const selectCountedTrips = statement((orm, orgId, { employeeId }: Owner) =>
  orm
    .select({ ...identity, fields: sql<TripFields>`${requests.fields}` })
    .from(requests)
    .where(countedOf(orgId, employeeId, 'trip'))
    .orderBy(desc(requests.firstDay)),
);

/** Those with a line from `from` to `to`, or linked to one of the trips. */
export const selectRelatedClaims = statement(
  (orm, orgId, { employeeId, from, to, tripIds }: Owner & { from: string; to: string; tripIds: string[] }) =>
    orm
      .select(claimColumns)
      .from(requests)
      .where(
        and(
          countedOf(orgId, employeeId, 'expense'),
          sql`(${requests.lastDay} >= ${from} and ${requests.firstDay} <= ${to} or ${requests.tripId} = any(${tripIds}))`,
        ),
      )
      .orderBy(desc(requests.createdAt)),
);

export const selectLatestClaims = statement((orm, orgId, { employeeId, count }: Owner & { count: number }) =>
  orm
    .select(claimColumns)
    .from(requests)
    .where(countedOf(orgId, employeeId, 'expense'))
    .orderBy(desc(requests.createdAt))
    .limit(count),
);

export const selectCountedLeave = statement((orm, orgId, { employeeId }: Owner) =>
  orm
    .select({
      ...identity,
      fields: sql<LeaveFields>`${requests.fields}`,
      charges: sql<LeaveCharge[]>`(
        select assessment -> 'charges' from ${rounds}
        where request_id = requests.id and rounds.round = requests.round)`,
    })
    .from(requests)
    .where(countedOf(orgId, employeeId, 'leave')),
);

export const selectEntitlements = statement((orm, orgId, { employeeId }: Owner) =>
  orm
    .select({
      leaveTypeId: leaveEntitlements.leaveTypeId,
      year: leaveEntitlements.year,
      entitled: leaveEntitlements.entitled,
      used: leaveEntitlements.used,
    })
    .from(leaveEntitlements)
    .where(and(eq(leaveEntitlements.orgId, orgId), eq(leaveEntitlements.employeeId, employeeId))),
);

/** The employee's own files among `ids`, each with the serial of a counted claim that has the same bytes. */
export const selectOwnFiles = statement((orm, orgId, { employeeId, ids }: Owner & { ids: string[] }) => {
  const claimedBy = (whose: SQL): SQL<number | null> => sql`(
    select serial from ${attachments}
    join ${requests} on requests.id = attachments.request_id and requests.round = attachments.round
    where attachments.sha256 = files.sha256 and attachments.org_id = files.org_id and ${whose}
      and type = 'expense' and status in ('pending', 'approved')
    limit 1)`;
  return orm
    .select({
      id: files.id,
      ownerId: files.ownerId,
      mime: files.mime,
      sizeBytes: files.sizeBytes,
      inOwnClaim: claimedBy(sql`attachments.owner_id = files.owner_id`),
      inColleaguesClaim: claimedBy(sql`attachments.owner_id <> files.owner_id`),
    })
    .from(files)
    .where(and(eq(files.orgId, orgId), eq(files.ownerId, employeeId), sql`${files.id} = any(${ids})`));
});
export type OwnFile = Awaited<ReturnType<typeof selectOwnFiles>>[number];
