/** What an operator is told about the mail settings, by `serve` as it starts and by `check`. */
import type { NodemailerError } from 'nodemailer';
import { type SenderSettings, senderOf, signInMailbox } from './sender';
import { smtpTransport } from './smtp';

const patienceMilliseconds = 10_000;

function remedyFor({ code, command, message }: NodemailerError): string {
  if (code === 'EAUTH' || code === 'ENOAUTH')
    return 'Check the user and password in SMTP_URL, and percent-encode their special characters. Many providers want an app password.';
  if (command === 'STARTTLS' && /upgrading/.test(message))
    return 'The server offers no STARTTLS, so the password was not sent. Use its smtps:// port, or add ?requireTLS=false on a network that you trust.';
  if (/certificate/i.test(message))
    return "Use the host name that is on the server's certificate, or name your own authority's file in NODE_EXTRA_CA_CERTS.";
  if (/wrong version number|Greeting never received/i.test(message))
    return 'Port 465 takes smtps://, and ports 25 and 587 take smtp://.';
  if (command === 'MAIL FROM' || command === 'DATA')
    return 'Set MAIL_FROM to an address that this account may send from.';
  if (command === 'RCPT TO')
    return 'Check the recipient, and that MAIL_FROM and this account may send to it.';
  return 'Check the host and port in SMTP_URL, and that no firewall is in the way.';
}

export function describeMailFault(error: unknown): string {
  const fault = error as NodemailerError;
  return `Mail cannot be sent: ${fault.message.replace(/\s+/g, ' ').trim()}. ${remedyFor(fault)}`;
}

/** Connects and signs in, but sends nothing. */
export async function smtpProblem(smtpUrl: string): Promise<string | undefined> {
  const transport = smtpTransport(smtpUrl, patienceMilliseconds);
  return transport
    .verify()
    .then(() => undefined, describeMailFault)
    .finally(() => transport.close());
}

export function senderWarning(settings: SenderSettings): string | undefined {
  if (settings.mailFrom || signInMailbox(settings.smtpUrl)) return undefined;
  return `MAIL_FROM is not set, so mail comes from ${senderOf(settings)}, which most providers refuse. Set it to an address that the mail account may send from.`;
}
