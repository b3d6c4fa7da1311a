import type { Person } from '../contracts/primitives';
import type { ApproverRole } from '../contracts/vocabulary';
import type { Words } from './words';

export interface RouteWords {
  /** Those of whom the first to act decides. */
  anyOf(people: readonly Person[]): string;
  step(position: number, role: ApproverRole, standIn?: boolean): string;
}

export function routeWords({ t }: Words): RouteWords {
  return {
    anyOf: (people) => people.map(({ name }) => name).join(t('route.or')),
    step(position, role, standIn) {
      const step = t('route.step', { step: position, role: t(`vocabulary.approverRole.${role}`) });
      return standIn ? t('route.standIn', { step }) : step;
    },
  };
}
