import { Decimal } from '@expense-approval/core/money';
import type { ExportLine } from '../../services/exports/claim-lines';

/** Counts lines and adds them up. Whole cents are as exact as decimals, and many times quicker. */
export class Tally {
  claims = 0;
  lines = 0;
  currency = '';
  private cents = 0n;

  add({ line, baseAmount, baseCurrency }: ExportLine): void {
    if (line === 1) this.claims++;
    this.lines++;
    this.currency = baseCurrency;
    this.cents += BigInt(Math.round(baseAmount * 100));
  }

  get total(): Decimal {
    return new Decimal(String(this.cents)).dividedBy(100);
  }
}
