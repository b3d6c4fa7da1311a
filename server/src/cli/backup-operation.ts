import type { Backend } from '../services/backend';
import type { BackupEntry } from '../services/backup/format';
import { type BackupReport, takeBackup } from '../services/backup/take';
import type { Reporter } from './operations';

export function run(backend: Backend, _input: null, reporter: Reporter<BackupEntry>): Promise<BackupReport> {
  return takeBackup(backend, reporter.send);
}
