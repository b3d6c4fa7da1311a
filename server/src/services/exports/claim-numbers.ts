import { requestNumber } from '@expense-approval/core/contracts/vocabulary';

/** The serial of `EX-1005`, `ex-1005` or `1005`. */
export function claimSerialOf(typed: string): number | undefined {
  const text = typed.normalize('NFKC').trim().toUpperCase();
  const serial = Number(/\d+$/.exec(text)?.[0]);
  return serial < 2 ** 31 && [String(serial), requestNumber('expense', serial)].includes(text)
    ? serial
    : undefined;
}
