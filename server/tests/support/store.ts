/** What tests do to a store directly, without the API. */
import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Backend } from '../../src/services/backend';
import { type ImportOptions, importTables } from '../../src/services/imports/import-tables';
import { tableOf } from '../../src/services/imports/table';
import { type Sheets, rowsOf, sampleSheets } from './sample-company';

export async function select({ database }: Backend, query: string): Promise<any[]> {
  return (await database.connect(async ({ orm }) => orm.execute(sql.raw(query)))).rows;
}

export function importSheets(backend: Backend, sheets: Sheets, options: ImportOptions) {
  const tables = Object.entries(sheets).map(([name, sheet]) => tableOf(name, rowsOf(sheet)));
  return importTables(backend, tables, options);
}

/** A fresh sample company. Each given sheet replaces the sample's. */
export async function addSampleCompany(backend: Backend, sheets: Sheets = {}) {
  const code = `c${randomUUID().slice(0, 8)}`;
  const { orgId, problems } = await importSheets(
    backend,
    { ...sampleSheets(code), ...sheets },
    { org: code },
  );
  if (!orgId) throw new Error(JSON.stringify(problems));
  return { id: orgId, code };
}
