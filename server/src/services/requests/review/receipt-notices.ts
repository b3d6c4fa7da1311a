/** Works out the notices about a claim's receipts, and keeps the stored ones up to date as files are read. */
import { groupBy, unique } from '@expense-approval/core/collections';
import type { Notice, ReceiptNoticeKind } from '@expense-approval/core/contracts/assessment';
import type { Line } from '@expense-approval/core/contracts/fields';
import { requestNumber } from '@expense-approval/core/contracts/vocabulary';
import { fileIdsOf } from '@expense-approval/core/rules/receipts/attachments';
import { receiptNotices } from '@expense-approval/core/rules/receipts/receipt-notices';
import type { Scope } from '../../../storage/database';
import {
  type ReceiptNoticeRow,
  deleteClearedNotices,
  saveReceiptNotices,
} from '../../../storage/requests/receipt-notices';
import {
  type InvoiceMatch,
  type OwnFile,
  type SubmittedClaim,
  selectClaimsWithFile,
  selectInvoiceMatches,
  selectOwnFiles,
  selectSubmittedClaim,
} from '../../../storage/requests/receipts';

export type FoundNotice = Pick<ReceiptNoticeRow, 'kind' | 'subject' | 'notice' | 'otherId' | 'otherRound'>;

interface Receipts {
  employeeId: string;
  lines: readonly Line[];
  files: readonly OwnFile[];
}

/** Any further claims with the invoice are noticed against these. */
const mostClaimsRechecked = 20;

function aboutOtherClaim(
  kind: ReceiptNoticeKind,
  lines: readonly Line[],
  other: { serial: number; isOwn: boolean; fileIds: string[] },
): FoundNotice {
  const number = requestNumber('expense', other.serial);
  const affected = lines.filter((line) => line.receiptFileIds.some((id) => other.fileIds.includes(id)));
  const notice: Notice = { kind, lines: affected.map(({ id }) => id), number };
  if (!other.isOwn) notice.approversOnly = true;
  return { kind, subject: number, notice, otherId: null, otherRound: null };
}

/** The very same bytes in another claim. No reading bears on it, so it stays as it was at submit. */
export function sameFileNotices({ lines, files }: Receipts): FoundNotice[] {
  return (['inOwnClaim', 'inColleaguesClaim'] as const).flatMap((source) =>
    [...groupBy(files, (file) => file[source])].flatMap(([serial, claimed]) => {
      if (serial === null) return [];
      const other = { serial, isOwn: source === 'inOwnClaim', fileIds: claimed.map(({ id }) => id) };
      return aboutOtherClaim('duplicateReceipt', lines, other);
    }),
  );
}

function sameInvoiceNotices(
  { employeeId, lines }: Receipts,
  matches: readonly InvoiceMatch[],
): FoundNotice[] {
  return [...groupBy(matches, ({ claim }) => claim.id).values()].flatMap((shared) => {
    if (!shared[0]) return [];
    const { id, round, serial, employeeId: applicantId } = shared[0].claim;
    const other = { serial, isOwn: applicantId === employeeId, fileIds: shared.map(({ fileId }) => fileId) };
    return { ...aboutOtherClaim('duplicateInvoice', lines, other), otherId: id, otherRound: round };
  });
}

function withinClaimNotices({ lines, files }: Receipts): FoundNotice[] {
  const read = files.map(({ id, sha256, reading }) => ({ id, sha256, reading: reading?.facts }));
  return receiptNotices(lines, read).map((notice) => ({
    kind: notice.kind as ReceiptNoticeKind,
    subject: String(lines.findIndex(({ id }) => id === notice.lines?.[0]) + 1).padStart(3, '0'),
    notice,
    otherId: null,
    otherRound: null,
  }));
}

/** `counts` says which of the other claims with one of its invoices this one comes second to. */
export async function noticesFromReadings(
  scope: Scope,
  requestId: string,
  receipts: Receipts,
  counts: (match: InvoiceMatch) => boolean = () => true,
): Promise<FoundNotice[]> {
  const fileIds = receipts.files.flatMap(({ id, isInvoiceSubmitted }) => (isInvoiceSubmitted ? id : []));
  const matches = fileIds.length > 0 ? await selectInvoiceMatches(scope, { fileIds }) : [];
  const earlier = matches.filter((match) => match.claim.id !== requestId && counts(match));
  return [...withinClaimNotices(receipts), ...sameInvoiceNotices(receipts, earlier)];
}

export function noticeRows(
  { id, round }: Pick<SubmittedClaim, 'id' | 'round'>,
  notices: readonly FoundNotice[],
  since: Date,
): ReceiptNoticeRow[] {
  return notices.map((notice) => ({ ...notice, requestId: id, round, since }));
}

/** The later submit is the second. If that went into a batch unnoticed, the one that is still unpaid is too. */
function comesSecond(claim: SubmittedClaim, { claim: other, readAt }: InvoiceMatch): boolean {
  if (claim.status !== 'pending' && claim.status !== 'approved') return false;
  const wentUnnoticed = ({ exportedAt }: Pick<SubmittedClaim, 'exportedAt'>): boolean =>
    exportedAt !== null && exportedAt < readAt;
  const lead = Number(claim.submittedAt) - Number(other.submittedAt) || claim.serial - other.serial;
  return lead > 0 || (wentUnnoticed(other) && !wentUnnoticed(claim));
}

async function recheckClaim(scope: Scope, id: string, now: Date): Promise<void> {
  const [claim] = await selectSubmittedClaim(scope, { id });
  if (!claim) return;
  const { employeeId, fields } = claim;
  const files = await selectOwnFiles(scope, { employeeId, fileIds: fileIdsOf({ type: 'expense', fields }) });
  const notices = await noticesFromReadings(scope, id, { employeeId, lines: fields.lines, files }, (match) =>
    comesSecond(claim, match),
  );
  const rows = noticeRows(claim, notices, now);
  await deleteClearedNotices(scope, claim, rows);
  await saveReceiptNotices(scope, rows);
}

/** For a file that was just read, with the organisation locked: its claims, and the others with its invoice. */
export async function recheckClaimsWith(scope: Scope, fileId: string, now: Date): Promise<void> {
  const own = await selectClaimsWithFile(scope, { fileId });
  if (own.length === 0) return;
  const matches = await selectInvoiceMatches(scope, { fileIds: [fileId] });
  const others = unique(matches.map(({ claim }) => claim.id)).slice(0, mostClaimsRechecked);
  for (const id of unique([...own.map((claim) => claim.id), ...others])) await recheckClaim(scope, id, now);
}
