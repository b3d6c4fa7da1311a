import type { Reverified } from '@expense-approval/core/contracts/account';
import { addSeconds } from 'date-fns/addSeconds';
import { selectDeviceSecretHash, updateSession } from '../../storage/accounts/sessions';
import { type Backend, directoryOf } from '../backend';
import { withPassword, wrongPassword } from './passwords';
import { randomToken, sha256 } from './secrets';
import { type SessionActor, reverifiedMinutes } from './sessions';

const validForSeconds = reverifiedMinutes * 60;

interface PasswordProof {
  password: string;
  issueDeviceSecret?: boolean;
}

async function byPassword(backend: Backend, actor: SessionActor, proof: PasswordProof): Promise<Reverified> {
  const directory = await directoryOf(backend, actor);
  const credentials = { email: directory.employee(actor.id).email, password: proof.password };
  const deviceSecret = proof.issueDeviceSecret ? randomToken() : undefined;
  await withPassword(backend, credentials, (connection, _account, now) =>
    updateSession(connection, actor.tokenHash, {
      reverifiedUntil: addSeconds(now, validForSeconds),
      deviceSecretHash: deviceSecret && sha256(deviceSecret),
    }),
  );
  return { validForSeconds, deviceSecret };
}

/** The secret belongs to one session and is too long to guess, so a stale one does not count as a failure. */
function byDeviceSecret(backend: Backend, { tokenHash }: SessionActor, secret: string): Promise<Reverified> {
  return backend.database.connect(async (connection) => {
    if (sha256(secret) !== (await selectDeviceSecretHash(connection, tokenHash))) throw wrongPassword();
    await updateSession(connection, tokenHash, {
      reverifiedUntil: addSeconds(backend.now(), validForSeconds),
    });
    return { validForSeconds };
  });
}

export function reverify(
  backend: Backend,
  actor: SessionActor,
  proof: PasswordProof | { deviceSecret: string },
): Promise<Reverified> {
  return 'password' in proof
    ? byPassword(backend, actor, proof)
    : byDeviceSecret(backend, actor, proof.deviceSecret);
}

/** The device secret stays good, so biometrics can verify again. */
export function endReverification(backend: Backend, { tokenHash }: SessionActor): Promise<void> {
  return backend.database.connect((connection) =>
    updateSession(connection, tokenHash, { reverifiedUntil: null }),
  );
}
