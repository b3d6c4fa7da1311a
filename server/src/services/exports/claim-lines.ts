import { type Day, dayIn } from '@expense-approval/core/calendar';
import type { Finding } from '@expense-approval/core/contracts/assessment';
import { requestNumber } from '@expense-approval/core/contracts/vocabulary';
import { rateOf } from '@expense-approval/core/rules/exchange-rates';
import type { Columns } from '../../spreadsheets/write/columns';
import type { ExportedClaim } from '../../storage/exports/claims';
import type { Directory } from '../directory';
import { type ReceiptColumns, receiptColumnsOf } from './receipt-columns';

/** One expense line, as finance gets it. */
export interface ExportLine extends ReceiptColumns {
  batch: number;
  claimNumber: string;
  claimTitle: string;
  employeeCode: string;
  employeeName: string;
  employeeEmail: string;
  department: string;
  costCentre: string;
  tripNumber: string | null;
  line: number;
  date: Day | null;
  category: string | null;
  description: string;
  nights: number | null;
  amount: number | null;
  currency: string | null;
  fxRate: number | null;
  baseAmount: number;
  baseCurrency: string;
  findings: string;
  reason: string | null;
  approvers: string;
  approvedOn: Day | null;
  claimedBaseAmount: number;
  reductionReason: string | null;
}

export const lineColumns: Columns<ExportLine> = {
  batch: ['number', 7],
  claimNumber: ['text', 14],
  claimTitle: ['text', 28],
  employeeCode: ['text', 15],
  employeeName: ['text', 20],
  employeeEmail: ['text', 26],
  department: ['text', 22],
  costCentre: ['text', 12],
  tripNumber: ['text', 13],
  line: ['number', 6],
  date: ['day', 12],
  category: ['text', 14],
  description: ['text', 36],
  nights: ['number', 8],
  amount: ['money', 17],
  currency: ['text', 10],
  fxRate: ['number', 14],
  baseAmount: ['money', 17],
  baseCurrency: ['text', 14],
  findings: ['text', 46],
  reason: ['text', 30],
  approvers: ['text', 30],
  approvedOn: ['day', 13],
  claimedBaseAmount: ['money', 20],
  reductionReason: ['text', 30],
  invoiceNumbers: ['text', 24],
  sellers: ['text', 30],
  taxAmount: ['money', 13],
  notices: ['text', 40],
};

function describeFinding({ kind, category, limit, value, from, to = from, attendees }: Finding): string {
  const against = `${value.toFixed(2)} against ${limit.toFixed(2)}${attendees ? ` for a party of ${attendees}` : ''}`;
  if (kind === 'allowance') return `${category} on the trip: ${against}`;
  if (kind === 'night') return `${category} a night, ${from === to ? from : `${from} to ${to}`}: ${against}`;
  return `${category} ${kind === 'day' ? 'on' : 'in'} ${from}: ${against}`;
}

export function linesOf(
  claim: ExportedClaim,
  batch: number,
  directory: Directory,
  readerId?: string,
): ExportLine[] {
  const { baseCurrency, timeZone } = directory.organisation;
  const employee = directory.employee(claim.employeeId);
  const approvers = claim.approvals.map(([id]) => directory.employee(id).name).join('; ');
  const approvedAt = claim.approvals.at(-1)?.[1];
  const approvedOn = approvedAt === undefined ? null : dayIn(timeZone, new Date(approvedAt * 1000));
  const claimNumber = requestNumber('expense', claim.serial);
  const { title, lines } = claim.fields;
  const notices = [...claim.notices, ...(claim.receipts?.notices ?? [])].filter(
    ({ approversOnly }) => !approversOnly || claim.employeeId !== readerId,
  );
  const receiptColumns = receiptColumnsOf(claim, notices);

  return claim.charges.map(([baseAmount, department, costCentre, tripSerial], index) => {
    const line = lines[index];
    const receipts = receiptColumns[index];
    if (!line || !receipts) throw new Error(`${claimNumber} has no line ${index + 1}`);
    const findings = claim.findings.filter((finding) => finding.lines.includes(line.id));
    const reduction = claim.reductions?.[line.id];
    return {
      batch,
      claimNumber,
      claimTitle: title,
      employeeCode: employee.code,
      employeeName: employee.name,
      employeeEmail: employee.email,
      department,
      costCentre,
      tripNumber: tripSerial === null ? null : requestNumber('trip', tripSerial),
      line: index + 1,
      date: line.date,
      category: line.category,
      description: line.description,
      nights: line.nights,
      amount: line.amount,
      currency: line.currency,
      fxRate: rateOf(line),
      baseAmount: reduction?.baseAmount ?? baseAmount,
      baseCurrency,
      findings: findings.map(describeFinding).join('; '),
      reason: findings.length > 0 ? line.overReason : null,
      approvers,
      approvedOn,
      claimedBaseAmount: baseAmount,
      reductionReason: reduction?.reason ?? null,
      ...receipts,
    };
  });
}
