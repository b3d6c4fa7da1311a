import { type DestinationStream, type Logger, pino, stdTimeFunctions } from 'pino';

/** One JSON object a line. Errors are logged through `loggable`, which leaves out a query's values. */
export function createLog(level: string, destination: DestinationStream): Logger {
  return pino(
    {
      level,
      base: { pid: process.pid },
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
    },
    destination,
  );
}
