import { randomUUID } from 'node:crypto';
import { readFile, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fieldsSchemas } from '@expense-approval/core/contracts/fields';
import { readXlsx } from 'hucre/xlsx';
import Papa from 'papaparse';
import { expect } from 'vitest';
import { exportClaims as exportCommand } from '../../src/cli/export';
import { exportClaims } from '../../src/services/exports/export-claims';
import { actOnRequest } from '../../src/services/requests/actions';
import { saveRequest } from '../../src/services/requests/drafts';
import { select } from '../support/store';
import { placesOf, test as base } from './fixtures';

interface Fixtures {
  /** Submits a request of employee 0004 and has these people approve it. */
  request: (type, fields, approvers?: string[]) => Promise<any>;
  claim: (lines?: object[], fields?: object, approvers?: string[]) => Promise<any>;
  exported: (name: string, batch?: string) => Promise<Buffer>;
}

const test = base.extend<Fixtures>({
  request: async ({ store: { backend }, org }, use) => {
    const revision = await org.revision();
    const people = await org.rows('employees');
    const actor = (code) => ({
      id: people.find((person) => person.code === code).id,
      orgId: org.id,
      revision,
    });
    await use(async (type, given, approvers = ['0003', '0006']) => {
      const id = randomUUID();
      const fields = fieldsSchemas[type].parse(given);
      let request: any = await saveRequest(backend, actor('0004'), { type, id, version: 0, fields });
      for (const code of ['0004', ...approvers]) {
        const action = code === '0004' ? 'submit' : 'approve';
        request = await actOnRequest(backend, actor(code), { type, id, action, version: request.version });
      }
      return request;
    });
  },
  claim: async ({ store: { backend }, org, request }, use) => {
    const [{ id: receipt }] = await select(
      backend,
      `insert into files (id, org_id, owner_id, storage_id, mime, size_bytes, sha256, created_at)
       select gen_random_uuid(), org_id, id, 'unused', 'image/jpeg', 1, id::text, now()
       from employees where org_id = '${org.id}' and code = '0004' returning id`,
    );
    const usual = { date: '2027-03-01', category: 'entertainment', amount: 60, currency: 'CNY', fxRate: 1 };
    const line = (given) => ({
      id: randomUUID(),
      ...usual,
      description: 'Lunch',
      receiptFileIds: [receipt],
      ...given,
    });
    await use((lines = [{}], fields = {}, approvers) =>
      request('expense', { title: '三月', lines: lines.map(line), ...fields }, approvers),
    );
  },
  exported: ({ store, org, folder }, use) =>
    use(async (name, batch) => {
      await exportCommand(store.settings, { org: org.code, out: join(folder, name), batch });
      return readFile(join(folder, name));
    }),
});

const recordsOf = (csv: Buffer) =>
  Papa.parse<any>(csv.toString(), { header: true, skipEmptyLines: true }).data;
const halfCent = { amount: 0.01, currency: 'USD', fxRate: 0.5 };

test("base amounts add up to the claim's total, and text stays text", async ({ claim, exported }) => {
  const { number } = await claim([{ ...halfCent, description: '=1+1\n客户' }, halfCent, halfCent]);
  await claim([{}], {}, ['0003']);
  const csv = await exported('a.csv');
  expect(csv.subarray(0, 3).toString('hex')).toBe('efbbbf');
  expect(recordsOf(csv)).toMatchObject([
    { claimNumber: number, description: "'=1+1\n客户", baseAmount: '0.00', costCentre: 'CC-210' },
    { baseAmount: '0.01', approvers: 'Zhou Min 周敏; Xu Lan 许兰' },
    { baseAmount: '0.01', fxRate: '0.5' },
  ]);
});

test("a linked claim has its trip's cost centre, its findings and reasons", async ({
  request,
  claim,
  exported,
}) => {
  const trip = await request('trip', {
    destinationName: 'Lhasa',
    purpose: 'Visit',
    startDate: '2027-03-01',
    endDate: '2027-03-01',
    transportClass: 'coach',
    estimatedTotal: 500,
    costCentre: 'CC-300',
  });
  await claim([{ category: 'meal', amount: 150, overReason: '客户指定餐厅' }], { tripId: trip.id });
  expect(recordsOf(await exported('a.csv'))).toMatchObject([
    {
      tripNumber: trip.number,
      costCentre: 'CC-300',
      findings: 'meal on the trip: 150.00 against 100.00',
      reason: '客户指定餐厅',
    },
  ]);
});

test('a workbook has real numbers and dates, and totals by employee', async ({ claim, exported }) => {
  await claim([{ description: '=A1 <&> 客户', amount: 0.1 }]);
  await claim([{ amount: 0.2 }]);
  const [lines, totals] = (await readXlsx(await exported('a.xlsx'))).sheets;
  expect(lines.rows[1]).toEqual(
    expect.arrayContaining(['0004', '=A1 <&> 客户', 0.1, new Date('2027-03-01')]),
  );
  expect(totals.rows.slice(1)).toEqual([['0004', 'Chen Lu 陈露', 'Sales East 华东销售部', 2, 0.3, 'CNY']]);
});

test('a batch can be written again, and nothing new makes no batch', async ({
  claim,
  exported,
  folder,
  printed,
}) => {
  await claim();
  const first = await exported('a.csv');
  await expect(exported('b.csv')).rejects.toThrow('ENOENT');
  expect(await readdir(folder)).toEqual(['a.csv']);
  expect(printed()).toContain('no batch was made. The last is batch 1.');
  expect(await exported('c.csv', '1')).toEqual(first);
  await expect(exported('d.csv', '2')).rejects.toThrow('There is no batch 2');
  await claim();
  expect(recordsOf(await exported('e.csv'))).toMatchObject([{ batch: '2' }]);
});

test('a file that exists or cannot be written uses up no batch', async ({ claim, exported, folder }) => {
  await claim();
  await writeFile(join(folder, 'a.csv'), 'earlier');
  await expect(exported('a.csv')).rejects.toThrow('already exists');
  await expect(exported('missing/a.csv')).rejects.toThrow('Cannot write');
  expect(recordsOf(await exported('b.csv'))).toMatchObject([{ batch: '1' }]);
});

test('exports that run together give each claim once', async ({ claim, org, store }) => {
  const approved: string[] = [];
  const sent: string[] = [];
  for (let round = 0; round < 5; round++) {
    approved.push((await claim()).number, (await claim()).number);
    const send = async (page) => void sent.push(...(page.lines ?? []).map((line) => line.claimNumber));
    await Promise.all([1, 2, 3, 4].map(() => exportClaims(store.backend, { org: org.code }, send)));
  }
  expect(sent).toEqual(approved);
});

function copyThousandTimes(store, { id }, belowSerial = 2_000_000) {
  return select(
    store.backend,
    `with copies as (
       insert into requests
       select copy.* from requests source, generate_series(1, 1000) n, lateral json_populate_record(source,
         json_build_object('id', md5(source.id::text || n), 'serial', ${belowSerial} - n)) copy
       where source.id = '${id}' returning id)
     insert into rounds
     select copy.* from rounds source, copies,
       lateral json_populate_record(source, json_build_object('request_id', copies.id)) copy
     where source.request_id = '${id}'`,
  );
}

test('no batch is made for a command that has gone', async ({ claim, exported, store, org }) => {
  const { number } = await claim();
  const abandoned = exportClaims(store.backend, { org: org.code }, () => Promise.reject(new Error('EPIPE')));
  await expect(abandoned).rejects.toThrow('EPIPE');
  expect(recordsOf(await exported('a.csv'))).toMatchObject([{ batch: '1', claimNumber: number }]);
});

test('a batch is whole although its reader fails at once', async ({ claim, exported, store, org }) => {
  await copyThousandTimes(store, await claim(), 3_000_000);
  const failing = exportClaims(store.backend, { org: org.code }, async (page) => {
    if ('batch' in page) throw new Error('Disk full');
  });
  await expect(failing).rejects.toThrow('Disk full');
  expect(recordsOf(await exported('a.csv', '1'))).toHaveLength(1001);
});

test('a batch of several pages has each claim once and in order, also when written again', async ({
  claim,
  exported,
  store,
}) => {
  await copyThousandTimes(store, await claim());
  const csv = await exported('a.csv');
  const serials = recordsOf(csv).map(({ claimNumber }) => Number(claimNumber.split('-')[1]));
  expect(serials.slice(1)).toEqual(Array.from({ length: 1000 }, (_, index) => 1_999_000 + index));
  expect((await exported('b.csv', '1')).equals(csv)).toBe(true);
});

test('the base currency is fixed once a request is submitted', async ({ claim, org }) => {
  await claim([{}], {}, []);
  const report = await org.import({ organisation: `code,baseCurrency\n${org.code},USD` });
  expect(placesOf(report)).toEqual(['organisation 2 baseCurrency']);
});
