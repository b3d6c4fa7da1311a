import type { Writable } from 'node:stream';
import type { Backend } from '../services/backend';
import { type BackupReport, writeBackup } from '../services/backup/take';
import { type BatchFile, type BatchSummary, writeBatchFile } from '../services/exports/batch-file';
import {
  type ExportChoice,
  type ExportPlan,
  type WriteRecord,
  organisationOf,
  planExport,
  recordWrite,
} from '../services/exports/export-run';
import { type HoldReport, type LostPayments, releaseHold } from '../services/exports/restore-hold';
import { type ImportOptions, importTables } from '../services/imports/import-tables';
import type { ImportReport, Progress } from '../services/imports/report';
import type { Table } from '../services/imports/table';

/** The code that `--org` gave, if any. */
type InOrganisation<Input> = Input & { org?: string };

export type ImportInput = { tables: Table[] } & Omit<ImportOptions, 'onProgress'>;

/**
 * What commands ask of a store, whether this process has it or a running embedded server does.
 * Inputs and results are plain JSON. An `output` is left open.
 */
export interface Commands {
  importTables: (input: ImportInput, onProgress: (line: string) => void) => Promise<ImportReport>;
  planExport: (input: InOrganisation<ExportChoice>) => Promise<ExportPlan>;
  writeBatch: (input: InOrganisation<BatchFile>, output: Writable) => Promise<BatchSummary>;
  recordWrite: (input: InOrganisation<WriteRecord>) => Promise<void>;
  releaseHold: (input: InOrganisation<LostPayments>) => Promise<HoldReport>;
  writeBackup: (output: Writable) => Promise<BackupReport>;
}

const millisecondsBetweenLines = 1000;

function asLines(onLine: (line: string) => void): (progress: Progress) => void {
  let last = { step: '', at: 0 };
  return ({ stage, subject, done, total }) => {
    const step = `${stage === 'checking' ? 'Checking' : 'Saving'} ${subject}`;
    if (step === last.step && Date.now() - last.at < millisecondsBetweenLines) return;
    last = { step, at: Date.now() };
    onLine(`${step}: ${done} of ${total}`);
  };
}

export function commandsOn(backend: Backend): Commands {
  return {
    importTables: ({ tables, ...options }, onProgress) =>
      importTables(backend, tables, { ...options, onProgress: asLines(onProgress) }),
    planExport: async (input) => planExport(backend, await organisationOf(backend, input.org), input),
    writeBatch: async (input, output) =>
      writeBatchFile(backend, await organisationOf(backend, input.org), input, output),
    recordWrite: async (input) => recordWrite(backend, await organisationOf(backend, input.org), input),
    releaseHold: async (input) => releaseHold(backend, await organisationOf(backend, input.org), input),
    writeBackup: (output) => writeBackup(backend, output),
  };
}
