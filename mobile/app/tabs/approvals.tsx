import type { InboxItem } from '@expense-approval/core/contracts/requests';
import { requestTypes, type RequestType } from '@expense-approval/core/contracts/vocabulary';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InboxRow } from '@/components/approvals/InboxRow';
import { InboxTabs } from '@/components/approvals/InboxTabs';
import { SelectionBar } from '@/components/approvals/together/SelectionBar';
import { SelectionOffer } from '@/components/approvals/together/SelectionOffer';
import { ListFrame } from '@/components/frames/ListFrame';
import { NoMatches } from '@/components/frames/NoMatches';
import { ChipRow } from '@/components/kit/inputs/Chips';
import { EmptyState } from '@/components/kit/feedback/EmptyState';
import { IconButton } from '@/components/kit/buttons/IconButton';
import { SearchField } from '@/components/kit/inputs/SearchField';
import { SectionTitle } from '@/components/kit/text/SectionTitle';
import { space } from '@/constants/theme';
import { useInbox, type InboxTab } from '@/hooks/approvals/useApprovals';
import { useCleanSelection } from '@/hooks/approvals/useCleanSelection';
import { useI18n } from '@/hooks/wording/useI18n';
import { useRouter } from '@/hooks/navigation/useRouter';
import { reviewLink } from '@/services/links';

export default function ApprovalsScreen(): ReactNode {
  const { t, formatNumber } = useI18n();
  const router = useRouter();
  const [tab, setTab] = useState<InboxTab>('pending');
  const [type, setType] = useState<RequestType | null>(null);
  // Null while the search field is put away.
  const [search, setSearch] = useState<string | null>(null);
  const inbox = useInbox(tab, type, search ?? '');
  const { query, items, firstPage, isFiltered } = inbox;
  const filterKey = `${tab} ${type} ${search?.trim() ?? ''}`;
  const selection = useCleanSelection(inbox, filterKey);
  const { selected } = selection;
  const queueSearch = tab === 'pending' ? search?.trim() : undefined;
  const counts = tab === 'pending' && !search ? firstPage?.counts : undefined;

  function groupName(group: RequestType): string {
    const label = t(`approvals.groups.${group}`);
    return counts ? t('approvals.counted', { label, total: formatNumber(counts[group]) }) : label;
  }

  function renderItem(item: InboxItem, index: number): ReactElement {
    const opensGroup = tab === 'pending' && !type && items[index - 1]?.type !== item.type;
    const isSelectable = selected && item.clean;
    return (
      <View style={styles.item}>
        {opensGroup && <SectionTitle>{groupName(item.type)}</SectionTitle>}
        <InboxRow
          item={item}
          isDone={tab === 'done'}
          checked={isSelectable ? selected.includes(item) : undefined}
          onPress={() =>
            isSelectable ? selection.toggle(item) : router.push(reviewLink(item, type, queueSearch))
          }
        />
      </View>
    );
  }

  function clear(): void {
    setType(null);
    setSearch(null);
  }

  const filters = (
    <>
      <View style={styles.tabs}>
        <InboxTabs value={tab} onChange={setTab} />
        {search === null ? (
          <IconButton icon="magnify" label={t('common.search')} onPress={() => setSearch('')} />
        ) : (
          <IconButton icon="close" label={t('approvals.closeSearch')} onPress={() => setSearch(null)} />
        )}
      </View>
      {search !== null && (
        <SearchField autoFocus label={t('approvals.search')} value={search} onChangeText={setSearch} />
      )}
      <ChipRow
        label={t('approvals.type')}
        options={[
          { value: null, label: t('common.all') },
          ...requestTypes.map((value) => ({ value, label: groupName(value) })),
        ]}
        value={type}
        onChange={setType}
      />
    </>
  );

  return (
    <ListFrame
      isTab
      title={t('approvals.title')}
      count={counts && counts.trip + counts.expense + counts.leave}
      filters={filters}
      filterKey={filterKey}
      intro={
        tab === 'pending' && (selection.isOffered || selected) && <SelectionOffer selection={selection} />
      }
      actions={selected && <SelectionBar selection={selection} />}
      query={query}
      items={items}
      keyOf={({ id }) => id}
      renderItem={renderItem}
      empty={
        isFiltered ? (
          <NoMatches title={t('requests.list.noMatches')} onClear={clear} />
        ) : (
          <EmptyState
            icon={tab === 'pending' ? 'check-circle-outline' : 'history'}
            title={t(`approvals.empty.${tab}`)}
            message={t(`approvals.emptyHint.${tab}`)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: space.xs, marginBottom: space.xs },
  item: { gap: space.sm },
});
