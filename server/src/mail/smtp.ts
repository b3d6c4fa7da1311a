import { BlockList, isIP } from 'node:net';
import { type NodemailerError, type Transporter, createTransport } from 'nodemailer';

/** Microsoft 365 allows a mailbox three at once. */
export const smtpConnections = 3;

const loopback = new BlockList();
loopback.addSubnet('127.0.0.0', 8);
loopback.addAddress('::1', 'ipv6');

function isLoopback(hostname: string): boolean {
  const host = hostname.replace(/^\[|\]$/g, '').toLowerCase();
  return host === 'localhost' || loopback.check(host, isIP(host) === 6 ? 'ipv6' : 'ipv4');
}

/** A password crosses a network only encrypted, unless the address itself says otherwise. */
export function requiresTls(smtpUrl: string): boolean {
  const { password, hostname, searchParams } = new URL(smtpUrl);
  return password !== '' && !isLoopback(hostname) && !searchParams.has('requireTLS');
}

/**
 * Waits ten minutes for an answer unless told otherwise, as RFC 5321 asks: a sender that hangs up while the server
 * is still accepting a mail sends it twice.
 */
export function smtpTransport(url: string, answerMilliseconds = 10 * 60_000): Transporter {
  return createTransport({
    url,
    pool: true,
    maxConnections: smtpConnections,
    // Soon, since another process may want the connection next.
    idleTimeout: 2000,
    requireTLS: requiresTls(url),
    dnsTimeout: 10_000,
    connectionTimeout: 10_000,
    greetingTimeout: Math.min(answerMilliseconds, 30_000),
    socketTimeout: answerMilliseconds + 1000,
  });
}

/** Many servers refuse the sending account only once they have the recipient, or the whole mail. */
const aboutAccount = [
  /^530|authentication (is )?required/i,
  /\b5\.4\.5\b|QuotaExceededException/,
  /relay(ing)? (access )?(denied|not permitted)|unable to relay|client host rejected/i,
  /SendAsDenied|sender address rejected|sender verify failed|verified sender|address is not verified/i,
];

/**
 * Whether the server will never take this mail. A refused password or sender is not that: it stops all mail
 * alike, which goes out once the setting is mended.
 */
export function isRefusedForGood(error: unknown): boolean {
  const { responseCode = 0, response = '', command, code } = error as NodemailerError;
  if (command === 'API') return code === 'EENVELOPE' && /recipient/i.test((error as Error).message);
  if (aboutAccount.some((wording) => wording.test(response))) return false;
  return responseCode >= 500 && (command === 'RCPT TO' || command === 'DATA');
}
