import type { Person } from '../../contracts/primitives';
import type { ApproverPool, Chain, RouteStep, SkippedStep } from '../../contracts/route';
import type { ApproverRole, RequestType } from '../../contracts/vocabulary';

export interface Route {
  steps: RouteStep[];
  skipped: SkippedStep[];
  /** Every role of the chain at submit, skipped or not: the stand-ins of last resort. */
  chainRoles: ApproverRole[];
}

/** A pending request's route, and who approved each of its steps so far. */
export interface RouteProgress {
  type: RequestType;
  chainRoles: readonly ApproverRole[];
  steps: readonly RouteStep[];
  approvedBy: readonly Person[];
}

function withoutApplicant(people: readonly Person[], pool: ApproverPool): Person[] {
  return people.filter((person) => person.id !== pool.applicantId);
}

export function isOnRoute({ id }: Person, steps: readonly RouteStep[]): boolean {
  return steps.some(({ approvers }) => approvers.some((person) => person.id === id));
}

export function standIns(
  pool: ApproverPool,
  chainRoles: readonly ApproverRole[],
  steps: readonly RouteStep[],
  isEligible: (person: Person) => boolean = () => true,
): Person[] {
  const eligible = (people: readonly Person[]): Person[] => withoutApplicant(people, pool).filter(isEligible);
  const manager = eligible(pool.managersAbove).find((person) => !isOnRoute(person, steps));
  if (manager) return [manager];
  const admins = eligible(pool.admins);
  if (admins.length > 0) return admins;
  const ofChain = chainRoles.flatMap((role) => eligible(pool.byRole[role]));
  return [...new Map(ofChain.map((person) => [person.id, person])).values()];
}

function soleApproverId({ approvers }: RouteStep): string | undefined {
  return approvers.length === 1 ? approvers[0]?.id : undefined;
}

/** Two people for money: whoever passes every other step of a claim may not pass its last. */
function barredId(
  type: RequestType,
  stepCount: number,
  earlierIds: readonly (string | undefined)[],
): string | undefined {
  const isLastOfClaim = type === 'expense' && earlierIds.length === stepCount - 1;
  return isLastOfClaim && new Set(earlierIds).size === 1 ? earlierIds[0] : undefined;
}

export function barredFromNextStep({ type, steps, approvedBy }: RouteProgress): string | undefined {
  const earlierIds = approvedBy.map(({ id }) => id);
  return barredId(type, steps.length, earlierIds);
}

/** Whoever approved an earlier step is left out of a later one, unless nobody else is on it. */
export function withoutEarlierApprovers(
  step: RouteStep,
  earlierIds: readonly (string | undefined)[],
): RouteStep {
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
  { type, chainRoles }: Pick<RouteProgress, 'type' | 'chainRoles'>,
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
    // A step's only approver is expected to have approved it by the time that a later step opens.
    const earlierIds = steps.map(soleApproverId);
    const staffed = withoutEarlierApprovers(step, earlierIds);
    const barred = barredId(type, done.length + open.length, earlierIds);
    const others =
      barred && barred === soleApproverId(staffed)
        ? standIns(pool, chainRoles, steps, ({ id }) => id !== barred)
        : [];
    steps.push(others.length > 0 ? { ...staffed, approvers: others, standIn: true } : staffed);
  }
  return steps;
}

/** The steps that are not yet approved, with today's people, given who really approved the others. */
export function staffOpenSteps(progress: RouteProgress, pool: ApproverPool): RouteStep[] {
  const { steps, approvedBy } = progress;
  const done = steps.flatMap((step, index) => {
    const approver = approvedBy[index];
    return approver ? { ...step, approvers: [approver] } : [];
  });
  const openRoles = steps.slice(done.length).map(({ role }) => role);
  return staffSteps(done, openRoles, progress, pool).slice(done.length);
}

/**
 * One person, one tap: the latest approval also passes the following steps that only that person holds, but never
 * a finance step. Answers those, the progress after them, and the step that opens unless none is left.
 */
export function afterApproval(
  progress: RouteProgress,
  pool: ApproverPool,
): { passed: RouteStep[]; progress: RouteProgress; next?: RouteStep } {
  const open = staffOpenSteps(progress, pool);
  const approverId = progress.approvedBy.at(-1)?.id;
  const next = open.find((step) => step.role === 'finance' || soleApproverId(step) !== approverId);
  const passed = next ? open.slice(0, open.indexOf(next)) : open;
  const approvedBy = [...progress.approvedBy, ...passed.flatMap(({ approvers }) => approvers)];
  const steps = [...progress.steps.slice(0, progress.approvedBy.length), ...open];
  return { passed, progress: { ...progress, steps, approvedBy }, next };
}

function reasonToPassUp(role: ApproverRole, pool: ApproverPool): SkippedStep['reason'] | null {
  if (role === 'manager' && !pool.hasManager) return 'noManager';
  const people = pool.byRole[role];
  return people.length > 0 && withoutApplicant(people, pool).length === 0 ? 'applicant' : null;
}

export function planRoute(chain: Chain, total: number, pool: ApproverPool, type: RequestType): Route {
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
      ? staffSteps([], roles, { type, chainRoles }, pool)
      : [{ role: 'manager', approvers: standIns(pool, chainRoles, []), standIn: true }];
  return { steps, skipped, chainRoles };
}

/** The role that nobody can fill, which stops a submit. */
export function missingRole(route: Route): ApproverRole | undefined {
  return route.steps.find((step) => step.approvers.length === 0)?.role;
}
