import { dayIn } from '@expense-approval/core/calendar';
import type { Fields } from '@expense-approval/core/contracts/fields';
import type { FieldError } from '@expense-approval/core/contracts/problem';
import type { FileRef } from '@expense-approval/core/contracts/requests';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { fileIdsOf } from '@expense-approval/core/rules/attachments';
import type { Review } from '@expense-approval/core/rules/review';
import { type Route, planRoute } from '@expense-approval/core/rules/route';
import type { Scope } from '../../storage/database';
import { selectOwnFiles } from '../../storage/requests/counted';
import type { Content } from '../../storage/requests/records';
import type { Actor } from '../backend';
import type { Directory } from '../directory';
import { invalid } from '../refusal';
import { kinds } from './kinds';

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

function unknownFileErrors(fields: Fields, known: Set<string>): FieldError[] {
  if (!('lines' in fields)) return [{ path: 'attachmentId', code: 'unknown' }];
  return fields.lines.flatMap((line, index): FieldError[] =>
    line.receiptFileIds.every((id) => known.has(id))
      ? []
      : [{ path: `lines.${index}.receiptFileIds`, code: 'unknown' }],
  );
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
  const ids = fileIdsOf(fields);
  const files = ids.length > 0 ? await selectOwnFiles(scope, { employeeId, ids }) : [];
  if (files.length < ids.length) throw invalid(unknownFileErrors(fields, new Set(files.map(({ id }) => id))));

  const today = dayIn(reference.timeZone, now);
  const review = await kinds[type].review(fields, { scope, requestId, employeeId, reference, today, files });
  const { total, findings } = review.assessment;
  const outline = kinds[type].outline(fields, reference);
  const { title = '', startDate = null, endDate = null, tripId = null } = outline;
  const { destinationCityId = null, destinationName = null, leaveTypeId = null } = outline;
  const overStandard = findings.length > 0;
  return {
    ...review,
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
      searchText: [title, ...outline.words].filter(Boolean).join('\n').toLowerCase(),
      firstDay: startDate,
      lastDay: endDate,
      tripId,
    },
    files: files.map(({ id, ownerId, mime, sizeBytes }) => ({ id, ownerId, mime, sizeBytes })),
    route: planRoute(reference.chains[type], total, reference.approvers),
  };
}
