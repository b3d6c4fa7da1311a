/** The embedded database runs one transaction at a time, so only PostgreSQL can show a race. */
import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { atOnce } from '../support/at-once';
import { codes } from '../support/sample-company';
import { actionsOf, flagsOf, inboxOf, outcome, setting, test } from './fixtures';

const submitting = (who, drafts) => drafts.map((draft) => () => who.tryTo(draft, 'submit'));

describe.runIf(process.env.TEST_DATABASE_URL)('at the same instant', () => {
  async function twoClaimsOnOneTrip(company, employee, overReason) {
    const { id: tripId } = await company.approvedTrip();
    const draft = async (date) =>
      employee.save('expense', await employee.claimFields([{ amount: 200, date, overReason }], { tripId }));
    return submitting(employee, [await draft('2027-03-01'), await draft('2027-03-02')]);
  }

  test('two claims on one trip cannot both pass with no reason', async ({ server, company, employee }) => {
    const answers = await atOnce(server, ...(await twoClaimsOnOneTrip(company, employee, null)));
    expect(answers.map(outcome)).toEqual(['200', '422 reasonRequired']);
  });

  const orders = [
    'change cancel claim',
    'change claim cancel',
    'cancel change claim',
    'cancel claim change',
    'claim change cancel',
    'claim cancel change',
  ];
  for (const order of orders) {
    test(`${order} on one trip count nothing twice`, async ({ server, company, employee }) => {
      const trip = await company.approvedTrip();
      const change = await employee.save(
        'trip',
        await employee.tripFields({ endDate: '2027-03-04', replacesId: trip.id }),
      );
      const claim = await employee.save(
        'expense',
        await employee.claimFields([{ overReason: 'Paid ahead' }], { tripId: trip.id }),
      );
      const calls = {
        change: () => employee.tryTo(change, 'submit'),
        cancel: () => employee.tryTo(trip, 'cancel', 'Called off'),
        claim: () => employee.tryTo(claim, 'submit'),
      };
      const names = order.split(' ');
      const answers = await atOnce(server, ...names.map((name) => calls[name]));
      const answerTo = (name) => answers[names.indexOf(name)];
      const isCancelled = names[0] === 'cancel';
      expect(['cancel', 'change'].map((name) => answerTo(name).status)).toEqual(
        isCancelled ? [200, 422] : [409, 200],
      );
      expect(flagsOf(answerTo('claim').body)).toEqual([isCancelled]);

      const current = isCancelled ? trip : await company.approveFully(answerTo('change').body);
      expect((await employee.get('/spending')).trips).toMatchObject([{ id: current.id }]);
      expect((await employee.reload(current)).spending).toMatchObject([{ spent: 60 }]);
    });
  }

  for (const first of ['approval', 'claim']) {
    test(`a claim counts once in a change that is being approved, ${first} first`, async ({
      server,
      company,
      employee,
      manager,
      finance,
    }) => {
      const trip = await company.approvedTrip();
      const moved = { startDate: '2027-06-01', endDate: '2027-06-03', replacesId: trip.id };
      const change = await manager.act(await employee.submitTrip(moved), 'approve');
      const claim = await employee.save('expense', await employee.claimFields([{}], { tripId: trip.id }));
      const calls = [() => finance.tryTo(change, 'approve'), () => employee.tryTo(claim, 'submit')];
      const answers = await atOnce(server, ...(first === 'claim' ? calls.reverse() : calls));
      expect(answers.map(outcome)).toEqual(['200', '200']);
      expect((await employee.reload(change)).spending).toMatchObject([{ spent: 60 }]);
      expect((await employee.reload(trip)).spending).toEqual([]);
    });
  }

  test('only one of two changes becomes pending', async ({ server, company, employee }) => {
    const fields = await employee.tripFields({ replacesId: (await company.approvedTrip()).id });
    const drafts = [await employee.save('trip', fields), await employee.save('trip', fields)];
    expect((await atOnce(server, ...submitting(employee, drafts))).map(outcome)).toEqual([
      '200',
      '422 invalid',
    ]);
  });

  test('two claims on one trip cannot both pass unflagged', async ({ server, company, employee }) => {
    const answers = await atOnce(server, ...(await twoClaimsOnOneTrip(company, employee, 'With a client')));
    expect(answers.map(({ body }) => flagsOf(body))).toEqual([[false], [true]]);
  });

  test.for([
    ['overdraw a balance', { start: '2027-07-05', end: '2027-07-08' }, '422 insufficientBalance'],
    ['overlap', { start: '2027-03-18', end: '2027-03-19' }, '422 overlap'],
  ])('two leave requests cannot %s', async ([, second, refusal], { server, employee }) => {
    const draft = async (dates) => employee.save('leave', await employee.leaveFields(dates));
    const drafts = [await draft({ end: '2027-03-18' }), await draft(second)];
    expect((await atOnce(server, ...submitting(employee, drafts))).map(outcome)).toEqual(['200', refusal]);
  });

  test('of two finance approvers, one decides', async ({ server, employee, manager, finance, finance2 }) => {
    const trip = await manager.act(await employee.submitTrip(), 'approve');
    const answers = await atOnce(
      server,
      () => finance.tryTo(trip, 'approve'),
      () => finance2.tryTo(trip, 'reject', 'No'),
    );
    expect(answers.map(outcome)).toEqual(['200', '409 alreadyProcessed']);
    expect(actionsOf(await employee.reload(trip))).toEqual(['submit', 'approve', 'approve']);
  });

  test.for([
    ['approve', 'withdraw'],
    ['withdraw', 'approve'],
  ])('%s shuts out %s', async (order, { server, employee, manager, finance }) => {
    const trip = await employee.submitTrip();
    const calls = order.map(
      (action) => () => (action === 'approve' ? manager : employee).tryTo(trip, action),
    );
    expect((await atOnce(server, ...calls)).map(outcome)).toEqual(['200', '409 alreadyProcessed']);
    expect(actionsOf(await employee.reload(trip))).toEqual(['submit', order[0]]);
    expect(await inboxOf(finance)).toEqual(order[0] === 'approve' ? [trip.id] : []);
  });

  test('of two edits of one draft, one is told that it changed', async ({ server, employee }) => {
    const { id } = await employee.save('trip', {});
    const edit = (purpose) => () => employee.call('PUT', `/trips/${id}`, { purpose, version: 1 });
    expect((await atOnce(server, edit('Phone'), edit('Laptop'))).map(outcome)).toEqual([
      '200',
      '409 draftChanged',
    ]);
  });

  test('a retry waits for the call that it repeats, and gets its answer', async ({
    server,
    employee,
    manager,
  }) => {
    const trip = await employee.submitTrip();
    const key = { 'idempotency-key': randomUUID() };
    const approve = () => manager.tryTo(trip, 'approve', null, key);
    const [first, retry] = await atOnce(server, approve, approve);
    expect([retry.status, retry.body]).toEqual([200, first.body]);
  });

  describe('as an import that gives the applicant a new manager', () => {
    const importing = (company) => () => company.import(setting('manager', { employee: codes.hr }));

    test('an approval that came first stands', async ({ server, company, employee, manager, hr }) => {
      const trip = await employee.submitTrip();
      const [answer] = await atOnce(server, () => manager.tryTo(trip, 'approve'), importing(company));
      expect([outcome(answer), await inboxOf(hr)]).toEqual(['200', []]);
      expect(actionsOf(await employee.reload(trip))).toEqual(['submit', 'approve']);
    });

    test('an approval that came second is refused', async ({ server, company, employee, manager, hr }) => {
      const trip = await employee.submitTrip();
      const [, answer] = await atOnce(server, importing(company), () => manager.tryTo(trip, 'approve'));
      expect([outcome(answer), await inboxOf(hr)]).toEqual(['404 notFound', [trip.id]]);
    });

    test.for(['first', 'second'])(
      'a submit that came %s reaches the new manager',
      async (place, { server, company, employee, manager, hr }) => {
        const waiting = await employee.submitTrip();
        const draft = await employee.save('trip', await employee.tripFields());
        const calls = [...submitting(employee, [draft]), importing(company)];
        await atOnce(server, ...(place === 'first' ? calls : calls.reverse()));
        expect([new Set(await inboxOf(hr)), await inboxOf(manager)]).toEqual([
          new Set([waiting.id, draft.id]),
          [],
        ]);
      },
    );
  });
});
