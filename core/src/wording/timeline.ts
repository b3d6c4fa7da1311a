import type { RequestDetail, RequestHeader, TimelineEntry } from '../contracts/requests';
import type { RouteStep, SkippedStep } from '../contracts/route';
import type { RequestType } from '../contracts/vocabulary';
import { headlineWords } from './headlines';
import { describeReduction } from './reductions';
import { routeWords } from './route';
import type { OrganisationWords } from './words';

export interface Step {
  /** What was done; or a step that was skipped, has the request, is still ahead, or has nobody. */
  kind: TimelineEntry['action'] | 'skipped' | 'waiting' | 'ahead' | 'unassigned';
  title: string;
  notes: string[];
  /** When it was done. */
  when?: string;
  comment?: string | null;
  /** An approval's reductions, each with its reason. */
  reductions?: string[];
}

interface StepWords {
  /** The skipped steps that would have come just before that position. */
  skippedBefore(position: number, skipped: readonly SkippedStep[]): Step[];
  /** A step that nobody has acted on; with `since`, the one that has the request. */
  open(step: RouteStep & Partial<RequestHeader['waitingOn']>, position: number): Step;
  done(entry: TimelineEntry): Step;
}

function stepWords(organisation: OrganisationWords, type: RequestType): StepWords {
  const { t, formatDay, formatDays, formatMoment } = organisation;
  const { quantity } = headlineWords(organisation);
  const words = routeWords(organisation);

  function titleOf({
    action,
    round,
    actorName,
    coverFor,
    days,
    payment,
    number = '',
    from = [],
    to = [],
  }: TimelineEntry): string {
    if (action === 'replace') return t('replacement.replacedBy', { number });
    if (action === 'pay' || action === 'correctPayment' || action === 'void')
      return t(`payment.did.${action}`, {
        name: actorName ?? '',
        day: payment ? formatDay(payment.paidOn) : '',
      });
    if (action === 'recount') {
      return t('route.recounted', {
        before: formatDays(days?.before ?? 0),
        after: formatDays(days?.after ?? 0),
      });
    }
    if (action !== 'reassign') {
      return t(`route.did.${action === 'submit' && round > 1 ? 'resubmit' : action}`, {
        name: words.approver({ name: actorName ?? '', coverFor }),
      });
    }
    const move = to.length === 0 ? 'unassigned' : from.length === 0 ? 'assigned' : 'reassigned';
    return t(`route.${move}`, { from: words.anyOf(from), to: words.anyOf(to) });
  }

  return {
    skippedBefore: (position, skipped) =>
      skipped
        .filter(({ beforeStep }) => beforeStep === position)
        .map(({ role, reason, amountOver }) => ({
          kind: 'skipped',
          title: t('route.skipped', { role: t(`vocabulary.approverRole.${role}`) }),
          notes: [t(`route.why.${reason}`, { threshold: quantity(type, amountOver ?? 0) })],
        })),
    open({ role, approvers, standIn, since }, position) {
      const notes = [words.step(position, role, standIn && approvers.length > 0)];
      if (since) notes.push(t('route.waitingSince', { since: formatMoment(since) }));
      if (approvers.length === 0) {
        return {
          kind: 'unassigned',
          title: t('route.nobody'),
          notes: [...notes, t('route.nobodyHint')],
        };
      }
      return { kind: since ? 'waiting' : 'ahead', title: words.anyOf(approvers), notes };
    },
    done: (entry) => ({
      kind: entry.action,
      title: titleOf(entry),
      notes: [
        ...(entry.role ? [words.step(entry.step, entry.role)] : []),
        ...(entry.payment?.reference ? [t('payment.reference', { reference: entry.payment.reference })] : []),
      ],
      when: formatMoment(entry.at),
      comment: entry.comment,
      reductions: entry.reductions?.map((reduction) => describeReduction(organisation, reduction)),
    }),
  };
}

/** What has happened in every round, then the steps still to come. A skipped step shows where it was passed. */
export function timelineSteps(words: OrganisationWords, request: RequestDetail): Step[] {
  const { type, timeline, route, currentStep, waitingOn } = request;
  const { skippedBefore, open, done } = stepWords(words, type);
  const items: Step[] = [];
  let skipped: SkippedStep[] = [];

  for (const entry of timeline) {
    items.push(done(entry));
    if (entry.action === 'submit') skipped = entry.skipped ?? [];
    if (entry.action === 'submit' || entry.action === 'approve')
      items.push(...skippedBefore(entry.step + 1, skipped));
  }
  if (waitingOn) {
    [waitingOn, ...route.slice(currentStep)].forEach((step, ahead) => {
      const position = currentStep + ahead;
      items.push(open(step, position), ...skippedBefore(position + 1, skipped));
    });
  }
  return items;
}

/** Who would approve a request that has not been submitted yet. */
export function plannedSteps(
  words: OrganisationWords,
  type: RequestType,
  steps: readonly RouteStep[],
  skipped: readonly SkippedStep[],
): Step[] {
  const { skippedBefore, open } = stepWords(words, type);
  const items = steps.flatMap((step, index) => [open(step, index + 1), ...skippedBefore(index + 2, skipped)]);
  return [...skippedBefore(1, skipped), ...items];
}
