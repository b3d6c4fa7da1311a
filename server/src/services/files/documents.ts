/** PDF, OFD and invoice XML, which are opened only in the viewer's process. */
import type { FieldError, ProblemCode } from '@expense-approval/core/contracts/problem';
import { limits } from '@expense-approval/core/limits';
import type { PageOrder } from '../../receipts/pages';
import type { ReceiptFile } from '../../receipts/receipt-file';
import { Unopenable, type UnopenableCause } from '../../receipts/unopenable';
import { WorkerLost } from '../../receipts/worker-process';
import type { Backend } from '../backend';
import { Refusal, notFound } from '../refusal';

const refusals: Record<UnopenableCause, [ProblemCode, string, Omit<FieldError, 'path'>]> = {
  locked: [
    'unsupportedType',
    'The PDF is locked with a password. Save a copy without one',
    { code: 'fileLocked' },
  ],
  damaged: [
    'unsupportedType',
    'The file is damaged or incomplete. Download it again',
    { code: 'fileDamaged' },
  ],
  notAnInvoice: ['unsupportedType', 'The file is neither an OFD nor an e-invoice', { code: 'notAnInvoice' }],
  tooManyPages: [
    'tooLarge',
    `A file may have ${limits.documentPages} pages`,
    { code: 'tooManyPages', limit: limits.documentPages },
  ],
  tooLargeUnpacked: [
    'tooLarge',
    'An OFD may unpack to 30 MB',
    { code: 'tooLarge', limit: limits.unpackedBytes },
  ],
};

function refuse(error: unknown): never {
  if (!(error instanceof Unopenable || error instanceof WorkerLost)) throw error;
  const [code, title, fault] = refusals[error instanceof Unopenable ? error.why : 'damaged'];
  throw new Refusal(code, title, { errors: [{ path: 'file', ...fault }] });
}

/** The file is blamed for a lost process only when it loses a fresh one too. */
function opening<Result>(task: () => Promise<Result>): Promise<Result> {
  return task()
    .catch((error: unknown) => (error instanceof WorkerLost ? task() : Promise.reject(error)))
    .catch(refuse);
}

/** Refuses a document that would not show. */
export function countPages({ receiptViewer }: Backend, file: ReceiptFile): Promise<number> {
  return opening(() => receiptViewer.run('countPages', file));
}

export async function drawPage({ receiptViewer }: Backend, order: PageOrder): Promise<Buffer> {
  const picture = await opening(() => receiptViewer.run('drawPage', order));
  if (!picture) throw notFound();
  return Buffer.from(picture);
}
