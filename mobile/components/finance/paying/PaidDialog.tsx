import { type Batch, paymentSchema } from '@expense-approval/core/contracts/finance';
import { fieldErrorsOf } from '@expense-approval/core/contracts/problem';
import { useState, type ReactNode } from 'react';
import { DateField } from '@/components/fields/DateField';
import { TextField } from '@/components/fields/TextField';
import { ErrorBanner } from '@/components/kit/feedback/ErrorBanner';
import { ConfirmDialog } from '@/components/kit/overlays/Dialog';
import { useOnline } from '@/hooks/device/useOnline';
import { useMarkPaid } from '@/hooks/finance/useFinance';
import { useTallyWords } from '@/hooks/finance/useTallyWords';
import { useToday } from '@/hooks/finance/useToday';
import { useI18n } from '@/hooks/wording/useI18n';
import { ApiProblem } from '@/services/http';
import { showToast } from '@/services/toast';

/** Marks a batch paid, or corrects the day and reference of one that is. */
export function PaidDialog({ batch, onClose }: { batch: Batch; onClose(): void }): ReactNode {
  const { t, describeFault } = useI18n();
  const tallyWords = useTallyWords();
  const online = useOnline();
  const today = useToday();
  const [isCorrection] = useState(batch.paidOn !== null);
  const [paidOn, setPaidOn] = useState<string | null>(batch.paidOn ?? today);
  const [reference, setReference] = useState(batch.reference ?? '');
  const [wasTried, setWasTried] = useState(false);
  const { mutate, isPending, error } = useMarkPaid(batch.number);

  const payment = paymentSchema.safeParse({ paidOn: paidOn ?? '', reference });
  const refused = error instanceof ApiProblem ? error.problem.errors : [];
  const faults = wasTried && payment.error ? fieldErrorsOf(payment.error) : refused;
  const errorOf = (path: string): string | undefined =>
    faults.filter((fault) => fault.path === path).map(describeFault)[0];

  function confirm(): void {
    setWasTried(true);
    if (!payment.success || isPending) return;
    mutate(payment.data, {
      onSuccess() {
        onClose();
        showToast(t(isCorrection ? 'finance.paid.corrected' : 'finance.paid.done', { number: batch.number }));
      },
    });
  }

  return (
    <ConfirmDialog
      visible
      title={t(isCorrection ? 'finance.paid.correct' : 'finance.paid.title', { number: batch.number })}
      message={`${tallyWords(batch)}\n${t(isCorrection ? 'finance.paid.correctHint' : 'finance.paid.hint')}`}
      confirmLabel={t(isCorrection ? 'common.save' : 'finance.paid.mark')}
      busy={isPending}
      disabled={!online}
      onConfirm={confirm}
      onCancel={onClose}
    >
      <DateField label={t('payment.paidOn')} value={paidOn} error={errorOf('paidOn')} onChange={setPaidOn} />
      <TextField
        optional
        label={t('finance.paid.reference')}
        hint={t('finance.paid.referenceHint')}
        value={reference}
        error={errorOf('reference')}
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={confirm}
        onChangeText={setReference}
      />
      {refused.length === 0 && <ErrorBanner error={error} />}
    </ConfirmDialog>
  );
}
