import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { tabStop } from '@/components/kit/scrolling/tab-stop';
import { useIsDesk } from '@/hooks/device/useIsDesk';
import { useColumn } from './FullWidth';
import { Header, type BackProps } from './Header';
import { useRefresh } from './refresh';
import { contentStyle, Screen } from './Screen';
import { readableData, QueryPlaceholder, type Loadable } from './QueryPlaceholder';

interface Props<Data> extends BackProps {
  title: string;
  /** Icon buttons in the header. */
  trailing?: ReactNode;
  /** At a desk, so that the keyboard scrolls it and Tab goes on from it, and not from the list beside it. */
  takesFocus?: boolean;
  query: Loadable<Data>;
  /** The action bar's content; null for no bar. */
  actions?(data: Data): ReactNode;
  children(data: Data): ReactNode;
}

export function DetailFrame<Data>({
  query,
  trailing,
  takesFocus,
  actions,
  children,
  ...header
}: Props<Data>): ReactNode {
  const refresh = useRefresh(query);
  const width = useColumn();
  const data = readableData(query);
  const content = useRef<ScrollView & { focus(options: { focusVisible: boolean }): void }>(null);
  const isDesk = useIsDesk();
  const opened = useEffectEvent(() => {
    if (takesFocus && isDesk && tabStop) content.current?.focus({ focusVisible: false });
  });
  useEffect(() => opened(), []);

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
        ref={content}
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
