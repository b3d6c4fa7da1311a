/** What must hold of the files that finance paid, over all the stores that a run went through. */
import { groupBy, unique } from '@expense-approval/core/collections';
import type { Evidence } from './evidence';

/** Every answer that gave a request its number, in the time that restores lost too. */
function numberedAnswers({ journal, lostWrites }: Evidence) {
  return [...journal, ...lostWrites].map(({ answer }) => answer).filter(({ number }) => number);
}

function filesByKey({ paidFiles }: Evidence, key: 'claimNumber' | 'batch') {
  const pairs = paidFiles.flatMap(({ name, rows }) =>
    unique(rows.map((row) => row[key])).map((value) => ({ value, name })),
  );
  return groupBy(pairs, ({ value }) => value);
}

function inSeveralFiles(evidence: Evidence, key: 'claimNumber' | 'batch') {
  return [...filesByKey(evidence, key)]
    .filter(([, files]) => files.length > 1)
    .map(([value, files]) => `${value} is in ${files.map(({ name }) => name).join(' and ')}`);
}

function approvedClaimsArePaid(evidence: Evidence) {
  const paid = filesByKey(evidence, 'claimNumber');
  return evidence.requests
    .filter(({ type, status, number }) => type === 'expense' && status === 'approved' && !paid.has(number))
    .map(({ number }) => number);
}

function paidAsApproved(evidence: Evidence) {
  const approvals = numberedAnswers(evidence).filter(({ status }) => status === 'approved');
  const approved = new Set(approvals.map(({ number, approvedTotal }) => `${number} at ${approvedTotal}`));
  return evidence.paidFiles.flatMap(({ name, rows }) =>
    [...groupBy(rows, ({ claimNumber }) => claimNumber)]
      .map(([number, lines]) => `${number} at ${lines.reduce((sum, { baseAmount }) => sum + baseAmount, 0)}`)
      .filter((payment) => !approved.has(payment))
      .map((payment) => `${name} has ${payment}`),
  );
}

function numbersAreNeverReused(evidence: Evidence) {
  return [...groupBy(numberedAnswers(evidence), ({ number }) => number.slice(3))]
    .filter(([, answers]) => unique(answers.map(({ id }) => id)).length > 1)
    .map(([serial]) => serial);
}

export const paymentInvariants = {
  'No claim is in two paid files': (evidence: Evidence) => inSeveralFiles(evidence, 'claimNumber'),
  'Every approved claim is in a paid file': approvedClaimsArePaid,
  'A paid file has whole claims, as they were approved': paidAsApproved,
  'No batch number is on two files': (evidence: Evidence) => inSeveralFiles(evidence, 'batch'),
  'No request number is given out again after a restore': numbersAreNeverReused,
};
