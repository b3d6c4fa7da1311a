import type { Mail } from '../../mail/mailer';
import { isRefusedForGood } from '../../mail/smtp';
import type { Backend } from '../backend';
import { loggable } from '../faults';

export function appLink({ publicUrl }: Backend, path: string): string {
  return `${publicUrl.replace(/\/$/, '')}/app/${path}`;
}

/** For a job in the mail lane. It throws only when trying again can help. */
export async function sendMail(backend: Backend, employeeId: string, mail: Mail): Promise<void> {
  try {
    await backend.mailer.send(mail);
  } catch (error) {
    if (!isRefusedForGood(error)) throw error;
    backend.log.error({ employeeId, causes: loggable(error) }, 'The mail server refused a mail for good');
  }
}
