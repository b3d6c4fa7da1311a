import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { extname } from 'node:path';
import type { Writable } from 'node:stream';
import type { LineWriter } from '../spreadsheets/write/columns';
import { csvWriter } from '../spreadsheets/write/csv';
import { Tally } from '../spreadsheets/write/tally';
import { workbookWriter } from '../spreadsheets/write/batch-workbook';
import { CommandFailure, describeFailure } from './failure';
import { runOperation, tell } from './run-operation';
import type { Settings } from './settings';
import { writeWholeFile } from './whole-file';
import { counted } from './wording';

interface Options {
  org?: string;
  batch?: string;
  out?: string;
}

type WriterOn = (output: Writable) => LineWriter;

const writers: Record<string, WriterOn> = { '.csv': csvWriter, '.xlsx': workbookWriter };

/** Thrown only to leave no file behind. */
class NothingToExport extends Error {}

function summaryOf({ claims, lines, currency, total }: Tally): string {
  return `${counted(claims, 'claim')}, ${counted(lines, 'line')}, ${currency} ${total.toFixed(2)}`;
}

function batchNumber(typed: string | undefined): number | undefined {
  if (typed === undefined) return undefined;
  if (!/^\d{1,9}$/.test(typed)) throw new CommandFailure('--batch must be the number of an earlier batch.');
  return Number(typed);
}

/** Everything that can be known to be wrong with the path is refused before a batch is made. */
async function writeNewFile(
  path: string,
  write: (output: Writable, writerOn: WriterOn) => Promise<void>,
): Promise<void> {
  const writerOn = writers[extname(path).toLowerCase()];
  if (!writerOn) throw new CommandFailure('--out must end in .csv or .xlsx.');
  if (existsSync(path)) throw new CommandFailure(`${path} already exists. Move it, or choose another name.`);
  await writeWholeFile(path, async (output) => {
    await write(output, writerOn);
    // Takes the name, or fails if another export has taken it meanwhile.
    await writeFile(path, '', { flag: 'wx' });
  });
}

export async function exportClaims(settings: Settings, { org, batch, out }: Options): Promise<void> {
  const request = { org, batch: batchNumber(batch) };
  const tally = new Tally();
  let lastBatch = 0;
  let written: number | undefined;

  async function write(output: Writable, writerOn: WriterOn): Promise<void> {
    let writer: LineWriter | undefined;
    await runOperation(settings, 'export', request, {
      onPage: async (page) => {
        if ('lastBatch' in page) {
          lastBatch = page.lastBatch;
        } else if ('batch' in page) {
          written = page.batch;
          tell(`Writing batch ${page.batch}`);
        } else {
          await (writer ??= writerOn(output)).write(page.lines);
          for (const line of page.lines) tally.add(line);
        }
      },
    });
    if (!writer) throw new NothingToExport();
    await writer.finish();
  }

  try {
    // A failed write rejects as well; unheard, the event would end the process before the advice below.
    if (out === undefined) process.stdout.on('error', () => undefined);
    await (out === undefined ? write(process.stdout, csvWriter) : writeNewFile(out, write));
    tell(`Batch ${written}: ${summaryOf(tally)}${out === undefined ? '' : `, in ${out}`}`);
  } catch (error) {
    if (error instanceof NothingToExport) {
      const last = lastBatch ? ` The last is batch ${lastBatch}.` : '';
      return tell(`No approved claims are waiting, so no batch was made.${last}`);
    }
    if (written === undefined) throw error;
    const again = `export claims${org ? ` --org ${org}` : ''} --batch ${written}`;
    throw new CommandFailure(
      `${describeFailure(error)}\nBatch ${written} is kept, but was not written whole. Write it again with: ${again}`,
    );
  }
}
