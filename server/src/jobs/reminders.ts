import { sendDailyReminder, startApprovalDay } from '../services/approving/daily-reminders';
import type { JobPayloads } from '../services/job-queue';
import { mailLane } from './mail';
import type { Job, ScheduledJob } from './queue/job';

/** Every time zone's hours begin on a quarter of an hour. */
export const approvalDay: ScheduledJob = { everyMinutes: 15, run: startApprovalDay };

/** Tried for the rest of its day. The kept key makes it that day's only one. */
export const reminderMail: Job<JobPayloads['reminderMail']> = {
  lane: mailLane,
  retry: { attempts: 45, longestSeconds: 30 * 60 },
  keepKeyDays: 2,
  run: sendDailyReminder,
};
