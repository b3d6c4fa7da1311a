import type { RequestSummary } from '../contracts/requests';
import type { Words } from './words';

export type LabelledFacts = Partial<
  Pick<RequestSummary, 'dismissedAt' | 'replacesId' | 'replacedById' | 'cancelledAt'>
>;

/** The labels that stand beside a status. */
export function secondLabels({ t }: Words, facts: LabelledFacts): string[] {
  const { dismissedAt, replacesId, replacedById, cancelledAt } = facts;
  const version = cancelledAt ? 'cancelled' : replacedById ? 'replaced' : replacesId ? 'change' : null;
  return [
    ...(version ? [t(`replacement.label.${version}`)] : []),
    ...(dismissedAt ? [t('requests.dismissed')] : []),
  ];
}
