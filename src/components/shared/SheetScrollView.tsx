import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useScrollToView } from '@/hooks/useScrollToView';
import { getFocusedInput } from '@/services/device/keyboard';
import { scrollToOffset } from '@/services/device/motion';
import { ScrollToViewContext } from './ScreenScrollView';

/** Keeps the hint or error of a focused field visible. */
const FOCUSED_FIELD_CLEARANCE = 32;

/** The scrolling content of a Sheet. It keeps the focused field visible when the keyboard reduces its height. */
export function SheetScrollView({ children }: { children: ReactNode }) {
  const { scrollViewRef, contentRef, scrollToView } = useScrollToView();
  const viewportHeight = useRef(0);
  const scrollOffset = useRef(0);

  function revealFocusedInput() {
    if (!contentRef.current || viewportHeight.current === 0) return;
    getFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = Math.min(top, top + height + FOCUSED_FIELD_CLEARANCE - viewportHeight.current);
      if (minOffset > scrollOffset.current) void scrollToOffset(scrollViewRef.current, { y: minOffset });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportHeight.current = nativeEvent.layout.height;
        revealFocusedInput();
      }}
    >
      <View ref={contentRef} collapsable={false} onFocus={revealFocusedInput} className="gap-4 px-4 pb-4">
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}
