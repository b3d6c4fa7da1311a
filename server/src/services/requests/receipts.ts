/** The files that a request names. */
import { groupBy } from '@expense-approval/core/collections';
import type { Notice } from '@expense-approval/core/contracts/assessment';
import type { Line, TaggedFields } from '@expense-approval/core/contracts/fields';
import type { FieldError } from '@expense-approval/core/contracts/problem';
import type { FileRef } from '@expense-approval/core/contracts/requests';
import { requestNumber } from '@expense-approval/core/contracts/vocabulary';
import { fileIdsOf } from '@expense-approval/core/rules/attachments';
import type { Scope } from '../../storage/database';
import { type OwnFile, selectOwnFiles } from '../../storage/requests/receipts';
import { invalid } from '../refusal';

function unknownFileErrors({ type, fields }: TaggedFields, known: Set<string>): FieldError[] {
  if (type !== 'expense') return [{ path: 'attachmentId', code: 'unknown' }];
  return fields.lines.flatMap((line, index): FieldError[] =>
    line.receiptFileIds.every((id) => known.has(id))
      ? []
      : [{ path: `lines.${index}.receiptFileIds`, code: 'unknown' }],
  );
}

function duplicateReceiptNotices(lines: readonly Line[], files: readonly OwnFile[]): Notice[] {
  const noticesFrom = (source: 'inOwnClaim' | 'inColleaguesClaim'): Notice[] =>
    [...groupBy(files, (file) => file[source])].flatMap(([serial, claimed]): Notice[] => {
      if (serial === null) return [];
      const ids = new Set(claimed.map((file) => file.id));
      const affected = lines.filter((line) => line.receiptFileIds.some((id) => ids.has(id)));
      return [
        {
          kind: 'duplicateReceipt',
          lines: affected.map(({ id }) => id),
          number: requestNumber('expense', serial),
        },
      ];
    });
  return [
    ...noticesFrom('inOwnClaim'),
    ...noticesFrom('inColleaguesClaim').map((notice): Notice => ({ ...notice, approversOnly: true })),
  ];
}

/** Refuses any that is not the employee's own, and notes those that were claimed before. */
export async function checkFiles(
  scope: Scope,
  employeeId: string,
  request: TaggedFields,
): Promise<{ files: FileRef[]; notices: Notice[] }> {
  const ids = fileIdsOf(request);
  const own = ids.length > 0 ? await selectOwnFiles(scope, { employeeId, ids }) : [];
  if (own.length < ids.length) throw invalid(unknownFileErrors(request, new Set(own.map(({ id }) => id))));
  return {
    files: own.map(({ id, ownerId, mime, sizeBytes }) => ({ id, ownerId, mime, sizeBytes })),
    notices: request.type === 'expense' ? duplicateReceiptNotices(request.fields.lines, own) : [],
  };
}
