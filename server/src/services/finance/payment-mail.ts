import { requestNumber, requestPaths } from '@expense-approval/core/contracts/vocabulary';
import { paymentMail } from '../../mail/payment-mail';
import type { Wording } from '../../mail/wording';
import { selectPaidTogether } from '../../storage/finance/payments';
import type { QueuedMail } from '../../storage/notifications';
import { type Backend, reading } from '../backend';
import { appLink } from '../notifications/send';

/** The notification names one claim, and the mail has all of the applicant's in that batch. */
export async function wordPayment(backend: Backend, mail: QueuedMail, currency: string): Promise<Wording> {
  const claims = await reading(backend, mail, (scope) =>
    selectPaidTogether(scope, mail.recipientId, mail.requestId),
  );
  return paymentMail(mail.language, {
    paidOn: claims[0]?.paidOn ?? '',
    reference: claims[0]?.reference ?? null,
    claims: claims.map((claim) => ({ ...claim, number: requestNumber('expense', claim.serial) })),
    currency,
    link: appLink(backend, requestPaths.expense),
  });
}
