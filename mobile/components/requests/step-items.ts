import type { Step } from '@expense-approval/core/wording/timeline';
import type { StepItem } from './StepList';

const marks: Record<Step['kind'], Pick<StepItem, 'icon' | 'tone'>> = {
  skipped: { icon: 'skip-next-outline' },
  ahead: { icon: 'account-outline' },
  waiting: { icon: 'clock-outline', tone: 'info' },
  unassigned: { icon: 'alert-circle-outline', tone: 'error' },
  submit: { icon: 'send-outline', tone: 'neutral' },
  withdraw: { icon: 'undo-variant', tone: 'neutral' },
  reassign: { icon: 'account-switch-outline', tone: 'neutral' },
  dismiss: { icon: 'eye-off-outline', tone: 'neutral' },
  replace: { icon: 'swap-vertical', tone: 'neutral' },
  cancel: { icon: 'close-circle-outline', tone: 'neutral' },
  remind: { icon: 'clock-outline', tone: 'neutral' },
  recount: { icon: 'calendar-blank', tone: 'neutral' },
  comment: { icon: 'comment-text-outline', tone: 'neutral' },
  pay: { icon: 'wallet-outline', tone: 'success' },
  correctPayment: { icon: 'pencil-outline', tone: 'neutral' },
  void: { icon: 'close-circle-outline', tone: 'error' },
  approve: { icon: 'check', tone: 'success' },
  return: { icon: 'undo-variant', tone: 'warning' },
  reject: { icon: 'close', tone: 'error' },
};

export function stepItem({ kind, notes, when, ...words }: Step): StepItem {
  return { ...marks[kind], ...words, notes: when ? [...notes, when] : notes };
}
