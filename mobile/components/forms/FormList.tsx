import { type ReactNode, type Ref, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { type FlatList, StyleSheet, View } from 'react-native';
import { AnchorsContext } from '@/components/fields/anchors';
import { space } from '@/constants/theme';
import { FormListView } from './FormListView';

export interface FormListHandle {
  /** Scrolls to the topmost of these fields or anchors. With `inOpenRow`, it has that row drawn first. */
  scrollToField(names: readonly string[], inOpenRow?: boolean): void;
}

interface Props {
  /** Of the rows, which are drawn only near the screen. */
  ids: readonly string[] | undefined;
  /** The row that is being edited, which has an anchor named by its id. */
  openId: string | null | undefined;
  /** While what it holds is being sent for good, when a further edit could not go with it. */
  locked: boolean;
  ref: Ref<FormListHandle>;
}

/** A scroll follows its field for this many frames, while the rows around it are drawn and measured. */
const settlingFrames = 20;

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

/** A form's scrolling part. What it shows comes from `PartsContext`. */
export function FormList({ ids, openId, locked, ref }: Props): ReactNode {
  const [anchors] = useState(() => new Map<string, View>());
  const list = useRef<FlatList<string>>(null);
  const content = useRef<View>(null);
  const nextFrame = useRef(0);
  const openIndex = ids && openId ? ids.indexOf(openId) : -1;

  // A scroll that waited for a row that has since been folded would never end, and hold the list in place.
  useLayoutEffect(() => () => cancelAnimationFrame(nextFrame.current), [openId, openIndex]);

  function scrollToField(names: readonly string[], inOpenRow = false): void {
    let framesLeft = settlingFrames;
    let target: number | undefined;

    function follow(): void {
      const awaitsRow = inOpenRow && openId && openIndex >= 0 && !anchors.has(openId);
      if (awaitsRow) list.current?.scrollToIndex({ index: openIndex, animated: false });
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
      if (framesLeft > 0) nextFrame.current = requestAnimationFrame(follow);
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
        <FormListView ids={ids} openId={openId} listRef={list} contentRef={content} />
      </View>
    </AnchorsContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, locked: { pointerEvents: 'none' } });
