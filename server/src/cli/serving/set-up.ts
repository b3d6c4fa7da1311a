/** What `serve` checks as it starts. */
import type { Logger } from 'pino';
import { senderWarning, smtpProblem } from '../../mail/diagnosis';
import { outboxFolder } from '../../mail/mailer';
import type { Backend } from '../../services/backend';
import { storeContents } from '../../services/demo/contents';
import { CommandFailure } from '../failure';
import { hasWebApp } from './server';
import type { Settings } from '../settings';

/** Beside the start, which a mail server that is down must not hold up. */
async function checkMail(backend: Backend, settings: Settings, log: Logger): Promise<void> {
  const { smtpUrl, publicUrl, dataFolder } = settings;
  if (!smtpUrl) return log.warn({}, `SMTP_URL is not set, so mail is written to ${outboxFolder(dataFolder)}`);
  if (!publicUrl)
    log.warn({}, 'PUBLIC_URL is not set, so links in mail name the address that the server listens on');
  const warning = senderWarning({ ...settings, publicUrl: backend.publicUrl });
  if (warning) log.warn({}, warning);
  const problem = await smtpProblem(smtpUrl);
  if (problem) log.error({}, problem);
  else log.info({}, 'The mail server answers');
}

export async function checkSetUp(backend: Backend, settings: Settings, log: Logger): Promise<void> {
  const contents = await storeContents(backend);
  if (contents === 'demo') {
    throw new CommandFailure(
      'This store holds the demo company, whose passwords are public. Run demo, or choose another data folder or database.',
    );
  }
  if (contents === 'nothing') log.warn({}, 'Nobody can sign in until an organisation is imported');
  void checkMail(backend, settings, log);
  if (!hasWebApp()) log.warn({}, 'The web app has not been built, so only the API is served');
}
