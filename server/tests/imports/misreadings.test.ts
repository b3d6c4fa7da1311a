/** Files as people keep them, each of which could be taken to say something else. */
import { describe, expect } from 'vitest';
import { test } from './load-files';

const messages = ({ problems }) => problems.map(({ message }) => message).join('\n');

describe('payslips', () => {
  const payslip = (...lines: string[]) => ({
    payslips: [
      'employee,period,publishedAt,label,kind,amount',
      ...lines.map((line) => `0004,Jan-27,2027-02-05 9:00 AM,${line}`),
    ].join('\n'),
  });
  const labels = async (org) => (await org.rows('payslips'))[0].lines.map(({ label }) => label);
  const pay = ['Salary,earning,1000', 'Bonus,earning,200.10', 'Tax,deduction,50'];

  test.for([
    '应发合计,earning,1200.10',
    'Total earnings,earning,1200.10',
    'Gross pay 应发工资,earning,1200.10',
    'Total deductions,deduction,50',
    '实发工资,earning,1150.10',
    'Net pay,,1150.10',
    'Auszahlung,total,1150.10',
  ])('the row %s is not counted', async (total, { org }) => {
    expect(messages(await org.import(payslip(...pay, total)))).toBe('');
    expect(await labels(org)).toEqual(['Salary', 'Bonus', 'Tax']);
  });

  test('a subtotal is left out, and a line that only sounds like one counts', async ({ org }) => {
    await org.import(
      payslip(
        ...pay,
        'Pension,deduction,80',
        'Medical,deduction,20',
        '社保合计,deduction,100',
        '加班费合计,earning,300',
      ),
    );
    expect(await labels(org)).toEqual(['Salary', 'Bonus', 'Tax', 'Pension', 'Medical', '加班费合计']);
  });

  test('pay that is given only as its total counts once', async ({ org }) => {
    await org.import(payslip('Gross pay,earning,1000', 'Tax,deduction,50', 'Net pay,earning,950'));
    expect(await labels(org)).toEqual(['Gross pay', 'Tax']);
  });

  test('a total that the lines do not add up to is refused', async ({ org }) => {
    expect(messages(await org.import(payslip(...pay, '应发合计,earning,1300')))).toMatch(/is a total, but/);
  });

  test('a line needs its kind', async ({ org }) => {
    expect(messages(await org.import(payslip('Salary,,1000')))).toBe('The cell is empty');
  });
});

describe('units', () => {
  test.for([
    '指标,期间,数值（万元）\nrevenue,2027-01,481.2345',
    'indicator,period,value (thousands)\nrevenue,2027-01,4812.345',
    'Indicator 指标,Period 期间,Value 数值（万元）\nrevenue,2027-01,481.2345',
    'indicator,period,value [RMB million]\nrevenue,2027-01,4.812345',
    '单位：万元\nindicator,period,value\nrevenue,2027-01,481.2345',
    '单位：万元,日期：2027年1月\nindicator,period,value\nrevenue,2027-01,481.2345',
    'Figures in thousands of yuan\nindicator,period,value\nrevenue,2027-01,4812.345',
    'Figures (1000 stores)\nindicator,period,value\nrevenue,2027-01,4812345',
    'indicator,period,value,单位\nrevenue,2027-01,481.2345,万元',
    'indicator,period,value (CNY),currency\nrevenue,2027-01,¥4812345,RMB',
    'indicator,period,value\n指标,期间,万元\nrevenue,2027-01,481.2345',
  ])('%j is 4,812,345', async (sheet, { org }) => {
    expect(messages(await org.import({ 'indicator-values': sheet }))).toBe('');
    expect(await org.rows('indicator_values')).toMatchObject([{ value: '4812345' }]);
  });

  test('a percentage keeps its own unit in a table of 万元', async ({ org }) => {
    await org.import({ 'indicator-values': '指标,期间,数值（万元）\ngrossMargin,2027-01,12.5%' });
    expect(await org.rows('indicator_values')).toMatchObject([{ value: '12.5' }]);
  });

  test("a chain's threshold in 万元 is scaled", async ({ org }) => {
    await org.import({ chains: 'requestType,order,approverRole,起批金额（万元）\ntrip,1,manager,1.5' });
    const [step] = await org.rows('chain_steps', "request_type = 'trip'");
    expect(Number(step.amount_over)).toBe(15000);
  });

  const hotel = (header: string, cells: string) => `grade,cityTier,category,${header}\nG3,1,hotel,${cells}`;

  test.for<[string, string, RegExp]>([
    [
      'leave-balances',
      'employee,leaveType,year,used (hours)\n0004,Annual leave,2027,16',
      /in days, not in "hours"/,
    ],
    [
      'indicator-values',
      'indicator,period,value (thousands)\ngrossMargin,2027,12',
      /not the unit of "grossMargin"/,
    ],
    ['indicator-values', 'indicator,period,value\nrevenue,2027,12%', /not the unit of "revenue"/],
    ['indicator-values', 'indicator,period,value (lakh)\nrevenue,2027,12', /"lakh" is not a unit/],
    ['indicator-values', '单位：万元\nindicator,period,value (元)\nrevenue,2027,12', /both "元" and "万元"/],
    [
      'payslips',
      'employee,period,published (UTC),label,kind,amount\n0004,2027-01,2027-02-05,Pay,earning,1',
      /with an offset/,
    ],
    ['standards', hotel('limitAmount', '$200'), /"\$200" is not in the base currency. Convert it to CNY/],
    ['standards', hotel('limitAmount', '200 EUR'), /not in the base currency/],
    ['standards', hotel('限额（美元）', '200'), /"美元" is not in the base currency/],
    ['standards', hotel('limitAmount,currency', '200,USD'), /"USD" is not in the base currency/],
  ])('%s %j is refused', async ([name, sheet, cause], { org }) => {
    expect(messages(await org.import({ [name]: sheet }))).toMatch(cause);
  });

  test('$200 is 200 in a company that keeps dollars', async ({ org }) => {
    const report = await org.import({
      organisation: `code,baseCurrency\n${org.code},USD`,
      standards: hotel('limit (per night)', '$200'),
    });
    expect(report.counts.standards?.updated).toBe(1);
  });
});

test.for(['code,name,active\n0010,Ma Jun', 'code,name,active\n0010,Ma Jun,'])(
  '%j does not reopen the account of a leaver',
  async (employees, { org }) => {
    await org.import({ employees });
    expect(await org.rows('employees', "code = '0010'")).toMatchObject([{ name: 'Ma Jun', active: false }]);
  },
);

test('a newcomer with a blank is active, and a leaver who is reopened is named', async ({ org }) => {
  const { warnings } = await org.import({
    employees: `code,name,email,department,grade,active\n0010,Ma Jun,${org.email('ma')},HQ,G3,yes\nN1,New,${org.email('new')},HQ,G3,`,
  });
  expect(await org.rows('employees', "code in ('0010', 'N1') and active")).toHaveLength(2);
  expect(warnings).toContain('Leavers whose accounts open again: 0010 Ma Jun');
});

describe('codes', () => {
  test('an employee whose code lost its zeros is not added again', async ({ org }) => {
    const employees = `code,name,email,department,grade\n10,Ma Jun 马骏,${org.email('changed')},HQ,G3`;
    expect(messages(await org.import({ employees }))).toMatch(/^"10" differs from "0010" only by zeros/);
  });

  test.for([
    ['departments', 'code,name,costCentre\n7,Plant,A'],
    ['departments', 'code,costCentre\n007,300'],
    ['employees', 'code,grade\n0004,5'],
  ])('%s %j is refused after 007, 0300 and 05', async ([name, sheet], { org }) => {
    await org.import({
      departments: 'code,name,costCentre\n007,Plant,0300',
      employees: 'code,grade\n0005,05',
    });
    expect(messages(await org.import({ [name]: sheet }))).toMatch(/only by zeros/);
  });

  test.for(['="0300"', '"=""0300"""', "'0300"])('the CSV cell %s is 0300', async (cell, { load, org }) => {
    await load({ 'departments.csv': `code,costCentre\nHQ,${cell}` });
    expect(await org.rows('departments', "code = 'HQ'")).toMatchObject([{ cost_centre: '0300' }]);
  });
});

test.for([
  ['chains', 'requestType,order,approverRole,金额大于\ntrip,1,finance,5000'],
  ['standards', 'grade,cityTier,category,limitAmount,旺季限额\nG3,1,hotel,500,650'],
])('an unread column in %s stops the import', async ([name, sheet], { org }) => {
  expect(messages(await org.import({ [name]: sheet }))).toMatch(/^This column is not known/);
});

test.for([
  ['English over Chinese', 'code,name,costCentre\n编码,名称,成本中心\nRD,Research,CC-9'],
  [
    'Chinese that is partly unknown over English',
    '部门简码,名称,成本中心\ncode,name,costCentre\nRD,Research,CC-9',
  ],
  ['both languages in a cell', 'Code 编码,名称 (Name),Cost centre/成本中心\nRD,Research,CC-9'],
  ['a title that is a column name', '名称\ncode,name,costCentre\nRD,Research,CC-9'],
  ['the header again further down', 'code,name,costCentre\nRD,Research,CC-9\ncode,name,costCentre'],
  ['a totals row at the foot', 'code,name,costCentre\nRD,Research,CC-9\n合计,1,'],
  ['a count at the foot', 'code,name,costCentre\nRD,Research,CC-9\n,Total: 1,'],
])('a table with %s has one record', async ([, departments], { org }) => {
  const { problems, counts } = await org.import({ departments });
  expect(problems).toEqual([]);
  expect(counts.departments).toMatchObject({ added: 1, updated: 0 });
  expect(await org.rows('departments', "code = 'RD'")).toMatchObject([
    { name: 'Research', cost_centre: 'CC-9' },
  ]);
});

test.for(['工号,直属上级,\n,姓名,邮箱', ',直属上级,\n工号,姓名,邮箱', '工号,紧急联系人,\n,姓名,邮箱'])(
  'the grouped header %j is refused',
  async (header, { org }) => {
    const employees = `${header}\n0004,Someone,${org.email('someone')}`;
    expect(messages(await org.import({ employees }))).toMatch(/^The header has two rows/);
  },
);

test('a mistake on 300 rows is one message with a count', async ({ load, printed }) => {
  const rows = Array.from({ length: 300 }, (_, row) => `City ${row},${row % 2 ? 'A' : 'B'}`);
  await expect(load({ 'cities.csv': ['name,tier', ...rows, ',1'].join('\n') })).rejects.toThrow('2 problems');
  expect(
    printed()
      .split('\n')
      .filter((line) => line.startsWith('cities.csv')),
  ).toEqual([
    'cities.csv, rows 2-301, column tier: "B" is not one of 1, 2, 3 (300 rows; likewise "A")',
    'cities.csv, row 302, column name: The cell is empty',
  ]);
});
