import type { Backend } from '../services/backend';
import { type ImportOptions, importTables } from '../services/imports/import-tables';
import type { ImportReport } from '../services/imports/report';
import type { Table } from '../services/imports/table';
import type { Reporter } from './operations';

const millisecondsBetweenLines = 1000;

export function run(
  backend: Backend,
  { tables, org, dryRun, hidden }: { tables: Table[] } & Pick<ImportOptions, 'org' | 'dryRun' | 'hidden'>,
  reporter: Reporter,
): Promise<ImportReport> {
  let last = { step: '', at: 0 };
  return importTables(backend, tables, {
    org,
    dryRun,
    hidden,
    onProgress: ({ stage, subject, done, total }) => {
      const step = `${stage === 'checking' ? 'Checking' : 'Saving'} ${subject}`;
      if (step === last.step && Date.now() - last.at < millisecondsBetweenLines) return;
      last = { step, at: Date.now() };
      reporter.progress(`${step}: ${done} of ${total}`);
    },
  });
}
