import { buffer } from 'node:stream/consumers';
import { describe, expect } from 'vitest';
import { withBackend } from '../../../scripts/scratch-store';
import { readMe } from '../../src/services/accounts/profile';
import { makeBatch } from '../../src/services/exports/batches';
import { createBatch, listBatches, markBatchPaid, openBatchFile } from '../../src/services/finance/batches';
import { listPayables } from '../../src/services/finance/payables';
import { listRegister } from '../../src/services/finance/register';
import { voidClaim } from '../../src/services/finance/void';
import { test } from '../exports/fixtures';
import { storeAtSchema } from '../operations/released-stores';
import { select } from '../support/store';
import { readAs, receiptOf } from './fixtures';

const payment = { paidOn: '2024-05-06' };
const refusedAs = (code: string) => ({ problem: { code } });

describe('the app and export claims', { timeout: 180_000 }, () => {
  test('write the same file, and neither takes what the other has', async ({ site, printed }) => {
    const finance = await site.actor('0006');
    await site.claim();
    await createBatch(site.backend, finance);
    const second = await site.claim([{ amount: 20 }]);
    const noticed = await site.claim([{ amount: 30 }]);
    const inAMinute = () => new Date(Date.now() + 60_000);
    await readAs({ backend: { ...site.backend, now: inAMinute } }, receiptOf(noticed), { total: 3 });
    expect(await site.exported()).toEqual([second.number]);
    expect(printed()).toMatch(new RegExp(`Left out, since .* after the last approval: ${noticed.number}`));
    expect(await buffer(await openBatchFile(site.backend, finance, { batch: 1, format: 'csv' }))).toEqual(
      await site.file('1.csv', { batch: '1' }),
    );
    expect(await site.exported({ claims: [noticed.number] })).toEqual([noticed.number]);

    await readAs({ backend: { ...site.backend, now: inAMinute } }, receiptOf(second), { total: 3 });
    await site.export('2.csv', { batch: '2' });
    expect(printed()).toContain(`check ${second.number} before paying`);
  });

  test('do not offer a paid batch again as one that was never written', async ({ site }) => {
    await site.claim();
    await makeBatch(site.backend, site, { origin: 'command' });
    await markBatchPaid(site.backend, await site.actor('0006'), 1, payment);
    const next = await site.claim([{ amount: 20 }]);
    expect(await site.exported()).toEqual([next.number]);
  });

  test('both hold claims after a restore, and a batch that was unpaid then warns', async ({
    site,
    printed,
  }) => {
    const finance = await site.actor('0006');
    for (const amount of [1, 2]) {
      await site.claim([{ amount }]);
      await createBatch(site.backend, finance);
    }
    await markBatchPaid(site.backend, finance, 1, payment);
    const [lost, held] = [await site.claim([{ amount: 3 }]), await site.claim([{ amount: 4 }])];
    const takenAt = new Date();
    const backup = await site.backUp(takenAt);
    await site.export('lost.csv', { claims: [lost.number] });

    const restored = await site.restore(backup);
    const { backend } = restored;
    expect(await listPayables(backend, finance, undefined)).toMatchObject({
      hold: { claims: 2 },
      ready: { count: 0 },
      items: [{ claims: [{ obstacle: 'held' }, { obstacle: 'held' }] }],
    });
    for (const attempt of [
      () => createBatch(backend, finance),
      () => createBatch(backend, finance, { claimIds: [held.id] }),
      () =>
        voidClaim(backend, finance, { type: 'expense', id: held.id, version: held.version, comment: 'No' }),
    ])
      await expect(attempt()).rejects.toMatchObject(refusedAs('heldAfterRestore'));

    const toMarkAgain = 'marked not to be paid after the backup';
    expect(printed()).toContain(toMarkAgain);
    await restored.export(undefined, { alreadyPaid: [site.path('lost.csv')] });
    expect(printed()).toContain(toMarkAgain);
    const restoredFrom = async () => (await listPayables(backend, finance, undefined)).restoredFrom;
    expect(await restoredFrom()).toBe(takenAt.toISOString());
    await createBatch(backend, finance);
    expect(await restoredFrom()).toBeNull();
    expect((await listBatches(backend, finance, undefined)).items).toMatchObject([
      { total: 4, state: 'unpaid', mayBePaidSince: null },
      { total: 3, state: 'exported', hasFile: false },
      { total: 2, state: 'unpaid', mayBePaidSince: takenAt.toISOString() },
      { total: 1, state: 'paid', mayBePaidSince: null },
    ]);
    expect((await readMe(backend, await restored.actor('0004'))).owed).toEqual({ count: 2, total: 6 });
  });
});

test(
  'a store of 0.2.0 gets a full register, and what it exported is never owed',
  { timeout: 300_000 },
  async () => {
    const { store } = await storeAtSchema(
      3,
      `update requests set export_batch = 1, exported_at = '2027-01-07Z'
     where serial = (select min(serial) from requests where type = 'expense' and status = 'approved')`,
    );
    await withBackend(store, async (backend) => {
      const [finance] = await select(
        backend,
        `select id, org_id as "orgId", 0 as revision from employees where email like 'finance@%'`,
      );
      const [submitted] = await select(
        backend,
        `select count(*)::int, sum((headline ->> 'total')::numeric)::float as total from requests where type <> 'leave' and round > 0`,
      );
      expect(await listRegister(backend, finance, {})).toMatchObject(submitted);
      const approved = await listRegister(backend, finance, { type: 'expense', status: 'approved' });
      expect(approved.items.map((item) => item.payment).sort()).toEqual(['exported', 'waiting']);
      expect((await listRegister(backend, finance, { paid: 'false' })).items).toMatchObject([
        { payment: 'waiting' },
      ]);
      await expect(markBatchPaid(backend, finance, 1, payment)).rejects.toMatchObject(
        refusedAs('alreadyProcessed'),
      );
    });
  },
);
