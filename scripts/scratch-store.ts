/** Throw-away stores, for the tests and the benchmark. */
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { type Backend, createBackend } from '../server/src/services/backend';
import { type StoreAddress, openDatabase } from '../server/src/storage/open';

export interface ScratchStore extends StoreAddress {
  remove: () => Promise<void>;
}

async function administer(clusterUrl: string, command: string): Promise<void> {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(command).finally(() => client.end());
}

export function databaseUrlOf(clusterUrl: string, name: string): string {
  return Object.assign(new URL(clusterUrl), { pathname: name }).href;
}

/** A database of its own in that cluster; with no cluster, an embedded one. */
export async function createStore(clusterUrl?: string, template = 'template1'): Promise<ScratchStore> {
  const dataFolder = await mkdtemp(join(tmpdir(), 'expense-approval-scratch-'));
  const name = `scratch_${randomUUID().replaceAll('-', '')}`;
  if (clusterUrl) await administer(clusterUrl, `create database ${name} template ${template}`);
  return {
    dataFolder,
    databaseUrl: clusterUrl && databaseUrlOf(clusterUrl, name),
    async remove() {
      if (clusterUrl) await administer(clusterUrl, `drop database ${name} with (force)`);
      await rm(dataFolder, { recursive: true });
    },
  };
}

/** Reaches the store directly. An embedded one must not be served meanwhile. */
export async function withBackend<Result>(
  store: StoreAddress,
  use: (backend: Backend) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase(store, console.error);
  const backend = createBackend({ ...store, database, log: console, publicUrl: 'http://localhost' });
  return use(backend).finally(() => database.close());
}
