#!/usr/bin/env node
/** Each command's code is imported only when it runs, so that start-up stays quick. */
import { Command, InvalidArgumentError, Option } from 'commander';
import { version } from '../../../package.json';
import type { Settings } from './settings';

function wholeNumber(least: number, most: number): (typed: string) => number {
  return (typed) => {
    if (/^\d+$/.test(typed) && Number(typed) >= least && Number(typed) <= most) return Number(typed);
    throw new InvalidArgumentError(`It must be a whole number from ${least} to ${most}.`);
  };
}

function storeCommand(parent: Command, name: string, description: string, folder = 'data'): Command {
  return parent.command(name).description(description).option('--data <dir>', 'the data folder', folder);
}

function listening(command: Command): Command {
  return command
    .option('--port <n>', 'the port; 0 takes any free one', wholeNumber(0, 65535), 8080)
    .option('--host <address>', 'the address to listen on', '127.0.0.1');
}

async function settingsFor(options: { data: string }): Promise<Settings> {
  return (await import('./settings')).readSettings(options);
}

const program = new Command('expense-approval')
  .description('Trips, expense claims, leave, payslips and indicators, with online approval')
  .version(version)
  .exitOverride(({ exitCode }) => process.exit(exitCode === 0 ? 0 : 2))
  .addHelpText(
    'after',
    `
Settings, from the environment:
  DATABASE_URL  PostgreSQL, in place of the embedded database in the data folder
  SMTP_URL      where mail goes; without it, to the data folder's outbox
  MAIL_FROM     the sender of mail
  PUBLIC_URL    where people reach the server, for links in mail
  TRUST_PROXY   the addresses of proxies in front of the server
  LOG_LEVEL     debug, info, warn or error`,
  );

listening(
  storeCommand(program, 'demo', 'serve a demo company from a data folder of its own', '.demo'),
).action(async (options) => (await import('./demo')).demo(await settingsFor(options), options));

listening(storeCommand(program, 'serve', 'serve the API, and the web app under /app/'))
  .option('--workers <n>', 'processes to run; several need PostgreSQL', wholeNumber(1, 64), 1)
  .action(async (options) => (await import('./serve')).serve(await settingsFor(options), options));

storeCommand(program, 'check', 'try the database, the data folder, the disk and mail, and say what to mend')
  .option('--mail-to <address>', 'also send a trial mail there')
  .action(async (options) => (await import('./check')).check(await settingsFor(options), options));

storeCommand(program, 'import', "load the administrator's records")
  .argument('<paths...>', 'folders, .csv files or .xlsx workbooks')
  .option('--org <code>', 'the organisation, when there are several')
  .option('--dry-run', 'check and report, but store nothing')
  .option('--encoding <name>', 'of the .csv files that are not Unicode, such as gbk or big5')
  .addOption(
    new Option('--hidden <choice>', "what to do with a workbook's hidden rows").choices(['include', 'skip']),
  )
  .action(async (paths, options) =>
    (await import('./import')).importFiles(await settingsFor(options), paths, options),
  );

program
  .command('template')
  .description('write a workbook to fill in and import')
  .argument('<file>', 'an .xlsx file')
  .addOption(new Option('--language <code>', 'of its sheets and headers').choices(['en', 'zh']).default('en'))
  .action(async (file, options) => (await import('./template')).writeTemplate(file, options));

const exporting = program.command('export').description('hand records to other systems');
storeCommand(exporting, 'claims', 'put the approved claims not yet exported into a new batch, and write it')
  .option('--org <code>', 'the organisation, when there are several')
  .option('--claims <numbers...>', 'make the batch of these claims alone')
  .addOption(new Option('--batch <n>', 'write an earlier batch again').conflicts('claims'))
  .option('--out <file>', 'a .csv or .xlsx file, in place of CSV on standard output')
  .option('--already-paid <files...>', 'after a restore: the exports written since the backup')
  .addOption(
    new Option('--none-paid', 'after a restore: there were no such exports').conflicts('alreadyPaid'),
  )
  .option('--encoding <name>', 'how to read those files, if they were saved again as .csv')
  .action(async (options) => (await import('./export')).exportClaims(await settingsFor(options), options));

storeCommand(program, 'backup', 'write all records and files to one file')
  .argument('<file>', 'a .tar.gz file')
  .action(async (file, options) => (await import('./backup')).backUp(await settingsFor(options), file));

storeCommand(program, 'restore', 'load a backup into an empty store')
  .argument('<file>', 'a file that backup wrote')
  .action(async (file, options) => (await import('./restore')).restore(await settingsFor(options), file));

try {
  await program.parseAsync();
} catch (error) {
  console.error((await import('./failure')).describeFailure(error));
  process.exitCode = 1;
}
