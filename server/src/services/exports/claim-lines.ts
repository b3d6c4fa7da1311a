import { type Day, dayIn } from '@expense-approval/core/calendar';
import type { Finding } from '@expense-approval/core/contracts/assessment';
import { requestNumber } from '@expense-approval/core/contracts/vocabulary';
import { apportion } from '@expense-approval/core/money';
import type { ExportedClaim } from '../../storage/exports';
import type { Directory } from '../directory';

/** One expense line, as finance gets it. */
export interface ExportLine {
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
}

function describeFinding({ kind, category, limit, value, from, to = from }: Finding): string {
  const against = `${value.toFixed(2)} against ${limit.toFixed(2)}`;
  if (kind === 'allowance') return `${category} on the trip: ${against}`;
  if (kind === 'night') return `${category} a night, ${from === to ? from : `${from} to ${to}`}: ${against}`;
  return `${category} ${kind === 'day' ? 'on' : 'in'} ${from}: ${against}`;
}

export function linesOf(claim: ExportedClaim, batch: number, directory: Directory): ExportLine[] {
  const { baseCurrency, timeZone } = directory.organisation;
  const employee = directory.employee(claim.employeeId);
  const department = directory.departmentOf(claim.employeeId);
  const approvers = claim.approvals.map(([id]) => directory.employee(id).name).join('; ');
  const approvedAt = claim.approvals.at(-1)?.[1];
  const approvedOn = approvedAt === undefined ? null : dayIn(timeZone, new Date(approvedAt * 1000));
  const claimNumber = requestNumber('expense', claim.serial);
  const tripNumber = claim.tripSerial === null ? null : requestNumber('trip', claim.tripSerial);
  const { title, lines } = claim.fields;
  const baseAmounts = apportion(lines);

  return lines.map((line, index) => {
    const findings = claim.findings.filter((finding) => finding.lines.includes(line.id));
    return {
      batch,
      claimNumber,
      claimTitle: title,
      employeeCode: employee.code,
      employeeName: employee.name,
      employeeEmail: employee.email,
      department: department.name,
      costCentre: claim.tripCostCentre || department.costCentre,
      tripNumber,
      line: index + 1,
      date: line.date,
      category: line.category,
      description: line.description,
      nights: line.nights,
      amount: line.amount,
      currency: line.currency,
      fxRate: line.fxRate,
      baseAmount: baseAmounts[index] ?? 0,
      baseCurrency,
      findings: findings.map(describeFinding).join('; '),
      reason: findings.length > 0 ? line.overReason : null,
      approvers,
      approvedOn,
    };
  });
}
