import type { ClaimFields } from '@expense-approval/core/contracts/fields';
import type { Spending } from '@expense-approval/core/contracts/reference';
import { limits } from '@expense-approval/core/limits';
import { completeLine, reviewClaim } from '@expense-approval/core/rules/claim';
import { type ReactNode, useCallback } from 'react';
import { FieldAnchor } from '@/components/fields/anchors';
import { Banner } from '@/components/kit/Banner';
import { useClaimLines } from '@/hooks/forms/useClaimLines';
import { useRequestForm } from '@/hooks/forms/useRequestForm';
import { useI18n } from '@/hooks/useI18n';
import { todayFor } from '@/services/drafts/starting-values';
import { Button } from '../controls';
import type { FormProps } from '../FormLoader';
import { FormSection } from '../layout';
import { RequestFormFrame } from '../RequestFormFrame';
import { ClaimHeading } from './ClaimHeading';
import { ClaimOutcome } from './ClaimOutcome';
import { LineEditor } from './LineEditor';
import { LineList } from './LineList';

export function ClaimForm({
  opened,
  reference,
  history: spending,
}: FormProps<'expense', Spending>): ReactNode {
  const { t, formatMoney, describeFault } = useI18n();
  const { baseCurrency } = reference;
  const review = useCallback(
    (claim: ClaimFields, requestId: string) =>
      reviewClaim(
        { ...claim, lines: claim.lines.map((line) => completeLine(line, baseCurrency)) },
        { requestId, reference, spending, today: todayFor(reference) },
      ),
    [reference, spending, baseCurrency],
  );
  const form = useRequestForm(opened, review);
  const lines = useClaimLines(form, reference, spending);
  const { values, assessment } = form;
  const linesError = form.shownErrors.find(({ path }) => path === 'lines');
  const isFull = values.lines.length >= limits.linesPerClaim;
  const openIndex = values.lines.findIndex(({ id }) => id === lines.openId);
  const openLine = values.lines[openIndex];

  return (
    <RequestFormFrame
      form={form}
      reference={reference}
      focus={lines.openId}
      summary={formatMoney(assessment.total, baseCurrency)}
    >
      <ClaimHeading {...{ form, reference, spending }} />
      <FormSection title={t('requests.detail.lines', { count: values.lines.length })}>
        <LineList
          {...{ form, lines, baseCurrency }}
          editor={
            openLine && (
              <LineEditor
                key={openLine.id}
                line={openLine}
                index={openIndex}
                canCopy={!isFull}
                {...{ form, lines, reference, spending }}
              />
            )
          }
        />
        <FieldAnchor name="lines">
          <Button
            variant="secondary"
            icon={isFull ? undefined : 'plus'}
            label={isFull ? t('forms.claim.full', { count: limits.linesPerClaim }) : t('forms.claim.addLine')}
            disabled={isFull}
            onPress={lines.add}
          />
        </FieldAnchor>
        {linesError && <Banner tone="error" message={describeFault(linesError)} />}
      </FormSection>
      <ClaimOutcome form={form} openId={lines.openId} />
    </RequestFormFrame>
  );
}
