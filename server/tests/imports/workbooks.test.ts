import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { readXlsx, writeXlsx } from 'hucre/xlsx';
import { expect } from 'vitest';
import { ZipFile } from 'yazl';
import { importFiles } from '../../src/cli/import';
import { writeTemplate } from '../../src/cli/template';
import { sheetNamed, sheetNames } from '../../src/services/imports/sheets';
import { readWorkbook } from '../../src/spreadsheets/read/workbook';
import { fixedParts, sheetPath } from '../../src/spreadsheets/write/sheet-xml';
import { select } from '../support/store';
import { test } from './load-files';

const workbook = async (...sheets: any[]) => ({ 'company.xlsx': await writeXlsx({ sheets }) });
const cities = {
  name: 'cities',
  rows: [
    ['name', 'tier', 'nameZh'],
    ['Lhasa', 3, '拉萨'],
    ['Lijiang', 3, '丽江'],
  ],
};
const added = async (org) =>
  (await org.rows('cities', "name in ('Lhasa', 'Lijiang') order by name")).map(
    (city) => city.name_zh ?? city.name,
  );

test.for<[string, object, RegExp, string[]]>([
  ['row', { rowDefs: new Map([[2, { hidden: true }]]) }, /filtered out: row 3\./, ['拉萨']],
  ['column', { columns: [{}, {}, { hidden: true }] }, /Hidden: column "nameZh"/, ['Lhasa', 'Lijiang']],
  ['worksheet', { hidden: true }, /worksheet is hidden/, []],
])(
  'a hidden %s is refused until it is skipped or included',
  async ([, hiding, cause, shown], { load, org, printed }) => {
    const files = await workbook({ name: 'README', rows: [['Notes']] }, { ...cities, ...hiding });
    await expect(load(files)).rejects.toThrow('1 problem');
    expect(printed()).toMatch(cause);
    expect(printed()).toMatch(/--hidden include.*--hidden skip/);
    await load(files, { hidden: 'skip' });
    expect(await added(org)).toEqual(shown);
    await load(files, { hidden: 'include' });
    expect(await added(org)).toEqual(['拉萨', '丽江']);
  },
);

test('a header merged downwards is no record', async ({ load, org }) => {
  const rows = [
    ['名称', '中文名'],
    [null, null],
    ['Beijing', '北京市'],
  ];
  const merges = [0, 1].map((x) => ({ startRow: 0, endRow: 1, startCol: x, endCol: x }));
  await load(await workbook({ name: '城市', rows, merges }));
  expect(await org.rows('cities', "name in ('名称', 'Beijing')")).toMatchObject([{ name_zh: '北京市' }]);
});

test("a manager's name and email under a merged heading never overwrite the employee's", async ({
  load,
  org,
  printed,
}) => {
  const rows = [
    ['工号', '直属上级', null],
    [null, '姓名', '邮箱'],
    ['0004', 'Someone', org.email('someone')],
  ];
  const merges = [
    { startRow: 0, endRow: 1, startCol: 0, endCol: 0 },
    { startRow: 0, endRow: 0, startCol: 1, endCol: 2 },
  ];
  await expect(load(await workbook({ name: '员工', rows, merges }))).rejects.toThrow('1 problem');
  expect(printed()).toMatch(/"直属上级" over "姓名". Make it one row/);
});

test.for(['节假日', '2027年节假日', '节假日2027年1月1日', '2027年度假日'])(
  'a worksheet named %s holds holidays',
  async (name, { load, org }) => {
    await load(
      await workbook(cities, {
        name,
        rows: [
          ['日期', '名称'],
          ['2027-08-02', '厂庆'],
        ],
      }),
    );
    expect(await org.rows('holidays', "date = '2027-08-02'")).toHaveLength(1);
  },
);

const computed = (value: number, numFmt: string) => ({
  formula: 'A9/B9',
  formulaResult: value,
  style: { numFmt },
});

test.for<[string, object, string]>([
  ['a formula that shows fewer places', computed(15000 / 21.75, '#,##0.00'), '689.66'],
  [
    'a formula in accounting format',
    computed(1.005, '_ * #,##0.00_ ;_ * \\-#,##0.00_ ;_ * "-"??_ ;_ @_ '),
    '1.01',
  ],
  ['a formula that shows a percentage', computed(1 / 3, '0.0%'), '33.3%'],
  ['a formula that comes to whole cents', computed(1234.56, '#,##0'), '1234.56'],
  ['the pasted value of a formula', { value: 15000 / 21.75, style: { numFmt: '0.00' } }, '689.66'],
  ['a typed number that shows fewer places', { value: 7.1234, style: { numFmt: '0.00' } }, '7.1234'],
  ['a number shown in dollars', { value: 200, style: { numFmt: '[$$-409]#,##0.00' } }, '$200'],
  ['a number shown in yuan', { value: 200, style: { numFmt: '"¥"#,##0.00' } }, '¥200'],
  ['a code of eighteen digits', { value: 110101199001011000 }, '1.10101199001011E+17'],
])('%s is read as a person reads it', async ([, cell, text]) => {
  const bytes = await writeXlsx({ sheets: [{ name: 'A', rows: [[0]], cells: new Map([['0,0', cell]]) }] });
  expect((await readWorkbook(Buffer.from(bytes)))[0].rows).toEqual([[text]]);
});

function workbookOfXml(rows: string) {
  const zip = new ZipFile();
  const parts = {
    ...fixedParts(['cities']),
    [sheetPath(0)]: `<worksheet><sheetData>${rows}</sheetData></worksheet>`,
  };
  for (const [path, xml] of Object.entries(parts)) zip.addBuffer(Buffer.from(xml), path);
  zip.end();
  return buffer(zip.outputStream);
}

const emptyCells = '<c s="1"/>'.repeat(16_000);

test.for([
  [
    'to the last column',
    `<row r="1"><c s="1"/><c><v>1</v></c>${emptyCells}</row><row r="2">${emptyCells}</row><row r="3"><c><v>2</v></c></row>`,
  ],
  [
    'in rows without numbers',
    `<row><c s="1"></c><c><v>1</v></c>${emptyCells}</row><row>${emptyCells}</row><row><c><v>2</v></c></row>`,
  ],
  [
    'in the last row',
    '<row r="1"><c r="B1"><v>1</v></c></row><row r="2"/><row r="3"><c r="A3"><v>2</v></c></row><row r="1048576"><c r="XFD1048576" s="1"/></row>',
  ],
])('formatted empty cells %s add nothing to what is read', async ([, xml]) => {
  const [{ rows }] = await readWorkbook(await workbookOfXml(xml));
  expect(rows).toEqual([
    ['', '1'],
    ['', ''],
    ['2', ''],
  ]);
});

test('a stray value far from the table is refused by its address', async () => {
  const stray = '<row r="1"><c r="A1"><v>1</v></c></row><row r="1048576"><c r="S1048576"><v>1</v></c></row>';
  await expect(readWorkbook(await workbookOfXml(stray))).rejects.toThrow('S1048576');
});

test('the template has every sheet, and imports as it is in both languages', async ({
  store,
  folder,
  printed,
}) => {
  for (const language of ['en', 'zh'] as const) {
    const file = join(folder, `${language}.xlsx`);
    await writeTemplate(file, { language });
    const { sheets } = await readXlsx(await readFile(file), { readStyles: true });
    expect(sheets.map(({ name }) => sheetNamed(name))).toEqual(sheetNames);
    const words = sheets.flatMap(({ name, rows }) => [name, ...rows[0]]);
    expect(words.filter((word) => /[a-z]/i.test(String(word)) !== (language === 'en'))).toEqual([]);
    expect(sheets[sheetNames.indexOf('employees')].cells?.get('500,0')?.style?.numFmt).toBe('@');
    await importFiles(store.settings, [file], { org: 'example' });
  }
  expect(await select(store.backend, "select name, roles from employees where code = 'E001'")).toEqual([
    { name: '王磊', roles: ['employee', 'approver', 'analyst'] },
  ]);
  expect(printed()).not.toMatch(/not imported|no spending standard|no approval chain/);
  await expect(writeTemplate(join(folder, 'en.xlsx'), { language: 'en' })).rejects.toThrow('exists already');
});

test('a formula that was filled down is read as it shows, like the first', async () => {
  const cell = (formula: string) => `<row><c s="2">${formula}<v>0.666667</v></c></row>`;
  const xml = cell('<f t="shared" ref="A1:A2" si="0">B1/3</f>') + cell('<f t="shared" si="0"/>');
  expect((await readWorkbook(await workbookOfXml(xml)))[0].rows).toEqual([['0.67'], ['0.67']]);
});
