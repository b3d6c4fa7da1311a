import { askedReductionSchema, type AskedReduction } from '@expense-approval/core/contracts/approving';
import type { Line } from '@expense-approval/core/contracts/fields';
import { fieldErrorsOf, type Fault } from '@expense-approval/core/contracts/problem';
import type { Claim } from '@expense-approval/core/contracts/requests';
import { approvedAmount, reductionErrors } from '@expense-approval/core/rules/approval/reductions';
import { parseAmountOrZero, typedNumber } from '@expense-approval/core/typed-numbers';
import { useState, type ReactNode } from 'react';
import { DecimalField, TextField } from '@/components/fields/TextField';
import { ConfirmDialog } from '@/components/kit/overlays/Dialog';
import { useI18n } from '@/hooks/wording/useI18n';
import { decimalMark } from '@/services/drafts/values/decimal-mark';

interface Props {
  claim: Claim;
  line: Line;
  position: number;
  /** This approver's unsent reductions: of this line, and of the others. */
  own: AskedReduction | undefined;
  others: AskedReduction[];
  onReduce(reduction: AskedReduction): void;
  onCancel(): void;
}

export function ReductionDialog({
  claim,
  line,
  position,
  own,
  others,
  onReduce,
  onCancel,
}: Props): ReactNode {
  const { t, describeFault, formatMoney } = useI18n();
  const [typed, setTyped] = useState(typedNumber(own?.amount ?? null, decimalMark));
  const [reason, setReason] = useState(own?.reason ?? '');
  const [wasTried, setWasTried] = useState(false);
  const { lines, reductions: earlier = [] } = claim;
  const currency = line.currency ?? claim.currency;

  const { value, fault } = parseAmountOrZero(typed, decimalMark, currency);
  const reduction = { lineId: line.id, amount: value ?? 0, reason: reason.trim() };
  const { error: unfit } = askedReductionSchema.safeParse(reduction);
  const errors = unfit ? fieldErrorsOf(unfit) : reductionErrors(lines, earlier, [reduction, ...others]);
  const missing: Fault | undefined = value === null ? { code: 'required' } : undefined;
  const amountFault = fault ?? missing ?? errors.find(({ path }) => !path.endsWith('reason'));
  const reasonFault = errors.find(({ path }) => path.endsWith('reason'));

  function confirm(): void {
    setWasTried(true);
    if (!amountFault && !reasonFault) onReduce(reduction);
  }

  return (
    <ConfirmDialog
      visible
      title={t('reducing.title', { line: position })}
      message={line.description}
      confirmLabel={t('reducing.reduce')}
      onConfirm={confirm}
      onCancel={onCancel}
    >
      <DecimalField
        autoFocus
        label={t('reducing.amount')}
        unit={currency}
        hint={t('reducing.amountHint', { amount: formatMoney(approvedAmount(line, earlier), currency) })}
        value={typed}
        error={wasTried && amountFault ? describeFault(amountFault) : undefined}
        onChangeText={setTyped}
      />
      <TextField
        multiline
        label={t('reducing.reason')}
        hint={t('reducing.reasonHint', { name: claim.applicant.name })}
        value={reason}
        error={wasTried && reasonFault ? describeFault(reasonFault) : undefined}
        onChangeText={setReason}
      />
    </ConfirmDialog>
  );
}
