import type { JobPayloads } from '../services/job-queue';
import { housekeeping } from './housekeeping';
import { codeMail, requestMail } from './mail';
import type { Job, ScheduledJob } from './queue/job';
import { readReceipt } from './read-receipt';
import { approvalDay, reminderMail } from './reminders';
import { removeFile, unusedFiles } from './unused-files';

/** The queue stores these names, so renaming one needs a migration. */
export const queuedJobs: { [Kind in keyof JobPayloads]: Job<JobPayloads[Kind]> } = {
  // One line a job.
  codeMail,
  readReceipt,
  reminderMail,
  removeFile,
  requestMail,
};

export const scheduledJobs: Record<string, ScheduledJob> = {
  // One line a job.
  approvalDay,
  housekeeping,
  unusedFiles,
};

export const allJobs = { ...queuedJobs, ...scheduledJobs };
