import type { Backend } from '../services/backend';
import { type ExportPage, type ExportRequest, exportClaims } from '../services/exports/export-claims';
import type { Reporter } from './operations';

export function run(backend: Backend, request: ExportRequest, reporter: Reporter<ExportPage>): Promise<void> {
  return exportClaims(backend, request, reporter.send);
}
