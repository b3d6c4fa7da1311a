/** A throw-away store that holds the sample company, reached directly before and after a run. */
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { startSession } from '../../src/services/accounts/sessions';
import { type Backend, createBackend } from '../../src/services/backend';
import { importTables } from '../../src/services/imports/import-tables';
import { tableOf } from '../../src/services/imports/table';
import { type StoreAddress, openDatabase } from '../../src/storage/open';
import { rowsOf, sampleSheets } from '../support/sample-company';

export interface Person {
  id: string;
  code: string;
  token: string;
}

async function administer(clusterUrl: string, command: string) {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(command).finally(() => client.end());
}

export async function createStore(clusterUrl?: string) {
  const dataFolder = await mkdtemp(join(tmpdir(), 'expense-approval-faults-'));
  const name = `faults_${randomUUID().replaceAll('-', '')}`;
  if (clusterUrl) await administer(clusterUrl, `create database ${name}`);
  return {
    dataFolder,
    databaseUrl: clusterUrl && Object.assign(new URL(clusterUrl), { pathname: name }).href,
    async remove() {
      if (clusterUrl) await administer(clusterUrl, `drop database ${name} with (force)`);
      await rm(dataFolder, { recursive: true });
    },
  };
}

export async function withBackend<Result>(store: StoreAddress, use: (backend: Backend) => Promise<Result>) {
  const database = await openDatabase(store, console.error);
  const backend = createBackend({ ...store, database, log: console, publicUrl: 'http://localhost' });
  return use(backend).finally(() => database.close());
}

export async function select({ database }: Backend, query: string): Promise<any[]> {
  return (await database.connect(async ({ orm }) => orm.execute(sql.raw(query)))).rows;
}

export async function enrol(backend: Backend): Promise<Person[]> {
  const tables = Object.entries(sampleSheets('faults')).map(([name, sheet]) => tableOf(name, rowsOf(sheet)));
  const { problems } = await importTables(backend, tables);
  if (problems.length > 0) throw new Error(JSON.stringify(problems));
  const people = await select(backend, 'select id, code from employees where active order by code');
  return Promise.all(
    people.map(async (person) => ({ ...person, token: await startSession(backend, person.id) })),
  );
}
