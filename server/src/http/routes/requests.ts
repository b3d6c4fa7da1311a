import { approvalOptionsSchema, commentBodySchema } from '@expense-approval/core/contracts/approving';
import { fieldsSchemas } from '@expense-approval/core/contracts/fields';
import { idSchema, versionSchema } from '@expense-approval/core/contracts/primitives';
import {
  actionBodySchema,
  inboxPageSchema,
  inboxQuerySchema,
  listQuerySchema,
  requestPageSchema,
  requestSchemas,
} from '@expense-approval/core/contracts/requests';
import { actions, requestPaths, requestTypes } from '@expense-approval/core/contracts/vocabulary';
import * as z from 'zod';
import { addComment } from '../../services/approving/comments';
import { voidClaim } from '../../services/finance/void';
import { remindApprovers } from '../../services/approving/remind';
import { actOnRequest } from '../../services/requests/actions';
import { cancelRequest } from '../../services/requests/cancel';
import { dismissRequest } from '../../services/requests/dismiss';
import { discardDraft, saveRequest } from '../../services/requests/drafts';
import { listInbox, listRequests } from '../../services/requests/lists';
import { readRequest } from '../../services/requests/read';
import { type Routes, noContent } from '../routing';

const params = z.object({ id: idSchema });
const headers = z.object({
  'idempotency-key': z
    .string()
    .regex(/^[ -~]{1,200}$/)
    .optional(),
});

const config = { confirmsSession: true } as const;

const saveSchemas = {
  trip: fieldsSchemas.trip.extend({ version: versionSchema }),
  expense: fieldsSchemas.expense.extend({ version: versionSchema }),
  leave: fieldsSchemas.leave.extend({ version: versionSchema }),
};

const claimApproval = actionBodySchema.extend(approvalOptionsSchema.shape);
const otherApproval = claimApproval.omit({ reductions: true });

export const requestRoutes: Routes = (app, { backend }, done) => {
  for (const type of requestTypes) {
    const path = `/${requestPaths[type]}`;
    const response = { 200: requestSchemas[type] };

    app.get(
      path,
      { schema: { querystring: listQuerySchema, response: { 200: requestPageSchema } } },
      (request) => listRequests(backend, request.actor, type, request.query),
    );

    app.get(`${path}/:id`, { config, schema: { params, response } }, (request) =>
      readRequest(backend, request.actor, { type, id: request.params.id }),
    );

    app.put(
      `${path}/:id`,
      { config, schema: { params, headers, body: saveSchemas[type], response } },
      (request) => {
        const { version, ...fields } = request.body;
        const idempotencyKey = request.headers['idempotency-key'];
        return saveRequest(backend, request.actor, {
          type,
          id: request.params.id,
          version,
          fields,
          idempotencyKey,
        });
      },
    );

    app.delete(
      `${path}/:id`,
      { schema: { params, response: { 204: noContent } } },
      async (request, reply) => {
        await discardDraft(backend, request.actor, { type, id: request.params.id });
        return reply.code(204).send();
      },
    );

    const besideTheRoute = {
      dismiss: dismissRequest,
      ...(type === 'expense' ? { void: voidClaim } : { cancel: cancelRequest }),
    };
    for (const [name, service] of Object.entries(besideTheRoute)) {
      app.post(
        `${path}/:id/${name}`,
        { schema: { params, headers, body: actionBodySchema, response } },
        (request) =>
          service(backend, request.actor, {
            type,
            id: request.params.id,
            ...request.body,
            idempotencyKey: request.headers['idempotency-key'],
          }),
      );
    }

    app.post(
      `${path}/:id/comments`,
      { schema: { params, headers, body: commentBodySchema, response } },
      (request) =>
        addComment(backend, request.actor, {
          type,
          id: request.params.id,
          ...request.body,
          idempotencyKey: request.headers['idempotency-key'],
        }),
    );

    app.post(`${path}/:id/remind`, { schema: { params, headers, response } }, (request) =>
      remindApprovers(backend, request.actor, {
        type,
        id: request.params.id,
        idempotencyKey: request.headers['idempotency-key'],
      }),
    );

    const approval = type === 'expense' ? claimApproval : otherApproval;
    for (const action of actions) {
      app.post(
        `${path}/:id/${action}`,
        {
          config,
          schema: { params, headers, body: action === 'approve' ? approval : actionBodySchema, response },
        },
        (request) =>
          actOnRequest(backend, request.actor, {
            type,
            id: request.params.id,
            action,
            ...request.body,
            idempotencyKey: request.headers['idempotency-key'],
          }),
      );
    }
  }

  app.get(
    '/approvals',
    { config, schema: { querystring: inboxQuerySchema, response: { 200: inboxPageSchema } } },
    (request) => listInbox(backend, request.actor, request.query),
  );
  done();
};
