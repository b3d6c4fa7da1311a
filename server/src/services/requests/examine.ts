import { dayIn } from '@expense-approval/core/calendar';
import { type Fields, tagFields } from '@expense-approval/core/contracts/fields';
import type { FileRef } from '@expense-approval/core/contracts/requests';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import type { Review } from '@expense-approval/core/rules/review';
import { type Route, planRoute } from '@expense-approval/core/rules/route';
import { searchableText } from '@expense-approval/core/search';
import type { Scope } from '../../storage/database';
import type { Content } from '../../storage/requests/records';
import type { Actor } from '../backend';
import type { Directory } from '../directory';
import { kinds } from './kinds';
import { checkFiles } from './receipts';

/** Who is calling, about which organisation, and when. */
export interface Call {
  scope: Scope;
  actor: Actor;
  directory: Directory;
  now: Date;
}

export interface Examination extends Review {
  content: Content;
  files: FileRef[];
  route: Route;
}

/** What the rules say today of the caller's own working copy, and the route that it would take. */
export async function examine(
  call: Call,
  type: RequestType,
  requestId: string,
  fields: Fields,
): Promise<Examination> {
  const { scope, actor, directory, now } = call;
  const employeeId = actor.id;
  const reference = directory.referenceFor(employeeId);
  const today = dayIn(reference.timeZone, now);
  const [{ files, notices }, { assessment, errors }] = await Promise.all([
    checkFiles(scope, employeeId, tagFields(type, fields)),
    kinds[type].review(fields, { scope, requestId, employeeId, reference, today }),
  ]);
  const { total, findings } = assessment;
  const outline = kinds[type].outline(fields, reference);
  const { title = '', startDate = null, endDate = null, tripId = null } = outline;
  const { destinationCityId = null, destinationName = null, leaveTypeId = null } = outline;
  const overStandard = findings.length > 0;
  return {
    errors,
    assessment: { ...assessment, notices: [...assessment.notices, ...notices] },
    content: {
      fields,
      headline: {
        title,
        destinationCityId,
        destinationName,
        leaveTypeId,
        startDate,
        endDate,
        total,
        overStandard,
      },
      searchText: searchableText([title, ...outline.words]),
      firstDay: startDate,
      lastDay: endDate,
      tripId,
    },
    files,
    route: planRoute(reference.chains[type], total, reference.approvers),
  };
}
