/** A `test` with a sample company on a store that answers commands as a running server does. */
import { randomUUID } from 'node:crypto';
import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fieldsSchemas } from '@expense-approval/core/contracts/fields';
import Papa from 'papaparse';
import { test as base, onTestFinished, vi } from 'vitest';
import { exportClaims } from '../../src/cli/export';
import { stageFile } from '../../src/cli/whole-file';
import { restore } from '../../src/cli/restore';
import type { Settings } from '../../src/cli/settings';
import { answerCommands } from '../../src/control/server';
import { type Backend, createBackend } from '../../src/services/backend';
import { writeBackup } from '../../src/services/backup/take';
import { actOnRequest } from '../../src/services/requests/actions';
import { saveRequest } from '../../src/services/requests/drafts';
import { openDatabase } from '../../src/storage/open';
import { createMigratedStore } from '../support/migrated-store';
import { addSampleCompany, importSheets, select } from '../support/store';

export const clusterUrl = process.env.TEST_DATABASE_URL;

export function recordsOf(csv: Buffer | string) {
  return Papa.parse<any>(csv.toString(), { header: true, skipEmptyLines: true }).data;
}

async function serveStore(backupFile?: string) {
  const store = await createMigratedStore(clusterUrl);
  const settings: Settings = { ...store, logLevel: 'error' };
  if (backupFile) await restore(settings, backupFile);
  const database = await openDatabase(store, console.error);
  const log = { ...console, info: () => undefined };
  const backend = createBackend({ ...store, database, log, publicUrl: 'http://localhost' });
  const stopAnswering = await answerCommands(backend);
  const stop = () => stopAnswering().then(database.close).then(store.remove);
  return { backend, settings, stop };
}

/** One organisation of a store, and the folder that its exports go to. */
export class Site {
  backend: Backend;
  settings: Settings;
  org: string;
  orgId: string;
  folder: string;

  constructor(parts: Pick<Site, 'backend' | 'settings' | 'org' | 'orgId' | 'folder'>) {
    Object.assign(this, parts);
  }

  select(query: string) {
    return select(this.backend, query);
  }

  import(sheets) {
    return importSheets(this.backend, sheets, { org: this.org });
  }

  async actor(code: string) {
    const [actor] = await this.select(
      `select employees.id, org_id as "orgId", revision from employees join organisations on organisations.id = org_id
       where org_id = '${this.orgId}' and employees.code = '${code}'`,
    );
    return actor;
  }

  async act({ type, id, version }, action, code: string): Promise<any> {
    return actOnRequest(this.backend, await this.actor(code), { type, id, action, version });
  }

  async approve(request, approvers = ['0003', '0006']) {
    let current = request;
    for (const code of approvers) current = await this.act(current, 'approve', code);
    return current;
  }

  /** Submits a request and has these people approve it. */
  async request(type, given, approvers?: string[], applicant = '0004') {
    const draft = { type, id: randomUUID(), version: 0, fields: fieldsSchemas[type].parse(given) };
    const saved = await saveRequest(this.backend, await this.actor(applicant), draft);
    return this.approve(await this.act(saved, 'submit', applicant), approvers);
  }

  async claim(lines: object[] = [{}], fields = {}, approvers?: string[], applicant = '0004') {
    const [{ id: receipt }] = await this.select(
      `insert into files (id, org_id, owner_id, storage_id, mime, size_bytes, sha256, created_at)
       select gen_random_uuid(), org_id, id, md5(random()::text), 'image/jpeg', 1, random()::text, now()
       from employees where org_id = '${this.orgId}' and code = '${applicant}' returning id`,
    );
    const usual = { date: '2027-03-01', category: 'entertainment', amount: 60, currency: 'CNY', fxRate: 1 };
    const line = (given) => ({
      id: randomUUID(),
      ...usual,
      description: 'Lunch',
      receiptFileIds: [receipt],
      ...given,
    });
    return this.request(
      'expense',
      { title: '三月', lines: lines.map(line), ...fields },
      approvers,
      applicant,
    );
  }

  async copyClaim({ id }, times: number) {
    const copies = (table: string, key: string, changes = '') => `
      insert into ${table}
      select copy.* from ${table} source, generate_series(1, ${times}) n,
        lateral json_populate_record(source, json_build_object('${key}', md5(source.${key}::text || n) ${changes})) copy
      where source.${key} = '${id}'`;
    await this.select(copies('requests', 'id', `, 'serial', nextval('request_serials')`));
    for (const table of ['rounds', 'claim_lines']) await this.select(copies(table, 'request_id'));
  }

  path(name: string) {
    return join(this.folder, name);
  }

  /** Runs `export claims`, with `--out` in the site's folder when a name is given. */
  export(name?: string, options = {}) {
    return exportClaims(this.settings, { org: this.org, out: name && this.path(name), ...options });
  }

  async file(name: string, options = {}) {
    await this.export(name, options);
    return readFile(this.path(name));
  }

  /** The claim numbers in a new .csv file. */
  async exported(options = {}) {
    const records = recordsOf(await this.file(`${randomUUID()}.csv`, options));
    return [...new Set(records.map(({ claimNumber }) => claimNumber))];
  }

  async backUp(takenAt = new Date()) {
    const source = { ...this.backend, now: () => takenAt };
    return (await stageFile(this.path('backup'), (output) => writeBackup(source, output))).stagedFile;
  }

  /** The same organisation and folder of exports, on a new store. */
  async restore(backupFile: string) {
    const { stop, ...store } = await serveStore(backupFile);
    onTestFinished(stop);
    return new Site({ ...this, ...store });
  }
}

interface Fixtures {
  store: Awaited<ReturnType<typeof serveStore>>;
  site: Site;
  /** What the commands have printed since this was last called. */
  printed: () => string;
}

export const test = base.extend<Fixtures>({
  store: [
    async ({}, use) => {
      const store = await serveStore();
      await use(store);
      await store.stop();
    },
    { scope: 'file' },
  ],
  site: async ({ store: { backend, settings } }, use) => {
    const { id, code } = await addSampleCompany(backend);
    const folder = join(settings.dataFolder, code);
    await mkdir(folder);
    await use(new Site({ backend, settings, org: code, orgId: id, folder }));
  },
  printed: [
    async ({}, use) => {
      const lines: string[] = [];
      for (const method of ['log', 'error'] as const)
        vi.spyOn(console, method).mockImplementation((line) => void lines.push(line));
      await use(() => lines.splice(0).join('\n'));
      vi.restoreAllMocks();
    },
    { auto: true },
  ],
});
