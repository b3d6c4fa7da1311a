import { hash } from 'node:crypto';
import type { ReceiptFacts } from '@expense-approval/core/contracts/readings';
import { fold } from './words';

type Identity = Pick<ReceiptFacts, 'invoiceNumber' | 'seller' | 'date' | 'time' | 'total'>;

const shortestLastingNumber = 5;

/** Figures that OCR takes for letters count the same either way. */
function foldNumber(number: string): string {
  return number
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');
}

/**
 * What makes two files the same invoice. An invoice has several keys, so that a copy on which one field was misread,
 * such as a seller's name under a seal, still shares one.
 */
export function invoiceKeysOf(facts: Identity, invoiceCode: string | undefined): string[] {
  const { date, time, total } = facts;
  const number = facts.invoiceNumber && foldNumber(facts.invoiceNumber);
  const seller = facts.seller && fold(facts.seller);
  const identities = number
    ? [
        // Only a fully digital invoice's number is unique by itself. Eight digits repeat under other invoice codes.
        ['digital', /^\d{20}$/.test(number) ? number : null],
        ['code', invoiceCode, number],
        // A till's short numbers come round again.
        ['seller', seller, number, number.length < shortestLastingNumber ? date : 'any day'],
        ['sum', number, date, total],
      ]
    : [['till', seller, date, time, total]];
  return identities
    .filter((parts) => parts.every(Boolean))
    .map((parts) => hash('sha256', parts.join('\n'), 'base64url').slice(0, 22));
}
