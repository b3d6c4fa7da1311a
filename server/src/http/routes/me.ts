import { meSchema, preferencesSchema } from '@expense-approval/core/contracts/account';
import { changePreferences, readMe } from '../../services/accounts/profile';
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
  done();
};
