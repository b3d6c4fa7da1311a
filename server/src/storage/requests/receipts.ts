import { type SQL, and, eq, sql } from 'drizzle-orm';
import { files } from '../schema/files';
import { attachments, requests } from '../schema/requests';
import { type Placeholders, isAmong, statement } from '../statement';
import { isCounted } from './counted';

/** The employee's own files among `ids`, each with the serial of a counted claim that has the same bytes. */
export const selectOwnFiles = statement(
  (orm, orgId, value: Placeholders<{ employeeId: string; ids: string[] }>) => {
    const claimedBy = (whose: SQL): SQL<number | null> => sql`(
    select serial from ${attachments}
    join ${requests} on requests.id = attachments.request_id and requests.round = attachments.round
    where attachments.sha256 = files.sha256 and attachments.org_id = files.org_id and ${whose}
      and type = 'expense' and ${isCounted}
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
      .where(
        and(eq(files.orgId, orgId), eq(files.ownerId, value('employeeId')), isAmong(files.id, value('ids'))),
      );
  },
);
export type OwnFile = Awaited<ReturnType<typeof selectOwnFiles>>[number];
