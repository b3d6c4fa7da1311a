import {
  indicatorFilterSchema,
  indicatorsSchema,
  periodChoiceSchema,
  readingsSchema,
} from '@expense-approval/core/contracts/dashboards';
import * as z from 'zod';
import { listIndicators, readIndicators } from '../../services/dashboards/indicators';
import type { Routes } from '../routing';

export const indicatorRoutes: Routes = (app, { backend }, done) => {
  app.get(
    '/indicators',
    {
      schema: {
        summary: 'Search the indicator library',
        querystring: indicatorFilterSchema,
        response: { 200: indicatorsSchema },
      },
    },
    ({ actor, query }) => listIndicators(backend, actor, query),
  );

  app.get(
    '/indicators/:code/readings',
    {
      schema: {
        summary: "The organisation's figures for one indicator",
        params: z.object({ code: z.string() }),
        querystring: periodChoiceSchema,
        response: { 200: readingsSchema },
      },
    },
    ({ actor, params, query }) => readIndicators(backend, actor, [params.code], query),
  );
  done();
};
