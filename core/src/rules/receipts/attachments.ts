import { unique } from '../../collections';
import type { TaggedFields } from '../../contracts/fields';

/** Every file that a request's fields name. */
export function fileIdsOf({ type, fields }: TaggedFields): string[] {
  switch (type) {
    case 'trip':
      return [];
    case 'expense':
      return unique(fields.lines.flatMap((line) => line.receiptFileIds));
    case 'leave':
      return fields.attachmentId ? [fields.attachmentId] : [];
  }
}
