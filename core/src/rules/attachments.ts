import { unique } from '../collections';
import type { Fields } from '../contracts/fields';

/** Every file that a request's fields name. */
export function fileIdsOf(fields: Fields): string[] {
  if ('lines' in fields) return unique(fields.lines.flatMap((line) => line.receiptFileIds));
  return 'attachmentId' in fields && fields.attachmentId ? [fields.attachmentId] : [];
}
