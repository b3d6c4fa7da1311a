import type { Payable, PayablesPage } from '@expense-approval/core/contracts/finance';
import { sum } from '@expense-approval/core/money';
import { useState, type ReactNode } from 'react';
import { ListFrame } from '@/components/frames/ListFrame';
import { Button } from '@/components/kit/buttons/Button';
import { ButtonRow } from '@/components/kit/buttons/ButtonRow';
import { Banner } from '@/components/kit/feedback/Banner';
import { EmptyState } from '@/components/kit/feedback/EmptyState';
import { Text } from '@/components/kit/text/Text';
import { useOnline } from '@/hooks/device/useOnline';
import { itemsOf, usePayables } from '@/hooks/finance/useFinance';
import { useTallyWords } from '@/hooks/finance/useTallyWords';
import { useI18n } from '@/hooks/wording/useI18n';
import { TotalCard } from '../TotalCard';
import { MakeBatchDialog, type BatchPlan } from './MakeBatchDialog';
import { PayeeCard } from './PayeeCard';

function planOf(chosen: readonly Payable[], { count, ready }: PayablesPage): BatchPlan {
  if (chosen.length === 0) return { ...ready, leftOut: count - ready.count, flagged: [] };
  return {
    claimIds: chosen.map(({ id }) => id),
    count: chosen.length,
    total: sum(chosen.map(({ total }) => total)).toNumber(),
    leftOut: 0,
    flagged: chosen.flatMap(({ number, obstacle }) => (obstacle ? number : [])),
  };
}

/** The approved claims that are in no batch, by employee. */
export function ToPayList({ tabs }: { tabs: ReactNode }): ReactNode {
  const { t, formatMoment } = useI18n();
  const tallyWords = useTallyWords();
  const online = useOnline();
  const query = usePayables();
  const [chosenIds, setChosenIds] = useState<ReadonlySet<string>>(new Set());
  // Fixed when the question is asked, so that a refresh cannot change what is being confirmed.
  const [asked, setAsked] = useState<BatchPlan | null>(null);
  const payees = itemsOf(query);
  const waiting = query.data?.pages[0];
  const chosen = payees.flatMap(({ claims }) => claims).filter(({ id }) => chosenIds.has(id));
  const plan = waiting?.count ? planOf(chosen, waiting) : null;

  function choose(ids: string[], isChosen: boolean): void {
    setChosenIds(
      new Set(isChosen ? [...chosenIds, ...ids] : [...chosenIds].filter((id) => !ids.includes(id))),
    );
  }

  const intro = waiting && plan && (
    <>
      {waiting.hold?.claims ? (
        <Banner
          tone="warning"
          title={t('finance.pay.held', { count: waiting.hold.claims })}
          message={t('finance.pay.heldHint', { when: formatMoment(waiting.hold.backupTakenAt) })}
        />
      ) : null}
      {waiting.restoredFrom && !waiting.hold?.claims ? (
        <Banner
          tone="warning"
          title={t('finance.pay.restored')}
          message={t('finance.pay.restoredHint', { when: formatMoment(waiting.restoredFrom) })}
        />
      ) : null}
      <TotalCard
        title={t('finance.pay.waiting')}
        note={t('finance.count.expense', { count: waiting.count })}
        total={waiting.total}
      />
    </>
  );

  const actions = plan && (
    <>
      {chosen.length > 0 && (
        <Text variant="label" aria-live="polite">
          {t('finance.pay.chosen', { tally: tallyWords(plan) })}
        </Text>
      )}
      <ButtonRow>
        {chosen.length > 0 && (
          <Button
            variant="secondary"
            label={t('finance.pay.clear')}
            onPress={() => setChosenIds(new Set())}
          />
        )}
        <Button
          label={t(chosen.length > 0 ? 'finance.pay.batchChosen' : 'finance.pay.batchAll')}
          disabled={!online || plan.count === 0}
          onPress={() => setAsked(plan)}
        />
      </ButtonRow>
    </>
  );

  return (
    <>
      <ListFrame
        title={t('finance.title')}
        filters={tabs}
        intro={intro}
        actions={actions}
        query={query}
        items={payees}
        keyOf={({ id }) => id}
        renderItem={(payee) => <PayeeCard payee={payee} chosenIds={chosenIds} onChoose={choose} />}
        empty={
          <EmptyState
            icon="check-circle-outline"
            title={t('finance.pay.empty')}
            message={t('finance.pay.emptyHint')}
          />
        }
      />
      {asked && <MakeBatchDialog plan={asked} onClose={() => setAsked(null)} />}
    </>
  );
}
