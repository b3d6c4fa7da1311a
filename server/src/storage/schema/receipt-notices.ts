import type { Notice, ReceiptNoticeKind } from '@expense-approval/core/contracts/assessment';
import { foreignKey, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { document, moment } from '../columns';
import { rounds } from './requests';

/** The notices about each round's receipts. They are apart from the round, since a reading may come after the submit. */
export const receiptNotices = pgTable(
  'receipt_notices',
  {
    requestId: uuid().notNull(),
    round: integer().notNull(),
    kind: text().$type<ReceiptNoticeKind>().notNull(),
    /** Tells notices of one kind apart, and orders them: the other claim's number, or else the first line's. */
    subject: text().notNull(),
    notice: document<Notice>().notNull(),
    /** A `duplicateInvoice` applies while this round of the other claim is pending or approved. */
    otherId: uuid(),
    otherRound: integer(),
    /** When it first applied. */
    since: moment().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'receipt_notices_key',
      columns: [table.requestId, table.round, table.kind, table.subject],
    }),
    foreignKey({
      name: 'receipt_notices_round',
      columns: [table.requestId, table.round],
      foreignColumns: [rounds.requestId, rounds.round],
    }),
  ],
);
