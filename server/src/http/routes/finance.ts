import {
  type SpreadsheetFormat,
  batchNumberSchema,
  batchPageSchema,
  batchRequestSchema,
  batchSchema,
  newBatchSchema,
  pageQuerySchema,
  payablesPageSchema,
  paymentSchema,
  registerChoicesSchema,
  registerFilterSchema,
  registerPageSchema,
  registerQuerySchema,
  spreadsheetFormats,
} from '@expense-approval/core/contracts/finance';
import { filter } from '@expense-approval/core/contracts/primitives';
import * as z from 'zod';
import {
  createBatch,
  listBatches,
  markBatchPaid,
  openBatchFile,
  readBatch,
} from '../../services/finance/batches';
import { listPayables } from '../../services/finance/payables';
import { listRegister, registerChoices } from '../../services/finance/register';
import { openRegisterFile } from '../../services/finance/register-file';
import { openBatchZip } from '../../services/printing/batch-zip';
import type { Routes } from '../routing';
import { downloadSchema, sendDownload } from '../send-download';
import { printedLanguage } from './printing';

const mimes: Record<SpreadsheetFormat | 'zip', string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv; charset=utf-8',
  zip: 'application/zip',
};
const download = { produces: [mimes.xlsx, mimes.csv], response: { 200: downloadSchema } };
const format = filter(z.enum(spreadsheetFormats)).describe('Without it, xlsx');
const batchFormat = filter(z.enum([...spreadsheetFormats, 'zip'])).describe('Without it, xlsx');
const params = z.object({ number: batchNumberSchema });

export const financeRoutes: Routes = (app, { backend }, done) => {
  app.get(
    '/register',
    {
      schema: {
        summary: 'Every submitted trip and claim, for finance',
        querystring: registerQuerySchema,
        response: { 200: registerPageSchema },
      },
    },
    ({ actor, query }) => listRegister(backend, actor, query),
  );

  app.get(
    '/register/choices',
    {
      schema: {
        summary: 'The people, departments and cost centres to filter the register by',
        response: { 200: registerChoicesSchema },
      },
    },
    ({ actor }) => registerChoices(backend, actor),
  );

  app.get(
    '/register/file',
    {
      schema: {
        summary: 'All that matches in the register, as a spreadsheet',
        querystring: registerFilterSchema.extend({ format }),
        ...download,
      },
    },
    async ({ actor, query: { format: asked = 'xlsx', ...criteria } }, reply) => {
      const content = await openRegisterFile(backend, actor, criteria, asked);
      return sendDownload(reply, backend.log, { name: `register.${asked}`, mime: mimes[asked], content });
    },
  );

  app.get(
    '/payables',
    {
      schema: {
        summary: 'The approved claims that are in no batch, by employee',
        querystring: pageQuerySchema,
        response: { 200: payablesPageSchema },
      },
    },
    ({ actor, query }) => listPayables(backend, actor, query.cursor),
  );

  app.get(
    '/batches',
    { schema: { querystring: pageQuerySchema, response: { 200: batchPageSchema } } },
    ({ actor, query }) => listBatches(backend, actor, query.cursor),
  );

  app.post(
    '/batches',
    {
      schema: {
        summary: 'Make a batch of all waiting claims, or of those named',
        body: batchRequestSchema.nullish(),
        response: { 200: newBatchSchema },
      },
    },
    ({ actor, body }) => createBatch(backend, actor, body ?? {}),
  );

  app.get('/batches/:number', { schema: { params, response: { 200: batchSchema } } }, (request) =>
    readBatch(backend, request.actor, request.params.number),
  );

  app.get(
    '/batches/:number/file',
    {
      schema: {
        summary: 'The file of `export claims --batch`, or a zip of it with its claims’ PDFs and receipts',
        params,
        querystring: z.strictObject({ format: batchFormat, language: printedLanguage }),
        ...download,
        produces: Object.values(mimes),
      },
    },
    async ({ actor, params: { number }, query: { format: asked = 'xlsx', language } }, reply) => {
      const content = await (asked === 'zip'
        ? openBatchZip(backend, actor, { batch: number, language })
        : openBatchFile(backend, actor, { batch: number, format: asked }));
      return sendDownload(reply, backend.log, {
        name: `batch-${number}.${asked}`,
        mime: mimes[asked],
        content,
      });
    },
  );

  app.post(
    '/batches/:number/paid',
    {
      schema: {
        summary: 'Mark a batch paid, or correct its day and reference',
        params,
        body: paymentSchema,
        response: { 200: batchSchema },
      },
    },
    (request) => markBatchPaid(backend, request.actor, request.params.number, request.body),
  );
  done();
};
