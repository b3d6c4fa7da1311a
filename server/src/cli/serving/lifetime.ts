import type { Logger } from '../../services/backend';
import { loggable } from '../../services/faults';

const graceMilliseconds = 25_000;

/**
 * Resolves at SIGINT or SIGTERM, and from then on gives the process a while to finish. Further signals
 * change nothing, since a terminal and npm each send one for the same key press.
 */
export async function untilToldToStop(log: Logger): Promise<void> {
  const signal = await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  log.info({ signal }, 'Stopping');
  setTimeout(() => {
    log.error({}, 'Stopped with work unfinished');
    process.exit(1);
  }, graceMilliseconds).unref();
}

/** Node would print the error itself, and a database error holds the values of its query. */
export function logCrashes(log: Logger): void {
  process.on('uncaughtException', (error) => {
    log.error({ causes: loggable(error) }, 'Crashed');
    process.exit(1);
  });
}
