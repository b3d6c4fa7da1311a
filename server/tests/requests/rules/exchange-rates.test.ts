import { expect } from 'vitest';
import { consecutiveDays } from '../../../../core/src/calendar';
import { completeLine, reviewClaim } from '../../../../core/src/rules/claim';
import { test } from '../fixtures';

const rates = (...rows: string[]) => ({ 'exchange-rates': ['currency,from,rate', ...rows].join('\n') });
const sgd = (line) => ({ category: 'transport', currency: 'SGD', amount: 10, ...line });
const kindsOf = ({ notices }) => notices.map(({ kind }) => kind);

test("a line with no rate takes the company's for its date, and says from when", async ({
  company,
  employee,
}) => {
  await company.import(rates('SGD,2027-02-01,5.4', 'SGD,2027-03-02,5.45'));
  const claim = await employee.submitClaim([sgd({}), sgd({ date: '2027-03-02' })]);
  expect(claim.lines).toMatchObject([
    { fxRate: 5.4, companyRateFrom: '2027-02-01' },
    { fxRate: 5.45, companyRateFrom: '2027-03-02' },
  ]);
  expect([claim.total, claim.notices]).toEqual([108.5, []]);

  const early = await employee.save('expense', await employee.claimFields([sgd({ date: '2027-01-31' })]));
  expect((await employee.tryTo(early, 'submit')).body.errors).toEqual([
    { path: 'lines.0.fxRate', code: 'required' },
  ]);
});

test('a draft follows a rate imported since, unless its rate was typed; a submitted claim does not', async ({
  company,
  employee,
  manager,
}) => {
  await company.import(rates('SGD,2027-02-01,5.4'));
  const lines = [sgd({}), sgd({ amount: 20, fxRate: 5.5, companyRateFrom: '2027-02-01' })];
  const draft = await employee.save('expense', await employee.claimFields(lines));
  await company.import(rates('SGD,2027-03-01,5.45'));
  const claim = await employee.act(draft, 'submit');
  await company.import(rates('SGD,2027-03-01,5.6'));
  for (const shown of [claim, await manager.reload(claim)]) {
    expect(shown.lines.map(({ fxRate, companyRateFrom }) => [fxRate, companyRateFrom])).toEqual([
      [5.45, '2027-03-01'],
      [5.5, undefined],
    ]);
    expect(shown.total).toBe(164.5);
  }
});

test('against a company rate of 5.45, 5.60 passes and 8.5 is unusual, on the device too', async ({
  company,
  employee,
}) => {
  await company.import(rates('SGD,2027-02-01,5.45'));
  const lines = [5.6, 8.5, 5.7225, 0.1835].map((fxRate, index) => sgd({ fxRate, amount: 10 + index }));
  const claim = await employee.submitClaim([...lines, sgd({ amount: 20, chargedAmount: 130 })]);
  const unusual = (index, used) => ({
    kind: 'unusualRate',
    lines: [claim.lines[index].id],
    rates: { currency: 'SGD', used, company: 5.45 },
  });
  expect(claim.notices).toEqual([unusual(1, 8.5), unusual(3, 0.1835), unusual(4, 6.5)]);

  const [reference, spending] = [await employee.get('/reference'), await employee.get('/spending')];
  const onDevice = reviewClaim(
    { ...claim, lines: claim.lines.map((line) => completeLine(line, reference)) },
    { reference, spending, requestId: claim.id, today: '2027-04-15' },
  );
  expect(onDevice.assessment.notices).toEqual(claim.notices);
});

test('approvers alone are told that the company has no rate', async ({ company, employee, manager }) => {
  await company.import(rates('SGD,2027-03-02,5.45'));
  const claim = await employee.submitClaim([sgd({ fxRate: 5.4 }), sgd({ date: '2027-03-02' }), {}]);
  expect(kindsOf(claim)).toEqual([]);
  expect((await manager.reload(claim)).notices).toMatchObject([
    { kind: 'noCompanyRate', lines: [claim.lines[0].id] },
  ]);
});

test("a line comes to exactly what the card was charged, also in a later claim's sums", async ({
  company,
  employee,
}) => {
  const { id: tripId } = await company.approvedTrip('employee', { estimatedTotal: 9000 });
  const overReason = 'A very large bill';
  const yen = { category: 'transport', currency: 'JPY', amount: 9_999_999_997, chargedAmount: 2999.99 };
  const first = await employee.submitClaim([yen], { tripId });
  expect([first.total, first.lines[0].fxRate]).toEqual([2999.99, null]);

  const second = await employee.submitClaim([{ category: 'transport', amount: 0.02, overReason }], {
    tripId,
  });
  expect(second.findings).toMatchObject([{ limit: 3000, value: 3000.01 }]);
});

test('a charge beside a rate, or in the base currency, is refused', async ({ employee }) => {
  const fields = await employee.claimFields([sgd({ fxRate: 5.4, chargedAmount: 55 }), { chargedAmount: 60 }]);
  const { status, body } = await employee.call('PUT', `/claims/${crypto.randomUUID()}`, {
    ...fields,
    version: 0,
  });
  expect([status, body.errors]).toEqual([
    422,
    [0, 1].map((index) => ({ path: `lines.${index}.chargedAmount`, code: 'notAllowed' })),
  ]);
});

test('of years of daily rates the reference has the latest, and the rest are given by day', async ({
  company,
  employee,
}) => {
  const days = consecutiveDays('2024-01-01', 1200);
  await company.import(rates(...days.map((day, index) => `SGD,${day},${(5000 + index) / 1000}`)));
  const { exchangeRates } = await employee.get('/reference');
  expect([exchangeRates.SGD.length, exchangeRates.SGD[0]]).toEqual([40, { from: days.at(-1), rate: 6.199 }]);

  const on = async (date) => (await employee.get(`/exchange-rates?currency=SGD&date=${date}`)).items;
  expect(await on('2024-01-11')).toEqual([{ from: '2024-01-11', until: '2024-01-12', rate: 5.01 }]);
  expect(await on('2023-12-31')).toEqual([]);
  expect((await employee.submitClaim([sgd({ date: '2024-01-11' })])).total).toBe(50.1);
});
