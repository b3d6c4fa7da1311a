/** Who takes a step while its approvers are away. */
import type { Day } from '../../calendar';
import type { Person } from '../../contracts/primitives';
import type { FieldError } from '../../contracts/problem';
import type { ApproverPool, RouteStep } from '../../contracts/route';
import { spanErrors } from '../review';
import { type RouteProgress, barredFromNextStep, isOnRoute, standIns } from './route';

/** Approved leave of this many working days makes someone away with no setting. */
export const awayLeaveDays = 3;

export function awayDaysErrors(from: Day | null, to: Day | null, today: Day): FieldError[] {
  const errors = spanErrors('to', from, to);
  return errors.length === 0 && to && to < today ? [{ path: 'to', code: 'inThePast' }] : errors;
}

export interface Absence {
  employeeId: string;
  /** The colleague they named. */
  coverId: string | null;
}

export interface Cover {
  id: string;
  /** The approver who is away. */
  forId: string;
}

/** The organisation as it is today. The people that it answers are active. */
export interface Workforce {
  isAway(id: string): boolean;
  namedCoverOf(id: string): Person | undefined;
  /** Nearest first. */
  managersAbove(id: string): Person[];
  isBelow(id: string, managerId: string): boolean;
  isApprover(id: string): boolean;
}

/** The covers of the step that a request is at. It has none while one of its approvers is there. */
export function coversOf(
  { approvers }: RouteStep,
  progress: RouteProgress,
  pool: ApproverPool,
  workforce: Workforce,
): Cover[] {
  const [first] = approvers;
  if (!first || !approvers.every(({ id }) => workforce.isAway(id))) return [];

  const barredId = barredFromNextStep(progress);
  const isFree = ({ id }: Person): boolean =>
    !workforce.isAway(id) && id !== pool.applicantId && id !== barredId;
  const maySee = ({ id }: Person): boolean =>
    !workforce.isBelow(id, pool.applicantId) && (progress.type !== 'leave' || workforce.isApprover(id));
  const choose = (candidatesOf: (approverId: string) => Person[]): Cover[] => {
    const covers = approvers.flatMap(({ id: forId }) => {
      const cover = candidatesOf(forId).find(isFree);
      return cover ? { id: cover.id, forId } : [];
    });
    return covers.filter((cover, index) => covers.findIndex(({ id }) => id === cover.id) === index);
  };
  const named = (id: string): Person[] => [workforce.namedCoverOf(id) ?? []].flat();

  const usual = choose((id) => [...named(id), ...workforce.managersAbove(id)].filter(maySee));
  if (usual.length > 0) return usual;
  // Someone on the route sees the request anyway, and was asked, so they go before a stand-in.
  const onRoute = choose((id) => named(id).filter((person) => isOnRoute(person, progress.steps)));
  if (onRoute.length > 0) return onRoute;
  return standIns(pool, progress.chainRoles, progress.steps, isFree).map(({ id }) => ({
    id,
    forId: first.id,
  }));
}
