/** The files that a request names. */
import type { TaggedFields } from '@expense-approval/core/contracts/fields';
import type { FieldError } from '@expense-approval/core/contracts/problem';
import type { FileRef } from '@expense-approval/core/contracts/requests';
import { fileIdsOf } from '@expense-approval/core/rules/receipts/attachments';
import type { Scope } from '../../../storage/database';
import type { FileReading, OwnFile } from '../../../storage/requests/receipts';
import { invalid } from '../../refusal';
import { type FoundNotice, noticesFromReadings, sameFileNotices } from './receipt-notices';

function unknownFileErrors({ type, fields }: TaggedFields, known: Set<string>): FieldError[] {
  if (type !== 'expense') return [{ path: 'attachmentId', code: 'unknown' }];
  return fields.lines.flatMap((line, index): FieldError[] =>
    line.receiptFileIds.every((id) => known.has(id))
      ? []
      : [{ path: `lines.${index}.receiptFileIds`, code: 'unknown' }],
  );
}

export interface CheckedFiles {
  files: FileRef[];
  readings: FileReading[];
  /** In the order in which stored ones are read. */
  receiptNotices: FoundNotice[];
}

/** Refuses any that is not among the employee's `own`, and notes what a claim's receipts say against it. */
export async function checkFiles(
  scope: Scope,
  { requestId, employeeId }: { requestId: string; employeeId: string },
  request: TaggedFields,
  own: OwnFile[],
): Promise<CheckedFiles> {
  if (own.length < fileIdsOf(request).length)
    throw invalid(unknownFileErrors(request, new Set(own.map(({ id }) => id))));
  const files = own.map(({ id, ownerId, mime, sizeBytes }) => ({ id, ownerId, mime, sizeBytes }));
  if (request.type !== 'expense') return { files, readings: [], receiptNotices: [] };

  const receipts = { employeeId, lines: request.fields.lines, files: own };
  const notices = [...sameFileNotices(receipts), ...(await noticesFromReadings(scope, requestId, receipts))];
  notices.sort((a, b) => (a.kind + a.subject < b.kind + b.subject ? -1 : 1));
  return { files, readings: own, receiptNotices: notices };
}
