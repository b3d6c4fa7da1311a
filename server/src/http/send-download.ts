import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';

export interface Download {
  /** Of our own making, such as a request's number, and never a user's text. */
  name: string;
  mime: string;
  /** Fastify destroys it when the client hangs up, which must stop the work behind it. */
  content: Readable;
}

export const downloadSchema = z.custom<Readable>().meta({ type: 'string', format: 'binary' });

export function sendDownload(reply: FastifyReply, { name, mime, content }: Download): FastifyReply {
  return reply.type(mime).header('content-disposition', `attachment; filename="${name}"`).send(content);
}
