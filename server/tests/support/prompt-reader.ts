import { createWorkerProcess } from '../../src/receipts/worker-process';

/** The reader at the test's own priority. At the server's low one, the other tests' work would starve it. */
export function promptReader() {
  return createWorkerProcess({ taskMilliseconds: 200_000, idleMilliseconds: 120_000 });
}
