import type { Finding, Notice } from '@expense-approval/core/contracts/assessment';
import type { Category } from '@expense-approval/core/contracts/vocabulary';
import { difference } from '@expense-approval/core/money';
import { useBaseMoney } from './useBaseMoney';
import { useHeadlineWords } from './useHeadlineWords';
import { useI18n } from './useI18n';

type Lines = readonly { id: string }[];

interface FindingWords {
  finding(finding: Finding): { title: string; detail: string };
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

export function useFindingWords(): FindingWords {
  const { t, formatDayRange, formatMonth, formatMoney, formatNumber } = useI18n();
  const { subject } = useHeadlineWords();
  const baseMoney = useBaseMoney();
  const { place } = useHeadlineWords();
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

  return {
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
