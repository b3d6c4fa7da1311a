import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AnchorsContext } from '@/components/fields/anchors';
import { contentStyle } from '@/components/frames/Screen';
import { FieldScrollView } from '@/components/kit/scrolling/FieldScrollView';
import { inBrowser, space } from '@/constants/theme';

/** Rows that are drawn only near the screen. */
export interface FormRows {
  ids: readonly string[];
  /** The row that is being edited, which has an anchor named by its id. */
  openId: string | null;
  render(index: number): ReactNode;
}

export interface FormListHandle {
  /** Scrolls to the topmost of these fields or anchors. With `inOpenRow`, it has that row drawn first. */
  scrollToField(names: readonly string[], inOpenRow?: boolean): void;
}

interface Props {
  header: ReactElement;
  rows?: FormRows;
  footer: ReactElement;
  /** While what it holds is being sent for good, when a further edit could not go with it. */
  locked: boolean;
  ref: Ref<FormListHandle>;
}

/** More than a screenful, and all of most claims. */
const firstRows = 15;
/** For a row that has not been drawn yet. */
const likelyRowHeight = 76;
/** A scroll follows its field for this many frames, while the rows around it are drawn and measured. */
const settlingFrames = 20;

const keyOf = (id: string): string => id;

/** How far down `content` the topmost of the views lies. Says nothing when there are none. */
function measureTopmost(
  content: View | null,
  views: readonly View[],
  onMeasured: (offset: number) => void,
): void {
  if (!content) return;
  const offsets: number[] = [];
  for (const view of views) {
    view.measureLayout(content, (_x, y) => {
      offsets.push(y);
      if (offsets.length === views.length) onMeasured(Math.round(Math.min(...offsets)));
    });
  }
}

/** A form's scrolling part. */
export function FormList({ header, rows, footer, locked, ref }: Props): ReactNode {
  const [anchors] = useState(() => new Map<string, View>());
  // The list's own measurements go stale in a browser, which reports a row that grows but not those that it moves.
  const heights = useRef(new Map<string, number>());
  const list = useRef<FlatList<string>>(null);
  const content = useRef<View>(null);
  const nextFrame = useRef(0);
  const openId = rows?.openId;
  const partOf = (id: string): string => (id === openId ? 'open' : id);

  function layoutOf(
    ids: ArrayLike<string> | null | undefined,
    index: number,
  ): { index: number; offset: number; length: number } {
    const heightAt = (at: number): number => heights.current.get(partOf(ids?.[at] ?? '')) ?? likelyRowHeight;
    let offset = heights.current.get('header') ?? 0;
    for (let at = 0; at < index; at += 1) offset += heightAt(at);
    return { index, offset, length: heightAt(index) };
  }

  function scrollToField(names: readonly string[], inOpenRow = false): void {
    let framesLeft = settlingFrames;
    let target: number | undefined;

    function follow(): void {
      const index =
        inOpenRow && openId && !anchors.has(openId)
          ? (list.current?.props.data as string[] | undefined)?.indexOf(openId)
          : -1;
      if (index !== undefined && index >= 0) list.current?.scrollToIndex({ index, animated: false });
      else {
        framesLeft -= 1;
        measureTopmost(
          content.current,
          names.flatMap((name) => anchors.get(name) ?? []),
          (offset) => {
            if (offset !== target) list.current?.scrollToOffset({ offset: Math.max(0, offset - space.lg) });
            target = offset;
          },
        );
      }
      if (framesLeft > 0 && list.current) nextFrame.current = requestAnimationFrame(follow);
    }

    cancelAnimationFrame(nextFrame.current);
    nextFrame.current = requestAnimationFrame(follow);
  }

  useImperativeHandle(ref, () => ({ scrollToField }));

  // A browser's attribute, which React Native's types lack.
  const closedToKeyboard = { inert: locked };

  return (
    <AnchorsContext value={anchors}>
      <View style={[styles.fill, locked && styles.locked]} {...closedToKeyboard}>
        <FlatList
          ref={list}
          data={rows?.ids}
          renderItem={({ item, index }) => (
            <View
              onLayout={({ nativeEvent }) => heights.current.set(partOf(item), nativeEvent.layout.height)}
            >
              {rows?.render(index)}
            </View>
          )}
          keyExtractor={keyOf}
          getItemLayout={layoutOf}
          initialNumToRender={firstRows}
          windowSize={5}
          // Android would take the keyboard away from a field that it clips.
          removeClippedSubviews={false}
          renderScrollComponent={(props) => <FieldScrollView {...props} contentRef={content} />}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <View
              style={styles.part}
              onLayout={({ nativeEvent }) => heights.current.set('header', nativeEvent.layout.height)}
            >
              {header}
            </View>
          }
          ListFooterComponent={<View style={[styles.part, !rows && styles.apart]}>{footer}</View>}
        />
      </View>
    </AnchorsContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // In a flex column, a browser lays the whole form out twice at each keystroke.
  content: { ...contentStyle, gap: 0, ...inBrowser({ display: 'block' }) },
  part: { gap: space.lg },
  apart: { paddingTop: space.lg },
  locked: { pointerEvents: 'none' },
});
