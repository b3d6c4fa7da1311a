import { unique } from '@expense-approval/core/collections';
import {
  indicatorCategories,
  industries,
  type IndicatorFilter,
} from '@expense-approval/core/contracts/dashboards';
import { searchIndicators } from '@expense-approval/core/indicators/search';
import { useState, type ReactNode } from 'react';
import { LibraryRow } from '@/components/dashboards/LibraryRow';
import { ListFrame } from '@/components/frames/ListFrame';
import { NoMatches } from '@/components/frames/NoMatches';
import { Banner } from '@/components/kit/feedback/Banner';
import { ChipRow } from '@/components/kit/inputs/Chips';
import { SearchField } from '@/components/kit/inputs/SearchField';
import { useCardAdder } from '@/hooks/dashboards/useCardAdder';
import { useI18n } from '@/hooks/wording/useI18n';
import { useIndicators } from '@/hooks/dashboards/useIndicators';
import { useOwnIndustry } from '@/hooks/dashboards/useOwnIndustry';
import { useParams, useRouter } from '@/hooks/navigation/useRouter';
import { dashboardLink } from '@/services/links';

export default function IndicatorLibrary(): ReactNode {
  const { id } = useParams<'DashboardLibrary'>();
  const { t } = useI18n();
  const router = useRouter();
  const query = useIndicators();
  const adder = useCardAdder(id);
  const ownIndustry = useOwnIndustry();
  const [filter, setFilter] = useState<IndicatorFilter>({ industry: ownIndustry });
  const items = searchIndicators(query.data ?? [], filter);

  return (
    <ListFrame
      title={t('dashboards.library.title')}
      count={items.length}
      parent={dashboardLink(id)}
      filters={
        <>
          <SearchField
            label={t('dashboards.library.search')}
            value={filter.q ?? ''}
            onChangeText={(q) => setFilter({ ...filter, q })}
          />
          <ChipRow
            label={t('dashboards.library.category')}
            options={[undefined, ...indicatorCategories].map((value) => ({
              value,
              label: t(value ? `dashboards.category.${value}` : 'dashboards.library.allCategories'),
            }))}
            value={filter.category}
            onChange={(category) => setFilter({ ...filter, category })}
          />
          <ChipRow
            label={t('dashboards.library.industry')}
            // The one that is on at the start comes early in the row, where it is in view.
            options={unique([undefined, ownIndustry, ...industries]).map((value) => ({
              value,
              label: t(value ? `dashboards.industry.${value}` : 'dashboards.library.allIndustries'),
            }))}
            value={filter.industry}
            onChange={(industry) => setFilter({ ...filter, industry })}
          />
          {adder.fullMessage && <Banner tone="info" message={adder.fullMessage} />}
        </>
      }
      filterKey={JSON.stringify(filter)}
      query={query}
      items={items}
      keyOf={({ code }) => code}
      renderItem={(indicator) => (
        <LibraryRow
          indicator={indicator}
          adder={adder}
          onPreview={() => router.push({ screen: 'DashboardPreview', params: { id, code: indicator.code } })}
        />
      )}
      empty={<NoMatches title={t('dashboards.library.noMatches')} onClear={() => setFilter({})} />}
    />
  );
}
