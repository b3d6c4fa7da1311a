import { addDays } from 'date-fns/addDays';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { subDays } from 'date-fns/subDays';
import type { Scope } from '../../storage/database';
import { selectUploadedSince } from '../../storage/files/files';
import { Refusal } from '../refusal';

/** Over a period and not in all, so that nobody's years of receipts ever add up to it. */
export const uploadQuota = {
  bytes: 2 * 1024 ** 3,
  days: 30,
  /** So that the number of files is limited too. */
  leastBytesPerFile: 100 * 1024,
};

export async function requireQuota(
  scope: Scope,
  ownerId: string,
  sizeBytes: number,
  now: Date,
): Promise<void> {
  const since = subDays(now, uploadQuota.days);
  const { bytes, firstAt } = await selectUploadedSince(scope, ownerId, since, uploadQuota.leastBytesPerFile);
  if (bytes + sizeBytes <= uploadQuota.bytes) return;
  throw new Refusal('quotaExceeded', 'One person may upload 2 GB in 30 days', {
    retryAfterSeconds: differenceInSeconds(addDays(firstAt ?? now, uploadQuota.days), now) + 1,
  });
}
