import { markUnreadable, readFile } from '../services/files/readings';
import type { JobPayloads } from '../services/job-queue';
import type { Job } from './queue/job';

export const readReceipt: Job<JobPayloads['readReceipt']> = {
  // One reading already uses several cores.
  lane: { perProcess: 1 },
  // A lost reader may be the machine's fault, but a file that loses it three times is the cause.
  retry: { attempts: 3, longestSeconds: 10 },
  async run(backend, { fileId }, { signal }) {
    const { stop } = backend.receiptReader;
    signal.addEventListener('abort', stop);
    await readFile(backend, fileId).finally(() => signal.removeEventListener('abort', stop));
  },
  onGiveUp: (backend, { fileId }) => markUnreadable(backend, fileId),
};
