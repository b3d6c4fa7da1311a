import { unescape } from 'node:querystring';
import * as z from 'zod';

export interface SenderSettings {
  smtpUrl?: string;
  mailFrom?: string;
  publicUrl: string;
}

/** The account that signs in to the mail server, if that is a mailbox. Providers let it send as itself alone. */
export function signInMailbox(smtpUrl: string | undefined): string | undefined {
  return z.email().safeParse(smtpUrl && unescape(new URL(smtpUrl).username)).data;
}

export function senderOf({ smtpUrl, mailFrom, publicUrl }: SenderSettings): string {
  return (
    mailFrom ?? `Expense Approval <${signInMailbox(smtpUrl) ?? `no-reply@${new URL(publicUrl).hostname}`}>`
  );
}
