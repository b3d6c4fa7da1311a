import type { ClaimFields } from '@expense-approval/core/contracts/fields';
import type { Spending } from '@expense-approval/core/contracts/reference';
import { limits } from '@expense-approval/core/limits';
import { completeLine, reviewClaim } from '@expense-approval/core/rules/claim';
import { approvedTrips, countedExpenses } from '@expense-approval/core/rules/expenses';
import type { Review } from '@expense-approval/core/rules/review';
import { type ReactNode, useMemo } from 'react';
import { FieldAnchor } from '@/components/fields/anchors';
import { Banner } from '@/components/kit/feedback/Banner';
import { Button } from '@/components/kit/buttons/Button';
import { useDraftState } from '@/hooks/forms/useDraftState';
import { useOpenLine } from '@/hooks/forms/useOpenLine';
import { useRequestForm } from '@/hooks/forms/useRequestForm';
import { useStableIds } from '@/hooks/forms/useStableIds';
import { useAddReceipts } from '@/hooks/receipts/useAddReceipts';
import { useEarlierRates } from '@/hooks/reference/useEarlierRates';
import { useI18n } from '@/hooks/wording/useI18n';
import { editDraft } from '@/services/drafts';
import { addLines } from '@/services/drafts/values/claim-edits';
import { blankLine, deviceToday, likelyDate, todayFor } from '@/services/drafts/values/starting-values';
import type { FormProps } from '../FormLoader';
import { RequestFormFrame } from '../RequestFormFrame';
import { ClaimHeading } from './ClaimHeading';
import { ClaimOutcome } from './ClaimOutcome';
import { CostCentreField } from './CostCentreField';
import { DraftReceipts } from './DraftReceipts';
import { FoldedLine } from './FoldedLine';
import { summariseLines } from './line-summary';
import { LineEditor } from './LineEditor';
import { LinesHeading } from './LinesHeading';

export function ClaimForm({
  handle,
  reference: synced,
  history: spending,
}: FormProps<'expense', Spending>): ReactNode {
  const { t, formatMoney, describeFault } = useI18n();
  const reference = useEarlierRates(synced, handle);
  const { baseCurrency } = reference;
  const draftId = useDraftState(handle, ({ draft }) => draft.id);
  const counted = useMemo(() => countedExpenses(spending, draftId), [spending, draftId]);
  const review = (claim: ClaimFields, requestId: string): Review =>
    reviewClaim(
      { ...claim, lines: claim.lines.map((line) => completeLine(line, reference)) },
      { requestId, reference, spending, counted, today: todayFor(reference) },
    );
  const form = useRequestForm(handle, review);
  const [openId, open] = useOpenLine(form);
  const adding = useAddReceipts(handle, baseCurrency, openId, () => open(null));
  const { set, errorAt } = form;
  const { title, tripId, cityId, lines } = form.values;
  const ids = useStableIds(lines.map(({ id }) => id));
  const linesError = form.shownErrors.find(({ path }) => path === 'lines');
  const isFull = lines.length >= limits.linesPerClaim;
  const summaryOf = summariseLines(form, reference);

  function addLine(): void {
    const { tripId: linkedId, lines: latest } = handle.draft.values;
    const trip = approvedTrips(spending.trips).find(({ id }) => id === linkedId);
    const line = blankLine(latest.at(-1)?.date ?? likelyDate(trip, deviceToday()), baseCurrency);
    editDraft(handle, (claim) => addLines(claim, [line]));
    open(line.id);
  }

  function renderLine(index: number): ReactNode {
    const line = lines[index];
    if (!line) return null;
    return line.id === openId ? (
      <LineEditor {...{ form, line, index, reference, spending, counted }} canCopy={!isFull} onOpen={open} />
    ) : (
      <FoldedLine line={summaryOf(line, index)} handle={handle} onOpen={open} />
    );
  }

  return (
    <DraftReceipts form={form} openId={openId}>
      <RequestFormFrame
        form={form}
        reference={reference}
        summary={formatMoney(form.assessment.total, baseCurrency)}
        rows={{ ids, openId, render: renderLine }}
        afterRows={
          <>
            <FieldAnchor name="lines">
              <Button
                variant="secondary"
                icon={isFull ? undefined : 'plus'}
                label={
                  isFull ? t('forms.claim.full', { count: limits.linesPerClaim }) : t('forms.claim.addLine')
                }
                disabled={isFull}
                onPress={addLine}
              />
            </FieldAnchor>
            {linesError && <Banner tone="error" message={describeFault(linesError)} />}
            <ClaimOutcome form={form} openId={openId} trips={spending.trips} />
            <CostCentreField
              costCentres={reference.costCentres}
              value={form.values.costCentre ?? null}
              error={errorAt('costCentre')}
              onChange={(costCentre) => set({ costCentre })}
            />
          </>
        }
      >
        <ClaimHeading
          {...{ handle, title, tripId, cityId, reference, spending }}
          titleError={errorAt('title')}
          tripError={errorAt('tripId')}
          cityError={errorAt('cityId')}
        />
        <LinesHeading form={form} reference={reference} adding={adding} isLineOpen={openId !== null} />
      </RequestFormFrame>
    </DraftReceipts>
  );
}
