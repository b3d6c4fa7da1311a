import { codeMail, requestMail } from '../../src/jobs/mail';
import { runDueJobs } from '../../src/jobs/queue/run';
import type { Backend } from '../../src/services/backend';

/** The test server works on its queue only when asked, so that a test decides what happens before a mail goes. */
export function deliverDueMail(backend: Backend): Promise<void> {
  return runDueJobs(backend, { codeMail, requestMail });
}
