import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { tabStop } from '@/components/kit/scrolling/tab-stop';
import { useColumn } from './FullWidth';
import { Header, type BackProps } from './Header';
import { useRefresh } from './refresh';
import { contentStyle, Screen } from './Screen';
import { readableData, QueryPlaceholder, type Loadable } from './QueryPlaceholder';

interface Props<Data> extends BackProps {
  title: string;
  /** Icon buttons in the header. */
  trailing?: ReactNode;
  query: Loadable<Data>;
  /** The action bar's content; null for no bar. */
  actions?(data: Data): ReactNode;
  children(data: Data): ReactNode;
}

export function DetailFrame<Data>({ query, trailing, actions, children, ...header }: Props<Data>): ReactNode {
  const refresh = useRefresh(query);
  const width = useColumn();
  const data = readableData(query);
  return (
    <Screen
      header={
        <Header
          {...header}
          trailing={
            <>
              {refresh.button}
              {trailing}
            </>
          }
        />
      }
      actions={data !== undefined && actions?.(data)}
    >
      <ScrollView
        {...tabStop}
        contentContainerStyle={[contentStyle, width]}
        keyboardShouldPersistTaps="handled"
        refreshControl={refresh.control}
      >
        {data === undefined ? (
          <QueryPlaceholder query={query} />
        ) : (
          <>
            {refresh.failure}
            {children(data)}
          </>
        )}
      </ScrollView>
    </Screen>
  );
}
