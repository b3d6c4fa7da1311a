/** Stores cloned from a template, since setting one up takes longer than most test files run. */
import { hash } from 'node:crypto';
import { cpSync, existsSync, readFileSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { type ScratchStore, createStore, databaseUrlOf } from '../../../scripts/scratch-store';
import { createDatabaseFolder } from '../../src/storage/engines/first-start';
import { readMigrations } from '../../src/storage/migrate';
import { type StoreAddress, embeddedFolder, openDatabase } from '../../src/storage/open';

const projectRoot = fileURLToPath(new URL('../../../', import.meta.url));
const cacheFolder = join(projectRoot, 'node_modules/.cache/store-templates');

/** Named after what it is made from, so that a changed migration gets a new template. */
function templateName(migrations = readMigrations()): string {
  const { dependencies } = JSON.parse(readFileSync(join(projectRoot, 'package.json'), 'utf8'));
  const sources = JSON.stringify([migrations, dependencies['@electric-sql/pglite']]);
  return `scratch_template_${hash('sha256', sources).slice(0, 16)}`;
}

async function migrateStore(address: StoreAddress): Promise<void> {
  await (await openDatabase(address, console.error)).close();
}

/** Built under another name, so that a test file starting meanwhile never copies half of one. */
async function embeddedTemplate(name: string, build: (dataFolder: string) => Promise<void>): Promise<string> {
  const template = join(cacheFolder, name);
  if (existsSync(template)) return template;

  await mkdir(cacheFolder, { recursive: true });
  const current = [templateName(), templateName([])];
  for (const other of await readdir(cacheFolder)) {
    if (!current.some((kept) => other.startsWith(kept)))
      await rm(join(cacheFolder, other), { recursive: true, force: true });
  }
  const dataFolder = await mkdtemp(`${template}-unfinished-`);
  try {
    await build(dataFolder);
    await rename(embeddedFolder(dataFolder), template);
  } catch (error) {
    if (!existsSync(template)) throw error;
  } finally {
    await rm(dataFolder, { recursive: true, force: true });
  }
  return template;
}

/** Synchronous, which takes a quarter of the CPU for these thousand files. */
function copyInto(dataFolder: string, template: string): void {
  cpSync(template, embeddedFolder(dataFolder), { recursive: true });
}

function emptyTemplate(): Promise<string> {
  return embeddedTemplate(templateName([]), (dataFolder) => createDatabaseFolder(embeddedFolder(dataFolder)));
}

export function migratedTemplate(): Promise<string> {
  return embeddedTemplate(templateName(), async (dataFolder) => {
    copyInto(dataFolder, await emptyTemplate());
    await migrateStore({ dataFolder });
  });
}

async function postgresTemplate(clusterUrl: string): Promise<string> {
  const name = templateName();
  const client = new pg.Client(clusterUrl);
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('scratch_template'))`);
    const { rows } = await client.query(
      `select datname from pg_database where datname ~ '^scratch_template_'`,
    );
    if (rows.some(({ datname }) => datname === name)) return name;

    for (const { datname } of rows) await client.query(`drop database ${datname} with (force)`);
    const unfinished = `${name}_unfinished`;
    await client.query(`create database ${unfinished}`);
    await migrateStore({ dataFolder: cacheFolder, databaseUrl: databaseUrlOf(clusterUrl, unfinished) });
    await client.query(`alter database ${unfinished} rename to ${name}`);
    return name;
  } finally {
    await client.end();
  }
}

/** Like `createStore`, with no tables, but past the embedded database's slow first start. */
export async function createEmptyStore(clusterUrl?: string): Promise<ScratchStore> {
  const store = await createStore(clusterUrl);
  if (!clusterUrl) copyInto(store.dataFolder, await emptyTemplate());
  return store;
}

/** Like `createStore`, with today's tables already there. */
export async function createMigratedStore(clusterUrl?: string): Promise<ScratchStore> {
  if (clusterUrl) return createStore(clusterUrl, await postgresTemplate(clusterUrl));
  const store = await createStore();
  copyInto(store.dataFolder, await migratedTemplate());
  return store;
}
