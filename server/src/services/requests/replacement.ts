/** A change of an approved trip or leave is a request of its own, which takes the old one's place when approved. */
import type { Assessment } from '@expense-approval/core/contracts/assessment';
import { type Fields, tagFields } from '@expense-approval/core/contracts/fields';
import type { RequestDetail } from '@expense-approval/core/contracts/requests';
import { requestNumber } from '@expense-approval/core/contracts/vocabulary';
import { changesBetweenRounds } from '@expense-approval/core/rules/changes';
import { totalDays } from '@expense-approval/core/rules/leave';
import type { RequestRow } from '../../storage/requests/records';
import { saveReplacement, selectVersions } from '../../storage/requests/replacements';
import { noteDaysAway } from '../approving/cover';
import type { Context } from './context';

/** Call it after a decision. A pending change keeps the old request from being cancelled or changed otherwise. */
export async function replaceIfApproved(context: Context, request: RequestRow): Promise<void> {
  const { scope, now } = context;
  const { type, status, serial, replacesId } = request;
  if (status !== 'approved' || !replacesId || serial === null) return;
  const replaced = await saveReplacement(scope, {
    oldId: replacesId,
    change: request,
    number: requestNumber(type, serial),
    at: now,
  });
  if (request.type === 'leave') await noteDaysAway(context, [replaced]);
}

/** The links to the request that this one changes, with the differences, and to the one that changes it. */
export async function linkVersions(
  { scope, actor, directory }: Context,
  { id, type, employeeId, status }: RequestRow,
  visible: { fields: Fields; assessment: Assessment },
): Promise<Pick<RequestDetail, 'replaces' | 'changedBy'>> {
  const tagged = tagFields(type, visible.fields);
  if (tagged.type === 'expense') return {};
  const replacesId = tagged.fields.replacesId ?? null;
  if (status !== 'approved' && !replacesId) return {};
  const links: Pick<RequestDetail, 'replaces' | 'changedBy'> = {};
  const reader = { readerId: actor.id, isFinance: directory.isFinance(actor.id) };
  for (const other of await selectVersions(scope, { id, type, employeeId, replacesId, ...reader })) {
    const link = { id: other.id, number: requestNumber(type, other.serial), canOpen: other.canOpen };
    if (other.id === replacesId) {
      const total = type === 'leave' ? totalDays(other.charges) : other.assessment.total;
      const old = { fields: { ...other.fields, replacesId }, assessment: { ...other.assessment, total } };
      links.replaces = { ...link, changes: changesBetweenRounds(type, old, visible) };
    } else {
      links.changedBy = link;
    }
  }
  return links;
}
