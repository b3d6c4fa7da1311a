import { dayIn } from '@expense-approval/core/calendar';
import { type TaggedFields, tagFields } from '@expense-approval/core/contracts/fields';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { type Route, planRoute } from '@expense-approval/core/rules/approval/route';
import { searchableText } from '@expense-approval/core/search';
import type { Content } from '../../../storage/requests/records';
import { alreadyPaidNotices } from '../../exports/already-paid';
import type { Context } from '../context';
import { kinds } from '../kinds';
import type { KindReview } from '../kinds/kind';
import { type CheckedFiles, checkFiles } from './receipts';

export interface RequestReview extends Omit<KindReview, 'files'>, CheckedFiles {
  content: Content;
  route: Route;
}

/** What the rules say today of the caller's own working copy, and the route that it would take. */
export async function reviewRequest<Type extends RequestType>(
  context: Context,
  requestId: string,
  workingCopy: TaggedFields<Type>,
): Promise<RequestReview> {
  const { scope, actor, directory, now } = context;
  const { type } = workingCopy;
  const employeeId = actor.id;
  const department = directory.departmentOf(employeeId);
  const reference = directory.referenceFor(employeeId);
  const fields = kinds[type].update?.(workingCopy.fields, reference) ?? workingCopy.fields;
  const tagged = tagFields(type, fields) as TaggedFields;
  const today = dayIn(reference.timeZone, now);
  const subject = { scope, requestId, employeeId, reference, department, today };
  const { assessment, errors, lines, files = [], tripId = null } = await kinds[type].review(fields, subject);
  const checkedFiles = await checkFiles(scope, subject, tagged, files);
  const paidBefore =
    tagged.type === 'expense'
      ? alreadyPaidNotices(tagged.fields.lines, directory.paidLinesOf(employeeId))
      : [];
  const { total, routedTotal = total, findings } = assessment;
  const summary = kinds[type].summarize(fields, reference);
  const { title = '', startDate = null, endDate = null, stops, replacesId } = summary;
  const { destinationCityId = null, destinationName = null, leaveTypeId = null } = summary;
  const overStandard = findings.length > 0;
  return {
    errors,
    lines,
    assessment: { ...assessment, notices: [...assessment.notices, ...paidBefore] },
    content: {
      fields,
      headline: {
        title,
        destinationCityId,
        destinationName,
        stops,
        replacesId,
        leaveTypeId,
        startDate,
        endDate,
        total,
        overStandard,
      },
      searchText: searchableText([title, ...summary.words]),
      firstDay: startDate,
      lastDay: endDate,
      tripId,
      replacesId: replacesId ?? null,
    },
    ...checkedFiles,
    route: planRoute(reference.chains[type], routedTotal, reference.approvers, type),
  };
}
