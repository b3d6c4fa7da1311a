import { EventEmitter } from 'node:events';
import { type MailSettings, type Mailer, createMailer } from '../mail/mailer';
import type { WorkerProcess } from '../receipts/worker-process';
import { createPrinter, createReader, createViewer } from '../receipts/workers';
import type { Database, Scope } from '../storage/database';
import { type RecentSessions, recentSessions } from './accounts/recent-sessions';
import { type Directory, DirectoryCache } from './directory';

export interface Logger {
  info: (fields: object, message: string) => void;
  warn: (fields: object, message: string) => void;
  error: (fields: object, message: string) => void;
}

/** What services stand on. It is passed in, so that tests choose the clock and the stores. */
export interface Backend {
  database: Database;
  dataFolder: string;
  directories: DirectoryCache;
  recentSessions: RecentSessions;
  now: () => Date;
  log: Logger;
  mailer: Mailer;
  receiptReader: WorkerProcess;
  receiptViewer: WorkerProcess;
  printer: WorkerProcess;
  /** Within this process alone. */
  events: EventEmitter<{ jobAdded: [] }>;
  /** Where people reach the server, for links in mail. */
  publicUrl: string;
}

type BackendSettings = MailSettings & Pick<Backend, 'database' | 'log'> & Partial<Pick<Backend, 'now'>>;

export function createBackend(settings: BackendSettings): Backend {
  const { database, dataFolder, publicUrl, log, now = () => new Date() } = settings;
  return {
    database,
    dataFolder,
    publicUrl,
    log,
    now,
    directories: new DirectoryCache(),
    recentSessions: recentSessions(),
    mailer: createMailer(settings),
    receiptReader: createReader(),
    receiptViewer: createViewer(),
    printer: createPrinter(),
    events: new EventEmitter(),
  };
}

/** The signed-in employee, whom every call checks afresh. */
export interface Actor {
  id: string;
  orgId: string;
  /** The organisation's directory revision at that reading. */
  revision: number;
  /** Until when this session may open payslips. */
  reverifiedUntil?: Date | null;
  /** Its token's hash, while all this is only remembered from an earlier call. See `confirmActor`. */
  unconfirmed?: string;
}

export function reading<Result>(
  backend: Backend,
  { orgId }: { orgId: string },
  work: (scope: Scope) => Promise<Result>,
): Promise<Result> {
  return backend.database.connect(({ orm }) => work({ orm, orgId }));
}

/** One transaction. It is run again if it has to wait for an import, so the work must do nothing but query. */
export function writing<Result>(
  backend: Backend,
  { orgId }: { orgId: string },
  work: (scope: Scope) => Promise<Result>,
  opening?: string,
): Promise<Result> {
  return backend.database.transaction(({ orm }) => work({ orm, orgId }), { retry: true, opening });
}

/** Takes a connection only when it must be loaded. Inside `reading` or `writing`, use `directories.at`. */
export function directoryOf(backend: Backend, seen: Pick<Actor, 'orgId' | 'revision'>): Promise<Directory> {
  const { directories } = backend;
  return (
    directories.cached(seen.orgId, seen.revision) ??
    reading(backend, seen, (scope) => directories.at(scope, seen.revision))
  );
}
