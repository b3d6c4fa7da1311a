import { idSchema } from '@expense-approval/core/contracts/primitives';
import { readingSchema } from '@expense-approval/core/contracts/readings';
import { fileRefSchema } from '@expense-approval/core/contracts/requests';
import { limits } from '@expense-approval/core/limits';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { extensionOf, fileTooLarge } from '../../services/files/content';
import { storeFile } from '../../services/files/files';
import { type OpenFile, openFile } from '../../services/files/open-file';
import { findReading } from '../../services/files/readings';
import { Refusal } from '../../services/refusal';
import { callsPerMinute, limitBySession } from '../rate-limits';
import { type Routes, noContent } from '../routing';

const bytesSchema = z.instanceof(Buffer, { error: 'required' }).meta({ type: 'string', format: 'binary' });

const uploadSchema = z.strictObject({
  file: bytesSchema,
  id: idSchema.optional().describe('Chosen by the client, it makes the upload safe to repeat'),
});

/** The type was checked by content, and the policy lets nothing in a file run. */
function headersFor(id: string, { mime, tag }: OpenFile): Record<string, string> {
  // Some browsers' PDF viewers count as a plug-in, which a sandbox would block.
  const confinement = mime === 'application/pdf' ? "object-src 'self'" : 'sandbox';
  // A browser would draw XML as a page of ours.
  const disposition = mime === 'application/pdf' || mime.startsWith('image/') ? 'inline' : 'attachment';
  return {
    'content-security-policy': `default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'self'; ${confinement}`,
    'content-disposition': `${disposition}; filename="${id}.${extensionOf(mime)}"`,
    // Kept only by the reader's own browser, which must ask again, as whoever is then signed in, before each use.
    'cache-control': 'private, no-cache',
    etag: `"${tag}"`,
  };
}

async function readForm(request: FastifyRequest): Promise<void> {
  if (!request.isMultipart()) throw new Refusal('unsupportedType', 'Send the file as multipart/form-data');
  const fields = new Map<string, unknown>();
  try {
    for await (const part of request.parts()) {
      fields.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError)
      throw fileTooLarge(limits.pdfBytes);
    throw new Refusal('malformed', 'Send a form with one `file` and, if you wish, an `id`');
  }
  request.body = Object.fromEntries(fields);
}

export const fileRoutes: Routes = (app, { backend }, done) => {
  const limitUploads = limitBySession(app, callsPerMinute.uploads);
  app.register(multipart, {
    limits: { fileSize: limits.pdfBytes, files: 1, fields: 4, parts: 5, fieldSize: limits.title },
  });

  app.post(
    '/files',
    {
      preValidation: [limitUploads, readForm],
      schema: {
        summary: 'Upload a receipt or an attachment: JPEG, PNG, WebP, PDF, OFD or invoice XML',
        consumes: ['multipart/form-data'],
        body: uploadSchema,
        response: { 200: fileRefSchema },
      },
    },
    ({ actor, body }) => storeFile(backend, actor, { id: body.id, bytes: body.file }),
  );

  app.get(
    '/files/:id',
    {
      schema: {
        summary: 'The bytes of a file',
        params: z.object({ id: idSchema }),
        produces: ['image/*', 'application/pdf', 'application/ofd', 'application/xml'],
        response: { 200: bytesSchema, 304: noContent },
        querystring: z.object({
          size: z.literal('thumb').optional().describe('A small JPEG of an image, or of a `page`'),
          page: z.coerce.number().int().min(1).optional().describe('That page as a picture'),
        }),
      },
    },
    async ({ actor, params, query, headers }, reply) => {
      const file = await openFile(backend, actor, params.id, query);
      const fileHeaders = headersFor(params.id, file);
      if (headers['if-none-match'] === fileHeaders.etag) return reply.headers(fileHeaders).status(304).send();
      const bytes = await file.read();
      return reply.headers(fileHeaders).type(file.mime).send(bytes);
    },
  );

  app.get(
    '/files/:id/reading',
    {
      schema: {
        summary: 'What a receipt says',
        params: z.object({ id: idSchema }),
        response: { 200: readingSchema },
      },
    },
    ({ actor, params }) => findReading(backend, actor, params.id),
  );
  done();
};
