import type { Notice } from '@expense-approval/core/contracts/assessment';
import type { ReceiptFacts } from '@expense-approval/core/contracts/readings';
import { date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { document, exact, moment } from '../columns';
import { orgReference } from './organisation';

/**
 * Who made a batch. `migrated` ones are from before this table. `recovered` ones were made after the backup that
 * the store was restored from, and hold only those of their claims that the backup had.
 */
export type BatchOrigin = 'command' | 'app' | 'migrated' | 'recovered';

export const batches = pgTable(
  'batches',
  {
    orgId: orgReference(),
    number: integer().notNull(),
    origin: text().$type<BatchOrigin>().notNull(),
    madeAt: moment().notNull(),
    count: integer().notNull(),
    total: exact().notNull(),
    /** When the command first wrote its file. */
    writtenAt: moment(),
    /** The file that the command was about to rename. If it is gone, the rename happened. */
    stagedFile: text(),
    paidOn: date(),
    reference: text(),
  },
  (table) => [primaryKey({ name: 'batches_key', columns: [table.orgId, table.number] })],
);

export type BatchedReading = Pick<
  ReceiptFacts,
  'total' | 'currency' | 'tax' | 'seller' | 'invoiceNumber' | 'certain' | 'invoiceKeys'
>;

export interface BatchedReceipts {
  files: { id: string; reading: BatchedReading }[];
  notices: Notice[];
}

/**
 * The batch that a claim is in. A trigger on `requests` adds the row when a claim is approved, unless it has one from
 * being paid before a restore. Without foreign keys, since a batch rewrites tens of thousands at once.
 */
export const payables = pgTable(
  'payables',
  {
    claimId: uuid().primaryKey(),
    orgId: uuid().notNull(),
    serial: integer().notNull(),
    /** Null while it waits for one. */
    batch: integer(),
    /** What was known of its receipts when the batch was made. Null in a migrated or recovered batch. */
    receipts: document<BatchedReceipts>(),
  },
  (table) => [index('payables_by_batch').on(table.orgId, table.batch, table.serial)],
);

/** An organisation's latest restore. What happened between the backup and it is unknown to the store. */
export const restores = pgTable('restores', {
  orgId: orgReference().primaryKey(),
  backupTakenAt: moment().notNull(),
  /** Batches from this number may have been written after the backup. */
  firstLostBatch: integer().notNull(),
  /** No new batch gets a lower number. */
  nextBatch: integer().notNull(),
  /** Claims up to this serial are held from batches. Null once the operator has said what was paid. */
  heldThroughSerial: integer(),
});

/** Rows of exports written after the backup, whose claims the restored store lacks or has not approved. */
export const paidLines = pgTable(
  'paid_lines',
  {
    orgId: orgReference(),
    batch: integer().notNull(),
    claimNumber: text().notNull(),
    line: integer().notNull(),
    /** Not a reference, since the employee may have joined after the backup. */
    employeeCode: text().notNull(),
    employeeEmail: text().notNull(),
    date: date().notNull(),
    amount: exact().notNull(),
    currency: text().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'paid_lines_key',
      columns: [table.orgId, table.batch, table.claimNumber, table.line],
    }),
  ],
);
