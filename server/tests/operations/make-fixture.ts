/** Backs up a fresh demo company as the fixture of the current schema. A released schema's fixture is never remade. */
import assert from 'node:assert/strict';
import { mkdir } from 'node:fs/promises';
import { createStore } from '../../../scripts/scratch-store';
import { readMigrations } from '../../src/storage/migrate';
import { run, startServer } from './program';

const folder = 'server/tests/operations/fixtures';
await mkdir(folder, { recursive: true });
const store = await createStore();
await (await startServer(store, ['demo'])).stop();
const { code, output } = await run(store, 'backup', `${folder}/schema-${readMigrations().length}.tar.gz`);
await store.remove();
assert.equal(code, 0, output);
console.log(output);
