import type { LeaveFields } from '@expense-approval/core/contracts/fields';
import { asRecounted, reviewLeave } from '@expense-approval/core/rules/leave';
import { leaveLedger } from '../review/counted';
import { type RequestKind, namesOf } from './kind';

export const leaveKind: RequestKind<LeaveFields> = {
  summarize: ({ reason, leaveTypeId, start, end, replacesId }, { leaveTypes }) => ({
    title: reason,
    leaveTypeId,
    replacesId,
    startDate: start,
    endDate: end,
    words: namesOf(leaveTypes, leaveTypeId),
  }),

  review: async (leave, { scope, employeeId, requestId, reference, today }) =>
    reviewLeave(leave, { requestId, reference, today, ledger: await leaveLedger(scope, employeeId) }),

  refresh: async (assessment, { round, timeline }) => asRecounted(assessment, round, timeline),

  present: (leave, detail) => ({
    ...detail,
    ...leave,
    type: 'leave',
    replacesId: leave.replacesId ?? null,
    days: detail.total,
  }),
};
