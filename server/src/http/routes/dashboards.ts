import {
  dashboardSchema,
  dashboardsSchema,
  periodChoiceSchema,
  readingsSchema,
  saveDashboardSchema,
} from '@expense-approval/core/contracts/dashboards';
import { idSchema } from '@expense-approval/core/contracts/primitives';
import * as z from 'zod';
import {
  deleteDashboard,
  getDashboard,
  listDashboards,
  readDashboard,
  saveDashboard,
} from '../../services/dashboards/dashboards';
import { type Routes, noContent } from '../routing';

export const dashboardRoutes: Routes = (app, { backend }, done) => {
  const params = z.object({ id: idSchema });
  const response = { 200: dashboardSchema };

  app.get(
    '/dashboards',
    { schema: { summary: "One's own dashboards", response: { 200: dashboardsSchema } } },
    ({ actor }) => listDashboards(backend, actor),
  );

  app.get('/dashboards/:id', { schema: { summary: 'One dashboard', params, response } }, (request) =>
    getDashboard(backend, request.actor, request.params.id),
  );

  app.put(
    '/dashboards/:id',
    {
      schema: {
        summary: "Save a dashboard under the client's id",
        params,
        body: saveDashboardSchema,
        response,
      },
    },
    (request) => saveDashboard(backend, request.actor, request.params.id, request.body),
  );

  app.delete(
    '/dashboards/:id',
    { schema: { summary: 'Delete a dashboard', params, response: { 204: noContent } } },
    async (request, reply) => {
      await deleteDashboard(backend, request.actor, request.params.id);
      return reply.status(204).send();
    },
  );

  app.get(
    '/dashboards/:id/readings',
    {
      schema: {
        summary: "The figures for a dashboard's cards",
        params,
        querystring: periodChoiceSchema,
        response: { 200: readingsSchema },
      },
    },
    (request) => readDashboard(backend, request.actor, request.params.id, request.query),
  );
  done();
};
