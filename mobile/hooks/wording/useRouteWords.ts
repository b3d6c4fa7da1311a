import type { Person } from '@expense-approval/core/contracts/primitives';
import type { ApproverRole } from '@expense-approval/core/contracts/vocabulary';
import { useI18n } from './useI18n';

interface RouteWords {
  /** Those of whom the first to act decides. */
  anyOf(people: readonly Person[]): string;
  step(position: number, role: ApproverRole, standIn?: boolean): string;
}

export function useRouteWords(): RouteWords {
  const { t } = useI18n();
  return {
    anyOf: (people) => people.map(({ name }) => name).join(t('route.or')),
    step(position, role, standIn) {
      const step = t('route.step', { step: position, role: t(`vocabulary.approverRole.${role}`) });
      return standIn ? t('route.standIn', { step }) : step;
    },
  };
}
