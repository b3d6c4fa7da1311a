import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '@/components/kit/buttons/Button';
import { IconButton } from '@/components/kit/buttons/IconButton';
import { space } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import { useOnline } from '@/hooks/device/useOnline';
import { useColumn } from './FullWidth';
import { LargeHeader, type BackProps } from './Header';
import { useRefresh } from './refresh';
import { contentStyle, Screen } from './Screen';
import { QueryPlaceholder, type Loadable } from './QueryPlaceholder';

interface Pageable {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?(options: { cancelRefetch: boolean }): unknown;
}

interface Props<Item> extends BackProps {
  title: string;
  count?: number | string;
  isTab?: boolean;
  add?: { label: string; onPress(): void };
  /** Search and chips, which stay in place above the list. */
  filters?: ReactNode;
  /** Stands for what the filters are set to. When it changes, the list starts again at its top. */
  filterKey?: string;
  /** Scrolls with the list, above its first item. */
  intro?: ReactNode;
  /** Asks again for what the intro shows, whenever the user refreshes the list. */
  refreshIntro?(): unknown;
  /** A plain or an infinite query. */
  query: Loadable & Pageable;
  items: readonly Item[];
  keyOf(item: Item): string;
  renderItem(item: Item, index: number): ReactElement;
  /** Shown once the query has answered with nothing. */
  empty: ReactElement;
  /** Its items touch each other, as rows do. */
  isTable?: boolean;
  /** The action bar's content. */
  actions?: ReactNode;
}

export function ListFrame<Item>({
  add,
  filters,
  filterKey,
  intro,
  refreshIntro,
  query,
  items,
  keyOf,
  renderItem,
  empty,
  actions,
  isTable,
  ...header
}: Props<Item>): ReactNode {
  const { t } = useI18n();
  const width = useColumn();
  const online = useOnline();
  const refresh = useRefresh(query, refreshIntro);
  const hasMore = online && Boolean(query.hasNextPage);
  const failure = (query.data !== undefined || items.length > 0) && refresh.failure;
  const isRefreshing = query.fetchStatus !== 'idle' && !query.isFetchingNextPage;
  const list = useRef<FlatList<Item>>(null);

  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filterKey]);

  async function loadMore(): Promise<void> {
    if (!hasMore) return;
    // A query fetches one thing at a time, and the end of a list is announced only once.
    if (isRefreshing) await query.refetch({ cancelRefetch: false });
    query.fetchNextPage?.({ cancelRefetch: false });
  }

  const trailing = (
    <View style={styles.buttons}>
      {refresh.button}
      {add && <IconButton filled icon="plus" {...add} />}
    </View>
  );

  return (
    <Screen header={<LargeHeader {...header} trailing={trailing} />} actions={actions}>
      {filters ? <View style={[width, styles.filters]}>{filters}</View> : null}
      <FlatList
        ref={list}
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => renderItem(item, index)}
        contentContainerStyle={[contentStyle, width, isTable && styles.table]}
        keyboardShouldPersistTaps="handled"
        refreshControl={refresh.control}
        onEndReached={query.error ? undefined : loadMore}
        ListHeaderComponent={
          failure || intro ? (
            <View style={styles.intro}>
              {failure}
              {intro}
            </View>
          ) : null
        }
        ListEmptyComponent={query.data === undefined ? <QueryPlaceholder query={query} /> : empty}
        ListFooterComponent={
          hasMore ? (
            <Button
              variant="text"
              label={t('common.loadMore')}
              busy={query.isFetchingNextPage}
              onPress={loadMore}
            />
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.xs },
  filters: { gap: space.xs, paddingHorizontal: space.gutter, paddingBottom: space.xs },
  table: { gap: 0 },
  intro: { gap: space.md },
});
