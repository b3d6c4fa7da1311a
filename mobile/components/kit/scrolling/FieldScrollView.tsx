import { useImperativeHandle, useRef, type ReactNode, type Ref, type RefObject } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { revealFocusedField } from './reveal-focused-field';

type Props = ScrollViewProps & { ref?: Ref<ScrollView | null>; contentRef?: Ref<View | null> };

/**
 * Scrolls the field being typed in back into view when the keyboard takes its room. It goes by its own
 * height, not by the keyboard's events, which on Android come before the layout has changed.
 */
export function FieldScrollView({ ref, contentRef, onLayout, onScroll, ...rest }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroller.current, []);
  // react-native-web ignores `innerViewRef`.
  useImperativeHandle(contentRef, () => content.current ?? scroller.current?.getInnerViewNode(), []);

  function resize(height: number): void {
    const shrank = height < viewport.current.height;
    viewport.current.height = height;
    if (shrank && scroller.current) revealFocusedField(scroller.current, content.current, viewport.current);
  }

  return (
    <ScrollView
      ref={scroller}
      innerViewRef={content as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={(event) => {
        viewport.current.top = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      onLayout={(event) => {
        resize(event.nativeEvent.layout.height);
        onLayout?.(event);
      }}
      {...rest}
    />
  );
}
