import type { Fault } from '@expense-approval/core/contracts/problem';
import { approverRoles, type Language } from '@expense-approval/core/contracts/vocabulary';
import { type Words, wordsFor } from '@expense-approval/core/wording/words';
import { ApiProblem, Unreachable } from '@/services/http';
import { serverNeedsHttps } from '@/services/server-address';
import { translatorFor, type Translate } from './translate';

export interface Wording extends Words {
  t: Translate;
  describeFault(fault: Fault): string;
  describeError(error: unknown): string;
}

export function wordingFor(language: Language): Wording {
  const t = translatorFor(language);
  const words = wordsFor(t, language);

  function describeFault({ code, limit }: Fault): string {
    return t(`faults.${code}`, { limit: words.formatNumber(limit ?? 0), count: limit ?? 0 });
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

  return { ...words, t, describeFault, describeError };
}
