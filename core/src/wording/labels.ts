import type { RequestSummary } from '../contracts/requests';
import type { Words } from './words';

export type LabelledFacts = Partial<
  Pick<
    RequestSummary,
    | 'total'
    | 'approvedTotal'
    | 'currency'
    | 'dismissedAt'
    | 'replacesId'
    | 'replacedById'
    | 'cancelledAt'
    | 'payment'
  >
>;

/** The labels that stand beside a status. */
export function secondLabels({ t, formatMoney }: Words, facts: LabelledFacts): string[] {
  const { dismissedAt, replacesId, replacedById, cancelledAt, payment } = facts;
  const version = cancelledAt ? 'cancelled' : replacedById ? 'replaced' : replacesId ? 'change' : null;
  const { total = 0, approvedTotal = total, currency = '' } = facts;
  return [
    ...(approvedTotal < total ? [t('reductions.reducedFrom', { amount: formatMoney(total, currency) })] : []),
    ...(payment ? [t(`payment.state.${payment}`)] : []),
    ...(version ? [t(`replacement.label.${version}`)] : []),
    ...(dismissedAt ? [t('requests.dismissed')] : []),
  ];
}
