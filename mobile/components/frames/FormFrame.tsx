import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { AnchorsContext } from '@/components/fields/anchors';
import { FieldScrollView } from '@/components/kit/FieldScrollView';
import { inBrowser, space } from '@/constants/theme';
import { Header, type BackProps } from './Header';
import { contentStyle, Screen } from './Screen';

export interface FormFrameHandle {
  /** Scrolls to the topmost of these fields or anchors; names that are not on the screen are passed over. */
  scrollToField(...names: string[]): void;
}

interface Props extends BackProps {
  title: string;
  trailing?: ReactNode;
  actions?: ReactNode;
  /** While what it holds is being sent for good, when a further edit could not go with it. */
  locked?: boolean;
  children: ReactNode;
  ref?: Ref<FormFrameHandle>;
}

export function FormFrame({ actions, locked, children, ref, ...header }: Props): ReactNode {
  const [anchors] = useState(() => new Map<string, View>());
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  useImperativeHandle(ref, () => ({
    scrollToField(...names) {
      // The errors that it scrolls to are laid out in the frame after the one that raises them.
      requestAnimationFrame(() => {
        let topmost = Infinity;
        for (const name of names) {
          if (!content.current) return;
          anchors.get(name)?.measureLayout(content.current, (_x, y) => {
            topmost = Math.min(topmost, y);
            scroller.current?.scrollTo({ y: Math.max(0, topmost - space.lg) });
          });
        }
      });
    },
  }));

  // A browser's attribute, which React Native's types lack.
  const closedToKeyboard = { inert: locked };

  return (
    <Screen header={<Header {...header} />} actions={actions}>
      <FieldScrollView ref={scroller} contentContainerStyle={styles.grow}>
        <View
          ref={content}
          collapsable={false}
          style={[styles.content, locked && styles.locked]}
          {...closedToKeyboard}
        >
          <AnchorsContext value={anchors}>{children}</AnchorsContext>
        </View>
      </FieldScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // In a flex column, a browser lays the whole form out twice at each keystroke.
  grow: { flexGrow: 1, ...inBrowser({ display: 'grid', gridTemplateColumns: 'minmax(0, 1fr)' }) },
  content: {
    ...contentStyle,
    gap: space.lg,
    ...inBrowser({ alignSelf: 'stretch', marginHorizontal: 'auto' }),
  },
  locked: { pointerEvents: 'none' },
});
