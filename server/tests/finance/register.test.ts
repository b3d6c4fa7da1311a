import { readXlsx } from 'hucre/xlsx';
import { describe, expect } from 'vitest';
import { recordsOf } from '../exports/fixtures';
import { outcome, setting, statusFor, test } from '../requests/fixtures';
import { approvedClaim, numbersOf, readAs, receiptOf, reduce, registerOf } from './fixtures';

describe('finance reads', () => {
  test('every submitted trip and claim with its receipts, but no draft or leave', async ({
    employee,
    finance,
  }) => {
    const [trip, claim] = [await employee.submitTrip(), await employee.submitClaim()];
    const draft = await employee.save('expense', await employee.claimFields());
    const attachmentId = await employee.receipt();
    const leave = await employee.submitLeave({ attachmentId });
    const requests = await Promise.all(
      [trip, claim, draft, leave].map((request) => statusFor(finance, request)),
    );
    expect(requests).toEqual([200, 200, 404, 404]);
    const files = [receiptOf(claim), receiptOf(draft), attachmentId].flatMap((id) => [id, `${id}/reading`]);
    const answers = await Promise.all(files.map((path) => finance.call('GET', `/files/${path}`)));
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 404, 404, 404, 404]);
    expect(await registerOf(finance)).toEqual(numbersOf([claim, trip]));
    expect(outcome(await finance.tryTo(claim, 'approve'))).toBe('403 notYourStep');
  });

  test('a returned claim as it was submitted, without the edits since', async ({
    employee,
    manager,
    finance,
  }) => {
    const returned = await manager.act(await employee.submitClaim(), 'return', 'Say more');
    const edited = await employee.save(
      'expense',
      await employee.claimFields([{ amount: 99 }], { title: 'Unsent' }),
      returned,
    );
    expect(await finance.reload(returned)).toMatchObject({ title: 'March expenses', total: 60 });
    expect(await finance.get('/register')).toMatchObject({
      total: 60,
      items: [{ title: 'March expenses', status: 'returned', total: 60 }],
    });
    expect(await registerOf(finance, 'q=unsent')).toEqual([]);
    expect((await finance.call('GET', `/files/${receiptOf(edited)}`)).status).toBe(404);

    await employee.act(edited, 'submit');
    expect(await finance.get('/register?q=unsent')).toMatchObject({ count: 1, total: 99 });
  });

  test('no more once they are not finance', async ({ company, employee, finance2 }) => {
    const claim = await employee.submitClaim();
    expect([(await finance2.get('/me')).isFinance, (await employee.get('/me')).isFinance]).toEqual([
      true,
      false,
    ]);
    await company.import(setting('approvesAs', { finance2: 'hr' }));
    expect([await statusFor(finance2, claim), (await finance2.call('GET', '/register')).status]).toEqual([
      404, 404,
    ]);
  });

  test("of their own claim, nothing about a colleague's", async ({ server, employee, finance, finance2 }) => {
    const [first, own] = [await employee.submitClaim(), await finance2.submitClaim()];
    for (const claim of [first, own]) await readAs(server, receiptOf(claim), { invoiceKeys: ['same'] });
    expect((await finance.get('/register?flag=duplicateInvoice')).items).toMatchObject([
      { number: own.number, flags: ['duplicateInvoice'] },
    ]);
    expect(await registerOf(finance2, 'flag=duplicateInvoice')).toEqual([]);
    expect((await finance2.get('/register')).items[0]).toMatchObject({ number: own.number, flags: [] });
    const flagsInFile = async (reader) => recordsOf(await reader.get('/register/file?format=csv'))[0].flags;
    expect([await flagsInFile(finance), await flagsInFile(finance2)]).toEqual(['duplicateInvoice', '']);
  });
});

describe('the register', () => {
  test('adds up what was approved, by department and category', async ({
    company,
    employee,
    manager,
    hr,
    finance,
  }) => {
    const trip = await company.approvedTrip();
    const hotel = { category: 'hotel', amount: 1300, nights: 2, overReason: 'Trade fair week' };
    const claim = await employee.submitClaim([hotel, { amount: 96 }], { tripId: trip.id });
    await reduce(manager, claim, 0, 1000);
    const other = await hr.submitClaim([
      { amount: 10.05, currency: 'USD', fxRate: 7.1, category: 'transport' },
    ]);

    expect(await finance.get('/register?type=expense')).toMatchObject({
      count: 2,
      total: 1167.36,
      items: [{ amount: 71.36 }, { total: 1396, amount: 1096, flags: ['overStandard', 'reduced'] }],
      subtotals: {
        departments: [
          { name: 'Sales East 华东销售部', count: 1, total: 1096 },
          { name: 'Human Resources', count: 1, total: 71.36 },
        ],
        categories: [
          { category: 'hotel', total: 1000 },
          { category: 'meal', total: 96 },
          { category: 'transport', total: 71.36 },
        ],
      },
    });
    const { subtotals } = await finance.get('/register');
    expect(subtotals.types).toEqual({
      expense: { count: 2, total: 1167.36 },
      trip: { count: 1, total: 3000 },
    });
    const found = {
      'type=trip': [trip],
      'status=pending': [other, claim],
      [`employeeId=${hr.id}`]: [other],
      [`departmentId=${subtotals.departments[0].id}`]: [claim, trip],
      'costCentre=CC-400': [other],
      'flag=overStandard': [claim],
      'flag=reduced&status=pending&type=': [claim],
    };
    for (const [query, requests] of Object.entries(found))
      expect(await registerOf(finance, query), query).toEqual(numbersOf(requests));

    await finance.act(await finance.reload(claim), 'return', 'Start again');
    expect(await finance.get('/register?status=returned')).toMatchObject({ total: 1396 });
  });

  test('counts a claim on two cost centres once, and under each with its lines there', async ({
    company,
    employee,
    finance,
  }) => {
    await company.approvedTrip('employee', { costCentre: 'CC-100' });
    await employee.submitClaim([{ amount: 40 }, { amount: 25, date: '2027-03-20' }]);
    const under = (costCentre) => finance.get(`/register?type=expense&costCentre=${costCentre}`);
    expect([await under(''), await under('CC-100'), await under('CC-210')]).toMatchObject([
      { count: 1, total: 65, items: [{ amount: 65, costCentres: ['CC-100', 'CC-210'] }] },
      { count: 1, total: 40, items: [{ amount: 40 }] },
      { count: 1, total: 25, items: [{ amount: 25 }] },
    ]);
  });

  test('keeps the department of the submit, and leaves a cancelled trip out of the total', async ({
    company,
    employee,
    finance,
  }) => {
    const pending = await employee.submitTrip();
    await company.import(setting('department', { employee: 'HQ' }));
    const trip = await company.approveFully(pending);
    expect(await finance.get('/register')).toMatchObject({
      total: 3000,
      items: [{ department: 'Sales East 华东销售部' }],
    });
    await employee.act(trip, 'cancel', 'The fair is off');
    expect(await finance.get('/register')).toMatchObject({
      count: 1,
      total: 0,
      items: [{ total: 3000, amount: 0 }],
    });
  });

  test("takes days in the organisation's time zone", async ({ company, employee, finance }) => {
    await company.control.setClock('2027-04-15T15:30:00Z');
    const evening = await employee.submitClaim();
    await company.control.setClock('2027-04-15T16:00:00Z');
    const midnight = await employee.submitTrip();
    expect(await registerOf(finance, 'from=2027-04-15&to=2027-04-15')).toEqual([evening.number]);
    expect(await registerOf(finance, 'from=2027-04-16')).toEqual([midnight.number]);
    expect(outcome(await finance.call('GET', '/register?from=2027-04-16&to=2027-04-15'))).toBe('422 invalid');
  });

  test('finds a number, title, name, seller or invoice number, read before or after the submit', async ({
    server,
    employee,
    newcomer,
    finance,
  }) => {
    const receipt = await employee.receipt();
    await readAs(server, receipt, { seller: 'Café Éclair', invoiceNumber: 'INV-77A' });
    const early = await employee.submitClaim([{ receiptFileIds: [receipt] }], { title: '100% team lunch' });
    const late = await newcomer.submitClaim();
    await readAs(server, receiptOf(late), {
      seller: '杭州湖畔餐饮有限公司',
      invoiceNumber: '26332000000099887766',
    });
    const found = {
      [early.number.toLowerCase()]: [early],
      'LUNCH 100%': [early],
      '%': [early],
      'cafe eclair': [early],
      'inv-77a': [early],
      湖畔: [late],
      '９９８８７７６６': [late],
      'muller march': [late],
      '湖畔 eclair': [],
    };
    for (const [query, claims] of Object.entries(found))
      expect(await registerOf(finance, `q=${encodeURIComponent(query)}`), query).toEqual(numbersOf(claims));
  });

  test('pages, and downloads all that matches with its text kept as text', async ({
    company,
    employee,
    finance,
  }) => {
    const fields = await employee.tripFields();
    const trips = [];
    for (let count = 0; count < 22; count++) trips.unshift(await employee.submit('trip', fields));
    const claim = await approvedClaim(company, employee, [{}], { title: '=1+1' });
    const first = await finance.get('/register?type=trip');
    const second = await finance.get(`/register?type=trip&cursor=${first.nextCursor}`);
    expect(numbersOf([...first.items, ...second.items])).toEqual(numbersOf(trips));
    expect(second).toMatchObject({ count: 22, total: 66_000, nextCursor: null });

    expect(numbersOf(recordsOf(await finance.get('/register/file?type=trip&format=csv')))).toEqual(
      numbersOf(trips),
    );
    expect(recordsOf(await finance.get('/register/file?paid=false&format=csv'))).toMatchObject([
      {
        number: claim.number,
        title: "'=1+1",
        employeeCode: '0004',
        amount: '60.00',
        meal: '60.00',
        hotel: '',
        payment: 'waiting',
      },
    ]);
    const [{ rows }] = (await readXlsx(await finance.get('/register/file?type=expense'))).sheets;
    expect(rows.map((row) => row.slice(0, 4))).toEqual([
      ['number', 'type', 'status', 'title'],
      [claim.number, 'expense', 'approved', '=1+1'],
    ]);
    expect(recordsOf(await finance.get('/register/file?q=nothing&format=csv'))).toEqual([]);
  });
});
