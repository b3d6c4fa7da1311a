import { meSchema, preferencesSchema } from '@expense-approval/core/contracts/account';
import {
  awayBodySchema,
  colleaguesQuerySchema,
  colleaguesSchema,
} from '@expense-approval/core/contracts/away';
import { changePreferences, readMe } from '../../services/accounts/profile';
import { findColleagues, setAway } from '../../services/approving/away';
import type { Routes } from '../routing';

export const meRoutes: Routes = (app, { backend }, done) => {
  const response = { 200: meSchema };

  app.get(
    '/me',
    { schema: { summary: 'The signed-in employee and their badge counts', response } },
    ({ actor }) => readMe(backend, actor),
  );

  app.patch(
    '/me',
    {
      schema: {
        summary: 'Change the language or the notification settings',
        body: preferencesSchema,
        response,
      },
    },
    ({ actor, body }) => changePreferences(backend, actor, body),
  );

  app.put(
    '/me/away',
    {
      schema: { summary: 'Set the days away, and who covers approvals then', body: awayBodySchema, response },
    },
    ({ actor, body }) => setAway(backend, actor, body),
  );

  app.delete('/me/away', { schema: { summary: 'Remove the days away', response } }, ({ actor }) =>
    setAway(backend, actor, null),
  );

  app.get(
    '/colleagues',
    {
      schema: {
        summary: 'Find a colleague to name as cover',
        querystring: colleaguesQuerySchema,
        response: { 200: colleaguesSchema },
      },
    },
    async ({ actor, query }) => ({ items: await findColleagues(backend, actor, query.q) }),
  );
  done();
};
