import type { RequestHeader, TimelineEntry } from '@expense-approval/core/contracts/requests';
import type { RouteStep, SkippedStep } from '@expense-approval/core/contracts/route';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { useHeadlineWords } from '@/hooks/wording/useHeadlineWords';
import { useI18n } from '@/hooks/wording/useI18n';
import { useRouteWords } from '@/hooks/wording/useRouteWords';
import type { StepItem } from './StepList';

const marks: Record<TimelineEntry['action'], Pick<StepItem, 'icon' | 'tone'>> = {
  submit: { icon: 'send-outline', tone: 'neutral' },
  withdraw: { icon: 'undo-variant', tone: 'neutral' },
  reassign: { icon: 'account-switch-outline', tone: 'neutral' },
  dismiss: { icon: 'eye-off-outline', tone: 'neutral' },
  replace: { icon: 'swap-vertical', tone: 'neutral' },
  cancel: { icon: 'close-circle-outline', tone: 'neutral' },
  recount: { icon: 'calendar-blank', tone: 'neutral' },
  comment: { icon: 'comment-text-outline', tone: 'neutral' },
  approve: { icon: 'check', tone: 'success' },
  return: { icon: 'undo-variant', tone: 'warning' },
  reject: { icon: 'close', tone: 'error' },
};

interface StepItems {
  /** The skipped steps that would have come just before that position. */
  skippedBefore(position: number, skipped: readonly SkippedStep[]): StepItem[];
  /** A step that nobody has acted on; with `since`, the one that has the request. */
  open(step: RouteStep & Partial<RequestHeader['waitingOn']>, position: number): StepItem;
  done(entry: TimelineEntry): StepItem;
}

/** Words the steps of a route and the entries of a timeline as the items of a `StepList`. */
export function useStepItems(type: RequestType): StepItems {
  const { t, formatDays, formatMoment } = useI18n();
  const { quantity } = useHeadlineWords();
  const words = useRouteWords();

  function titleOf({
    action,
    round,
    actorName,
    days,
    number = '',
    from = [],
    to = [],
  }: TimelineEntry): string {
    if (action === 'replace') return t('replacement.replacedBy', { number });
    if (action === 'recount') {
      return t('route.recounted', {
        before: formatDays(days?.before ?? 0),
        after: formatDays(days?.after ?? 0),
      });
    }
    if (action !== 'reassign') {
      return t(`route.did.${action === 'submit' && round > 1 ? 'resubmit' : action}`, {
        name: actorName ?? '',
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
          icon: 'skip-next-outline',
          title: t('route.skipped', { role: t(`vocabulary.approverRole.${role}`) }),
          notes: [t(`route.why.${reason}`, { threshold: quantity(type, amountOver ?? 0) })],
        })),
    open({ role, approvers, standIn, since }, position) {
      const notes = [words.step(position, role, standIn && approvers.length > 0)];
      if (since) notes.push(t('route.waitingSince', { since: formatMoment(since) }));
      if (approvers.length === 0) {
        return {
          icon: 'alert-circle-outline',
          tone: 'error',
          title: t('route.nobody'),
          notes: [...notes, t('route.nobodyHint')],
        };
      }
      const title = words.anyOf(approvers);
      return since
        ? { icon: 'clock-outline', tone: 'info', title, notes }
        : { icon: 'account-outline', title, notes };
    },
    done: (entry) => ({
      ...marks[entry.action],
      title: titleOf(entry),
      notes: [...(entry.role ? [words.step(entry.step, entry.role)] : []), formatMoment(entry.at)],
      comment: entry.comment,
    }),
  };
}
