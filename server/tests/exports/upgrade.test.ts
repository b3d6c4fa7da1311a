/** `release-0.2.0` holds what that release exported from the fixture of schema 3. */
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readXlsx } from 'hucre/xlsx';
import { describe, expect, onTestFinished, test } from 'vitest';
import { withBackend } from '../../../scripts/scratch-store';
import { exportClaims } from '../../src/cli/export';
import { run } from '../operations/program';
import { fixtureOf, storeAtSchema } from '../operations/released-stores';
import { createEmptyStore } from '../support/migrated-store';
import { select } from '../support/store';
import { clusterUrl } from './fixtures';

const released = (name: string) => join(import.meta.dirname, 'release-0.2.0', name);
const cellsOf = async (path: string) => (await readXlsx(await readFile(path))).sheets.map(({ rows }) => rows);

describe('what release 0.2.0 exported', { timeout: 300_000 }, () => {
  test('is written the same by --batch before the new columns, and is never batched again', async () => {
    const { store } = await storeAtSchema(
      3,
      `update requests set export_batch = 1, exported_at = '2027-01-07Z' where type = 'expense' and status = 'approved'`,
    );
    const path = (name: string) => join(store.dataFolder, name);
    await exportClaims(store, { batch: '1', out: path('1.csv') });
    const csv = await readFile(path('1.csv'), 'utf8');
    expect(csv.replace(/,claimedBaseAmount.*|,[\d.]+,{5}$/gm, '')).toBe(
      await readFile(released('batch-1.csv'), 'utf8'),
    );
    await exportClaims(store, { batch: '1', out: path('1.xlsx') });
    const [lines, totals] = await cellsOf(path('1.xlsx'));
    const width = lines[0].indexOf('claimedBaseAmount');
    expect([lines.map((row) => row.slice(0, width)), totals]).toEqual(
      await cellsOf(released('batch-1.xlsx')),
    );

    expect((await run(store, 'export', 'claims')).output).toContain(
      'no batch was made. The last is batch 1.',
    );
    expect(await withBackend(store, (backend) => select(backend, 'table batches'))).toMatchObject([
      { number: 1, origin: 'migrated', count: 2, total: '3094' },
    ]);
  });

  test.each(['batch-1.csv', 'batch-1.xlsx'])('is not paid again after a restore, given %s', async (name) => {
    const store = await createEmptyStore(clusterUrl);
    onTestFinished(store.remove);
    const exporting = (...args: string[]) => run(store, 'export', 'claims', ...args);
    expect(await run(store, 'restore', fixtureOf(3))).toEqual({
      code: 0,
      output: expect.stringContaining('--already-paid'),
    });
    expect(await exporting()).toEqual({ code: 1, output: expect.stringContaining('2 approved claims held') });
    expect(
      await exporting('--already-paid', released(name), '--out', join(store.dataFolder, 'next.csv')),
    ).toEqual({
      code: 0,
      output: expect.stringMatching(/^2 claims marked[^]*lifted[^]*no batch was made/),
    });
  });
});
