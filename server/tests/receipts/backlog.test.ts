import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { claimFieldsSchema } from '@expense-approval/core/contracts/fields';
import { expect, test } from 'vitest';
import { withBackend } from '../../../scripts/scratch-store';
import { runDueJobs } from '../../src/jobs/queue/run';
import { readReceipt } from '../../src/jobs/read-receipt';
import { digitalInvoice, digitalInvoiceXml } from '../../src/receipts/specimens/specimens';
import { storeFile } from '../../src/services/files/files';
import { findReading } from '../../src/services/files/readings';
import { actOnRequest } from '../../src/services/requests/actions';
import { saveRequest } from '../../src/services/requests/drafts';
import { readRequest } from '../../src/services/requests/read';
import { storedFilePath } from '../../src/storage/files/file-store';
import { storeAtSchema } from '../operations/released-stores';
import { promptReader } from '../support/prompt-reader';
import { select } from '../support/store';
import { dinner } from './fixtures';

test(
  "release 0.2.0's receipts are read newest first, behind new uploads, and then noticed",
  { timeout: 300_000 },
  async () => {
    const { store } = await storeAtSchema(3);
    await withBackend(store, async (backend) => {
      backend.receiptReader = promptReader();
      const old = await select(
        backend,
        `select files.id, storage_id, files.created_at, serial, status, amount::float, employee_id, files.org_id, revision
       from files join organisations on organisations.id = org_id
       left join requests on strpos(fields::text, files.id::text) > 0
       left join claim_lines on files.id = any(receipt_file_ids)
       where type = 'expense'`,
      );
      const claimed = old.find(({ status }) => status === 'approved');
      const applicant = { id: claimed.employee_id, orgId: claimed.org_id, revision: claimed.revision };
      // The fixture's slips have no invoice number, so one of them becomes an e-invoice.
      await writeFile(storedFilePath(store.dataFolder, claimed.storage_id), await digitalInvoice(dinner));
      await select(backend, `update files set mime = 'application/pdf' where id = '${claimed.id}'`);
      const slip = old.find(({ id, amount }) => id !== claimed.id && amount);
      const upload = await storeFile(backend, applicant, { bytes: digitalInvoiceXml(dinner) });
      const address = { type: 'expense' as const, id: randomUUID() };
      const line = {
        id: randomUUID(),
        date: '2026-01-05',
        category: 'other',
        amount: 1,
        receiptFileIds: [upload.id],
      };
      const fields = claimFieldsSchema.parse({ title: 'Again', lines: [line] });
      await saveRequest(backend, applicant, { ...address, version: 0, fields });
      expect(
        (await actOnRequest(backend, applicant, { ...address, action: 'submit', version: 1 })).notices,
      ).toEqual([]);

      // Every job is run, but OCR takes seconds, so only these three files go to the reader.
      const order = [];
      const run: typeof readReceipt.run = async (_, payload, options) => {
        order.push(payload.fileId);
        if ([upload.id, claimed.id, slip.id].includes(payload.fileId))
          await readReceipt.run(backend, payload, options);
      };
      await runDueJobs(backend, { readReceipt: { ...readReceipt, run } }).finally(backend.receiptReader.stop);

      const uploadedAt = new Map(old.map(({ id, created_at }) => [id, new Date(created_at).getTime()]));
      const [first, ...backlog] = order;
      expect([first, new Set(backlog)]).toEqual([upload.id, new Set(uploadedAt.keys())]);
      const times = backlog.map((id) => uploadedAt.get(id));
      expect(new Set(times).size).toBeGreaterThan(5);
      expect(times).toEqual(times.toSorted((a, b) => b - a));
      expect(await findReading(backend, { ...applicant, id: slip.employee_id }, slip.id)).toMatchObject({
        state: 'done',
        total: slip.amount,
      });
      expect((await readRequest(backend, applicant, address)).notices).toEqual([
        { kind: 'duplicateInvoice', lines: [line.id], number: `EX-${claimed.serial}` },
      ]);
    });
  },
);
