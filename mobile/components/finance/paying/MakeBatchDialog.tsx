import type { ReactNode } from 'react';
import { Banner } from '@/components/kit/feedback/Banner';
import { ErrorBanner } from '@/components/kit/feedback/ErrorBanner';
import { ConfirmDialog } from '@/components/kit/overlays/Dialog';
import { useOnline } from '@/hooks/device/useOnline';
import { useMakeBatch } from '@/hooks/finance/useFinance';
import { useTallyWords, type Tally } from '@/hooks/finance/useTallyWords';
import { useRouter } from '@/hooks/navigation/useRouter';
import { isConflict } from '@/hooks/requests/useRequests';
import { useI18n } from '@/hooks/wording/useI18n';
import { batchLink } from '@/services/links';
import { someOf } from './claim-numbers';

export interface BatchPlan extends Tally {
  /** Without them, all that are ready. */
  claimIds?: string[];
  /** How many waiting claims a batch of all passes over. */
  leftOut: number;
  /** The numbers of chosen claims that have a warning. */
  flagged: string[];
}

export function MakeBatchDialog({ plan, onClose }: { plan: BatchPlan; onClose(): void }): ReactNode {
  const { t } = useI18n();
  const tallyWords = useTallyWords();
  const online = useOnline();
  const router = useRouter();
  const { mutate, isPending, error } = useMakeBatch();

  function confirm(): void {
    mutate(
      { claimIds: plan.claimIds, expected: { count: plan.count, total: plan.total } },
      {
        onSuccess({ number, leftOut }) {
          onClose();
          router.push(batchLink(number, someOf(leftOut)));
        },
      },
    );
  }

  return (
    <ConfirmDialog
      visible
      title={t('finance.pay.confirmTitle')}
      message={`${tallyWords(plan)}\n${t('finance.pay.confirmHint')}`}
      confirmLabel={t('finance.pay.confirm')}
      busy={isPending}
      disabled={!online || isConflict(error)}
      onConfirm={confirm}
      onCancel={onClose}
    >
      {plan.leftOut > 0 && (
        <Banner tone="info" message={t('finance.pay.willLeaveOut', { count: plan.leftOut })} />
      )}
      {plan.flagged.length > 0 && (
        <Banner tone="warning" message={t('finance.pay.flagged', { numbers: someOf(plan.flagged) })} />
      )}
      {isConflict(error) ? (
        <Banner tone="error" message={t('finance.pay.movedOn')} />
      ) : (
        <ErrorBanner error={error} />
      )}
    </ConfirmDialog>
  );
}
