import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { ApproverPool, Chain } from '../../src/contracts/route';
import { approverRoles } from '../../src/contracts/vocabulary';
import {
  afterApproval,
  missingRole,
  planRoute as plan,
  staffSteps,
  withoutEarlierApprovers,
} from '../../src/rules/approval/route';
import { seeded } from '../sample';

const people = (ids: string[]) => ids.map((id) => ({ id, name: id }));

/** Each person's department head, then their managers, nearest first. */
const above = {
  employee: ['head', 'manager', 'head', 'ceo'],
  head: ['head', 'ceo'],
  finance: ['finance', 'ceo'],
  finance2: ['finance', 'finance', 'ceo'],
  admin: ['ceo', 'ceo'],
  ceo: ['ceo'],
};

function pool(applicantId: string, left: string[] = []): ApproverPool {
  const active = (ids: string[]) => people(ids.filter((id) => !left.includes(id)));
  const [head, ...managers] = above[applicantId];
  return {
    applicantId,
    hasManager: managers.length > 0,
    byRole: {
      manager: active(managers.slice(0, 1)),
      deptHead: active([head, 'ceo']).slice(0, 1),
      finance: active(['finance', 'finance2']),
      hr: active(['hr']),
      executive: active(['ceo']),
    },
    managersAbove: active(managers),
    admins: active(['admin']),
  };
}

const step = (approverRole, amountOver = null) => ({ approverRole, amountOver });
const chains: Record<string, Chain> = {
  trip: [step('manager'), step('deptHead', 10_000), step('finance')],
  claim: [step('manager'), step('deptHead', 5000), step('finance')],
  leave: [step('manager'), step('hr', 5)],
};

/** A stand-in's step is in brackets. */
const worded = (steps) =>
  steps
    .map(({ approvers, standIn }) => {
      const names = approvers.map(({ id }) => id).join(' or ');
      return standIn ? `(${names})` : names;
    })
    .join(' → ');
const planRoute = (chain, total, everyone, type: any = chain === chains.claim ? 'expense' : 'trip') =>
  plan(chain, total, everyone, type);
const routeOf = (...args: Parameters<typeof planRoute>) => worded(planRoute(...args).steps);

test.each([
  ['employee', 'trip', 9999.99, 'manager → finance or finance2'],
  ['employee', 'trip', 10_000, 'manager → head → finance or finance2'],
  ['head', 'trip', 20_000, 'ceo → finance or finance2'],
  ['finance', 'claim', 100, 'ceo → finance2'],
  ['finance2', 'claim', 100, 'finance → (ceo)'],
  ['finance2', 'trip', 100, 'finance → finance'],
  ['finance2', 'claim', 5000, 'finance → finance → (ceo)'],
  ['ceo', 'trip', 100, 'finance or finance2'],
  ['ceo', 'leave', 1, '(admin)'],
  ['ceo', 'leave', 5, 'hr'],
  ['employee', 'leave', 4.5, 'manager'],
  ['employee', 'leave', 5, 'manager → hr'],
])("%s's %s of %d goes to %s", (applicant, type, total, route) => {
  expect(routeOf(chains[type], total, pool(applicant))).toBe(route);
});

test('skipped steps are kept, each with its reason and place', () => {
  expect(planRoute(chains.trip, 100, pool('ceo')).skipped).toMatchObject([
    { role: 'manager', reason: 'noManager', beforeStep: 1 },
    { role: 'deptHead', reason: 'belowThreshold', amountOver: 10_000, beforeStep: 1 },
  ]);
  expect(planRoute(chains.trip, 20_000, pool('head')).skipped).toMatchObject([
    { role: 'deptHead', reason: 'applicant', beforeStep: 2 },
  ]);
});

describe('a stand-in', () => {
  test('takes the step of a manager who has left, rather than the step being skipped', () => {
    expect(routeOf(chains.trip, 100, pool('employee', ['manager']))).toBe('(head) → finance or finance2');
  });

  test('is the nearest manager above who is on no other step', () => {
    expect(routeOf(chains.trip, 10_000, pool('employee', ['manager']))).toBe(
      '(ceo) → head → finance or finance2',
    );
  });

  test('is a different manager for each empty step', () => {
    expect(routeOf(chains.trip, 100, pool('employee', ['manager', 'finance', 'finance2']))).toBe(
      '(head) → (ceo)',
    );
  });

  test('takes a last step that held only the applicant', () => {
    expect(routeOf(chains.claim, 100, pool('finance', ['finance2']))).toBe('ceo → (admin)');
  });

  test('takes a request to which no step applies, or that has no chain', () => {
    expect(routeOf([step('finance', 1000)], 100, pool('employee'))).toBe('(manager)');
    expect(routeOf([], 100, pool('employee'))).toBe('(manager)');
  });

  test('is, with no manager or admin left, an approver of the chain, even of a skipped step', () => {
    expect(routeOf(chains.leave, 1, pool('ceo', ['admin']))).toBe('(hr)');
  });

  test('is never the applicant, even one who is the admin', () => {
    expect(routeOf(chains.leave, 1, pool('admin', ['ceo']))).toBe('(hr)');
  });

  test('that cannot be found stops the submit, naming the role', () => {
    expect(missingRole(planRoute(chains.leave, 1, pool('ceo', ['admin', 'hr'])))).toBe('manager');
    expect(missingRole(planRoute(chains.leave, 5, pool('ceo', ['admin', 'hr'])))).toBe('hr');
    expect(missingRole(planRoute(chains.leave, 5, pool('ceo')))).toBeUndefined();
  });
});

test('who approved an earlier step is left out of a later one, unless they are its only approver', () => {
  const finance = { role: 'finance' as const, approvers: people(['a', 'b']), standIn: false };
  expect(withoutEarlierApprovers(finance, ['a']).approvers).toEqual(people(['b']));
  expect(withoutEarlierApprovers({ ...finance, approvers: people(['a']) }, ['a']).approvers).toEqual(
    people(['a']),
  );
  const underFinance = pool('employee');
  underFinance.byRole.manager = people(['finance']);
  expect(routeOf(chains.trip, 100, underFinance)).toBe('finance → finance2');
});

test('a change of people restaffs the open steps and leaves the approved ones', () => {
  const done = planRoute(chains.trip, 100, pool('employee')).steps.slice(0, 1);
  const restaffed = (left: string[]) =>
    worded(
      staffSteps(
        done,
        ['finance'],
        { type: 'trip', chainRoles: ['manager', 'finance'] },
        pool('employee', left),
      ),
    );
  expect(restaffed(['manager', 'finance'])).toBe('manager → finance2');
  expect(restaffed(['finance', 'finance2'])).toBe('manager → (head)');
});

describe('one person, one tap', () => {
  const approving = (type, roles: string[], everyone: ApproverPool, approverId: string) => {
    const route = planRoute(
      roles.map((role) => step(role)),
      1,
      everyone,
      type,
    );
    const { passed, next } = afterApproval({ ...route, type, approvedBy: people([approverId]) }, everyone);
    return [passed.length, next && worded([next])];
  };

  test('passes the following steps that only that person holds, but never finance', () => {
    expect(
      approving('trip', ['manager', 'deptHead', 'finance'], pool('finance2', ['finance2']), 'finance'),
    ).toEqual([1, 'finance']);
    expect(approving('trip', ['manager', 'deptHead', 'executive'], pool('admin'), 'ceo')).toEqual([
      2,
      undefined,
    ]);
  });

  test('stops at a step of somebody else, although a later one is theirs', () => {
    expect(approving('leave', ['manager', 'hr', 'executive'], pool('admin'), 'ceo')).toEqual([0, 'hr']);
  });

  test('leaves the last step of a claim to a second person, if there is one', () => {
    expect(approving('expense', ['manager', 'executive'], pool('head'), 'ceo')).toEqual([0, '(admin)']);
    expect(approving('expense', ['manager', 'executive'], pool('admin'), 'ceo')).toEqual([1, undefined]);
  });

  test('goes by who really approved: after a cover, the last step is its own holder’s again', () => {
    expect(approving('expense', ['manager', 'finance'], pool('finance2'), 'ceo')).toEqual([0, 'finance']);
  });
});

describe('in any organisation', () => {
  const some = (maxLength: number) => fc.shuffledSubarray(people(['me', 'a', 'b', 'c', 'd']), { maxLength });
  const anyPool = fc
    .record({
      applicantId: fc.constant('me'),
      hasManager: fc.boolean(),
      byRole: fc.record({
        manager: some(1),
        deptHead: some(1),
        finance: some(3),
        hr: some(2),
        executive: some(2),
      }),
      managersAbove: some(3),
      admins: some(2),
    })
    .filter(({ hasManager, byRole }) => hasManager || byRole.manager.length === 0);
  const anyChain = fc.array(
    fc.record({ approverRole: fc.constantFrom(...approverRoles), amountOver: fc.constantFrom(null, 2, 4) }),
    { maxLength: 5 },
  );
  const always = (holds: (route, chain: Chain, everyone: ApproverPool, total: number) => void) =>
    fc.assert(
      fc.property(anyChain, fc.integer({ min: 1, max: 5 }), anyPool, (chain, total, everyone) => {
        holds(planRoute(chain, total, everyone), chain, everyone, total);
      }),
      { ...seeded, numRuns: 3000 },
    );

  test('nobody approves their own request, at submit or after a change of people', () => {
    always((route, _, everyone) => {
      const restaffed = staffSteps([], approverRoles, { ...route, type: 'expense' }, everyone);
      expect(worded([...route.steps, ...restaffed])).not.toContain('me');
    });
  });

  test('no route is empty, and a submit is refused only when nobody at all could stand in', () => {
    always((route, chain, { admins, byRole }) => {
      expect(route.steps).not.toEqual([]);
      const fallback = [...admins, ...chain.flatMap(({ approverRole }) => byRole[approverRole])];
      if (missingRole(route)) expect(fallback.filter(({ id }) => id !== 'me')).toEqual([]);
      else expect(route.steps.filter(({ approvers }) => approvers.length === 0)).toEqual([]);
    });
  });

  test('every step that applies and has someone else on it stays on the route, in order', () => {
    always((route, chain, { byRole }, total) => {
      const staffed = chain
        .filter(({ amountOver }) => (amountOver ?? 0) <= total)
        .map(({ approverRole }) => approverRole)
        .filter((role) => byRole[role].some(({ id }) => id !== 'me'));
      expect(route.steps.filter(({ standIn }) => !standIn).map(({ role }) => role)).toEqual(staffed);
    });
  });
});
