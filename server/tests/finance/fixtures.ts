import { randomUUID } from 'node:crypto';
import { noFacts } from '@expense-approval/core/contracts/readings';
import { saveReading } from '../../src/services/files/readings';
import { pathOf } from '../support/client';
import { select } from '../support/store';

export async function approvedClaim(company, applicant, lines: object[] = [{}], fields = {}) {
  return company.approveFully(await applicant.submitClaim(lines, fields));
}

export function numbersOf(records) {
  return records.map(({ number }) => number);
}

export async function registerOf(reader, query = '') {
  return numbersOf((await reader.get(`/register?${query}`)).items);
}

export async function payablesOf(reader) {
  return (await reader.get('/payables')).items.flatMap(({ claims }) => claims);
}

export function reduce(approver, claim, line: number, amount: number) {
  const reductions = [{ lineId: claim.lines[line].id, amount, reason: 'Over the standard' }];
  return approver.ok('POST', `${pathOf(claim)}/approve`, { version: claim.version, reductions });
}

/** Stores what the reader would have found in a file. */
export async function readAs({ backend }, id: string, facts: object) {
  const [{ orgId }] = await select(backend, `select org_id as "orgId" from files where id = '${id}'`);
  const invoice = {
    currency: 'CNY',
    total: 9000,
    certain: ['total', 'currency'],
    invoiceKeys: [randomUUID()],
  };
  await saveReading(backend, { id, orgId, pages: 1 }, { ...noFacts, ...invoice, ...facts } as never);
}

export function receiptOf(claim) {
  return claim.lines[0].receiptFileIds[0];
}
