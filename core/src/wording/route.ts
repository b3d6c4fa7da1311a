import type { Approver } from '../contracts/route';
import type { ApproverRole } from '../contracts/vocabulary';
import type { Words } from './words';

export interface RouteWords {
  /** A cover is named with the approver who is away. */
  approver(person: Omit<Approver, 'id'>): string;
  /** Those of whom the first to act decides. */
  anyOf(people: readonly Approver[]): string;
  step(position: number, role: ApproverRole, standIn?: boolean): string;
}

export function routeWords({ t }: Words): RouteWords {
  const approver: RouteWords['approver'] = ({ name, coverFor }) =>
    coverFor ? t('route.cover', { name, approver: coverFor.name }) : name;
  return {
    approver,
    anyOf: (people) => people.map(approver).join(t('route.or')),
    step(position, role, standIn) {
      const step = t('route.step', { step: position, role: t(`vocabulary.approverRole.${role}`) });
      return standIn ? t('route.standIn', { step }) : step;
    },
  };
}
