/** A sample company for each test of a file, and its employee as the server knows them. */
import { randomUUID } from 'node:crypto';
import type { Client } from '../../../server/tests/support/client';
import type { Company } from '../../../server/tests/support/company';
import { newCompany, offerFile } from './app';
import { press } from './steps';

export let company: Company;
export let employee: Client;

export async function setUpSample() {
  company = await newCompany();
  employee = await company.as('employee');
}

export async function listed(kind: string) {
  return (await employee.get(`/${kind}`)).items;
}

export async function claims() {
  return Promise.all((await listed('claims')).map((claim) => employee.reload(claim)));
}

export async function onlyOne(kind: string) {
  const items = await listed(kind);
  expect(items).toHaveLength(1);
  return employee.reload(items[0]);
}

export async function pickPhotos(count: number) {
  for (let added = 0; added < count; added++)
    offerFile(await employee.drawReceipt(randomUUID()), 'image/jpeg');
  await press('Photos');
}
