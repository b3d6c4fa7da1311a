import { deleteDeviceToken, upsertDeviceToken } from '../../storage/accounts/device-tokens';
import { type Actor, type Backend, writing } from '../backend';

/** A token names a device, so it moves to whoever registered it last. */
export function registerDevice(
  backend: Backend,
  actor: Actor,
  device: { token: string; platform: string },
): Promise<void> {
  return writing(backend, actor, (scope) =>
    upsertDeviceToken(scope, { ...device, employeeId: actor.id, updatedAt: backend.now() }),
  );
}

export function unregisterDevice(backend: Backend, actor: Actor, token: string): Promise<void> {
  return writing(backend, actor, (scope) => deleteDeviceToken(scope, actor.id, token));
}
