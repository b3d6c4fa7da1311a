/** Runs `export claims` as finance does, and pays every file that gets its name. */
import { watch } from 'node:fs';
import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { readXlsx } from 'hucre/xlsx';
import Papa from 'papaparse';
import type { Chance } from '../../../scripts/chance';
import { launchProgram } from '../operations/program';
import type { Fleet } from './fleet';

export interface PaidFile {
  name: string;
  rows: { batch: number; claimNumber: string; line: number; baseAmount: number }[];
}

/** A command may be killed, lose its server, or find claims held. Any other failure is a fault. */
const expectedFailure = /The server stopped|No batch was made\. The store was restored/;

export class Finance {
  fleet: Fleet;
  folder: string;
  violations: string[] = [];
  figures = { exports: 0, exportsKilled: 0, batchesResumed: 0, claimsMarkedAsPaid: 0 };

  constructor(fleet: Fleet, folder: string) {
    this.fleet = fleet;
    this.folder = folder;
  }

  /** `interrupt` may arrange for the command to be killed. Answers what it printed. */
  async command(args: string[], interrupt?: (child) => void) {
    const { child, ended } = launchProgram(this.fleet.store, ['export', 'claims', ...args]);
    interrupt?.(child);
    const { code, output } = await ended;
    if (code === null) this.figures.exportsKilled++;
    else if (code !== 0 && !expectedFailure.test(output)) this.violations.push(`An export failed: ${output}`);
    if (/did not finish|was stopped/.test(output)) this.figures.batchesResumed++;
    return output;
  }

  nextName(chance: Chance) {
    return `${++this.figures.exports}.${chance.pick(['csv', 'xlsx'])}`;
  }

  export(chance: Chance, ...args: string[]) {
    return this.command([...args, '--out', join(this.folder, this.nextName(chance))]);
  }

  /** Kills it as its batch is made, while it writes, or in the instant that its file gets its name. */
  async exportAndKill(chance: Chance, moment = chance.pick(['made', 'writing', 'renamed'])) {
    const name = this.nextName(chance);
    const signal = chance.pick(['SIGKILL', 'SIGKILL', 'SIGINT']);
    const delay = chance.below(80);
    const watcher = watch(this.folder);
    await this.command(['--out', join(this.folder, name)], (child) => {
      const kill = () => child.kill(signal);
      watcher.on('change', (_, changed) => changed === name && kill());
      child.stderr.on('data', (text) => {
        if (!text.includes('Writing batch')) return;
        if (moment === 'made') kill();
        if (moment === 'writing') setTimeout(kill, delay);
      });
    }).finally(() => watcher.close());
  }

  /** Does what the command says after a restore, and nothing that it does not ask for. */
  async liftHold(chance: Chance) {
    const [, firstLost] = /files of batch (\d+) and later/.exec(await this.exportAll(chance)) ?? [];
    if (!firstLost) return;
    const files = (await this.paidFiles()).filter(({ rows }) => rows[0].batch >= Number(firstLost));
    const paths = files.map(({ name }) => join(this.folder, name));
    const output = await this.command(paths.length > 0 ? ['--already-paid', ...paths] : ['--none-paid']);
    this.figures.claimsMarkedAsPaid += Number(/(\d+) claims? marked/.exec(output)?.[1] ?? 0);
  }

  /** Answers what the last run printed. */
  async exportAll(chance: Chance) {
    const output = await this.export(chance);
    return output.includes('Run the export again') ? this.exportAll(chance) : output;
  }

  /** The workload repeats dates and amounts by chance, so claims that were left out for that are paid by name. */
  async payTheRest(chance: Chance) {
    const leftOut = /^Left out.*/m.exec(await this.exportAll(chance))?.[0].match(/EX-\d+/g);
    if (!leftOut) return;
    await this.export(chance, '--claims', ...leftOut);
    if (this.violations.length === 0) await this.payTheRest(chance);
  }

  async paidFiles(): Promise<PaidFile[]> {
    const names = (await readdir(this.folder)).filter((name) => /\.(csv|xlsx)$/.test(name));
    return Promise.all(
      names.map(async (name) => {
        const bytes = await readFile(join(this.folder, name));
        const [header, ...lines]: any[][] = name.endsWith('.csv')
          ? Papa.parse<any[]>(bytes.toString(), { skipEmptyLines: true, dynamicTyping: true }).data
          : (await readXlsx(bytes)).sheets[0].rows;
        const rows: any[] = lines.map((cells) =>
          Object.fromEntries(header.map((key, at) => [key, cells[at]])),
        );
        return { name, rows };
      }),
    );
  }
}
