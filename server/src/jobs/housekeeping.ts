import { pruneAccounts } from '../services/accounts/prune';
import { pruneJobs } from '../services/job-queue';
import { pruneIdempotencyKeys } from '../services/requests/change';
import { compactInboxCounts } from '../services/requests/lists';
import type { ScheduledJob } from './queue/job';

const chores = [compactInboxCounts, pruneAccounts, pruneIdempotencyKeys, pruneJobs];

export const housekeeping: ScheduledJob = {
  everyMinutes: 60,
  async run(backend) {
    for (const chore of chores) await chore(backend);
  },
};
