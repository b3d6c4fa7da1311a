import { groupBy } from '../collections';
import type { Finding, Notice } from '../contracts/assessment';
import type { AnyRequest } from '../contracts/requests';
import type { Category } from '../contracts/vocabulary';
import { difference } from '../money';
import { tripReason } from '../rules/trip';
import { headlineWords } from './headlines';
import type { OrganisationWords } from './words';

type Lines = readonly { id: string }[];
type Reason = { label: string; reason: string };

export interface FindingWords {
  finding(finding: Finding): { title: string; detail: string };
  /** The applicant's. Lines that share a reason show it once. */
  reasons(request: AnyRequest, finding: Finding): Reason[];
  /** Given the claim's lines, it says which of them the notice is about. */
  notice(notice: Notice, lines?: Lines): string;
  noStandard(categories: readonly Category[]): string;
  /** Those lines by their numbers in the claim; empty when none is in it. */
  lineNumbers(ids: readonly string[], lines: Lines): string;
}

/** `1, 2, 3, 4, 7, 8` as `1–4, 7, 8`. */
function inRuns(numbers: readonly number[]): (string | number)[] {
  const runs: number[][] = [];
  for (const number of numbers) {
    const run = runs.at(-1);
    if (run?.at(-1) === number - 1) run.push(number);
    else runs.push([number]);
  }
  return runs.flatMap<string | number>((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run));
}

export function findingWords(words: OrganisationWords): FindingWords {
  const { t, formatDayRange, formatMonth, formatMoney, formatNumber, baseMoney } = words;
  const { subject, place } = headlineWords(words);
  const separator = t('common.listSeparator');

  function figures({
    limit = 0,
    value = 0,
    currency,
  }: Pick<Notice, 'limit' | 'value' | 'currency'>): Record<string, string> {
    const money = (amount: number): string => (currency ? formatMoney(amount, currency) : baseMoney(amount));
    return { limit: money(limit), value: money(value), excess: money(difference(value, limit)) };
  }

  function titleOf({ kind, category, from, to = from, stop }: Finding): string {
    if (stop) return t('stops.rateIn', { city: place(stop) ?? '' });
    const when = from && to ? (kind === 'month' ? formatMonth(from) : formatDayRange(from, to)) : '';
    const item = kind === 'night' && from !== to ? 'nights' : kind;
    return t(`findings.item.${item}`, { category: t(`vocabulary.category.${category}`), when });
  }

  function detailOf({ kind, allowedClass, chosenClass, attendees, ...amounts }: Finding): string {
    if (attendees)
      return t('findings.excess.party', {
        ...figures(amounts),
        people: t('rates.people', { count: attendees }),
      });
    if (!allowedClass || !chosenClass) return t(`findings.excess.${kind}`, figures(amounts));
    return t('findings.excess.transportClass', {
      allowed: t(`vocabulary.transportClass.${allowedClass}`),
      chosen: t(`vocabulary.transportClass.${chosenClass}`),
    });
  }

  function particulars({
    rates,
    destination,
  }: Pick<Notice, 'rates' | 'destination'>): Record<string, string> {
    if (rates)
      return {
        used: formatNumber(rates.used),
        company: formatNumber(rates.company),
        foreign: rates.currency,
      };
    return destination
      ? { typed: destination.typed, city: subject({ destinationCityId: destination.cityId }) ?? '' }
      : {};
  }

  function lineNumbers(ids: readonly string[], lines: Lines): string {
    const numbers = lines.flatMap(({ id }, index) => (ids.includes(id) ? index + 1 : []));
    return numbers.length > 0
      ? t('findings.lines', { count: numbers.length, numbers: inRuns(numbers).join(separator) })
      : '';
  }

  function reasons(request: AnyRequest, { category, lines: flagged }: Finding): Reason[] {
    const label = t('findings.reason');
    const none = t('findings.noReason');
    if (request.type === 'trip') return [{ label, reason: tripReason(request, category) || none }];
    const lines = request.type === 'expense' ? request.lines : [];
    const byReason = groupBy(
      lines.filter(({ id }) => flagged.includes(id)),
      (line) => line.overReason ?? '',
    );
    return [...byReason].map(([reason, alike]) => ({
      label: `${label} · ${lineNumbers(
        alike.map(({ id }) => id),
        lines,
      )}`,
      reason: reason || none,
    }));
  }

  return {
    reasons,
    finding: (finding) => ({ title: titleOf(finding), detail: detailOf(finding) }),
    notice({ kind, number = '', lines: ids = [], ...amounts }, lines = []) {
      const key = kind === 'duplicateReceipt' && !number ? 'sharedReceipt' : kind;
      const sentence = t(`findings.notice.${key}`, { ...figures(amounts), ...particulars(amounts), number });
      const notice =
        number && kind.startsWith('duplicate')
          ? t('findings.alsoIn', { notice: sentence, number })
          : sentence;
      const about = lineNumbers(ids, lines);
      return about ? t('findings.aboutLines', { lines: about, notice }) : notice;
    },
    noStandard: (categories) =>
      t('findings.noStandardFor', {
        categories: categories.map((category) => t(`vocabulary.category.${category}`)).join(separator),
      }),
    lineNumbers,
  };
}
