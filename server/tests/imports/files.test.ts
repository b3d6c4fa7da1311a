import { truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { writeXlsx } from 'hucre/xlsx';
import { expect } from 'vitest';
import { test } from './load-files';

const lhasa = 'name,nameZh,tier\nLhasa,拉萨,3\n';

test.for<[string, string | Buffer]>([
  ['a BOM, semicolons and CRLF', `\uFEFF${lhasa.replaceAll(',', ';').replaceAll('\n', '\r\n')}`],
  ['UTF-16 and tabs', Buffer.from(`\uFEFF${lhasa.replaceAll(',', '\t')}`, 'utf16le')],
  ['a title, blank rows and Chinese headers', '城市列表\n\n名称,中文名,城市等级\n,,\nLhasa,拉萨,三线\n'],
])('a file with %s gives the same record', async ([, content], { load, org, printed }) => {
  await load({ '城市.csv': content, 'README.md': 'Notes', '~$cities.xlsx': 'lock' });
  expect(await org.rows('cities', "name = 'Lhasa'")).toMatchObject([{ name_zh: '拉萨', tier: 3 }]);
  expect(printed()).toMatch(/such as 拉萨/);
  expect(printed()).not.toMatch(/Warning/);
});

test("a workbook gives its dates, formulas' values and shown zeros", async ({ load, org }) => {
  const rows = [
    ['Employee', 'Period', 'Published at', 'Label', 'Kind', 'Amount'],
    [4, new Date('2027-01-01'), new Date('2027-02-05'), 'Tax', '扣款', 0],
  ];
  const cells = new Map<string, any>([
    ['1,0', { value: 4, style: { numFmt: '0000' } }],
    ['1,5', { formula: '0.1+0.2', formulaResult: 0.1 + 0.2 }],
  ]);
  await load({ 'company.xlsx': await writeXlsx({ sheets: [{ name: '工资单', rows, cells }] }) });
  expect(await org.rows('payslips')).toMatchObject([
    { period: '2027-01', lines: [{ label: 'Tax', kind: 'deduction', amount: 0.3 }] },
  ]);
});

test.for<[string, string, string | Buffer, RegExp]>([
  ['bytes that do not decode', 'cities.csv', Buffer.from('name,tier\nA\x81,1', 'latin1'), /--encoding/],
  ['a control character', 'cities.csv', 'name,tier\n\x1b[32mA,1', /row 2, column name.*cannot be stored/],
  ['a name of no import file', 'citys.csv', lhasa, /citys.csv: Its name must say/],
  ['an unclosed quote', 'cities.csv', 'name,tier\n\n"A,1\nB,2', /row 3: A quotation mark/],
  ['a spreadsheet error', 'employees.csv', 'code,manager\n0004,#N/A', /row 2, column manager.*error/],
  ['an unquoted 1,200', 'indicator-values.csv', 'indicator,period,value\nrevenue,2027,1,200', /needs quotes/],
  ['no workbook inside', 'cities.xlsx', lhasa, /not an .xlsx workbook/],
])('a file with %s is refused with its cause', async ([, name, content, cause], { load, printed }) => {
  await expect(load({ [name]: content })).rejects.toThrow('1 problem. Nothing was imported.');
  expect(printed()).toMatch(cause);
});

test('a file over 50 MB is refused', async ({ load, folder, printed }) => {
  await writeFile(join(folder, 'cities.csv'), lhasa);
  await truncate(join(folder, 'cities.csv'), 50 * 1024 ** 2 + 1);
  await expect(load({})).rejects.toThrow('1 problem');
  expect(printed()).toMatch(/limit of 50 MB/);
});
