import { type RegisterFilter, registerTypes } from '@expense-approval/core/contracts/finance';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListFrame } from '@/components/frames/ListFrame';
import { NoMatches } from '@/components/frames/NoMatches';
import { Button } from '@/components/kit/buttons/Button';
import { EmptyState } from '@/components/kit/feedback/EmptyState';
import { ChipGroup } from '@/components/kit/inputs/Chips';
import { SearchField } from '@/components/kit/inputs/SearchField';
import { space } from '@/constants/theme';
import { useIsDesk } from '@/hooks/device/useIsDesk';
import { itemsOf, useRegister } from '@/hooks/finance/useFinance';
import { useDebounced } from '@/hooks/requests/useDebounced';
import { useI18n } from '@/hooks/wording/useI18n';
import { RegisterFilters, type FilterProps } from './RegisterFilters';
import { RegisterHeadings, RegisterRow } from './RegisterRow';
import { RegisterTotals } from './RegisterTotals';

const typingPauseMs = 350;

export function Register({ tabs, filter, onChange }: FilterProps & { tabs: ReactNode }): ReactNode {
  const { t } = useI18n();
  const isTable = useIsDesk();
  const [showsFilters, setShowsFilters] = useState(false);
  const { q = '', type, ...narrowing } = filter;
  const asked: RegisterFilter = { ...filter, q: useDebounced(q.trim(), typingPauseMs) };
  const query = useRegister(asked);
  const totals = query.data?.pages[0];
  const count = Object.values(narrowing).filter(Boolean).length;

  const bar = (
    <View style={styles.bar}>
      <View style={styles.search}>
        <SearchField
          label={t('finance.register.search')}
          value={q}
          onChangeText={(typed) => onChange({ ...filter, q: typed })}
        />
      </View>
      <ChipGroup
        label={t('finance.register.type')}
        options={[
          { value: null, label: t('common.all') },
          ...registerTypes.map((value) => ({ value, label: t(`finance.types.${value}`) })),
        ]}
        value={type ?? null}
        onChange={(chosen) => onChange({ ...filter, type: chosen ?? undefined })}
      />
      <Button
        variant="text"
        icon={showsFilters ? 'menu-up' : 'menu-down'}
        label={count > 0 ? t('finance.register.filtersOn', { count }) : t('finance.register.filters')}
        style={styles.toggle}
        onPress={() => setShowsFilters(!showsFilters)}
      />
    </View>
  );

  return (
    <ListFrame
      title={t('finance.title')}
      filters={
        <>
          {tabs}
          {bar}
        </>
      }
      filterKey={`${asked.q} ${type} ${showsFilters}`}
      intro={
        <>
          {showsFilters && <RegisterFilters filter={filter} onChange={onChange} />}
          {totals?.count ? <RegisterTotals page={totals} filter={asked} /> : null}
          {totals?.count && isTable ? <RegisterHeadings /> : null}
        </>
      }
      isTable={isTable}
      query={query}
      items={itemsOf(query)}
      keyOf={({ id }) => id}
      renderItem={(item) => <RegisterRow item={item} />}
      empty={
        Object.values(asked).some(Boolean) ? (
          <NoMatches title={t('requests.list.noMatches')} onClear={() => onChange({})} />
        ) : (
          <EmptyState
            icon="file-document-outline"
            title={t('finance.register.empty')}
            message={t('finance.register.emptyHint')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  search: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  toggle: { marginLeft: 'auto' },
});
