import * as z from 'zod';
import { checkHealth } from '../../services/health';
import type { Routes } from '../routing';

export const healthRoutes: Routes = (app, { backend }, done) => {
  app.get(
    '/health',
    {
      config: { public: true },
      schema: {
        summary: 'Whether the database answers and the disk has room',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    () => checkHealth(backend),
  );
  done();
};
