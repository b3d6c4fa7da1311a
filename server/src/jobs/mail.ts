import { smtpConnections } from '../mail/smtp';
import { sendCode } from '../services/accounts/codes';
import type { JobPayloads } from '../services/job-queue';
import { sendRequestMail } from '../services/notifications/delivery';
import type { Job, Lane } from './queue/job';

/** For every job that sends mail. Providers count an account's connections, whichever server opens them. */
export const mailLane: Lane = { perProcess: smtpConnections, inAll: smtpConnections };

/** Someone is waiting for it, so it is tried often, for about half an hour. */
export const codeMail: Job<JobPayloads['codeMail']> = {
  lane: mailLane,
  retry: { attempts: 60, longestSeconds: 30 },
  run: sendCode,
};

/** Tried for about two weeks. */
export const requestMail: Job<JobPayloads['requestMail']> = {
  lane: mailLane,
  retry: { attempts: 680, longestSeconds: 30 * 60 },
  run: sendRequestMail,
};
