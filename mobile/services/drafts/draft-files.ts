/** Where each type of request keeps its files. */
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import type { Draft } from './draft';
import type { ValuesOf } from './values/values';

interface FileField {
  path: string;
  fileIds: string[];
}

const fileFields: {
  [Type in RequestType]: {
    list(values: ValuesOf[Type]): FileField[];
    without(values: ValuesOf[Type], fileId: string): ValuesOf[Type];
  };
} = {
  trip: { list: () => [], without: (trip) => trip },
  expense: {
    list: ({ lines }) =>
      lines.map((line, index) => ({ path: `lines.${index}.receiptFileIds`, fileIds: line.receiptFileIds })),
    without: (claim, fileId) => ({
      ...claim,
      lines: claim.lines.flatMap((line) => {
        if (!line.receiptFileIds.includes(fileId)) return line;
        const receiptFileIds = line.receiptFileIds.filter((id) => id !== fileId);
        // A line that was made for this file goes with it.
        return line.isProvisional && receiptFileIds.length === 0 ? [] : { ...line, receiptFileIds };
      }),
    }),
  },
  leave: {
    list: ({ attachmentId }) => [{ path: 'attachmentId', fileIds: attachmentId ? [attachmentId] : [] }],
    without: (leave, fileId) => (leave.attachmentId === fileId ? { ...leave, attachmentId: null } : leave),
  },
};

export function fileFieldsOf<Type extends RequestType>({ type, values }: Draft<Type>): FileField[] {
  return fileFields[type].list(values);
}

export function filesOf(draft: Draft): string[] {
  return [...new Set(fileFieldsOf(draft).flatMap(({ fileIds }) => fileIds))];
}

export function withoutFile<Type extends RequestType>(
  { type, values }: Draft<Type>,
  fileId: string,
): ValuesOf[Type] {
  return fileFields[type].without(values, fileId);
}
