/** What an auditor is handed: a batch's workbook and, in a folder for each claim, its PDF and its receipts' files. */
import { createReadStream } from 'node:fs';
import type { Readable } from 'node:stream';
import type { Language } from '@expense-approval/core/contracts/vocabulary';
import { selectClaimIdsOfBatch } from '../../storage/exports/claims';
import { storedFilePath } from '../../storage/files/file-store';
import { type Actor, type Backend, reading } from '../backend';
import { extensionOf } from '../files/content';
import { openBatchFile } from '../finance/batches';
import { printRequest, printingFor } from './request-pdf';
import { type ZipEntry, zipStream } from './zip-stream';

/** Every name in it is made of numbers of ours, and none of a user's text. */
export async function openBatchZip(
  backend: Backend,
  actor: Actor,
  { batch, language }: { batch: number; language?: Language },
): Promise<Readable> {
  const printing = await printingFor(backend, actor, language);
  const workbook = await openBatchFile(backend, actor, { batch, format: 'xlsx' });

  async function* entries(): AsyncGenerator<ZipEntry> {
    yield { path: `batch-${batch}.xlsx`, content: workbook };
    for (const id of await reading(backend, actor, (scope) => selectClaimIdsOfBatch(scope, batch))) {
      const { name, content, receipts } = await printRequest(backend, actor, printing, {
        type: 'expense',
        id,
      });
      yield { path: `${name}/${name}.pdf`, content };
      for (const { position, mime, storageId } of receipts) {
        yield {
          path: `${name}/${name}-receipt-${position}.${extensionOf(mime)}`,
          content: createReadStream(storedFilePath(backend.dataFolder, storageId)),
        };
      }
    }
  }
  return zipStream(entries(), backend.now());
}
