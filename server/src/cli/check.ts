/** Tries what a server needs, and says what to mend. It migrates nothing and may run beside a server. */
import { randomUUID } from 'node:crypto';
import { rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describeMailFault, senderWarning, smtpProblem } from '../mail/diagnosis';
import { createMailer, outboxFolder } from '../mail/mailer';
import { dataFolderMismatch } from '../services/data-folder';
import { diskSpace } from '../storage/files/disk';
import { migrationLevel, readMigrations } from '../storage/migrate';
import { openUnmigrated } from '../storage/open';
import { describeFailure } from './failure';
import { tell, tellFailure } from './output';
import type { Settings } from './settings';
import { reachStore } from './store';

type Finding = [level: 'ok' | 'warning' | 'problem', text: string];

const gigabyte = 1024 ** 3;

async function checkDatabase(settings: Settings): Promise<Finding[]> {
  const { dataFolder, databaseUrl } = settings;
  const store = await reachStore({
    dataFolder,
    open: () => openUnmigrated(settings, tellFailure),
    onWait: tell,
  });
  if ('server' in store) return [['ok', 'Embedded, and open in a running server.']];

  const { database } = store;
  try {
    const isCurrent = (await database.connect(migrationLevel)) === readMigrations().length;
    const engine = databaseUrl ? 'PostgreSQL' : 'The embedded database';
    const mismatch = await dataFolderMismatch({ database, dataFolder });
    if (mismatch) return [['problem', mismatch]];
    if (isCurrent) return [['ok', `${engine} answers.`]];
    return [
      ['warning', `${engine} has the tables of an older release. Take a backup: serve will migrate them.`],
    ];
  } finally {
    await database.close();
  }
}

async function checkDataFolder({ dataFolder }: Settings): Promise<Finding[]> {
  const probe = join(dataFolder, `check-${randomUUID()}`);
  try {
    await writeFile(probe, 'check', { flush: true }).finally(() => rm(probe, { force: true }));
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    return [
      [
        'problem',
        `${dataFolder} cannot be written to (${code}). Check --data, and run this as the server's user.`,
      ],
    ];
  }
  const isOpenToAll = process.platform !== 'win32' && ((await stat(dataFolder)).mode & 0o004) !== 0;
  if (isOpenToAll) return [['warning', `Every user can look into ${dataFolder}. Run chmod 700 on it.`]];
  return [['ok', `${dataFolder} can be written to.`]];
}

async function checkDisk({ dataFolder }: Settings): Promise<Finding[]> {
  const { freeBytes, isFull } = await diskSpace(dataFolder);
  const free = `${(freeBytes / gigabyte).toFixed(1)} GB free`;
  if (isFull) return [['problem', `Full (${free}), so uploads are refused. Free some space.`]];
  return [freeBytes < gigabyte ? ['warning', `Only ${free}. Free some space.`] : ['ok', `${free}.`]];
}

async function checkMail(settings: Settings, mailTo: string | undefined): Promise<Finding[]> {
  const { smtpUrl, dataFolder, publicUrl } = settings;
  if (!smtpUrl) {
    const text = `SMTP_URL is not set, so mail is written to ${outboxFolder(dataFolder)} and nobody gets a sign-in code.`;
    return [[mailTo ? 'problem' : 'warning', text]];
  }
  const mailSettings = { ...settings, publicUrl: publicUrl ?? 'http://localhost' };
  const warnings = [
    senderWarning(mailSettings),
    publicUrl
      ? undefined
      : 'PUBLIC_URL is not set, so links in mail name the address that the server listens on.',
  ].flatMap((text): Finding[] => (text ? [['warning', text]] : []));

  const problem = await smtpProblem(smtpUrl);
  if (problem) return [['problem', problem], ...warnings];
  if (!mailTo)
    return [['ok', 'The mail server answers. To send a trial mail, add --mail-to ADDRESS.'], ...warnings];

  const mailer = createMailer(mailSettings);
  const trial = await mailer
    .send({
      to: { name: '', address: mailTo },
      subject: 'Trial mail',
      text: 'Expense Approval can send mail.\n',
    })
    .then(
      (): Finding => ['ok', `The mail server took a trial mail for ${mailTo}.`],
      (error): Finding => ['problem', describeMailFault(error)],
    );
  mailer.close();
  return [trial, ...warnings];
}

export async function check(settings: Settings, { mailTo }: { mailTo?: string }): Promise<void> {
  const checks: Record<string, (settings: Settings) => Promise<Finding[]>> = {
    Database: checkDatabase,
    'Data folder': checkDataFolder,
    Disk: checkDisk,
    Mail: () => checkMail(settings, mailTo),
  };
  for (const [subject, run] of Object.entries(checks)) {
    const findings = await run(settings).catch((error): Finding[] => [['problem', describeFailure(error)]]);
    for (const [level, text] of findings) {
      console.log(`${level.padEnd(9)}${subject}: ${text}`);
      if (level === 'problem') process.exitCode = 1;
    }
  }
}
