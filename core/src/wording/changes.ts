import type { AnyRequest, Change, TimelineEntry } from '../contracts/requests';
import { earlierDecision } from '../rules/changes';
import { fieldWords } from './fields';
import { findingWords } from './findings';
import type { OrganisationWords } from './words';

interface ChangeWords {
  /** The line that it is about, if any. */
  heading(change: Change): string;
  /** For a field that does not list files. */
  beforeAndAfter(change: Extract<Change, { field: string }>): {
    field: string;
    before: string;
    after: string;
  };
  /** Null unless it was returned and is pending again. `decisions` are the reader's last, and the last return. */
  sinceReturn(readerId: string): { title: string; decisions: TimelineEntry[] } | null;
}

/** A line's currency may have changed along with its amount. */
function currenciesOf({ changes }: AnyRequest, change: Change): { was?: string | null; is?: string | null } {
  if (change.kind !== 'lineField') return {};
  const { id, currency } = change.line;
  const [was = currency] = changes.flatMap((other) =>
    other.kind === 'lineField' && other.line.id === id && other.field === 'currency' ? other.before : [],
  );
  return { was: typeof was === 'string' ? was : null, is: currency };
}

export function changeWords(words: OrganisationWords, request: AnyRequest): ChangeWords {
  const { t } = words;
  const { label, value, lineTitle } = fieldWords(words, request);
  const lines = request.type === 'expense' ? request.lines : [];
  return {
    heading: (change) =>
      'line' in change
        ? [findingWords(words).lineNumbers([change.line.id], lines), lineTitle(change.line)]
            .filter(Boolean)
            .join(' · ')
        : '',
    beforeAndAfter(change) {
      const currency = currenciesOf(request, change);
      const numbers = change.kind === 'field' ? change.numbers : undefined;
      return {
        field: label(change.field),
        before: numbers?.before ?? value(change.field, change.before, currency.was) ?? t('changes.empty'),
        after: numbers?.after ?? value(change.field, change.after, currency.is) ?? t('changes.empty'),
      };
    },
    sinceReturn(readerId) {
      const own = earlierDecision(request.timeline, request.round, readerId);
      const returned = request.timeline.filter(({ action }) => action === 'return').at(-1);
      if (!returned || request.status !== 'pending') return null;
      const since =
        own?.action === 'approve' ? 'sinceApproval' : own && own !== returned ? 'sinceOwnReturn' : 'title';
      return {
        title: t(`changes.${since}`),
        decisions: own && own !== returned ? [own, returned] : [returned],
      };
    },
  };
}
