import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { TZDate } from '@date-fns/tz';
import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import type { Language } from '@expense-approval/core/contracts/vocabulary';
import { fieldWords } from '@expense-approval/core/wording/fields';
import { findingWords } from '@expense-approval/core/wording/findings';
import { sharedAreas } from '@expense-approval/core/wording/texts/index';
import { translators } from '@expense-approval/core/wording/translate';
import { wordsFor } from '@expense-approval/core/wording/words';
import type { ReceiptPage } from '../../printing/printout';
import { selectLanguage } from '../../storage/accounts/accounts';
import { type Actor, type Backend, reading } from '../backend';
import type { RequestAddress } from '../requests/context';
import { readRequest } from '../requests/read';
import { inOneLine } from './cells';
import { type Printing, printoutOf } from './printout';
import { type Receipt, jpegOf, receiptsOf } from './receipts';

export interface RequestPdf {
  /** Its number, which a draft lacks. */
  name: string;
  /** Nothing is drawn until it is read, and nothing more once it is destroyed. */
  content: Readable;
  receipts: Receipt[];
}

const pagesAhead = 4;
const translatorFor = translators(sharedAreas);

/** Moments are in the organisation's time zone, so that two people's copies agree. */
export function printingFor(backend: Backend, reader: Actor, asked?: Language): Promise<Printing> {
  return reading(backend, reader, async (scope) => {
    const directory = await backend.directories.at(scope, reader.revision);
    const { name: organisation, timeZone, baseCurrency } = directory.organisation;
    const language = asked ?? (await selectLanguage(scope, reader.id)) ?? 'en';
    const words = wordsFor(translatorFor(language), language, (moment) => new TZDate(moment, timeZone));
    const baseMoney = (amount: number): string => words.formatMoney(amount, baseCurrency);
    return {
      words: { ...words, reference: directory.referenceFor(reader.id), baseMoney },
      organisation,
      readerId: reader.id,
      stamp: words.t('printing.footer', {
        name: directory.employee(reader.id).name,
        moment: words.formatMoment(backend.now().toISOString()),
        zone: timeZone,
      }),
    };
  });
}

function captionOf({ words }: Printing, request: AnyRequest, { id }: Receipt): string {
  const all = request.type === 'expense' ? request.lines : [];
  const lines = all.filter(({ receiptFileIds }) => receiptFileIds.includes(id));
  const { lineTitle, lineAmount } = fieldWords(words, request);
  const numbers = findingWords(words).lineNumbers(
    lines.map((line) => line.id),
    all,
  );
  return inOneLine(numbers, ...lines.flatMap((line) => [lineTitle(line), lineAmount(line)]));
}

async function* receiptPages(
  backend: Backend,
  printing: Printing,
  request: AnyRequest,
  receipts: readonly Receipt[],
): AsyncGenerator<ReceiptPage> {
  const { t } = printing.words;
  for (const receipt of receipts) {
    const { position, pages } = receipt;
    for (let page = 1; page <= pages; page++) {
      const title = t(pages > 1 ? 'printing.receiptPage' : 'printing.receipt', { position, page, pages });
      const jpeg = await jpegOf(backend, receipt, page);
      const note = inOneLine(!jpeg && t('printing.notShown'), captionOf(printing, request, receipt));
      yield { title, note, jpeg };
    }
  }
}

function required(bytes: Uint8Array | null): Uint8Array {
  if (!bytes) throw new Error('The printer’s process ended in the middle of a document');
  return bytes;
}

export async function printRequest(
  backend: Backend,
  reader: Actor,
  printing: Printing,
  address: RequestAddress,
): Promise<RequestPdf> {
  const request = await readRequest(backend, reader, address);
  const receipts = await receiptsOf(backend, reader, request);

  async function* write(): AsyncGenerator<Uint8Array> {
    const { printer } = backend;
    const id = randomUUID();
    // The viewer draws a little ahead, while the printer lays out the tables. Its faults come out of the loop.
    const pages = Readable.from(receiptPages(backend, printing, request, receipts), {
      highWaterMark: pagesAhead,
    });
    pages.on('error', () => undefined).read(0);
    try {
      yield await printer.run('startDocument', { id, printout: printoutOf(printing, request, receipts) });
      for await (const page of pages) yield required(await printer.run('addReceiptPage', { id, page }));
      yield required(await printer.run('endDocument', { id }));
    } finally {
      pages.destroy();
      await printer.run('dropDocument', { id });
    }
  }
  return {
    name: request.number ?? 'draft',
    content: Readable.from(write(), { objectMode: false }),
    receipts,
  };
}
