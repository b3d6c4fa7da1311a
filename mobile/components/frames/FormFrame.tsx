import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { AnchorsContext } from '@/components/fields/anchors';
import { space } from '@/constants/theme';
import { Header, type BackProps } from './Header';
import { contentStyle, Screen } from './Screen';

/** Leaves room for a field's label above it, and its error below. */
const margin = 40;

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
  const viewport = useRef({ top: 0, height: 0 });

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

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, y, _width, height) => {
        const lowestTop = y + height + margin - viewport.current.height;
        if (lowestTop > viewport.current.top)
          scroller.current?.scrollTo({ y: Math.min(lowestTop, y - margin) });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <Screen header={<Header {...header} />} actions={actions}>
      <ScrollView
        ref={scroller}
        contentContainerStyle={styles.grow}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
      >
        <View ref={content} collapsable={false} style={[styles.content, locked && styles.locked]}>
          <AnchorsContext value={anchors}>{children}</AnchorsContext>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: { ...contentStyle, gap: space.lg },
  locked: { pointerEvents: 'none' },
});
