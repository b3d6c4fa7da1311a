import { deviceTokenSchema, notificationsSchema } from '@expense-approval/core/contracts/account';
import { registerDevice, unregisterDevice } from '../../services/notifications/devices';
import { latestNotifications } from '../../services/notifications/latest';
import { type Routes, noContent } from '../routing';

export const notificationRoutes: Routes = (app, { backend }, done) => {
  const response = { 204: noContent };

  app.get(
    '/notifications',
    { schema: { summary: 'What the employee was told lately', response: { 200: notificationsSchema } } },
    async ({ actor }) => ({ items: await latestNotifications(backend, actor) }),
  );

  app.post(
    '/device-tokens',
    { schema: { summary: 'Register this device for notifications', body: deviceTokenSchema, response } },
    async ({ actor, body }, reply) => {
      await registerDevice(backend, actor, body);
      return reply.status(204).send();
    },
  );

  app.delete(
    '/device-tokens/:token',
    {
      schema: {
        summary: "Unregister one of the employee's devices",
        params: deviceTokenSchema.pick({ token: true }),
        response,
      },
    },
    async ({ actor, params }, reply) => {
      await unregisterDevice(backend, actor, params.token);
      return reply.status(204).send();
    },
  );
  done();
};
