import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import type { Logger } from '../services/backend';
import { loggable } from '../services/faults';

export interface Download {
  /** Of our own making, such as a request's number, and never a user's text. */
  name: string;
  mime: string;
  /** Fastify destroys it when the client hangs up, which must stop the work behind it. */
  content: Readable;
}

export const downloadSchema = z.custom<Readable>().meta({ type: 'string', format: 'binary' });

export function sendDownload(
  reply: FastifyReply,
  log: Logger,
  { name, mime, content }: Download,
): FastifyReply {
  const { method, routeOptions } = reply.request;
  // Once the answer has begun, a fault only breaks the connection, and reaches no error handler.
  content.on('error', (error) => {
    if (reply.raw.headersSent)
      log.error({ route: routeOptions.url, causes: loggable(error) }, 'A download failed');
  });
  // Fastify would read it to its end.
  if (method === 'HEAD') content.destroy();
  return reply
    .type(mime)
    .header('content-disposition', `attachment; filename="${name}"`)
    .send(method === 'HEAD' ? Readable.from([]) : content);
}
