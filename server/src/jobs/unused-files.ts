import { clearUnusedFiles, removeFileBytes } from '../services/files/unused';
import type { JobPayloads } from '../services/job-queue';
import type { Job, ScheduledJob } from './queue/job';

export const unusedFiles: ScheduledJob = { everyMinutes: 60, run: clearUnusedFiles };

export const removeFile: Job<JobPayloads['removeFile']> = {
  lane: { perProcess: 4 },
  retry: { attempts: 20, longestSeconds: 3600 },
  run: removeFileBytes,
};
