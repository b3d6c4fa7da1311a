import { filter, idSchema } from '@expense-approval/core/contracts/primitives';
import { languages, requestPaths } from '@expense-approval/core/contracts/vocabulary';
import * as z from 'zod';
import { printRequest, printingFor } from '../../services/printing/request-pdf';
import type { Routes } from '../routing';
import { downloadSchema, sendDownload } from '../send-download';

export const printedLanguage = filter(z.enum(languages)).describe("Of a PDF. Without it, the reader's own");

export const printingRoutes: Routes = (app, { backend }, done) => {
  for (const type of ['trip', 'expense'] as const) {
    app.get(
      `/${requestPaths[type]}/:id/pdf`,
      {
        schema: {
          summary: 'The request as its reader sees it, with its receipts, to print or file',
          params: z.object({ id: idSchema }),
          querystring: z.strictObject({ language: printedLanguage }),
          produces: ['application/pdf'],
          response: { 200: downloadSchema },
        },
      },
      async ({ actor, params, query }, reply) => {
        const printing = await printingFor(backend, actor, query.language);
        const { name, content } = await printRequest(backend, actor, printing, { type, id: params.id });
        return sendDownload(reply, backend.log, { name: `${name}.pdf`, mime: 'application/pdf', content });
      },
    );
  }
  done();
};
