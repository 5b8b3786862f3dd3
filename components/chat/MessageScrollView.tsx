import { createContext, type Ref, useCallback, useImperativeHandle, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, type ScrollViewProps } from 'react-native';

interface MessageScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView | null>;
}

/** Scrolls so that the point `distance` above the end of the conversation is on screen. */
export const RevealContext = createContext<(distance: number) => void>(() => undefined);

/** The scroll view of the inverted message list, whose own ref the chat library keeps private. */
export function MessageScrollView({ ref, onLayout, ...props }: MessageScrollViewProps) {
  const [scrollView, setScrollView] = useState<ScrollView | null>(null);
  const viewportHeightRef = useRef(Infinity);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollView, [scrollView]);

  const revealDistance = useCallback(
    (distance: number) => {
      const y = Math.max(0, distance - viewportHeightRef.current);
      scrollView?.scrollTo({ y, animated: false });
    },
    [scrollView],
  );

  function handleLayout(event: LayoutChangeEvent) {
    viewportHeightRef.current = event.nativeEvent.layout.height;
    onLayout?.(event);
  }

  return (
    <RevealContext value={revealDistance}>
      <ScrollView {...props} ref={setScrollView} onLayout={handleLayout} />
    </RevealContext>
  );
}
