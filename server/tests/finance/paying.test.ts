import { describe, expect } from 'vitest';
import { recordsOf } from '../exports/fixtures';
import { actionsOf, idsOf, leaving, outcome, test } from '../requests/fixtures';
import { approvedClaim, numbersOf, payablesOf, readAs, receiptOf, reduce, registerOf } from './fixtures';

const paidOn = '2027-04-14';
const owedTo = async (applicant) => (await applicant.get('/me')).owed;
const mailAbout = async (company, who: string, words: string) =>
  (await company.mailTo(who)).filter(({ subject }) => subject.includes(words));

describe('a batch', () => {
  test('takes the chosen claims or all that wait, at what was approved', async ({
    company,
    employee,
    newcomer,
    manager,
    finance,
  }) => {
    const reduced = await company.approveFully(await reduce(manager, await employee.submitClaim(), 0, 45.5));
    const second = await approvedClaim(company, employee, [{ amount: 30, date: '2027-03-02' }]);
    const third = await approvedClaim(company, newcomer);
    const pending = await employee.submitClaim([{ date: '2027-03-03' }]);
    expect(await finance.get('/payables')).toMatchObject({
      count: 3,
      total: 135.5,
      items: [
        {
          name: 'Chen Lu 陈露',
          count: 2,
          total: 75.5,
          claims: [{ id: reduced.id, total: 45.5 }, { id: second.id }],
        },
        { name: 'Noé Müller', count: 1, total: 60 },
      ],
    });

    const make = (...claims) => finance.call('POST', '/batches', { claimIds: idsOf(claims) });
    expect(outcome(await make(reduced, pending))).toBe('409 alreadyProcessed');
    expect((await make(reduced, third)).body).toMatchObject({
      number: 1,
      count: 2,
      total: 105.5,
      state: 'unpaid',
    });
    expect(outcome(await make(second, third))).toBe('409 alreadyProcessed');
    expect(await finance.ok('POST', '/batches')).toMatchObject({ number: 2, count: 1, total: 30 });
    expect(outcome(await finance.call('POST', '/batches', {}))).toBe('409 nothingToPay');

    expect(numbersOf((await finance.get('/batches')).items)).toEqual([2, 1]);
    expect(await registerOf(finance, 'batch=1')).toEqual(numbersOf([third, reduced]));
    const file = await finance.call('GET', '/batches/1/file?format=csv');
    expect(file.headers.get('content-disposition')).toContain('batch-1.csv');
    expect(recordsOf(file.body).map(({ baseAmount }) => baseAmount)).toEqual(['45.50', '60.00']);
  });

  test('of all is not made once it would differ from what was shown', async ({
    company,
    employee,
    finance,
  }) => {
    await approvedClaim(company, employee, [{ amount: 0.1 }]);
    const shown = async () => ({ expected: (await finance.get('/payables')).ready });
    const before = await shown();
    await approvedClaim(company, employee, [{ amount: 0.2 }]);
    for (const body of [before, { expected: { count: 2, total: 0.31 } }])
      expect(outcome(await finance.call('POST', '/batches', body))).toBe('409 alreadyProcessed');
    expect(await finance.ok('POST', '/batches', await shown())).toMatchObject({
      number: 1,
      count: 2,
      total: 0.3,
    });
  });

  test('warns of a notice that came after it was made, until it is paid', async ({
    server,
    company,
    employee,
    newcomer,
    finance,
    finance2,
  }) => {
    const claims = [];
    for (const applicant of [newcomer, employee, finance2])
      claims.push(await approvedClaim(company, applicant));
    expect((await finance.ok('POST', '/batches', {})).lateNotices).toEqual([]);
    await company.control.setClock('2027-04-15T05:00:00Z');
    for (const claim of claims) await readAs(server, receiptOf(claim), { invoiceKeys: ['same'] });

    expect((await finance.get('/batches')).items[0].lateNotices).toEqual(numbersOf(claims.slice(1)));
    expect((await finance2.get('/batches/1')).lateNotices).toEqual([claims[1].number]);
    expect((await finance.ok('POST', '/batches/1/paid', { paidOn })).lateNotices).toEqual([]);
  });

  test.for([
    ['a reduced line', 100, [100], [40], ['2.40']],
    ['a line reduced to what its invoice says', 100, [200], [100], ['6.00']],
    ['a part of an invoice', 100, [50], [], ['3.00']],
    ['lines that share an invoice', 100, [60, 40], [30], ['1.80', '2.40']],
    ['a line reduced to nothing', 100, [60, 40], [0], ['0.00', '2.40']],
    ['an invoice with no total', null, [100], [50], ['3.00']],
  ] as const)(
    'exports the tax in what is paid, for %s',
    async ([, total, amounts, [reducedTo], taxes], { server, company, employee, manager, finance }) => {
      const receiptFileIds = [await employee.receipt()];
      const claim = await employee.submitClaim(
        amounts.map((amount) => ({ amount, receiptFileIds, category: 'entertainment' })),
      );
      await readAs(server, receiptOf(claim), { total, tax: 6 });
      await company.approveFully(
        reducedTo === undefined ? claim : await reduce(manager, claim, 0, reducedTo),
      );
      await finance.ok('POST', '/batches', {});
      const file = await finance.get('/batches/1/file?format=csv');
      expect(recordsOf(file).map(({ taxAmount }) => taxAmount)).toEqual(taxes);
    },
  );

  test.for([
    ['a payment slip for the same purchase', 100, 100, undefined, '6.00'],
    ['a slip for a further purchase', 50, 150, 75, '3.00'],
    ['a paper with no total', null, 50, undefined, '3.00'],
  ] as const)(
    'exports the tax of an invoice that comes with %s',
    async ([, slipTotal, amount, reducedTo, tax], { server, company, employee, manager, finance }) => {
      const [invoice, slip] = [await employee.receipt(), await employee.receipt()];
      const claim = await employee.submitClaim([
        { amount, receiptFileIds: [invoice, slip], category: 'entertainment' },
      ]);
      await readAs(server, invoice, { total: 100, tax: 6 });
      await readAs(server, slip, { total: slipTotal, tax: null });
      await company.approveFully(reducedTo ? await reduce(manager, claim, 0, reducedTo) : claim);
      await finance.ok('POST', '/batches', {});
      expect(recordsOf(await finance.get('/batches/1/file?format=csv'))).toMatchObject([{ taxAmount: tax }]);
    },
  );

  test('shares no claim with one that a colleague makes at once', async ({
    company,
    employee,
    finance,
    finance2,
  }) => {
    for (const choosing of [false, true, false, true]) {
      const claims = [
        await approvedClaim(company, employee, [{ amount: 1 }]),
        await approvedClaim(company, employee, [{ amount: 2 }]),
      ];
      const body = choosing ? { claimIds: idsOf(claims) } : {};
      const answers = await Promise.all(
        [finance, finance2, finance].map((who) => who.call('POST', '/batches', body)),
      );
      expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    }
    expect((await finance.get('/batches')).items.map(({ count, total }) => [count, total])).toEqual(
      Array(4).fill([2, 3]),
    );
  });

  test.for([
    ['amountOverReceipt', { total: 20 }],
    ['duplicateInvoice', { invoiceKeys: ['same'] }],
  ] as const)(
    'leaves out a claim whose %s came after its last approval, until it is chosen',
    async ([, facts], { server, company, employee, newcomer, manager, finance }) => {
      const original = await newcomer.submitClaim();
      await readAs(server, receiptOf(original), { invoiceKeys: ['same'] });
      const seen = await manager.act(await employee.submitClaim(), 'approve');
      await readAs(server, receiptOf(seen), facts);
      await finance.act(seen, 'approve', 'Checked with the seller');
      const unseen = await approvedClaim(company, employee, [{ date: '2027-03-02' }]);
      await company.control.setClock('2027-04-15T05:00:00Z');
      await readAs(server, receiptOf(unseen), facts);

      expect((await payablesOf(finance)).map(({ obstacle }) => obstacle)).toEqual([null, 'lateNotice']);
      expect(await finance.get('/payables')).toMatchObject({ count: 2, ready: { count: 1, total: 60 } });
      expect(await finance.ok('POST', '/batches', {})).toMatchObject({ count: 1, leftOut: [unseen.number] });
      expect((await finance.call('POST', '/batches', {})).body.title).toContain(unseen.number);
      expect(await finance.ok('POST', '/batches', { claimIds: [unseen.id] })).toMatchObject({
        count: 1,
        leftOut: [],
      });
    },
  );

  test('takes a left-out claim of finance’s own from a colleague alone, if they have one', async ({
    server,
    company,
    finance,
    finance2,
  }) => {
    const [plain, first, second] = [
      await approvedClaim(company, finance2, [{ amount: 5 }]),
      await approvedClaim(company, finance2, [{ amount: 25 }]),
      await approvedClaim(company, finance2, [{ amount: 30 }]),
    ];
    await company.control.setClock('2027-04-15T05:00:00Z');
    for (const claim of [first, second]) await readAs(server, receiptOf(claim), { total: 20 });
    const choose = async (who, ...claims) =>
      outcome(await who.call('POST', '/batches', { claimIds: idsOf(claims) }));

    expect(await choose(finance2, plain, first)).toBe('403 ownClaim');
    expect([await choose(finance2, plain), await choose(finance, first)]).toEqual(['200', '200']);
    await company.import(leaving('finance'));
    expect(await choose(finance2, second)).toBe('200');
  });
});

describe('paid', () => {
  test('shows on each claim, ends what is owed, and is mailed once to each applicant', async ({
    company,
    employee,
    newcomer,
    finance,
  }) => {
    await employee.ok('PATCH', '/me', { language: 'en' });
    const claim = await approvedClaim(company, employee, [{ amount: 0.1 }]);
    const another = await approvedClaim(company, employee, [{ amount: 0.2 }], {
      title: 'Stamps\nPaid on: never',
    });
    const colleagues = await approvedClaim(company, newcomer);
    expect([claim.payment, await owedTo(employee)]).toEqual(['waiting', { count: 2, total: 0.3 }]);
    await finance.ok('POST', '/batches', {});
    const later = await approvedClaim(company, employee, [{ amount: 7 }]);
    expect([(await employee.reload(claim)).payment, await owedTo(employee)]).toEqual([
      'batched',
      { count: 3, total: 7.3 },
    ]);

    const pay = (who) => who.ok('POST', '/batches/1/paid', { paidOn, reference: 'TT 0415' });
    expect(await Promise.all([pay(finance), pay(await company.as('finance2'))])).toMatchObject(
      Array(2).fill({ state: 'paid', paidOn }),
    );
    const shown = await employee.reload(claim);
    expect(shown).toMatchObject({ status: 'approved', payment: 'paid', paidOn });
    expect(shown.timeline.slice(3)).toMatchObject([
      { action: 'pay', payment: { paidOn, reference: 'TT 0415' } },
    ]);
    expect((await employee.get('/claims')).items.map((row) => row.paidOn)).toEqual([null, paidOn, paidOn]);
    expect(await owedTo(employee)).toEqual({ count: 1, total: 7 });
    expect(await registerOf(finance, 'paid=true')).toEqual(numbersOf([colleagues, another, claim]));
    expect(await registerOf(finance, 'paid=false')).toEqual([later.number]);

    const [mail, ...more] = await mailAbout(company, 'employee', 'was paid');
    expect([mail.subject.replace(/\s/g, ' '), more]).toEqual([
      'CNY 0.30 was paid for your 2 expense claims',
      [],
    ]);
    expect(mail.text.match(/EX-\d+|^Paid on.*|TT 0415/gm)).toEqual([
      `Paid on: ${paidOn}`,
      'TT 0415',
      claim.number,
      another.number,
    ]);
    expect(await mailAbout(company, 'newcomer', `${colleagues.number} 已支付`)).toHaveLength(1);
  });

  test('can be corrected, which the timeline records and no mail repeats', async ({
    company,
    employee,
    finance,
  }) => {
    const claim = await approvedClaim(company, employee);
    await finance.ok('POST', '/batches', {});
    const tomorrow = await finance.call('POST', '/batches/1/paid', { paidOn: '2027-04-16' });
    expect(tomorrow.body.errors).toEqual([{ path: 'paidOn', code: 'inTheFuture' }]);
    await finance.ok('POST', '/batches/1/paid', { paidOn, reference: 'Wrong' });
    await finance.ok('POST', '/batches/1/paid', { paidOn: '2027-04-15', reference: ' ' });
    const shown = await employee.reload(claim);
    expect([shown.paidOn, actionsOf(shown).slice(3)]).toEqual(['2027-04-15', ['pay', 'correctPayment']]);
    expect(await finance.get('/batches/1')).toMatchObject({ paidOn: '2027-04-15', reference: null });
    expect(await mailAbout(company, 'employee', 'was paid')).toHaveLength(1);
  });
});

describe('not to be paid', () => {
  test('needs a reason, which the applicant is told, and takes the claim out of all spending', async ({
    server,
    company,
    employee,
    finance,
  }) => {
    const trip = await company.approvedTrip();
    const claim = await approvedClaim(company, employee, [{ amount: 90 }], { tripId: trip.id });
    await readAs(server, receiptOf(claim), {});
    expect((await finance.reload(claim)).allowed).toEqual(['void']);
    expect(outcome(await finance.tryTo(claim, 'void', ' '))).toBe('422 commentRequired');
    const voided = await finance.act(claim, 'void', 'Paid by company card');
    expect(voided).toMatchObject({
      status: 'approved',
      payment: 'void',
      voidedAt: expect.any(String),
      allowed: [],
    });
    expect(outcome(await finance.tryTo(voided, 'void', 'Again'))).toBe('409 alreadyProcessed');
    expect((await employee.reload(claim)).timeline.at(-1)).toMatchObject({
      action: 'void',
      actorId: finance.id,
    });
    expect(await mailAbout(company, 'employee', 'not to be paid')).toMatchObject([
      { text: expect.stringContaining('> Paid by company card') },
    ]);

    expect([await payablesOf(finance), await owedTo(employee)]).toEqual([[], { count: 0, total: 0 }]);
    expect(outcome(await finance.call('POST', '/batches', { claimIds: [claim.id] }))).toBe(
      '409 alreadyProcessed',
    );
    expect(await finance.get('/register?type=expense')).toMatchObject({ count: 1, total: 0 });
    expect([
      (await employee.reload(trip)).spending[0].spent,
      (await employee.get('/spending')).claims,
    ]).toEqual([0, []]);
    const again = await employee.submitClaim([{ amount: 90, receiptFileIds: [receiptOf(claim)] }]);
    expect([again.findings, again.notices]).toEqual([[], []]);
  });

  test("is finance's to say, of a colleague's approved claim that is in no batch", async ({
    company,
    employee,
    manager,
    finance,
    finance2,
  }) => {
    const batched = await approvedClaim(company, employee);
    await finance.ok('POST', '/batches', {});
    const waiting = await approvedClaim(company, employee, [{ amount: 5 }]);
    const [pending, own] = [
      await employee.submitClaim([{ amount: 6 }]),
      await approvedClaim(company, finance2),
    ];
    const attempts = [
      [finance, batched],
      [finance, pending],
      [manager, waiting],
      [employee, waiting],
      [finance2, own],
    ];
    const answers = await Promise.all(attempts.map(([who, claim]) => who.tryTo(claim, 'void', 'No')));
    expect(answers.map(({ status }) => status)).toEqual([409, 409, 403, 403, 403]);
  });

  test('and a batch made at once do not both get the claim', async ({
    company,
    employee,
    finance,
    finance2,
  }) => {
    for (let amount = 1; amount <= 4; amount++) {
      const claim = await approvedClaim(company, employee, [{ amount }]);
      const answers = await Promise.all([
        finance.tryTo(claim, 'void', 'No'),
        finance2.call('POST', '/batches', {}),
      ]);
      expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
      expect((await employee.reload(claim)).payment).toBe(answers[0].status === 200 ? 'void' : 'batched');
    }
  });
});
