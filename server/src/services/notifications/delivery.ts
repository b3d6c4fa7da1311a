import { isForApprover } from '@expense-approval/core/contracts/account';
import { requestNumber, requestPaths } from '@expense-approval/core/contracts/vocabulary';
import { requestMail } from '../../mail/request-mail';
import { type QueuedMail, selectQueuedMail } from '../../storage/notifications';
import { keepCoverCurrent } from '../approving/cover';
import { reductionsInForce } from '../approving/reductions';
import { type Backend, directoryOf } from '../backend';
import { wordPayment } from '../finance/payment-mail';
import type { JobPayloads } from '../job-queue';
import { appLink, sendMail } from './send';

function linkTo(backend: Backend, { event, type, requestId }: QueuedMail): string {
  return appLink(backend, `${isForApprover(event) ? 'approvals/' : ''}${requestPaths[type]}/${requestId}`);
}

/** Read again if cover changed meanwhile, as it does when a mail that was held up is the day's first work. */
async function currentMail(backend: Backend, id: number): Promise<QueuedMail | undefined> {
  const [mail] = await backend.database.connect((connection) => selectQueuedMail(connection, { id }));
  if (!mail || !(await keepCoverCurrent(backend, mail))) return mail;
  return (await backend.database.connect((connection) => selectQueuedMail(connection, { id })))[0];
}

/** The recipient's address and wishes are those of the moment of sending. */
export async function sendRequestMail(
  backend: Backend,
  { notificationId }: JobPayloads['requestMail'],
): Promise<void> {
  const mail = await currentMail(backend, notificationId);
  if (!mail?.notifyByEmail || !mail.stillConcerned || mail.hasMovedOn) return;
  const directory = await directoryOf(backend, mail);
  const { id, name, email, active } = directory.employee(mail.recipientId);
  if (!active) return;

  const { cities, leaveTypes, baseCurrency } = directory.referenceFor(id);
  const { destinationCityId, destinationName, stops = [], leaveTypeId } = mail.headline;
  const places = [{ cityId: destinationCityId, destinationName }, ...stops].map(
    (place) =>
      cities.find((city) => city.id === place.cityId) ?? { name: place.destinationName ?? '', nameZh: null },
  );
  const { round, reductions, approvedTotal } = mail.approval;
  const isReduced = approvedTotal !== null && round === mail.round;
  const { event } = mail;
  const wording =
    event === 'paid'
      ? await wordPayment(backend, mail, baseCurrency)
      : requestMail(mail.language, {
          ...mail,
          event,
          number: requestNumber(mail.type, mail.serial),
          subjects: leaveTypeId ? leaveTypes.filter((type) => type.id === leaveTypeId) : places,
          currency: baseCurrency,
          reduced: isReduced ? { approvedTotal, reductions: reductionsInForce({ reductions }) } : undefined,
          link: linkTo(backend, mail),
        });
  // Not the notification's id alone, which a restore gives out again.
  const mailId = `${mail.requestId}.${mail.event}.${notificationId}`;
  await sendMail(backend, id, { id: mailId, to: { name, address: email }, ...wording });
}
