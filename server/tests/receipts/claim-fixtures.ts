/** Claims with invoices that the reader can read, and what their readers are told. */
import { digitalInvoice, digitalInvoiceXml } from '../../src/receipts/specimens/specimens';
import { dinner, ofdOf } from './fixtures';

export const pdf = await digitalInvoice(dinner);
export const xml = digitalInvoiceXml(dinner);
export const ofd = await ofdOf(dinner);
export const invoiceOf = (total: number, last = total) =>
  digitalInvoiceXml({ ...dinner, total, number: `263320000000${String(last).padStart(8, '0')}` });

let days = 0;

/** Saves a claim whose lines are each an amount and its files, given as bytes or as ids. */
export async function draftOf(who, ...lines: [number, ...(Buffer | string)[]][]) {
  const upload = async (file) => (Buffer.isBuffer(file) ? (await who.tryUpload(file)).body.id : file);
  const given = lines.map(async ([amount, ...files]) => ({
    amount,
    // A day of its own, so that no line is a duplicateLine.
    date: new Date(Date.UTC(2026, 0, ++days)).toISOString().slice(0, 10),
    category: 'entertainment',
    overReason: 'With customers',
    receiptFileIds: await Promise.all(files.map(upload)),
  }));
  return who.save('expense', await who.claimFields(await Promise.all(given)));
}

export const claimOf: typeof draftOf = async (who, ...lines) =>
  who.act(await draftOf(who, ...lines), 'submit');
export const noticesOf = async (reader, claim) => (await reader.reload(claim)).notices;
export const kindsOf = async (reader, claim) => (await noticesOf(reader, claim)).map(({ kind }) => kind);
export const flagsOf = async (approver) =>
  (await approver.get('/approvals')).items.map(({ receiptNotices }) => receiptNotices);
export const sameInvoiceAs = (first, second) => ({
  kind: 'duplicateInvoice',
  lines: [second.lines[0].id],
  number: first.number,
  approversOnly: true,
});
