import { setTimeout as pause } from 'node:timers/promises';
import { requestNumber, requestPaths } from '@expense-approval/core/contracts/vocabulary';
import { addSeconds } from 'date-fns';
import { requestMail } from '../../mail/request-mail';
import { type QueuedMail, claimDueMail, selectQueuedMail, setMailDue } from '../../storage/notifications';
import { type Backend, reading } from '../backend';
import { loggable } from '../faults';

/** Few, because each has a connection of its own and mail servers allow a sender only so many. */
const mailsAtOnce = 5;
/** Far longer than the mailer's timeouts, so that a mail is sent twice only if its process died while sending. */
const claimSeconds = 180;
const retrySeconds = { first: 5, longest: 30 * 60 };
const pollMilliseconds = { usual: 1000, longestRest: 250, afterFault: 5000 };

function linkTo(publicUrl: string, { event, type, requestId }: QueuedMail): string {
  const area = event === 'assigned' ? 'app/approvals' : 'app';
  return `${publicUrl.replace(/\/$/, '')}/${area}/${requestPaths[type]}/${requestId}`;
}

/** The recipient's address and wishes are those of the moment of sending. */
async function sendIfWanted(backend: Backend, mail: QueuedMail): Promise<void> {
  const directory = await reading(backend, mail, (scope) => backend.directories.at(scope, mail.revision));
  const { id, name, email, active } = directory.employee(mail.recipientId);
  if (!active || !mail.notifyByEmail || !mail.stillConcerned) return;

  const { cities, leaveTypes, baseCurrency } = directory.referenceFor(id);
  const { destinationCityId, leaveTypeId } = mail.headline;
  const wording = requestMail(mail.language, {
    ...mail,
    number: requestNumber(mail.type, mail.serial),
    listed:
      cities.find((city) => city.id === destinationCityId) ??
      leaveTypes.find((type) => type.id === leaveTypeId),
    currency: baseCurrency,
    link: linkTo(backend.publicUrl, mail),
  });
  await backend.mailer.send({ to: { name, address: email }, ...wording });
}

async function putOff(backend: Backend, { id, attempts }: QueuedMail, error: unknown): Promise<void> {
  const seconds = Math.min(retrySeconds.first * 2 ** (attempts - 1), retrySeconds.longest);
  backend.log.warn(
    { notificationId: id, attempts, retrySeconds: seconds, causes: loggable(error) },
    'A mail was not sent',
  );
  await backend.database.connect((connection) =>
    setMailDue(connection, { ids: [id], dueAt: addSeconds(backend.now(), seconds) }),
  );
}

/** Answers how many it took off the queue. No connection is held while the mail server is waited for. */
async function deliverSome(backend: Backend): Promise<number> {
  const now = backend.now();
  const claim = {
    now: now.toISOString(),
    until: addSeconds(now, claimSeconds).toISOString(),
    count: mailsAtOnce,
  };
  const batch = await backend.database.connect(async (connection) => {
    const claimed = await claimDueMail(connection, claim);
    return claimed.length > 0 ? selectQueuedMail(connection, { ids: claimed.map(({ id }) => id) }) : [];
  });

  const finished: number[] = [];
  const failed: [QueuedMail, unknown][] = [];
  await Promise.all(
    batch.map((mail) =>
      sendIfWanted(backend, mail).then(
        () => finished.push(mail.id),
        (error: unknown) => failed.push([mail, error]),
      ),
    ),
  );
  if (finished.length > 0)
    await backend.database.connect((connection) => setMailDue(connection, { ids: finished, dueAt: null }));
  for (const [mail, error] of failed) await putOff(backend, mail, error);
  return finished.length;
}

/** Goes on until nothing is due, or nothing gets through. Answers how many it took off the queue. */
export async function deliverDueMail(backend: Backend): Promise<number> {
  const finished = await deliverSome(backend);
  return finished > 0 ? finished + (await deliverDueMail(backend)) : 0;
}

/** Any number of processes may do this at once. Stopping waits for the mail that is on its way. */
export function startMailDelivery(backend: Backend): { stop: () => Promise<void> } {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function run(): Promise<void> {
    let busyShare = 0;
    while (!signal.aborted) {
      let wait = pollMilliseconds.usual;
      try {
        const started = performance.now();
        // Calls go before mail: the busier they kept the process during the last rest, the longer the next.
        if ((await deliverSome(backend)) > 0)
          wait = Math.min(3 * busyShare * (performance.now() - started), pollMilliseconds.longestRest);
      } catch (error) {
        backend.log.error({ causes: loggable(error) }, 'The mail queue could not be worked on');
        wait = pollMilliseconds.afterFault;
      }
      const before = performance.eventLoopUtilization();
      // Rejects only when stopped.
      await pause(wait, undefined, { signal }).catch(() => undefined);
      busyShare = performance.eventLoopUtilization(before).utilization;
    }
  }

  const running = run();
  return {
    async stop() {
      stopping.abort();
      await running;
      await backend.mailer.close();
    },
  };
}
