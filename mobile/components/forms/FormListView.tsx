import { type ReactNode, type Ref, memo, useRef } from 'react';
import { FlatList, type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { contentStyle } from '@/components/frames/Screen';
import { FieldScrollView } from '@/components/kit/scrolling/FieldScrollView';
import { inBrowser, space } from '@/constants/theme';
import { Part, RowPart } from './form-parts';

interface RowProps {
  index: number;
  part: string;
  onMeasure(part: string, event: LayoutChangeEvent): void;
}

// The list asks for every cell again whenever a row's height changes, as it does with a warning.
const Row = memo(function Row({ index, part, onMeasure }: RowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View onLayout={(event) => onMeasure(part, event)}>
        <RowPart index={index} />
      </View>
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

export function FormListView({ ids, openId, listRef, contentRef }: Props): ReactNode {
  // The list's own measurements go stale in a browser, which reports a row that grows but not those that it moves.
  const heights = useRef(new Map<string, number>());
  const partOf = (id: string): string => (id === openId ? 'open' : id);

  function measure(part: string, { nativeEvent: { layout } }: LayoutChangeEvent): void {
    heights.current.set(part, layout.height);
  }

  function layoutOf(_: unknown, index: number): { index: number; offset: number; length: number } {
    const heightAt = (at: number): number => heights.current.get(partOf(ids?.[at] ?? '')) ?? likelyRowHeight;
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
}

const styles = StyleSheet.create({
  // In a flex column, a browser lays the whole form out twice at each keystroke.
  content: { ...contentStyle, gap: 0, ...inBrowser({ display: 'block' }) },
  // A browser then moves a row without painting it again. The padding is room for shadows and focus rings.
  row: {
    ...inBrowser({
      contain: 'layout paint',
      marginHorizontal: -space.sm,
      paddingHorizontal: space.sm,
      marginTop: -space.xs,
      paddingTop: space.xs,
    }),
  },
  part: { gap: space.lg },
  apart: { paddingTop: space.lg },
});
