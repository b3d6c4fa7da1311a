import { industries, type PeriodChoice } from '@expense-approval/core/contracts/dashboards';
import { useState, type ReactNode } from 'react';
import { IndicatorCard } from '@/components/dashboards/IndicatorCard';
import { PeriodPicker } from '@/components/dashboards/PeriodPicker';
import { DetailFrame } from '@/components/frames/DetailFrame';
import { QueryPlaceholder } from '@/components/frames/QueryPlaceholder';
import { Banner } from '@/components/kit/feedback/Banner';
import { Button } from '@/components/kit/buttons/Button';
import { Card } from '@/components/kit/cards/Card';
import { Row } from '@/components/kit/cards/Row';
import { Text } from '@/components/kit/text/Text';
import { useCardAdder } from '@/hooks/dashboards/useCardAdder';
import { useI18n } from '@/hooks/wording/useI18n';
import { screenErrorOf, useIndicators, useReadings } from '@/hooks/dashboards/useIndicators';
import { useParams } from '@/hooks/navigation/useRouter';

export default function IndicatorPreview(): ReactNode {
  const { id, code } = useParams<'DashboardPreview'>();
  const { t, language } = useI18n();
  const [choice, setChoice] = useState<PeriodChoice>({ granularity: 'month' });
  const library = useIndicators();
  const readings = useReadings(`/indicators/${encodeURIComponent(code)}`, choice);
  const adder = useCardAdder(id);
  const added = adder.has(code);
  const data = library.data?.find((each) => each.code === code);
  const base = library.data?.find((each) => each.code === data?.weightedBy);

  return (
    <DetailFrame
      title={data?.name[language] ?? t('dashboards.library.title')}
      parent={{ screen: 'DashboardLibrary', params: { id } }}
      query={library.data ? { ...readings, data, error: screenErrorOf(readings) } : { ...library, data }}
      actions={() => (
        <>
          {!added && adder.fullMessage && <Banner tone="info" message={adder.fullMessage} />}
          <Button
            icon={added ? 'check' : 'plus'}
            label={t(added ? 'dashboards.library.added' : 'dashboards.library.addToDashboard')}
            disabled={added || adder.disabled || data?.restricted}
            onPress={() => adder.add(code)}
          />
        </>
      )}
    >
      {(indicator) => (
        <>
          <Text color="muted">{indicator.definition[language]}</Text>
          {!indicator.restricted && (
            <PeriodPicker choice={choice} readings={readings.data} onChange={setChoice} />
          )}
          {readings.data ? (
            <IndicatorCard
              title={indicator.name[language]}
              indicator={indicator}
              reading={readings.data.items[0]}
              currency={readings.data.currency}
            />
          ) : (
            <QueryPlaceholder query={readings} />
          )}
          <Card>
            <Row
              label={t('dashboards.library.category')}
              value={t(`dashboards.category.${indicator.category}`)}
            />
            <Row
              label={t('dashboards.library.industry')}
              value={
                indicator.industryTags.length === industries.length
                  ? t('dashboards.library.allIndustries')
                  : indicator.industryTags.map((tag) => t(`dashboards.industry.${tag}`)).join(' · ')
              }
            />
            <Row
              label={t('dashboards.library.better')}
              value={t(indicator.higherIsBetter ? 'dashboards.library.higher' : 'dashboards.library.lower')}
            />
            <Row
              label={t('dashboards.library.rollUp')}
              value={
                base
                  ? t('dashboards.rollUp.weighted', { name: base.name[language] })
                  : t(`dashboards.rollUp.${indicator.rollUp}`)
              }
            />
            <Row
              label={t('dashboards.library.audience')}
              value={t(
                indicator.audience === 'analysts' ? 'dashboards.analystsOnly' : 'dashboards.library.everyone',
              )}
            />
            <Row label={t('dashboards.library.code')} value={indicator.code} />
          </Card>
        </>
      )}
    </DetailFrame>
  );
}
