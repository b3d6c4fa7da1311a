import { expect, test } from 'vitest';
import { actions, statuses } from '../../src/contracts/vocabulary';
import { advance, allowedFor, commentErrors, isEditable } from '../../src/rules/approval/status';

test('there are six moves, and approved, rejected and withdrawn are final', () => {
  const moves = statuses.flatMap((status) =>
    actions.flatMap((action) => {
      const next = advance({ status, currentStep: 1 }, action, 1);
      return next ? `${status} ${action} ${next.status}` : [];
    }),
  );
  expect(moves.sort()).toEqual([
    'draft submit pending',
    'pending approve approved',
    'pending reject rejected',
    'pending return returned',
    'pending withdraw withdrawn',
    'returned submit pending',
  ]);
});

test('between steps a request stays pending and its step goes up by 1', () => {
  expect([1, 2, 3].map((currentStep) => advance({ status: 'pending', currentStep }, 'approve', 3))).toEqual([
    { status: 'pending', currentStep: 2 },
    { status: 'pending', currentStep: 3 },
    { status: 'approved', currentStep: 3 },
  ]);
});

test('a resubmit restarts at step 1', () => {
  expect(advance({ status: 'returned', currentStep: 3 }, 'submit', 3)).toEqual({
    status: 'pending',
    currentStep: 1,
  });
});

test('a request cannot be withdrawn once an approver has acted', () => {
  expect(advance({ status: 'pending', currentStep: 2 }, 'withdraw', 3)).toBeNull();
  expect(allowedFor('applicant', { status: 'pending', currentStep: 2 })).toEqual([]);
});

test('only drafts and returned requests can be edited, and only drafts deleted', () => {
  expect(statuses.filter(isEditable)).toEqual(['draft', 'returned']);
  const offered = statuses.map((status) => [status, allowedFor('applicant', { status, currentStep: 1 })]);
  expect(Object.fromEntries(offered)).toEqual({
    draft: ['edit', 'submit', 'delete'],
    pending: ['withdraw'],
    returned: ['edit', 'submit', 'dismiss'],
    approved: [],
    rejected: [],
    withdrawn: [],
  });
});

test("only the open step's approver decides", () => {
  const open = { status: 'pending', currentStep: 1 } as const;
  expect(allowedFor('currentApprover', open)).toEqual(['approve', 'reject', 'return']);
  expect(allowedFor('reader', open)).toEqual([]);
});

test.each([undefined, null, '', ' \u3000\n'])('reject and return need a comment, and %j is none', (blank) => {
  expect(actions.filter((action) => commentErrors(action, blank).length > 0)).toEqual(['reject', 'return']);
  expect(commentErrors('reject', '否')).toEqual([]);
});
