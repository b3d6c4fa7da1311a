import { TextInput, type ScrollView, type View } from 'react-native';

/** Leaves room for a field's label above it, and its error below. */
const margin = 40;

/** Does nothing for a field outside `content`, which cannot be measured against it. */
export function revealFocusedField(
  scroller: ScrollView,
  content: View | null,
  viewport: { top: number; height: number },
): void {
  if (!content) return;
  TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_x, y, _width, height) => {
    const lowestTop = y + height + margin - viewport.height;
    if (lowestTop > viewport.top) scroller.scrollTo({ y: Math.min(lowestTop, y - margin) });
  });
}
