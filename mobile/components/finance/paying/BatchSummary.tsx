import type { Batch } from '@expense-approval/core/contracts/finance';
import type { ReactNode } from 'react';
import { ButtonRow } from '@/components/kit/buttons/ButtonRow';
import { Pill } from '@/components/kit/cards/Pill';
import { Row } from '@/components/kit/cards/Row';
import { Banner } from '@/components/kit/feedback/Banner';
import { Text } from '@/components/kit/text/Text';
import { batchPath } from '@/hooks/finance/useFinance';
import { useI18n } from '@/hooks/wording/useI18n';
import { DownloadButton } from '../DownloadButton';
import { TotalCard } from '../TotalCard';
import { someOf } from './claim-numbers';

export function BatchPill({ batch: { state, paidOn } }: { batch: Batch }): ReactNode {
  const { t, formatDay } = useI18n();
  if (paidOn) return <Pill tone="success" label={t('payment.paidNote', { day: formatDay(paidOn) })} />;
  return state === 'unpaid' ? (
    <Pill tone="info" label={t('finance.batch.unpaid')} />
  ) : (
    <Pill label={t('payment.state.exported')} />
  );
}

/** `leftOut` names the claims that were passed over when it was made. */
export function BatchSummary({ batch, leftOut }: { batch: Batch; leftOut?: string }): ReactNode {
  const { t, language, formatMoment } = useI18n();
  const { number, count, total, madeAt, reference, mayBePaidSince, lateNotices } = batch;
  return (
    <>
      {mayBePaidSince && (
        <Banner
          tone="warning"
          title={t('finance.batch.mayBePaid')}
          message={t('finance.batch.mayBePaidHint', { when: formatMoment(mayBePaidSince) })}
        />
      )}
      {lateNotices.length > 0 && (
        <Banner
          tone="warning"
          title={t('finance.batch.lateNotices', { numbers: someOf(lateNotices) })}
          message={t('finance.batch.lateNoticesHint')}
        />
      )}
      {leftOut ? (
        <Banner
          tone="info"
          title={t('finance.batch.leftOut', { numbers: leftOut })}
          message={t('finance.batch.leftOutHint')}
        />
      ) : null}
      <TotalCard
        title={t('finance.count.expense', { count })}
        note={t('finance.batch.made', { when: formatMoment(madeAt) })}
        total={total}
      >
        <Row label={t('finance.register.payment')} value={<BatchPill batch={batch} />} />
        {reference ? <Row label={t('finance.paid.reference')} value={reference} /> : null}
        {batch.hasFile ? (
          <ButtonRow>
            {(['xlsx', 'zip'] as const).map((format) => (
              <DownloadButton
                key={format}
                variant="secondary"
                label={t(`finance.batch.${format}`)}
                path={`${batchPath(number)}/file`}
                query={{ format, language }}
                name={`batch-${number}.${format}`}
              />
            ))}
          </ButtonRow>
        ) : (
          <Text variant="small" color="muted">
            {t('finance.batch.noFile')}
          </Text>
        )}
      </TotalCard>
    </>
  );
}
