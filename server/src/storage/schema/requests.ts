import type { NotificationEvent } from '@expense-approval/core/contracts/account';
import type { Question, Reduction } from '@expense-approval/core/contracts/approving';
import type { Assessment } from '@expense-approval/core/contracts/assessment';
import type { Fields } from '@expense-approval/core/contracts/fields';
import type { FileRef, Headline, TimelineEntry } from '@expense-approval/core/contracts/requests';
import type { ApproverRole, Category, Decision, Status } from '@expense-approval/core/contracts/vocabulary';
import type { Cover } from '@expense-approval/core/rules/approval/cover';
import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  bigint,
  boolean,
  date,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgSequence,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { document, exact, moment } from '../columns';
import { employees } from './organisation';

/** An enum, so that the inbox's groups sort in this order. */
export const requestType = pgEnum('request_type', ['trip', 'expense', 'leave']);

/** A sequence, not a counter row, which would make an organisation's submits wait for each other. */
export const requestSerials = pgSequence('request_serials', { startWith: 1001 });

export const requests = pgTable(
  'requests',
  {
    id: uuid().primaryKey(),
    orgId: uuid().notNull(),
    employeeId: uuid()
      .notNull()
      .references(() => employees.id),
    type: requestType().notNull(),
    serial: integer(),
    status: text().$type<Status>().notNull(),
    version: integer().notNull(),
    round: integer().notNull(),
    currentStep: integer().notNull(),
    /** The owner's working copy. Everyone else reads the latest round. */
    fields: document<Fields>().notNull(),
    headline: document<Headline>().notNull(),
    searchText: text().notNull(),
    /** The days that its fields touch: how a check finds related requests. */
    firstDay: date(),
    lastDay: date(),
    /** On a linked claim and on a replaced trip: that trip's latest approved change, or else the trip itself. */
    tripId: uuid(),
    replacesId: uuid(),
    /** Every role of the chain when it was submitted, from which stand-ins are drawn while it is pending. */
    chainRoles: text().array().$type<ApproverRole[]>(),
    createdAt: moment().notNull(),
    submittedAt: moment(),
    waitingSince: moment(),
    dismissedAt: moment(),
    replacedById: uuid(),
    cancelledAt: moment(),
    question: text().$type<Question>(),
    /** Those in force, by line id and in the lines' order. The timeline has who made each. Null without any. */
    reductions: document<Record<string, Reduction>>(),
    /** Null without reductions. */
    approvedTotal: exact(),
    voidedAt: moment(),
  },
  (table) => [
    index('requests_by_owner').on(table.employeeId, table.type, table.createdAt, table.id),
    index('requests_in_progress')
      .on(table.orgId, table.employeeId, table.type)
      .where(sql`status in ('pending', 'returned')`),
    index('requests_counted_days')
      .on(table.employeeId, table.lastDay, table.firstDay)
      .where(sql`type <> 'leave' and status in ('pending', 'approved')`),
    index('requests_counted_leave')
      .on(table.orgId, table.lastDay)
      .where(sql`type = 'leave' and status in ('pending', 'approved')`),
    index('requests_by_trip')
      .on(table.tripId)
      .where(sql`trip_id is not null`),
    uniqueIndex('requests_one_change')
      .on(table.replacesId)
      .where(sql`replaces_id is not null and status in ('pending', 'approved')`),
    uniqueIndex('requests_serial')
      .on(table.serial)
      .where(sql`serial is not null`),
  ],
);

const requestReference = () =>
  uuid()
    .notNull()
    .references(() => requests.id);

/** What was submitted, and what the rules said of it then. A trigger refuses any change. */
export const rounds = pgTable(
  'rounds',
  {
    requestId: requestReference(),
    round: integer().notNull(),
    fields: document<Fields>().notNull(),
    headline: document<Headline>().notNull(),
    searchText: text().notNull(),
    assessment: document<Assessment>().notNull(),
    files: document<FileRef[]>().notNull(),
  },
  (table) => [primaryKey({ name: 'rounds_key', columns: [table.requestId, table.round] })],
);

const roundReference = (name: string, table: { requestId: AnyPgColumn; round: AnyPgColumn }) =>
  foreignKey({
    name,
    columns: [table.requestId, table.round],
    foreignColumns: [rounds.requestId, rounds.round],
  });

/** The lines of each submitted round of a claim, and what each was charged to then. A trigger refuses any change. */
export const claimLines = pgTable(
  'claim_lines',
  {
    requestId: uuid().notNull(),
    round: integer().notNull(),
    /** From 1, in the order of the round's fields, which keep the line's texts. */
    position: integer().notNull(),
    lineId: uuid().notNull(),
    date: date().notNull(),
    category: text().$type<Category>().notNull(),
    amount: exact().notNull(),
    currency: text().notNull(),
    /** Where a card's charge was given, the rate that it implies. */
    fxRate: exact().notNull(),
    chargedAmount: exact(),
    nights: integer(),
    attendees: integer(),
    /** Rounded so that the lines add up to the claim's total. */
    baseAmount: exact().notNull(),
    overStandard: boolean().notNull(),
    receiptFileIds: uuid().array().notNull(),
    /** The claim's linked trip, or else the one that had the line's day. */
    tripId: uuid(),
    costCentre: text().notNull(),
    departmentId: uuid().notNull(),
    departmentName: text().notNull(),
  },
  (table) => [
    primaryKey({ name: 'claim_lines_key', columns: [table.requestId, table.round, table.position] }),
    roundReference('claim_lines_round', table),
  ],
);

/** The route of each round. Until a step is decided its people can change, and a trigger refuses anything else. */
export const approvalSteps = pgTable(
  'approval_steps',
  {
    requestId: uuid().notNull(),
    round: integer().notNull(),
    /** From 1, as `requests.currentStep` and `actions.step` count. */
    position: integer().notNull(),
    role: text().$type<ApproverRole>().notNull(),
    approverIds: uuid().array().notNull(),
    standIn: boolean().notNull(),
    /** Who else has the step while it is open and its approvers are away. */
    covers: document<Cover[]>(),
  },
  (table) => [
    primaryKey({ name: 'approval_steps_key', columns: [table.requestId, table.round, table.position] }),
    roundReference('approval_steps_round', table),
  ],
);

/** The timeline. A trigger refuses any change. */
export const actions = pgTable(
  'actions',
  {
    requestId: requestReference(),
    /** Orders the entries. There may be gaps. */
    position: integer().notNull(),
    action: text().$type<TimelineEntry['action']>().notNull(),
    round: integer().notNull(),
    step: integer().notNull(),
    role: text().$type<ApproverRole>(),
    actorId: uuid(),
    comment: text(),
    detail:
      document<
        Pick<
          TimelineEntry,
          'coverFor' | 'skipped' | 'from' | 'to' | 'number' | 'days' | 'charges' | 'reductions' | 'payment'
        >
      >(),
    at: moment().notNull(),
  },
  (table) => [primaryKey({ name: 'actions_key', columns: [table.requestId, table.position] })],
);

/** Everyone whose inbox a request is or was in. Inboxes, badges and the right to read all come from it. */
export const assignments = pgTable(
  'assignments',
  {
    requestId: requestReference(),
    approverId: uuid().notNull(),
    type: requestType().notNull(),
    open: boolean().notNull(),
    openedAt: moment().notNull(),
    decision: text().$type<Decision>(),
    decidedAt: moment(),
    /** On a row that is only there because of cover: the approver who is away. It goes when they are back. */
    coverFor: uuid(),
    /** This and the text let a search pass over most of an inbox without fetching its requests. */
    applicantId: uuid().notNull(),
    /** The request's number, and its latest round's search text. */
    searchText: text().notNull(),
  },
  (table) => [
    primaryKey({ name: 'assignments_key', columns: [table.requestId, table.approverId] }),
    index('assignments_pending')
      .on(table.approverId, table.type, table.openedAt, table.requestId)
      .where(sql`open`),
    index('assignments_by_cover')
      .on(table.coverFor)
      .where(sql`cover_for is not null`),
    index('assignments_closed')
      .on(table.approverId, table.decidedAt, table.requestId)
      .where(sql`not open`),
    index('assignments_decided')
      .on(table.approverId, table.type, table.decidedAt, table.requestId)
      .where(sql`not open and decided_at is not null`),
  ],
);

/**
 * An inbox's size is the sum of its rows, which is quicker than counting thousands. A trigger on `assignments` adds
 * a row for each change, so writers never wait for each other, and a job compacts them into one.
 */
export const inboxTallies = pgTable(
  'inbox_tallies',
  { approverId: uuid().notNull(), type: requestType().notNull(), change: integer().notNull() },
  (table) => [index('inbox_tallies_by_approver').on(table.approverId)],
);

/** The files of each submitted round: who may read them, and whether a receipt was claimed before. */
export const attachments = pgTable(
  'attachments',
  {
    fileId: uuid().notNull(),
    requestId: uuid().notNull(),
    round: integer().notNull(),
    orgId: uuid().notNull(),
    ownerId: uuid().notNull(),
    sha256: text().notNull(),
  },
  (table) => [
    primaryKey({ name: 'attachments_key', columns: [table.fileId, table.requestId, table.round] }),
    // Not to the request, or deleting a draft would have to search this table.
    roundReference('attachments_round', table),
    index('attachments_by_content').on(table.sha256, table.orgId, table.ownerId),
  ],
);

/** The first answer to each idempotency key. */
export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    employeeId: uuid().notNull(),
    key: text().notNull(),
    fingerprint: text().notNull(),
    answer: document<unknown>().notNull(),
    at: moment().notNull(),
  },
  (table) => [
    primaryKey({ name: 'idempotency_keys_key', columns: [table.employeeId, table.key] }),
    index('idempotency_keys_by_age').on(table.at),
  ],
);

/** What people are told. A trigger queues the mail of each, so that it commits with the change itself. */
export const notifications = pgTable(
  'notifications',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    employeeId: uuid().notNull(),
    requestId: uuid().notNull(),
    event: text().$type<NotificationEvent>().notNull(),
    /** The applicant for `assigned`, else the approver. */
    actorId: uuid().notNull(),
    /** The round that it is about, whose headline the mail quotes. */
    round: integer().notNull(),
    comment: text(),
    at: moment().notNull(),
  },
  (table) => [index('notifications_by_employee').on(table.employeeId, table.id)],
);
