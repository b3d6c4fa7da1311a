import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { ReceivedMail } from './company';

/** A real SMTP listener on loopback that keeps what it is sent. `accept` may delay or refuse each mail. */
export async function startSmtp(port = 0, { accept, ...options }: any = {}) {
  const received: ReceivedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream)
        .then(async (mail) => {
          await accept?.(mail);
          const { subject = '', text = '' } = mail;
          received.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
        })
        .then(() => done(), done);
    },
    ...options,
  });
  // A client that hangs up is no fault of the listener's.
  server.on('error', () => undefined);
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const bound: number = server.server.address().port;
  return {
    url: `smtp://127.0.0.1:${bound}`,
    port: bound,
    received,
    stop: () => new Promise((done) => server.close(done)),
  };
}

export function smtpRefusal(responseCode: number, message: string) {
  return Object.assign(new Error(message), { responseCode });
}
