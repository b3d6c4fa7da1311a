import { dayIn } from '@expense-approval/core/calendar';
import type { Reading, ReceiptFacts } from '@expense-approval/core/contracts/readings';
import type { ReceiptFile } from '../../receipts/receipt-file';
import { Unopenable } from '../../receipts/unopenable';
import { readStoredFile } from '../../storage/files/file-store';
import type { FileRow } from '../../storage/files/files';
import { lockOrganisation } from '../../storage/locks';
import { insertReading, readingOf, selectUnreadFile } from '../../storage/files/readings';
import { type Actor, type Backend, writing } from '../backend';
import { recheckClaimsWith } from '../requests/review/receipt-notices';
import { findReadableFile } from './access';
import { isPicture } from './content';

/** The first time zone to reach each day, so that no receipt seems to be from after its upload. */
const earliestZone = 'Pacific/Kiritimati';

export async function findReading(backend: Backend, reader: Actor, id: string): Promise<Reading> {
  const found = await findReadableFile(backend, reader, id);
  return readingOf({ pages: found.file.pages, reading: found.reading });
}

export function saveReading(
  backend: Backend,
  file: Pick<FileRow, 'id' | 'orgId' | 'pages'>,
  facts: ReceiptFacts | null,
): Promise<void> {
  return writing(backend, file, async (scope) => {
    // So a submit, an approval or another reading comes wholly before this or after it, and misses no notice.
    await lockOrganisation(scope);
    const now = backend.now();
    if (await insertReading(scope, file, facts, now)) await recheckClaimsWith(scope, file.id, now);
  });
}

function unreadFile(backend: Backend, id: string): Promise<FileRow | undefined> {
  return backend.database.connect((connection) => selectUnreadFile(connection, id));
}

/** A file from before 0.3.0 had its pages counted by nobody. */
async function countedPages(
  { receiptReader }: Backend,
  { pages }: FileRow,
  content: ReceiptFile,
): Promise<number> {
  return pages ?? (isPicture(content.mime) ? 1 : receiptReader.run('countPages', content));
}

export async function readFile(backend: Backend, fileId: string): Promise<void> {
  const file = await unreadFile(backend, fileId);
  if (!file) return;
  const content = { mime: file.mime, bytes: await readStoredFile(backend.dataFolder, file.storageId) };
  try {
    const pages = await countedPages(backend, file, content);
    const today = dayIn(earliestZone, file.createdAt);
    const facts = await backend.receiptReader.run('readReceipt', { ...content, today });
    await saveReading(
      backend,
      { ...file, pages },
      facts.total === null && facts.date === null ? null : facts,
    );
  } catch (error) {
    if (!(error instanceof Unopenable)) throw error;
    await saveReading(backend, file, null);
  }
}

export async function markUnreadable(backend: Backend, fileId: string): Promise<void> {
  const file = await unreadFile(backend, fileId);
  if (file) await saveReading(backend, file, null);
}
