import { useState, type ReactNode } from 'react';
import { BatchSummary } from '@/components/finance/paying/BatchSummary';
import { PaidDialog } from '@/components/finance/paying/PaidDialog';
import { RegisterHeadings, RegisterRow } from '@/components/finance/register/RegisterRow';
import { FullWidth } from '@/components/frames/FullWidth';
import { ListFrame } from '@/components/frames/ListFrame';
import { Button } from '@/components/kit/buttons/Button';
import { EmptyState } from '@/components/kit/feedback/EmptyState';
import { useIsDesk } from '@/hooks/device/useIsDesk';
import { useOnline } from '@/hooks/device/useOnline';
import { itemsOf, useBatch, useRegister } from '@/hooks/finance/useFinance';
import { useParams } from '@/hooks/navigation/useRouter';
import { useI18n } from '@/hooks/wording/useI18n';
import { financeLink } from '@/services/links';

export default function BatchScreen(): ReactNode {
  const { t } = useI18n();
  const { number, leftOut } = useParams<'FinanceBatch'>();
  const online = useOnline();
  const isTable = useIsDesk();
  const batchQuery = useBatch(number);
  const claims = useRegister({ batch: Number(number) });
  const [isMarking, setMarking] = useState(false);
  const batch = batchQuery.data;

  return (
    <FullWidth>
      <ListFrame
        title={t('finance.batch.title', { number })}
        parent={financeLink('batches')}
        intro={
          batch && (
            <>
              <BatchSummary batch={batch} leftOut={leftOut} />
              {isTable && <RegisterHeadings />}
            </>
          )
        }
        refreshIntro={batchQuery.refetch}
        isTable={isTable}
        query={batch ? claims : batchQuery}
        items={batch ? itemsOf(claims) : []}
        keyOf={({ id }) => id}
        renderItem={(item) => <RegisterRow item={item} />}
        empty={<EmptyState icon="receipt-text-outline" title={t('finance.batch.noClaims')} />}
        actions={
          batch &&
          batch.state !== 'exported' && (
            <Button
              variant={batch.paidOn ? 'secondary' : 'primary'}
              label={t(batch.paidOn ? 'finance.paid.correct' : 'finance.paid.mark')}
              disabled={!online}
              onPress={() => setMarking(true)}
            />
          )
        }
      />
      {batch && isMarking && <PaidDialog batch={batch} onClose={() => setMarking(false)} />}
    </FullWidth>
  );
}
