import { expect } from 'vitest';
import { sampleSheets } from '../support/sample-company';
import { createOrg, placesOf, test } from './fixtures';

const people = 'code,name,email,department,grade,manager';

test('the same files again change nothing, not even the revision', async ({ org }) => {
  const before = await org.revision();
  const { counts } = await org.import(sampleSheets(org.code));
  expect(counts.employees).toEqual({ added: 0, updated: 0, unchanged: 10, removed: 0 });
  expect(await org.revision()).toBe(before);
});

test('only a change of the directory raises the revision', async ({ org }) => {
  const before = await org.revision();
  await org.import({ 'indicator-values': 'indicator,period,value\nrevenue,2027年第一季度,-5' });
  expect(await org.rows('indicator_values')).toMatchObject([{ period: '2027-Q1', value: '-5' }]);
  expect(await org.revision()).toBe(before);
  await org.import({ cities: 'name,tier\nbeijing,2' });
  expect(await org.revision()).toBe(before + 1);
});

test('a column left out keeps what is stored, and an empty cell clears it', async ({ org }) => {
  await org.import({ employees: 'code,grade,manager\n0010,g4,' });
  expect(await org.rows('employees', "code = '0010'")).toMatchObject([
    { grade: 'G4', manager_id: null, active: false, name: 'Ma Jun 马骏' },
  ]);
});

test('people are named by code, email or name, also further down the file', async ({ org }) => {
  const { problems } = await org.import({
    employees: `${people}
      1,A,${org.email('a')},Finance,G3,B
      2,B,${org.email('b')},hq,G3,${org.email('CEO')}`,
  });
  expect(problems).toEqual([]);
  const [ceo, a, b] = await org.rows('employees', "code in ('0001', '1', '2') order by code");
  expect([a.manager_id, b.manager_id]).toEqual([b.id, ceo.id]);
});

test('every problem is reported at once with its place, and nothing is stored', async ({ org, store }) => {
  const other = await createOrg(store.backend);
  const report = await org.import({
    cities: 'name,tier\nLhasa,3',
    departments: 'code,parent\nHQ,EAST\nNEW,HQ',
    employees: `${people}
      1,A,${org.email('a')},HQ,G3,Nobody
      2,B,${org.email('ceo')},HQ,G3,
      3,C,,HQ,G3,3
      1,D,${org.email('d')},HQ,G3,
      5,E,${other.email('ceo')},HQ,G3,`,
    standards: 'grade,cityTier,category,limitAmount,unit\nG3,1,hotel,500,perDay\nG3,1,meal,100,perTrip',
    holidays: 'date,name\n03/04/2027,Either',
    employes: 'code\n1',
  });
  expect(placesOf(report)).toEqual([
    'departments 2 parent',
    'departments 3 name',
    'departments 3 costCentre',
    'employees 2 manager',
    'employees 3 email',
    'employees 4 email',
    'employees 4 manager',
    'employees 5 code',
    'employees 6 email',
    'standards 2 unit',
    'standards 3 unit',
    'holidays 2 date',
    'employes null null',
  ]);
  expect(await org.rows('cities', "name = 'Lhasa'")).toEqual([]);
});

test('a curly apostrophe or a decomposed accent makes no new record or change', async ({ org }) => {
  const { counts } = await org.import({
    cities: 'name,tier\nXi’an,2',
    employees: `code,name\n0005,${'Noé Müller'.normalize('NFD')}`,
  });
  expect(counts).toMatchObject({ cities: { added: 0 }, employees: { unchanged: 1 } });
});

test('two people can swap addresses', async ({ org }) => {
  await org.import({ employees: `code,email\n0001,${org.email('head')}\n0002,${org.email('ceo')}` });
  expect(await org.rows('employees', "code = '0001'")).toMatchObject([{ email: org.email('head') }]);
});

test('a dry run reports the changes and keeps none', async ({ org }) => {
  const { counts } = await org.import({ cities: 'name,tier\nLhasa,3' }, { dryRun: true });
  expect(counts.cities?.added).toBe(1);
  expect(await org.rows('cities', "name = 'Lhasa'")).toEqual([]);
});

test("a chain's rows replace it whole and leave the other chains alone", async ({ org }) => {
  await org.import({ chains: 'requestType,order,approverRole\ntrip,1,finance' });
  expect(await org.rows('chain_steps', "request_type = 'trip'")).toMatchObject([
    { approver_role: 'finance' },
  ]);
  expect(await org.rows('chain_steps', "request_type = 'expense'")).toHaveLength(3);
});

test("a payslip is replaced whole, and published at the organisation's midnight", async ({ org }) => {
  const header = 'employee,period,publishedAt,label,kind,amount\n0004,2027-01,2027-02-05';
  await org.import({ payslips: `${header},Salary,earning,100` });
  await org.import({ payslips: `${header},Bonus,earning,7` });
  expect(await org.rows('payslips', "published_at = '2027-02-04T16:00Z'")).toMatchObject([
    { lines: [{ label: 'Bonus', kind: 'earning', amount: 7 }] },
  ]);
});

test('gaps are warned of', async ({ org }) => {
  const { warnings } = await org.import({ employees: 'code,grade\n0004,G9' });
  expect(warnings).toEqual([
    'Grades with no spending standard: G9',
    'Employees with no manager: 0001 Gao Yuan 高远',
    expect.stringMatching(/^Active employees who are not in the file.*0009 Song Ke/),
  ]);
});

test('the demo company does not go in beside real data', async ({ org }) => {
  const { problems } = await org.import(sampleSheets('demo'), { demo: true, org: undefined });
  expect(problems[0]?.message).toMatch(/holds real data/);
});

test('what may be a mistyped code adds no organisation unless --org says so', async ({ org }) => {
  const mistyped = sampleSheets(`${org.code}x`);
  const renaming = { organisation: mistyped.organisation.replace('Sample', 'Renamed') };
  for (const sheets of [mistyped, renaming]) {
    const report = await org.import(sheets, { org: undefined });
    expect(placesOf(report)).toEqual(['organisation 2 code']);
    expect(report.problems[0].message).toContain(`--org ${org.code}x`);
  }
  expect(await org.import(mistyped, { org: `${org.code}x` })).toMatchObject({
    counts: { organisation: { added: 1 } },
  });
});

test('a company with its own name and people is added, with a warning', async ({ org }) => {
  const sheets = sampleSheets(`${org.code}y`);
  const organisation = sheets.organisation.replace('Sample', 'Another');
  const { counts, warnings } = await org.import({ ...sheets, organisation }, { org: undefined });
  expect(counts.organisation?.added).toBe(1);
  expect(warnings[0]).toMatch(/is a new organisation, beside/);
});
