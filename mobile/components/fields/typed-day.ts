import type { Day } from '@expense-approval/core/calendar';
import { daySchema } from '@expense-approval/core/contracts/primitives';

const separated = /^(\d{4})\s*[-/.年]\s*(\d{1,2})\s*[-/.月]\s*(\d{1,2})\s*日?$/;
const digitsOnly = /^(\d{4})(\d{2})(\d{2})$/;

/** Reads `2027-03-01`, `2027/3/1`, `2027年3月1日` and `20270301`. The year comes first, so nothing is guessed. */
export function parseTypedDay(typed: string): Day | null {
  const text = typed.normalize('NFKC').trim();
  const parts = (separated.exec(text) ?? digitsOnly.exec(text))?.slice(1);
  return daySchema.safeParse(parts?.map((part) => part.padStart(2, '0')).join('-')).data ?? null;
}
