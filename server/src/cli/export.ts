import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { extname } from 'node:path';
import type { Writable } from 'node:stream';
import { groupBy } from '@expense-approval/core/collections';
import type { LeftOut } from '../services/exports/batches';
import type { BatchFile, BatchSummary } from '../services/exports/batch-file';
import type { ExportChoice, ExportPlan } from '../services/exports/export-run';
import { someOf } from '../services/imports/report';
import { withExportLock } from '../storage/exports/lock';
import { holdMessage, readPaidFiles, tellOfRelease } from './already-paid';
import type { Commands } from '../control/commands';
import { CommandFailure, describeFailure } from './failure';
import { counted, tell } from './output';
import type { Settings } from './settings';
import { whenFree, withCommands } from './store';
import { finalNameOf, moveIntoPlace, stageFile } from './whole-file';

interface Options extends ExportChoice {
  org?: string;
  out?: string;
  alreadyPaid?: string[];
  nonePaid?: boolean;
  encoding?: string;
}

const whyLeftOut: Record<LeftOut['reason'], string> = {
  alreadyPaid: 'a line was already paid before a restore and no approver was told',
  lateNotice: 'a duplicate invoice or an amount over its receipt was found after the last approval',
};

function formatOf(out: string | undefined): BatchFile['format'] {
  const format = out === undefined ? 'csv' : extname(out).slice(1).toLowerCase();
  if (format === 'csv' || format === 'xlsx') return format;
  throw new CommandFailure('--out must end in .csv or .xlsx.');
}

function refuseIfTaken(out: string): void {
  if (existsSync(out)) throw new CommandFailure(`${out} already exists. Move it, or choose another name.`);
}

/** One run of the command, which holds the export lock and writes at most one batch. */
class ExportRun {
  private plan?: ExportPlan;

  constructor(
    private readonly commands: Commands,
    private readonly options: Options,
  ) {}

  async run(): Promise<void> {
    const { out } = this.options;
    const summary = await (out === undefined ? this.toStandardOutput() : this.toFile(out)).catch((error) => {
      const batch = this.plan?.batch;
      if (!batch || batch.state === 'chosen') throw error;
      throw new CommandFailure(
        `${describeFailure(error)}\nBatch ${batch.number} is kept. Run the export again.`,
      );
    });
    if (!this.plan) return;
    const { batch, lastBatch, lateNotices, hold, leftOut } = this.plan;
    // An earlier run's copy of this batch, which never got its name.
    if (batch?.stagedFile) await rm(batch.stagedFile, { force: true });

    if (batch && summary) {
      const content = `${counted(summary.claims, 'claim')}, ${counted(summary.lines, 'line')}, ${summary.total}`;
      tell(`Batch ${batch.number}: ${content}${out === undefined ? '' : `, in ${out}`}`);
      if (batch.state === 'unwritten') tell('No new batch was made. Run the export again for other claims.');
    }
    if (lateNotices.length > 0)
      tell(`Warning: check ${someOf(lateNotices)} before paying, since ${whyLeftOut.lateNotice}.`);
    for (const [reason, claims] of groupBy(leftOut, (claim) => claim.reason)) {
      const numbers = someOf(claims.map(({ number }) => number));
      tell(
        `Left out, since ${whyLeftOut[reason]}: ${numbers}. To pay one all the same, name it with --claims.`,
      );
    }
    if (hold && !batch && hold.claims > 0)
      throw new CommandFailure(`No batch was made. ${holdMessage(hold)}`);
    if (hold) tell(holdMessage(hold));
    if (!batch) {
      const last = lastBatch ? ` The last is batch ${lastBatch}.` : '';
      tell(
        `No ${leftOut.length > 0 ? 'other ' : ''}approved claims are waiting, so no batch was made.${last}`,
      );
    }
  }

  private record(stagedFile?: string): Promise<void> {
    return this.commands.recordWrite({
      org: this.options.org,
      batch: this.plan?.batch?.number ?? 0,
      stagedFile,
    });
  }

  private async write(output: Writable): Promise<BatchSummary | undefined> {
    const { org, claims, out } = this.options;
    this.plan = await this.commands.planExport({ org, claims, batch: this.options.batch });
    const { batch } = this.plan;
    if (!batch) return undefined;
    if (batch.state === 'unwritten' && batch.stagedFile && !existsSync(batch.stagedFile)) {
      // Its run stopped between renaming the file and saying so.
      await this.record();
      tell(
        `Batch ${batch.number} was written to ${finalNameOf(batch.stagedFile)} by a run that was stopped. If that file is lost, write it again with --batch ${batch.number}.`,
      );
      return this.write(output);
    }
    tell(
      `Writing batch ${batch.number}${batch.state === 'unwritten' ? ', which an earlier run did not finish' : ''}`,
    );
    return this.commands.writeBatch({ org, batch: batch.number, format: formatOf(out) }, output);
  }

  private async toStandardOutput(): Promise<BatchSummary | undefined> {
    const { stdout } = process;
    // A failed write rejects as well; unheard, the event would end the process before the advice.
    stdout.on('error', () => undefined);
    const summary = await this.write(stdout);
    if (!summary) return undefined;
    // Only once the last byte has left does the batch count as written.
    await new Promise<void>((resolve, reject) =>
      stdout.write('', (error) => (error ? reject(error) : resolve())),
    );
    await this.record();
    return summary;
  }

  /** The store learns the staged name first, so that after any crash the next run can tell if the rename happened. */
  private async toFile(out: string): Promise<BatchSummary | undefined> {
    refuseIfTaken(out);
    const { stagedFile, result } = await stageFile(out, (output) => this.write(output));
    if (!result) return rm(stagedFile).then(() => undefined);
    await this.record(stagedFile);
    refuseIfTaken(out);
    await moveIntoPlace(stagedFile, out);
    await this.record().catch((error: unknown) => {
      // The file is whole, so the run has not failed. The next one puts the record right.
      tell(`Warning: ${describeFailure(error)}`);
    });
    return result;
  }
}

export async function exportClaims(settings: Settings, options: Options): Promise<void> {
  const { org, out, alreadyPaid, nonePaid, encoding } = options;
  formatOf(out);
  const lines = alreadyPaid ? await readPaidFiles(alreadyPaid, encoding) : [];

  async function run(commands: Commands): Promise<void> {
    if (alreadyPaid || nonePaid) {
      tellOfRelease(await commands.releaseHold({ org, lines }));
      if (out === undefined) return tell('Run export claims to make the next batch.');
    }
    await new ExportRun(commands, options).run();
  }

  await withCommands(settings, { create: false }, (commands, database) =>
    whenFree('its export', () => withExportLock(settings.dataFolder, database, () => run(commands)), tell),
  );
}
