import type { InboxItem } from '@expense-approval/core/contracts/requests';
import { requestTypes, type RequestType } from '@expense-approval/core/contracts/vocabulary';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InboxRow } from '@/components/approvals/InboxRow';
import { InboxTabs } from '@/components/approvals/InboxTabs';
import { SelectionBar } from '@/components/approvals/together/SelectionBar';
import { SelectionOffer } from '@/components/approvals/together/SelectionOffer';
import { QueueRow } from '@/components/desk/QueueRow';
import { ListFrame } from '@/components/frames/ListFrame';
import { NoMatches } from '@/components/frames/NoMatches';
import { ChipRow } from '@/components/kit/inputs/Chips';
import { EmptyState } from '@/components/kit/feedback/EmptyState';
import { IconButton } from '@/components/kit/buttons/IconButton';
import { SearchField } from '@/components/kit/inputs/SearchField';
import { SectionTitle } from '@/components/kit/text/SectionTitle';
import { space } from '@/constants/theme';
import { useInboxFilter } from '@/contexts/inbox';
import { useInbox } from '@/hooks/approvals/useApprovals';
import { useCleanSelection } from '@/hooks/approvals/useCleanSelection';
import { useInboxOpener } from '@/hooks/approvals/useInboxOpener';
import { useI18n } from '@/hooks/wording/useI18n';

/** `openId` is the request that is open beside it, at a desk. */
export function Inbox({ openId }: { openId?: string }): ReactNode {
  const { t, formatNumber } = useI18n();
  const [{ tab, type, search }, filter] = useInboxFilter();
  const setSearch = (typed: string | null): void => filter({ search: typed });
  const inbox = useInbox(tab, type, search ?? '');
  const { query, items, firstPage, isFiltered } = inbox;
  const filterKey = `${tab} ${type} ${search?.trim() ?? ''}`;
  const selection = useCleanSelection(inbox, filterKey);
  const { selected } = selection;
  const open = useInboxOpener(inbox, openId);
  // While selecting, the list is what can be approved, and goes no further than the selection looked.
  const listed = selected && selection.clean.length > 0 ? selection.clean : items;
  const counts = tab === 'pending' && !search ? firstPage?.counts : undefined;

  function groupName(group: RequestType): string {
    const label = t(`approvals.groups.${group}`);
    return counts ? t('approvals.counted', { label, total: formatNumber(counts[group]) }) : label;
  }

  function renderItem(item: InboxItem, index: number): ReactElement {
    const opensGroup = tab === 'pending' && !type && listed[index - 1]?.type !== item.type;
    const isSelectable = selected && item.clean;
    return (
      <View style={styles.item}>
        {opensGroup && (
          <SectionTitle>{selected ? t(`approvals.groups.${item.type}`) : groupName(item.type)}</SectionTitle>
        )}
        <QueueRow isOpen={item.id === openId}>
          <InboxRow
            item={item}
            isDone={tab === 'done'}
            checked={isSelectable ? selected.includes(item) : undefined}
            onPress={() => (isSelectable ? selection.toggle(item) : open(item))}
          />
        </QueueRow>
      </View>
    );
  }

  const filters = (
    <>
      <View style={styles.tabs}>
        <InboxTabs value={tab} onChange={(chosen) => filter({ tab: chosen })} />
        {search === null ? (
          <IconButton icon="magnify" label={t('common.search')} onPress={() => setSearch('')} />
        ) : (
          <IconButton icon="close" label={t('approvals.closeSearch')} onPress={() => setSearch(null)} />
        )}
      </View>
      {search !== null && (
        <SearchField
          autoFocus={search === ''}
          label={t('approvals.search')}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <ChipRow
        label={t('approvals.type')}
        options={[
          { value: null, label: t('common.all') },
          ...requestTypes.map((value) => ({ value, label: groupName(value) })),
        ]}
        value={type}
        onChange={(chosen) => filter({ type: chosen })}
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
      query={selected ? { ...query, hasNextPage: false } : query}
      items={listed}
      keyOf={({ id }) => id}
      renderItem={renderItem}
      empty={
        isFiltered ? (
          <NoMatches
            title={t('requests.list.noMatches')}
            onClear={() => filter({ type: null, search: null })}
          />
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
