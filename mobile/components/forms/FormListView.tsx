import { dequal } from 'dequal/lite';
import { type ReactNode, type Ref, createContext, memo, use, useRef } from 'react';
import { FlatList, type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { contentStyle } from '@/components/frames/Screen';
import { FieldScrollView } from '@/components/kit/scrolling/FieldScrollView';
import { inBrowser, space } from '@/constants/theme';

interface Parts {
  header: ReactNode;
  renderRow?(index: number): ReactNode;
  footer: ReactNode;
}

/** What the list shows. It goes past the list, which would otherwise draw every cell again at each keystroke. */
export const PartsContext = createContext<Parts>({ header: null, footer: null });

function Part({ name }: { name: 'header' | 'footer' }): ReactNode {
  return use(PartsContext)[name];
}

function RowContent({ index }: { index: number }): ReactNode {
  return use(PartsContext).renderRow?.(index);
}

interface RowProps {
  index: number;
  part: string;
  onMeasure(part: string, event: LayoutChangeEvent): void;
}

// The list asks for every cell again whenever a row's height changes, as it does with a warning.
const Row = memo(function Row({ index, part, onMeasure }: RowProps): ReactNode {
  return (
    <View onLayout={(event) => onMeasure(part, event)}>
      <RowContent index={index} />
    </View>
  );
});

/** More than a screenful, and all of most claims. */
const firstRows = 15;
/** For a row that has not been drawn yet. */
const likelyRowHeight = 70;

const keyOf = (id: string): string => id;

interface Props {
  ids: readonly string[] | undefined;
  openId: string | null | undefined;
  listRef: Ref<FlatList<string>>;
  contentRef: Ref<View | null>;
}

export const FormListView = memo(
  function FormListView({ ids, openId, listRef, contentRef }: Props): ReactNode {
    // The list's own measurements go stale in a browser, which reports a row that grows but not those that it moves.
    const heights = useRef(new Map<string, number>());
    const partOf = (id: string): string => (id === openId ? 'open' : id);

    function measure(part: string, { nativeEvent: { layout } }: LayoutChangeEvent): void {
      heights.current.set(part, layout.height);
    }

    function layoutOf(_: unknown, index: number): { index: number; offset: number; length: number } {
      const heightAt = (at: number): number =>
        heights.current.get(partOf(ids?.[at] ?? '')) ?? likelyRowHeight;
      let offset = heights.current.get('header') ?? 0;
      for (let at = 0; at < index; at += 1) offset += heightAt(at);
      return { index, offset, length: heightAt(index) };
    }

    return (
      <FlatList
        ref={listRef}
        data={ids}
        renderItem={({ item, index }) => <Row index={index} part={partOf(item)} onMeasure={measure} />}
        keyExtractor={keyOf}
        getItemLayout={layoutOf}
        initialNumToRender={firstRows}
        windowSize={5}
        // Android would take the keyboard away from a field that it clips.
        removeClippedSubviews={false}
        renderScrollComponent={(props) => <FieldScrollView {...props} contentRef={contentRef} />}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.part} onLayout={(event) => measure('header', event)}>
            <Part name="header" />
          </View>
        }
        ListFooterComponent={
          <View style={[styles.part, !ids && styles.apart]}>
            <Part name="footer" />
          </View>
        }
      />
    );
  },
  (before, after) => before.openId === after.openId && dequal(before.ids, after.ids),
);

const styles = StyleSheet.create({
  // In a flex column, a browser lays the whole form out twice at each keystroke.
  content: { ...contentStyle, gap: 0, ...inBrowser({ display: 'block' }) },
  part: { gap: space.lg },
  apart: { paddingTop: space.lg },
});
