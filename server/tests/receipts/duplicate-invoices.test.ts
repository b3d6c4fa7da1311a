import { describe, expect } from 'vitest';
import { tillSlip } from '../../src/receipts/specimens/specimens';
import { outcome, test } from '../requests/fixtures';
import { atOnce } from '../support/at-once';
import { Company } from '../support/company';
import {
  claimOf,
  draftOf,
  flagsOf,
  invoiceOf,
  kindsOf,
  noticesOf,
  ofd,
  pdf,
  sameInvoiceAs,
  xml,
} from './claim-fixtures';
import { dinner, screenshotOf, textPdfOf } from './fixtures';

describe('duplicateInvoice', () => {
  test('is on an invoice that was the second in a colleague’s merged PDF', async ({
    company,
    employee,
    newcomer,
    manager,
  }) => {
    const page = (number) => `发票号码：${number}\n开票日期：2026年03月09日\n价税合计（小写）¥980.00`;
    const first = await claimOf(newcomer, [
      1960,
      await textPdfOf(page('26332000000099999999'), page(dinner.number)),
    ]);
    const second = await claimOf(employee, [980, xml]);
    for (const { id } of [newcomer, employee]) await company.control.readReceiptsOf(id);
    expect([await noticesOf(manager, first), await noticesOf(manager, second)]).toEqual([
      [],
      [sameInvoiceAs(first, second)],
    ]);
  });

  test("is on a colleague's screenshot of a claimed PDF", async ({
    company,
    employee,
    newcomer,
    manager,
  }) => {
    const first = await claimOf(newcomer, [980, pdf]);
    const second = await claimOf(employee, [980, await screenshotOf(pdf)]);
    await company.control.readReceipts();
    expect([await noticesOf(manager, first), await noticesOf(manager, second)]).toEqual([
      [],
      [sameInvoiceAs(first, second)],
    ]);
  });

  test("never tells an applicant of a colleague's claim", async ({
    company,
    employee,
    newcomer,
    manager,
  }) => {
    const first = await claimOf(newcomer, [980, xml]);
    const unread = await draftOf(employee, [980, ofd]);
    await company.control.readReceipts();
    const draft = await employee.reload(unread);
    const second = await employee.act(draft, 'submit');

    expect(await noticesOf(manager, second)).toEqual([sameInvoiceAs(first, second)]);
    expect(await noticesOf(manager, first)).toEqual([]);
    expect(await flagsOf(manager)).toEqual([undefined, ['duplicateInvoice']]);

    const refusal = await employee.tryTo(second, 'approve');
    expect(outcome(refusal)).toBe('403 notYourStep');
    const seen = [draft, second, refusal.body, await employee.reload(second)];
    await manager.act(second, 'return', 'Check it');
    for (const path of [`/claims/${second.id}`, '/claims', '/approvals', '/spending', '/notifications'])
      seen.push(await employee.get(path));
    seen.push(await employee.get(`/files/${second.files[0].id}/reading`), await company.mailTo('employee'));
    expect(JSON.stringify(seen)).not.toMatch(new RegExp(`duplicate|${first.number}|${first.id}`));
  });

  test('is not on two fares of 20.00 on one day with different numbers', async ({
    company,
    employee,
    newcomer,
    manager,
  }) => {
    const fare = (number) =>
      tillSlip({ seller: '城市出租车', item: '车费', date: dinner.date, total: 20, number });
    await claimOf(newcomer, [20, await fare('70412233')]);
    const other = await claimOf(employee, [20, await fare('70412987')]);
    const same = await claimOf(employee, [20, await fare('70412233')]);
    await company.control.readReceipts();
    expect(await kindsOf(manager, other)).toEqual([]);
    expect(await kindsOf(manager, same)).toContain('duplicateInvoice');
  });

  test('tells an applicant of their own other claim, before the submit too', async ({
    company,
    employee,
  }) => {
    const first = await claimOf(employee, [980, xml]);
    const draft = await draftOf(employee, [5, invoiceOf(5)], [980, ofd]);
    await company.control.readReceipts();
    const notices = [{ kind: 'duplicateInvoice', lines: [draft.lines[1].id], number: first.number }];
    expect(await noticesOf(employee, draft)).toEqual(notices);
    expect((await employee.act(draft, 'submit')).notices).toEqual(notices);
  });

  test.for(['first', 'second'])(
    'comes after the submit, when the file of the %s claim is read last',
    async (last, { company, employee, newcomer, manager }) => {
      const read = async (who, bytes) => {
        const { id } = (await who.tryUpload(bytes)).body;
        await company.control.readReceipts();
        return id;
      };
      const files = last === 'first' ? [xml, await read(employee, ofd)] : [await read(newcomer, xml), ofd];
      const first = await claimOf(newcomer, [980, files[0]]);
      const second = await claimOf(employee, [980, files[1]]);
      expect(await flagsOf(manager)).toEqual([undefined, undefined]);

      await company.control.readReceipts();
      expect(await manager.reload(second)).toMatchObject({
        version: second.version,
        notices: [sameInvoiceAs(first, second)],
      });
      expect(await flagsOf(manager)).toEqual([undefined, ['duplicateInvoice']]);
    },
  );

  test('needs a comment with each approval', async ({ company, employee, newcomer, manager, finance }) => {
    const first = await claimOf(newcomer, [980, xml]);
    let claim = await claimOf(employee, [980, ofd]);
    await company.control.readReceipts();
    for (const approver of [manager, finance]) {
      expect(outcome(await approver.tryTo(claim, 'approve', ' '))).toBe('422 commentRequired');
      claim = await approver.act(claim, 'approve', 'They split the bill');
    }
    expect([claim.status, (await company.approveFully(first)).status]).toEqual(['approved', 'approved']);
  });

  test('lasts while the other claim counts, and passes to one that is submitted again', async ({
    server,
    company,
    employee,
    newcomer,
    manager,
  }) => {
    await claimOf(await (await Company.create(server.url, server.control)).as('employee'), [980, pdf]);
    const first = await claimOf(newcomer, [980, xml]);
    const second = await claimOf(employee, [980, ofd]);
    await company.control.readReceipts();
    const returned = await manager.act(first, 'return', 'Whose is it?');
    expect(await flagsOf(manager)).toEqual([undefined]);

    await newcomer.act(returned, 'submit');
    expect(await noticesOf(manager, first)).toEqual([sameInvoiceAs(second, first)]);
    expect(await noticesOf(manager, second)).toEqual([]);
    await employee.act(second, 'withdraw');
    expect(await noticesOf(manager, first)).toEqual([]);
  });

  test('is on the first claim too when the second went into a batch unnoticed', async ({
    company,
    employee,
    newcomer,
    manager,
    finance,
  }) => {
    const first = await claimOf(newcomer, [980, xml]);
    const second = await company.approveFully(await claimOf(employee, [980, ofd]));
    await finance.ok('POST', '/batches');
    await company.control.readReceipts();
    expect(await noticesOf(manager, first)).toEqual([sameInvoiceAs(second, first)]);
  });
});

describe.runIf(process.env.TEST_DATABASE_URL)('at the same instant', () => {
  const submitting = (who, draft) => () => who.act(draft, 'submit');

  test.for([1, 11])(
    'one of two colleagues who submit an invoice is second, with %i files',
    async (count, { server, company, employee, newcomer, manager }) => {
      const more = Array.from({ length: count - 1 }, (_, index): [number, Buffer] => [
        1,
        invoiceOf(1, index),
      ]);
      const drafts = [await draftOf(newcomer, [980, xml]), await draftOf(employee, [980, ofd], ...more)];
      await company.control.readReceipts();
      await atOnce(server, submitting(newcomer, drafts[0]), submitting(employee, drafts[1]));
      expect((await flagsOf(manager)).filter(Boolean)).toEqual([['duplicateInvoice']]);
    },
  );

  test('one of two colleagues who submit an unread file is second', async ({
    server,
    employee,
    newcomer,
    manager,
  }) => {
    const drafts = [await draftOf(newcomer, [980, xml]), await draftOf(employee, [980, xml])];
    await atOnce(server, submitting(newcomer, drafts[0]), submitting(employee, drafts[1]));
    expect((await flagsOf(manager)).filter(Boolean)).toEqual([['duplicateReceipt']]);
  });

  test('a reading that ends during a submit is not missed', async ({
    server,
    company,
    employee,
    newcomer,
    manager,
  }) => {
    const first = await claimOf(newcomer, [980, xml]);
    await company.control.readReceipts();
    const draft = await draftOf(employee, [980, ofd]);
    const [second] = await atOnce(server, submitting(employee, draft), company.control.readReceipts);
    expect(await noticesOf(manager, second)).toEqual([sameInvoiceAs(first, second)]);
  });
});
