import type { LeaveFields } from '@expense-approval/core/contracts/fields';
import { asRecounted, reviewLeave } from '@expense-approval/core/rules/leave';
import { selectOwnFiles } from '../../../storage/requests/receipts';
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

  async review(leave, { scope, employeeId, requestId, reference, today }) {
    const [ledger, files] = await Promise.all([
      leaveLedger(scope, employeeId),
      leave.attachmentId ? selectOwnFiles(scope, { employeeId, fileIds: [leave.attachmentId] }) : [],
    ]);
    return { files, ...reviewLeave(leave, { requestId, reference, today, ledger }) };
  },

  refresh: async (assessment, { round, timeline }) => asRecounted(assessment, round, timeline),

  present: (leave, detail) => ({
    ...detail,
    ...leave,
    type: 'leave',
    replacesId: leave.replacesId ?? null,
    days: detail.total,
  }),
};
