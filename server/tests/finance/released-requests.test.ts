import { buffer } from 'node:stream/consumers';
import { sum } from '@expense-approval/core/money';
import { expect, test } from 'vitest';
import { withBackend } from '../../../scripts/scratch-store';
import { createBatch, openBatchFile } from '../../src/services/finance/batches';
import { listPayables } from '../../src/services/finance/payables';
import { listRegister } from '../../src/services/finance/register';
import { printoutOf } from '../../src/services/printing/printout';
import { printingFor } from '../../src/services/printing/request-pdf';
import { actOnRequest } from '../../src/services/requests/actions';
import { readRequest } from '../../src/services/requests/read';
import { recordsOf } from '../exports/fixtures';
import { storeAtSchema } from '../operations/released-stores';
import { select } from '../support/store';

test.for([2, 3])(
  'what schema %i stored can be printed, and its pending claims reduced and batched to the cent',
  { timeout: 300_000 },
  async (level) => {
    await withBackend((await storeAtSchema(level)).store, async (backend) => {
      const people = await select(
        backend,
        `select id, org_id as "orgId", 0 as revision, email from employees`,
      );
      const finance = people.find(({ email }) => email.startsWith('finance@'));
      const printing = await printingFor(backend, finance, 'en');
      const { items } = await listRegister(backend, finance, {});
      for (const item of items) {
        const printout = printoutOf(printing, await readRequest(backend, finance, item), []);
        expect(JSON.stringify(printout)).not.toMatch(/undefined|NaN|missing/);
      }

      const claims = [];
      for (const { id, type } of items.filter(
        (item) => item.type === 'expense' && item.status === 'pending',
      )) {
        let claim: any = await readRequest(backend, finance, { id, type });
        let reductions = [{ lineId: claim.lines[0].id, amount: 0.33, reason: 'Not for work' }];
        for (; claim.status === 'pending'; reductions = []) {
          const approver = people.find((person) => person.id === claim.waitingOn.approvers[0].id);
          const { version } = claim;
          claim = await actOnRequest(backend, approver, { id, type, version, action: 'approve', reductions });
        }
        claims.push(claim);
      }

      // To pay adds up lines and a batch whole claims. A cent between them would refuse every batch of all.
      const { ready } = await listPayables(backend, finance, undefined);
      const total = sum(claims.map(({ approvedTotal }) => approvedTotal)).toNumber();
      const batch = await createBatch(backend, finance, {
        claimIds: claims.map(({ id }) => id),
        expected: { count: claims.length, total },
      });
      const file = await buffer(
        await openBatchFile(backend, finance, { batch: batch.number, format: 'csv' }),
      );
      expect([
        batch.total,
        sum(recordsOf(file).map(({ baseAmount }) => Number(baseAmount))).toNumber(),
        (await listRegister(backend, finance, { flag: 'reduced' })).total,
      ]).toEqual([total, total, total]);
      const rest = ready.count > batch.count ? await createBatch(backend, finance) : { total: 0 };
      expect(sum([total, rest.total]).toNumber()).toBe(ready.total);
    });
  },
);
