import type { Fault } from '@expense-approval/core/contracts/problem';
import { approverRoles, type Language } from '@expense-approval/core/contracts/vocabulary';
import { formatMoney } from '@expense-approval/core/money';
import { ApiProblem, Unreachable } from '@/services/http';
import { serverNeedsHttps } from '@/services/server-address';
import { dateWording, type DateWording } from './dates';
import { translatorFor, type Translate } from '../translate';

export interface Wording extends DateWording {
  t: Translate;
  language: Language;
  /** `CNY 1,280.50`, which never breaks over lines. */
  formatMoney(amount: number, currency: string): string;
  /** `1,280.5`, with at most that many decimal places. */
  formatNumber(value: number, places?: number): string;
  formatDays(count: number): string;
  nameOf(record: { name: string; nameZh?: string | null }): string;
  describeFault(fault: Fault): string;
  describeError(error: unknown): string;
}

const locales: Record<Language, string> = { en: 'en-GB', zh: 'zh-CN' };

export function wordingFor(language: Language): Wording {
  const t = translatorFor(language);
  const locale = locales[language];

  function formatNumber(value: number, places = 10): string {
    return value.toLocaleString(locale, { maximumFractionDigits: places });
  }

  function describeFault({ code, limit }: Fault): string {
    return t(`faults.${code}`, { limit: formatNumber(limit ?? 0), count: limit ?? 0 });
  }

  function describeError(error: unknown): string {
    if (error instanceof Unreachable && serverNeedsHttps()) return t('problems.needsHttps');
    if (error instanceof Unreachable) return t(error.timedOut ? 'problems.timeout' : 'problems.offline');
    if (!(error instanceof ApiProblem)) return t('problems.unexpected');
    const { code, retryAfterSeconds, missingRole } = error.problem;
    const role = approverRoles.find((known) => known === missingRole);
    if (role) return t('problems.noApproverFor', { role: t(`vocabulary.approverRole.${role}`) });
    return t(`problems.${code}`, { count: Math.max(1, Math.ceil((retryAfterSeconds ?? 0) / 60)) });
  }

  return {
    t,
    language,
    formatMoney,
    formatNumber,
    ...dateWording(language),
    formatDays: (count) => t('common.days', { count }),
    nameOf: ({ name, nameZh }) => (language === 'zh' && nameZh ? nameZh : name),
    describeFault,
    describeError,
  };
}
