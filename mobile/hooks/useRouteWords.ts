import type { Person } from '@expense-approval/core/contracts/primitives';
import type { Standing } from '@expense-approval/core/contracts/requests';
import type { ApproverRole } from '@expense-approval/core/contracts/vocabulary';
import { useI18n } from './useI18n';

interface RouteWords {
  /** Those of whom the first to act decides. */
  anyOf(people: readonly Person[]): string;
  step(position: number, role: ApproverRole, standIn?: boolean): string;
  /** Who has a pending request, and since when. */
  waitingOn(step: NonNullable<Standing['waitingOn']>): string;
}

export function useRouteWords(): RouteWords {
  const { t, formatMomentDay } = useI18n();
  const anyOf: RouteWords['anyOf'] = (people) => people.map(({ name }) => name).join(t('requests.route.or'));
  return {
    anyOf,
    step(position, role, standIn) {
      const step = t('requests.route.step', { step: position, role: t(`vocabulary.approverRole.${role}`) });
      return standIn ? t('requests.route.standIn', { step }) : step;
    },
    waitingOn: ({ approvers, since }) =>
      t(approvers.length > 0 ? 'requests.waitingOn' : 'requests.waitingOnNobody', {
        people: anyOf(approvers),
        since: formatMomentDay(since),
      }),
  };
}
