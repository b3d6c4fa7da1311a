import type { Person } from '../contracts/primitives';
import type { ApproverPool, Chain, RouteStep, SkippedStep } from '../contracts/route';
import type { ApproverRole } from '../contracts/vocabulary';

export interface Route {
  steps: RouteStep[];
  skipped: SkippedStep[];
  /** Every role of the chain at submit, skipped or not: the stand-ins of last resort. */
  chainRoles: ApproverRole[];
}

function withoutApplicant(people: readonly Person[], pool: ApproverPool): Person[] {
  return people.filter((person) => person.id !== pool.applicantId);
}

function standIns(pool: ApproverPool, chainRoles: readonly ApproverRole[], steps: RouteStep[]): Person[] {
  const onRoute = new Set(steps.flatMap((step) => step.approvers.map((person) => person.id)));
  const manager = withoutApplicant(pool.managersAbove, pool).find((person) => !onRoute.has(person.id));
  if (manager) return [manager];
  const admins = withoutApplicant(pool.admins, pool);
  if (admins.length > 0) return admins;
  const ofChain = chainRoles.flatMap((role) => withoutApplicant(pool.byRole[role], pool));
  return [...new Map(ofChain.map((person) => [person.id, person])).values()];
}

/** Whoever approved an earlier step is left out of a later one, unless nobody else is on it. */
export function withoutEarlierApprovers(step: RouteStep, earlierIds: readonly string[]): RouteStep {
  const others = step.approvers.filter((person) => !earlierIds.includes(person.id));
  return others.length > 0 ? { ...step, approvers: others } : step;
}

/**
 * Puts today's people on the open steps of a route. `done` holds the steps already approved, each
 * with the one who approved it. A step comes back with no approvers when even stand-ins have run out.
 */
export function staffSteps(
  done: readonly RouteStep[],
  openRoles: readonly ApproverRole[],
  chainRoles: readonly ApproverRole[],
  pool: ApproverPool,
): RouteStep[] {
  const open = openRoles.map((role): RouteStep => {
    const approvers = withoutApplicant(pool.byRole[role], pool);
    return { role, approvers, standIn: approvers.length === 0 };
  });
  for (const step of open) {
    if (step.standIn) step.approvers = standIns(pool, chainRoles, [...done, ...open]);
  }
  const steps = [...done];
  for (const step of open) {
    // A step's only approver is sure to have approved it by the time that a later step opens.
    const certain = steps.flatMap(({ approvers }) => (approvers.length === 1 ? approvers : []));
    steps.push(
      withoutEarlierApprovers(
        step,
        certain.map((person) => person.id),
      ),
    );
  }
  return steps;
}

function reasonToPassUp(role: ApproverRole, pool: ApproverPool): SkippedStep['reason'] | null {
  if (role === 'manager' && !pool.hasManager) return 'noManager';
  const people = pool.byRole[role];
  return people.length > 0 && withoutApplicant(people, pool).length === 0 ? 'applicant' : null;
}

export function planRoute(chain: Chain, total: number, pool: ApproverPool): Route {
  const applies = chain.map(({ amountOver }) => amountOver === null || amountOver <= total);
  const lastApplying = applies.lastIndexOf(true);
  const roles: ApproverRole[] = [];
  const skipped: SkippedStep[] = [];
  chain.forEach(({ approverRole: role, amountOver }, index) => {
    const passUp = index < lastApplying ? reasonToPassUp(role, pool) : null;
    const reason = applies[index] ? passUp : 'belowThreshold';
    if (reason) skipped.push({ role, reason, amountOver, beforeStep: roles.length + 1 });
    else roles.push(role);
  });
  const chainRoles = chain.map((step) => step.approverRole);
  const steps: RouteStep[] =
    roles.length > 0
      ? staffSteps([], roles, chainRoles, pool)
      : [{ role: 'manager', approvers: standIns(pool, chainRoles, []), standIn: true }];
  return { steps, skipped, chainRoles };
}

/** The role that nobody can fill, which stops a submit. */
export function missingRole(route: Route): ApproverRole | undefined {
  return route.steps.find((step) => step.approvers.length === 0)?.role;
}
